import { type RushLobby, rushLobbySchema } from '@charmade/contract/rush';

import type { ApiClient } from '@/repositories/api-client';

export function getRushLobby(api: ApiClient): Promise<RushLobby> {
  return api.sendRequest('GET', '/rush', rushLobbySchema);
}

export function saveCheckIn(api: ApiClient, sessionId: string, isCheckedIn: boolean): Promise<RushLobby> {
  return api.sendRequest(isCheckedIn ? 'PUT' : 'DELETE', `/rush/sessions/${sessionId}/check-in`, rushLobbySchema);
}
