import { useIsFocused, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import ConfirmSheet from '@/components/ui/confirm-sheet';
import { useGoBack } from '@/hooks/use-go-back';

/** Closes a form's screen once it is saved. Before that, any way of leaving asks about unsaved changes. */
export default function FormExitGuard({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const closeScreen = useEffectEvent(goBack);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    setBlockedAction(data.action);
    // The action came from a game or a Hello above the form, which must close for the question to show.
    if (!isFocused) goBack();
  });

  useEffect(() => {
    if (isSaved && isFocused) closeScreen();
  }, [isSaved, isFocused]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      icon="pencil-off-outline"
      title="Discard changes?"
      message="Your changes haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
