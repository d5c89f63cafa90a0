import { standInServer } from './standInServer';

// Stands in for expo-file-system, with the behaviour of its Swift and Kotlin source.

export const disk = {
  /** Sizes by URI. */
  files: new Map<string, number>(),
  /** What was last written to a URI. */
  contents: new Map<string, string | Uint8Array>(),
  isFull: false,
};

/** Android asks such a provider's pipe for its size, copies that many bytes, and reports success. */
export const CLOUD_PROVIDER = 'content://cloud';

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
const folders = new Set(['file:///document', 'file:///cache']);

export const FileMode = { ReadOnly: 'r' };
export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

export class Directory {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return folders.has(this.uri) || this.descendants().length > 0;
  }
  get size() {
    return this.descendants().reduce((sum, uri) => sum + disk.files.get(uri), 0);
  }
  create() {
    folders.add(this.uri);
  }
  delete() {
    if (!this.exists) throw new Error('The folder does not exist');
    for (const uri of this.descendants()) disk.files.delete(uri);
    folders.delete(this.uri);
  }
  list() {
    if (!this.exists) throw new Error('The folder does not exist');
    const children = this.descendants().map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
    return [...new Set(children)].map((name) =>
      new File(this, name).exists ? new File(this, name) : new Directory(this, name),
    );
  }
  private descendants() {
    return [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
}

export const Paths = {
  document: new Directory('file:///document'),
  cache: new Directory('file:///cache'),
};

export class File {
  /** Rejects for an HTTP error, unlike `upload`. */
  static async downloadFileAsync(url, destination, { headers, signal }) {
    const response = await fetch(url, { method: 'GET', headers, signal });
    if (response.status >= 300) throw new Error(`Unable to download: status ${response.status}`);
    destination.write(await response.text());
    return destination;
  }

  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get parentDirectory() {
    return new Directory(this.uri.replace(/\/[^/]*$/, ''));
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri) ?? 0;
  }
  write(content) {
    if (disk.isFull) throw new Error('No space left on device');
    disk.files.set(this.uri, content.length);
    disk.contents.set(this.uri, content);
  }
  async bytes() {
    return this.read(this.size);
  }
  open() {
    return { readBytes: (length) => this.read(length), close() {} };
  }
  private read(length) {
    if (!this.exists) throw new Error('The file does not exist');
    return disk.contents.get(this.uri)?.slice(0, length) ?? new Uint8Array(length);
  }
  async text() {
    if (!this.exists) throw new Error('The file does not exist');
    return disk.contents.get(this.uri);
  }
  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('The file does not exist');
  }
  async copy(destination) {
    this.checkRelocation(destination);
    const size = this.uri.startsWith(CLOUD_PROVIDER) ? 0 : this.size;
    disk.files.set(destination.uri, disk.isFull ? size / 2 : size);
    if (disk.isFull) throw new Error('No space left on device');
  }
  async move(destination) {
    this.checkRelocation(destination);
    disk.files.set(destination.uri, this.size);
    this.delete();
    this.uri = destination.uri;
  }
  /** Resolves for an HTTP error, and rejects for an abort or a lost connection. */
  async upload(url, options) {
    if (!this.exists) throw new Error('File does not exist');
    return standInServer.receiveUpload({ url, partName: this.name, size: this.size, ...options });
  }
  private checkRelocation(destination) {
    if (!this.exists || destination.exists || !destination.parentDirectory.exists) {
      throw new Error('The file cannot be relocated');
    }
  }
}
