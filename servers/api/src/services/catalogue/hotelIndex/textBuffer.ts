const PAGE_BYTES = 2 ** 20;
const MAX_BYTES_PER_CODE_UNIT = 3;
const LENGTH_BYTES = 4;

/** Keeps strings as length-prefixed UTF-8 outside the JavaScript heap. Growing copies nothing. */
export class TextBuffer {
  private readonly pages: Buffer[] = [];
  private lastPageByteCount = 0;

  /** Returns the offset to read the text at. */
  appendText(text: string): number {
    const maxBytes = LENGTH_BYTES + text.length * MAX_BYTES_PER_CODE_UNIT;
    let page = this.pages.at(-1);
    if (!page || this.lastPageByteCount + maxBytes > PAGE_BYTES) {
      page = Buffer.alloc(Math.max(PAGE_BYTES, maxBytes));
      this.pages.push(page);
      this.lastPageByteCount = 0;
    }
    const start = this.lastPageByteCount;
    const length = page.write(text, start + LENGTH_BYTES);
    this.lastPageByteCount = page.writeUInt32LE(length, start) + length;
    return (this.pages.length - 1) * PAGE_BYTES + start;
  }

  readText(offset: number): string {
    const page = this.pages[Math.floor(offset / PAGE_BYTES)];
    if (!page) throw new RangeError(`No text at offset ${offset}`);
    const start = (offset % PAGE_BYTES) + LENGTH_BYTES;
    return page.toString('utf8', start, start + page.readUInt32LE(start - LENGTH_BYTES));
  }
}
