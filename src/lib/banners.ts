import type { AppNotification } from '@charmade/contract/notifications';

const MAX_QUEUED_BANNERS = 3;

/** Returns the path of the screen that a tap on the banner opens. */
export function getNotificationPath({
  category,
  conversationId,
}: AppNotification): '/rush' | '/chats' | `/conversations/${string}` {
  if (conversationId) return `/conversations/${conversationId}`;
  return category === 'rush' ? '/rush' : '/chats';
}

/** Appends `notification`, which replaces any earlier one that opens the same screen. */
export function enqueueBanner(queue: AppNotification[], notification: AppNotification): AppNotification[] {
  const others = queue.filter((queued) => getNotificationPath(queued) !== getNotificationPath(notification));
  return [...others, notification].slice(-MAX_QUEUED_BANNERS);
}
