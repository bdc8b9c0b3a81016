package formats

import (
	"bytes"
	"context"
	"encoding/binary"
	"io"
	"runtime"
	"slices"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"
)

// maximumDecoderCount bounds memory, because each decoder holds decompressed blocks.
const maximumDecoderCount = 4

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
	}, output)
}

func scanPBF(ctx context.Context, file *inputFile, filter elementFilter, visit func(element) error) error {
	stream, err := file.openStream(ctx)
	if err != nil {
		return err
	}
	// Cancellation arrives through stream, because osmpbf's own cancellation has a data race.
	scanner := osmpbf.New(context.WithoutCancel(ctx), stream, min(runtime.GOMAXPROCS(0), maximumDecoderCount))
	defer scanner.Close()
	// scanner.Close waits for a read error, so stream must close first.
	defer stream.Close()

	scanner.FilterNode = func(node *osm.Node) bool {
		return filter(osm.TypeNode, int64(node.ID), containsRelevantTag(node.Tags))
	}
	scanner.FilterWay = func(way *osm.Way) bool {
		return filter(osm.TypeWay, int64(way.ID), containsRelevantTag(way.Tags))
	}
	scanner.FilterRelation = func(relation *osm.Relation) bool {
		return filter(osm.TypeRelation, int64(relation.ID), containsRelevantTag(relation.Tags))
	}
	for scanner.Scan() {
		if err := visit(convertPBFObject(scanner.Object())); err != nil {
			return err
		}
		file.reportProgress()
	}
	return classifyReadError(scanner.Err())
}

func containsRelevantTag(objectTags osm.Tags) bool {
	return slices.ContainsFunc(objectTags, func(tag osm.Tag) bool { return isRelevantTag(tag.Key, tag.Value) })
}

func convertPBFObject(object osm.Object) element {
	var converted element
	switch object := object.(type) {
	case *osm.Node:
		converted = element{elementType: osm.TypeNode, id: int64(object.ID), tags: object.Tags.Map(), center: new(object.Point())}
	case *osm.Way:
		converted = element{elementType: osm.TypeWay, id: int64(object.ID), tags: object.Tags.Map()}
		for _, node := range object.Nodes {
			converted.children.addMember(osm.TypeNode, int64(node.ID))
		}
	case *osm.Relation:
		converted = element{elementType: osm.TypeRelation, id: int64(object.ID), tags: object.Tags.Map()}
		for _, member := range object.Members {
			converted.children.addMember(member.Type, member.Ref)
		}
	}
	return converted
}
