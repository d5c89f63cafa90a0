import { MicrophoneError } from './problem';

/** The microphone without the browser's voice filters, which erase held notes. */
export async function openMediaStream(): Promise<MediaStream> {
  // A page served without HTTPS is offered no devices.
  if (!navigator.mediaDevices) throw new MicrophoneError('missing');
  return navigator.mediaDevices.getUserMedia({
    audio: {
      autoGainControl: false,
      echoCancellation: false,
      noiseSuppression: false,
      channelCount: 1,
    },
  });
}

export function closeMediaStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}
