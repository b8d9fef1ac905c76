import { deflateSync } from 'node:zlib';
import type { Position } from '@nightpin/core';
import { PbfWriter } from 'pbf';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.

export interface OsmWay {
  nodeIndexes: number[];
  tags: Record<string, string>;
}

const UNITS_PER_DEGREE = 1e7;

function encodeMessage(writeFields: (writer: PbfWriter) => void) {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeDeltas(values: number[]) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeFileBlock(type: string, content: Uint8Array) {
  const blob = encodeMessage(writer => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage(writer => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeNodeGroup(nodes: Position[]) {
  const ids = nodes.map((_, index) => index + 1);
  const lats = nodes.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE));
  const lngs = nodes.map(({ lng }) => Math.round(lng * UNITS_PER_DEGREE));
  const denseNodes = encodeMessage(writer => {
    writer.writePackedSVarint(1, encodeDeltas(ids));
    writer.writePackedSVarint(8, encodeDeltas(lats));
    writer.writePackedSVarint(9, encodeDeltas(lngs));
  });
  return encodeMessage(writer => writer.writeBytesField(2, denseNodes));
}

function encodeWayGroup(ways: OsmWay[], strings: string[]) {
  const getStringIndex = (text: string) => strings.indexOf(text);
  const encodedWays = ways.map(({ nodeIndexes, tags }, index) =>
    encodeMessage(writer => {
      writer.writeVarintField(1, index + 1);
      writer.writePackedVarint(2, Object.keys(tags).map(getStringIndex));
      writer.writePackedVarint(3, Object.values(tags).map(getStringIndex));
      writer.writePackedSVarint(8, encodeDeltas(nodeIndexes.map(nodeIndex => nodeIndex + 1)));
    }),
  );
  return encodeMessage(writer => encodedWays.forEach(way => writer.writeBytesField(3, way)));
}

/** Encodes the content of an `.osm.pbf` file. */
export function encodeOsmPbf({ nodes, ways }: { nodes: Position[]; ways: OsmWay[] }) {
  const strings = ['', ...new Set(ways.flatMap(({ tags }) => Object.entries(tags).flat()))];
  const stringTable = encodeMessage(writer =>
    strings.forEach(text => writer.writeStringField(1, text)),
  );
  const headerBlock = encodeMessage(writer => {
    writer.writeStringField(4, 'OsmSchema-V0.6');
    writer.writeStringField(4, 'DenseNodes');
  });
  const dataBlock = encodeMessage(writer => {
    writer.writeBytesField(1, stringTable);
    writer.writeBytesField(2, encodeNodeGroup(nodes));
    writer.writeBytesField(2, encodeWayGroup(ways, strings));
  });
  return Buffer.concat([
    encodeFileBlock('OSMHeader', headerBlock),
    encodeFileBlock('OSMData', dataBlock),
  ]);
}
