import { ensureWebBuild, WEB_DIR } from './setup/expo';

ensureWebBuild();
process.env.WEB_DIR = WEB_DIR;
await import('./server');
