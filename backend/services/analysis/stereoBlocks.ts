import { readWavLayout } from './wav';

export const BLOCK_FRAMES = 16_384;

/**
 * Mono goes to both sides, and so does every channel past the second. ffmpeg's own downmix drops
 * the one that it takes for a subwoofer's, and refuses layouts that it does not know.
 */
function foldToStereo(frames: Float32Array, channels: number): Float32Array {
  if (channels === 2) return frames;
  const stereo = new Float32Array((2 * frames.length) / channels);
  const right = Math.min(1, channels - 1);
  for (let from = 0, to = 0; from < frames.length; from += channels, to += 2) {
    let others = 0;
    for (let channel = 2; channel < channels; channel++) others += frames[from + channel];
    stereo[to] = frames[from] + others;
    stereo[to + 1] = frames[from + right] + others;
  }
  return stereo;
}

/**
 * Turns a stream of float WAV into interleaved stereo. It stays two channels, because a mono
 * downmix silences opposed ones. Each block may be overwritten by the next.
 */
export async function* stereoBlocks(wav: AsyncIterable<Buffer>): AsyncGenerator<Float32Array> {
  let head = Buffer.alloc(0);
  let channels = 0;
  let block = new Float32Array(0);
  let filled = 0;
  for await (let chunk of wav) {
    if (channels === 0) {
      head = Buffer.concat([head, chunk]);
      const layout = readWavLayout((start, length) => head.subarray(start, start + length));
      if (!layout) continue;
      channels = layout.channels;
      block = new Float32Array(channels * BLOCK_FRAMES);
      chunk = head.subarray(layout.dataStart);
    }
    for (let read = 0; read < chunk.length;) {
      const copied = chunk.copy(new Uint8Array(block.buffer), filled, read);
      read += copied;
      filled = (filled + copied) % block.byteLength;
      if (filled === 0) yield foldToStereo(block, channels);
    }
  }
  if (filled === 0) return;
  const frames = Math.floor(filled / block.BYTES_PER_ELEMENT / channels);
  yield foldToStereo(block.subarray(0, frames * channels), channels);
}
