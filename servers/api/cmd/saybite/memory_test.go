package main

import (
	"runtime/debug"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMemoryLimitOfAnImport(t *testing.T) {
	const initialLimitBytes = 1 << 30
	testCases := map[string]struct {
		variable string
		expected int64
	}{
		"is set by default":    {"", importMemoryLimitBytes},
		"yields to GOMEMLIMIT": {"1GiB", initialLimitBytes},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Setenv("GOMEMLIMIT", testCase.variable)
			previousLimit := debug.SetMemoryLimit(initialLimitBytes)

			importGuide(t)

			actual := debug.SetMemoryLimit(previousLimit)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}
