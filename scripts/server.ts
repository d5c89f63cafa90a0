import { ensureInstalled, FFMPEG } from './setup/programs';

ensureInstalled(FFMPEG);
await import('../backend/main');
