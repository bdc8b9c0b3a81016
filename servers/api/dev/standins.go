package main

import (
	"context"
	"crypto/rand"
	"fmt"
	"io"

	"golang.org/x/sync/errgroup"

	"saybite/dev/standin"
	"saybite/internal/config"
	"saybite/internal/importer"
	"saybite/internal/jobs"
	"saybite/internal/server"
)

// maxUploadMiB is below the production default, because the S3 stand-in keeps an upload in memory.
const maxUploadMiB = 512

// runWithStandIns runs the server with its /admin routes, and a worker. It writes the test login
// and each mail to output.
func runWithStandIns(ctx context.Context, options server.Options, output io.Writer) error {
	redis, err := standin.StartRedis()
	if err != nil {
		return err
	}
	defer redis.Close()
	s3, err := standin.StartS3()
	if err != nil {
		return err
	}
	defer s3.Close()
	smtp, err := standin.StartSMTP(func(message standin.Message) error {
		_, err := fmt.Fprintf(output, "\nMail to %s\nSubject: %s\n\n%s\n", message.Recipient, message.Subject, message.Body)
		return err
	})
	if err != nil {
		return err
	}
	defer smtp.Close()
	login, err := standin.CreateTestLogin(options.DB)
	if err != nil {
		return err
	}
	login.PrintInstructions(output, options.Settings.Port)

	options.Admin = &server.AdminOptions{
		Settings:  config.Admin{JWTSecret: rand.Text() + rand.Text(), MaxUploadMiB: maxUploadMiB, Queue: redis.Settings, Storage: s3.Settings},
		Operators: login,
	}
	return runServerAndWorker(ctx, options, config.Worker{Queue: redis.Settings, Storage: s3.Settings, Mail: smtp.Settings})
}

func runServerAndWorker(ctx context.Context, options server.Options, workerSettings config.Worker) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Run(ctx, options) })
	group.Go(func() error {
		return jobs.RunWorker(ctx, jobs.WorkerOptions{
			Settings: workerSettings,
			Timing:   jobs.DefaultTiming,
			DB:       options.DB,
			Importer: importer.New(options.DB),
			Logger:   options.Logger,
		})
	})
	return group.Wait()
}
