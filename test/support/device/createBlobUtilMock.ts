/** An in-memory react-native-blob-util with the refusals of its iOS code. */
export function createBlobUtilMock() {
  const contentsByPath = new Map<string, string>();
  const directories = new Set<string>();

  async function readFile(path: string) {
    const content = contentsByPath.get(path);
    if (content === undefined) {
      throw new Error(`ENOENT ${path}`);
    }
    return content;
  }

  async function copyFile(sourcePath: string, destinationPath: string) {
    if (contentsByPath.has(destinationPath)) {
      throw new Error(`EEXIST ${destinationPath}`);
    }
    contentsByPath.set(destinationPath, await readFile(sourcePath));
  }

  function listNames(directory: string) {
    return [...contentsByPath.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.slice(directory.length + 1));
  }

  const fs = {
    dirs: { DocumentDir: '/app/Documents', CacheDir: '/app/Caches' },
    readFile,
    cp: copyFile,
    ls: async (directory: string) => listNames(directory),
    isDir: async (path: string) => directories.has(path),
    exists: async (path: string) =>
      contentsByPath.has(path) || directories.has(path),
    async writeFile(path: string, content: string) {
      contentsByPath.set(path, content);
    },
    async mv(sourcePath: string, destinationPath: string) {
      await copyFile(sourcePath, destinationPath);
      contentsByPath.delete(sourcePath);
    },
    async mkdir(path: string) {
      if (directories.has(path)) {
        throw new Error(`EEXIST ${path}`);
      }
      directories.add(path);
    },
    async unlink(path: string) {
      listNames(path).forEach(name => contentsByPath.delete(`${path}/${name}`));
      contentsByPath.delete(path);
      directories.delete(path);
    },
  };

  return { fs, MediaCollection: { copyToMediaStore: async () => '' } };
}
