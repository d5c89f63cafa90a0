import { passTime, press } from '../support/renderApp';

export async function recordFor(seconds: number) {
  await press('Start recording');
  await passTime(1000 * seconds);
}

export async function stopRecording() {
  await press('Stop recording');
  await passTime(100);
}
