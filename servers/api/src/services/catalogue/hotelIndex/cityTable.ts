import type { CityNameRow } from '../../../db/repositories/catalogue/hotelRow';
import { findFirstIndex } from './binarySearch';
import { TextBuffer } from './textBuffer';

export const NO_CITY_CODE = 0;

/** The id and name of every city by a code, without a heap object for each. */
export class CityTable {
  private readonly ids = [-Infinity];
  private readonly nameOffsets = [0];
  private readonly names = new TextBuffer();

  get codeCount(): number {
    return this.ids.length;
  }

  /** Cities must be appended in the order of their ids. */
  appendCity({ id, name }: CityNameRow): void {
    this.ids.push(id);
    this.nameOffsets.push(this.names.appendText(name));
  }

  findCode(cityId: string | null): number {
    if (cityId === null) return NO_CITY_CODE;
    const id = Number(cityId);
    const code = findFirstIndex(this.ids.length, index => (this.ids[index] ?? 0) >= id);
    return this.ids[code] === id ? code : NO_CITY_CODE;
  }

  readId(code: number): string | null {
    return code === NO_CITY_CODE ? null : String(this.ids[code]);
  }

  readName(code: number): string | null {
    return code === NO_CITY_CODE ? null : this.names.readText(this.nameOffsets[code] ?? 0);
  }
}
