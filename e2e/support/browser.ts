import { CHROMIUM, locate } from '../../scripts/setup/programs';

export const BROWSER_LAUNCH = {
  executablePath: locate(CHROMIUM.candidates),
  args: ['--disable-quic', '--disable-sync'],
};

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-US' };
