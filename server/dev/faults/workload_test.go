//go:build faults

package faults

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

const (
	writerCount = 8
	retryDelay  = 20 * time.Millisecond
	// progressWriteCount is the number of acknowledged writes that shows that the deployment has recovered.
	progressWriteCount = 100
	// statusNoResponse stands for a refused or broken connection.
	statusNoResponse = 0
)

// workload is a group whose members write without pause. Like the app's offline queue, a member repeats a write
// with the same id until it is acknowledged, and never after that.
type workload struct {
	group  *apitest.Group
	thread api.Thread
	post   api.Post
	event  api.Event
	// serverURL is the instance that receives the next request.
	serverURL atomic.Pointer[string]
	isStopped atomic.Bool
	writers   sync.WaitGroup

	mutex                sync.Mutex
	acknowledgedCount    int
	failureCountByStatus map[int]int
	// texts has one entry for each iteration, which is the text of one message, one comment and one post.
	texts []string
	// answerByUser holds the last acknowledged RSVP of each member.
	answerByUser map[uuid.UUID]api.RsvpAnswer
}

func startWorkload(t *testing.T, group *apitest.Group) *workload {
	t.Helper()
	w := &workload{
		group:                group,
		thread:               group.Admin.GetGroupWideThread(t, group),
		post:                 group.Admin.CreatePost(t, group, api.PostInput{Text: "Who can drive?"}),
		event:                createEvent(t, group, 48*time.Hour),
		failureCountByStatus: map[int]int{},
		answerByUser:         map[uuid.UUID]api.RsvpAnswer{},
	}
	w.setServer(group.Server)
	t.Cleanup(w.stop)
	for _, member := range group.CreateMembers(t, writerCount) {
		w.writers.Go(func() { w.runWriter(t, member) })
	}
	return w
}

func (w *workload) setServer(server *apitest.Server) {
	w.serverURL.Store(&server.URL)
}

// waitForProgress returns after progressWriteCount more writes are acknowledged.
func (w *workload) waitForProgress(t *testing.T) {
	t.Helper()
	expectedCount := w.getAcknowledgedCount() + progressWriteCount
	waitUntil(t, waitTimeout, func() bool { return w.getAcknowledgedCount() >= expectedCount })
}

func (w *workload) getAcknowledgedCount() int {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	return w.acknowledgedCount
}

// stop waits until each member has finished the current iteration.
func (w *workload) stop() {
	w.isStopped.Store(true)
	w.writers.Wait()
}

func (w *workload) runWriter(t *testing.T, member *apitest.Member) {
	t.Helper()
	answers := []api.RsvpAnswer{api.RsvpAnswerGoing, api.RsvpAnswerMaybe, api.RsvpAnswerNo}
	for iteration := 0; !w.isStopped.Load(); iteration++ {
		id, answer := uuid.New(), answers[iteration%len(answers)]
		text := id.String()
		w.write(t, member, http.MethodPut, apitest.FormatMessagePath(w.thread, id), api.MessageInput{Text: text})
		w.write(t, member, http.MethodPost, apitest.FormatPostPath(w.post, "/comments"), api.CommentInput{ID: &id, Text: text})
		w.write(t, member, http.MethodPost, w.group.Path("/posts"), api.PostInput{ID: &id, Text: text})
		w.write(t, member, http.MethodPut, apitest.EventPath(w.event, "/rsvp"), api.RsvpInput{Answer: answer})

		w.mutex.Lock()
		w.texts = append(w.texts, text)
		w.answerByUser[member.ID] = answer
		w.mutex.Unlock()
	}
}

// write repeats a request until it is acknowledged, and fails the test after waitTimeout.
func (w *workload) write(t *testing.T, member *apitest.Member, method, path string, body any) {
	t.Helper()
	content, err := json.Marshal(body)
	if err != nil {
		t.Error(err)
		return
	}
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	for ctx.Err() == nil {
		request, err := http.NewRequestWithContext(ctx, method, *w.serverURL.Load()+path, bytes.NewReader(content))
		if err != nil {
			t.Error(err)
			return
		}
		request.Header.Set("Authorization", "Bearer "+member.Token)
		request.Header.Set("Content-Type", "application/json")
		if isAcknowledged := w.recordStatus(sendRequest(request)); isAcknowledged {
			return
		}
		time.Sleep(retryDelay)
	}
	t.Errorf("%s %s was not acknowledged: %v", method, path, ctx.Err())
}

func (w *workload) recordStatus(status int) (isAcknowledged bool) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	if status == statusNoResponse || status >= http.StatusMultipleChoices {
		w.failureCountByStatus[status]++
		return false
	}
	w.acknowledgedCount++
	return true
}

// requireFailureStatus requires that some requests of a stopped workload failed, all with expectedStatus.
func (w *workload) requireFailureStatus(t *testing.T, expectedStatus int) {
	t.Helper()
	t.Logf("acknowledged writes: %d; failed attempts by status: %v", w.acknowledgedCount, w.failureCountByStatus)
	require.Equal(t, []int{expectedStatus}, slices.Collect(maps.Keys(w.failureCountByStatus)))
}

// requireWritesStoredOnce compares the database with the acknowledged writes of a stopped workload.
func (w *workload) requireWritesStoredOnce(t *testing.T) {
	t.Helper()
	server, adminID := w.group.Server, w.group.Admin.ID
	expectedTexts := slices.Sorted(slices.Values(w.texts))
	for _, table := range []string{"messages", "comments", "posts"} {
		query := "SELECT text FROM " + table + ` WHERE author_id <> $1 ORDER BY text COLLATE "C"`
		require.Equal(t, expectedTexts, apitest.QueryColumn[string](t, server, query, adminID), table)
	}
	for _, kind := range []api.NotificationKind{api.NotificationKindComment, api.NotificationKindPost} {
		query := "SELECT count(*) FROM notifications WHERE user_id = $1 AND kind = $2"
		require.Equal(t, []int{len(w.texts)}, apitest.QueryColumn[int](t, server, query, adminID, kind), "%s notifications", kind)
	}
	for userID, expectedAnswer := range w.answerByUser {
		actualAnswers := apitest.QueryColumn[api.RsvpAnswer](t, server, "SELECT answer FROM rsvps WHERE user_id = $1", userID)
		require.Equal(t, []api.RsvpAnswer{expectedAnswer}, actualAnswers)
	}
}

// sendRequest returns the status of a completely received response, or statusNoResponse.
func sendRequest(request *http.Request) int {
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return statusNoResponse
	}
	defer response.Body.Close()
	if _, err := io.Copy(io.Discard, response.Body); err != nil {
		return statusNoResponse
	}
	return response.StatusCode
}
