//go:build faults

package faults

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/dev/stack"
)

const (
	readWriteAccessKey = "read-write"
	readOnlyAccessKey  = "read-only"
	secretKey          = "local-secret"

	identitiesJSON = `{"identities": [
		{"name": "writer", "actions": ["Read", "Write", "List"],
		 "credentials": [{"accessKey": "` + readWriteAccessKey + `", "secretKey": "` + secretKey + `"}]},
		{"name": "reader", "actions": ["Read", "List"],
		 "credentials": [{"accessKey": "` + readOnlyAccessKey + `", "secretKey": "` + secretKey + `"}]}]}`
)

// objectStore is a SeaweedFS server with one bucket.
type objectStore struct {
	endpoint string
}

// startObjectStore starts SeaweedFS on loopback with telemetry off. It stops when the test ends.
func startObjectStore(t *testing.T) objectStore {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "identities.json"), []byte(identitiesJSON), 0o600))
	args := []string{
		"-logtostderr", "server", "-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-master.telemetry=false", "-dir=.",
		"-master.volumeSizeLimitMB=100", "-volume.max=32", "-filer", "-filer.localSocket=filer.sock",
		"-s3", "-s3.config=identities.json", "-s3.localSocket=s3.sock", "-s3.port.iceberg=0",
	}
	urls := map[string]string{}
	for _, component := range []string{"master", "volume", "filer", "s3"} {
		httpPort, grpcPort := findFreePort(t), findFreePort(t)
		urls[component] = "http://127.0.0.1:" + httpPort
		args = append(args, "-"+component+".port="+httpPort, "-"+component+".port.grpc="+grpcPort)
		// SeaweedFS has no option for this path, and a killed process leaves the socket behind.
		t.Cleanup(func() { require.NoError(t, os.RemoveAll("/tmp/seaweedfs-"+component+"-grpc-"+grpcPort+".sock")) })
	}
	var log strings.Builder
	command := exec.CommandContext(t.Context(), "weed", args...)
	command.Dir, command.Env, command.Stderr = directory, []string{"HOME=" + directory}, &log
	require.NoError(t, command.Start(), "install SeaweedFS and put weed on PATH")
	t.Cleanup(func() {
		// The end of the test's context has killed the process, which is all that Wait reports.
		_ = command.Wait()
		if t.Failed() {
			t.Logf("log of SeaweedFS:\n%s", log.String())
		}
	})

	// A bucket is a directory of the filer. Assigning a file id succeeds once the volume server has registered.
	waitForStatus(t, http.MethodGet, urls["master"]+"/dir/assign?collection=uploads", http.StatusOK)
	waitForStatus(t, http.MethodPost, urls["filer"]+"/buckets/uploads/", http.StatusCreated)
	waitForStatus(t, http.MethodGet, urls["s3"]+"/status", http.StatusOK)
	return objectStore{endpoint: urls["s3"]}
}

// getEnvironment returns the variables that point an instance at the store, and at no other AWS address.
func (o objectStore) getEnvironment(accessKey string) []string {
	return []string{
		"BLOB_URL=s3://uploads?use_path_style=true&region=us-east-1&endpoint=" + o.endpoint,
		"AWS_ACCESS_KEY_ID=" + accessKey,
		"AWS_SECRET_ACCESS_KEY=" + secretKey,
		"AWS_EC2_METADATA_DISABLED=true",
	}
}

func findFreePort(t *testing.T) string {
	t.Helper()
	port, err := stack.FindFreePort(t.Context())
	require.NoError(t, err)
	return strconv.Itoa(port)
}

func waitForStatus(t *testing.T, method, url string, expectedStatus int) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, url, nil)
	require.NoError(t, err)
	waitUntil(t, waitTimeout, func() bool { return sendRequest(request) == expectedStatus })
}
