const INITIAL_BYTES = 64 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;
const LENGTH_BYTES = 4;

/** Keeps strings as length-prefixed UTF-8 outside the JavaScript heap. */
export class TextBuffer {
  private bytes = Buffer.alloc(INITIAL_BYTES);
  private byteCount = 0;

  /** Returns the offset to read the text at. */
  appendText(text: string): number {
    const offset = this.byteCount;
    const requiredBytes = offset + LENGTH_BYTES + text.length * MAX_BYTES_PER_CODE_UNIT;
    if (requiredBytes > this.bytes.length) {
      const grown = Buffer.alloc(requiredBytes * 2);
      this.bytes.copy(grown);
      this.bytes = grown;
    }
    const length = this.bytes.write(text, offset + LENGTH_BYTES);
    this.byteCount = this.bytes.writeUInt32LE(length, offset) + length;
    return offset;
  }

  readText(offset: number): string {
    const start = offset + LENGTH_BYTES;
    return this.bytes.toString('utf8', start, start + this.bytes.readUInt32LE(offset));
  }
}
