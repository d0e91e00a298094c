import type { UserSummary } from '@charmade/contract/user-summaries';

import type { ServiceContext } from './context';
import { createPhotoUrl } from '../lib/photo-urls';
import type { UserSummaryRow } from '../repositories/user-summaries';

const DELETED_MEMBER_NAME = 'Deleted member';

export function toUserSummary(context: ServiceContext, viewerId: string, row: UserSummaryRow): UserSummary {
  return {
    id: row.id,
    displayName: row.displayName ?? DELETED_MEMBER_NAME,
    thumbnailUrl:
      row.photoId && createPhotoUrl(context.config, viewerId, row.photoId, 'thumbnail', context.clock.now()),
  };
}
