package stack

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"time"
)

const (
	// JWTSecret is the JWT_SECRET of every Server.
	JWTSecret = "a secret for local measurements only"

	startTimeout = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// BuildServer compiles the production entry into directory and returns the binary's path.
func BuildServer(ctx context.Context, directory string) (string, error) {
	binaryPath := filepath.Join(directory, "server")
	_, err := runCommand(exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "cubby/server/cmd/server"))
	return binaryPath, err
}

// Server is a running process of the production binary.
type Server struct {
	URL     string
	LogPath string
	command *exec.Cmd
}

// StartServer runs binaryPath on a free port and waits until it is ready. Its log and its default blob store are beside
// the binary. environment holds NAME=VALUE entries, and must include DATABASE_URL.
func StartServer(ctx context.Context, binaryPath string, environment ...string) (*Server, error) {
	port, err := FindFreePort(ctx)
	if err != nil {
		return nil, err
	}
	address := "127.0.0.1:" + strconv.Itoa(port)
	logFile, err := os.CreateTemp(filepath.Dir(binaryPath), "server-*.log")
	if err != nil {
		return nil, fmt.Errorf("create server log: %w", err)
	}
	defer logFile.Close()

	command := exec.CommandContext(ctx, binaryPath)
	command.Dir, command.Stdout, command.Stderr = filepath.Dir(binaryPath), logFile, logFile
	command.Env = append([]string{
		"PATH=" + os.Getenv("PATH"), "LISTEN_ADDRESS=" + address, "PUBLIC_URL=http://" + address, "JWT_SECRET=" + JWTSecret,
	}, environment...)
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start server: %w", err)
	}
	server := &Server{URL: "http://" + address, LogPath: logFile.Name(), command: command}
	if err := WaitUntil(ctx, startTimeout, func() bool { return server.isReady(ctx) }); err != nil {
		server.Kill()
		log, readErr := os.ReadFile(server.LogPath)
		return nil, errors.Join(fmt.Errorf("wait for server: %w: %s", err, log), readErr)
	}
	return server, nil
}

func (s *Server) isReady(ctx context.Context) bool {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, s.URL+"/readyz", nil)
	if err != nil {
		return false
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode == http.StatusOK
}

// GetProcessID returns the server's process id.
func (s *Server) GetProcessID() int {
	return s.command.Process.Pid
}

// Kill ends the process with SIGKILL and waits for it. Repeating the call has no effect.
func (s *Server) Kill() {
	// Both calls report only that the process was killed or had already ended.
	_ = s.command.Process.Kill()
	_ = s.command.Wait()
}

// WaitUntil polls isDone until it returns true, and fails after timeout.
func WaitUntil(ctx context.Context, timeout time.Duration, isDone func() bool) error {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	for !isDone() {
		select {
		case <-ctx.Done():
			return fmt.Errorf("condition is still false after %s: %w", timeout, ctx.Err())
		case <-time.After(pollInterval):
		}
	}
	return nil
}
