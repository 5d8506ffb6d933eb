package api

import (
	"encoding/json"
	"io"

	"github.com/oapi-codegen/runtime"
	fastjson "github.com/segmentio/encoding/json"
)

func init() {
	runtime.SetJSONCodec(jsonCodec{})
}

// jsonCodec encodes response bodies with a faster encoder that has the output of encoding/json.
// Requests are decoded by encoding/json.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) MarshalWrite(writer io.Writer, value any) error {
	return fastjson.NewEncoder(writer).Encode(value)
}

func (jsonCodec) UnmarshalRead(reader io.Reader, value any) error {
	return json.NewDecoder(reader).Decode(value)
}
