package importer

import (
	"fmt"
	"slices"
	"strings"

	"saybite/internal/importer/formats"
)

// maxEditedRecordCount is how many missing records are taken for an edit, and not for a mistake.
const maxEditedRecordCount = 5

// checkRecordCount refuses a file without records, and one that has probably lost its last rows.
func checkRecordCount(summary Summary, fileInfo formats.FileInfo) error {
	var cause string
	switch {
	case summary.RecordCount == 0:
		cause = strings.TrimSpace("it has no usable restaurant record\n" + summary.formatSkipped())
	case fileInfo.MayBeTruncated && summary.PreviousRecordCount-summary.RecordCount > maxEditedRecordCount:
		cause = printer.Sprintf("the file seems truncated: it ends without a line break after %d restaurants, and the dataset has %d; "+
			"if it is complete, add a line break at its end", summary.RecordCount, summary.PreviousRecordCount)
	default:
		return nil
	}
	return fmt.Errorf("%w: %s", formats.ErrInvalidFile, cause)
}

// countMissing counts the signatures that are not among sortedSignatures.
func countMissing(signatures, sortedSignatures []uint64) int {
	missingCount := 0
	for _, signature := range signatures {
		if _, isFound := slices.BinarySearch(sortedSignatures, signature); !isFound {
			missingCount++
		}
	}
	return missingCount
}

// checkReplacement refuses a file that is unlikely to be a new version of previous, such as the
// second of two cities that were both downloaded as export.geojson.
func checkReplacement(previous, replacement Dataset, removedCount int) error {
	if 2*removedCount <= previous.RecordCount {
		return nil
	}
	isInReplacement := func(tileID int32) bool { return slices.Contains(replacement.TileIDs, tileID) }
	if removedCount <= maxEditedRecordCount && slices.ContainsFunc(previous.TileIDs, isInReplacement) {
		return nil
	}
	return fmt.Errorf("%w: %s", ErrInvalidOptions, printer.Sprintf(
		"dataset %q already exists, and this file would remove %d of its %d restaurants; "+
			"to keep them, pass --dataset with a new name; to remove them, pass --dataset %[1]q",
		previous.Name, removedCount, previous.RecordCount))
}
