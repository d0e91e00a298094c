import { type Account, accountSchema } from '@charmade/contract/accounts';
import type { AvailabilityChange, ProfileInput } from '@charmade/contract/profiles';

import type { ApiClient } from '@/repositories/api-client';

export function saveProfile(api: ApiClient, profile: ProfileInput): Promise<Account> {
  return api.sendRequest('PUT', '/me/profile', accountSchema, { data: profile });
}

export function changeAvailability(api: ApiClient, change: AvailabilityChange): Promise<Account> {
  return api.sendRequest('PATCH', '/me/availability', accountSchema, { data: change });
}
