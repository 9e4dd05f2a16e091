import {splitIntoChunks} from '../collections';

const CHUNK_SIZE = 500;

/** Like `items.map(mapItem)`, and awaits `onProgress(fraction)` between chunks, which lets the caller render. */
export async function mapInChunks(items, mapItem, onProgress) {
  const results = [];
  for (const chunk of splitIntoChunks(items, CHUNK_SIZE)) {
    if (results.length > 0) {
      await onProgress?.(results.length / items.length);
    }
    results.push(...chunk.map((item) => mapItem(item)));
  }
  return results;
}
