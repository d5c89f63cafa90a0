/** Gives the bytes at a position, or fewer where the file ends. */
export type ByteReader = (position: number, length: number) => Buffer;

export interface WavLayout {
  isBigEndian: boolean;
  /** 1 for integer samples, 3 for floats. */
  encoding: number;
  channels: number;
  sampleRate: number;
  bytesPerFrame: number;
  dataStart: number;
  /** What the header claims, which can be wrong. */
  dataBytes: number;
}

const CHUNK_HEAD_BYTES = 8;
const EXTENSIBLE = 0xfffe;
/** Real files have a dozen. This bounds the work on one that is all zeros. */
const MOST_CHUNKS = 100;

/** Reads a WAV's header. Null if it is no WAV, or ends before its samples begin. */
export function readWavLayout(read: ByteReader): WavLayout | null {
  const magic = /^(RIFF|RIFX|RF64)....WAVE/s.exec(read(0, 12).toString('latin1'))?.[1];
  if (!magic) return null;
  const isBigEndian = magic === 'RIFX';
  const numberAt = (position: number, length: number): number =>
    read(position, length)[isBigEndian ? 'reduce' : 'reduceRight'](
      (value, byte) => 256 * value + byte,
      0,
    );

  const starts = new Map<string, number>();
  for (let next = 12, count = 0; !starts.has('data'); count++) {
    const head = read(next, CHUNK_HEAD_BYTES);
    if (head.length < CHUNK_HEAD_BYTES || count > MOST_CHUNKS) return null;
    starts.set(head.toString('latin1', 0, 4), next + CHUNK_HEAD_BYTES);
    next += CHUNK_HEAD_BYTES + padded(numberAt(next + 4, 4));
  }
  const [format, dataStart, longSizes] = ['fmt ', 'data', 'ds64'].map((id) => starts.get(id));
  if (!format || !dataStart) return null;
  const encoding = numberAt(format, 2);
  return {
    isBigEndian,
    encoding: encoding === EXTENSIBLE ? numberAt(format + 24, 2) : encoding,
    channels: numberAt(format + 2, 2),
    sampleRate: numberAt(format + 4, 4),
    bytesPerFrame: numberAt(format + 12, 2),
    dataStart,
    dataBytes: longSizes ? numberAt(longSizes + 8, 8) : numberAt(dataStart - 4, 4),
  };
}

const padded = (bytes: number): number => bytes + (bytes % 2);
