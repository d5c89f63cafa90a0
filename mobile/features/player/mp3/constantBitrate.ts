import { type Frame, hasText, HEADER_BYTES, meanFrameBytes, readFrames } from './frames';

const VBRI_OFFSET = 36;
/** The lengths of a Xing tag's optional fields, by flag: frames, bytes, seek table, quality. */
const XING_FIELD_BYTES = [4, 4, 100, 4];
const HAS_FRAMES_AND_BYTES = 3;
/** Holds the encoder's delay, which decoders skip. */
const ENCODER_TAG_BYTES = 36;
/** From this bitrate up, every kind of frame has room for the tag. */
const LEAST_BITRATE_INDEX = 4;
const FRAMES_BETWEEN_PAUSES = 2000;

/**
 * The same audio with every frame widened to the file's highest bitrate, or null when the file is
 * no MP3 or has no need of it. Players find a time in an MP3 by arithmetic, or from a table of 100
 * coarse points, and only a constant bitrate makes that exact. Nothing is decoded.
 */
export async function toConstantBitrate(
  bytes: Uint8Array,
): Promise<Uint8Array<ArrayBuffer> | null> {
  const read = readFrames(bytes);
  if (!read) return null;
  const [first] = read.frames;
  const tag = tagOf(bytes, first);
  const frames = tag ? read.frames.slice(1) : read.frames;
  const highest = frames.reduce((most, frame) => Math.max(most, frame.bitrateIndex), 0);
  const isLaidEvenly = isEven(frames, meanFrameBytes(read.stream, highest));
  if (isLaidEvenly && (tag === null || tag === 'Info')) return null;

  const bitrateIndex = Math.max(highest, LEAST_BITRATE_INDEX);
  const meanBytes = meanFrameBytes(read.stream, bitrateIndex);
  const out = new Uint8Array((frames.length + 1) * Math.ceil(meanBytes));
  const writer = createFrameWriter(bytes, out, bitrateIndex, meanBytes);
  const info = writer.add(frames[0]);
  out.fill(0, info.sideStart, info.end);

  // Coded audio runs through the frames' room as one stream. A frame's part of it stays the same
  // distance before the frame, so its side information holds, and the gained room is left empty.
  const coded = joinRooms(bytes, frames);
  const laid: Frame[] = [];
  let roomBefore = 0;
  for (const [index, frame] of frames.entries()) {
    laid.push(writer.add(frame));
    const room = frame.end - frame.roomStart;
    // A file cut from a longer one reaches back to audio that it does not have.
    const reach = Math.min(frame.reach, roomBefore);
    const end = roomBefore + room - (frames[index + 1]?.reach ?? 0);
    spread(out, laid, reach, coded.subarray(roomBefore - reach, Math.max(end, 0)));
    roomBefore += room;
    if (index % FRAMES_BETWEEN_PAUSES === FRAMES_BETWEEN_PAUSES - 1) await letScreenDraw();
  }

  const length = laid.at(-1)!.end;
  const view = new DataView(out.buffer, info.roomStart);
  out.set(new TextEncoder().encode('Info'), info.roomStart);
  [HAS_FRAMES_AND_BYTES, frames.length, length].forEach((value, index) =>
    view.setUint32(4 + 4 * index, value),
  );
  if (tag && tag !== 'VBRI') out.set(encoderTag(bytes, first), info.roomStart + 16);
  return out.subarray(0, length);
}

/** A first frame may hold a description of the file in place of audio. */
function tagOf(bytes: Uint8Array, frame: Frame): string | null {
  if (hasText(bytes, frame.start + VBRI_OFFSET, 'VBRI')) return 'VBRI';
  return ['Xing', 'Info'].find((name) => hasText(bytes, xingStart(frame), name)) ?? null;
}

/** Encoders leave no room for a checksum before the tag. */
function xingStart({ start, sideStart, roomStart }: Frame): number {
  return start + HEADER_BYTES + roomStart - sideStart;
}

function encoderTag(bytes: Uint8Array, frame: Frame): Uint8Array {
  const flags = bytes[xingStart(frame) + 7];
  const start = XING_FIELD_BYTES.reduce(
    (at, length, bit) => (flags & (1 << bit) ? at + length : at),
    xingStart(frame) + 8,
  );
  return bytes.subarray(start, Math.min(start + ENCODER_TAG_BYTES, frame.end));
}

/** Whether arithmetic finds every frame to within half of one. */
function isEven(frames: Frame[], meanBytes: number): boolean {
  return frames.every(
    ({ start }, index) => Math.abs(start - frames[0].start - index * meanBytes) < meanBytes / 2,
  );
}

function joinRooms(bytes: Uint8Array, frames: Frame[]): Uint8Array {
  const joined = new Uint8Array(frames.at(-1)!.end - frames[0].start);
  let at = 0;
  for (const { roomStart, end } of frames) {
    joined.set(bytes.subarray(roomStart, end), at);
    at += end - roomStart;
  }
  return joined;
}

/** Appends frames with the given bitrate: header and side information, and empty room. */
function createFrameWriter(
  bytes: Uint8Array,
  out: Uint8Array,
  bitrateIndex: number,
  meanBytes: number,
): { add: (frame: Frame) => Frame } {
  let start = 0;
  let count = 0;
  return {
    add(frame) {
      const unpadded = Math.floor(meanBytes);
      const isBehind = start + unpadded < Math.floor(++count * meanBytes);
      const padding = isBehind || frame.end - frame.start > unpadded ? 1 : 0;
      const sideStart = start + HEADER_BYTES;
      out[start] = 0xff;
      // The checksum would no longer hold, so the frame is marked as having none.
      out[start + 1] = bytes[frame.start + 1] | 1;
      out[start + 2] = (bitrateIndex << 4) | (bytes[frame.start + 2] & 0x0d) | (padding << 1);
      out[start + 3] = bytes[frame.start + 3];
      out.set(bytes.subarray(frame.sideStart, frame.roomStart), sideStart);
      const roomStart = sideStart + frame.roomStart - frame.sideStart;
      const added = { ...frame, start, sideStart, roomStart, end: start + unpadded + padding };
      start = added.end;
      return added;
    },
  };
}

/** Writes `audio` into the frames' room, from `reach` bytes of room before the last frame. */
function spread(out: Uint8Array, laid: Frame[], reach: number, audio: Uint8Array): void {
  let index = laid.length - 1;
  let skip = -reach;
  while (skip < 0) {
    const { roomStart, end } = laid[--index];
    skip += end - roomStart;
  }
  for (let written = 0; written < audio.length; skip = 0) {
    const { roomStart, end } = laid[index++];
    const piece = audio.subarray(written, written + end - roomStart - skip);
    out.set(piece, roomStart + skip);
    written += piece.length;
  }
}

function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
