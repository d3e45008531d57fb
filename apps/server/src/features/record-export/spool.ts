import { randomUUID } from 'node:crypto';
import { EventEmitter, on } from 'node:events';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PRIVATE_FILE_MODE = 0o600;

type SpoolEvent =
  | { type: 'chunk'; byteCount: number }
  | { type: 'endOfPart' }
  | { type: 'failure'; error: unknown };

/**
 * A queue of texts, called parts, in a temporary file. Its one writer never waits for its one
 * reader, and the reader can start on a part that is still being written.
 */
export class Spool {
  readonly #file: FileHandle;
  readonly #emitter = new EventEmitter();
  // `on` buffers the events that the reader has not requested yet.
  readonly #events = on(this.#emitter, 'event');
  #readOffset = 0;

  constructor(file: FileHandle) {
    this.#file = file;
  }

  async writePart(chunks: AsyncIterable<string> | Iterable<string>): Promise<void> {
    for await (const chunk of chunks) {
      const bytes = Buffer.from(chunk);
      await this.#file.appendFile(bytes);
      this.#emitEvent({ type: 'chunk', byteCount: bytes.length });
    }
    this.#emitEvent({ type: 'endOfPart' });
  }

  /** Makes the reader throw `error` after the chunks that have been written. */
  reportFailure(error: unknown): void {
    this.#emitEvent({ type: 'failure', error });
  }

  async *readPart(): AsyncGenerator<Buffer> {
    for (;;) {
      const [event] = (await this.#events.next()).value as [SpoolEvent];
      if (event.type === 'endOfPart') return;
      if (event.type === 'failure') throw event.error;

      const bytes = Buffer.alloc(event.byteCount);
      await this.#file.read(bytes, { position: this.#readOffset });
      this.#readOffset += bytes.length;
      yield bytes;
    }
  }

  /** Frees the disk space. A `writePart` call in progress rejects at its next chunk. */
  close(): Promise<void> {
    return this.#file.close();
  }

  #emitEvent(event: SpoolEvent): void {
    this.#emitter.emit('event', event);
  }
}

export async function openSpool(): Promise<Spool> {
  const filePath = path.join(tmpdir(), `portal-export-${randomUUID()}`);
  const file = await open(filePath, 'ax+', PRIVATE_FILE_MODE);

  // Without a directory entry, a killed process leaves no health data behind.
  await unlink(filePath);
  return new Spool(file);
}
