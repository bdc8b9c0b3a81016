package routes

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"saybite/internal/database"
)

// handlerErrorKey is the gin.Context key of the error that a handler returned.
type handlerErrorKey struct{}

// logRequests logs one line for each request. A URL, a header, a body and the text of an error can
// each hold a diner's transcript, coordinates or IP address, so the line contains none of them.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Float64("duration_ms", float64(time.Since(startTime).Microseconds())/1000),
		}
		if err := c.GetError(handlerErrorKey{}); err != nil && c.Writer.Status() >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, classifyError(err))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// classifyError returns the SQLSTATE of err, or else the Go types of its chain, outermost first.
func classifyError(err error) slog.Attr {
	if sqlState := database.GetSQLState(err); sqlState != "" {
		return slog.String("sqlstate", sqlState)
	}
	var typeNames []string
	for ; err != nil; err = errors.Unwrap(err) {
		typeNames = append(typeNames, fmt.Sprintf("%T", err))
	}
	return slog.Any("error_types", typeNames)
}
