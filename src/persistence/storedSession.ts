import type { Session } from '@persiana/contracts/auth';
import { deviceStorage } from './deviceStorage';
import { secretStorage } from './secretStorage';

const TOKEN_KEY = 'session.token';
const PROFILE_KEY = 'session.profile';

interface StoredProfile {
  session: Session;
  branchId: string | null;
}

export async function readStoredSession(): Promise<(StoredProfile & { token: string }) | null> {
  const token = await secretStorage.getItem(TOKEN_KEY);
  const profile = await deviceStorage.getItem(PROFILE_KEY);
  return token && profile ? { token, ...(JSON.parse(profile) as StoredProfile) } : null;
}

export function storeToken(token: string): Promise<void> {
  return secretStorage.setItem(TOKEN_KEY, token);
}

export function storeProfile(profile: StoredProfile): Promise<void> {
  return deviceStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
}

export async function clearStoredSession(): Promise<void> {
  await secretStorage.removeItem(TOKEN_KEY);
  await deviceStorage.removeItem(PROFILE_KEY);
}
