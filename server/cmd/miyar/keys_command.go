package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"miyar.app/server/internal/keys"
)

func newKeysCommand() *cobra.Command {
	command := &cobra.Command{Use: "keys", Short: "Generate and rotate keys"}
	command.AddCommand(
		&cobra.Command{
			Use:   "generate",
			Short: "Print a new set of keys as environment variables",
			Args:  cobra.NoArgs,
			RunE:  printNewKeys,
		},
		&cobra.Command{
			Use:   "rotate",
			Short: "Rewrap every data key with the first key of MASTER_KEYS",
			Args:  cobra.NoArgs,
			RunE:  rotateKeys,
		},
	)
	return command
}

func printNewKeys(command *cobra.Command, _ []string) error {
	masterKey, sealKey, sessionKey := keys.GenerateKey(), keys.GenerateKey(), keys.GenerateKey()
	_, err := fmt.Fprintf(command.OutOrStdout(), "MASTER_KEYS=%s\nSEAL_KEY=%s\nSEAL_PUBLIC_KEYS=%s\nSESSION_KEY=%s\n",
		keys.FormatKey(masterKey[:]), keys.FormatKey(sealKey[:]), keys.FormatKey(keys.DerivePublicKey(sealKey)), keys.FormatKey(sessionKey[:]))
	return err
}

func rotateKeys(command *cobra.Command, _ []string) error {
	keyring, err := loadKeyring()
	if err != nil {
		return err
	}
	pool, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer pool.Close()
	keyCount, err := keyring.RewrapKeys(command.Context(), pool)
	if err != nil {
		return err
	}
	fmt.Fprintf(command.OutOrStdout(), "Rewrapped %d data keys. All data keys now use the first key of MASTER_KEYS.\n", keyCount)
	return nil
}
