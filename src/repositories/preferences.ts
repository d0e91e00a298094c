import { type Account, accountSchema } from '@charmade/contract/accounts';
import type { Preferences } from '@charmade/contract/preferences';

import type { ApiClient } from '@/repositories/api-client';

export function savePreferences(api: ApiClient, preferences: Preferences): Promise<Account> {
  return api.sendRequest('PUT', '/me/preferences', accountSchema, { data: preferences });
}
