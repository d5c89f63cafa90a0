import { SAMPLE_RATE } from '../../../../backend/dsp/detector';
import { midiToHz } from '../../../../backend/tests/audio/synth';
import { synthesizeSpeech } from '../../../../backend/tests/audio/unpitched';
import { inRandomRoom, mixed, randomNoise, shelved } from '../../alterations';
import type { Chance } from '../../chance';
import { addReverb, mixInto } from './mixing';
import { drawVoice, render } from './voices';

type Source = (seconds: number, chance: Chance) => Float32Array;

const noise: Source = (seconds, chance) => {
  const samples = randomNoise(seconds, chance);
  if (chance.happens(0.7)) return samples;
  const swellHz = chance.between(0.02, 0.3);
  return samples.map(
    (sample, index) => sample * (1.3 + Math.sin((2 * Math.PI * swellHz * index) / SAMPLE_RATE)),
  );
};

function drawNotes(chance: Chance): number[] {
  const root = chance.between(33, 72);
  const third = chance.pick([3, 4]);
  const chords = [
    [0],
    [0, 7],
    [0, third, 7],
    [0, third, 7],
    [0, third, 7, 12],
    [-12, 0, third, 7],
    [0, third, 7, 10, 14],
  ];
  return chance.pick(chords).map((interval) => root + interval);
}

const heldChord: Source = (seconds, chance) => {
  const samples = render(seconds, () => 0);
  const voice = drawVoice(chance, 0.003 * 2 ** chance.between(0, 8), 2 ** chance.between(1, 10));
  for (const midi of drawNotes(chance)) mixInto(samples, 0, voice(midi, seconds), 0.1);
  return samples;
};

const sine = (cycles: number): number => Math.sin(2 * Math.PI * cycles);
const sawtooth = (cycles: number): number => (cycles % 1) - 0.5;

/** Plain oscillators, some in detuned pairs that beat against each other. */
const drone: Source = (seconds, chance) => {
  const wave = chance.pick([sine, sawtooth]);
  const detunes = chance.pick([[0], [0, chance.between(0.02, 0.25)]]);
  const tones = drawNotes(chance).flatMap((midi) =>
    detunes.map((detune) => midiToHz(midi + detune)),
  );
  const glide = chance.happens(0.1) ? chance.between(0.02, 0.5) : 0;
  return render(seconds, (time) =>
    tones.reduce((sum, hz) => sum + 0.1 * wave(hz * time * (1 + glide * time)), 0),
  );
};

function resonate(samples: Float32Array, hz: number): Float32Array {
  const radius = 0.95;
  const feedback = 2 * radius * Math.cos((2 * Math.PI * hz) / SAMPLE_RATE);
  for (let index = 2; index < samples.length; index++) {
    samples[index] =
      0.3 * samples[index] + feedback * samples[index - 1] - radius ** 2 * samples[index - 2];
  }
  return samples;
}

/** Syllables of uneven length, with gliding pitch, hissed consonants and pauses. */
const babble: Source = (seconds, chance) => {
  const samples = render(seconds, () => 0);
  const voiceHz = chance.between(90, 230);
  const pace = chance.between(0.7, 1.3);
  const unevenness = chance.between(0.5, 1);
  const hissShare = chance.between(0.1, 0.6);
  for (let at = 0; at < seconds;) {
    if (chance.happens(hissShare)) {
      const hissSec = pace * chance.between(0.02, 0.12);
      mixInto(samples, at, shelved(randomNoise(hissSec, chance), 2000, 0), chance.between(0.3, 3));
      at += hissSec + chance.pick([0, 0, 0.04]);
    }
    const length = pace * 0.15 * 2 ** chance.between(-unevenness, unevenness);
    const hz = voiceHz * chance.between(0.85, 1.25);
    const glide = chance.between(-0.5, 0.4);
    const buzz = render(length, (time) => {
      const envelope = Math.min(1, time * 50, (length - time) * 30);
      return envelope * (((hz * time * (1 + glide * time)) % 1) - 0.5);
    });
    const vowel = resonate(resonate(buzz, chance.between(300, 800)), chance.between(900, 2400));
    mixInto(samples, at, vowel, chance.between(0.15, 0.5));
    at +=
      length + (chance.happens(0.1) ? chance.between(0.15, 0.9) : chance.pick([-0.02, 0, 0.03]));
  }
  return samples;
};

const speech: Source = (seconds, chance) =>
  synthesizeSpeech(seconds, SAMPLE_RATE, chance.below(1e6));

const SOURCES = [noise, heldChord, heldChord, drone, drone, babble, babble, speech];

/** Sound that has no beat: noise, held notes or something like speech. */
export function synthesizeBeatless(chance: Chance): Float32Array {
  const seconds = 5 * 2 ** chance.between(0, 2.8);
  const samples = chance.pick(SOURCES)(seconds, chance);
  if (chance.happens(0.25)) {
    samples.fill(0, 0, Math.round(chance.between(0, 0.2) * samples.length));
    samples.fill(0, Math.round(chance.between(0.6, 1) * samples.length));
  }
  if (chance.happens(0.2)) addReverb(samples, chance);
  if (chance.happens(0.15)) return inRandomRoom(samples, chance);
  if (chance.happens(0.65)) return samples;
  return mixed(samples, randomNoise(seconds, chance), 10 ** chance.between(-3, -0.7));
}
