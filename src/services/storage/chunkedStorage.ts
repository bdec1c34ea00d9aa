// Stores a value as `key` (the chunk count) and `key/0`, `key/1`, ... (its text).
// Android writes a value above 2 MB without an error, and then cannot read it.
import type {KeyValueStorage} from '../../platform/types';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a chunk under 500 KB.
const CHUNK_LENGTH = 160_000;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if ((text.codePointAt(endIndex - 1) ?? 0) > 0xffff) {
      endIndex += 1;
    }
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

async function readChunkKeys(storage: KeyValueStorage, key: string): Promise<string[] | null> {
  const chunkCount = (await storage.getMany([key]))[key] ?? null;
  return chunkCount === null
    ? null
    : Array.from({length: Number(chunkCount)}, (_, index) => `${key}/${index}`);
}

/** Returns null when `key` was never written; rejects when a chunk is missing. */
export async function readChunkedValue(
  storage: KeyValueStorage,
  key: string,
): Promise<string | null> {
  const chunkKeys = await readChunkKeys(storage, key);
  if (chunkKeys === null) {
    return null;
  }
  const chunks = await storage.getMany(chunkKeys);
  const missingKey = chunkKeys.find(chunkKey => !chunks[chunkKey]);
  if (missingKey !== undefined) {
    throw new Error(`Storage key ${missingKey} is missing`);
  }
  return chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
}

/** Writes all of `textByKey` atomically. Calls for one key must not overlap. */
export async function writeChunkedValues(
  storage: KeyValueStorage,
  textByKey: Record<string, string>,
): Promise<void> {
  const entries: Record<string, string> = {};
  for (const [key, text] of Object.entries(textByKey)) {
    const chunks = splitIntoChunks(text);
    entries[key] = String(chunks.length);
    chunks.forEach((chunk, index) => {
      entries[`${key}/${index}`] = chunk;
    });
  }
  await storage.setMany(entries);

  const writtenKeys = Object.keys(textByKey);
  const surplusKeys = (await storage.getAllKeys()).filter(
    storedKey =>
      !(storedKey in entries) && writtenKeys.some(key => storedKey.startsWith(`${key}/`)),
  );
  if (surplusKeys.length > 0) {
    await storage.removeMany(surplusKeys);
  }
}
