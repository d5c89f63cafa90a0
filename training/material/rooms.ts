import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { SAMPLE_RATE } from '../../backend/dsp/frames';
import type { Chance } from './chance';
import { convolve, decode, drawNoise, levelOf, mix, resample } from './sound';

/** No fit hears these, so that they can measure what a room costs. */
const HELD_OUT = ['office.flac', 'small-church.flac', 'stairway.flac'];

export interface Rooms {
  fitted: Float32Array[];
  heldOut: Float32Array[];
  microphone?: Float32Array;
  speaker?: Float32Array;
}

export const NO_ROOMS: Rooms = { fitted: [], heldOut: [] };

export function readRooms(folder: string): Rooms {
  const read = (name: string): Float32Array => decode(['-i', join(folder, name)]);
  const names = readdirSync(folder).filter(
    (name) => name.endsWith('.flac') && !name.startsWith('phone-'),
  );
  return {
    fitted: names.filter((name) => !HELD_OUT.includes(name)).map(read),
    heldOut: HELD_OUT.map(read),
    microphone: read('phone-microphone.flac'),
    speaker: read('phone-speaker.flac'),
  };
}

/** A few distinct echoes, then a dense tail. `wetDecibels` is their level against the direct sound. */
function inventRoom(wetDecibels: number, chance: Chance): Float32Array {
  const length = Math.round(SAMPLE_RATE * 0.2 * 10 ** chance.between(0, 1));
  const wet = Float32Array.from({ length }, (_, at) =>
    at < 40 ? 0 : chance.between(-1, 1) * 1000 ** (-at / length),
  );
  for (let echo = chance.below(8); echo > 0; echo--)
    wet[40 + chance.below(1200)] += chance.between(-6, 6);
  const direct = new Float32Array(length);
  direct[0] = 1;
  return mix(direct, wet, wetDecibels);
}

export const withReverb = (samples: Float32Array, chance: Chance): Float32Array =>
  convolve(samples, inventRoom(chance.between(-18, -3), chance));

const through = (samples: Float32Array, response?: Float32Array): Float32Array =>
  response ? convolve(samples, response) : samples;

/** As a phone would record it. Each measured room is heard at many sizes, so that none is learned. */
export function throughAnyRoom(samples: Float32Array, rooms: Rooms, chance: Chance): Float32Array {
  const room =
    rooms.fitted.length > 0 && chance.happens(0.7)
      ? resample(chance.pick(rooms.fitted), chance.between(0.7, 1.5))
      : inventRoom(chance.between(-6, 9), chance);
  const played = through(samples, chance.happens(0.2) ? rooms.speaker : undefined);
  const heard = through(convolve(played, room), chance.happens(0.8) ? rooms.microphone : undefined);
  return atUsualLevel(mix(heard, drawNoise(heard.length, chance), chance.between(-40, -10)));
}

/** Through a room that no fit has heard and the phone's microphone, with noise 20 dB down. */
export function throughHeldOutRoom(
  samples: Float32Array,
  rooms: Rooms,
  chance: Chance,
): Float32Array {
  const heard = through(convolve(samples, chance.pick(rooms.heldOut)), rooms.microphone);
  return atUsualLevel(mix(heard, drawNoise(heard.length, chance), -20));
}

function atUsualLevel(samples: Float32Array): Float32Array {
  const gain = 0.1 / levelOf(samples);
  for (let at = 0; at < samples.length; at++) samples[at] *= gain;
  return samples;
}
