const PAGE_BYTES = 2 ** 20;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Keeps strings as null-terminated UTF-8 outside the JavaScript heap. Growing copies nothing. */
export class TextBuffer {
  private readonly pages: Buffer[] = [];
  private lastPageByteCount = 0;

  /** Returns the offset to read the text at. Like PostgreSQL text, it must have no null character. */
  appendText(text: string): number {
    const maxBytes = text.length * MAX_BYTES_PER_CODE_UNIT + 1;
    let page = this.pages.at(-1);
    if (!page || this.lastPageByteCount + maxBytes > PAGE_BYTES) {
      page = Buffer.alloc(Math.max(PAGE_BYTES, maxBytes));
      this.pages.push(page);
      this.lastPageByteCount = 0;
    }
    const start = this.lastPageByteCount;
    this.lastPageByteCount += page.write(text, start) + 1;
    return (this.pages.length - 1) * PAGE_BYTES + start;
  }

  readText(offset: number): string {
    const page = this.pages[Math.floor(offset / PAGE_BYTES)];
    if (!page) throw new RangeError(`No text at offset ${offset}`);
    const start = offset % PAGE_BYTES;
    let end = start;
    while (page[end]) end++;
    return page.toString('utf8', start, end);
  }
}
