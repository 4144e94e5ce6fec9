// Random access to a ZIP file through its central directory (PKWARE APPNOTE 4.3). fflate's `Unzip` does not fit:
// it verifies no checksum, and ends a streamed entry at the first bytes of its content that resemble a header.
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import type { PickedDocument } from '@/services/documentPicker';

import { assertWithinLimit, BackupError, MAX_PART_BYTES } from './format';

export interface ZipEntry {
  name: string;
  method: number;
  checksum: number;
  packedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

const LOCAL_HEADER_BYTES = 30;
const CENTRAL_HEADER_BYTES = 46;
const END_RECORD_BYTES = 22;
const END_RECORD_SIGNATURE = 0x06054b50;
const MAX_COMMENT_BYTES = 0xffff;
const DEFLATE_METHOD = 8;

/** Deflate expands at most 1,032 times, so one chunk yields about 4 MB at most. */
const INFLATE_CHUNK_BYTES = 4096;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readRange(file: PickedDocument, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > file.byteCount)
    throw new BackupError('damaged', `Range ${offset}+${length} exceeds the file's ${file.byteCount} bytes`);
  if (length === 0) return new Uint8Array();
  const bytes = await file.readRange(offset, length).catch(() => null);
  if (bytes?.length !== length)
    throw new BackupError('unreadable', `Reading range ${offset}+${length} failed`);
  return bytes;
}

/** Needs only the start of the file, so it identifies a truncated one. */
export async function hasFirstEntry(file: PickedDocument, asciiName: string): Promise<boolean> {
  if (file.byteCount < LOCAL_HEADER_BYTES + asciiName.length) return false;
  return strFromU8(await readRange(file, LOCAL_HEADER_BYTES, asciiName.length)) === asciiName;
}

async function readCentralDirectory(file: PickedDocument): Promise<Uint8Array> {
  const tailLength = Math.min(file.byteCount, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tail = createView(await readRange(file, file.byteCount - tailLength, tailLength));
  for (let offset = tailLength - END_RECORD_BYTES; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) continue;
    const length = tail.getUint32(offset + 12, true);
    if (length <= MAX_PART_BYTES) return readRange(file, tail.getUint32(offset + 16, true), length);
  }
  throw new BackupError('damaged', 'The file has no valid end-of-central-directory record');
}

export async function readZipEntries(file: PickedDocument): Promise<Map<string, ZipEntry>> {
  const bytes = await readCentralDirectory(file);
  const view = createView(bytes);
  const entries = new Map<string, ZipEntry>();
  for (let offset = 0; offset + CENTRAL_HEADER_BYTES <= bytes.length;) {
    const nameOffset = offset + CENTRAL_HEADER_BYTES;
    const nameEnd = nameOffset + view.getUint16(offset + 28, true);
    const name = strFromU8(bytes.subarray(nameOffset, nameEnd));
    entries.set(name, {
      name,
      method: view.getUint16(offset + 10, true),
      checksum: view.getUint32(offset + 16, true),
      packedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    // The extra field and the comment follow the name.
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Stops as soon as the output exceeds the declared size. */
function inflateEntry(entry: ZipEntry, packedBytes: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(entry.byteCount);
  let outputLength = 0;
  const inflate = new Inflate((chunk) => {
    bytes.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  try {
    for (let offset = 0; offset < packedBytes.length; offset += INFLATE_CHUNK_BYTES) {
      const end = offset + INFLATE_CHUNK_BYTES;
      inflate.push(packedBytes.subarray(offset, end), end >= packedBytes.length);
    }
  } catch {
    throw new BackupError('damaged', `${entry.name} does not inflate to ${entry.byteCount} bytes`);
  }
  return bytes;
}

/** fflate exposes its CRC-32 only as a property of an entry. */
function computeChecksum(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** Returns the entry's content, verified against its size and its CRC-32. */
export async function readZipEntry(file: PickedDocument, entry: ZipEntry): Promise<Uint8Array> {
  const { name, byteCount, packedByteCount, headerOffset } = entry;
  assertWithinLimit(`The byte count of ${name}`, Math.max(byteCount, packedByteCount), MAX_PART_BYTES);
  const header = createView(await readRange(file, headerOffset, LOCAL_HEADER_BYTES));
  const headerLength = LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  const packedBytes = await readRange(file, headerOffset + headerLength, packedByteCount);
  const bytes = entry.method === DEFLATE_METHOD ? inflateEntry(entry, packedBytes) : packedBytes;
  if (bytes.length !== byteCount || computeChecksum(bytes) !== entry.checksum)
    throw new BackupError('damaged', `${name} does not match its size or its CRC-32`);
  return bytes;
}
