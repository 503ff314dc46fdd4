import { File } from 'expo-file-system';

/** Gives `{name, size, arrayBuffer()}`, or null if the person backs out. */
export async function pickFile() {
  // Phones disagree on a CSV's media type, so a filter would hide some of them.
  const { result } = await File.pickFileAsync({ mimeTypes: '*/*' });
  return result;
}
