// expo-file-system over a Map. It throws where the Swift and Kotlin classes do.
export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

/** The bytes of every file, by address. */
export const disk = new Map();
/** Every `[address, bytes]` that the app has written whole, including those since deleted. */
export const writes = [];
const folders = new Set();

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const isFolder = (uri) => folders.has(uri) || Object.values(Paths).some((root) => root.uri === uri);
const need = (condition, problem) => {
  if (!condition) throw new Error(problem);
};

/** Leaves a file in the cache, as a picker or the printer does, and gives its address. */
export const leaveInCache = (folder, name, bytes) => {
  const uri = `${Paths.cache.uri}/${folder}/${name}`;
  folders.add(parentOf(uri));
  disk.set(uri, Uint8Array.from(bytes));
  return uri;
};

class Place {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

export class Directory extends Place {
  get exists() {
    return isFolder(this.uri);
  }

  create({ idempotent } = {}) {
    need(idempotent || !this.exists, 'The folder already exists');
    folders.add(this.uri);
  }

  delete() {
    need(folders.delete(this.uri), 'The path does not exist');
    [...disk.keys()].filter((uri) => parentOf(uri) === this.uri).forEach((uri) => disk.delete(uri));
  }
}

export class File extends Place {
  get exists() {
    return disk.has(this.uri);
  }

  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }

  async bytes() {
    need(this.exists, 'The path does not exist');
    return disk.get(this.uri).slice();
  }

  create() {
    need(!this.exists, 'The file already exists');
    this.write([]);
  }

  write(bytes) {
    need(this.parentDirectory.exists, 'The folder does not exist');
    disk.set(this.uri, Uint8Array.from(bytes));
    writes.push([this.uri, disk.get(this.uri)]);
  }

  delete() {
    need(disk.delete(this.uri), 'The path does not exist');
  }

  rename(name) {
    const target = new File(this.parentDirectory, name);
    need(!target.exists, 'The destination already exists');
    disk.set(target.uri, disk.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }

  open(mode) {
    need(this.exists, 'The path does not exist');
    let isOpen = true;
    const handle = {
      offset: 0,
      size: this.size,
      readBytes: (length) => {
        need(isOpen && mode === FileMode.ReadOnly, 'The handle cannot be read');
        return disk.get(this.uri).slice(handle.offset, (handle.offset += length));
      },
      writeBytes: (bytes) => {
        need(isOpen && mode === FileMode.WriteOnly, 'The handle cannot be written');
        disk.set(this.uri, Uint8Array.from([...disk.get(this.uri), ...bytes]));
      },
      close: () => (isOpen = false),
    };
    return handle;
  }
}
