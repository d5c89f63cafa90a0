import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, stopWith, succeeds } from '../scripts/setup/commands';
import { ensureInstalled, FFMPEG, locate } from '../scripts/setup/programs';

const PYTHON_ENVIRONMENT = join(ROOT, '.cache', 'python');

/** By Debian package. The small one alone serves a tiny fit. */
const SOUND_FONTS = {
  'fluid-soundfont-gm': '/usr/share/sounds/sf2/FluidR3_GM.sf2',
  'musescore-general-soundfont-small': '/usr/share/sounds/sf3/MuseScore_General_Lite.sf3',
  'timgm6mb-soundfont': '/usr/share/sounds/sf2/TimGM6mb.sf2',
};

export const pythonProgram = (name: string): string => join(PYTHON_ENVIRONMENT, 'bin', name);

export function ensurePython(): void {
  if (existsSync(pythonProgram('python'))) return;
  if (!locate(['micromamba'])) stopWith('micromamba is missing. Install it, then run this again.');
  console.log('Installing Python and PyTorch from conda-forge…');
  const packages = join(ROOT, 'training', 'environment.yml');
  const args = ['create', '--yes', '--quiet', '--prefix', PYTHON_ENVIRONMENT, '--file', packages];
  if (!succeeds('micromamba', args)) stopWith('The Python packages could not be installed.');
}

/** Installs what makes sound, and gives the paths of the sound fonts. */
export function ensureInstruments(isTiny: boolean): string[] {
  ensureInstalled(FFMPEG);
  const fonts = Object.entries(SOUND_FONTS).slice(isTiny ? -1 : 0);
  for (const [name, path] of fonts) ensureInstalled({ name, candidates: [path] });
  for (const name of ['fluidsynth', 'espeak-ng']) ensureInstalled({ name, candidates: [name] });
  return fonts.map(([, path]) => path);
}
