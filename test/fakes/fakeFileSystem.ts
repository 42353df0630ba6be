const DIRECTORIES_BY_OS = {
  android: { DocumentDirectoryPath: '/app/files', CachesDirectoryPath: '/app/cache' },
  ios: {
    DocumentDirectoryPath: '/app/Documents',
    LibraryDirectoryPath: '/app/Library',
    CachesDirectoryPath: '/app/Library/Caches',
  },
};

/** Stands in for react-native-fs. `files` maps each path to a Buffer. */
export function createFakeFileSystem(os) {
  const files = new Map();
  const listPaths = (path) => [...files.keys()].filter((key) => key === path || key.startsWith(`${path}/`));

  return {
    ...DIRECTORIES_BY_OS[os],
    files,
    mkdir: jest.fn(async () => undefined),
    exists: async (path) => files.has(path),
    stat: async (path) => ({ size: files.get(path).length }),
    readdir: async (path) => listPaths(path).map((key) => key.slice(path.length + 1)),
    readFile: jest.fn(async (path, encoding) => files.get(path).toString(encoding)),
    async writeFile(path, content, encoding) {
      files.set(path, Buffer.from(content, encoding));
    },
    async moveFile(path, newPath) {
      if (!files.has(path)) throw new Error(`ENOENT: ${path}`);
      files.set(newPath, files.get(path));
      files.delete(path);
    },
    unlink: async (path) => listPaths(path).forEach((key) => files.delete(key)),
  };
}
