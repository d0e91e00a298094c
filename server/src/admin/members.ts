import { photoSizeSchema } from '@charmade/contract/photos';
import { idSchema, userIdParamsSchema } from '@charmade/contract/primitives';
import { emailSchema } from '@charmade/contract/sessions';
import { z } from 'zod';

import { createErrorPageHandler } from './error-pages';
import { MODERATOR_ACCESS } from './guard';
import { MODERATION_LABELS } from './labels';
import { redirectWithNotice, renderPage } from './pages';
import { ApiError } from '../lib/api-error';
import { accountActionSchema } from '../lib/moderation';
import type { RoutePlugin } from '../routes/route-plugin';
import { findUserIdByEmail } from '../services/denylist';
import { applyAccountAction, getUserDetail, readModeratedPhoto, removeProfilePhoto } from '../services/moderation';

const accountActionFormSchema = z.object({
  action: accountActionSchema,
  lastSeenSequenceNumber: z.coerce.number().pipe(z.int32()).default(0),
});
const photoParamsSchema = userIdParamsSchema.extend({ photoId: idSchema });

export function getMemberPath(userId: string): string {
  return `/admin/members/${userId}`;
}

export const memberPages: RoutePlugin = async (app, { context }) => {
  // A POST keeps the address out of URLs, and so out of browser histories and proxy logs.
  app.post(
    '/member-search',
    {
      config: MODERATOR_ACCESS,
      schema: { body: z.object({ email: emailSchema }) },
      errorHandler: createErrorPageHandler('member-search', 'Find a member'),
    },
    async (request, reply) => {
      const userId = await findUserIdByEmail(context, request.body.email);
      if (!userId) throw new ApiError(404, 'not_found', 'No account has that address.');
      return reply.redirect(getMemberPath(userId), 303);
    },
  );

  app.get(
    '/members/:userId',
    { config: MODERATOR_ACCESS, schema: { params: userIdParamsSchema } },
    async (request, reply) => {
      const { userId } = request.params;
      const detail = await getUserDetail(context, userId);
      return renderPage(reply, 'member', {
        title: 'Member detail',
        labels: MODERATION_LABELS,
        memberPath: getMemberPath(userId),
        ...detail,
      });
    },
  );

  app.post(
    '/members/:userId/actions',
    { config: MODERATOR_ACCESS, schema: { params: userIdParamsSchema, body: accountActionFormSchema } },
    async (request, reply) => {
      const { userId } = request.params;
      await applyAccountAction(context, request.staff, userId, request.body);
      return redirectWithNotice(
        reply,
        getMemberPath(userId),
        `${MODERATION_LABELS.staffActions[request.body.action]}.`,
      );
    },
  );

  app.get(
    '/members/:userId/photos/:photoId/:size',
    { config: MODERATOR_ACCESS, schema: { params: photoParamsSchema.extend({ size: photoSizeSchema }) } },
    async (request, reply) => {
      const { userId, photoId, size } = request.params;
      const jpeg = await readModeratedPhoto(context, userId, photoId, size);
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  app.post(
    '/members/:userId/photos/:photoId/removal',
    { config: MODERATOR_ACCESS, schema: { params: photoParamsSchema } },
    async (request, reply) => {
      const { userId, photoId } = request.params;
      await removeProfilePhoto(context, request.staff, userId, photoId);
      return redirectWithNotice(reply, getMemberPath(userId), 'Removed the photo.');
    },
  );
};
