import { generateToken, hashToken } from '@nightpin/api/services/account/credentials';
import type { Role } from '@nightpin/core';
import { executeSql } from './sql';

interface TemporaryMembers extends AsyncDisposable {
  tokens: string[];
}

/** Returns a token for each user, without the mail that signing in needs. */
export async function createSessions(
  databaseUrl: string,
  users: { id: string }[],
): Promise<string[]> {
  const tokens = users.map(generateToken);
  await executeSql(
    databaseUrl,
    `insert into sessions (token_hash, user_id, expires_at)
     select unnest($1::bytea[]), unnest($2::bigint[]), now() + interval '30 days'`,
    [tokens.map(hashToken), users.map(user => user.id)],
  );
  return tokens;
}

/** Disposal deletes the members and their content, which restores the cached database. */
export async function createTemporaryMembers(
  databaseUrl: string,
  memberCount: number,
  role: Role = 'member',
): Promise<TemporaryMembers> {
  const users = await executeSql<{ id: string }>(
    databaseUrl,
    `insert into users (address, role)
     select gen_random_uuid() || '@bench.nightpin.test', $2 from generate_series(1, $1)
     returning id`,
    [memberCount, role],
  );
  return {
    tokens: await createSessions(databaseUrl, users),
    async [Symbol.asyncDispose]() {
      const ids = users.map(user => user.id);
      await executeSql(databaseUrl, 'delete from users where id = any($1)', [ids]);
    },
  };
}
