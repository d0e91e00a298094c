import type { ComponentProps, ReactNode } from 'react';

import RoundIconButton from '@/components/ui/round-icon-button';

export default function SafetyButton(
  props: Pick<ComponentProps<typeof RoundIconButton>, 'variant' | 'onPress'>,
): ReactNode {
  return <RoundIconButton icon="shield-outline" label="Safety options" {...props} />;
}
