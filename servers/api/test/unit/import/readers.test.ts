import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { openTable } from '../../../src/services/import/readers';
import { createRowParser } from '../../../src/services/import/readers/delimitedRows';
import { encodeOsmPbf } from '../../support/osmPbf';
import { writeTemporaryFile } from '../../support/temporaryFiles';

const CSV = 'name,lat\nHôtel l’Été,48.85\n';

/** Returns each record as its number, its defect and its cells by column. */
async function readRecords(content, options = {}) {
  const isKnownColumn = name => ['name', 'lat'].includes(name);
  const table = await openTable(writeTemporaryFile(content), { isKnownColumn, ...options });
  const records = [];
  for await (const batch of table.readBatches()) records.push(...batch);
  return records.map(({ cells, ...record }) => ({
    ...record,
    ...Object.fromEntries(table.columns.map((column, index) => [column, cells[index]])),
  }));
}

describe('delimited text', () => {
  it.each([
    ['commas', CSV],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['pipes', CSV.replaceAll(',', '|')],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['CR', CSV.replaceAll('\n', '\r')],
    ['no final line end', CSV.trimEnd()],
    ['a byte-order mark', `\ufeff${CSV}`],
    ['UTF-16LE', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${CSV}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(CSV.replace('’', '\x92'), 'latin1')],
    ['gzip', gzipSync(CSV)],
  ])('reads %s', async (_, content) => {
    expect(await readRecords(content)).toEqual([{ number: 2, name: 'Hôtel l’Été', lat: '48.85' }]);
  });

  it('reads rows that all end with a delimiter which the header lacks', async () => {
    const records = await readRecords(['name,lat', 'Ritz,1,', 'Savoy,2,']);
    expect(records.map(record => record.defect ?? record.lat)).toEqual(['1', '2']);
  });

  it('finds the header below a title', async () => {
    const records = await readRecords(['Hotels, by name, for 2027', '', 'name;lat', 'Ritz;48,85']);
    expect(records).toEqual([{ number: 4, name: 'Ritz', lat: '48,85' }]);
  });

  it('counts the lines of empty rows and multi-line cells', async () => {
    const records = await readRecords(['name,lat', '"Two\nlines",1', ',', ' ', 'Ritz,2']);
    expect(records.map(record => record.number)).toEqual([2, 6]);
  });

  it('counts a CRLF that straddles two chunks once', async () => {
    const records = await readRecords(`name,lat\r\n${'Inn,1\r\n'.repeat(70_000)}`);
    expect(records.at(-1).number).toBe(70_001);
  });

  it('reads a quoted cell after a space', async () => {
    expect(await readRecords(['lat, name', '1, "Ritz, Paris"'])).toMatchObject([
      { name: 'Ritz, Paris' },
    ]);
  });

  it.each(['"Le Petit" Hotel', '"Le Petit Hotel'])(
    'loses no line to the unescaped quote in %s',
    async name => {
      const records = await readRecords(['name\tlat', `${name}\t1`, 'Ritz\t2']);
      expect(records.map(record => record.name)).toEqual([name, 'Ritz']);
    },
  );

  it.each(['Ritz', 'Ritz, Paris,1'])('marks the row %s as defective', async row => {
    const [record] = await readRecords(['name,lat', row]);
    expect(record.defect).toContain('expected 2 cells');
  });

  it('parses any table alike wherever its blocks end', () => {
    const cells = fc.string({ unit: fc.constantFrom('a', 'é', ',', '"', '\n') });
    const tables = fc.array(fc.array(cells, { minLength: 2, maxLength: 4 }), { minLength: 1 });
    fc.assert(
      fc.property(tables, fc.nat(20), (rows, firstBlockLineCount) => {
        const lines = `${Papa.unparse(rows, { newline: '\n' })}\n`.split(/(?<=\n)/);
        const parser = createRowParser(',');
        const records = [
          ...parser.parseLines(lines.slice(0, firstBlockLineCount).join('')),
          ...parser.parseLines(lines.slice(firstBlockLineCount).join('')),
          ...parser.parseRemainder(),
        ];
        expect(records.map(record => record.cells)).toEqual(rows);
      }),
    );
  });

  it('reads another code page when it is named', async () => {
    const content = Buffer.from('name,lat\n\xcc\xe8\xf0,1\n', 'latin1');
    expect(await readRecords(content, { encoding: 'windows-1251' })).toMatchObject([
      { name: 'Мир' },
    ]);
  });
});

describe('JSON', () => {
  const hotels = [{ name: 'Ritz' }, { name: 'Savoy', geo: { lat: 51.5 } }];

  it.each([
    ['an array', JSON.stringify(hotels, null, 2)],
    ['a wrapped array', JSON.stringify({ count: 2, hotels })],
    ['an array among others', JSON.stringify({ errors: [], tags: ['a'], hotels, links: [{}] })],
    ['lines', hotels.map(hotel => JSON.stringify(hotel))],
  ])('reads %s, with the keys of every record', async (_, content) => {
    expect(await readRecords(content)).toEqual([
      { number: 1, name: 'Ritz' },
      { number: 2, name: 'Savoy', 'geo.lat': 51.5 },
    ]);
  });

  it('marks only the malformed line as defective', async () => {
    const records = await readRecords(['{"name":"Ritz"}', '{"name":', '{"name":"Savoy"}']);
    expect(records.map(record => Boolean(record.defect))).toEqual([false, true, false]);
  });

  it('keeps the axis order of a nested GeoJSON point', async () => {
    const content = JSON.stringify([{ geo: { type: 'Point', coordinates: [2.35, 48.85] } }]);
    expect(await readRecords(content)).toMatchObject([{ 'geo.coordinates': 'POINT(2.35 48.85)' }]);
  });

  it('takes the centre of a GeoJSON polygon', async () => {
    const geometry = {
      type: 'Polygon',
      coordinates: JSON.parse('[[[2,48],[4,48],[4,50],[2,48]]]'),
    };
    const features = [{ type: 'Feature', properties: { name: 'Ritz' }, geometry }];
    const content = JSON.stringify({ type: 'FeatureCollection', bbox: [2, 48, 4, 50], features });
    expect(await readRecords(content)).toMatchObject([{ name: 'Ritz', '@lat': 49, '@lon': 3 }]);
  });
});

describe('workbooks', () => {
  const createSheet = (sheet, name) => ({
    sheet,
    data: [['Our hotels'], [], ['name', 'lat'], [name, 48.85]],
  });
  const writeCities = () =>
    writeExcelFile([createSheet('Paris', 'Ritz'), createSheet('London', 'Savoy')]).toBuffer();

  it('finds the sheet and the row that have the header', async () => {
    const content = await writeExcelFile([
      { sheet: 'Notes', data: [['Read me']] },
      createSheet('Paris', 'Ritz'),
    ]).toBuffer();
    expect(await readRecords(content)).toEqual([{ number: 4, name: 'Ritz', lat: 48.85 }]);
  });

  it('does not choose between two such sheets', async () => {
    await expect(readRecords(await writeCities())).rejects.toThrow(
      '--sheet with one of: Paris, London',
    );
  });

  it('reads the named sheet', async () => {
    expect(await readRecords(await writeCities(), { sheet: 'London' })).toMatchObject([
      { name: 'Savoy' },
    ]);
  });
});

describe('unreadable files', () => {
  const extract = encodeOsmPbf({ nodes: [{ lat: 1, lng: 2 }], ways: [] });

  it.each([
    ['an empty file', '', 'is empty'],
    ['truncated gzip', gzipSync(CSV).subarray(0, 30), 'unexpected end of file'],
    ['truncated JSON', '[{"name":"Ritz"},', 'as JSON'],
    ['truncated GeoJSON', '{"features":[{"name":"Ritz"}', 'as JSON'],
    ['a truncated extract', extract.subarray(0, -5), 'damaged or truncated'],
    ['a damaged extract', Buffer.from(extract).fill(0, extract.length - 9), 'damaged or truncated'],
    ['a damaged workbook', 'PK\x03\x04 damaged', 'xlsx workbook'],
    ['an xls workbook', Buffer.from('d0cf11e0a1b11ae100000000', 'hex'), 'Save it as xlsx'],
    ['an HTML error page', '<html><body>Not found</body></html>', "Central Bank's XML"],
    [
      'a late invalid byte',
      Buffer.from(`name,lat\n${'Inn,1\n'.repeat(20_000)}\xe9,1\n`, 'latin1'),
      '--encoding',
    ],
    ['Windows-1251', Buffer.from('name,lat\n\xce\xf2\xe5\xeb\xfc,1\n', 'latin1'), '--encoding'],
    ['an endless line', `name,lat\n${'x'.repeat(1_100_000)}`, '1,000,000 characters'],
  ])('names the cause for %s', async (_, content, message) => {
    await expect(readRecords(content, { osmSelector: {} })).rejects.toMatchObject({
      name: 'OperatorError',
      message: expect.stringContaining(message),
    });
  });
});
