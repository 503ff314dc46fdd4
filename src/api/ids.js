import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// A browser has randomUUID only on HTTPS, but random bytes everywhere.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
