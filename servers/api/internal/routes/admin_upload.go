package routes

import (
	"cmp"
	"errors"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"saybite/internal/adminapi"
	"saybite/internal/importer"
	"saybite/internal/jobs"
)

// uploadIdleTimeout replaces the server's timeouts, which limit the duration of a whole request.
const uploadIdleTimeout = time.Minute

func (h adminHandlers) CreateJob(c *gin.Context, params adminapi.CreateJobParams) {
	body, err := h.openUploadBody(c)
	if err != nil {
		abortWithHandlerError(c, err)
		return
	}
	job, err := h.services.Jobs.CreateJob(c.Request.Context(), c.GetString(operatorEmailKey{}), buildImportOptions(params), body)
	sendResult(c, http.StatusAccepted, job, err)
	if errors.Is(err, jobs.ErrStorageUnavailable) {
		body.discardRemainder()
	}
}

func buildImportOptions(params adminapi.CreateJobParams) importer.Options {
	columnMapping := map[string]string{}
	for _, pair := range params.Column {
		column, header, _ := strings.Cut(pair, "=")
		columnMapping[column] = header
	}
	return importer.Options{
		Dataset:       params.Dataset,
		IsDefaultName: params.IsDefaultName,
		Attribution:   params.Attribution,
		ColumnMapping: columnMapping,
	}
}

func (h adminHandlers) openUploadBody(c *gin.Context) (uploadBody, error) {
	maxBytes, startTime := h.services.MaxUploadBytes, time.Now()
	if c.Request.ContentLength > maxBytes {
		return uploadBody{}, &http.MaxBytesError{Limit: maxBytes}
	}
	body := uploadBody{
		source:     http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes),
		controller: http.NewResponseController(c.Writer),
		// The token may expire during the upload, but must not have been revoked.
		verifyCompletion: func() error {
			_, err := h.verifyBearerToken(c, startTime)
			return err
		},
	}
	return body, body.controller.SetWriteDeadline(time.Time{})
}

// uploadBody is a request body that can take any time, as long as data keeps arriving.
type uploadBody struct {
	source     io.Reader
	controller *http.ResponseController
	// verifyCompletion runs at the end of source. Its error replaces io.EOF.
	verifyCompletion func() error
}

func (b uploadBody) Read(buffer []byte) (int, error) {
	if err := b.controller.SetReadDeadline(time.Now().Add(uploadIdleTimeout)); err != nil {
		return 0, err
	}
	count, err := b.source.Read(buffer)
	if errors.Is(err, io.EOF) {
		err = cmp.Or(b.verifyCompletion(), err)
	}
	return count, err
}

// discardRemainder flushes the response, and reads until the client stops sending. Closing with
// unread data would reset the connection, and the client would lose the response.
func (b uploadBody) discardRemainder() {
	if errors.Join(b.controller.EnableFullDuplex(), b.controller.Flush()) == nil {
		_, _ = io.Copy(io.Discard, b)
	}
}
