package main

import (
	"fmt"
	"io"
	"strings"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"saybite/internal/importer"
)

func newDatasetsCommand() *cobra.Command {
	return newCommandGroup("datasets", "List and remove imported datasets",
		&cobra.Command{Use: "list", Short: "List the imported datasets", Args: cobra.NoArgs, RunE: runListDatasets},
		&cobra.Command{Use: "remove NAME", Short: "Remove a dataset and its restaurants", Args: cobra.ExactArgs(1), RunE: runRemoveDataset},
	)
}

func runListDatasets(command *cobra.Command, _ []string) error {
	return runWithDatabase(command, func(db *gorm.DB) error {
		datasets, err := importer.New(db).ListDatasets(command.Context())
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
	table := newTableWriter(output)
	fmt.Fprintln(table, "NAME\tRECORDS\tIMPORTED (UTC)\tATTRIBUTION")
	for _, dataset := range datasets {
		attribution := strings.Join(dataset.Attributions, importer.AttributionSeparator)
		fmt.Fprintf(table, "%s\t%d\t%s\t%s\n", dataset.Name, dataset.RecordCount, formatUTCTime(dataset.ImportedAt), attribution)
	}
	return table.Flush()
}

func runRemoveDataset(command *cobra.Command, args []string) error {
	limitImportMemory()
	return runWithDatabase(command, func(db *gorm.DB) error {
		if err := importer.New(db).RemoveDataset(command.Context(), args[0]); err != nil {
			return err
		}
		fmt.Fprintf(command.OutOrStdout(), "Removed dataset %q.\n", args[0])
		return nil
	})
}
