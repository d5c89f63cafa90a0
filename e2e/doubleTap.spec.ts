import { button, songFile } from './support/app';
import { expect, liveMicrophones, test } from './support/microphone';
import { recordUntil } from './support/recording';
import { doubleTap } from './support/taps';

for (const gapMs of [120, 400]) {
  test(`two taps ${gapMs} ms apart act as one on Record`, async ({ openWithMicrophone }) => {
    const page = await openWithMicrophone(songFile('song.wav'));
    await page.goto('/record');
    await recordUntil(page, 2);
    await doubleTap(button(page, 'Stop recording'), gapMs);
    await expect(page.getByTestId('draft')).toBeVisible();
    await doubleTap(button(page, 'Discard'), gapMs);
    await button(page, 'Cancel').click();
    await expect(page.getByTestId('draft')).toBeVisible();
    expect(await liveMicrophones(page)).toEqual([]);
  });
}
