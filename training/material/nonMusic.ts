import { execFileSync } from 'node:child_process';

import { SAMPLE_RATE } from '../../backend/dsp/frames';
import type { Chance } from './chance';
import { decode, drawNoise, mix, resample } from './sound';

const WORDS = (
  'the a we you they it this that and but so because when if of to in on with for about is was have will ' +
  'could never always really maybe tomorrow yesterday morning evening rehearsal station kitchen letter ' +
  'people question remember understand think said go come bring call wait find little important ' +
  'different beautiful late early seven twenty house water road money friend together afterwards'
).split(' ');
const LANGUAGES = ['en-us', 'en-gb', 'en-gb-scotland', 'de', 'es', 'fr', 'it', 'pl', 'sv'];
const TIMBRES = ['m1', 'm2', 'm3', 'm4', 'm7', 'f1', 'f2', 'f3', 'f4', 'f5', 'klatt', 'klatt3'];
const FLITE_VOICES = ['slt', 'rms', 'awb', 'kal16'];

function drawSpeech(chance: Chance): Float32Array {
  const words = Array.from({ length: 18 + chance.below(80) }, () => chance.pick(WORDS));
  const text = words
    .map((word) => word + (chance.happens(0.12) ? chance.pick(['.', '?']) : ''))
    .join(' ');
  if (chance.happens(0.5)) {
    return decode(['-f', 'lavfi', '-i', `flite=text='${text}':voice=${chance.pick(FLITE_VOICES)}`]);
  }
  const voice = `${chance.pick(LANGUAGES)}+${chance.pick(TIMBRES)}`;
  const manner = [
    '-v',
    voice,
    '-s',
    String(95 + chance.below(115)),
    '-p',
    String(20 + chance.below(60)),
  ];
  return decode(
    ['-i', 'pipe:0'],
    execFileSync('espeak-ng', [...manner, '--stdout', text], { maxBuffer: 2 ** 26 }),
  );
}

function drawHum(length: number, chance: Chance): Float32Array {
  const turn = (2 * Math.PI * chance.pick([50, 60]) * chance.between(0.999, 1.001)) / SAMPLE_RATE;
  const [rollOff, evenGain] = [chance.between(0.3, 3), chance.pick([0.1, 1, 1, 3])];
  const hum = new Float32Array(length);
  for (let harmonic = 1, count = 4 + chance.below(30); harmonic <= count; harmonic++) {
    const gain =
      (0.03 * chance.between(0.5, 1) * (harmonic % 2 ? 1 : evenGain)) / harmonic ** rollOff;
    for (let at = 0; at < length; at++) hum[at] += gain * Math.sin(turn * harmonic * at);
  }
  return mix(hum, drawNoise(length, chance), chance.between(-40, -5));
}

/** Steady noise, or noise with knocks at random times. */
function drawRustle(length: number, chance: Chance): Float32Array {
  const noise = drawNoise(length, chance);
  const knockChance = chance.pick([0, 0, 0.2, 1, 3]) / SAMPLE_RATE;
  for (let at = 0, knock = 0; at < length; at++, knock *= 0.997) {
    if (chance.happens(knockChance)) knock = chance.between(2, 40);
    noise[at] *= 1 + knock;
  }
  return noise;
}

/** Sound that has no key, no chords and no beat. */
export function drawNonMusic(chance: Chance): Float32Array {
  if (chance.happens(0.65)) return resample(drawSpeech(chance), chance.between(0.7, 1.25));
  const length = Math.round(SAMPLE_RATE * chance.between(8, 40));
  return chance.happens(0.4) ? drawHum(length, chance) : drawRustle(length, chance);
}
