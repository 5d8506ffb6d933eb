//go:build faults

package faults

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
)

func TestUnresponsiveGatewayDelaysNoRequest(t *testing.T) {
	t.Parallel()
	// postCount exceeds the number of push workers and of database connections.
	const postCount = 50
	// maxLatency is a third of the time for which the server waits for a gateway.
	const maxLatency = 5 * time.Second
	gateway := startBlockedPushGateway(t)
	group := createDeployment(t, gateway.GetEnvironment()...).startInstance(t).createGroup(t)
	thread := group.Admin.GetGroupWideThread(t, group)
	registerDevices(t, group.CreateMembers(t, 3)...)
	group.Admin.CreatePost(t, group, api.PostInput{Text: "Welcome"})
	gateway.waitForRequest(t)

	var slowest time.Duration
	for range postCount {
		startTime := time.Now()
		group.Admin.CreatePost(t, group, api.PostInput{Text: "Bring water"})
		group.Admin.SendMessage(t, thread, "Running late")
		slowest = max(slowest, time.Since(startTime))
	}

	t.Logf("slowest post and message: %s, with %d gateway requests unanswered", slowest, gateway.requestCount.Load())
	require.Less(t, slowest, maxLatency)
}

func TestSocketThatStopsReadingIsClosedAndDelaysNoOther(t *testing.T) {
	t.Parallel()
	// The messages total 12 MB, which exceeds the kernel's socket buffers and the server's frame buffer.
	const messageCount = 1000
	text := strings.Repeat("⚽", 4000)
	group := createDeployment(t).startInstance(t).createGroup(t)
	thread := group.Admin.GetGroupWideThread(t, group)
	stalledConn, _, err := websocket.Dial(t.Context(), group.Server.URL+"/ws?token="+group.CreateMember(t).Token, nil) //nolint:bodyclose // Dial owns the body.
	require.NoError(t, err)
	defer stalledConn.CloseNow()
	readingSocket := group.CreateMember(t).OpenSocket(t)

	for range messageCount {
		sent := group.Admin.SendMessage(t, thread, text)
		require.Equal(t, sent.ID, readingSocket.WaitForEvent(t, api.RealtimeEventTypeChatMessage).Message.ID)
	}

	require.Less(t, countFramesUntilClose(t, stalledConn), messageCount)
}

func countFramesUntilClose(t *testing.T, conn *websocket.Conn) int {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	for frameCount := 0; ; frameCount++ {
		if _, _, err := conn.Read(ctx); err != nil {
			require.NoError(t, ctx.Err(), "the server did not close the connection")
			return frameCount
		}
	}
}
