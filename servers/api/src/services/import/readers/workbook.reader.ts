import { buffer } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/node';
import { OperatorError } from '../../../operatorError';
import { compareHeaders, findHeader, type Header, isBlankRow } from './header';
import { createReadError, type InputFile } from './inputFile';
import type { Cell, ReaderOptions, SourceTable } from './reader.types';

interface Sheet extends Header {
  name: string;
  rows: Cell[][];
}

async function readSheets(file: InputFile, options: ReaderOptions): Promise<Sheet[]> {
  try {
    const sheets = await readExcelFile(await buffer(file.readChunks()));
    return sheets.map(({ sheet, data }) => {
      const rows = data as Cell[][];
      return { name: sheet, rows, ...findHeader(rows, options) };
    });
  } catch (error) {
    throw createReadError('the zip archive as an xlsx workbook', error);
  }
}

function chooseSheet(sheets: Sheet[], requestedName: string | undefined): Sheet {
  const [best, secondBest] = sheets
    .filter(({ name }) => requestedName === undefined || name === requestedName)
    .sort(compareHeaders);
  const advice = `Pass --sheet with one of: ${sheets.map(({ name }) => name).join(', ')}.`;
  if (!best) throw new OperatorError(`The workbook has no sheet "${requestedName}". ${advice}`);
  if (best.knownColumnCount > 0 && best.knownColumnCount === secondBest?.knownColumnCount) {
    throw new OperatorError(`Several sheets have the expected columns. ${advice}`);
  }
  return best;
}

export async function readWorkbook(file: InputFile, options: ReaderOptions): Promise<SourceTable> {
  const sheet = chooseSheet(await readSheets(file, options), options.sheet);
  const records = sheet.rows
    .map((cells, rowIndex) => ({ number: rowIndex + 1, cells }))
    .slice(sheet.rowIndex + 1)
    .filter(record => !isBlankRow(record.cells));
  return {
    format: `xlsx sheet "${sheet.name}"`,
    numberingUnit: 'row',
    columns: sheet.columns,
    readBatches: () => [records],
  };
}
