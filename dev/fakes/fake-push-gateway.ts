import type { AppNotification } from '@charmade/contract/notifications';

import type { PushGateway } from '@/adapters/push-gateway';

/** Records its calls and delivers nothing. */
export class FakePushGateway implements PushGateway {
  readonly registeredAccountIds: string[] = [];
  readonly sentNotifications: AppNotification[] = [];

  register(accountId: string): void {
    this.registeredAccountIds.push(accountId);
  }

  send(notification: AppNotification): void {
    this.sentNotifications.push(notification);
  }
}
