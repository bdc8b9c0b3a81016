package server

import (
	"context"
	"errors"
	"fmt"
	"log"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 10 * time.Second
	writeTimeout      = 15 * time.Second
	// idleTimeout exceeds the usual 60 s of a load balancer, which must close a connection first.
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	// maxHeaderBytes fits the longest valid query string after percent-encoding.
	maxHeaderBytes = 32 << 10
)

// NewSignalContext returns a context that the first SIGINT or SIGTERM cancels. A second signal
// terminates the process immediately.
func NewSignalContext() context.Context {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	return ctx
}

func serveRequests(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          log.New(redactingWriter{logger}, "", 0),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpServer.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}

	logger.Info("shutting down")
	shutdownContext, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	if err := httpServer.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("drain requests within %s: %w", shutdownTimeout, err), httpServer.Close())
	}
	return nil
}

// redactingWriter receives the messages of net/http, such as "http: panic serving ADDRESS: VALUE".
// It truncates each before the first character that can start an IPv4 or a bracketed IPv6 address.
type redactingWriter struct {
	logger *slog.Logger
}

func (w redactingWriter) Write(message []byte) (int, error) {
	summary := string(message)
	if index := strings.IndexAny(summary, "0123456789["); index >= 0 {
		summary = summary[:index]
	}
	w.logger.Error(strings.TrimSpace(summary))
	return len(message), nil
}
