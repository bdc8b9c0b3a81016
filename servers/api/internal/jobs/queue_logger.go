package jobs

import (
	"fmt"
	"log/slog"
	"os"
)

// queueLogger implements asynq.Logger.
type queueLogger struct {
	logger *slog.Logger
}

func (l queueLogger) Debug(values ...any) { l.logger.Debug(fmt.Sprint(values...)) }
func (l queueLogger) Info(values ...any)  { l.logger.Info(fmt.Sprint(values...)) }
func (l queueLogger) Warn(values ...any)  { l.logger.Warn(fmt.Sprint(values...)) }
func (l queueLogger) Error(values ...any) { l.logger.Error(fmt.Sprint(values...)) }

func (l queueLogger) Fatal(values ...any) {
	l.Error(values...)
	os.Exit(1)
}
