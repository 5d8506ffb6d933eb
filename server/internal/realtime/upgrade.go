package realtime

import (
	"bufio"
	"net"
	"net/http"

	"github.com/coder/websocket"
)

const (
	// A client sends control frames only, and most of the server's frames are under 1 KiB.
	readBufferBytes  = 128
	writeBufferBytes = 1024
)

// upgradeConnection completes the WebSocket handshake. If it fails, it has written the error response.
func upgradeConnection(w http.ResponseWriter, r *http.Request) (*websocket.Conn, error) {
	// The origin is irrelevant: the request is authenticated by a token, which a browser never adds by itself.
	return websocket.Accept(smallBufferHijacker{w}, r, &websocket.AcceptOptions{OriginPatterns: []string{"*"}})
}

// smallBufferHijacker replaces the two 4 KiB buffers of net/http, which an open socket would otherwise keep.
type smallBufferHijacker struct {
	http.ResponseWriter
}

// Hijack discards no input, because a client sends nothing before it has read the handshake response.
func (h smallBufferHijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	conn, _, err := http.NewResponseController(h.ResponseWriter).Hijack()
	if err != nil {
		return nil, nil, err
	}
	return conn, bufio.NewReadWriter(bufio.NewReaderSize(conn, readBufferBytes), bufio.NewWriterSize(conn, writeBufferBytes)), nil
}
