import { setTimeout } from 'node:timers/promises';
import { ApiError, type ServiceInfo } from '@nightpin/core';
import { listSourceCredits, pingDatabase } from '../db/repositories/status.repository';
import type { Dependencies } from '../dependencies';

export interface StatusService {
  /** Rejects unless the database answers promptly. */
  checkReadiness: () => Promise<void>;
  getServiceInfo: () => Promise<ServiceInfo>;
}

const READINESS_TIMEOUT_MS = 3_000;

async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(READINESS_TIMEOUT_MS, undefined, { ref: false });
  throw new ApiError('unavailable', 'Nightpin is not ready.');
}

/** Returns the address in a sender such as `Nightpin <hello@nightpin.example>`. */
function extractEmailAddress(sender: string): string {
  return /<(.+)>$/.exec(sender)?.[1] ?? sender;
}

export function createStatusService({
  db,
  settings,
  smsSender,
}: Pick<Dependencies, 'db' | 'settings' | 'smsSender'>): StatusService {
  return {
    checkReadiness: () => Promise.race([pingDatabase(db), rejectAfterTimeout()]),
    async getServiceInfo() {
      return {
        signInChannels: smsSender ? ['email', 'phone'] : ['email'],
        contactEmail: settings.CONTACT_EMAIL ?? extractEmailAddress(settings.MAIL_FROM),
        credits: await listSourceCredits(db),
      };
    },
  };
}
