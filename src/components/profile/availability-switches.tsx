import type { ReactNode } from 'react';

import RowGroup from '@/components/ui/row-group';
import SwitchRow from '@/components/ui/switch-row';
import { useAvailabilitySwitch } from '@/hooks/use-own-profile';

export default function AvailabilitySwitches(): ReactNode {
  const helloSwitch = useAvailabilitySwitch('isOpenToHellos');
  const pauseSwitch = useAvailabilitySwitch('isPaused');
  return (
    <RowGroup>
      <SwitchRow
        icon="hand-wave-outline"
        title="Open to Hellos"
        description={
          pauseSwitch.isOn
            ? 'No requests arrive while discovery is paused.'
            : 'New people can ask you for a 3\u2011Minute Hello.'
        }
        {...helloSwitch}
      />
      <SwitchRow
        icon="pause-circle-outline"
        title="Pause discovery"
        description="Hide from new people. Your chats carry on."
        {...pauseSwitch}
      />
    </RowGroup>
  );
}
