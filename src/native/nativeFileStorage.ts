import * as fileSystem from '@dr.pogodin/react-native-fs';
import type { FileStorage } from '../services/FileStorage';

function toAbsolutePath(path: string): string {
  return `${fileSystem.DocumentDirectoryPath}/${path}`;
}

export const nativeFileStorage: FileStorage = {
  async readText(path) {
    const filePath = toAbsolutePath(path);
    const exists = await fileSystem.exists(filePath);
    return exists ? fileSystem.readFile(filePath, 'utf8') : null;
  },
  async writeText(path, text) {
    const filePath = toAbsolutePath(path);
    await fileSystem.mkdir(filePath.slice(0, filePath.lastIndexOf('/')));
    await fileSystem.writeFile(filePath, text, 'utf8');
  },
  async remove(path) {
    const filePath = toAbsolutePath(path);
    if (await fileSystem.exists(filePath)) {
      await fileSystem.unlink(filePath);
    }
  },
};
