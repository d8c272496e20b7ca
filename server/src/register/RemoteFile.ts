import { Readable } from 'node:stream';

import { RandomAccessReader } from 'yauzl';

import { fetchFromRegister } from './fetchFromRegister.ts';

/** yauzl reads a zip's directory in pieces of a few bytes, two for each of over 400 members. */
const MIN_BYTES_PER_REQUEST = 64 * 1024;
/** A dropped connection loses at most this many bytes. */
const MAX_BYTES_PER_REQUEST = 2 * 1024 * 1024;

/** This reader lets yauzl read parts of a file on a web server by range requests. */
export class RemoteFile extends RandomAccessReader {
  readonly size: number;
  readonly #url: string;
  #block: { start: number; bytes: Buffer } = { start: 0, bytes: Buffer.alloc(0) };

  static async open(url: string): Promise<RemoteFile> {
    const { headers } = await fetchFromRegister(url, '0-0');

    const size = Number(headers.get('content-range')?.split('/')[1]);
    if (!Number.isInteger(size)) throw new Error(`${url} does not say how large it is.`);

    return new RemoteFile(url, size);
  }

  private constructor(url: string, size: number) {
    super();
    this.#url = url;
    this.size = size;
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(this.#readRange(start, end), { objectMode: false });
  }

  async *#readRange(start: number, end: number): AsyncGenerator<Buffer> {
    if (end > this.size) throw new Error('unexpected end of file');

    let position = start;
    while (position < end) {
      if (!this.#blockHolds(position)) await this.#fetchBlock(position, end - position);

      const piece = this.#block.bytes.subarray(
        position - this.#block.start,
        end - this.#block.start,
      );
      position += piece.length;
      yield piece;
    }
  }

  #blockHolds(position: number): boolean {
    return position >= this.#block.start && position < this.#block.start + this.#block.bytes.length;
  }

  async #fetchBlock(start: number, wanted: number): Promise<void> {
    const length = Math.min(
      Math.max(wanted, MIN_BYTES_PER_REQUEST),
      MAX_BYTES_PER_REQUEST,
      this.size - start,
    );

    const { body } = await fetchFromRegister(this.#url, `${start}-${start + length - 1}`);
    if (body.length !== length) {
      throw new Error(`${this.#url} sent ${body.length} bytes instead of ${length}.`);
    }

    this.#block = { start, bytes: body };
  }
}
