import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useHasGold } from '@/hooks/use-account';
import { useAppServices } from '@/hooks/use-app-services';
import { clampNumber } from '@/lib/numbers';
import { createAccountQuery } from '@/stores/account-cache';
import { SPARKS_QUERY_KEY } from '@/stores/discovery-cache';
import { getServerTime } from '@/stores/server-clock';

const MIN_RECHECK_DELAY_MS = 5_000;
const MAX_RECHECK_DELAY_MS = 60 * 60 * 1000;

function calculateRecheckDelayMs(goldUntil: string): number {
  const remainingMs = Date.parse(goldUntil) - getServerTime().getTime();
  return clampNumber(remainingMs, MIN_RECHECK_DELAY_MS, MAX_RECHECK_DELAY_MS);
}

/** Reads the account again when Gold is due to lapse, and reloads Sparks when Gold starts or ends. */
export function useGoldSync(): void {
  const { api, queryClient } = useAppServices();
  const hasGold = useHasGold();
  const hadGold = useRef(hasGold);

  useQuery({
    ...createAccountQuery(api),
    enabled: hasGold,
    refetchInterval: ({ state }) => (state.data?.goldUntil ? calculateRecheckDelayMs(state.data.goldUntil) : false),
  });

  useEffect(() => {
    if (hasGold !== hadGold.current) void queryClient.resetQueries({ queryKey: SPARKS_QUERY_KEY });
    hadGold.current = hasGold;
  }, [hasGold, queryClient]);
}
