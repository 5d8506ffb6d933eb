package upload_test

import (
	"io"
	"mime"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
	"cubby/server/internal/upload"
)

var pdfContent = []byte("%PDF-1.7 roster")

func countBlobs(t *testing.T, bucket *blob.Bucket) int {
	t.Helper()
	objects, _, err := bucket.ListPage(t.Context(), blob.FirstPageToken, 1000, nil)
	require.NoError(t, err)
	return len(objects)
}

// createDirectoryServer starts a server whose blob store is directory.
func createDirectoryServer(t *testing.T, directory string) *apitest.Server {
	t.Helper()
	bucket, err := fileblob.OpenBucket(directory, &fileblob.Options{NoTempDir: true})
	require.NoError(t, err)
	return apitest.NewServer(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Bucket = bucket })
}

// sendRawForm posts body as a multipart form whose boundary is "b".
func sendRawForm(t *testing.T, user *apitest.User, body string) *apitest.Response {
	t.Helper()
	request := user.NewRequest(t, http.MethodPost, "/uploads", strings.NewReader(body))
	request.Header.Set("Content-Type", "multipart/form-data; boundary=b")
	return user.Do(t, request)
}

func TestDownloadUploadReturnsFileUnchanged(t *testing.T) {
	t.Parallel()
	user := createDirectoryServer(t, t.TempDir()).CreateUser(t)
	file := user.CreateUpload(t, "Roster.pdf", pdfContent)

	response := user.Get(t, file.URL)

	require.Equal(t, pdfContent, response.Body)
	require.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	require.Equal(t, "private, max-age=86400, immutable", response.Header.Get("Cache-Control"))
}

func TestDownloadUploadNeverServesMarkupInline(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	for _, markup := range []string{"<html><script>alert(1)</script>", `<svg xmlns="http://www.w3.org/2000/svg"/>`} {
		header := user.Get(t, user.CreateUpload(t, "photo.jpg", []byte(markup)).URL).Header

		require.Equal(t, "attachment; filename=photo.jpg", header.Get("Content-Disposition"))
		require.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	}
}

func TestDownloadUploadUsesSanitizedName(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	expectedByName := map[string]string{
		"Menú \"final\" ⚽.pdf":            "Menú \"final\" ⚽.pdf",
		`../../private\roster.pdf`:        "roster.pdf",
		"a\r\nSet-Cookie: b.pdf":          "aSet-Cookie: b.pdf",
		"roster\u202efdp.exe":             "rosterfdp.exe",
		"a\x00\xff.pdf":                   "a\ufffd.pdf",
		"..":                              "file",
		strings.Repeat("x", 500) + ".pdf": strings.Repeat("x", 116) + ".pdf",
	}

	for name, expected := range expectedByName {
		header := user.Get(t, user.CreateUpload(t, name, pdfContent).URL).Header

		_, parameters, err := mime.ParseMediaType(header.Get("Content-Disposition"))
		require.NoError(t, err)
		require.Equal(t, expected, parameters["filename"])
	}
}

func TestDownloadThumbnailOfFileIsNotFound(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	file := user.CreateUpload(t, "Roster.pdf", pdfContent)

	response := user.Get(t, file.URL+"/thumbnail")

	apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCreateUploadDefaultsNameToThatOfFilePart(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	response := sendRawForm(t, user, "--b\r\nContent-Disposition: form-data; name=file; filename=notes.txt\r\n\r\ntext\r\n--b--")

	require.Equal(t, "notes.txt", apitest.Decode[api.Upload](t, response).Name)
}

func TestCreateUploadAcceptsFileAtSizeLimit(t *testing.T) {
	t.Parallel()
	user := createDirectoryServer(t, t.TempDir()).CreateUser(t)

	file := user.CreateUpload(t, "video.bin", make([]byte, upload.MaxFileBytes))

	require.Equal(t, upload.MaxFileBytes, file.SizeBytes)
}

func TestCreateUploadRejectsFileOverSizeLimitAndStoresNothing(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	user := createDirectoryServer(t, directory).CreateUser(t)

	response := user.SendUpload(t, "video.bin", make([]byte, upload.MaxFileBytes+1))

	apitest.RequireErrorCode(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodeFileTooLarge)
	storedPaths, err := filepath.Glob(filepath.Join(directory, "*", "*"))
	require.NoError(t, err)
	require.Empty(t, storedPaths)
}

func TestCreateUploadRejectsDeclaredSizeBeforeReadingBody(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	// The client sends the first byte of the body and then blocks.
	remainder, writer := io.Pipe()
	defer writer.Close()
	request := user.NewRequest(t, http.MethodPost, "/uploads", io.MultiReader(strings.NewReader("-"), remainder))
	request.ContentLength = 1 << 30

	response := user.Do(t, request)

	apitest.RequireErrorCode(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodeFileTooLarge)
}

func TestCreateUploadRejectsMalformedForm(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	filePartHeader := "--b\r\nContent-Disposition: form-data; name=file; filename=a\r\n\r\n"
	bodies := []string{
		"",
		"--b\r\nContent-Disposition: form-data; name=name\r\n\r\nonly a name\r\n--b--",
		filePartHeader + "\r\n--b--",
		filePartHeader + strings.Repeat("no closing boundary ", 1000),
	}

	for _, body := range bodies {
		apitest.RequireFieldError(t, sendRawForm(t, user, body), api.ErrorCodeInvalidRequest, "file")
	}

	require.Zero(t, countBlobs(t, user.Server.Bucket))
}

func TestCreateUploadIsUnavailableWhenBlobStoreRefusesWrites(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	server := createDirectoryServer(t, directory)
	// A regular file prevents the creation of the directory of the same name.
	require.NoError(t, os.WriteFile(filepath.Join(directory, "content"), nil, 0o600))

	response := server.CreateUser(t).SendUpload(t, "Roster.pdf", pdfContent)

	apitest.RequireErrorCode(t, response, http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	require.Zero(t, server.CountRows(t, "uploads"))
}
