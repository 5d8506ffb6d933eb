package upload

import (
	"context"
	"testing"
	"testing/synctest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
	"gocloud.dev/blob/driver"
	"gocloud.dev/gcerrors"
)

// unresponsiveBucket blocks each deletion until its context ends.
type unresponsiveBucket struct {
	driver.Bucket
}

func (unresponsiveBucket) Delete(ctx context.Context, _ string, _ *driver.DeleteOptions) error {
	<-ctx.Done()
	return ctx.Err()
}

func (unresponsiveBucket) ErrorCode(error) gcerrors.ErrorCode {
	return gcerrors.Unknown
}

func TestDeleteUploadTimesOutWhenBucketIsUnresponsive(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		blobs := blobStore{bucket: blob.NewBucket(unresponsiveBucket{})}

		err := blobs.deleteUpload(context.WithoutCancel(t.Context()), uuid.New())

		require.ErrorIs(t, err, context.DeadlineExceeded)
	})
}
