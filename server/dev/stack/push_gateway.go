package stack

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"

	"github.com/segmentio/encoding/json"
)

// GatewayPush is the part of a gorush notification that the measurements read.
type GatewayPush struct {
	Tokens  []string `json:"tokens"`
	Message string   `json:"message"`
}

// PushGateway is a local server that accepts every push, in gorush's protocol.
type PushGateway struct {
	*httptest.Server
}

// StartPushGateway starts a gateway that calls onPush for each push before it responds, from many goroutines.
func StartPushGateway(onPush func(GatewayPush)) PushGateway {
	return PushGateway{httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		var request struct {
			Notifications []GatewayPush `json:"notifications"`
		}
		body, err := io.ReadAll(r.Body)
		if err == nil {
			err = json.Unmarshal(body, &request)
		}
		if err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		for _, push := range request.Notifications {
			onPush(push)
		}
		_, _ = fmt.Fprintf(w, `{"counts":%d,"logs":[],"success":"ok"}`, len(request.Notifications))
	}))}
}

// GetEnvironment returns the variables that point a Server at the gateway.
func (g PushGateway) GetEnvironment() []string {
	return []string{"PUSH_GATEWAY_URL=" + g.URL, "PUSH_IOS_BUNDLE_ID=app.cubby.mobile"}
}
