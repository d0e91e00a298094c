import type { FastifyInstance } from 'fastify';

import { ApiError } from '../lib/api-error';
import type { Staff, StaffRole } from '../lib/staff';
import type { ServiceContext } from '../services/context';
import { findSignedInStaff } from '../services/staff-sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The roles that may use an admin route. Without it, nobody may. */
    staffRoles?: readonly StaffRole[];
  }

  interface FastifyRequest {
    /** The signed-in staff member. Set only on `staff` routes. */
    staff: Staff;
  }
}

export const SESSION_COOKIE = 'staff_session';
export const SIGN_IN_PATH = '/admin/sign-in';

export const MODERATOR_ACCESS = { access: 'staff', staffRoles: ['moderator'] } as const;
export const SCHEDULER_ACCESS = { access: 'staff', staffRoles: ['scheduler'] } as const;
export const ANY_STAFF_ACCESS = { access: 'staff', staffRoles: ['moderator', 'scheduler'] } as const;

/** Closes every admin route, unless it is `public` or its `config.staffRoles` holds the staff member's role. */
export function registerStaffGuard(app: FastifyInstance, context: ServiceContext): void {
  app.decorateRequest('staff');
  app.addHook('onRequest', async (request, reply) => {
    const { access, staffRoles = [] } = request.routeOptions.config;
    if (access === 'public') return;

    const token = request.cookies[SESSION_COOKIE];
    const staff = token && (await findSignedInStaff(context, token));
    if (!staff) return reply.redirect(SIGN_IN_PATH, 303);

    request.staff = staff;
    if (!request.is404 && !staffRoles.includes(staff.role)) {
      throw new ApiError(403, 'forbidden', `A ${staff.role} can't open this page.`);
    }
  });
}
