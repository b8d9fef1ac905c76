import { TextDecoder } from 'node:util';
import { type Command, InvalidArgumentError, Option } from 'commander';
import type { ColumnOverride } from '../services/import/import.types';
import { parseCurrency } from '../services/import/values/money';
import { parseScore } from '../services/import/values/numbers';
import { parseLabel } from '../services/import/values/text';
import { DATE_ORDERS, DECIMAL_SEPARATORS } from '../services/import/values/value.types';

/** Adapts a parser so that commander prints its refusal as a usage error. */
function createArgumentParser<Value>(
  parse: (text: string) => Value | null,
  expectation: string,
): (text: string) => Value {
  return text => {
    try {
      const value = parse(text);
      if (value === null) throw new RangeError('The argument is empty');
      return value;
    } catch {
      throw new InvalidArgumentError(`Expected ${expectation}.`);
    }
  };
}

function appendOverride(text: string, overrides: ColumnOverride[] = []): ColumnOverride[] {
  const [, field, column = ''] = /^\s*(\w+)\s*=(.*)$/s.exec(text) ?? [];
  if (!field) throw new InvalidArgumentError('Expected field=Column.');
  return [...overrides, [field, column.trim()]];
}

export function addImportOptions(command: Command): Command {
  return command
    .option(
      '--source <name>',
      "the source that the file's ids belong to (default: the layout)",
      createArgumentParser(parseLabel, 'a short name'),
    )
    .option('--credit <text>', 'the attribution that the app shows for the source')
    .option('--map <field=Column>', 'read a field from a column; repeatable', appendOverride)
    .option(
      '--currency <code>',
      'the currency of the rates that have none',
      createArgumentParser(parseCurrency, 'a currency code such as EUR'),
    )
    .option(
      '--rating-scale <number>',
      'the highest possible avgRating (default: 5)',
      createArgumentParser(parseScore, 'a positive number up to 100'),
    )
    .addOption(new Option('--date-order <order>', 'how to read 03/04/2027').choices(DATE_ORDERS))
    .addOption(
      new Option('--decimal-separator <mark>', 'how to read 1.250').choices(DECIMAL_SEPARATORS),
    )
    .option(
      '--encoding <name>',
      'the encoding of text that is not UTF-8, UTF-16 or Windows-1252',
      createArgumentParser(name => new TextDecoder(name).encoding, 'an encoding such as gbk'),
    )
    .option('--sheet <name>', 'the sheet of a workbook')
    .option('--dry-run', 'show the mapping, the first rows and the counts; change nothing')
    .option('--replace', "also remove the source's rows that the file lacks")
    .option('--force', "accept a file that looks truncated or like another source's");
}
