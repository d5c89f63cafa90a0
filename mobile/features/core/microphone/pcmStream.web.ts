import { useState } from 'react';

import { closeMediaStream, openMediaStream } from './mediaStream.web';
import type { PcmStream } from './pcmStreamTypes';

// Runs on the audio thread, and gathers its 128-sample blocks into fewer messages.
const WORKLET = `
registerProcessor('pcm-tap', class extends AudioWorkletProcessor {
  samples = new Float32Array(2048);
  filled = 0;
  process([[block]]) {
    if (!block) return true;
    this.samples.set(block, this.filled);
    this.filled = (this.filled + block.length) % this.samples.length;
    if (this.filled === 0) this.port.postMessage(this.samples);
    return true;
  }
});`;

function createPcmStream(): PcmStream {
  let media: MediaStream | undefined;
  let context: AudioContext | undefined;
  return {
    async start(onSamples) {
      const source = (media = await openMediaStream());
      context = new AudioContext();
      const { sampleRate } = context;
      await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(WORKLET)}`);
      const tap = new AudioWorkletNode(context, 'pcm-tap', { numberOfOutputs: 0 });
      tap.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
        // An unplugged microphone would go on as silence, and so never be reopened.
        if (source.active) onSamples(data, sampleRate);
      };
      context.createMediaStreamSource(source).connect(tap);
    },
    async stop() {
      if (media) closeMediaStream(media);
      const closing = context?.close();
      media = context = undefined;
      await closing;
    },
  };
}

export function usePcmStream(): PcmStream {
  return useState(createPcmStream)[0];
}
