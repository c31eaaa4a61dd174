package main

import (
	"errors"
	"fmt"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"
	"github.com/spf13/cobra"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/sanctions"
	"miyar.app/server/internal/sanctions/listfile"
)

type sanctionsImportOptions struct {
	list, directory string
	maxLossPercent  int
}

func newSanctionsCommand() *cobra.Command {
	var options sanctionsImportOptions
	importCommand := &cobra.Command{
		Use:   "import",
		Short: "Replace a list with the publisher's files in a directory",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return importSanctionsList(command, options) },
	}
	flags := importCommand.Flags()
	flags.StringVar(&options.list, "list", "", "masak, un, ofac, eu or uk")
	flags.StringVar(&options.directory, "directory", "", "the directory that holds the files")
	flags.IntVar(&options.maxLossPercent, "max-loss-percent", sanctions.DefaultMaxLossPercent, "the share of its entries that the list may lose")
	lo.Must0(importCommand.MarkFlagRequired("list"))
	lo.Must0(importCommand.MarkFlagRequired("directory"))

	command := &cobra.Command{Use: "sanctions", Short: "Import sanctions lists"}
	command.AddCommand(importCommand, &cobra.Command{
		Use:   "download",
		Short: "Download each list that has a URL and was not refreshed in the last 23 hours",
		Args:  cobra.NoArgs,
		RunE:  downloadSanctionsLists,
	})
	return command
}

func importSanctionsList(command *cobra.Command, options sanctionsImportOptions) error {
	files, err := sanctions.ReadDirectory(options.directory)
	if err != nil {
		return err
	}
	list := api.SanctionsList(options.list)
	entities, err := listfile.ParseList(list, files)
	if err != nil {
		return err
	}
	pool, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer pool.Close()
	service := sanctions.Service{Pool: pool, Clock: clock.System{}}
	if err := service.ReplaceList(command.Context(), list, entities, options.maxLossPercent); err != nil {
		return err
	}
	fmt.Fprintf(command.OutOrStdout(), "Imported %d entries of list %s.\n", len(entities), list)
	return nil
}

func downloadSanctionsLists(command *cobra.Command, _ []string) error {
	settings, err := env.ParseAs[sanctions.Settings]()
	if err != nil {
		return err
	}
	sourceCount := len(settings.ListSourceURLs())
	if sourceCount == 0 {
		return errors.New("no list has a URL: set SANCTIONS_MASAK_URL, SANCTIONS_UN_URL, SANCTIONS_OFAC_URL, SANCTIONS_EU_URL or SANCTIONS_UK_URL")
	}
	pool, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer pool.Close()
	service := sanctions.Service{Pool: pool, Clock: clock.System{}, Settings: settings}
	if err := service.RefreshLists(command.Context()); err != nil {
		return err
	}
	fmt.Fprintf(command.OutOrStdout(), "%d list(s) are up to date.\n", sourceCount)
	return nil
}
