import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Profile, TokenPair } from "../api/generated";
import type { SecureStorage } from "../domain/dependencies/SecureStorage";

const TOKENS_KEY = "session-tokens";
// A profile lists every assigned site, so it can exceed the size of a secure storage value.
const USER_KEY = "session-user";

type StoredSession = { user: Profile; tokens: TokenPair };

export async function readStoredSession(storage: SecureStorage): Promise<StoredSession | null> {
  const [user, tokens] = await Promise.all([
    AsyncStorage.getItem(USER_KEY),
    storage.getItem(TOKENS_KEY),
  ]);
  return user && tokens ? { user: JSON.parse(user), tokens: JSON.parse(tokens) } : null;
}

export async function writeStoredSession(
  storage: SecureStorage,
  { user, tokens }: StoredSession,
): Promise<void> {
  await writeStoredTokens(storage, tokens);
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export function writeStoredTokens(storage: SecureStorage, tokens: TokenPair): Promise<void> {
  return storage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export async function deleteStoredSession(storage: SecureStorage): Promise<void> {
  await Promise.all([storage.deleteItem(TOKENS_KEY), AsyncStorage.removeItem(USER_KEY)]);
}
