import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Returns an 8-bit greyscale PNG of one row of `width` white pixels. */
export function createPng({ width = 1 } = {}): Buffer {
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(1),
    Buffer.from([8, 0, 0, 0, 0]),
  ]);

  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(Buffer.from([0, ...Buffer.alloc(width, 255)]))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
