package main

import (
	"context"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"saybite/internal/testlog"
)

const (
	operatorEmail    = "operator@example.com"
	operatorPassword = "first test password"
)

// startCommand runs a command with operatorPassword as its standard input. The recorder receives
// its standard output and standard error.
func startCommand(ctx context.Context, args ...string) (*testlog.Recorder, <-chan error) {
	output, result := &testlog.Recorder{}, make(chan error, 1)
	root := newRootCommand()
	root.SetIn(strings.NewReader(operatorPassword + "\n"))
	root.SetOut(output)
	root.SetErr(output)
	root.SetArgs(args)
	go func() { result <- root.ExecuteContext(ctx) }()
	return output, result
}

func executeCommand(t *testing.T, args ...string) (string, error) {
	output, result := startCommand(t.Context(), args...)
	err := <-result
	return output.String(), err
}

func mustExecuteCommand(t *testing.T, args ...string) string {
	t.Helper()
	output, err := executeCommand(t, args...)
	require.NoError(t, err)
	return output
}

// writeGuideFile returns the path of a new file named guide.csv.
func writeGuideFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "guide.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}
