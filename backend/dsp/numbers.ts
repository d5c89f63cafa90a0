export const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

/** Adding 0 turns -0 into 0. */
export const roundTo = (value: number, decimals: number): number =>
  Math.round(value * 10 ** decimals) / 10 ** decimals + 0;

export function sumOf(values: ArrayLike<number>): number {
  let sum = 0;
  for (let at = 0; at < values.length; at++) sum += values[at];
  return sum;
}

export const meanOf = (values: ArrayLike<number>): number => sumOf(values) / (values.length || 1);

/** The place of the first greatest value. */
export function indexOfMax(values: ArrayLike<number>): number {
  let best = 0;
  for (let at = 1; at < values.length; at++) if (values[at] > values[best]) best = at;
  return best;
}

/** Turns logits into chances, in place. */
export function softmax(logits: Float32Array): Float32Array {
  const greatest = logits[indexOfMax(logits)];
  let sum = 0;
  for (let at = 0; at < logits.length; at++) sum += logits[at] = Math.exp(logits[at] - greatest);
  for (let at = 0; at < logits.length; at++) logits[at] /= sum;
  return logits;
}
