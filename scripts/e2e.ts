import { runPlaywright } from './setup/browserTests';

process.exitCode = runPlaywright(process.argv.slice(2)) ? 0 : 1;
