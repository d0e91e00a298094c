import type { ComponentProps, ReactNode } from 'react';

import type { AdSlot } from '@/adapters/ad-slot';
import { useHasGold } from '@/hooks/use-account';
import { useAppServices } from '@/hooks/use-app-services';
import { useIsLiveScreenOpen } from '@/hooks/use-is-live-screen-open';

/** The only place that mounts `AdSlot`: never for Gold, and never under Pre-call, a game or a Hello. */
export default function AdPlacement({ placement }: ComponentProps<AdSlot>): ReactNode {
  const services = useAppServices();
  const hasGold = useHasGold();
  const isLiveScreenOpen = useIsLiveScreenOpen();
  return hasGold || isLiveScreenOpen ? null : <services.AdSlot placement={placement} />;
}
