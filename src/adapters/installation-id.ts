import { randomUUID } from 'expo-crypto';

import type { KeyValueStorage } from '@/adapters/storage';

const INSTALLATION_ID_KEY = 'installation-id';

/** Returns this installation's random id, creating it at the first call. It outlives sign-out and deletion. */
export async function getInstallationId(secureStorage: KeyValueStorage): Promise<string> {
  const storedId = await secureStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId) return storedId;
  const installationId = randomUUID();
  await secureStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
