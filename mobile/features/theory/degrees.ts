import type { Mode } from '@key-and-tempo/contract';

/** A chord's harmonic function. */
export type Role =
  'tonic' | 'subdominant' | 'mediant' | 'dominant' | 'submediant' | 'leading tone' | 'subtonic';

export interface Degree {
  numeral: string;
  /** The scale degree's own name. Only the second differs from its role. */
  degreeName: Role | 'supertonic';
  role: Role;
  effect: string;
}

function degree(numeral: string, degreeName: Degree['degreeName'], effect: string): Degree {
  const role = degreeName === 'supertonic' ? 'subdominant' : degreeName;
  return { numeral, degreeName, role, effect };
}

export const DEGREES: Record<Mode, Degree[]> = {
  major: [
    degree('I', 'tonic', 'This is home, where the song comes to rest and most often ends.'),
    degree('ii', 'supertonic', 'It steps away from home and leads smoothly to the five chord.'),
    degree('iii', 'mediant', 'It is a soft, passing color that shares two notes with home.'),
    degree('IV', 'subdominant', 'It lifts the song away from home, often into a chorus.'),
    degree('V', 'dominant', 'It builds tension and pulls strongly back to the home chord.'),
    degree('vi', 'submediant', 'It is home’s sadder twin, and often takes its place.'),
    degree('vii°', 'leading tone', 'It is tense and brief, and wants to rise a half step home.'),
  ],
  minor: [
    degree('i', 'tonic', 'This is home, where the song comes to rest and most often ends.'),
    degree('ii°', 'supertonic', 'It is tense and brief, and sets up the five chord.'),
    degree('III', 'mediant', 'It is home’s brighter twin, and lets some light into the song.'),
    degree('iv', 'subdominant', 'It moves away from home and deepens the minor mood.'),
    degree('v', 'dominant', 'It leans gently back toward the home chord.'),
    degree('VI', 'submediant', 'It is warm and broad, and often climbs home through seven.'),
    degree('VII', 'subtonic', 'It steps up to home, or leads on to the bright three chord.'),
  ],
};
