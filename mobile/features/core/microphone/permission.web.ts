import { closeMediaStream, openMediaStream } from './mediaStream.web';

const readPermission = (): Promise<PermissionStatus> =>
  navigator.permissions.query({ name: 'microphone' });

// A browser asks only when a stream is opened.
export async function askForMicrophone(): Promise<void> {
  if ((await readPermission()).state !== 'granted') closeMediaStream(await openMediaStream());
}

export function watchForPermission(onAllowed: () => void): () => void {
  const watching = new AbortController();
  void readPermission().then((permission) =>
    permission.addEventListener('change', () => permission.state === 'granted' && onAllowed(), {
      signal: watching.signal,
    }),
  );
  return () => watching.abort();
}

// A page cannot open the browser's settings.
export async function openMicrophoneSettings(): Promise<void> {
  alert('Open this site’s settings from the icon beside the address, and allow Microphone.');
}
