import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

/**
 * Deletes the earlier exports under `name`, and returns an empty directory for one job. A stalled
 * job that finishes late then cannot replace the file of a newer one.
 */
export function createExportDirectory(name: string): Directory {
  const parent = new Directory(Paths.cache, name);
  if (parent.exists) parent.delete();
  const directory = new Directory(parent, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}
