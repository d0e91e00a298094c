import { create } from 'zustand';

/** The invites whose sheet or outcome the member has closed. */
export const useDismissedInviteStore = create<{ inviteIds: string[] }>(() => ({ inviteIds: [] }));

export function dismissInvite(inviteId: string): void {
  useDismissedInviteStore.setState(({ inviteIds }) => ({ inviteIds: [...inviteIds, inviteId] }));
}

export function restoreInvite(inviteId: string): void {
  useDismissedInviteStore.setState(({ inviteIds }) => ({ inviteIds: inviteIds.filter((id) => id !== inviteId) }));
}
