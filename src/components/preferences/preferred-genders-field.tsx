import { genderSchema } from '@charmade/contract/profiles';
import type { ReactNode } from 'react';

import ChipGroup from '@/components/profile/chip-group';
import SelectableChip from '@/components/ui/selectable-chip';
import { useProfileField } from '@/hooks/use-profile-field';
import { toggleItem } from '@/lib/lists';
import { PLURAL_GENDER_LABELS } from '@/lib/profile-text';

export default function PreferredGendersField(): ReactNode {
  const { value: genders, errorMessage, setValue } = useProfileField('genders');
  return (
    <ChipGroup label="I'd like to meet" errorMessage={errorMessage}>
      {genderSchema.options.map((gender) => (
        <SelectableChip
          key={gender}
          role="checkbox"
          label={PLURAL_GENDER_LABELS[gender]}
          isSelected={genders.includes(gender)}
          onPress={() => setValue(toggleItem(genders, gender))}
        />
      ))}
    </ChipGroup>
  );
}
