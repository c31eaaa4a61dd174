package deployment

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"net"
	"os"
	"path/filepath"
	"time"

	"github.com/samber/lo"
)

// createCertificate gives the servers a self-signed certificate that the clients trust.
func (d *Deployment) createCertificate() {
	publicKey, privateKey := lo.Must2(ed25519.GenerateKey(rand.Reader))
	template := &x509.Certificate{IPAddresses: []net.IP{net.ParseIP("127.0.0.1")}, NotAfter: time.Now().Add(24 * time.Hour)}
	certificate := lo.Must(x509.CreateCertificate(rand.Reader, template, template, publicKey, privateKey))
	d.Environment["TLS_CERTIFICATE_FILE"] = d.writePEMFile("CERTIFICATE", certificate)
	d.Environment["TLS_KEY_FILE"] = d.writePEMFile("PRIVATE KEY", lo.Must(x509.MarshalPKCS8PrivateKey(privateKey)))

	d.clientTLS = &tls.Config{RootCAs: x509.NewCertPool(), MinVersion: tls.VersionTLS12}
	d.clientTLS.RootCAs.AddCert(lo.Must(x509.ParseCertificate(certificate)))
}

// NewClientTLSConfig returns a configuration that trusts the servers' certificate.
func (d *Deployment) NewClientTLSConfig() *tls.Config { return d.clientTLS.Clone() }

func (d *Deployment) writePEMFile(blockType string, content []byte) string {
	path := filepath.Join(d.t.TempDir(), "tls.pem")
	lo.Must0(os.WriteFile(path, pem.EncodeToMemory(&pem.Block{Type: blockType, Bytes: content}), 0o600))
	return path
}
