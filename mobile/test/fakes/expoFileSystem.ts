/** An in-memory stand-in for the part of expo-file-system that the file services use. */
export const fileContents = new Map<string, unknown>();

type PathSegment = string | { uri: string };

const joinUri = (segments: PathSegment[]) =>
  segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');

export const Paths = { cache: 'file:///cache' };

export class File {
  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinUri(segments);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return fileContents.has(this.uri);
  }

  create() {
    if (fileContents.has(this.uri)) throw new Error(`${this.uri} already exists`);
    fileContents.set(this.uri, '');
  }

  async write(content: unknown) {
    fileContents.set(this.uri, content);
  }

  async bytes() {
    return fileContents.get(this.uri);
  }

  delete() {
    fileContents.delete(this.uri);
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn();
  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return this.list().length > 0;
  }

  create() {}

  createFile(name: string) {
    const file = new File(this, name);
    file.create();
    return file;
  }

  list() {
    const uris = [...fileContents.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
  }
}
