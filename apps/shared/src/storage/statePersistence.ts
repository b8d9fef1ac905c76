import type { Store } from '@reduxjs/toolkit';
import { createSerialQueue } from '../utils/createSerialQueue';
import {
  STORED_SLICE_SCHEMAS,
  type StoredSliceName,
  type StoredState,
} from './storedState.schemas';
import { type KeyValueStorage, readStoredValue, writeStoredValue } from './versionedStorage';

const SLICE_NAMES = Object.keys(STORED_SLICE_SCHEMAS) as StoredSliceName[];

function getSliceKey(name: StoredSliceName): string {
  return `nightpin/${name}`;
}

/** Leaves out slices that are missing or damaged, so that they start from their defaults. */
export async function readStoredState(storage: KeyValueStorage): Promise<Partial<StoredState>> {
  const entries = await Promise.all(
    SLICE_NAMES.map(async name => [
      name,
      await readStoredValue(storage, getSliceKey(name), STORED_SLICE_SCHEMAS[name]),
    ]),
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

/** Writes each stored slice when it changes. Changes made during a write are saved together after it. */
export function persistState(
  store: Pick<Store<StoredState>, 'getState' | 'subscribe'>,
  storage: KeyValueStorage,
  reportError: (error: unknown) => void,
): void {
  const enqueueWrite = createSerialQueue();
  let writtenState = store.getState();

  async function writeChangedSlices(): Promise<void> {
    const state = store.getState();
    const changedNames = SLICE_NAMES.filter(name => state[name] !== writtenState[name]);
    writtenState = state;
    await Promise.all(
      changedNames.map(name =>
        writeStoredValue(storage, getSliceKey(name), state[name]).catch(reportError),
      ),
    );
  }

  store.subscribe(() => void enqueueWrite(writeChangedSlices));
}
