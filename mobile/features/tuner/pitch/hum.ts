import { type Frame, FRAME_LENGTH, FRAME_RATE, LEAD, rmsOf } from './frameCutter';
import { centsBetween, isSameNote } from './notes';
import { createPitchFinder, type Estimate } from './pitchFinder';

const MAINS_HZ = [50, 60];
const HUM_PITCHES = MAINS_HZ.flatMap((hz) => [hz, 2 * hz, 3 * hz, 4 * hz]);
/** The nearest notes, G1, G2, D3 and G3, are 35 cents from one of those. */
const HUM_CENTS = 20;

/** A frame this clear has too little hum to move its pitch. */
const PURE_CLARITY = 0.998;
/** What is left of a frame without its hum must be this loud and clear to be trusted. */
const CLEANED = { minRms: 0.0005, minClarity: 0.9 };
/** The right mains frequency leaves a frame this many times nearer to perfect clarity. */
const TELLING_GAIN = 3;
/** The most frames for which a frequency that has worked is kept while it does not. */
const MOST_TRUST = 10;

export const isHumPitch = (hz: number): boolean =>
  HUM_PITCHES.some((humHz) => Math.abs(centsBetween(hz, humHz)) < HUM_CENTS);

/**
 * Takes from each sample the one a mains cycle before it. That cancels hum with all its overtones,
 * and changes a string's tone but not its pitch.
 */
function cancelHum({ withLead }: Frame, mainsHz: number, into: Float32Array): void {
  const cycle = FRAME_RATE / mainsHz;
  const start = LEAD - Math.ceil(cycle);
  const shareOfNext = Math.ceil(cycle) - cycle;
  for (let i = 0; i < FRAME_LENGTH; i++) {
    const earlier = withLead[start + i];
    into[i] = withLead[LEAD + i] - earlier - shareOfNext * (withLead[start + i + 1] - earlier);
  }
}

/** The pitch of a frame as it is or without its hum, whichever is clearer or keeps `ringingHz`. */
type HumProofFinder = (frame: Frame, ringingHz: number | null) => number | null;

/** Tries one mains frequency a frame, since trying both would cost half as much again. */
export function createHumProofFinder(): HumProofFinder {
  const findPitch = createPitchFinder();
  const withoutHum = new Float32Array(FRAME_LENGTH);
  let [mainsHz, otherMainsHz] = MAINS_HZ;
  let trust = 0;

  function findCleaned(frame: Frame, ringingHz: number | null): Estimate | null {
    cancelHum(frame, mainsHz, withoutHum);
    const estimate = rmsOf(withoutHum) >= CLEANED.minRms ? findPitch(withoutHum, ringingHz) : null;
    return estimate && estimate.clarity >= CLEANED.minClarity ? estimate : null;
  }

  function weighMains(hasWorked: boolean): void {
    trust = hasWorked ? Math.min(trust + 1, MOST_TRUST) : Math.max(trust - 1, 0);
    if (trust === 0) [mainsHz, otherMainsHz] = [otherMainsHz, mainsHz];
  }

  return (frame, ringingHz) => {
    const holds = ({ hz }: Estimate): boolean => ringingHz === null || isSameNote(hz, ringingHz);
    const plain = findPitch(frame.samples, ringingHz);
    if (plain && plain.clarity >= PURE_CLARITY && holds(plain)) return plain.hz;

    const cleaned = findCleaned(frame, ringingHz);
    if (!plain || !cleaned) {
      weighMains(cleaned !== null);
      return (cleaned ?? plain)?.hz ?? null;
    }
    const gain = (1 - plain.clarity) / (1 - cleaned.clarity);
    const isBetter = holds(cleaned) === holds(plain) ? gain > 1 : holds(cleaned);
    weighMains(isBetter && (gain > TELLING_GAIN || !isSameNote(plain.hz, cleaned.hz)));
    return (isBetter ? cleaned : plain).hz;
  };
}
