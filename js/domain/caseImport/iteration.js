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

/** Awaits `onProgress(fraction)` between two passes over `items`, if they are more than one chunk. */
export const yieldBetweenPasses = (items, onProgress, fraction) =>
  items.length > CHUNK_SIZE ? onProgress?.(fraction) : undefined;

/** Returns the `onProgress` of a pass that covers the fractions from `start` to `end` of the whole task. */
export const scaleProgress = (onProgress, start, end) => (fraction) => onProgress?.(start + fraction * (end - start));
