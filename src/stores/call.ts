import { AppState, Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { MediaDevice, SignalingChannel, VideoPlatform, VideoRoom } from '@/adapters/video-room';
import { showToast } from '@/stores/toasts';

const DEVICES_OFF = { camera: false, mic: false };

const DEVICE_LOST_MESSAGES: Record<MediaDevice, string> = {
  camera: "Your camera isn't available. Another app may be using it.",
  mic: "Your microphone isn't available. Another app may be using it.",
};

interface DeviceState {
  isEnabled: Record<MediaDevice, boolean>;
  /** While true, Pre-call's preview holds the camera, and the room opens no device. */
  isPreviewing: boolean;
  /** The device whose permission was last refused, until the member dismisses the explanation. */
  deniedDevice: MediaDevice | null;
}

/** One game's room, and the member's camera and microphone switches. Both start off. */
export interface Call {
  room: VideoRoom;
  deviceStore: StoreApi<DeviceState>;
  /** The only way to turn a device on. Call it from the member's own tap. */
  toggleDevice(device: MediaDevice): Promise<void>;
  handleDeviceLoss(device: MediaDevice): void;
  dismissDenial(): void;
  /** Hands the enabled devices to the room. */
  endPreview(): void;
  /** Turns both devices off, because the member can no longer see the call. */
  suspendDevices(): void;
}

export function createCall(video: VideoPlatform, channel: SignalingChannel): Call {
  const deviceStore = createStore<DeviceState>(() => ({
    isEnabled: DEVICES_OFF,
    isPreviewing: true,
    deniedDevice: null,
  }));
  const devicesAwaitingPermission = new Set<MediaDevice>();

  function setDeviceEnabled(device: MediaDevice, isDeviceEnabled: boolean): void {
    deviceStore.setState(({ isEnabled }) => ({ isEnabled: { ...isEnabled, [device]: isDeviceEnabled } }));
  }

  function handleDeviceLoss(device: MediaDevice): void {
    setDeviceEnabled(device, false);
    showToast(DEVICE_LOST_MESSAGES[device]);
  }

  function suspendDevices(): void {
    // Android's permission dialog pauses the activity, which looks like going to the background.
    if (Platform.OS === 'android' && devicesAwaitingPermission.size > 0) return;
    deviceStore.setState({ isEnabled: DEVICES_OFF });
  }

  async function toggleDevice(device: MediaDevice): Promise<void> {
    if (deviceStore.getState().isEnabled[device]) return setDeviceEnabled(device, false);
    if (devicesAwaitingPermission.has(device)) return;
    devicesAwaitingPermission.add(device);
    try {
      if (await video.requestPermission(device)) setDeviceEnabled(device, true);
      else deviceStore.setState({ deniedDevice: device });
    } catch {
      handleDeviceLoss(device);
    } finally {
      devicesAwaitingPermission.delete(device);
      if (AppState.currentState === 'background') suspendDevices();
    }
  }

  return {
    room: video.createRoom({ channel, onDeviceLost: handleDeviceLoss }),
    deviceStore,
    toggleDevice,
    handleDeviceLoss,
    dismissDenial: () => deviceStore.setState({ deniedDevice: null }),
    endPreview: () => deviceStore.setState({ isPreviewing: false }),
    suspendDevices,
  };
}
