// Package sample holds the fictional restaurants that the development server starts with.
//
// New York, San Francisco and Chicago each have overlapping day and night shifts of the foods that
// the app suggests, so that those requests find three open restaurants at any hour. Marfa, Texas is
// sparse: its one Georgian restaurant lies 3 km from the center, for trying "Widen search".
package sample

import (
	_ "embed"
	"io"
)

//go:embed restaurants.csv
var restaurantsCSV []byte

// WriteCSV writes the sample dataset in the CSV format of "saybite import".
func WriteCSV(writer io.Writer) error {
	_, err := writer.Write(restaurantsCSV)
	return err
}
