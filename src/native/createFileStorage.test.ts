import { createFileStorage } from './createFileStorage';

/** Rejects as the library does when a file or its directory is missing. */
function setUp() {
  const files = new Map();
  const directories = new Map();
  const assertFound = (isFound) => {
    if (!isFound) {
      throw new Error('ENOENT');
    }
  };
  const storage = createFileStorage({
    DocumentDirectoryPath: '/documents',
    exists: async (path) => files.has(path),
    mkdir: async (path, options) => directories.set(path, options),
    async readFile(path) {
      assertFound(files.has(path));
      return files.get(path);
    },
    async writeFile(path, text) {
      assertFound(directories.has(path.replace(/\/[^/]+$/, '')));
      files.set(path, text);
    },
    unlink: async (path) => assertFound(files.delete(path)),
  });
  return { storage, directories };
}

test('reads what was written in a new directory', async () => {
  const { storage } = setUp();
  await storage.writeText('guide/a.json', '45 °C');
  expect(await storage.readText('guide/a.json')).toBe('45 °C');
});

test('excludes its directories from backups', async () => {
  const { storage, directories } = setUp();
  await storage.writeText('a.json', '');
  expect([...directories]).toEqual([
    ['/documents/downloads', { NSURLIsExcludedFromBackupKey: true }],
  ]);
});

test('reads a removed file as null', async () => {
  const { storage } = setUp();
  await storage.writeText('a.json', '');
  await storage.remove('a.json');
  expect(await storage.readText('a.json')).toBeNull();
});

test('removing a missing file succeeds', async () => {
  await expect(setUp().storage.remove('a.json')).resolves.toBeUndefined();
});
