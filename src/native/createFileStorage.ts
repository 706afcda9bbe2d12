import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type { FileStorage } from '../services/FileStorage';

type FileSystemLibrary = Pick<
  typeof FileSystem,
  | 'DocumentDirectoryPath'
  | 'exists'
  | 'mkdir'
  | 'readFile'
  | 'unlink'
  | 'writeFile'
>;

export function createFileStorage(fileSystem: FileSystemLibrary): FileStorage {
  // Unlike the caches directory, this one is never emptied by the system.
  const getAbsolutePath = (path: string): string =>
    `${fileSystem.DocumentDirectoryPath}/downloads/${path}`;

  return {
    async readText(path) {
      const filePath = getAbsolutePath(path);
      const exists = await fileSystem.exists(filePath);
      return exists ? fileSystem.readFile(filePath, 'utf8') : null;
    },
    async writeText(path, text) {
      const filePath = getAbsolutePath(path);
      // mkdir creates missing parents and accepts an existing directory. Apple
      // requires content that can be downloaded again to stay out of backups.
      await fileSystem.mkdir(filePath.slice(0, filePath.lastIndexOf('/')), {
        NSURLIsExcludedFromBackupKey: true,
      });
      await fileSystem.writeFile(filePath, text, 'utf8');
    },
    async remove(path) {
      const filePath = getAbsolutePath(path);
      // unlink rejects when the file is missing.
      if (await fileSystem.exists(filePath)) {
        await fileSystem.unlink(filePath);
      }
    },
  };
}
