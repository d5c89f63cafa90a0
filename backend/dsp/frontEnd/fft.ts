import loadPffft from '@echogarden/pffft-wasm/simd';

const pffft = await loadPffft();
const REAL_TRANSFORM = 0;
const FORWARD = 0;
const BACKWARD = 1;

/**
 * An in-place real FFT. The spectrum is laid out as [DC, Nyquist, re1, im1, re2, im2, …], and
 * `backward` after `forward` scales by the size.
 */
interface RealFft {
  /** A view of WASM memory. Ask again after creating another size, which may move it. */
  buffer(): Float32Array;
  forward(): void;
  backward(): void;
}

const fftBySize = new Map<number, RealFft>();

/** One transform per size is shared by the whole thread, so use its buffer before yielding. */
export function realFft(size: number): RealFft {
  const fft = fftBySize.get(size) ?? allocateFft(size);
  fftBySize.set(size, fft);
  return fft;
}

function allocateFft(size: number): RealFft {
  const setup = pffft._pffft_new_setup(size, REAL_TRANSFORM);
  const data = pffft._pffft_aligned_malloc(size * Float32Array.BYTES_PER_ELEMENT);
  const work = pffft._pffft_aligned_malloc(size * Float32Array.BYTES_PER_ELEMENT);
  let view = new Float32Array(0);
  return {
    buffer() {
      if (view.length === 0)
        view = new Float32Array(pffft.HEAPF32.buffer as ArrayBuffer, data, size);
      return view;
    },
    forward: () => pffft._pffft_transform_ordered(setup, data, data, work, FORWARD),
    backward: () => pffft._pffft_transform_ordered(setup, data, data, work, BACKWARD),
  };
}
