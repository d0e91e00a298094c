import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { MediaDevice } from '@/adapters/video-room';
import ConfirmSheet from '@/components/ui/confirm-sheet';
import { useAppServices } from '@/hooks/use-app-services';
import { useCall } from '@/hooks/use-call';
import { showErrorToast } from '@/stores/toasts';

const SHEET_CONTENT = {
  camera: {
    icon: 'video-off-outline',
    title: 'Camera access needed to act',
    message: 'Allow the camera in Settings, then turn it on here. You can still guess with it off.',
  },
  mic: {
    icon: 'microphone-off',
    title: 'Microphone access needed to talk',
    message: 'Allow the microphone in Settings, then turn it on here. You can still play with it off.',
  },
} as const;

/** Opens when permission for `device` is refused. */
export default function PermissionSheet({ device }: { device: MediaDevice }): ReactNode {
  const { openSettings } = useAppServices();
  const { deviceStore, dismissDenial } = useCall();
  const isDenied = useStore(deviceStore, ({ deniedDevice }) => deniedDevice === device);
  return (
    <ConfirmSheet
      {...SHEET_CONTENT[device]}
      isVisible={isDenied}
      confirmLabel="Open Settings"
      cancelLabel="Not now"
      onConfirm={() => {
        dismissDenial();
        openSettings().catch(showErrorToast);
      }}
      onCancel={dismissDenial}
    />
  );
}
