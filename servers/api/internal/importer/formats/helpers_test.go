package formats

import (
	"bytes"
	"compress/gzip"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// recordingSink keeps everything that ReadFile produces.
type recordingSink struct {
	records   []Record
	landmarks []Landmark
	skipped   []SkippedRecord
	info      FileInfo
	addError  error
}

func (s *recordingSink) AddRecord(record Record) error {
	s.records = append(s.records, record)
	return s.addError
}

func (s *recordingSink) AddLandmark(landmark Landmark) error {
	s.landmarks = append(s.landmarks, landmark)
	return s.addError
}

func (s *recordingSink) AddSkippedRecord(skipped SkippedRecord) {
	s.skipped = append(s.skipped, skipped)
}

func writeFile(t testing.TB, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "input")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func readWithOptions(t *testing.T, content string, options Options) (*recordingSink, error) {
	t.Helper()
	sink := &recordingSink{}
	var err error
	sink.info, err = ReadFile(t.Context(), writeFile(t, content), options, sink)
	return sink, err
}

func readContent(t *testing.T, content string) *recordingSink {
	t.Helper()
	sink, err := readWithOptions(t, content, Options{})
	require.NoError(t, err)
	return sink
}

func readOnlyRecord(t *testing.T, content string) Record {
	t.Helper()
	sink := readContent(t, content)
	require.Empty(t, sink.skipped)
	require.Len(t, sink.records, 1)
	return sink.records[0]
}

func readOnlySkippedRecord(t *testing.T, content string) SkippedRecord {
	t.Helper()
	sink := readContent(t, content)
	require.Len(t, sink.skipped, 1)
	return sink.skipped[0]
}

func assertCoordinates(t *testing.T, expectedLat, expectedLng float64, actual Record) {
	t.Helper()
	assert.InDeltaSlice(t, []float64{expectedLat, expectedLng}, []float64{actual.Lat, actual.Lng}, 1e-7)
}

func compressText(t *testing.T, content string) string {
	t.Helper()
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write([]byte(content))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.String()
}
