package routes

import (
	"fmt"
	"log/slog"
	"runtime"

	"github.com/gin-gonic/gin"
)

const maxStackDepth = 32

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
