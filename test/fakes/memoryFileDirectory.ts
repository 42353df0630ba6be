export function createMemoryFileDirectory() {
  const files = new Map();

  async function readFile(fileName) {
    if (!files.has(fileName)) throw new Error(`File ${fileName} does not exist`);
    return files.get(fileName);
  }

  return {
    files,
    listFileNames: async () => [...files.keys()],
    readFile,
    async writeFile(fileName, text) {
      files.set(fileName, text);
    },
    async renameFile(fileName, newFileName) {
      if (files.has(newFileName)) throw new Error(`File ${newFileName} exists`);
      files.set(newFileName, await readFile(fileName));
      files.delete(fileName);
    },
    async deleteFile(fileName) {
      files.delete(fileName);
    },
  };
}
