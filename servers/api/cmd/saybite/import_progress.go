package main

import (
	"fmt"
	"io"
	"os"

	"github.com/schollz/progressbar/v3"
	"golang.org/x/term"

	"saybite/internal/importer"
)

// progressBar draws the progress of an import. It ignores write errors, which must not stop the import.
type progressBar struct {
	bar *progressbar.ProgressBar
}

// newProgressBar returns a bar that draws nothing unless output is a terminal.
func newProgressBar(output io.Writer) progressBar {
	if file, isFile := output.(*os.File); !isFile || !term.IsTerminal(int(file.Fd())) {
		output = io.Discard
	}
	return progressBar{bar: progressbar.NewOptions(100,
		progressbar.OptionSetWriter(output),
		progressbar.OptionSetPredictTime(false),
		progressbar.OptionClearOnFinish(),
	)}
}

func (p progressBar) showProgress(progress importer.Progress) {
	p.bar.Describe(fmt.Sprintf("%-10s", progress.Phase))
	_ = p.bar.Set(progress.Percent)
}

// close erases the bar.
func (p progressBar) close() {
	_ = p.bar.Finish()
}
