import { buffer as readBuffer } from 'node:stream/consumers';
import { MAX_UNPACKED_BYTES } from '@hoverbook/core/import/limits';
import { importRefusals } from '@hoverbook/core/import/refusals';
import yauzl from 'yauzl';

export type Archive = Map<string, Buffer>;

/** Checks the declared sizes before inflating. yauzl aborts an entry that exceeds its own. */
export async function readArchive(bytes: Buffer): Promise<Archive> {
  const zipFile = await yauzl.fromBufferPromise(bytes);
  const entries: yauzl.Entry[] = [];
  let unpackedByteCount = 0;
  for await (const entry of zipFile.eachEntry()) {
    unpackedByteCount += entry.uncompressedSize;
    if (unpackedByteCount > MAX_UNPACKED_BYTES) throw importRefusals.tooManyUnpackedBytes();
    entries.push(entry);
  }

  const archive: Archive = new Map();
  for (const entry of entries) {
    archive.set(entry.fileName, await readBuffer(await zipFile.openReadStreamPromise(entry)));
  }
  return archive;
}
