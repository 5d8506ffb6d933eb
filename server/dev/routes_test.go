package main

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// These addresses only label in-memory requests.
const (
	loopbackPeer = "127.0.0.1:50000"
	networkPeer  = "192.0.2.1:50000"
)

var localRoutes = []string{"POST /dev/clock", "GET /dev/sms?to=1", "GET /dev/emails?to=1"}

func getStatus(t *testing.T, route, peer, origin string) int {
	t.Helper()
	method, target, _ := strings.Cut(route, " ")
	request := httptest.NewRequestWithContext(t.Context(), method, target, strings.NewReader("{}"))
	request.RemoteAddr = peer
	request.Header.Set("Origin", origin)
	response := httptest.NewRecorder()
	newFakes(slog.New(slog.DiscardHandler)).addRoutes(http.NotFoundHandler()).ServeHTTP(response, request)
	return response.Code
}

func TestClockAndCodesAreServedToLocalProgram(t *testing.T) {
	t.Parallel()
	for _, route := range localRoutes {
		assert.Equal(t, http.StatusOK, getStatus(t, route, loopbackPeer, ""), route)
	}
}

func TestClockAndCodesAreRefusedToAnotherMachine(t *testing.T) {
	t.Parallel()
	for _, route := range localRoutes {
		assert.Equal(t, http.StatusForbidden, getStatus(t, route, networkPeer, ""), route)
	}
}

func TestClockAndCodesAreRefusedToWebPage(t *testing.T) {
	t.Parallel()
	for _, route := range localRoutes {
		assert.Equal(t, http.StatusForbidden, getStatus(t, route, loopbackPeer, "https://other.example"), route)
	}
}

func TestPhoneReadsPushesOfOneTokenOnly(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusOK, getStatus(t, "GET /dev/pushes?pushToken=token", networkPeer, ""))
	assert.Equal(t, http.StatusBadRequest, getStatus(t, "GET /dev/pushes", networkPeer, ""))
}
