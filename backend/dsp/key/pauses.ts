import { HZ_PER_POSITION, type PeakFrame } from './peaks';

/** Frames 35 dB under the loud ones hold the hiss of a pause, and no music. */
const MIN_SHARE_OF_LOUD_POWER = 3e-4;
/** The loudest 3 s do not set the level, since they may be a knock on the microphone. */
const LOUDEST_FRAMES = 16;

const MAINS_HZ = [50, 60];
/** The mains drift by up to 0.1%, and a peak is placed to half a hertz. */
const HUM = { drift: 0.001, slackHz: 0.5, prominence: 3.5, minPartials: 2, share: 0.75 };

/** Whether nearly all clear partials are overtones of the mains, which would pass for a chord. */
function isHum({ positions, prominences }: PeakFrame, mainsHz: number): boolean {
  let [clear, overtones] = [0, 0];
  for (let peak = 0; peak < positions.length; peak++) {
    if (prominences[peak] < HUM.prominence) continue;
    const hz = positions[peak] * HZ_PER_POSITION;
    const offset = Math.abs(hz - mainsHz * Math.round(hz / mainsHz));
    clear++;
    if (offset < HUM.slackHz + HUM.drift * hz) overtones++;
  }
  return overtones >= Math.max(HUM.minPartials, HUM.share * clear);
}

export function withoutPauses(frames: PeakFrame[]): PeakFrame[] {
  const powers = Float64Array.from(frames, ({ power }) => power).sort();
  const loudPower = powers[Math.max(0, powers.length - 1 - LOUDEST_FRAMES)];
  return frames.filter(
    (frame) =>
      frame.power > MIN_SHARE_OF_LOUD_POWER * loudPower && !MAINS_HZ.some((hz) => isHum(frame, hz)),
  );
}
