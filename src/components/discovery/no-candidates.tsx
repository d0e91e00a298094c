import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import EmptyState from '@/components/ui/empty-state';
import PillButton from '@/components/ui/pill-button';
import { useAccount } from '@/hooks/use-account';
import { useUndoLastPass } from '@/hooks/use-answers';
import { useDiscoverySuggestions, useUndoAllPasses } from '@/hooks/use-candidates';
import { useSavePreferences } from '@/hooks/use-preferences';
import { showErrorToast } from '@/stores/toasts';

export default function NoCandidates(): ReactNode {
  const router = useRouter();
  const preferences = useAccount().data?.preferences;
  const suggestions = useDiscoverySuggestions();
  const savePreferences = useSavePreferences();
  const undoAllPasses = useUndoAllPasses();
  const { canUndo, undoLastPass } = useUndoLastPass();
  const suggestedKm = suggestions?.suggestedKm ?? 0;
  const canWiden = preferences && suggestedKm > preferences.maxKm;

  return (
    <EmptyState icon="map-marker-radius-outline" title={'No one new nearby.\nWiden your preferences.'}>
      {canWiden && (
        <PillButton
          label={`Widen to ${suggestedKm} km`}
          isLoading={savePreferences.isPending}
          onPress={() => savePreferences.mutate({ ...preferences, maxKm: suggestedKm }, { onError: showErrorToast })}
        />
      )}
      <PillButton
        label="Edit preferences"
        variant={canWiden ? 'outlined' : 'primary'}
        onPress={() => router.navigate('/preferences')}
      />
      {suggestions?.hasPassedCandidates && (
        <PillButton
          label="See people you passed on"
          variant="text"
          isLoading={undoAllPasses.isPending}
          onPress={undoAllPasses.mutate}
        />
      )}
      {canUndo && <PillButton label="Undo last pass" variant="text" onPress={undoLastPass} />}
    </EmptyState>
  );
}
