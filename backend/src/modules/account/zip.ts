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

  async function fill(): Promise<void> {
    for await (const { name, content, ...options } of entries) {
      zip.addReadStream(content, name, options);
      await finished(addAbortSignal(reader.signal, content));
    }
    zip.end();
  }
  fill().catch(fail);
  return output;
}
