import {
  MAX_DISTANCE_KM,
  MAX_PREFERRED_AGE,
  MIN_DISTANCE_KM,
  MIN_PREFERRED_AGE,
  type Preferences,
  preferencesSchema,
} from '@charmade/contract/preferences';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';

import PreferredGendersField from '@/components/preferences/preferred-genders-field';
import RangeCard from '@/components/preferences/range-card';
import AppText from '@/components/ui/app-text';
import FormExitGuard from '@/components/ui/form-exit-guard';
import FormScreen from '@/components/ui/form-screen';
import ScreenHeader from '@/components/ui/screen-header';
import SubmitButton from '@/components/ui/submit-button';
import { useSavePreferences } from '@/hooks/use-preferences';

const DISTANCE_STEP_KM = 5;

export default function PreferencesForm({ preferences }: { preferences: Preferences }): ReactNode {
  const form = useForm({ resolver: zodResolver(preferencesSchema), defaultValues: preferences });
  const { isDirty } = useFormState({ control: form.control });
  const [ageMin, ageMax, maxKm] = useWatch({ control: form.control, name: ['ageMin', 'ageMax', 'maxKm'] });
  const { mutate: savePreferences, error, isPending, isSuccess } = useSavePreferences();

  const createSetter = (name: 'ageMin' | 'ageMax' | 'maxKm') => (value: number) =>
    form.setValue(name, value, { shouldDirty: true });

  return (
    <FormProvider {...form}>
      <FormScreen
        header={<ScreenHeader title="Preferences" hasBackButton />}
        footer={
          <SubmitButton
            label="Save"
            error={error}
            isLoading={isPending}
            onPress={form.handleSubmit((values) => savePreferences(values))}
          />
        }
      >
        <PreferredGendersField />
        <RangeCard
          title="Age"
          step={1}
          lowerThumb={{
            label: 'Youngest',
            value: ageMin,
            valueText: String(ageMin),
            min: MIN_PREFERRED_AGE,
            max: ageMax,
            onChange: createSetter('ageMin'),
          }}
          upperThumb={{
            label: 'Oldest',
            value: ageMax,
            valueText: String(ageMax),
            min: ageMin,
            max: MAX_PREFERRED_AGE,
            onChange: createSetter('ageMax'),
          }}
        />
        <RangeCard
          title="Distance"
          step={DISTANCE_STEP_KM}
          upperThumb={{
            label: 'Furthest',
            value: maxKm,
            valueText: `${maxKm} km`,
            min: MIN_DISTANCE_KM,
            max: MAX_DISTANCE_KM,
            onChange: createSetter('maxKm'),
          }}
        />
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          Distances are between city centres, so nobody can tell where you live.
        </AppText>
      </FormScreen>
      <FormExitGuard isDirty={isDirty} isSaved={isSuccess} />
    </FormProvider>
  );
}
