import type { ComponentType } from 'react';

export type AdSlot = ComponentType<{ placement: 'browse' | 'chats' }>;
