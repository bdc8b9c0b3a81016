package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"saybite/internal/database"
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
	return runWithImporter(command, func(datasetImporter *importer.Importer) error {
		bar := newProgressBar(command.ErrOrStderr())
		options.OnProgress = bar.showProgress
		summary, err := datasetImporter.ImportFile(command.Context(), path, options)
		bar.close()
		if err != nil {
			return fmt.Errorf("import %s: %w", path, err)
		}
		fmt.Fprint(command.OutOrStdout(), summary)
		return nil
	})
}

func runWithImporter(command *cobra.Command, operation func(*importer.Importer) error) error {
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer database.Close(db)
	return operation(importer.New(db))
}
