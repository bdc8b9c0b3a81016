package routes

import (
	"bufio"
	"bytes"
	"context"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/adminapi"
	"saybite/internal/config"
	"saybite/internal/importer"
	"saybite/internal/jobs"
	"saybite/internal/operators"
	"saybite/internal/testlog"
)

// uploadBytes exceeds the socket buffers, so the client cannot finish unless the server reads.
const uploadBytes = 32 << 20

// fakeUploadServices accepts any token until it expires or is revoked.
type fakeUploadServices struct {
	Authenticator
	JobService
	expiryTime    time.Time
	isRevoked     bool
	onUploadStart func(*fakeUploadServices) error
}

func (s *fakeUploadServices) VerifyToken(_ context.Context, _ string, now time.Time) (string, error) {
	if s.isRevoked || now.After(s.expiryTime) {
		return "", operators.ErrInvalidToken
	}
	return "operator@example.com", nil
}

func (s *fakeUploadServices) CreateJob(_ context.Context, _ string, _ importer.Options, content io.Reader) (adminapi.Job, error) {
	err := s.onUploadStart(s)
	if err == nil {
		_, err = io.Copy(io.Discard, content)
	}
	return adminapi.Job{}, err
}

// sendUpload writes a whole request before it reads the response, and returns the status.
func sendUpload(t *testing.T, onUploadStart func(*fakeUploadServices) error) int {
	t.Helper()
	fake := &fakeUploadServices{expiryTime: time.Now().Add(time.Hour), onUploadStart: onUploadStart}
	logger, _ := testlog.NewLogger()
	router, err := NewRouter(config.Server{}, Services{Admin: &AdminServices{Authenticator: fake, Jobs: fake, MaxUploadBytes: uploadBytes}}, logger)
	require.NoError(t, err)
	server := httptest.NewServer(router)
	defer server.Close()
	connection, err := net.Dial("tcp", server.Listener.Addr().String())
	require.NoError(t, err)
	defer connection.Close()

	request := httptest.NewRequest(http.MethodPost, "/admin/jobs?dataset=guide", bytes.NewReader(make([]byte, uploadBytes)))
	require.NoError(t, request.Write(connection))
	response, err := http.ReadResponse(bufio.NewReader(connection), request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestUploadSurvivesTheExpiryOfItsToken(t *testing.T) {
	actual := sendUpload(t, func(services *fakeUploadServices) error {
		services.expiryTime = time.Now()
		return nil
	})

	assert.Equal(t, http.StatusAccepted, actual)
}

func TestUploadFailsWhenItsTokenIsRevoked(t *testing.T) {
	actual := sendUpload(t, func(services *fakeUploadServices) error {
		services.isRevoked = true
		return nil
	})

	assert.Equal(t, http.StatusUnauthorized, actual)
}

func TestStorageFailureReachesAClientThatIsStillSending(t *testing.T) {
	actual := sendUpload(t, func(*fakeUploadServices) error { return jobs.ErrStorageUnavailable })

	assert.Equal(t, http.StatusServiceUnavailable, actual)
}
