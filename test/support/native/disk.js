/** The phone's storage: a real temporary folder, emptied between tests. */
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const root = path.join(os.tmpdir(), `puppy-test-${require('node:crypto').randomUUID()}`);
const folders = {
  document: path.join(root, 'document'),
  cache: path.join(root, 'cache'),
  sqlite: path.join(root, 'document', 'SQLite'),
};

const remove = () => fs.rmSync(root, { recursive: true, force: true });

module.exports = {
  ...folders,
  remove,
  format() {
    remove();
    for (const folder of Object.values(folders)) fs.mkdirSync(folder, { recursive: true });
  },
  /** Every file under `folder`, as full paths. */
  files(folder = root) {
    if (!fs.existsSync(folder)) return [];
    const paths = fs
      .readdirSync(folder, { recursive: true })
      .map((name) => path.join(folder, name));
    return paths.filter((each) => fs.statSync(each).isFile());
  },
  /** Writes a file into the cache, as a picker would, and gives its `file://` address. */
  cacheFile(name, content) {
    fs.writeFileSync(path.join(folders.cache, name), content);
    return `file://${folders.cache}/${name}`;
  },
};
