const HEADER_BYTES = 44;

/** A mono 16-bit WAV file of samples from −1 to 1. */
export function encodeWav(samples: Float32Array, sampleRate: number): Uint8Array {
  const dataBytes = 2 * samples.length;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const header = new DataView(bytes.buffer);
  const text = new TextEncoder();

  bytes.set(text.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(text.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // length of the format chunk
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // channels
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, 2 * sampleRate, true); // bytes a second
  header.setUint16(32, 2, true); // bytes a frame
  header.setUint16(34, 16, true); // bits a sample
  bytes.set(text.encode('data'), 36);
  header.setUint32(40, dataBytes, true);

  const pcm = new Int16Array(bytes.buffer, HEADER_BYTES);
  for (let index = 0, end = pcm.length; index < end; index++) pcm[index] = samples[index] * 32_767;
  return bytes;
}
