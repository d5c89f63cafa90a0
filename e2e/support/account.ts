import { type Analysis, ANALYZER_VERSION, type Timeline } from '@key-and-tempo/contract';
import { expect, type Page } from '@playwright/test';

import type { ServerProcess } from '../../backend/tests/support/serverProcess';
import { button, openTab, storeAnalyses } from './app';

export const historyRows = (page: Page) => page.getByTestId('history-row');

/** From any tab to Settings, signed in by the code that the server printed. */
export async function signIn(page: Page, server: ServerProcess, email: string, row = 'Sign in') {
  await openTab(page, 'Settings');
  await button(page, row).click();
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send code').click();
  await page.getByLabel('Code', { exact: true }).fill(await server.signInCode(email));
  await button(page, 'Sign in').click();
  await expect(button(page, 'Delete account')).toBeVisible();
}

/** On Result. */
export async function rename(page: Page, title: string) {
  await button(page, 'Rename').click();
  await page.getByLabel('Title').fill(title);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** Puts rows of the current analyzer in the device store, each with this timeline as its own. */
export async function storeWithTimelines(page: Page, rows: Analysis[], timeline: Timeline) {
  const stored = rows.map((row) => ({
    ...row,
    analyzerVersion: ANALYZER_VERSION,
    localTimelinePath: `timelines/${row.id}.${ANALYZER_VERSION}.json`,
  }));
  await storeAnalyses(page, stored);
  await page.evaluate(
    ({ paths, text }) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open('key-and-tempo');
        opening.onupgradeneeded = () => opening.result.createObjectStore('audio');
        opening.onerror = reject;
        opening.onsuccess = () => {
          const writing = opening.result.transaction('audio', 'readwrite');
          for (const path of paths) writing.objectStore('audio').put(new Blob([text]), path);
          writing.oncomplete = () => resolve(opening.result.close());
          writing.onabort = reject;
        };
      }),
    {
      paths: stored.map((row) => row.localTimelinePath),
      text: JSON.stringify({ version: 2, value: timeline }),
    },
  );
}
