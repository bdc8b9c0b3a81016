package routes

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"saybite/internal/api"
	"saybite/internal/database"
	"saybite/internal/importer"
	"saybite/internal/jobs"
	"saybite/internal/operators"
)

// statusClientClosedRequest is the conventional log status of a request that the client aborted.
const statusClientClosedRequest = 499

// problemKind pairs an HTTP status with the stable code that clients can compare.
type problemKind struct {
	status int
	code   string
}

var (
	problemInvalidRequest      = problemKind{http.StatusBadRequest, "invalid_request"}
	problemInvalidCredentials  = problemKind{http.StatusUnauthorized, "invalid_credentials"}
	problemInvalidToken        = problemKind{http.StatusUnauthorized, "invalid_token"}
	problemNotFound            = problemKind{http.StatusNotFound, "not_found"}
	problemMethodNotAllowed    = problemKind{http.StatusMethodNotAllowed, "method_not_allowed"}
	problemJobEnded            = problemKind{http.StatusConflict, "job_ended"}
	problemBodyTooLarge        = problemKind{http.StatusRequestEntityTooLarge, "body_too_large"}
	problemRateLimited         = problemKind{http.StatusTooManyRequests, "rate_limited"}
	problemInternalError       = problemKind{http.StatusInternalServerError, "internal_error"}
	problemDatabaseUnavailable = problemKind{http.StatusServiceUnavailable, "database_unavailable"}
	problemStorageUnavailable  = problemKind{http.StatusServiceUnavailable, "storage_unavailable"}
)

// publicErrors lists the errors whose own text a client may receive. The first match applies.
var publicErrors = []struct {
	err  error
	kind problemKind
}{
	{errIncompletePosition, problemInvalidRequest},
	{operators.ErrInvalidCredentials, problemInvalidCredentials},
	{operators.ErrInvalidToken, problemInvalidToken},
	{jobs.ErrIncompleteUpload, problemInvalidRequest},
	{jobs.ErrNotFound, problemNotFound},
	{jobs.ErrAlreadyEnded, problemJobEnded},
	{jobs.ErrStorageUnavailable, problemStorageUnavailable},
}

// abortWithProblem responds with RFC 9457 problem details, unless a response has already started.
func abortWithProblem(c *gin.Context, kind problemKind, detail string) {
	c.Abort()
	if c.Writer.Written() {
		return
	}
	if kind.status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.Header("Content-Type", "application/problem+json")
	c.JSON(kind.status, api.Problem{
		Title:  http.StatusText(kind.status),
		Status: kind.status,
		Code:   kind.code,
		Detail: detail,
	})
}

// abortWithRequestError refuses an invalid request. The client receives the text of err.
func abortWithRequestError(c *gin.Context, err error) {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		abortWithProblem(c, problemBodyTooLarge, fmt.Sprintf("body: maximum size is %d bytes", sizeError.Limit))
		return
	}
	abortWithProblem(c, problemInvalidRequest, err.Error())
}

// abortWithParameterError is the error handler of the generated parameter binding.
func abortWithParameterError(c *gin.Context, err error, _ int) {
	abortWithRequestError(c, err)
}

// abortWithHandlerError reports a failed operation without revealing an internal cause to the client.
func abortWithHandlerError(c *gin.Context, err error) {
	c.Set(handlerErrorKey{}, err)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge || errors.Is(err, importer.ErrInvalidOptions) {
		abortWithRequestError(c, err)
		return
	}
	for _, public := range publicErrors {
		if errors.Is(err, public.err) {
			abortWithProblem(c, public.kind, public.err.Error())
			return
		}
	}
	switch {
	case c.Request.Context().Err() != nil:
		c.AbortWithStatus(statusClientClosedRequest)
	case database.IsUnavailable(err):
		abortWithProblem(c, problemDatabaseUnavailable, "The database is unavailable. Retry the request.")
	default:
		abortWithInternalError(c)
	}
}

func abortWithInternalError(c *gin.Context) {
	abortWithProblem(c, problemInternalError, "The server failed to process the request.")
}
