/** The part of expo-file-system that the app uses, on real files. Like the real one, it throws for a missing file. */
const fs = require('node:fs');
const path = require('node:path');

const disk = require('./disk');
const faults = require('./faults');

class Entry {
  constructor(...parts) {
    this.path = path.join(...parts.map((part) => part.path ?? part.replace('file://', '')));
    this.uri = `file://${this.path}`;
    this.name = path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    faults.step('delete file');
    fs.rmSync(this.path, { recursive: true });
  }
}

class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  create({ overwrite } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content, { append } = {}) {
    faults.step('write file');
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async copy(target) {
    faults.step('copy file');
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }
}

class Directory extends Entry {
  create({ idempotent } = {}) {
    if (!idempotent || !this.exists) fs.mkdirSync(this.path);
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

module.exports = {
  File,
  Directory,
  Paths: { document: new Directory(disk.document), cache: new Directory(disk.cache) },
};
