import { addAbortSignal, PassThrough, type Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { ZipFile } from "yazl";

export interface ZipEntry {
  name: string;
  content: Readable;
  compress: boolean;
  mtime?: Date;
}

/** Takes each entry only once the one before has been read, so a slow reader holds no memory. */
export function streamZip(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const fail = (error: Error): void => void output.destroy(error);
  const reader = new AbortController();
  output.once("close", () => reader.abort());
  zip.on("error", fail);

  // yazl keeps what it is given until the end, so it gets this one function and not every stream.
  let current: Readable;
  const lendCurrent = (take: (error: null, content: Readable) => void): void => take(null, current);

  async function fill(): Promise<void> {
    for await (const { name, content, ...options } of entries) {
      current = content;
      zip.addReadStreamLazy(name, options, lendCurrent);
      await finished(addAbortSignal(reader.signal, content));
    }
    zip.end();
  }
  fill().catch(fail);
  return output;
}
