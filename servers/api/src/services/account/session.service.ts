import { addMilliseconds, ApiError, HOUR_MS, type Session } from '@nightpin/core';
import type { Database } from '../../db/database';
import {
  deleteSession,
  extendSession,
  findSession,
  insertSession,
} from '../../db/repositories/account/session.repository';
import { claimCodeAttempt, deleteCode } from '../../db/repositories/account/signInCode.repository';
import { deleteSuspendedAddress } from '../../db/repositories/account/suspendedAddress.repository';
import {
  findOrCreateUser,
  updateUser,
  type UserRow,
} from '../../db/repositories/account/user.repository';
import type { Dependencies } from '../../dependencies';
import { MAX_CODE_ATTEMPTS, SESSION_IDLE_TIMEOUT_MS } from './accountLimits';
import { type AddressFields, parseAddress } from './address';
import { generateToken, hashAddress, hashCode, hashToken } from './credentials';
import { mapUser } from './user.mapper';
import type { Viewer } from './viewer';

export interface SessionService {
  createSession: (fields: AddressFields & { code: string }) => Promise<Session>;
  /** Returns null for an unknown or expired token, and extends the session of a valid one. */
  authenticateToken: (token: string) => Promise<Viewer | null>;
  endSession: (token: string) => Promise<void>;
}

/** A shorter extension is skipped, so that most requests cause no write. */
const MIN_EXTENSION_MS = HOUR_MS;

function createInvalidCodeError(): ApiError {
  return new ApiError(
    'invalid_input',
    'That code is wrong or has expired. Check it or ask for a new one.',
  );
}

/** A new account takes over the suspension of a deleted one with the same address. */
async function findOrCreateAccount(db: Database, address: string, now: Date): Promise<UserRow> {
  const user = await findOrCreateUser(db, address, now);
  const wasSuspended = await deleteSuspendedAddress(db, hashAddress(address), now);
  return wasSuspended ? updateUser(db, user.id, { suspendedAt: now }) : user;
}

export function createSessionService({
  db,
  pool,
  clock,
}: Pick<Dependencies, 'db' | 'pool' | 'clock'>): SessionService {
  return {
    async createSession({ code, ...fields }) {
      const address = parseAddress(fields).value;
      const now = clock.getNow();
      const isAllowed = await claimCodeAttempt(db, {
        address,
        maxAttempts: MAX_CODE_ATTEMPTS,
        now,
      });
      if (!isAllowed) throw createInvalidCodeError();
      const codeHash = await hashCode(code.replace(/\s/g, ''), address);

      return db.transaction().execute(async transaction => {
        if (!(await deleteCode(transaction, address, codeHash))) throw createInvalidCodeError();
        const user = await findOrCreateAccount(transaction, address, now);
        const token = generateToken();
        await insertSession(transaction, {
          tokenHash: hashToken(token),
          userId: user.id,
          expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS),
        });
        return { token, user: mapUser(user) };
      });
    },

    async authenticateToken(token) {
      const tokenHash = hashToken(token);
      const session = await findSession(pool, tokenHash);
      const now = clock.getNow();
      if (!session || session.expiresAt <= now) return null;

      const expiresAt = addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
      if (expiresAt >= addMilliseconds(session.expiresAt, MIN_EXTENSION_MS)) {
        await extendSession(db, tokenHash, expiresAt);
      }
      return { id: session.userId, role: session.role };
    },

    endSession: token => deleteSession(db, hashToken(token)),
  };
}
