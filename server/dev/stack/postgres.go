// Package stack runs the production server binary with a private PostgreSQL cluster and local gateways,
// for the load test and the fault tests. Everything listens on loopback and lives in a temporary directory.
package stack

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
)

// Postgres is a private cluster with PostgreSQL's default settings.
type Postgres struct {
	directory       string
	binaryDirectory string
	port            int
}

// StartPostgres creates and starts a cluster with the programs that pg_config names.
func StartPostgres(ctx context.Context) (*Postgres, error) {
	binaryDirectory, err := runCommand(exec.CommandContext(ctx, "pg_config", "--bindir"))
	if err != nil {
		return nil, err
	}
	port, err := FindFreePort(ctx)
	if err != nil {
		return nil, err
	}
	// The directory must belong to the user that runs PostgreSQL.
	directory, err := runAsDatabaseUser(ctx, "mktemp", "-d")
	if err != nil {
		return nil, err
	}
	postgres := &Postgres{directory: directory, binaryDirectory: binaryDirectory, port: port}
	_, err = postgres.RunProgram(ctx, "initdb", "--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-sync", directory)
	if err == nil {
		err = postgres.Restart(ctx, "fast")
	}
	if err != nil {
		return nil, errors.Join(err, os.RemoveAll(directory))
	}
	return postgres, nil
}

// GetURL returns the address of a database in the cluster.
func (p *Postgres) GetURL(databaseName string) string {
	return fmt.Sprintf("postgres://postgres@127.0.0.1:%d/%s?sslmode=disable", p.port, databaseName)
}

// CreateDatabase creates an empty database and returns its address.
func (p *Postgres) CreateDatabase(ctx context.Context, name string) (string, error) {
	_, err := p.RunProgram(ctx, "createdb", "--maintenance-db="+p.GetURL("postgres"), name)
	return p.GetURL(name), err
}

// Restart stops the cluster if it is running, and starts it. shutdownMode is "fast", or "immediate" for a crash.
func (p *Postgres) Restart(ctx context.Context, shutdownMode string) error {
	options := "-h 127.0.0.1 -p " + strconv.Itoa(p.port) + " -k " + p.directory
	_, err := p.RunProgram(ctx, "pg_ctl", "restart", "--pgdata="+p.directory, "--mode="+shutdownMode,
		"--log="+filepath.Join(p.directory, "server.log"), "--options="+options)
	return err
}

// ReadProcessID returns the process id of the postmaster.
func (p *Postgres) ReadProcessID() (int, error) {
	content, err := os.ReadFile(filepath.Join(p.directory, "postmaster.pid"))
	if err != nil {
		return 0, fmt.Errorf("read postmaster.pid: %w", err)
	}
	firstLine, _, _ := strings.Cut(string(content), "\n")
	return strconv.Atoi(firstLine)
}

// Close stops the cluster and deletes it.
func (p *Postgres) Close() error {
	_, err := p.RunProgram(context.Background(), "pg_ctl", "stop", "--pgdata="+p.directory, "--mode=immediate")
	return errors.Join(err, os.RemoveAll(p.directory))
}

// RunProgram runs one of PostgreSQL's programs, such as pgbench, and returns its output.
func (p *Postgres) RunProgram(ctx context.Context, name string, args ...string) (string, error) {
	return runAsDatabaseUser(ctx, filepath.Join(p.binaryDirectory, name), args...)
}

// runAsDatabaseUser runs a program as the current user, or as "postgres" under root, which PostgreSQL refuses.
func runAsDatabaseUser(ctx context.Context, path string, args ...string) (string, error) {
	if os.Geteuid() == 0 {
		path, args = "runuser", append([]string{"--user=postgres", "--", path}, args...)
	}
	command := exec.CommandContext(ctx, path, args...)
	command.Dir = os.TempDir()
	return runCommand(command)
}

func runCommand(command *exec.Cmd) (string, error) {
	output, err := command.CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("run %s: %w: %s", command, err, output)
	}
	return strings.TrimSpace(string(output)), nil
}

// FindFreePort returns a loopback port that nothing listens on.
func FindFreePort(ctx context.Context) (int, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return 0, fmt.Errorf("find free port: %w", err)
	}
	return listener.Addr().(*net.TCPAddr).Port, listener.Close()
}
