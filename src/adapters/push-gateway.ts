import type { AppNotification } from '@charmade/contract/notifications';

/** Delivers notifications outside the app's own screen. */
export interface PushGateway {
  /** Called at the start of each member's session. */
  register(accountId: string): void;
  /** Called for a notification that arrives while the app is in the background. */
  send(notification: AppNotification): void;
}
