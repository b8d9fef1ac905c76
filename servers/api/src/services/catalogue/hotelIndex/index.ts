import { type BBox, fitAreaAround, type Position } from '@nightpin/core';
import {
  listRatingChanges,
  readCatalogueState,
} from '../../../db/repositories/catalogue/catalogueChange.repository';
import { readCatalogue } from '../../../db/repositories/catalogue/catalogueReader.repository';
import type { Dependencies } from '../../../dependencies';
import { getRateDate } from '../rateDate';
import { countRows } from './boxQuery';
import { startPolling } from './polling';
import { applyRatingChanges, type CatalogueSnapshot, loadSnapshot } from './snapshot';

const REFRESH_INTERVAL_MS = 1_000;

/** This process's read cache of the catalogue. */
export interface HotelIndex {
  /** A reload replaces the snapshot, so a request keeps the one that it got first. */
  getSnapshot: () => CatalogueSnapshot;
  countHotels: (bbox: BBox) => number;
  /** The largest box around `centre`, up to `maxRadiusMetres`, that holds at most 500 hotels. */
  fitAreaAround: (centre: Position, maxRadiusMetres: number, aspect?: number) => BBox;
  /** The catalogue version that is loaded. */
  getVersion: () => number;
  /** Applies catalogue, date and rating changes now. A timer also calls it. */
  refresh: () => Promise<void>;
  close: () => Promise<void>;
}

export async function createHotelIndex({
  pool,
  clock,
  logger,
  cataloguePhotoFetcher,
}: Pick<Dependencies, 'pool' | 'clock' | 'logger' | 'cataloguePhotoFetcher'>): Promise<HotelIndex> {
  function loadCurrentSnapshot(signal?: AbortSignal): Promise<CatalogueSnapshot> {
    const rateDate = getRateDate(clock.getNow());
    return readCatalogue(
      pool,
      reader => loadSnapshot(reader, rateDate, cataloguePhotoFetcher),
      signal,
    );
  }

  let snapshot = await loadCurrentSnapshot();

  async function applyChanges(signal: AbortSignal): Promise<void> {
    const state = await readCatalogueState(pool);
    const isSnapshotCurrent =
      state.version === snapshot.state.version && getRateDate(clock.getNow()) === snapshot.rateDate;
    if (isSnapshotCurrent) {
      await applyRatingChanges(snapshot, await listRatingChanges(pool, snapshot.state, state));
      snapshot.state = state;
    } else {
      logger.info('reloading the catalogue');
      snapshot = await loadCurrentSnapshot(signal);
      const { version } = snapshot.state;
      logger.info({ version, hotelCount: snapshot.table.rowCount }, 'catalogue reloaded');
    }
  }

  const poller = startPolling(applyChanges, REFRESH_INTERVAL_MS, error =>
    logger.error({ err: error }, 'catalogue refresh failed; serving the loaded version'),
  );
  const countHotels = (bbox: BBox): number => countRows(snapshot, bbox);

  return {
    getSnapshot: () => snapshot,
    countHotels,
    fitAreaAround: (centre, maxRadiusMetres, aspect) =>
      fitAreaAround(countHotels, centre, maxRadiusMetres, aspect),
    getVersion: () => snapshot.state.version,
    refresh: poller.runNow,
    close: poller.stop,
  };
}
