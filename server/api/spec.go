// Package api holds the HTTP contract: the OpenAPI document, and the models and server interface generated from it.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var specYAML []byte

// LoadSpec returns the embedded OpenAPI document. It is parsed once and shared, so callers must not modify it.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	spec, err := openapi3.NewLoader().LoadFromData(specYAML)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	return spec, nil
})
