import { getRandomValues } from 'expo-crypto';

const TOKEN_KEY = 'installationToken';
const TOKEN_BYTE_COUNT = 32;

interface TokenStorage {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
}

async function loadOrCreateToken(storage: TokenStorage): Promise<string> {
  const storedToken = await storage.getItemAsync(TOKEN_KEY);
  if (storedToken) return storedToken;

  const bytes = getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT));
  const token = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await storage.setItemAsync(TOKEN_KEY, token);
  return token;
}

/** Concurrent first calls share one promise, so that they cannot create different tokens. */
export function createTokenProvider(storage: TokenStorage): () => Promise<string> {
  let token: Promise<string> | null = null;

  return () => {
    token ??= loadOrCreateToken(storage).catch((error: unknown) => {
      token = null;
      throw error;
    });
    return token;
  };
}
