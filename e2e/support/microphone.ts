import { type Browser, chromium, type Page } from '@playwright/test';

import { BROWSER_LAUNCH, PHONE } from './browser';
import { test as base, expect } from './fixtures';

type OpenWithMicrophone = (wavPath: string, options?: { allowed?: boolean }) => Promise<Page>;

/**
 * `openWithMicrophone` gives a blank page in a Chromium of its own, whose microphone loops a 16-bit
 * WAV from its start each time it is opened. Without the permission, asking for it is refused.
 */
export const test = base.extend<{ openWithMicrophone: OpenWithMicrophone }>({
  openWithMicrophone: async ({ baseURL }, use) => {
    const browsers: Browser[] = [];
    const errors: Error[] = [];
    await use(async (wavPath, { allowed = true } = {}) => {
      const browser = await chromium.launch({
        ...BROWSER_LAUNCH,
        args: [
          ...BROWSER_LAUNCH.args,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${wavPath}`,
          ...(allowed ? [] : ['--deny-permission-prompts']),
        ],
      });
      browsers.push(browser);
      const permissions = allowed ? ['microphone'] : [];
      const context = await browser.newContext({ ...PHONE, baseURL, permissions });
      await context.addInitScript(RECORD_TRACKS);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error));
      return page;
    });
    for (const browser of browsers) await browser.close();
    expect(errors).toEqual([]);
  },
});

const RECORD_TRACKS = `
  window.microphoneTracks = [];
  const open = MediaDevices.prototype.getUserMedia;
  MediaDevices.prototype.getUserMedia = async function (constraints) {
    const stream = await open.call(this, constraints);
    microphoneTracks.push(...stream.getTracks());
    return stream;
  };`;

/** The settings of each microphone track that is on. Empty when the microphone is released. */
export function liveMicrophones(page: Page) {
  return page.evaluate<MediaTrackSettings[]>(
    `microphoneTracks.filter((t) => t.readyState === 'live').map((t) => t.getSettings())`,
  );
}

/** Halts this browser's audio process for a while, as a starved machine does. */
export async function stallMicrophone(page: Page, ms: number) {
  const session = await page.context().browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(({ type }) => type.includes('AudioService'))!;
  process.kill(id, 'SIGSTOP');
  await page.waitForTimeout(ms).finally(() => process.kill(id, 'SIGCONT'));
}

export { expect };
