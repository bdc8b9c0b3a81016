package main

import (
	"fmt"
	"io"
	"os"

	"github.com/spf13/cobra"

	"saybite/internal/importer"
)

const phaseUploading importer.Phase = "uploading"

func runRemoteImport(command *cobra.Command, remote remoteFlags, path string, options importer.Options) error {
	info, err := os.Stat(path)
	if err != nil {
		return err
	}
	if !info.Mode().IsRegular() {
		return fmt.Errorf("%s is not a regular file", path)
	}
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	client, err := remote.connectToServer(command)
	if err != nil {
		return err
	}

	if options.Dataset == "" {
		options.Dataset, options.IsDefaultName = importer.GetDefaultDatasetName(path), true
	}
	bar := newProgressBar(command.ErrOrStderr())
	job, err := client.CreateJob(command.Context(), options, &uploadReader{source: file, size: info.Size(), bar: bar}, info.Size())
	bar.close()
	if err != nil {
		return fmt.Errorf("upload %s: %w", path, err)
	}
	fmt.Fprintf(command.ErrOrStderr(), "Queued job %d. Its report will be mailed to %s.\n", job.ID, job.OperatorEmail)
	return watchJob(command, client, job.ID)
}

// uploadReader draws how much of source has been read.
type uploadReader struct {
	source        io.Reader
	size          int64
	bar           *progressBar
	readByteCount int64
}

func (r *uploadReader) Read(buffer []byte) (int, error) {
	count, err := r.source.Read(buffer)
	r.readByteCount += int64(count)
	r.bar.showProgress(importer.Progress{Phase: phaseUploading, Percent: int(100 * r.readByteCount / max(r.size, 1))})
	return count, err
}
