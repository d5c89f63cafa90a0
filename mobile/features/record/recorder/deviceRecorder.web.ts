import { closeMediaStream, openMediaStream } from '@/features/core/microphone/mediaStream.web';
import { newId } from '@/features/core/newId';

import { measureAudio } from './measureAudio';
import { joinPieces, storePiece } from './pieces.web';
import type { Measurement, Recorder } from './types';

const PIECE_MS = 1000;
/** Longer than the time between two readings, so that no peak is missed. */
const METER_SAMPLES = 8192;

/** The lock is held while a take is recorded, so another tab cannot mistake it for a cut-off one. */
export function salvageAudio(path: string): Promise<Measurement> {
  return navigator.locks.request(path, { ifAvailable: true }, async (lock) => {
    if (!lock) return 'unknown';
    await joinPieces(path);
    return measureAudio(path);
  });
}

/**
 * On a starved machine a microphone delivers less sound than time passes, and the file still states
 * the time that passed. Only Chromium counts what was delivered.
 */
function deliveredSec(stream: MediaStream): number {
  const { stats } = stream.getTracks()[0] as { stats?: { deliveredFramesDuration: number } };
  return (stats?.deliveredFramesDuration ?? performance.now()) / 1000;
}

// expo-audio's web recorder cannot turn the voice filters off, and holds the take in memory.
export function createRecorder(): Recorder {
  const path = `recordings/${newId()}.m4a`;
  const context = new AudioContext();
  const meter = new AnalyserNode(context, { fftSize: METER_SAMPLES });
  const samples = new Float32Array(METER_SAMPLES);
  let stream: MediaStream | undefined;
  let media: MediaRecorder | undefined;
  let stored: Promise<void> = Promise.resolve();
  let hasFailed = false;
  let startSec = 0;
  let elapsedSec = 0;
  let maxSec = Infinity;

  /** Resolves when the recorder has stopped and its file is whole. */
  async function storeUntilStopped(recorder: MediaRecorder): Promise<void> {
    let writing = Promise.resolve();
    let count = 0;
    recorder.ondataavailable = ({ data }) => {
      const index = count++;
      // Nothing is written after a piece that failed, since a gap would spoil the file.
      writing = writing.then(() => storePiece(path, index, data));
      writing.catch(() => (hasFailed = true));
    };
    await new Promise((resolve) => (recorder.onstop = resolve));
    await writing;
    await joinPieces(path);
  }

  return {
    countsSound: true,
    async prepare() {
      stream = await openMediaStream();
      context.createMediaStreamSource(stream).connect(meter);
      // Firefox records no MP4.
      const mimeType = MediaRecorder.isTypeSupported('audio/mp4') ? 'audio/mp4' : 'audio/ogg';
      media = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: 128_000 });
      media.onerror = () => (hasFailed = true);
      return path;
    },
    async start(limitSec) {
      const recorder = media!;
      recorder.start(PIECE_MS);
      startSec = deliveredSec(stream!);
      maxSec = limitSec;
      const storing = storeUntilStopped(recorder).catch(() => void (hasFailed = true));
      stored = navigator.locks.request(path, () => storing).then(() => undefined);
    },
    read() {
      meter.getFloatTimeDomainData(samples);
      const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
      if (media?.state === 'recording') elapsedSec = deliveredSec(stream!) - startSec;
      if (elapsedSec >= maxSec) media?.stop();
      const isRunning = media?.state === 'recording' && !stream?.getTracks()[0].muted;
      return {
        state: hasFailed ? 'failed' : isRunning ? 'running' : 'halted',
        elapsedSec,
        peakDb: 20 * Math.log10(peak),
      };
    },
    async stop() {
      media?.stop();
      if (stream) closeMediaStream(stream);
      void context.close();
      await stored;
      return !hasFailed;
    },
  };
}
