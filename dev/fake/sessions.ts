import type { MemberRecord } from '../world/community/community.types';
import { addDays } from '../world/time';
import type { Store } from './store';

const IDLE_TIMEOUT_DAYS = 30;

export function startSession(store: Store, userId: string, now: Date): string {
  const token = `fake-${Math.random().toString(36).slice(2)}`;
  store.sessions.set(token, { userId, expiresAt: addDays(now, IDLE_TIMEOUT_DAYS) });
  return token;
}

/** Returns null for an unknown or expired token, and extends the session of a valid one. */
export function authenticateToken(
  store: Store,
  token: string | null,
  now: Date,
): MemberRecord | null {
  const session = token === null ? undefined : store.sessions.get(token);
  if (!session || session.expiresAt <= now) return null;
  session.expiresAt = addDays(now, IDLE_TIMEOUT_DAYS);
  return store.members.find(member => member.id === session.userId) ?? null;
}
