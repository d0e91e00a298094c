import type { ComponentType } from 'react';

/** Draws one ad across the width of its parent. */
export type AdSlot = ComponentType<{ placement: 'browse' | 'chats' }>;
