package main

import (
	"fmt"
	"io"
	"os"
	"time"

	"github.com/spf13/cobra"

	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/evidence/archive"
	"miyar.app/server/internal/keys"
)

func newVerifyEvidenceCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "verify-evidence FILE",
		Short: "Check an inspection export against the seal public keys, without a database or network",
		Args:  cobra.ExactArgs(1),
	}
	publicKeysFlag := command.Flags().String("public-keys", "", "comma-separated base64 keys (default: SEAL_PUBLIC_KEYS)")
	command.RunE = func(command *cobra.Command, arguments []string) error {
		publicKeys, err := resolvePublicKeys(*publicKeysFlag)
		if err != nil {
			return err
		}
		return verifyEvidence(command.OutOrStdout(), arguments[0], publicKeys)
	}
	return command
}

func resolvePublicKeys(flagValue string) (keys.PublicKeys, error) {
	if flagValue == "" {
		return loadSealPublicKeys()
	}
	publicKeys, err := keys.ParsePublicKeys(flagValue)
	if err != nil {
		return nil, fmt.Errorf("--public-keys: %w", err)
	}
	return publicKeys, nil
}

func verifyEvidence(output io.Writer, path string, publicKeys keys.PublicKeys) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return err
	}
	statement, findings, err := archive.VerifyExport(file, info.Size(), publicKeys)
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}

	for _, finding := range findings {
		fmt.Fprintf(output, "%q: %s\n", finding.Item, finding.Defect)
	}
	if len(findings) > 0 {
		return fmt.Errorf("%s has %d finding(s)", path, len(findings))
	}
	fmt.Fprintf(output, "OK: %d records (%d sealed) of %s, exported by %s at %s\nAudit head: %d events, digest %s\n",
		statement.RecordCount, statement.SealedCount, statement.OrganisationName, statement.CreatedByName,
		statement.CreatedAt.Format(time.RFC3339), statement.AuditHead.EventCount, statement.AuditHead.Digest)
	return nil
}

func newVerifyAuditLogCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "verify-audit-log [DIGEST...]",
		Short: "Check every audit chain, and that the chains still contain the digests of earlier exports",
		RunE:  verifyAuditLog,
	}
}

func verifyAuditLog(command *cobra.Command, digests []string) error {
	publicKeys, err := loadSealPublicKeys()
	if err != nil {
		return err
	}
	pool, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer pool.Close()

	if err := audit.VerifyAllChains(command.Context(), pool, publicKeys); err != nil {
		return err
	}
	for _, digest := range digests {
		if err := audit.VerifyExportedDigest(command.Context(), pool, digest); err != nil {
			return err
		}
	}
	fmt.Fprintln(command.OutOrStdout(), "OK: every audit chain matches its events and signatures")
	return nil
}
