package deployment

import (
	"net/http"
	"net/http/httputil"
	"net/url"
	"os"
	"os/exec"
	"regexp"
	"syscall"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

var (
	addressPattern  = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)
	infoLinePattern = regexp.MustCompile(`.*"level":"INFO".*\n`)
)

// Server is a running `miyar serve` process. It is killed when the test ends.
type Server struct {
	URL string

	deployment *Deployment
	command    *exec.Cmd
	exited     chan struct{}
	logPath    string
}

// StartServer starts an instance with the current Environment and waits until it is ready.
func (d *Deployment) StartServer() *Server {
	d.t.Helper()
	logFile := lo.Must(os.CreateTemp(d.t.TempDir(), "server.log"))
	defer logFile.Close()
	server := &Server{deployment: d, command: d.buildCommand(d.binaryPath, "serve"), exited: make(chan struct{}), logPath: logFile.Name()}
	server.command.Stdout, server.command.Stderr = logFile, logFile
	require.NoError(d.t, server.command.Start())
	go func() {
		defer close(server.exited)
		_ = server.command.Wait() // WaitForExit returns the exit code.
	}()
	d.t.Cleanup(func() {
		<-server.exited
		if d.t.Failed() {
			d.t.Log("server warnings and errors:\n" + infoLinePattern.ReplaceAllString(server.ReadLog(), ""))
		}
	})

	apitest.WaitUntil(d.t, func() bool { return server.hasExited() || addressPattern.MatchString(server.ReadLog()) })
	require.False(d.t, server.hasExited(), "server exited during startup")
	server.URL = "https://" + addressPattern.FindStringSubmatch(server.ReadLog())[1]
	server.NewClient("").Get("/readyz").RequireSuccess()
	return server
}

// SendSignal sends a signal that ends the process and returns the result of WaitForExit.
func (s *Server) SendSignal(signal os.Signal) int {
	s.deployment.t.Helper()
	require.NoError(s.deployment.t, s.command.Process.Signal(signal))
	return s.WaitForExit()
}

// WaitForExit returns the exit code of the process, or -1 if a signal killed it.
func (s *Server) WaitForExit() int {
	s.deployment.t.Helper()
	apitest.WaitUntil(s.deployment.t, s.hasExited)
	return s.command.ProcessState.ExitCode()
}

// SuspendProcess stops the process without closing its connections.
func (s *Server) SuspendProcess() (resumeProcess func()) {
	require.NoError(s.deployment.t, s.command.Process.Signal(syscall.SIGSTOP))
	return func() { require.NoError(s.deployment.t, s.command.Process.Signal(syscall.SIGCONT)) }
}

// ReadLog returns everything that the process has printed.
func (s *Server) ReadLog() string { return string(lo.Must(os.ReadFile(s.logPath))) }

// NewClient returns a client that sends the token over HTTPS. A failed connection is a 502.
func (s *Server) NewClient(token string) apitest.Client {
	proxy := httputil.NewSingleHostReverseProxy(lo.Must(url.Parse(s.URL)))
	proxy.Transport = &http.Transport{TLSClientConfig: s.deployment.NewClientTLSConfig(), ForceAttemptHTTP2: true}
	return apitest.NewClient(s.deployment.t, proxy, token)
}

// ConnectLiveClient opens a WebSocket connection over TLS and waits for its first heartbeat.
func (s *Server) ConnectLiveClient(token string) apitest.LiveClient {
	s.deployment.t.Helper()
	client := apitest.ConnectLiveClient(s.deployment.t, &websocket.Dialer{TLSClientConfig: s.deployment.clientTLS}, s.URL, token)
	client.RequireEvent(api.LiveEventTypeHeartbeat)
	return client
}

// SignIn exchanges the code that the local Verimor server received for a session token.
func (s *Server) SignIn(phoneE164 string) string {
	s.deployment.t.Helper()
	anonymous := s.NewClient("")
	anonymous.Post("/auth/otp", api.CodeRequest{Phone: phoneE164}).RequireSuccess()
	message := lo.Must(s.deployment.Verimor.Outbox.FindLatestMessage(phoneE164))
	return *apitest.DecodeBody[api.CodeResult](anonymous.Post("/auth/verify", api.CodeAttempt{Phone: phoneE164, Code: message.Code})).Token
}

func (s *Server) hasExited() bool {
	select {
	case <-s.exited:
		return true
	default:
		return false
	}
}
