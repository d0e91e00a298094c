import type { ServiceContext } from './context';
import type { Staff, StaffAction } from '../lib/staff';
import type { Transaction } from '../repositories/database';
import { insertStaffAction } from '../repositories/staff-actions';

/** Call it in the action's own transaction, so that no action commits without its log entry. */
export function logStaffAction(
  context: ServiceContext,
  db: Transaction,
  staff: Staff,
  action: StaffAction,
): Promise<void> {
  return insertStaffAction(db, staff.email, action, context.clock.now());
}
