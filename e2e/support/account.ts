import { expect, type Page } from '@playwright/test';

import type { ServerProcess } from '../../backend/tests/support/serverProcess';
import { button, openTab } from './app';

export const historyRows = (page: Page) => page.getByTestId('history-row');

/** From any tab to Settings, signed in by the code that the server printed. */
export async function signIn(page: Page, server: ServerProcess, email: string) {
  await openTab(page, 'Settings');
  await button(page, 'Sign in').click();
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send code').click();
  await page.getByLabel('Code', { exact: true }).fill(await server.signInCode(email));
  await button(page, 'Sign in').click();
  await expect(button(page, 'Sign out')).toBeVisible();
}

/** On Result. */
export async function rename(page: Page, title: string) {
  await button(page, 'Rename').click();
  await page.getByLabel('Title').fill(title);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}
