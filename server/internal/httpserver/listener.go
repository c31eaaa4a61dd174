package httpserver

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout allows a 20 MB statement over a slow mobile connection.
	readTimeout     = 3 * time.Minute
	writeTimeout    = 5 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 25 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Settings configures the HTTP layer.
type Settings struct {
	Address            string `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	TLSCertificateFile string `env:"TLS_CERTIFICATE_FILE"`
	TLSKeyFile         string `env:"TLS_KEY_FILE"`
	// TrustedProxies holds CIDR ranges. X-Forwarded-For is read only when the peer is in one of them.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	// RequestsPerMinute limits each client IP address on each server instance. Zero disables it.
	RequestsPerMinute int `env:"REQUESTS_PER_IP_PER_MINUTE" envDefault:"3000"`
}

// CheckTransport returns an error unless this process or a trusted proxy terminates TLS.
func (s Settings) CheckTransport() error {
	for _, proxy := range s.TrustedProxies {
		if _, err := netip.ParsePrefix(proxy); err != nil {
			return fmt.Errorf("TRUSTED_PROXIES holds %q, expected a CIDR range such as 10.0.0.5/32", proxy)
		}
	}
	switch {
	case (s.TLSCertificateFile == "") != (s.TLSKeyFile == ""):
		return errors.New("TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together")
	case s.TLSCertificateFile == "" && len(s.TrustedProxies) == 0:
		return errors.New("HTTPS is required: set TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES")
	}
	return nil
}

// OpenListener binds the address, with TLS if a certificate is configured.
func OpenListener(settings Settings) (net.Listener, error) {
	if settings.TLSCertificateFile == "" {
		return net.Listen("tcp", settings.Address)
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertificateFile, settings.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERTIFICATE_FILE and TLS_KEY_FILE: %w", err)
	}
	return tls.Listen("tcp", settings.Address, &tls.Config{
		Certificates: []tls.Certificate{certificate},
		MinVersion:   tls.VersionTLS12,
		NextProtos:   []string{"h2", "http/1.1"},
	})
}

// ServeRequests serves until ctx is cancelled, then waits for the requests in progress.
func ServeRequests(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	select {
	case err := <-failure:
		return fmt.Errorf("serve requests: %w", err)
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("finish requests within %s: %w", shutdownTimeout, err), server.Close())
	}
	return nil
}
