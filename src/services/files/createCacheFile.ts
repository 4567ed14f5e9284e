import { File, Paths } from 'expo-file-system';

/** An empty file in the cache directory. `name` may contain slashes, as a date does. */
export function createCacheFile(name: string): File {
  const file = new File(Paths.cache, name.replace(/[\\/]/g, '-'));
  file.create({ overwrite: true });
  return file;
}
