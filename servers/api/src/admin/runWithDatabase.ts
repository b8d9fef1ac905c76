import { loadPartialSettings } from '../config/settings';
import { connectDatabase, type DatabaseConnection } from '../db/database';

/** Connects to `DATABASE_URL` for the duration of `run`. */
export async function runWithDatabase<Result>(
  run: (connection: DatabaseConnection) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = loadPartialSettings(process.env, ['DATABASE_URL']);
  const connection = await connectDatabase(DATABASE_URL);
  try {
    return await run(connection);
  } finally {
    await connection.db.destroy();
  }
}
