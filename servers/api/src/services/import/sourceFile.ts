import { hasColumn } from './columnLookup';
import { type ColumnMapping, listMappableFields, mapColumns } from './columnMapping';
import type { ImportOptions } from './import.types';
import type { ImportKind } from './kinds/kind.types';
import { listRuleColumns } from './layouts/columnRules';
import type { Layout } from './layouts/layout.types';
import { createNightpinLayout } from './layouts/nightpin.layout';
import { inferNotation } from './notation';
import { openTable } from './readers';
import type { SourceTable } from './readers/reader.types';
import {
  createIdParser,
  createRecordParser,
  type IdParser,
  type RecordParser,
} from './recordParser';
import { foldName } from './values/text';

/** A file whose format, layout and notation have been recognised. */
export interface SourceFile {
  table: SourceTable;
  layout: Layout;
  mapping: ColumnMapping;
  parseRecord: RecordParser;
  parseRecordId: IdParser;
}

function listKnownColumns(layouts: Layout[], { map = [] }: ImportOptions): string[] {
  const rules = layouts.flatMap(layout => Object.values(layout.fields));
  return [...rules.flatMap(listRuleColumns), ...map.map(([, column]) => column)];
}

export async function openSourceFile(
  filePath: string,
  kind: ImportKind,
  options: ImportOptions,
): Promise<SourceFile> {
  const { schema, layouts = [] } = kind;
  const nightpinLayout = createNightpinLayout(listMappableFields(schema), kind.columnAliases);
  const knownNames = new Set(listKnownColumns([...layouts, nightpinLayout], options).map(foldName));
  const table = await openTable(filePath, {
    isKnownColumn: name => knownNames.has(foldName(name)),
    osmSelector: kind.osmSelector,
    encoding: options.encoding,
    sheet: options.sheet,
  });

  const layout =
    layouts.find(({ signature }) => signature.every(name => hasColumn(table.columns, name))) ??
    nightpinLayout;
  const mapping = mapColumns(table.columns, schema, layout, options);
  const notation = await inferNotation(table, mapping, options);
  const parserOptions = { schema, mapping, notation, selector: layout.selector };
  return {
    table,
    layout,
    mapping,
    parseRecord: createRecordParser(parserOptions),
    parseRecordId: createIdParser(parserOptions, kind.idField),
  };
}
