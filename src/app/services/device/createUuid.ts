import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

// Hermes has no global `crypto`, which uuid would otherwise read.
export function createUuid(): string {
  return v4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
