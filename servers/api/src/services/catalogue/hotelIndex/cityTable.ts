import type { CityNameRow } from '../../../db/repositories/catalogue/hotelRow';
import { findFirstIndex } from './binarySearch';
import { TextBuffer } from './textBuffer';

export const NO_CITY_CODE = 0;

interface City {
  code: number;
  id: string | null;
  name: string | null;
}

const NO_CITY: City = { code: NO_CITY_CODE, id: null, name: null };

/** The id and name of every city by a code, without a heap object for each. */
export class CityTable {
  private readonly ids = [-Infinity];
  private readonly nameOffsets = [0];
  private readonly names = new TextBuffer();
  private lastReadCity = NO_CITY;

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

  readCity(code: number): City {
    if (code === NO_CITY_CODE) return NO_CITY;
    // The consecutive hotels of a reply are mostly in one city.
    if (code !== this.lastReadCity.code) {
      const name = this.names.readText(this.nameOffsets[code] ?? 0);
      this.lastReadCity = { code, id: String(this.ids[code]), name };
    }
    return this.lastReadCity;
  }
}
