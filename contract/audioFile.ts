export const AUDIO_FORMATS = ['mp3', 'wav', 'flac', 'ogg', 'm4a'] as const;
export type AudioFormat = (typeof AUDIO_FORMATS)[number];

/** Recorders and shops also save the five formats under these names. */
const OTHER_EXTENSIONS = { wave: 'wav', oga: 'ogg', opus: 'ogg', m4b: 'm4a', mp4: 'm4a' } as const;

const FORMAT_BY_EXTENSION: ReadonlyMap<string, AudioFormat> = new Map([
  ...AUDIO_FORMATS.map((format) => [format, format] as const),
  ...Object.entries(OTHER_EXTENSIONS),
]);

export const MIME_TYPE_BY_FORMAT: Record<AudioFormat, string> = {
  mp3: 'audio/mpeg',
  wav: 'audio/wav',
  flac: 'audio/flac',
  ogg: 'audio/ogg',
  m4a: 'audio/mp4',
};

export const MAX_FILE_BYTES = 200 * 1024 ** 2;
export const MIN_DURATION_SEC = 5;
/** Longer audio is analyzed in evenly spread excerpts that add up to this. */
export const MAX_ANALYZED_SEC = 20 * 60;
export const ACCEPTED_FORMATS = 'MP3, WAV, FLAC, OGG or M4A';
export const ACCEPTED_SIZE = 'up to 200 MB';

const HEADLINE_BY_REFUSAL = {
  too_large: 'File is larger than 200 MB',
  unsupported_format: 'Unsupported format',
} as const;

export interface FileRefusal {
  errorCode: keyof typeof HEADLINE_BY_REFUSAL;
  headline: string;
  detail: string;
}

interface FileFacts {
  name: string;
  sizeBytes?: number | null;
  mimeType?: string | null;
}

type FileCheck = { ok: true; format: AudioFormat } | ({ ok: false } & FileRefusal);

// Phones report audio under many types (M4A as video/mp4), so only these refuse a file.
const PLAINLY_NOT_AUDIO = /^(image\/|text\/|application\/pdf)/i;

export function refuseFile(errorCode: FileRefusal['errorCode'], name: string): FileRefusal {
  return {
    errorCode,
    headline: HEADLINE_BY_REFUSAL[errorCode],
    detail: `“${name}” can’t be analyzed. Choose ${ACCEPTED_FORMATS}, ${ACCEPTED_SIZE}.`,
  };
}

/** An unknown size or MIME type passes: the server sees the real bytes. */
export function checkAudioFile({ name, sizeBytes, mimeType }: FileFacts): FileCheck {
  const extension = /\.(\w+)\s*$/.exec(name)?.[1] ?? '';
  const format = FORMAT_BY_EXTENSION.get(extension.toLowerCase());
  if (!format || PLAINLY_NOT_AUDIO.test(mimeType ?? '')) {
    return { ok: false, ...refuseFile('unsupported_format', name) };
  }
  if ((sizeBytes ?? 0) > MAX_FILE_BYTES) return { ok: false, ...refuseFile('too_large', name) };
  return { ok: true, format };
}
