import { withTimeout } from '@/lib/withTimeout';
import { INDEX_KEY } from './storageKeys';

const AUTOSAVE_DELAY_MS = 500;
const WRITE_TIMEOUT_MS = 5000;

type Write = () => Promise<void>;

export interface WriteQueue {
  /** Replaces any pending write for `key`, and restarts the debounce. */
  enqueueWrite(key: string, write: Write): void;
  /** Runs every pending write now. Never rejects: a failed or stalled write stays pending. */
  flushWrites(): Promise<void>;
}

/** Debounces and serialises writes. The index is written last, if every other write succeeded. */
export function createWriteQueue(reportStatus: (hasFailed: boolean) => void): WriteQueue {
  const latestWrites = new Map<string, Write>();
  const pendingKeys = new Set<string>();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let lastFlush = Promise.resolve();

  function markPending(key: string) {
    pendingKeys.add(key);
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(flushWrites, AUTOSAVE_DELAY_MS);
  }

  function enqueueWrite(key: string, write: Write) {
    latestWrites.set(key, write);
    markPending(key);
  }

  async function runWrite(key: string): Promise<boolean> {
    const write = latestWrites.get(key);
    if (!write) return true;
    pendingKeys.delete(key);
    const attempt = write();
    try {
      await withTimeout(attempt, WRITE_TIMEOUT_MS);
      return true;
    } catch {
      pendingKeys.add(key);
      reportStatus(true);
      // A stalled write can still complete, after a later write for the same key.
      attempt.then(
        () => (latestWrites.get(key) === write ? confirmLateWrite(key) : markPending(key)),
        () => {},
      );
      return false;
    }
  }

  function confirmLateWrite(key: string) {
    pendingKeys.delete(key);
    flushWrites();
  }

  /** Continues after a failure, so that a deletion can still free space on a full device. */
  async function runPendingWrites() {
    let isSaved = true;
    for (const key of [...pendingKeys]) {
      if (key !== INDEX_KEY && !(await runWrite(key))) isSaved = false;
    }
    const isOnlyIndexPending = pendingKeys.size === 1 && pendingKeys.has(INDEX_KEY);
    if (isOnlyIndexPending) isSaved = await runWrite(INDEX_KEY);
    reportStatus(!isSaved);
  }

  function flushWrites(): Promise<void> {
    clearTimeout(debounceTimer);
    lastFlush = lastFlush.then(runPendingWrites);
    return lastFlush;
  }

  return { enqueueWrite, flushWrites };
}
