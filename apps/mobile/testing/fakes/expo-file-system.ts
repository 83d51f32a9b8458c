import { resettable } from '../resettable';

/** The phone's files: bytes by URI. Uploads read from here. */
export const fakeFiles = resettable(() => ({ contents: new Map() }));

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  private inside = () => [...fakeFiles.contents.keys()].filter((uri) => uri.startsWith(this.uri));
  get exists() {
    return this.inside().length > 0;
  }
  create = () => undefined;
  delete = () => this.inside().forEach((uri) => fakeFiles.contents.delete(uri));
}

export class File {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return fakeFiles.contents.has(this.uri);
  }
  get extension() {
    return /\.\w+$/.exec(this.uri)?.[0] ?? '';
  }
  get size() {
    return fakeFiles.contents.get(this.uri)?.length ?? 0;
  }
  write = (content) => void fakeFiles.contents.set(this.uri, Buffer.from(content));
  delete = () => void fakeFiles.contents.delete(this.uri);
  copy = async (target) => {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    target.write(fakeFiles.contents.get(this.uri));
  };
}
