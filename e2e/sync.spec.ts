import { newEmail } from '../backend/tests/support/api';
import { historyRows, rename, signIn } from './support/account';
import { analyzeSong, button, expectAccessible, openTab } from './support/app';
import { PHONE } from './support/browser';
import { expect, test } from './support/fixtures';

test('acceptance 11: a guest’s two items sync at sign-in, and reach a second device', async ({
  page,
  browser,
  server,
}) => {
  const email = newEmail();
  await page.goto('/');
  for (const name of ['One.mp3', 'Two.flac']) {
    await analyzeSong(page, name);
    await button(page, 'Back').click();
  }
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveText([/Two.*On this device/, /One.*On this device/]);
  await signIn(page, server, email);
  await expect(page.getByText('Up to date')).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveText([/Two.*Synced/, /One.*Synced/]);

  const otherDevice = await browser.newContext({ ...PHONE, baseURL: server.address });
  const other = await otherDevice.newPage();
  await other.goto('/');
  await signIn(other, server, email);
  await openTab(other, 'History');
  await expect(historyRows(other)).toHaveText([/Two.*C major.*Synced/, /One.*C major.*Synced/]);

  await test.step('its audio streams there, but not offline', async () => {
    await historyRows(other).first().click();
    await button(other, 'Play').click();
    await expect(other.getByTestId('elapsed')).not.toHaveText('0:00');
    await otherDevice.setOffline(true);
    await expect(other.getByText('Audio not available offline')).toBeVisible();
  });

  await test.step('a rename made offline and a deletion cross over', async () => {
    const title = `It's "<b>live</b>" 🎸`;
    // Playing folded the summary, and Rename with it.
    await other.getByTestId('folded-summary').click();
    await rename(other, title);
    await button(other, 'Back').click();
    await expect(historyRows(other).first()).toContainText('Waiting to sync');

    await historyRows(page).last().click();
    await button(page, 'Delete').click();
    const deleted = page.waitForResponse((response) => response.request().method() === 'DELETE');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await deleted;

    await otherDevice.setOffline(false);
    await expect(historyRows(other)).toHaveText([/live.*Synced/]);
    await page.goto('/history');
    await expect(historyRows(page)).toContainText([title]);
    await expect(historyRows(page)).toHaveCount(1);
  });
  await otherDevice.close();
});

test('a wrong code is not accepted', async ({ page, server }) => {
  await page.goto('/sign-in');
  const stranger = newEmail();
  await page.getByLabel('E-mail address').fill(stranger);
  await button(page, 'Send code').click();
  const wrongCode = (await server.signInCode(stranger)) === '000000' ? '111111' : '000000';
  await page.getByLabel('Code', { exact: true }).fill(wrongCode);
  await button(page, 'Sign in').click();
  await expect(page.getByText('Code not accepted')).toBeVisible();
  await expectAccessible(page);
});
