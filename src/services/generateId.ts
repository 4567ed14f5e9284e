import { getRandomValues } from 'expo-crypto';
import { v4 as uuidv4 } from 'uuid';

/** Not `randomUUID`, which browsers withhold from a page served by plain HTTP on a shop's network. */
export function generateId(): string {
  return uuidv4({ random: getRandomValues(new Uint8Array(16)) });
}
