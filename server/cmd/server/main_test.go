package main

import (
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestProductionBinaryImportsNoDevPackage(t *testing.T) {
	t.Parallel()

	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	importPaths := strings.Fields(string(output))
	require.Contains(t, importPaths, "cubby/server/internal/app")
	for _, importPath := range importPaths {
		require.NotRegexp(t, `^cubby/server/dev(/|$)`, importPath)
	}
}
