//go:build faults

package faults

import (
	"net/http"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/dev/stack"
)

// pushGateway records pushes. While it is blocked, it neither responds to a push nor records it.
type pushGateway struct {
	stack.PushGateway
	blockedPushCount atomic.Int64
	unblocked        chan struct{}
	// unblock makes the gateway record the pushes that arrive from then on. Repeating the call has no effect.
	unblock func()

	mutex  sync.Mutex
	pushes []stack.GatewayPush
}

func startBlockedPushGateway(t *testing.T) *pushGateway {
	t.Helper()
	gateway := &pushGateway{unblocked: make(chan struct{})}
	gateway.unblock = sync.OnceFunc(func() { close(gateway.unblocked) })
	gateway.PushGateway = stack.StartPushGateway(gateway.receivePush)
	t.Cleanup(gateway.Close)
	t.Cleanup(gateway.unblock)
	return gateway
}

func startPushGateway(t *testing.T) *pushGateway {
	t.Helper()
	gateway := startBlockedPushGateway(t)
	gateway.unblock()
	return gateway
}

func (g *pushGateway) receivePush(push stack.GatewayPush) {
	select {
	case <-g.unblocked:
		g.mutex.Lock()
		defer g.mutex.Unlock()
		g.pushes = append(g.pushes, push)
	default:
		g.blockedPushCount.Add(1)
		<-g.unblocked
	}
}

// listTokens returns the token of each recorded push whose message contains text.
func (g *pushGateway) listTokens(text string) []string {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	var tokens []string
	for _, push := range g.pushes {
		if strings.Contains(push.Message, text) {
			tokens = slices.Concat(tokens, push.Tokens)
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
