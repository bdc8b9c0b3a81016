package main

import (
	"fmt"
	"io"

	"github.com/schollz/progressbar/v3"

	"saybite/internal/importer"
)

// progressBar draws the progress of an import. It ignores write errors, which must not stop the import.
type progressBar struct {
	bar           *progressbar.ProgressBar
	output        io.Writer
	shownProgress importer.Progress
}

// newProgressBar returns a bar that draws nothing unless output is a terminal.
func newProgressBar(output io.Writer) *progressBar {
	barOutput := io.Discard
	if _, isTerminal := getTerminalDescriptor(output); isTerminal {
		barOutput = output
	}
	return &progressBar{output: output, bar: progressbar.NewOptions(100,
		progressbar.OptionSetWriter(barOutput),
		progressbar.OptionSetPredictTime(false),
		progressbar.OptionClearOnFinish(),
	)}
}

func (p *progressBar) showProgress(progress importer.Progress) {
	// Describe redraws on every call.
	if progress == p.shownProgress {
		return
	}
	p.shownProgress = progress
	_ = p.bar.Set(progress.Percent)
	p.bar.Describe(fmt.Sprintf("%-12s", progress.Phase))
}

// printLine writes line above the bar.
func (p *progressBar) printLine(line string) {
	_ = p.bar.Clear()
	fmt.Fprintln(p.output, line)
}

// close erases the bar.
func (p *progressBar) close() {
	_ = p.bar.Finish()
}
