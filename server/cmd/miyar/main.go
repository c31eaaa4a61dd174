// Command miyar is the production server with its operator commands. See docs/deployment.md.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "miyar",
		Short:             "The Miyar server. Each command reads its settings from environment variables.",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newCheckCommand(),
		newCreateOrganisationCommand(),
		newKeysCommand(),
		newMigrateCommand(),
		newSanctionsCommand(),
		newServeCommand(),
		newVerifyAuditLogCommand(),
		newVerifyEvidenceCommand(),
	)
	return root
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one terminates the process at once.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		os.Exit(1)
	}
}
