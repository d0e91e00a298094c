import { z } from 'zod';

export const staffRoleSchema = z.enum(['moderator', 'scheduler']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

export interface Staff {
  id: string;
  email: string;
  role: StaffRole;
}

export const STAFF_ACTION_LABELS = {
  sign_in: 'Signed in',
  dismiss_report: 'Dismissed a report',
  action_report: 'Marked a report as actioned',
  suspend: 'Suspended the account',
  reinstate: 'Reinstated the account',
  ban: 'Banned the account',
  lock_underage: 'Locked the account as underage',
  erase_lock: 'Erased a mistaken age lock',
  release_address: 'Allowed the address to sign up again',
  remove_photo: 'Removed a photo',
  create_rush_session: 'Scheduled a Rush session',
  edit_rush_session: 'Edited a Rush session',
  cancel_rush_session: 'Cancelled a Rush session',
};

export interface StaffAction {
  action: keyof typeof STAFF_ACTION_LABELS;
  userId?: string;
  /** The report, photo or Rush session that the action changed. */
  subjectId?: string;
}
