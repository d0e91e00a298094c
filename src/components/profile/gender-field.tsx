import { genderSchema } from '@charmade/contract/profiles';
import type { ReactNode } from 'react';

import ChipGroup from '@/components/profile/chip-group';
import SelectableChip from '@/components/ui/selectable-chip';
import { useProfileField } from '@/hooks/use-profile-field';
import { GENDER_LABELS } from '@/lib/profile-text';

export default function GenderField(): ReactNode {
  const { value, errorMessage, setValue } = useProfileField('gender');
  return (
    <ChipGroup label="Gender" role="radiogroup" errorMessage={errorMessage}>
      {genderSchema.options.map((gender) => (
        <SelectableChip
          key={gender}
          role="radio"
          label={GENDER_LABELS[gender]}
          isSelected={gender === value}
          onPress={() => setValue(gender)}
        />
      ))}
    </ChipGroup>
  );
}
