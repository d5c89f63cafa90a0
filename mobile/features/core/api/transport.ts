export interface RawAnswer {
  status: number;
  body: string;
  header: (name: string) => string | null;
}

export interface FileUpload {
  method: 'POST' | 'PUT';
  url: string;
  /** Relative to the app's audio files. */
  audioPath: string;
  mimeType: string;
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}
