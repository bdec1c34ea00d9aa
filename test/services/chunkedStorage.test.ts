import {readChunkedValue, writeChunkedValues} from '../../src/services/storage/chunkedStorage';
import {InMemoryStorage} from '../fakes/InMemoryStorage';

it.each([
  ['a 3 MB value', 'x'.repeat(3_000_000)],
  ['emoji that straddle a chunk boundary', `x${'🎓'.repeat(200_000)}`],
  ['an empty string', ''],
])('reads back %s', async (_description, text) => {
  const storage = new InMemoryStorage();

  await writeChunkedValues(storage, {value: text});

  expect(await readChunkedValue(storage, 'value')).toBe(text);
});

it('keeps each chunk under 500 KB', async () => {
  const storage = new InMemoryStorage();

  await writeChunkedValues(storage, {value: '€'.repeat(1_000_000)});

  const chunkSizes = [...storage.values.values()].map(chunk => Buffer.byteLength(chunk));
  expect(Math.max(...chunkSizes)).toBeLessThan(500_000);
});

it('returns null for a key that was never written', async () => {
  expect(await readChunkedValue(new InMemoryStorage(), 'value')).toBeNull();
});

it('removes the surplus chunks of a value that shrank', async () => {
  const storage = new InMemoryStorage();
  await writeChunkedValues(storage, {value: 'x'.repeat(500_000)});

  await writeChunkedValues(storage, {value: 'short'});

  expect(await storage.getAllKeys()).toEqual(['value', 'value/0']);
});

it('rejects a value with a missing chunk', async () => {
  const storage = new InMemoryStorage();
  await writeChunkedValues(storage, {value: 'x'.repeat(500_000)});
  storage.values.delete('value/1');

  await expect(readChunkedValue(storage, 'value')).rejects.toThrow('value/1');
});
