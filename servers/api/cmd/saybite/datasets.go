package main

import (
	"fmt"
	"io"
	"strings"
	"text/tabwriter"

	"github.com/spf13/cobra"

	"saybite/internal/importer"
)

func newDatasetsCommand() *cobra.Command {
	return newCommandGroup("datasets", "List and remove imported datasets",
		&cobra.Command{Use: "list", Short: "List the imported datasets", Args: cobra.NoArgs, RunE: runListDatasets},
		&cobra.Command{Use: "remove NAME", Short: "Remove a dataset and its restaurants", Args: cobra.ExactArgs(1), RunE: runRemoveDataset},
	)
}

func runListDatasets(command *cobra.Command, _ []string) error {
	return runWithImporter(command, func(datasetImporter *importer.Importer) error {
		datasets, err := datasetImporter.ListDatasets(command.Context())
		if err != nil {
			return err
		}
		return printDatasets(command.OutOrStdout(), datasets)
	})
}

func printDatasets(output io.Writer, datasets []importer.Dataset) error {
	if len(datasets) == 0 {
		fmt.Fprintln(output, "There are no datasets. Add one with `saybite import FILE`.")
		return nil
	}
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "NAME\tRECORDS\tIMPORTED (UTC)\tATTRIBUTION")
	for _, dataset := range datasets {
		importTime := dataset.ImportedAt.UTC().Format("2006-01-02 15:04")
		attribution := strings.Join(dataset.Attributions, importer.AttributionSeparator)
		fmt.Fprintf(table, "%s\t%d\t%s\t%s\n", dataset.Name, dataset.RecordCount, importTime, attribution)
	}
	return table.Flush()
}

func runRemoveDataset(command *cobra.Command, args []string) error {
	return runWithImporter(command, func(datasetImporter *importer.Importer) error {
		if err := datasetImporter.RemoveDataset(command.Context(), args[0]); err != nil {
			return err
		}
		fmt.Fprintf(command.OutOrStdout(), "Removed dataset %q.\n", args[0])
		return nil
	})
}
