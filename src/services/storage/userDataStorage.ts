// The device storage format of the user's data: one versioned JSON value per slice.
import type {KeyValueStorage} from '../../platform/types';
import {PERSISTED_SLICE_NAMES, type PersistedSliceName, type RootState} from '../../store';
import {readChunkedValue, writeChunkedValues} from './chunkedStorage';

// A change to any persisted state's shape needs a new version, and a migration in `parseSlice`.
const SCHEMA_VERSION = 1;

function parseSlice(name: PersistedSliceName, json: string): object {
  const {schemaVersion, state}: {schemaVersion: unknown; state: unknown} = JSON.parse(json);
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new Error(`schemaVersion of ${name} is ${schemaVersion}, expected ${SCHEMA_VERSION}`);
  }
  if (typeof state !== 'object' || state === null) {
    throw new Error(`state of ${name} is not an object`);
  }
  return state;
}

/** Rejects when any slice is unreadable, so that the caller never writes over it. */
export async function loadUserData(storage: KeyValueStorage): Promise<Partial<RootState>> {
  const entries = await Promise.all(
    PERSISTED_SLICE_NAMES.map(async name => {
      const json = await readChunkedValue(storage, name);
      return json === null ? [] : [[name, parseSlice(name, json)]];
    }),
  );
  return Object.fromEntries(entries.flat());
}

export function saveUserData(
  storage: KeyValueStorage,
  state: RootState,
  sliceNames: PersistedSliceName[] = PERSISTED_SLICE_NAMES,
): Promise<void> {
  const entries = sliceNames.map(name => [
    name,
    JSON.stringify({schemaVersion: SCHEMA_VERSION, state: state[name]}),
  ]);
  return writeChunkedValues(storage, Object.fromEntries(entries));
}
