import { MAX_BIO_LENGTH } from '@charmade/contract/profiles';
import { countCodePoints } from '@charmade/contract/text';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import TextField from '@/components/ui/text-field';
import { useProfileField } from '@/hooks/use-profile-field';

const MIN_INPUT_HEIGHT = 112;

/** Has no `maxLength`, which counts UTF-16 units and would silently cut pasted text. */
export default function BioField(): ReactNode {
  const { value, errorMessage, inputRef, setValue } = useProfileField('bio');
  const { fontScale } = useWindowDimensions();
  const characterCount = countCodePoints(value.trim());
  return (
    <TextField
      ref={inputRef}
      label="Bio"
      placeholder="What could you mime better than anyone?"
      value={value}
      hint={`${characterCount} of ${MAX_BIO_LENGTH} characters`}
      errorMessage={errorMessage}
      isInvalid={Boolean(errorMessage) || characterCount > MAX_BIO_LENGTH}
      multiline
      onChangeText={setValue}
      style={{ minHeight: MIN_INPUT_HEIGHT * fontScale }}
    />
  );
}
