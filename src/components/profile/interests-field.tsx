import { INTEREST_GROUPS } from '@charmade/contract/interests';
import { MAX_INTEREST_COUNT } from '@charmade/contract/profiles';
import type { ReactNode } from 'react';

import ChipGroup from '@/components/profile/chip-group';
import FormHeading from '@/components/profile/form-heading';
import ErrorText from '@/components/ui/error-text';
import SelectableChip from '@/components/ui/selectable-chip';
import { useProfileField } from '@/hooks/use-profile-field';
import { toggleItem } from '@/lib/lists';

export default function InterestsField(): ReactNode {
  const { value: selectedInterests, errorMessage, setValue } = useProfileField('interests');
  const isAtLimit = selectedInterests.length >= MAX_INTEREST_COUNT;
  return (
    <>
      <FormHeading title="Interests" detail={`${selectedInterests.length} of ${MAX_INTEREST_COUNT}`} />
      <ErrorText message={errorMessage} />
      {INTEREST_GROUPS.map(({ title, interests }) => (
        <ChipGroup key={title} label={title}>
          {interests.map((interest) => (
            <SelectableChip
              key={interest}
              role="checkbox"
              label={interest}
              isSelected={selectedInterests.includes(interest)}
              isDisabled={isAtLimit && !selectedInterests.includes(interest)}
              onPress={() => setValue(toggleItem(selectedInterests, interest))}
            />
          ))}
        </ChipGroup>
      ))}
    </>
  );
}
