package upload_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"net/http"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

const gpsLatitudeMarker = "GPSLatitude 40.7128N"

func encodePNG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, source))
	return content.Bytes()
}

// encodeRotatedJPEG returns a 40 × 20 JPEG whose left half is black and whose right half is white. Its EXIF segment
// has orientation 6 (rotate 90° clockwise to display) and a GPS directory that contains gpsLatitudeMarker.
func encodeRotatedJPEG(t *testing.T) []byte {
	t.Helper()
	var encoded bytes.Buffer
	source := imaging.Paste(imaging.New(40, 20, color.White), imaging.New(20, 20, color.Black), image.Point{})
	require.NoError(t, jpeg.Encode(&encoded, source, nil))
	exif := "Exif\x00\x00" + "MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x02" + // The main directory has two entries.
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation is 6.
		"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + // The GPS directory is at offset 38.
		"\x00\x00\x00\x00" +
		"\x00\x01" + // The GPS directory has one entry.
		"\x00\x1c\x00\x07\x00\x00\x00\x14\x00\x00\x00\x38" + // GPSAreaInformation is 20 bytes at offset 56.
		"\x00\x00\x00\x00" + gpsLatitudeMarker
	segmentHeader := binary.BigEndian.AppendUint16([]byte("\xff\xd8\xff\xe1"), uint16(len(exif)+2))
	return slices.Concat(segmentHeader, []byte(exif), encoded.Bytes()[2:])
}

func downloadJPEG(t *testing.T, user *apitest.User, url string) image.Image {
	t.Helper()
	response := user.Get(t, url)
	apitest.RequireStatus(t, response, http.StatusOK)
	require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	decoded, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return decoded
}

func getLuma(source image.Image, x, y int) int {
	return int(color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y)
}

func TestCreateUploadDetectsPhotoFromContent(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	actual := user.CreateUpload(t, "team.pdf", encodePNG(t, imaging.New(40, 20, color.Black)))

	require.Equal(t, api.Upload{
		ID:           actual.ID,
		Kind:         api.UploadKindPhoto,
		URL:          "/uploads/" + actual.ID.String(),
		ThumbnailURL: new("/uploads/" + actual.ID.String() + "/thumbnail"),
		Name:         "team.jpg",
		SizeBytes:    len(user.Get(t, actual.URL).Body),
		ContentType:  "image/jpeg",
		Width:        new(40),
		Height:       new(20),
	}, actual)
}

func TestCreateUploadRemovesPhotoMetadata(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	photo := user.CreateUpload(t, "field.jpg", encodeRotatedJPEG(t))

	for _, url := range []string{photo.URL, *photo.ThumbnailURL} {
		response := user.Get(t, url)
		apitest.RequireStatus(t, response, http.StatusOK)
		require.NotContains(t, string(response.Body), gpsLatitudeMarker)
		require.NotContains(t, string(response.Body), "Exif")
	}
}

func TestCreateUploadStoresPhotoUpright(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	photo := user.CreateUpload(t, "field.jpg", encodeRotatedJPEG(t))

	actual := downloadJPEG(t, user, photo.URL)
	require.Equal(t, image.Pt(20, 40), actual.Bounds().Size())
	require.InDelta(t, 0, getLuma(actual, 10, 5), 10)
	require.InDelta(t, 255, getLuma(actual, 10, 35), 10)
}

func TestCreateUploadReducesLargePhotoAndItsThumbnail(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	photo := user.CreateUpload(t, "panorama.png", encodePNG(t, image.NewGray(image.Rect(0, 0, 6000, 300))))

	require.Equal(t, image.Pt(3000, 150), downloadJPEG(t, user, photo.URL).Bounds().Size())
	require.Equal(t, image.Pt(800, 40), downloadJPEG(t, user, *photo.ThumbnailURL).Bounds().Size())
}

func TestCreateUploadAcceptsPhotoOnePixelHigh(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	photo := user.CreateUpload(t, "line.png", encodePNG(t, image.NewGray(image.Rect(0, 0, 9000, 1))))

	require.Equal(t, image.Pt(3000, 1), downloadJPEG(t, user, photo.URL).Bounds().Size())
}

func TestCreateUploadMakesTransparencyWhite(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	photo := user.CreateUpload(t, "logo.png", encodePNG(t, imaging.New(8, 8, color.Transparent)))

	require.Equal(t, 255, getLuma(downloadJPEG(t, user, photo.URL), 4, 4))
}

func TestCreateUploadRejectsUnusablePhoto(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	contentByCode := map[api.ErrorCode][]byte{
		api.ErrorCodeInvalidImage:    encodePNG(t, imaging.New(40, 20, color.Black))[:50],
		api.ErrorCodeImageTooLarge:   []byte("GIF89a\x10\x27\x10\x27\x00\x00\x00"), // Declares 10,000 × 10,000 pixels.
		api.ErrorCodeUnsupportedFile: []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"),
	}

	for expectedCode, content := range contentByCode {
		apitest.RequireFieldError(t, user.SendUpload(t, "photo", content), expectedCode, "file")
	}

	require.Zero(t, countBlobs(t, user.Server.Bucket))
}

func encodeImage(t *testing.T, format imaging.Format) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, imaging.Encode(&content, imaging.New(40, 20, color.Black), format))
	return content.Bytes()
}

func TestCreateUploadConvertsBMP(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	actual := user.CreateUpload(t, "team.bmp", encodeImage(t, imaging.BMP))

	require.Equal(t, image.Pt(40, 20), downloadJPEG(t, user, actual.URL).Bounds().Size())
}

func TestCreateUploadRejectsTIFF(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	response := user.SendUpload(t, "team.tiff", encodeImage(t, imaging.TIFF))

	apitest.RequireFieldError(t, response, api.ErrorCodeUnsupportedFile, "file")
}
