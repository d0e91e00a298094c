import type { Credentials } from '@charmade/contract/sessions';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { addSeconds } from 'date-fns/addSeconds';
import { useEffect, useState } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { deletePendingEmail, findPendingEmail, savePendingEmail } from '@/repositories/pending-sign-in';
import { createSession, requestSignInCode } from '@/repositories/sessions';
import { getServerTime } from '@/stores/server-clock';

const RESEND_DELAY_SECONDS = 30;

interface SignInProgress {
  step: 'restoring' | 'email' | 'code';
  email: string;
  /** Null when a new code can be sent at once. */
  resendAvailableAt: string | null;
}

/** Tracks the step of sign-in. After a restart it resumes at the code step while the code is valid. */
export function useSignInProgress(): SignInProgress & { showCodeStep(email: string): void; showEmailStep(): void } {
  const { cacheStorage } = useAppServices();
  const [progress, setProgress] = useState<SignInProgress>({ step: 'restoring', email: '', resendAvailableAt: null });

  useEffect(() => {
    void findPendingEmail(cacheStorage, new Date())
      .catch(() => null)
      .then((email) => setProgress({ step: email ? 'code' : 'email', email: email ?? '', resendAvailableAt: null }));
  }, [cacheStorage]);

  return {
    ...progress,
    showCodeStep(email) {
      const resendAvailableAt = addSeconds(getServerTime(), RESEND_DELAY_SECONDS).toISOString();
      setProgress({ step: 'code', email, resendAvailableAt });
      void savePendingEmail(cacheStorage, email, new Date());
    },
    showEmailStep() {
      setProgress({ ...progress, step: 'email' });
      void deletePendingEmail(cacheStorage);
    },
  };
}

export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
  const { api } = useAppServices();
  return useMutation({ mutationFn: (email) => requestSignInCode(api, email) });
}

export function useSubmitSignInCode(): UseMutationResult<void, Error, Credentials> {
  const { api, startSession } = useAppServices();
  return useMutation({ mutationFn: async (credentials) => startSession(await createSession(api, credentials)) });
}
