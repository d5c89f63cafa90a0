import { resolve } from 'node:path';

import { readConfig } from '../core/config';
import { CodedError } from '../core/errors';
import { copyAudioToBucket } from './audio';
import { backUp } from './backup';
import { restore } from './restore';

const [name, argument] = process.argv.slice(2);

function folder(): string {
  if (!argument) throw new Error(`name its folder, as in: npm run ${name} -- DIR`);
  // npm runs a script in the project's folder, wherever the command was typed.
  return resolve(process.env.INIT_CWD ?? '', argument);
}

const COMMANDS: Record<string, () => Promise<string>> = {
  backup: () => backUp(readConfig(process.env), folder()),
  restore: () => restore(readConfig(process.env), folder()),
  'copy-audio': () => copyAudioToBucket(readConfig(process.env)),
};

try {
  console.log(await COMMANDS[name]());
  process.exit(0);
} catch (error) {
  const { message, code, cause } = error as NodeJS.ErrnoException;
  // A refusal that is worded for the app's users says less than what caused it.
  const reason = error instanceof CodedError && cause ? String(cause) : message || code;
  console.error(`The ${name} command failed: ${reason}`);
  process.exit(1);
}
