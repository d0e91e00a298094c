import { messageBodySchema } from '@charmade/contract/messages';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import GrowingTextField from '@/components/messages/growing-text-field';
import ErrorText from '@/components/ui/error-text';
import RoundIconButton from '@/components/ui/round-icon-button';
import { getErrorMessage } from '@/lib/request-error';
import { spacing } from '@/theme/tokens';

export default function MessageComposer({
  initialText = '',
  isDisabled = false,
  onSend,
  onChangeText,
  onAttachPhoto,
}: {
  initialText?: string;
  isDisabled?: boolean;
  /** Receives a valid, trimmed body. When it rejects, the error shows and the text returns to the input. */
  onSend: (body: string) => void | Promise<unknown>;
  /** Called for the member's own edits. */
  onChangeText?: (text: string) => void;
  onAttachPhoto?: () => void;
}): ReactNode {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  function editText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
    onChangeText?.(newText);
  }

  async function sendText(): Promise<void> {
    const { data: body, error: validationError } = messageBodySchema.safeParse(text);
    setErrorMessage(validationError?.issues[0]?.message);
    if (!body) return;
    // The input clears at once, so the member can type the next message while this one is on its way.
    setText('');
    try {
      await onSend(body);
    } catch (error) {
      setText((laterText) => `${body}\n${laterText}`.trim());
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <View style={styles.composer}>
      <ErrorText message={errorMessage} isCentered />
      <View style={styles.controls}>
        {onAttachPhoto && (
          <RoundIconButton
            icon="image-outline"
            label="Attach a photo"
            variant="tonal"
            isDisabled={isDisabled}
            onPress={onAttachPhoto}
          />
        )}
        <GrowingTextField label="Message" value={text} isDisabled={isDisabled} onChangeText={editText} />
        <RoundIconButton
          icon="send"
          label="Send"
          variant="primary"
          isDisabled={isDisabled || text === ''}
          onPress={sendText}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
