//go:build faults

package faults

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/dev/stack"
)

const waitTimeout = time.Minute

// binaryPath is the production binary, which TestMain builds once.
var binaryPath string

func TestMain(m *testing.M) {
	if err := runTests(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runTests(m *testing.M) error {
	directory, err := os.MkdirTemp("", "cubby-faults-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)
	if binaryPath, err = stack.BuildServer(context.Background(), directory); err != nil {
		return err
	}
	if exitCode := m.Run(); exitCode != 0 {
		return fmt.Errorf("tests ended with exit code %d", exitCode)
	}
	return nil
}

// deployment is a private PostgreSQL cluster and the configuration that its instances share.
type deployment struct {
	postgres      *stack.Postgres
	databaseURL   string
	blobDirectory string
	environment   []string
}

// instance is one process of the production binary. Its embedded Server sends requests to it.
type instance struct {
	*apitest.Server
	process *stack.Server
}

// createDeployment starts a cluster with an empty database. environment holds NAME=VALUE entries for every instance.
func createDeployment(t *testing.T, environment ...string) *deployment {
	t.Helper()
	postgres, err := stack.StartPostgres(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, postgres.Close()) })
	// As in production, the role owns its database and is no superuser.
	_, err = postgres.RunProgram(t.Context(), "psql", postgres.GetURL("postgres"),
		"--command=CREATE ROLE cubby LOGIN", "--command=CREATE DATABASE cubby OWNER cubby")
	require.NoError(t, err)
	databaseURL := postgres.GetURL("cubby") + "&user=cubby"
	blobDirectory := t.TempDir()
	defaults := []string{"DATABASE_URL=" + databaseURL, "BLOB_URL=file://" + blobDirectory + "?no_tmp_dir=true", "LOG_LEVEL=error"}
	return &deployment{
		postgres:      postgres,
		databaseURL:   databaseURL,
		blobDirectory: blobDirectory,
		environment:   append(defaults, environment...),
	}
}

// startInstance starts a process that ends with the test. overrides replace entries of d's environment.
// A failed test prints the process's log.
func (d *deployment) startInstance(t *testing.T, overrides ...string) *instance {
	t.Helper()
	process, err := stack.StartServer(t.Context(), binaryPath, slices.Concat(d.environment, overrides)...)
	require.NoError(t, err)
	t.Cleanup(func() {
		process.Kill()
		if t.Failed() {
			log, err := os.ReadFile(process.LogPath)
			require.NoError(t, err)
			t.Logf("log of %s:\n%s", process.URL, log)
		}
	})
	return &instance{Server: apitest.AttachServer(t, process.URL, d.databaseURL), process: process}
}

func (i *instance) createGroup(t *testing.T) *apitest.Group {
	t.Helper()
	return i.CreateUser(t).CreateGroup(t, api.GroupInput{Name: "U10 Hornets"})
}

// createEvent creates a practice for all members. The production binary uses the system clock.
func createEvent(t *testing.T, group *apitest.Group, startsIn time.Duration) api.Event {
	t.Helper()
	input := apitest.NewEventInput()
	input.Start = time.Now().Add(startsIn)
	return group.CreateEvent(t, input)
}

func waitUntil(t *testing.T, timeout time.Duration, isDone func() bool) {
	t.Helper()
	require.NoError(t, stack.WaitUntil(t.Context(), timeout, isDone))
}

func requireDownload(t *testing.T, user *apitest.User, upload api.Upload, expectedContent []byte) {
	t.Helper()
	response := user.Get(t, upload.URL)
	require.Equal(t, http.StatusOK, response.Status)
	require.Equal(t, sha256.Sum256(expectedContent), sha256.Sum256(response.Body))
}
