import { calculateAge, formatDateOfBirth } from '@charmade/contract/age';
import type { ReactNode } from 'react';

import ConfirmSheet from '@/components/ui/confirm-sheet';
import { getPhoneDate, useSubmitDateOfBirth } from '@/hooks/use-age-gate';

/** Spells out the date and the age before they are saved. It looks the same for every age. */
export default function AgeConfirmationSheet({
  isVisible,
  dateOfBirth,
  onCancel,
}: {
  isVisible: boolean;
  dateOfBirth: string;
  onCancel: () => void;
}): ReactNode {
  const { mutate, reset, isPending, error } = useSubmitDateOfBirth();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      icon="cake-variant-outline"
      title={`You're ${calculateAge(dateOfBirth, getPhoneDate())}`}
      message={`Born ${formatDateOfBirth(dateOfBirth)}.\nThis can't be changed later.`}
      confirmLabel="Yes, that's right"
      cancelLabel="Change the date"
      isIrreversible
      isLoading={isPending}
      error={error}
      onConfirm={() => mutate(dateOfBirth)}
      onCancel={() => {
        if (isPending) return;
        reset();
        onCancel();
      }}
    />
  );
}
