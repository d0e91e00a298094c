import type { ReactNode } from 'react';

import type { MediaDevice } from '@/adapters/video-room';
import RoundIconButton from '@/components/ui/round-icon-button';
import { useCall, useIsDeviceEnabled } from '@/hooks/use-call';

const DEVICE_CONTROLS = {
  camera: { label: 'Camera', enabledIcon: 'video-outline', disabledIcon: 'video-off-outline' },
  mic: { label: 'Microphone', enabledIcon: 'microphone-outline', disabledIcon: 'microphone-off' },
} as const;

export default function DeviceToggle({
  device,
  isOverVideo = false,
  size,
}: {
  device: MediaDevice;
  isOverVideo?: boolean;
  size?: number;
}): ReactNode {
  const { toggleDevice } = useCall();
  const isEnabled = useIsDeviceEnabled(device);
  const { label, enabledIcon, disabledIcon } = DEVICE_CONTROLS[device];
  const disabledVariant = isOverVideo ? 'overlay' : 'outlined';
  return (
    <RoundIconButton
      role="switch"
      aria-checked={isEnabled}
      label={label}
      icon={isEnabled ? enabledIcon : disabledIcon}
      variant={isEnabled ? 'inverse' : disabledVariant}
      size={size}
      onPress={() => toggleDevice(device)}
    />
  );
}
