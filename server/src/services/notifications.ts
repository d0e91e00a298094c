import type { AppNotification } from '@charmade/contract/notifications';

import type { ServiceContext } from './context';

export function sendNotification(context: ServiceContext, userId: string, notification: AppNotification): void {
  context.emitter.emitToUser(userId, 'notification:created', notification);
}
