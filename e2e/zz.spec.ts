import { button, songFile } from './support/app';
import { test } from './support/microphone';
import { recordTake, recordUntil } from './support/recording';
test('x', async ({ openWithMicrophone }) => {
  const page = await openWithMicrophone(songFile('s.wav'));
  let n = 0;
  const shot = async () => {
    await page.waitForTimeout(600);
    await page.screenshot({ path: `/tmp/finger/r${n++}.png` });
  };
  await page.goto('/record');
  await shot();
  await recordTake(page, 1);
  await recordUntil(page, 6);
  await shot();
  await button(page, 'Stop recording').click();
  await shot();
  await page.emulateMedia({ colorScheme: 'dark' });
  await button(page, 'Rename take').click();
  await shot();
  await button(page, 'Cancel').click();
  await page.setViewportSize({ width: 320, height: 568 });
  await button(page, /[AP]M/).click();
  await shot();
  await page.setViewportSize({ width: 844, height: 390 });
  await button(page, /[AP]M/).click();
  await shot();
});
