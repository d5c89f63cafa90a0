/** Audio that a player can load. */
export interface OpenAudio {
  source: { uri: string; headers?: Record<string, string> };
  close?: () => void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number | null;
  mimeType: string | null;
  /** Puts the file among the app's audio files, whole or not at all. */
  keepAs: (path: string) => Promise<void>;
  /** Removes any copy that the picker made. The user's own file is never touched. */
  discard: () => void;
}
