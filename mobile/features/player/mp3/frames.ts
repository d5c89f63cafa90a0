/** What every frame of one MPEG Layer III stream shares. */
interface Stream {
  isMpeg1: boolean;
  sampleRate: number;
}

export interface Frame {
  start: number;
  end: number;
  bitrateIndex: number;
  /** The side information lies between the header and the room for coded audio. */
  sideStart: number;
  roomStart: number;
  /** How far back, in earlier frames' room, this frame's coded audio begins. */
  reach: number;
}

export const HEADER_BYTES = 4;
const CRC_BYTES = 2;
const ID3_HEADER_BYTES = 10;
const MPEG1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_RATES = [44_100, 48_000, 32_000];
/** By the header's version: MPEG-2.5, none, MPEG-2, MPEG-1. */
const RATE_DIVISORS = [4, 0, 2, 1];
/** Other data has a frame's first bytes now and then, but not this many frames in a row. */
const FRAMES_TO_TRUST = 3;
const MAX_BYTES_BEFORE_FRAMES = 20_000;

export function hasText(bytes: Uint8Array, at: number, text: string): boolean {
  for (let index = 0; index < text.length; index++) {
    if (bytes[at + index] !== text.charCodeAt(index)) return false;
  }
  return true;
}

/** Whether a file's first bytes can be an MP3's. */
export function startsLikeMp3(bytes: Uint8Array): boolean {
  return hasText(bytes, 0, 'ID3') || streamAt(bytes, 0) !== null;
}

/** A frame's mean length. Frames take a byte of padding as needed to keep to it. */
export function meanFrameBytes({ isMpeg1, sampleRate }: Stream, bitrateIndex: number): number {
  const bytesBySampleRate = isMpeg1
    ? 144_000 * MPEG1_KBPS[bitrateIndex]
    : 72_000 * MPEG2_KBPS[bitrateIndex];
  return bytesBySampleRate / sampleRate;
}

/** The file's frames, without tags or damage. Null for anything but one Layer III stream. */
export function readFrames(bytes: Uint8Array): { stream: Stream; frames: Frame[] } | null {
  const frames: Frame[] = [];
  let stream: Stream | undefined;
  let strayBytes = 0;
  for (let at = 0; at < bytes.length;) {
    const frame = frameAt(bytes, at);
    const own = frame && streamAt(bytes, at);
    const follows = frames.at(-1)?.end === at && own?.sampleRate === stream?.sampleRate;
    if (frame && own && (follows || startsRun(bytes, at, own))) {
      stream ??= own;
      if (own.sampleRate !== stream.sampleRate) return null;
      frames.push(frame);
      at = frame.end;
    } else if (hasText(bytes, at, 'ID3')) {
      at += ID3_HEADER_BYTES + tagLength(bytes, at);
    } else {
      if (!stream && ++strayBytes > MAX_BYTES_BEFORE_FRAMES) return null;
      at++;
    }
  }
  return stream ? { stream, frames } : null;
}

function streamAt(bytes: Uint8Array, at: number): Stream | null {
  if (bytes[at] !== 0xff || (bytes[at + 1] & 0xe6) !== 0xe2) return null;
  const divisor = RATE_DIVISORS[(bytes[at + 1] >> 3) & 3];
  const rate = MPEG1_RATES[(bytes[at + 2] >> 2) & 3];
  return divisor && rate ? { isMpeg1: divisor === 1, sampleRate: rate / divisor } : null;
}

function frameAt(bytes: Uint8Array, start: number): Frame | null {
  const stream = streamAt(bytes, start);
  const bitrateIndex = bytes[start + 2] >> 4;
  if (!stream || bitrateIndex === 0 || bitrateIndex === 15) return null;
  const padding = (bytes[start + 2] >> 1) & 1;
  const end = start + Math.floor(meanFrameBytes(stream, bitrateIndex)) + padding;
  const sideStart = start + HEADER_BYTES + (bytes[start + 1] & 1 ? 0 : CRC_BYTES);
  const isMono = bytes[start + 3] >> 6 === 3;
  const [monoSide, stereoSide] = stream.isMpeg1 ? [17, 32] : [9, 17];
  const roomStart = sideStart + (isMono ? monoSide : stereoSide);
  const reach = stream.isMpeg1
    ? (bytes[sideStart] << 1) | (bytes[sideStart + 1] >> 7)
    : bytes[sideStart];
  return end <= bytes.length ? { start, end, bitrateIndex, sideStart, roomStart, reach } : null;
}

function startsRun(bytes: Uint8Array, start: number, { sampleRate }: Stream): boolean {
  for (let count = 0, at = start; count < FRAMES_TO_TRUST; count++) {
    const frame = frameAt(bytes, at);
    if (!frame || streamAt(bytes, at)?.sampleRate !== sampleRate) return false;
    at = frame.end;
  }
  return true;
}

/** ID3 writes its length in four bytes of seven bits. */
function tagLength(bytes: Uint8Array, at: number): number {
  return bytes.subarray(at + 6, at + 10).reduce((sum, byte) => 128 * sum + (byte & 0x7f), 0);
}
