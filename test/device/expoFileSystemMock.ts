/** expo-file-system on node:fs. Like the library, it throws for a missing file or parent directory. */
import * as fs from 'node:fs';
import path from 'node:path';

class Entry {
  uri: string;
  constructor(...parts: (string | { uri: string })[]) {
    this.uri = path.join(...parts.map((part) => (typeof part === 'string' ? part : part.uri)));
  }
  get name() {
    return path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
}

class Directory extends Entry {
  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    fs.mkdirSync(this.uri, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.uri, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

class File extends Entry {
  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }
  get size() {
    return this.exists ? fs.statSync(this.uri).size : 0;
  }
  create() {
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }
  write(bytes: Uint8Array, { append }) {
    fs.writeFileSync(this.uri, bytes, { flag: append ? 'a' : 'w' });
  }
  delete() {
    fs.unlinkSync(this.uri);
  }
  move(destination: File) {
    return fs.promises.rename(this.uri, destination.uri);
  }
  open() {
    const bytes = fs.readFileSync(this.uri);
    return {
      offset: 0,
      readBytes(byteLength: number) {
        return bytes.subarray(this.offset, this.offset + byteLength);
      },
      close: () => undefined,
    };
  }
}

module.exports = { File, Directory, Paths: {}, FileMode: { ReadOnly: 'r' } };
