// Command saybite runs the Saybite API server and manages its database.
package main

import (
	"log/slog"
	"os"

	"github.com/spf13/cobra"

	"saybite/internal/server"
)

func main() {
	if err := newRootCommand().ExecuteContext(server.NewSignalContext()); err != nil {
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
		newServeCommand(),
		newWorkerCommand(),
		newImportCommand(),
		newDatasetsCommand(),
		newOperatorsCommand(),
		newJobsCommand(),
	)
	return root
}

func newCommandGroup(name, description string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: description,
		// Without these two, an unknown subcommand exits with status 0.
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}

func newLogger(command *cobra.Command) *slog.Logger {
	return slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil))
}
