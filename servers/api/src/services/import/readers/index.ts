import { OperatorError } from '../../../operatorError';
import { readDelimited } from './delimited.reader';
import { isXml, readEcbRates } from './ecb.reader';
import { isGeoNamesDump, readGeoNamesDump } from './geoNames.reader';
import { openInputFile } from './inputFile';
import { isJson, readJson } from './json.reader';
import { isOsmExtract, readOsmExtract } from './osm.reader';
import type { ReaderOptions, SourceTable } from './reader.types';
import { openTextFile } from './textFile';
import { readWorkbook } from './workbook.reader';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** Chooses the reader from the file's content, whatever its extension. */
export async function openTable(filePath: string, options: ReaderOptions): Promise<SourceTable> {
  const file = await openInputFile(filePath);
  if (file.head.indexOf(ZIP_SIGNATURE) === 0) return readWorkbook(file, options);
  if (isOsmExtract(file)) return readOsmExtract(file, options);

  const textFile = openTextFile(file, options.encoding);
  if (textFile.head.slice(0, 16).includes('\0')) {
    throw new OperatorError(
      `${filePath} is in an unknown binary format. Save it as xlsx or CSV, or pass --encoding utf-16le if it is UTF-16 without a byte-order mark.`,
    );
  }
  if (isJson(textFile)) return readJson(textFile);
  if (isXml(textFile)) return readEcbRates(textFile);
  if (isGeoNamesDump(textFile)) return readGeoNamesDump(textFile);
  return readDelimited(textFile, options);
}
