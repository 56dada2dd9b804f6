import type { QueuedSet, SetUploadResult } from '../../types/liveSession';

const MAX_BATCH_SET_COUNT = 500;

/** A newer revision replaces the queued one and keeps its index. */
export function enqueueSets(
  queue: QueuedSet[],
  changes: QueuedSet[]
): QueuedSet[] {
  if (changes.length === 0) return queue;
  const items = [...queue, ...changes];
  return [...new Map(items.map((item) => [item.set.id, item])).values()];
}

export function selectBatch(queue: QueuedSet[]): QueuedSet[] {
  return queue
    .filter(({ rejectionCode }) => rejectionCode === null)
    .slice(0, MAX_BATCH_SET_COUNT);
}

/**
 * Removes the sets that `results` acknowledges and marks the rejected ones. A
 * set that was revised while `batch` was in flight stays queued.
 */
export function applyUploadResults(
  queue: QueuedSet[],
  batch: QueuedSet[],
  results: SetUploadResult[]
): QueuedSet[] {
  const sentRevisions = new Map(batch.map(({ set }) => [set.id, set.revision]));
  const resultsById = new Map(results.map((result) => [result.id, result]));
  return queue.flatMap((item) => {
    const result = resultsById.get(item.set.id);
    if (!result || sentRevisions.get(item.set.id) !== item.set.revision) {
      return [item];
    }
    // A rejected deletion leaves nothing for the user to fix.
    if (result.status !== 'rejected' || item.isDeleted) return [];
    return [{ ...item, rejectionCode: result.code ?? 'invalid_set' }];
  });
}
