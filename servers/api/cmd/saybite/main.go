// Command saybite runs the Saybite API server and manages its database.
package main

import (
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
		newImportCommand(),
		newDatasetsCommand(),
	)
	return root
}
