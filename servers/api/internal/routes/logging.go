package routes

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime"
	"time"

	"github.com/gin-gonic/gin"

	"saybite/internal/database"
)

const maxStackDepth = 32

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
			slog.Duration("duration", time.Since(startTime).Round(time.Microsecond)),
		}
		if err := c.GetError(handlerErrorKey{}); err != nil && c.Writer.Status() >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, classifyError(err))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// classifyError returns the SQLSTATE of err, or else the Go type of its root cause.
func classifyError(err error) slog.Attr {
	if sqlState := database.GetSQLState(err); sqlState != "" {
		return slog.String("sqlstate", sqlState)
	}
	for errors.Unwrap(err) != nil {
		err = errors.Unwrap(err)
	}
	return slog.String("error_type", fmt.Sprintf("%T", err))
}

// recoverPanics replaces gin.Recovery, which logs the panic value, the URL and the headers.
func recoverPanics(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		defer func() {
			if value := recover(); value != nil {
				logger.Error("panic", "route", c.FullPath(), "value_type", fmt.Sprintf("%T", value), "stack", listStackFrames())
				abortWithInternalError(c)
			}
		}()
		c.Next()
	}
}

// listStackFrames returns functions and line numbers. debug.Stack also prints argument values.
func listStackFrames() []string {
	programCounters := make([]uintptr, maxStackDepth)
	// Skip runtime.Callers, this function and the deferred function.
	frames := runtime.CallersFrames(programCounters[:runtime.Callers(3, programCounters)])
	var locations []string
	for {
		frame, hasMore := frames.Next()
		locations = append(locations, fmt.Sprintf("%s:%d", frame.Function, frame.Line))
		if !hasMore {
			return locations
		}
	}
}
