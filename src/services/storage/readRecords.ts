import type { DecodeFailure, DecodeResult } from '@/domain/formats/decodeVersioned';
import { parseJson } from '@/domain/json';
import type { KeyValueStore } from '../services';

export type ReadFailure = DecodeFailure | 'readFailed';

export type ReadResult<Value> =
  { ok: true; value: Value } | { ok: false; reason: ReadFailure | 'missing' };

type Decoder<Value> = (value: unknown) => DecodeResult<Value>;

/** Never rejects. */
export function readRecord<Value>(
  store: KeyValueStore,
  key: string,
  decodeValue: Decoder<Value>,
): Promise<ReadResult<Value>> {
  return store.get(key).then(
    (json) => decodeRecord(json, decodeValue),
    () => ({ ok: false, reason: 'readFailed' }),
  );
}

/** Returns the result for each of `keys`. Never rejects. */
export async function readRecords<Value>(
  store: KeyValueStore,
  keys: string[],
  decodeValue: Decoder<Value>,
): Promise<Map<string, ReadResult<Value>>> {
  if (keys.length === 0) return new Map();
  try {
    const entries = await store.multiGet(keys);
    return new Map(entries.map(([key, json]) => [key, decodeRecord(json, decodeValue)]));
  } catch {
    // One unreadable value rejects the whole `multiGet`.
    const readEntry = async (key: string) =>
      [key, await readRecord(store, key, decodeValue)] as const;
    return new Map(await Promise.all(keys.map(readEntry)));
  }
}

function decodeRecord<Value>(json: string | null, decodeValue: Decoder<Value>): ReadResult<Value> {
  return json === null ? { ok: false, reason: 'missing' } : decodeValue(parseJson(json));
}
