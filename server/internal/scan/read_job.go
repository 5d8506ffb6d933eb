package scan

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/document"
	"cubby/server/internal/scan/schedule"
)

const (
	// Queue is the job queue of scans. It is separate, so that slow photos delay no other job.
	Queue = "scan"

	readTimeout   = 45 * time.Second
	finishTimeout = 10 * time.Second
)

// ReadArgs are the arguments of the job that reads one scan.
type ReadArgs struct {
	ScanID uuid.UUID `json:"scanId"`
}

// Kind implements river.JobArgs.
func (ReadArgs) Kind() string { return "scan_read" }

// InsertOpts allows one attempt, because an input that crashed the process would crash it again.
func (ReadArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: Queue, MaxAttempts: 1} }

// ReadScan makes a scan ready or failed. It returns an error, which River logs, unless the input is the cause.
func (s *Service) ReadScan(ctx context.Context, job *river.Job[ReadArgs]) error {
	row, err := s.store.GetScan(ctx, job.Args.ScanID)
	if db.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get scan %s: %w", job.Args.ScanID, err)
	}
	if s.isOverdue(row) {
		return nil
	}
	items, readErr := s.readItems(ctx, row)
	finishErr := s.finishScan(ctx, row.ID, items, readErr)
	if isInputError(readErr) {
		// These errors quote the input, which must stay out of the log.
		return finishErr
	}
	return errors.Join(readErr, finishErr)
}

// readItems reports a reader's panic as an error, so that the scan fails at once.
func (s *Service) readItems(ctx context.Context, row db.Scan) (items []schedule.Item, err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("reader of scan %s panicked: %v\n%s", row.ID, value, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, readTimeout)
	defer cancel()

	zone, err := localtime.LoadZone(row.TimeZone)
	if err != nil {
		return nil, err
	}
	options := schedule.Options{ReferenceTime: s.clock.Now(), TimeZone: zone}
	if row.PastedText != nil {
		return document.ReadText(ctx, *row.PastedText, options)
	}
	content, err := s.readUpload(ctx, row.CreatedBy, *row.UploadID)
	if err != nil {
		return nil, err
	}
	if row.IsPhoto && s.photoReader != nil {
		return s.photoReader.Read(ctx, content, options)
	}
	return document.Reader{Photo: rejectingPhotoReader{}}.Read(ctx, content, options)
}

func (s *Service) readUpload(ctx context.Context, userID, uploadID uuid.UUID) ([]byte, error) {
	reader, err := s.uploads.OpenContent(ctx, userID, uploadID)
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	content, err := io.ReadAll(reader)
	if err != nil {
		return nil, fmt.Errorf("read upload %s: %w", uploadID, err)
	}
	return content, nil
}

// finishScan stores the outcome of a read, also after a shutdown has cancelled ctx.
func (s *Service) finishScan(ctx context.Context, scanID uuid.UUID, items []schedule.Item, readErr error) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), finishTimeout)
	defer cancel()

	params := db.FinishScanParams{ID: scanID, CreatedAfter: s.getReadingCutoff()}
	var err error
	if readErr == nil {
		params.Status = string(api.ScanStatusReady)
		params.Items, err = json.Marshal(convertItems(items))
	} else {
		params.Status = string(api.ScanStatusFailed)
		params.Failure, err = json.Marshal(convertFailure(readErr))
	}
	if err != nil {
		return fmt.Errorf("encode result of scan %s: %w", scanID, err)
	}
	if err := s.store.FinishScan(ctx, params); err != nil {
		return fmt.Errorf("finish scan %s: %w", scanID, err)
	}
	return nil
}

// rejectingPhotoReader receives the images that the upload service does not store as photos, such as TIFF.
type rejectingPhotoReader struct{}

func (rejectingPhotoReader) Read(context.Context, []byte, schedule.Options) ([]schedule.Item, error) {
	return nil, schedule.ErrUnsupportedFormat
}
