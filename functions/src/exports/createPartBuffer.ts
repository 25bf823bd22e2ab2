/** Covers the two ZIP headers of an entry, each of which repeats its path. */
const ENTRY_OVERHEAD_BYTES = 1024;

/** File contents by path. */
export type PartEntries = Record<string, Buffer>;

export type PartBuffer = ReturnType<typeof createPartBuffer>;

/** Collects content, and passes it to `saveEntries` before it would exceed `maxBytes`. */
export function createPartBuffer(
  maxBytes: number,
  saveEntries: (entries: PartEntries) => Promise<void>,
) {
  const chunksByPath = new Map<string, Buffer[]>();
  let byteCount = 0;

  async function flush(): Promise<void> {
    if (chunksByPath.size === 0) {
      return;
    }
    const entries = Object.fromEntries(
      [...chunksByPath].map(([path, chunks]) => [path, Buffer.concat(chunks)]),
    );
    chunksByPath.clear();
    byteCount = 0;
    await saveEntries(entries);
  }

  /** `content` is never split. `header` starts the file at `path` in every part. */
  async function append(path: string, content: string | Buffer, header = '') {
    const bytes = typeof content === 'string' ? Buffer.from(content) : content;
    const getAddedBytes = () =>
      bytes.length +
      (chunksByPath.has(path)
        ? 0
        : Buffer.byteLength(header) + ENTRY_OVERHEAD_BYTES);
    if (byteCount + getAddedBytes() > maxBytes) {
      await flush();
    }
    byteCount += getAddedBytes();
    const chunks = chunksByPath.get(path) ?? [Buffer.from(header)];
    chunks.push(bytes);
    chunksByPath.set(path, chunks);
  }

  return { append, flush };
}
