import { deleteExpiredRows } from '../../db/repositories/account/expiry.repository';
import { listExpiredFileIds } from '../../db/repositories/community/detachedFile.repository';
import type { Dependencies } from '../../dependencies';
import type { ImageStorage } from '../images/imageStorage.service';

export interface CleanupService {
  /** Deletes expired codes, sessions, quota usages and detached files. Processes may run it at once. */
  deleteExpiredData: () => Promise<void>;
}

export function createCleanupService({
  db,
  clock,
  imageStorage,
}: Pick<Dependencies, 'db' | 'clock'> & { imageStorage: ImageStorage }): CleanupService {
  return {
    async deleteExpiredData() {
      const now = clock.getNow();
      await deleteExpiredRows(db, now);
      await imageStorage.deleteDetachedFiles(await listExpiredFileIds(db, now));
    },
  };
}
