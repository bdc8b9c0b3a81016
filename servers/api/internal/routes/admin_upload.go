package routes

import (
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"saybite/internal/adminapi"
	"saybite/internal/importer"
)

// uploadIdleTimeout replaces the server's timeouts, which limit the duration of a whole request.
const uploadIdleTimeout = time.Minute

func (h adminHandlers) CreateJob(c *gin.Context, params adminapi.CreateJobParams) {
	body, err := openUploadBody(c, h.services.MaxUploadBytes)
	if err != nil {
		abortWithHandlerError(c, err)
		return
	}
	options := importer.Options{Dataset: params.Dataset, Attribution: params.Attribution, ColumnMapping: map[string]string{}}
	for _, pair := range params.Column {
		column, header, _ := strings.Cut(pair, "=")
		options.ColumnMapping[column] = header
	}
	job, err := h.services.Jobs.CreateJob(c.Request.Context(), c.GetString(operatorEmailKey{}), options, body)
	sendResult(c, http.StatusAccepted, job, err)
}

// openUploadBody returns a stream of up to maxBytes, which can take any time while data keeps arriving.
func openUploadBody(c *gin.Context, maxBytes int64) (io.Reader, error) {
	if c.Request.ContentLength > maxBytes {
		return nil, &http.MaxBytesError{Limit: maxBytes}
	}
	controller := http.NewResponseController(c.Writer)
	body := idleTimeoutReader{source: http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes), controller: controller}
	return body, controller.SetWriteDeadline(time.Time{})
}

type idleTimeoutReader struct {
	source     io.Reader
	controller *http.ResponseController
}

func (r idleTimeoutReader) Read(buffer []byte) (int, error) {
	if err := r.controller.SetReadDeadline(time.Now().Add(uploadIdleTimeout)); err != nil {
		return 0, err
	}
	return r.source.Read(buffer)
}
