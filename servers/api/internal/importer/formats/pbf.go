package formats

import (
	"bytes"
	"cmp"
	"context"
	"encoding/binary"
	"io"
	"runtime"
	"slices"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"
)

const (
	// maxDecoderCount bounds memory, because each decoder holds a decompressed block.
	maxDecoderCount    = 4
	elementQueueLength = 1000
)

// pbfSignature is the start of the first block's header: its type, then the key of its data size.
const pbfSignature = "\x0a\x09OSMHeader\x18"

func isPBF(prefix []byte) bool {
	return bytes.Contains(prefix, []byte(pbfSignature))
}

// checkDenseNodes refuses the plain node encoding, on which osmpbf panics in one of its goroutines.
// The scanner gets the first block only, because it starts to decode the next ones at once.
func checkDenseNodes(prefix []byte) error {
	_, remainder, _ := bytes.Cut(prefix, []byte(pbfSignature))
	dataSize, sizeLength := binary.Uvarint(remainder)
	blockSize := int64(len(prefix)-len(remainder)+sizeLength) + int64(dataSize)
	scanner := osmpbf.New(context.Background(), io.LimitReader(bytes.NewReader(prefix), blockSize), 1)
	defer scanner.Close()
	header, err := scanner.Header()
	if err == nil && (header == nil || !slices.Contains(header.RequiredFeatures, "DenseNodes")) {
		return newInvalidFileError(`the PBF file does not use dense nodes; convert it with "osmium cat"`)
	}
	return classifyReadError(err)
}

func readPBF(ctx context.Context, file *inputFile, prefix []byte, output *emitter) error {
	if err := checkDenseNodes(prefix); err != nil {
		return err
	}
	file.passCount = elementPassCount
	return readElements(func(filter elementFilter, visit func(element) error) error {
		return scanPBF(ctx, file, filter, visit)
	}, outlineBatchSize, output)
}

func scanPBF(ctx context.Context, file *inputFile, filter elementFilter, visit func(element) error) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	elements := make(chan element, elementQueueLength)
	var decodeErr, visitErr error
	go func() {
		defer close(elements)
		decodeErr = decodePBF(ctx, file, filter, elements)
	}()
	for current := range elements {
		if visitErr != nil {
			cancel()
			continue // The decoders can only stop while the queue drains.
		}
		visitErr = visit(current)
		file.reportProgress()
	}
	return cmp.Or(visitErr, decodeErr)
}

// decodePBF sends the elements that filter selects. It takes them from the scanner's filter
// callbacks, because the scanner would queue about 150,000 accepted objects, in 150 MB.
func decodePBF(ctx context.Context, file *inputFile, filter elementFilter, elements chan<- element) error {
	stream, err := file.openStream(ctx)
	if err != nil {
		return err
	}
	// Cancellation arrives through stream, because osmpbf's own cancellation has a data race.
	scanner := osmpbf.New(context.WithoutCancel(ctx), stream, min(runtime.GOMAXPROCS(0), maxDecoderCount))
	defer scanner.Close()
	// scanner.Close waits for a read error, so stream must close first.
	defer stream.Close()

	sendObject := func(key elementKey, objectTags osm.Tags, object osm.Object) (isAccepted bool) {
		if filter.matches(key, containsRelevantTag(objectTags)) {
			elements <- convertPBFObject(key, objectTags, object)
		}
		return false
	}
	scanner.FilterNode = func(node *osm.Node) bool {
		return sendObject(elementKey{osm.TypeNode, int64(node.ID)}, node.Tags, node)
	}
	scanner.FilterWay = func(way *osm.Way) bool { return sendObject(elementKey{osm.TypeWay, int64(way.ID)}, way.Tags, way) }
	scanner.FilterRelation = func(relation *osm.Relation) bool {
		return sendObject(elementKey{osm.TypeRelation, int64(relation.ID)}, relation.Tags, relation)
	}
	scanner.SkipNodes = !slices.Contains(filter.types, osm.TypeNode)
	scanner.SkipWays = !slices.Contains(filter.types, osm.TypeWay)
	scanner.SkipRelations = !slices.Contains(filter.types, osm.TypeRelation)
	scanner.Scan() // No object is accepted, so it returns at the end of the file.
	return classifyReadError(scanner.Err())
}

func containsRelevantTag(objectTags osm.Tags) bool {
	return slices.ContainsFunc(objectTags, func(tag osm.Tag) bool { return isRelevantTag(tag.Key, tag.Value) })
}

// convertPBFObject copies object, whose memory the scanner reuses.
func convertPBFObject(key elementKey, objectTags osm.Tags, object osm.Object) element {
	converted := element{elementKey: key, tags: objectTags.Map()}
	switch object := object.(type) {
	case *osm.Node:
		converted.center = new(object.Point())
	case *osm.Way:
		for _, node := range object.Nodes {
			converted.children.addMember(osm.TypeNode, int64(node.ID))
		}
	case *osm.Relation:
		for _, member := range object.Members {
			converted.children.addMember(member.Type, member.Ref)
		}
	}
	return converted
}
