package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"saybite/internal/importer"
)

func newImportCommand() *cobra.Command {
	var options importer.Options
	var remote remoteFlags
	command := &cobra.Command{
		Use:   "import FILE",
		Short: "Import restaurants from a file",
		Long: "Import restaurants from an .osm.pbf, Overpass JSON, GeoJSON or CSV file, which may be gzipped.\n" +
			"The file replaces the dataset of the same name in one transaction.\n" +
			"With --server, the file is uploaded and a worker imports it, so DATABASE_URL is not needed.",
		Example: "  saybite import portland.osm.pbf\n" +
			"  saybite import ratings.csv --column name=Business --column rating=Score\n" +
			"  saybite import portland.osm.pbf --server https://api.example.com --email operator@example.com",
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, args []string) error {
			// An empty --server, as from an unset shell variable, must not select the local database.
			if command.Flags().Changed("server") {
				return runRemoteImport(command, remote, args[0], options)
			}
			return runImport(command, args[0], options)
		},
	}
	remote.registerFlags(command)
	flags := command.Flags()
	flags.StringVar(&options.Dataset, "dataset", "", "`name` of the dataset to create or replace (default: the file name)")
	flags.StringVar(&options.Attribution, "attribution", "", "`credit` to display with the dataset's restaurants")
	flags.StringToStringVar(&options.ColumnMapping, "column", nil, "`column=header` pair that maps a CSV column; repeatable")
	return command
}

func runImport(command *cobra.Command, path string, options importer.Options) error {
	limitImportMemory()
	return runWithDatabase(command, func(db *gorm.DB) error {
		bar := newProgressBar(command.ErrOrStderr())
		options.OnProgress = bar.showProgress
		summary, err := importer.New(db).ImportFile(command.Context(), path, options)
		bar.close()
		if err != nil {
			return fmt.Errorf("import %s: %w", path, err)
		}
		fmt.Fprint(command.OutOrStdout(), summary)
		return nil
	})
}
