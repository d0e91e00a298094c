import { type Account, accountSchema, supportContactSchema } from '@charmade/contract/accounts';
import type { DateOfBirthSubmission } from '@charmade/contract/age';
import { emptyReplySchema } from '@charmade/contract/primitives';

import type { ApiClient } from '@/repositories/api-client';

export function getAccount(api: ApiClient): Promise<Account> {
  return api.sendRequest('GET', '/me', accountSchema);
}

export function submitDateOfBirth(api: ApiClient, submission: DateOfBirthSubmission): Promise<Account> {
  return api.sendRequest('PUT', '/me/date-of-birth', accountSchema, { data: submission });
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.sendRequest('DELETE', '/me', emptyReplySchema);
}

export async function getSupportEmail(api: ApiClient): Promise<string> {
  const { email } = await api.sendRequest('GET', '/support', supportContactSchema);
  return email;
}
