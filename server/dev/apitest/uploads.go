package apitest

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
)

// SendUpload posts content to /uploads under name.
func (u *User) SendUpload(t testing.TB, name string, content []byte) *Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("name", name))
	part, err := form.CreateFormFile("file", "blob")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	request := u.NewRequest(t, http.MethodPost, "/uploads", &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return u.Do(t, request)
}

// CreateUpload is SendUpload for content that the server accepts.
func (u *User) CreateUpload(t testing.TB, name string, content []byte) api.Upload {
	t.Helper()
	return Decode[api.Upload](t, u.SendUpload(t, name, content))
}

// UploadPhoto uploads a small PNG as u.
func (u *User) UploadPhoto(t testing.TB) api.Upload {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return u.CreateUpload(t, "photo.png", content.Bytes())
}
