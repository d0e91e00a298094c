import type { Conversation } from '@charmade/contract/conversations';
import type { SystemEvent } from '@charmade/contract/messages';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export function formatClockTime(date: Date, locale?: string): string {
  return date.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
}

/** Names the day of `date`, or returns null for today. */
function formatPastDay(date: Date, now: Date, locale?: string): string | null {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return null;
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < daysInWeek) return date.toLocaleDateString(locale, { weekday: 'short' });
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(locale, { day: 'numeric', month: 'short', year });
}

/** The time in the Chats list: "14:05", "Yesterday", "Fri" or "3 Mar". */
export function formatListTime(date: Date, now: Date, locale?: string): string {
  return formatPastDay(date, now, locale) ?? formatClockTime(date, locale);
}

/** The heading above a run of messages: "Today 14:05". */
export function formatTimeHeading(date: Date, now: Date, locale?: string): string {
  return `${formatPastDay(date, now, locale) ?? 'Today'} ${formatClockTime(date, locale)}`;
}

export function formatSystemEvent(event: SystemEvent, isOwn: boolean, partnerName: string): string {
  if (event.type === 'game_score') return `You scored ${event.score} out of ${event.maxScore} together`;
  const inviteName = event.inviteKind === 'game' ? 'charades invite' : 'Hello invite';
  return isOwn ? `${partnerName} missed your ${inviteName}` : `You missed a ${inviteName}`;
}

/** The line under a name in the Chats list. */
export function formatConversationPreview({ state, partner, lastMessage }: Conversation): string {
  if (state === 'paused') return 'Chat paused';
  if (!lastMessage) return state === 'open' ? 'New match. Say hi!' : 'No messages';
  const isOwn = lastMessage.senderId !== partner.id;
  if (lastMessage.systemEvent) return formatSystemEvent(lastMessage.systemEvent, isOwn, partner.displayName);
  if (lastMessage.body === null) return isOwn ? 'You sent a photo' : 'Sent you a photo';
  const singleLineBody = lastMessage.body.replace(/\s+/g, ' ');
  return isOwn ? `You: ${singleLineBody}` : singleLineBody;
}
