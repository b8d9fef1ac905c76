import { formatColumns } from '../services/import/columnLookup';
import type { ImportOptions, ImportReport } from '../services/import/import.types';
import type { IssueList } from '../services/import/issueLog';
import type { ImportKindName } from '../services/import/kinds';

const MAX_VALUE_LENGTH = 200;

function formatCount(count: number): string {
  return count.toLocaleString('en');
}

function formatSection(title: string, lines: string[]): string[] {
  return lines.length > 0 ? [[`${title}:`, ...lines].join('\n  ')] : [];
}

function formatValue(value: unknown): string {
  const text = JSON.stringify(value);
  return text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;
}

function formatPreview({ mappedFields, sampleRows, numberingUnit }: ImportReport): string[] {
  const nameWidth = Math.max(...mappedFields.map(({ name }) => name.length)) + 2;
  const mappingLines = mappedFields.map(
    ({ name, columns }) => name.padEnd(nameWidth) + (columns.join(', ') || '(a fixed value)'),
  );
  const sampleSections = sampleRows.flatMap(({ recordNumber, values }) =>
    formatSection(
      `As understood, ${numberingUnit} ${recordNumber}`,
      mappedFields.map(({ name }) => name.padEnd(nameWidth) + formatValue(values[name])),
    ),
  );
  return [...formatSection('Fields and their columns', mappingLines), ...sampleSections];
}

function formatIssues({ count, items }: IssueList, numberingUnit: string): string[] {
  const lines = items
    .toSorted((first, second) => first.recordNumber - second.recordNumber)
    .map(({ recordNumber, reason }) => `${numberingUnit} ${recordNumber}: ${reason}`);
  return count > items.length ? [...lines, `and ${formatCount(count - items.length)} more`] : lines;
}

function formatCounts(kind: ImportKindName, report: ImportReport, options: ImportOptions): string {
  const { added, changed, unchanged, skipped, removed } = report;
  const counts: Record<string, number> = { added, changed, unchanged, skipped: skipped.count };
  if (options.replace) {
    counts[kind === 'hotels' || kind === 'places' ? 'retired' : 'removed'] = removed;
  }
  const summary = Object.entries(counts).map(([label, count]) => `${formatCount(count)} ${label}`);
  return `${options.dryRun ? 'Dry run' : 'Import'} of ${kind}: ${summary.join(', ')}.`;
}

/** Ends with the counts and the advice, which a terminal leaves in view. */
export function formatImportReport(
  kind: ImportKindName,
  report: ImportReport,
  options: ImportOptions,
): string {
  const { format, layout, source, unusedColumns, numberingUnit } = report;
  return [
    `Read ${format}, in the ${layout} layout, as source "${source}".\nColumns not used: ${formatColumns(unusedColumns)}`,
    ...(options.dryRun ? formatPreview(report) : []),
    ...formatSection('Warnings', formatIssues(report.warnings, numberingUnit)),
    ...formatSection('Skipped', formatIssues(report.skipped, numberingUnit)),
    [formatCounts(kind, report, options), ...report.advice].join('\n'),
  ].join('\n\n');
}
