import { TextBuffer } from './textBuffer';

/** Gives each city a code, without a heap object for it. Code 0 stands for no city. */
export class CityDictionary {
  private readonly codesById = new Map<number, number>();
  private readonly ids = [0];
  private readonly nameOffsets = [0];
  private readonly names = new TextBuffer();

  get codeCount(): number {
    return this.ids.length;
  }

  encode(id: string, name: string): number {
    let code = this.findCode(id);
    if (code === undefined) {
      code = this.ids.push(Number(id)) - 1;
      this.nameOffsets.push(this.names.appendText(name));
      this.codesById.set(Number(id), code);
    }
    return code;
  }

  decode(code: number): { id: string; name: string } | null {
    if (code === 0) return null;
    return { id: String(this.ids[code]), name: this.names.readText(this.nameOffsets[code] ?? 0) };
  }

  findCode(id: string): number | undefined {
    return this.codesById.get(Number(id));
  }
}
