import { isHumPitch } from './hum';
import { centsBetween, isSameNote } from './notes';

/** `likely` is a sound too new to judge, in a room that gives no reason to doubt it. */
type Standing = 'certain' | 'likely' | 'other';

/** Judges whether each frame's pitch is a string's, from how its sound has behaved so far. */
type StringGate = (hz: number | null, level: number) => Standing;

interface Moment {
  hz: number;
  level: number;
}

// Frames come 23 ms apart, and levels are RMS.
const REMEMBERED_FRAMES = 40;
/** No syllable holds its pitch this well. The longer spans allow for a faint string in noise. */
const STEADY = [
  { frames: 8, cents: 3 },
  { frames: 12, cents: 10 },
  { frames: 24, cents: 40 },
];
/** A string stays certain across a break this long. */
const BREAK_FRAMES = 12;
/** Louder sounds are not taken for talk, because a hard pluck also starts unsteadily. */
const TALK = { maxLevel: 0.05, minFrames: 2, waryFrames: 130, outdoneBy: 4 };
/** Louder sounds are not taken for hum, so that a reference tone can have any pitch. */
const HUM = { maxLevel: 0.04, fadedTo: 0.8, averagedFrames: 8 };

const meanOf = (moments: Moment[], field: keyof Moment): number =>
  moments.reduce((sum, moment) => sum + moment[field], 0) / moments.length;

function isSteady(sound: Moment[]): boolean {
  return STEADY.some(({ frames, cents }) => {
    const pitches = sound.slice(-frames).map(({ hz }) => hz);
    const spread = centsBetween(Math.max(...pitches), Math.min(...pitches));
    return pitches.length === frames && spread < cents;
  });
}

/** A string that is tuned through the pitch of the mains fades, and hum does not. */
function isHum(sound: Moment[]): boolean {
  const [first, last] = [sound.slice(0, HUM.averagedFrames), sound.slice(-HUM.averagedFrames)];
  const level = meanOf(last, 'level');
  const hasFaded = level < HUM.fadedTo * meanOf(first, 'level');
  return level < HUM.maxLevel && !hasFaded && isHumPitch(meanOf(last, 'hz'));
}

export function createStringGate(): StringGate {
  let now = 0;
  /** The frames since the pitch last broke off or jumped. */
  let sound: Moment[] = [];
  let lastString: { hz: number; at: number } | null = null;
  let talk = { level: 0, until: 0 };
  let couldBeTalk = false;

  /** A quiet sound that ends before it has steadied was a syllable, and more will follow. */
  function endSound(): void {
    const peak = Math.max(...sound.map(({ level }) => level));
    if (couldBeTalk && sound.length >= TALK.minFrames && peak < TALK.maxLevel) {
      const level = Math.max(peak, now < talk.until ? talk.level : 0);
      talk = { level, until: now + TALK.waryFrames };
    }
    sound = [];
  }

  const continuesString = (hz: number): boolean =>
    lastString !== null && now - lastString.at <= BREAK_FRAMES && isSameNote(hz, lastString.hz);

  return (hz, level) => {
    now++;
    const previous = sound.at(-1);
    if (previous && (hz === null || !isSameNote(hz, previous.hz))) endSound();
    if (hz === null) return 'other';

    sound = [...sound, { hz, level }].slice(-REMEMBERED_FRAMES);
    couldBeTalk = false;
    if (isHum(sound)) return 'other';
    if (continuesString(hz) || isSteady(sound)) {
      lastString = { hz, at: now };
      return 'certain';
    }
    couldBeTalk = true;
    return now < talk.until && level < TALK.outdoneBy * talk.level ? 'other' : 'likely';
  };
}
