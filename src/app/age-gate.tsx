import { joinDateFields } from '@charmade/contract/age';
import { type ReactNode, useState } from 'react';

import AccountMenuButton from '@/components/accounts/account-menu-button';
import AgeConfirmationSheet from '@/components/age-gate/age-confirmation-sheet';
import DateOfBirthFields from '@/components/age-gate/date-of-birth-fields';
import AppText from '@/components/ui/app-text';
import FormScreen from '@/components/ui/form-screen';
import PillButton from '@/components/ui/pill-button';
import ScreenHeader from '@/components/ui/screen-header';
import { useDateOfBirthForm } from '@/hooks/use-age-gate';

export default function AgeGateScreen(): ReactNode {
  const form = useDateOfBirthForm();
  const [confirmation, setConfirmation] = useState<{ dateOfBirth: string; isVisible: boolean } | null>(null);

  const openConfirmation = form.handleSubmit((fields) => {
    setConfirmation({ dateOfBirth: joinDateFields(fields), isVisible: true });
  });

  return (
    <FormScreen
      header={
        <ScreenHeader>
          <AccountMenuButton />
        </ScreenHeader>
      }
      footer={<PillButton label="Continue" onPress={openConfirmation} />}
    >
      <AppText role="heading" variant="headlineLarge">
        When were you born?
      </AppText>
      <AppText color="onSurfaceVariant">Others will see your age, never your birthday.</AppText>
      <DateOfBirthFields form={form} />
      {confirmation && (
        <AgeConfirmationSheet
          {...confirmation}
          onCancel={() => setConfirmation({ ...confirmation, isVisible: false })}
        />
      )}
    </FormScreen>
  );
}
