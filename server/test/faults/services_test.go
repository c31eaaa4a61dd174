//go:build faults

package faults_test

import (
	"net"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/test/apitest"
	"miyar.app/server/test/deployment"
)

const loopbackHost = "127.0.0.1"

// service is a PostgreSQL or Redis process that belongs to this test. It keeps its port over a restart.
type service struct {
	t                testing.TB
	url              string
	command          []string
	readinessCommand []string
	directory        string
	credential       *syscall.Credential
	process          *exec.Cmd
}

func startPostgreSQL(t testing.TB) *service {
	t.Helper()
	binaryDirectory, port := strings.TrimSpace(deployment.RunTool(t, "pg_config", "--bindir")), findFreePort()
	// The parent of t.TempDir is private, so another user could not enter it.
	directory := lo.Must(os.MkdirTemp("", "miyar-faults"))
	t.Cleanup(func() { assert.NoError(t, os.RemoveAll(directory)) })
	cluster := &service{
		t:                t,
		url:              "postgres://postgres@" + net.JoinHostPort(loopbackHost, port) + "/postgres",
		command:          []string{filepath.Join(binaryDirectory, "postgres"), "-D", directory, "-h", loopbackHost, "-p", port, "-k", ""},
		readinessCommand: []string{filepath.Join(binaryDirectory, "pg_isready"), "--host", loopbackHost, "--port", port},
		directory:        directory,
	}
	// PostgreSQL refuses to run as root.
	if os.Geteuid() == 0 {
		owner := lo.Must(user.Lookup("postgres"))
		require.NoError(t, os.Chown(directory, lo.Must(strconv.Atoi(owner.Uid)), lo.Must(strconv.Atoi(owner.Gid))))
		status := lo.Must(os.Stat(directory)).Sys().(*syscall.Stat_t)
		cluster.credential = &syscall.Credential{Uid: status.Uid, Gid: status.Gid}
	}
	output, err := cluster.buildCommand(filepath.Join(binaryDirectory, "initdb"),
		"--pgdata", directory, "--username", "postgres", "--auth", "trust", "--encoding", "UTF8", "--no-locale", "--no-sync").CombinedOutput()
	require.NoError(t, err, "output: %s", output)
	t.Cleanup(func() { cluster.stopProcess(syscall.SIGQUIT) })
	cluster.startProcess()
	return cluster
}

// startRedis returns a server without persistence, so a restart empties it.
func startRedis(t testing.TB) *service {
	t.Helper()
	port := findFreePort()
	url := "redis://" + net.JoinHostPort(loopbackHost, port)
	redis := &service{
		t:                t,
		url:              url,
		command:          []string{"redis-server", "--bind", loopbackHost, "--port", port, "--save", ""},
		readinessCommand: []string{"redis-cli", "-u", url, "PING"},
		directory:        t.TempDir(),
	}
	t.Cleanup(func() { redis.stopProcess(syscall.SIGKILL) })
	redis.startProcess()
	return redis
}

func (s *service) startProcess() {
	s.t.Helper()
	process := s.buildCommand(s.command...)
	require.NoError(s.t, process.Start())
	s.process = process
	apitest.WaitUntil(s.t, func() bool { return s.buildCommand(s.readinessCommand...).Run() == nil })
}

func (s *service) stopProcess(signal os.Signal) {
	if s.process == nil {
		return
	}
	s.sendSignal(signal)
	_ = s.process.Wait() // Its error is the signal.
	s.process = nil
}

func (s *service) sendSignal(signal os.Signal) { assert.NoError(s.t, s.process.Process.Signal(signal)) }

func (s *service) buildCommand(arguments ...string) *exec.Cmd {
	name, arguments := arguments[0], arguments[1:]
	command := exec.Command(name, arguments...)
	command.Dir, command.SysProcAttr = s.directory, &syscall.SysProcAttr{Credential: s.credential}
	return command
}

func openListener() (listener net.Listener, port string) {
	listener = lo.Must(net.Listen("tcp", net.JoinHostPort(loopbackHost, "0")))
	return listener, strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}

func findFreePort() string {
	listener, port := openListener()
	lo.Must0(listener.Close())
	return port
}
