const AUTOSAVE_DELAY_MS = 500;

type Write = () => Promise<void>;

export interface WriteQueue {
  /** Replaces any pending write for `key`, and restarts the debounce. */
  enqueueRecord(key: string, write: Write): void;
  /** Runs after the record writes of the next flush, if all of them succeed. */
  enqueueIndex(write: Write): void;
  /** Runs every pending write now. Never rejects: a failed write stays pending. */
  flushWrites(): Promise<void>;
}

/** Debounces and serialises writes. `onFlushed` reports whether any write of a flush failed. */
export function createWriteQueue(onFlushed: (hasFailed: boolean) => void): WriteQueue {
  const recordWrites = new Map<string, Write>();
  const indexWrites = new Map<'index', Write>();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let lastFlush = Promise.resolve();

  function flushWrites(): Promise<void> {
    clearTimeout(debounceTimer);
    lastFlush = lastFlush.then(async () => {
      const isSaved = (await runWrites(recordWrites)) && (await runWrites(indexWrites));
      onFlushed(!isSaved);
    });
    return lastFlush;
  }

  function restartDebounce() {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(flushWrites, AUTOSAVE_DELAY_MS);
  }

  return {
    enqueueRecord(key, write) {
      recordWrites.set(key, write);
      restartDebounce();
    },
    enqueueIndex(write) {
      indexWrites.set('index', write);
      restartDebounce();
    },
    flushWrites,
  };
}

/** Continues after a failure, so that a deletion can still free space on a full device. */
async function runWrites<Key>(writes: Map<Key, Write>): Promise<boolean> {
  let isSaved = true;
  for (const [key, write] of writes) {
    try {
      await write();
      // A newer write for the same key may have arrived while this one ran.
      if (writes.get(key) === write) writes.delete(key);
    } catch {
      isSaved = false;
    }
  }
  return isSaved;
}
