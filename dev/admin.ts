import { createAdminProgram } from '@nightpin/api/admin/program';
import { runMain } from '@nightpin/api/operatorError';
import { ensureDatabase } from './postgres';
import { createDevVariables, DEV_DATA_DIRECTORY, DEV_DATABASE_NAME } from './server/devVariables';

await runMain(async () => {
  const databaseUrl = await ensureDatabase(DEV_DATABASE_NAME);
  Object.assign(process.env, createDevVariables(databaseUrl, DEV_DATA_DIRECTORY));
  await createAdminProgram().parseAsync();
});
