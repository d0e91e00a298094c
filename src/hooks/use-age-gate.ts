import type { Account } from '@charmade/contract/accounts';
import { type DateFields, findDateOfBirthError } from '@charmade/contract/age';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import { getCalendars } from 'expo-localization';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getInstallationId } from '@/adapters/installation-id';
import { useAppServices } from '@/hooks/use-app-services';
import { hasErrorCode } from '@/lib/request-error';
import { submitDateOfBirth } from '@/repositories/accounts';
import { ACCOUNT_QUERY_KEY } from '@/stores/account-cache';

/** The phone's date serves the form's messages only. The server decides on its own clock. */
export function getPhoneDate(): string {
  return formatISO(new Date(), { representation: 'date' });
}

const dateOfBirthFormSchema = z
  .object({ day: z.string(), month: z.string(), year: z.string() })
  .superRefine((fields, context) => {
    const error = findDateOfBirthError(fields, getPhoneDate());
    if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.message });
  });

export function useDateOfBirthForm(): UseFormReturn<DateFields> {
  return useForm({
    resolver: zodResolver(dateOfBirthFormSchema),
    defaultValues: { day: '', month: '', year: '' },
    reValidateMode: 'onSubmit',
  });
}

/** The saved account, or the server's 403, then makes the root navigator leave the age gate. */
export function useSubmitDateOfBirth(): UseMutationResult<Account, Error, string> {
  const { api, queryClient, secureStorage } = useAppServices();
  return useMutation({
    async mutationFn(dateOfBirth) {
      const timeZone = getCalendars()[0].timeZone ?? 'UTC';
      return submitDateOfBirth(api, { dateOfBirth, timeZone, installationId: await getInstallationId(secureStorage) });
    },
    onSuccess: (account) => queryClient.setQueryData(ACCOUNT_QUERY_KEY, account),
    async onError(error) {
      // The member has passed the gate on another phone.
      if (hasErrorCode(error, 'date_of_birth_saved'))
        await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    },
  });
}
