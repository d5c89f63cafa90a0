import { cpSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import type { Analysis } from '@key-and-tempo/contract';
import type { Page } from '@playwright/test';

import { newEmail, signIn as signInByApi } from '../backend/tests/support/api';
import { startServerProcess } from '../backend/tests/support/serverProcess';
import { historyRows, rename, signIn } from './support/account';
import { analyzeSong, button, expectAccessible, openTab, scratchPath } from './support/app';
import { expect, test } from './support/fixtures';

const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

async function addSong(page: Page, name: string, title?: string) {
  await openTab(page, 'Analyze');
  await analyzeSong(page, name, { seconds: 8 });
  if (title) await rename(page, title);
  await button(page, 'Back').click();
}

async function signOut(page: Page, history: 'keep' | 'remove') {
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page, `Sign out and ${history} history`).click();
}

async function expectHistory(page: Page, rows: RegExp[]) {
  await openTab(page, 'History');
  if (rows.length === 0) await expect(page.getByText('No analyses yet')).toBeVisible();
  await expect(historyRows(page)).toHaveText(rows);
}

async function clearCache(page: Page) {
  await openTab(page, 'Settings');
  await button(page, /Clear local cache/).click();
  await inDialog(page, 'Clear cache').click();
  await expect(button(page, /Clear local cache/)).toBeEnabled();
}

test('two accounts take turns on one phone, and neither sees or changes the other’s', async ({
  page,
  server,
}) => {
  const [ann, bob] = [newEmail(), newEmail()];
  await page.goto('/');
  await signIn(page, server, ann);
  await addSong(page, 'Ann.ogg');
  await signOut(page, 'keep');
  await expectHistory(page, [/Ann/]);

  await signIn(page, server, bob);
  await expectHistory(page, []);
  await addSong(page, 'Bob.ogg');
  await signOut(page, 'keep');
  await page.reload();
  await expectHistory(page, [/Bob/]);

  await test.step('a deletion while signed out leaves the account alone', async () => {
    await historyRows(page).click();
    await button(page, 'Delete').click();
    await expect(page.getByText(/will be deleted from this device/)).toBeVisible();
    await inDialog(page, 'Delete').click();
    await expectHistory(page, []);
  });

  await signIn(page, server, ann);
  await expectHistory(page, [/Ann.*Synced/]);
  await signOut(page, 'remove');
  await signIn(page, server, bob);
  await expectHistory(page, [/Bob.*Synced/]);
});

test('a sign-out made offline ends its token once the connection is back', async ({
  page,
  context,
  server,
}) => {
  await page.goto('/');
  const verified = page.waitForResponse('**/auth/verify');
  await signIn(page, server, newEmail());
  const headers = { Authorization: `Bearer ${(await (await verified).json()).idToken}` };
  const status = async () => (await fetch(`${server.address}/account`, { headers })).status;
  await context.setOffline(true);
  await signOut(page, 'keep');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await status()).toBe(200);
  await context.setOffline(false);
  await expect.poll(status).toBe(401);
});

for (const accountIs of ['older', 'newer']) {
  test(`a restored server gets back what it lost, with an account ${accountIs} than the backup`, async ({
    page,
  }) => {
    test.slow();
    const [data, backup] = [scratchPath('data'), scratchPath('backup')];
    const settings = { WEB_DIR: process.env.WEB_DIR!, DATA_DIR: data };
    let server = await startServerProcess(settings);
    async function whileStopped(change: () => void) {
      await server.stop();
      change();
      server = await startServerProcess({ ...settings, PORT: new URL(server.address).port });
    }

    try {
      const email = newEmail();
      await page.goto(server.address);
      await addSong(page, 'Before.ogg');
      if (accountIs === 'older') {
        await signIn(page, server, email);
        await expect(page.getByText('Up to date')).toBeVisible();
      }
      await whileStopped(() => cpSync(data, backup, { recursive: true }));
      if (accountIs === 'newer') await signIn(page, server, email);
      await addSong(page, 'After.ogg', 'After, renamed');
      await expectHistory(page, [/After, renamed.*Synced/, /Before.*Synced/]);

      await whileStopped(() => {
        rmSync(data, { recursive: true });
        cpSync(backup, data, { recursive: true });
      });
      if (accountIs === 'older') await clearCache(page);
      else {
        await page.goto(`${server.address}/settings`);
        await signIn(page, server, email, 'Sign in again');
      }
      await expect(page.getByText('Up to date')).toBeVisible();

      const account = await signInByApi(server.address, email, server.signInCode);
      const records: Analysis[] = await account.list();
      expect(records.map(({ title }) => title).sort()).toEqual(['After, renamed', 'Before']);
      for (const { id, sizeBytes } of records)
        expect(await account.audio(id)).toHaveLength(sizeBytes);
      await expectHistory(page, [/After, renamed.*Synced/, /Before.*Synced/]);
    } finally {
      await server.stop();
    }
  });
}

test('Delete account erases it from the server and the phone, as the privacy page says', async ({
  page,
  server,
}) => {
  const email = newEmail();
  await page.goto('/');
  const verified = page.waitForResponse('**/auth/verify');
  await signIn(page, server, email);
  const { userId } = await (await verified).json();
  await addSong(page, 'Mine.ogg');
  const storedFiles = () =>
    readdirSync(join(server.dataDir, 'audio'), { recursive: true, encoding: 'utf8' }).filter(
      (path) => path.startsWith(`${userId}/`),
    );
  expect(storedFiles()).toHaveLength(1);

  await openTab(page, 'Settings');
  const opened = page.context().waitForEvent('page');
  await button(page, /^Privacy/).click();
  await expect((await opened).getByText(/Delete account/).first()).toBeVisible();
  await (await opened).close();

  await button(page, 'Delete account').click();
  await expectAccessible(page);
  await inDialog(page, 'Delete account').click();
  await expect(page.getByText('Account deleted')).toBeVisible();
  await inDialog(page, 'OK').click();
  await expect(page.getByText('0 KB')).toBeVisible();
  expect(storedFiles()).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(email);

  await signIn(page, server, email);
  await expectHistory(page, []);
});
