// Command saybite runs the Saybite API server and manages its database.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one terminates the process immediately.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:          "saybite",
		Short:        "Run the Saybite API server and manage its restaurant data",
		Long:         "Run the Saybite API server and manage its restaurant data.\nDATABASE_URL gives the address of the PostgreSQL database.",
		SilenceUsage: true,
	}
	root.AddCommand(
		newMigrateCommand(),
	)
	return root
}
