package formats

import (
	"bufio"
	"compress/gzip"
	"context"
	"errors"
	"io"
	"io/fs"
	"os"
	"sync/atomic"

	"golang.org/x/text/encoding"
	"golang.org/x/text/transform"
)

const (
	readBufferSize = 64 << 10
	gzipSignature  = "\x1f\x8b"
	byteOrderMark  = "\ufeff"
)

// inputFile is a file that can be streamed several times, and that tracks the progress.
type inputFile struct {
	path       string
	size       int64
	onProgress func(fraction float64)
	// passCount is the number of times that the reader expects to stream the file.
	passCount int64
	// readByteCount is atomic because the PBF decoder reads on its own goroutine.
	readByteCount   atomic.Int64
	reportedPercent int64
}

func newInputFile(path string, onProgress func(float64)) (*inputFile, error) {
	info, err := os.Stat(path)
	if err != nil {
		return nil, err
	}
	if !info.Mode().IsRegular() {
		return nil, newInvalidFileError("%s is not a regular file", path)
	}
	if onProgress == nil {
		onProgress = func(float64) {}
	}
	return &inputFile{path: path, size: info.Size(), onProgress: onProgress, passCount: 1}, nil
}

// reportProgress calls onProgress if another percent of the input has been read.
func (f *inputFile) reportProgress() {
	percent := min(100*f.readByteCount.Load()/max(f.size*f.passCount, 1), 99)
	if percent > f.reportedPercent {
		f.reportedPercent = percent
		f.onProgress(float64(percent) / 100)
	}
}

type readCloser struct {
	io.Reader
	io.Closer
}

// openStream returns the decompressed bytes of the file. Reading fails once ctx is done.
func (f *inputFile) openStream(ctx context.Context) (io.ReadCloser, error) {
	file, err := os.Open(f.path)
	if err != nil {
		return nil, err
	}
	buffered := bufio.NewReaderSize(&trackingReader{ctx, file, &f.readByteCount}, readBufferSize)
	if !startsWith(buffered, gzipSignature) {
		return readCloser{buffered, file}, nil
	}
	decompressed, err := gzip.NewReader(buffered)
	if err != nil {
		file.Close()
		return nil, classifyReadError(err)
	}
	return readCloser{decompressed, file}, nil
}

// textStream is buffered UTF-8 text without a byte-order mark.
type textStream struct {
	*bufio.Reader
	io.Closer
}

// openText is openStream for text. Reading fails at the first byte that is not UTF-8.
func (f *inputFile) openText(ctx context.Context) (textStream, error) {
	stream, err := f.openStream(ctx)
	if err != nil {
		return textStream{}, err
	}
	text := bufio.NewReaderSize(transform.NewReader(stream, encoding.UTF8Validator), readBufferSize)
	if startsWith(text, byteOrderMark) {
		// Discarding buffered bytes cannot fail.
		_, _ = text.Discard(len(byteOrderMark))
	}
	return textStream{text, stream}, nil
}

// startsWith consumes nothing. A read error recurs on the caller's next read.
func startsWith(reader *bufio.Reader, prefix string) bool {
	actual, _ := reader.Peek(len(prefix))
	return string(actual) == prefix
}

// trackingReader counts the bytes of source and stops when ctx is done.
type trackingReader struct {
	ctx       context.Context
	source    io.Reader
	byteCount *atomic.Int64
}

func (r *trackingReader) Read(buffer []byte) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	count, err := r.source.Read(buffer)
	r.byteCount.Add(int64(count))
	return count, err
}

// classifyReadError wraps ErrInvalidFile around a decoder's error, unless a retry could succeed.
func classifyReadError(err error) error {
	_, isFileSystemError := errors.AsType[*fs.PathError](err)
	switch {
	case err == nil, isFileSystemError, errors.Is(err, context.Canceled), errors.Is(err, context.DeadlineExceeded):
		return err
	case errors.Is(err, io.EOF), errors.Is(err, io.ErrUnexpectedEOF):
		return newInvalidFileError("the file is truncated; download or export it again")
	case errors.Is(err, encoding.ErrInvalidUTF8):
		return newInvalidFileError("the file is not UTF-8; save it again with the UTF-8 encoding")
	default:
		return newInvalidFileError("the file is malformed: %v", err)
	}
}
