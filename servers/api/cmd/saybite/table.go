package main

import (
	"io"
	"text/tabwriter"
	"time"
)

// newTableWriter aligns tab-separated cells when it is flushed.
func newTableWriter(output io.Writer) *tabwriter.Writer {
	return tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
}

func formatUTCTime(instant time.Time) string {
	return instant.UTC().Format("2006-01-02 15:04")
}
