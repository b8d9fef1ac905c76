import type { ClientBase } from 'pg';
import { to as copyTo } from 'pg-copy-streams';

// https://www.postgresql.org/docs/current/sql-copy.html, "Binary Format"
const FILE_HEADER_BYTES = 19;
const FIELD_COUNT_BYTES = 2;
const LENGTH_BYTES = 4;
const ARRAY_HEADER_BYTES = 12;
const ARRAY_DIMENSION_BYTES = 8;
const TRAILER_FIELD_COUNT = -1;
const NULL_LENGTH = -1;

/** Reads the fields of rows in order. Each method must match the SQL type of its column. */
export class FieldReader {
  private readonly bytes: Buffer;
  private readonly view: DataView;
  private offset = 0;
  /** The offset of the first row that has not been entered. */
  nextRowStart: number;

  constructor(bytes: Buffer, firstRowStart: number) {
    this.bytes = bytes;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.nextRowStart = firstRowStart;
  }

  /** Moves to the first field of the next row. False at an incomplete row and at the trailer. */
  enterRow(): boolean {
    const { length } = this.bytes;
    let end = (this.offset = this.nextRowStart + FIELD_COUNT_BYTES);
    if (end > length) return false;
    const fieldCount = this.view.getInt16(this.nextRowStart);
    for (let field = 0; field < fieldCount; field++) {
      if (end + LENGTH_BYTES > length) return false;
      end += LENGTH_BYTES + Math.max(0, this.view.getInt32(end));
    }
    if (end > length || fieldCount === TRAILER_FIELD_COUNT) return false;
    this.nextRowStart = end;
    return true;
  }

  /** Moves past the next field if it is null, and tells whether it was. */
  skipNull(): boolean {
    const isNull = this.view.getInt32(this.offset) === NULL_LENGTH;
    if (isNull) this.offset += LENGTH_BYTES;
    return isNull;
  }

  readSmallint(): number {
    return this.view.getInt16(this.consumeField());
  }

  readInteger(): number {
    return this.view.getInt32(this.consumeField());
  }

  /** Exact up to `Number.MAX_SAFE_INTEGER`. */
  readBigint(): number {
    const start = this.consumeField();
    return this.view.getInt32(start) * 2 ** 32 + this.view.getUint32(start + 4);
  }

  readDouble(): number {
    return this.view.getFloat64(this.consumeField());
  }

  readText(): string {
    const start = this.consumeField();
    return this.bytes.toString('utf8', start, this.offset);
  }

  /** Leaves out null elements. */
  readArray<Element>(readElement: () => Element): Element[] {
    const elements: Element[] = [];
    const end = this.enterArray();
    while (this.offset < end) if (!this.skipNull()) elements.push(readElement());
    return elements;
  }

  /** The first matching element of a text array. The later ones are not decoded. */
  findText(isMatch: (text: string) => boolean): string | null {
    const end = this.enterArray();
    while (this.offset < end) {
      const text = this.skipNull() ? null : this.readText();
      if (text === null || !isMatch(text)) continue;
      this.offset = end;
      return text;
    }
    return null;
  }

  /** Returns the offset of the field's value. */
  private consumeField(): number {
    const start = this.offset + LENGTH_BYTES;
    this.offset = start + this.view.getInt32(this.offset);
    return start;
  }

  /** Moves to the first element, and returns the offset of the array's end. */
  private enterArray(): number {
    const start = this.consumeField();
    const end = this.offset;
    this.offset = start + ARRAY_HEADER_BYTES + this.view.getInt32(start) * ARRAY_DIMENSION_BYTES;
    return end;
  }
}

/** Yields the rows that each chunk completes. A chunk may end anywhere in a row. */
export async function* decodeCopyChunks<Row>(
  chunks: AsyncIterable<Buffer>,
  readRow: (fields: FieldReader) => Row,
): AsyncGenerator<Row[]> {
  let bytes = Buffer.alloc(0);
  let rowStart = FILE_HEADER_BYTES;
  for await (const chunk of chunks) {
    const consumedCount = Math.min(rowStart, bytes.length);
    bytes = Buffer.concat([bytes.subarray(consumedCount), chunk]);
    const fields = new FieldReader(bytes, rowStart - consumedCount);
    const rows: Row[] = [];
    while (fields.enterRow()) rows.push(readRow(fields));
    rowStart = fields.nextRowStart;
    yield rows;
  }
}

/** Streams the result of `query` in batches, at a fraction of the cost of pg's row parser. */
export function streamQuery<Row>(
  client: ClientBase,
  query: string,
  readRow: (fields: FieldReader) => Row,
): AsyncGenerator<Row[]> {
  const chunks = client.query(copyTo(`copy (${query}) to stdout (format binary)`));
  return decodeCopyChunks(chunks, readRow);
}
