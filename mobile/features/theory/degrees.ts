import type { Mode } from '@key-and-tempo/contract';

type ScaleRole =
  'tonic' | 'subdominant' | 'mediant' | 'dominant' | 'submediant' | 'leading tone' | 'subtonic';

/** A chord's harmonic function. */
export type Role = ScaleRole | 'secondary dominant' | 'borrowed' | 'chromatic';

interface Degree {
  /** The scale degree's own name. Only the second differs from its role. */
  degreeName: ScaleRole | 'supertonic';
  role: ScaleRole;
  effect: string;
}

function degree(degreeName: Degree['degreeName'], effect: string): Degree {
  const role = degreeName === 'supertonic' ? 'subdominant' : degreeName;
  return { degreeName, role, effect };
}

export const DEGREES: Record<Mode, Degree[]> = {
  major: [
    degree('tonic', 'This is home, where the song comes to rest and most often ends.'),
    degree('supertonic', 'It steps away from home and leads smoothly to the five chord.'),
    degree('mediant', 'It is a soft, passing color that shares two notes with home.'),
    degree('subdominant', 'It lifts the song away from home, often into a chorus.'),
    degree('dominant', 'It builds tension and pulls strongly back to the home chord.'),
    degree('submediant', 'It is home’s sadder twin, and often takes its place.'),
    degree('leading tone', 'It is tense and brief, and wants to rise a half step home.'),
  ],
  minor: [
    degree('tonic', 'This is home, where the song comes to rest and most often ends.'),
    degree('supertonic', 'It is tense and brief, and sets up the five chord.'),
    degree('mediant', 'It is home’s brighter twin, and lets some light into the song.'),
    degree('subdominant', 'It moves away from home and deepens the minor mood.'),
    degree('dominant', 'It leans gently back toward the home chord.'),
    degree('submediant', 'It is warm and broad, and often climbs home through seven.'),
    degree('subtonic', 'It steps up to home, or leads on to the bright three chord.'),
  ],
};
