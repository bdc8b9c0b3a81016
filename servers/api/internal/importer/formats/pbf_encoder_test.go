package formats

import (
	"encoding/binary"
	"math"

	"github.com/paulmach/osm"
	"google.golang.org/protobuf/encoding/protowire"
)

// encodePBF writes one uncompressed block per object, because osmpbf has no encoder. The field
// numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
func encodePBF(objects ...osm.Object) string {
	content := encodeBlock("OSMHeader", message{}.addBytes(4, []byte("DenseNodes")))
	for _, object := range objects {
		content += encodeBlock("OSMData", encodeObject(object))
	}
	return content
}

func encodeBlock(blockType string, data message) string {
	blob := message{}.addBytes(1, data)
	header := message{}.addBytes(1, []byte(blockType)).addInteger(3, int64(len(blob)))
	return string(binary.BigEndian.AppendUint32(nil, uint32(len(header)))) + string(header) + string(blob)
}

func encodeObject(object osm.Object) message {
	var group message
	table := stringTable{encoded: message{}.addBytes(1, nil)}
	switch object := object.(type) {
	case *osm.Node:
		table.addTags(object.Tags)
		group = group.addBytes(2, message{}.
			addDeltas(1, int64(object.ID)).
			addDeltas(8, int64(math.Round(object.Lat*1e7))).
			addDeltas(9, int64(math.Round(object.Lon*1e7))).
			addBytes(10, append(table.pairIndexes, 0)))
	case *osm.Way:
		table.addTags(object.Tags)
		var nodeIDs []int64
		for _, node := range object.Nodes {
			nodeIDs = append(nodeIDs, int64(node.ID))
		}
		group = group.addBytes(3, table.startElement(int64(object.ID)).addDeltas(8, nodeIDs...))
	case *osm.Relation:
		table.addTags(object.Tags)
		var memberIDs []int64
		var memberTypes []byte
		for _, member := range object.Members {
			memberIDs = append(memberIDs, member.Ref)
			memberTypes = append(memberTypes, map[osm.Type]byte{osm.TypeNode: 0, osm.TypeWay: 1}[member.Type])
		}
		roles := make([]byte, len(memberIDs))
		group = group.addBytes(4, table.startElement(int64(object.ID)).addBytes(8, roles).addDeltas(9, memberIDs...).addBytes(10, memberTypes))
	}
	return message{}.addBytes(1, table.encoded).addBytes(2, group)
}

// stringTable holds the tags of one object. Its indexes stay below 128, so each is one varint byte.
type stringTable struct {
	encoded                               message
	keyIndexes, valueIndexes, pairIndexes []byte
}

func (s *stringTable) addTags(objectTags osm.Tags) {
	for index, tag := range objectTags {
		keyIndex := byte(2*index + 1)
		s.encoded = s.encoded.addBytes(1, []byte(tag.Key)).addBytes(1, []byte(tag.Value))
		s.keyIndexes = append(s.keyIndexes, keyIndex)
		s.valueIndexes = append(s.valueIndexes, keyIndex+1)
		s.pairIndexes = append(s.pairIndexes, keyIndex, keyIndex+1)
	}
}

func (s *stringTable) startElement(id int64) message {
	return message{}.addInteger(1, id).addBytes(2, s.keyIndexes).addBytes(3, s.valueIndexes)
}

// message is an encoded protocol buffer.
type message []byte

func (m message) addBytes(field protowire.Number, value []byte) message {
	return protowire.AppendBytes(protowire.AppendTag(m, field, protowire.BytesType), value)
}

func (m message) addInteger(field protowire.Number, value int64) message {
	return protowire.AppendVarint(protowire.AppendTag(m, field, protowire.VarintType), uint64(value))
}

func (m message) addDeltas(field protowire.Number, values ...int64) message {
	var packed []byte
	var previous int64
	for _, value := range values {
		packed = protowire.AppendVarint(packed, protowire.EncodeZigZag(value-previous))
		previous = value
	}
	return m.addBytes(field, packed)
}
