import { Directory, File, Paths } from 'expo-file-system';
import { v5 } from 'uuid';

const folder = () => new Directory(Paths.document, 'stored');

// A key may be too long for a file's name.
const fileOf = (key) => new File(folder(), v5(key, v5.URL));

/** Texts by key, each in a file. */
export const largeValues = {
  async get(key) {
    const file = fileOf(key);
    return file.exists ? file.text() : undefined;
  },
  // Written aside first, so that a phone that dies halfway keeps the earlier text.
  async set(key, text) {
    const next = fileOf(`${key}/next`);
    next.create({ intermediates: true, overwrite: true });
    next.write(text);
    await next.move(fileOf(key), { overwrite: true });
  },
  async delMany(keys) {
    for (const file of keys.map(fileOf)) if (file.exists) file.delete();
  },
};
