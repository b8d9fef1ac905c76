import { createAction, type Store } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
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

/** Each browser tab keeps its own search. */
const TAB_LOCAL_SLICE_NAMES: StoredSliceName[] = ['filter', 'results'];

/** Replaces slices with what another browser tab has stored. */
export const storedSlicesReloaded = createAction<Partial<StoredState>>('storage/slicesReloaded');

/** Leaves out slices that are missing or damaged, so that they start from their defaults. */
export async function readStoredState(
  storage: KeyValueStorage,
  names = SLICE_NAMES,
): Promise<Partial<StoredState>> {
  const entries = await Promise.all(
    names.map(async name => [
      name,
      await readStoredValue(storage, getSliceKey(name), STORED_SLICE_SCHEMAS[name]),
    ]),
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

interface StatePersistence {
  /** Takes over the value that another tab has written at `key`, which this tab would otherwise overwrite. */
  reloadKey: (key: string) => Promise<void>;
}

/** Writes each stored slice when it changes. Changes made during a write are saved together after it. */
export function persistState(
  store: Pick<Store<StoredState>, 'getState' | 'subscribe' | 'dispatch'>,
  storage: KeyValueStorage,
  reportError: (error: unknown) => void,
): StatePersistence {
  const enqueueWrite = pLimit(1);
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

  return {
    async reloadKey(key) {
      const names = SLICE_NAMES.filter(
        name => getSliceKey(name) === key && !TAB_LOCAL_SLICE_NAMES.includes(name),
      );
      const slices = await readStoredState(storage, names);
      writtenState = { ...writtenState, ...slices };
      store.dispatch(storedSlicesReloaded(slices));
    },
  };
}
