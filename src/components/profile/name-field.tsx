import type { ReactNode } from 'react';

import TextField from '@/components/ui/text-field';
import { useProfileField } from '@/hooks/use-profile-field';

export default function NameField(): ReactNode {
  const { value, errorMessage, inputRef, setValue } = useProfileField('displayName');
  return (
    <TextField
      ref={inputRef}
      label="Name"
      value={value}
      errorMessage={errorMessage}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={setValue}
    />
  );
}
