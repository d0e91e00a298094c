import type { AccountStatus } from '@charmade/contract/accounts';
import { REPORT_REASON_LABELS } from '@charmade/contract/reports';

import type { AccountAction, ReportState } from '../lib/moderation';
import { STAFF_ACTION_LABELS } from '../lib/staff';

const ACCOUNT_STATUS_LABELS: Record<AccountStatus, string> = {
  active: 'Active',
  underage_locked: 'Locked as underage',
  suspended: 'Suspended',
  banned: 'Banned',
  deleted: 'Deleted',
};

const REPORT_STATE_LABELS: Record<ReportState, string> = { open: 'Open', actioned: 'Actioned', dismissed: 'Dismissed' };

const ACCOUNT_ACTION_BUTTONS: Record<
  AccountAction,
  { label: string; question?: string; message: string; isDestructive?: boolean }
> = {
  suspend: {
    label: 'Suspend',
    question: 'Suspend this member?',
    message:
      'They lose access until they are reinstated, and keep their matches. The open reports on this page become actioned.',
  },
  lock_underage: {
    label: 'Lock as underage',
    message:
      'They lose access, whatever their date of birth, until they are reinstated. The open reports on this page become actioned.',
  },
  ban: {
    label: 'Ban',
    question: 'Ban this member?',
    message:
      "They lose access, their matches end for good, and their address can't sign up again. The open reports on this page become actioned.",
    isDestructive: true,
  },
  reinstate: {
    label: 'Reinstate',
    question: 'Reinstate this member?',
    message: 'They can use Charmade again at once.',
  },
  release_address: { label: 'Clear the address', message: 'The address of this deleted account can sign up again.' },
  erase_lock: {
    label: 'Erase mistaken lock',
    message:
      'Only for an adult who mistyped their date of birth. The account is erased, and its address and phone can sign up again.',
    isDestructive: true,
  },
};

/** The texts that the moderators' templates show for stored values. */
export const MODERATION_LABELS = {
  accountActions: ACCOUNT_ACTION_BUTTONS,
  accountStatuses: ACCOUNT_STATUS_LABELS,
  reportReasons: REPORT_REASON_LABELS,
  reportStates: REPORT_STATE_LABELS,
  staffActions: STAFF_ACTION_LABELS,
};
