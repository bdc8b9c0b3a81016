package standin

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/operators"
	"saybite/internal/testdb"
)

func TestLoginVisibility(t *testing.T) {
	db := testdb.CreateDatabase(t)
	login, err := CreateTestLogin(db)
	require.NoError(t, err)

	testCases := map[string]struct {
		finder   operators.Finder
		localIP  string
		expected error
	}{
		"found over IPv4 loopback":                   {login, "127.0.0.1", nil},
		"found over IPv6 loopback":                   {login, "::1", nil},
		"unknown over the network":                   {login, "192.0.2.10", operators.ErrNotFound},
		"unknown to production on the same database": {operators.NewRepository(db), "127.0.0.1", operators.ErrNotFound},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			ctx := context.WithValue(t.Context(), http.LocalAddrContextKey, &net.TCPAddr{IP: net.ParseIP(testCase.localIP)})

			_, err := testCase.finder.FindOperator(ctx, TestLoginEmail)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}
