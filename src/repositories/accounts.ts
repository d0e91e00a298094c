import { type Account, accountSchema } from '@charmade/contract/accounts';

import type { ApiClient } from '@/repositories/api-client';

export function getAccount(api: ApiClient): Promise<Account> {
  return api.sendRequest('GET', '/me', accountSchema);
}
