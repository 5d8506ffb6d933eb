//go:build faults

package faults

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/dev/stack"
)

// pushGateway accepts and records every push.
type pushGateway struct {
	stack.PushGateway
	mutex  sync.Mutex
	pushes []stack.GatewayPush
}

// blockedPushGateway responds to no request until the test ends.
type blockedPushGateway struct {
	stack.PushGateway
	requestCount atomic.Int64
}

func startPushGateway(t *testing.T) *pushGateway {
	t.Helper()
	gateway := &pushGateway{}
	gateway.PushGateway = stack.StartPushGateway(func(push stack.GatewayPush) {
		gateway.mutex.Lock()
		defer gateway.mutex.Unlock()
		gateway.pushes = append(gateway.pushes, push)
	})
	t.Cleanup(gateway.Close)
	return gateway
}

func startBlockedPushGateway(t *testing.T) *blockedPushGateway {
	t.Helper()
	gateway := &blockedPushGateway{}
	gateway.PushGateway = stack.StartPushGateway(func(stack.GatewayPush) {
		gateway.requestCount.Add(1)
		<-t.Context().Done()
	})
	t.Cleanup(gateway.Close)
	return gateway
}

func (g *blockedPushGateway) waitForRequest(t *testing.T) {
	t.Helper()
	waitUntil(t, waitTimeout, func() bool { return g.requestCount.Load() > 0 })
}

// listTokens returns the token of each recorded push whose message contains text.
func (g *pushGateway) listTokens(text string) []string {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	var tokens []string
	for _, push := range g.pushes {
		if strings.Contains(push.Message, text) {
			tokens = append(tokens, push.Tokens...)
		}
	}
	return tokens
}

// registerDevices registers a device for each member and returns the push tokens.
func registerDevices(t *testing.T, members ...*apitest.Member) []string {
	t.Helper()
	tokens := make([]string, len(members))
	for index, member := range members {
		tokens[index] = member.ID.String()
		input := api.DeviceInput{PushToken: tokens[index], Platform: api.DevicePlatformIos}
		apitest.RequireStatus(t, member.Put(t, "/me/device", input), http.StatusNoContent)
	}
	return tokens
}
