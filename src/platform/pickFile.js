import { File } from 'expo-file-system';

/** Gives `{name, size, arrayBuffer()}`, or null if the person backs out. */
export async function pickFile() {
  // Phones disagree on a CSV's media type, so a filter would hide some of them.
  const { result } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (!result) return null;
  // Android gives an address such as "primary:stock.csv" or "msf:1042" in place of a name.
  const name = result.extension ? result.name.split(':').pop() : 'The chosen file';
  return { name, size: result.size, arrayBuffer: () => result.arrayBuffer() };
}
