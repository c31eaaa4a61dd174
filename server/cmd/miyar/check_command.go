package main

import (
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"miyar.app/server/internal/objectstore"
)

func newCheckCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "check",
		Short: "Check the variables, the master keys, PostgreSQL, Redis and the bucket",
		Args:  cobra.NoArgs,
		RunE:  checkConfiguration,
	}
}

// checkConfiguration, unlike runServer, fails when Redis or the bucket does not answer.
func checkConfiguration(command *cobra.Command, _ []string) error {
	ctx := command.Context()
	dependencies, err := loadDependencies(ctx)
	if err != nil {
		return err
	}
	defer dependencies.Pool.Close()
	bucket, checkRedis := objectstore.CheckedStore{Store: dependencies.Objects}, newRedisCheck(dependencies.Redis)
	if err := errors.Join(dependencies.Keyring.CheckMasterKeys(ctx, dependencies.Pool), bucket.CheckAccess(ctx), checkRedis(ctx)); err != nil {
		return err
	}
	fmt.Fprintln(command.OutOrStdout(), "OK: the master keys, PostgreSQL, Redis and the bucket are usable")
	return nil
}
