import { ROLES } from '@nightpin/core';
import { Argument, Command } from 'commander';
import type { ImportOptions } from '../services/import/import.types';
import { IMPORT_KIND_NAMES, type ImportKindName } from '../services/import/kinds';
import { runImportCommand, runInitCommand } from './import.command';
import { addImportOptions } from './importOptions';
import { runImportRoadsCommand } from './roads.command';
import { runRoleCommand } from './role.command';

const KIND_DESCRIPTIONS: Record<ImportKindName, string> = {
  hotels: "hotels, from a vendor's feed, a table or an OpenStreetMap extract",
  rates: 'nightly rates of room types',
  deals: 'discounts on hotels',
  cities: 'cities, from a GeoNames dump or a table',
  guides: 'descriptions and tips of cities',
  places: 'sights and restaurants, from a table or an OpenStreetMap extract',
  'exchange-rates': "exchange rates, from a table or the European Central Bank's XML",
};

export function createAdminProgram(): Command {
  const program = new Command('admin').description("Manage Nightpin's catalogue and moderators.");

  program
    .command('init')
    .description("migrate the database and load the world's cities")
    .action(runInitCommand);

  const importCommand = program.command('import').description('load a file into the catalogue');
  for (const kind of IMPORT_KIND_NAMES) {
    addImportOptions(importCommand.command(kind))
      .description(KIND_DESCRIPTIONS[kind])
      .argument('<file>')
      .action((file: string, options: ImportOptions) => runImportCommand(kind, file, options));
  }
  importCommand
    .command('roads')
    .description('the road graph for directions, from an OpenStreetMap extract')
    .argument('<file>')
    .option('--replace', 'replace a graph that covers other areas')
    .action(runImportRoadsCommand);

  program
    .command('role')
    .description('set the role of an account')
    .argument('<address>', 'its email address or phone number')
    .addArgument(new Argument('<role>').choices(ROLES))
    .action(runRoleCommand);

  return program;
}
