import type { AppNotification } from '@charmade/contract/notifications';

import type { AppIconName } from '@/components/ui/app-icon';

export const NOTIFICATION_ICONS: Record<AppNotification['category'], AppIconName> = {
  matches: 'heart-outline',
  messages: 'chat-outline',
  invites: 'drama-masks',
  rush: 'lightning-bolt-outline',
};
