import { newEmail } from '../backend/tests/support/api';
import { signIn } from './support/account';
import { analyzeSong, button, chooseFile, songFile, openTab } from './support/app';
import { test } from './support/microphone';
import { recordTake } from './support/recording';
import { doubleTap } from './support/taps';
test('sweep', async ({ openWithMicrophone, server }) => {
  const page = await openWithMicrophone(songFile('s.wav'));
  page.setDefaultTimeout(15000);
  await page.addInitScript(
    `window.hits=[];addEventListener('touchstart',e=>hits.push({t:e.timeStamp,at:e.target.closest('[data-testid=tap-shield]')?'shield':(c=>c?(c.ariaLabel||c.textContent):'nothing')(e.target.closest('button,[role=radio],[role=tab],[role=slider],[role=switch],[role=checkbox],input,a,[tabindex]'))}),true)`,
  );
  page.on('filechooser', () => {});
  await page.goto('/');
  await analyzeSong(page, 'A.wav');
  const result = page.url();
  await button(page, 'Back').click();
  await analyzeSong(page, 'B.wav', { seconds: 8 });
  await button(page, 'Back').click();
  await signIn(page, server, newEmail());
  await openTab(page, 'Record');
  await recordTake(page, 1);
  await recordTake(page, 1);
  const go = (u) => page.goto(u);
  const radio = (n) => page.getByRole('radio', { name: n, exact: true }).click();
  const S = {
    analyze: () => go('/'),
    batch: async () => {
      await go('/');
      if (!(await page.getByTestId('batch-row').count()))
        await chooseFile(page, [
          songFile('c.wav', { seconds: 6 }),
          songFile('d.wav', { seconds: 2 }),
        ]);
    },
    record: () => go('/record'),
    tuner: () => go('/tuner'),
    history: () => go('/history'),
    settings: () => go('/settings'),
    matches: () => go(result.replace('result', 'matches')),
    song: () => go(result),
    chords: async () => {
      await go(result);
      await radio('Chords');
    },
    circle: async () => {
      await go(result);
      await radio('Circle');
    },
    capo: async () => {
      await go(result);
      await radio('Capo');
    },
    key: async () => {
      await go(result);
      await page.getByTestId('key').click();
    },
    tempo: async () => {
      await go(result);
      await page.getByTestId('tempo').click();
    },
    share: async () => {
      await go(result);
      await button(page, 'Share').click();
    },
  };
  const seen = new Set();
  let n = 0;
  for (const name of process.env.SCREENS.split(',')) {
    const open = async () => {
      await S[name]();
      await page.waitForTimeout(700);
      const d = page.getByRole('dialog');
      return ((await d.count()) ? d : page)
        .locator('button,[role=radio],[role=tab],[role=switch],[role=checkbox]')
        .filter({ visible: true });
    };
    const list = await (
      await open()
    ).evaluateAll((es) =>
      es.map((e) => ({
        l: e.ariaLabel || e.textContent,
        k:
          e.dataset.testid ||
          (e.role == 'radio' || e.role == 'tab' ? e.parentElement.className + e.role : ''),
        off: e.disabled,
      })),
    );
    const out = [];
    for (const [i, { l, k, off }] of list.entries()) {
      const id = k || l.replace(/\d+/g, '');
      if (off || seen.has(id)) continue;
      seen.add(id);
      try {
        const c = (await open()).nth(i);
        await c.click({ trial: true, timeout: 3000 });
        await doubleTap(c, [120, 250, 400][n++ % 3]);
        const h = await page.evaluate('hits');
        const gap = Math.round(h[1].t - h[0].t);
        out.push(
          h[1].at == 'shield'
            ? `ok(${gap}) ${h[0].at.slice(0, 22)}`
            : `\n   TAKES(${gap}) ${h[0].at.slice(0, 40)} -> ${h[1].at.slice(0, 40)}\n`,
        );
      } catch (e) {
        out.push('ERR ' + l);
      }
    }
    console.log('##', name, out.join(' | '));
  }
});
