let context: AudioContext | undefined;
let sounding: AudioBufferSourceNode | undefined;

export function playSamples(samples: Float32Array, sampleRate: number): void {
  context ??= new AudioContext();
  const buffer = new AudioBuffer({ length: samples.length, sampleRate });
  buffer.getChannelData(0).set(samples);
  sounding?.stop();
  sounding = new AudioBufferSourceNode(context, { buffer });
  sounding.connect(context.destination);
  sounding.start();
}
