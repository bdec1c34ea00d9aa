import {indexCatalogue, type Catalogue} from '../../domain/catalogue';
import type {KeyValueStorage} from '../../platform/types';
import {readChunkedValue, writeChunkedValues} from '../storage/chunkedStorage';

const SNAPSHOT_KEY = 'snapshot';
const REFRESHED_AT_KEY = 'refreshedAt';
// Raise it when the app starts to read a new field: a delta does not resend unchanged records.
const CACHE_VERSION = 1;

export interface CachedCatalogue {
  catalogue: Catalogue;
  /** When the server last confirmed the catalogue, as an ISO timestamp. */
  refreshedAt: string;
}

/** Returns null when the cache is absent, outdated or damaged; a full download then replaces it. */
export async function loadCatalogueCache(
  storage: KeyValueStorage,
): Promise<CachedCatalogue | null> {
  try {
    const json = await readChunkedValue(storage, SNAPSHOT_KEY);
    const refreshedAt = await readChunkedValue(storage, REFRESHED_AT_KEY);
    if (json === null || refreshedAt === null) {
      return null;
    }
    const {cacheVersion, snapshot} = JSON.parse(json);
    return cacheVersion === CACHE_VERSION
      ? {catalogue: indexCatalogue(snapshot), refreshedAt}
      : null;
  } catch {
    return null;
  }
}

/** One character outside ASCII makes the engine hold the whole text at two bytes per character. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Stores the records with their cursor. With a null `catalogue`, only the time is updated. */
export function saveCatalogueCache(
  storage: KeyValueStorage,
  catalogue: Catalogue | null,
  refreshedAt: string,
): Promise<void> {
  const textByKey: Record<string, string> = {[REFRESHED_AT_KEY]: refreshedAt};
  if (catalogue !== null) {
    const snapshot = {...catalogue, recordsById: undefined};
    textByKey[SNAPSHOT_KEY] = escapeNonAscii(
      JSON.stringify({cacheVersion: CACHE_VERSION, snapshot}),
    );
  }
  return writeChunkedValues(storage, textByKey);
}
