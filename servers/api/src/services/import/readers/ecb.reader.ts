import { text } from 'node:stream/consumers';
import { XMLParser } from 'fast-xml-parser';
import { createReadError } from './inputFile';
import type { SourceTable } from './reader.types';
import type { TextFile } from './textFile';

/** The bank nests three levels of `Cube`: the list of days, a day, and a currency's rate per euro. */
interface Cube {
  Cube?: Cube[];
  currency?: string;
  rate?: string;
}

function parseLatestRates(xml: string): Cube[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    processEntities: false,
    isArray: tagName => tagName === 'Cube',
  });
  const document: { Envelope?: Cube } = parser.parse(xml, true);
  return document.Envelope?.Cube?.[0]?.Cube?.[0]?.Cube ?? [];
}

function convertToPerUsd(rates: Cube[]): [currency: string | undefined, perUsd: number][] {
  const usdPerEuro = Number(rates.find(({ currency }) => currency === 'USD')?.rate);
  if (!(usdPerEuro > 0)) throw new Error('it has no rate for USD');
  const allRates = [{ currency: 'EUR', rate: '1' }, ...rates];
  return allRates.map(({ currency, rate }) => [currency, Number(rate) / usdPerEuro]);
}

export function isXml(file: TextFile): boolean {
  return file.head.trimStart().startsWith('<');
}

/** Reads the European Central Bank's reference rates into Nightpin's own columns. */
export async function readEcbRates(file: TextFile): Promise<SourceTable> {
  const format = "the European Central Bank's XML";
  try {
    const rows = convertToPerUsd(parseLatestRates(await text(file.readChunks())));
    return {
      format,
      numberingUnit: 'record',
      columns: ['currency', 'perUsd'],
      readBatches: () => [rows.map((cells, index) => ({ number: index + 1, cells }))],
    };
  } catch (error) {
    throw createReadError(`the file as ${format}`, error);
  }
}
