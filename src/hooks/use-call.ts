import type { GameSnapshot } from '@charmade/contract/games';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { MediaDevice } from '@/adapters/video-room';
import { useAppServices } from '@/hooks/use-app-services';
import { createSignalingChannel } from '@/repositories/video';
import { type Call, createCall } from '@/stores/call';

export const CallContext = createContext<Call | null>(null);

export function useCall(): Call {
  const call = use(CallContext);
  if (!call) throw new Error('useCall must be called inside CallScreen');
  return call;
}

export function useIsDeviceEnabled(device: MediaDevice): boolean {
  return useStore(useCall().deviceStore, ({ isEnabled }) => isEnabled[device]);
}

/** Owns a call for as long as the caller is mounted. */
export function useCallLifecycle({ roomName, hasJoined }: GameSnapshot, isPartnerMuted: boolean): Call {
  const { video, socket } = useAppServices();
  const [call] = useState(() => createCall(video, createSignalingChannel(socket)));
  const { room } = call;
  const { isEnabled, isPreviewing } = useStore(call.deviceStore);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!hasJoined) return room.prepare(roomName);
    room.join(roomName);
    call.endPreview();
  }, [call, room, roomName, hasJoined]);

  useEffect(() => () => room.leave(), [room]);

  // An effect runs after the commit that unmounts Pre-call's preview, so the camera is free by then.
  useEffect(() => {
    if (isPreviewing) return;
    room.setCamera(isEnabled.camera);
    room.setMic(isEnabled.mic);
  }, [room, isPreviewing, isEnabled]);

  useEffect(() => room.setPartnerMuted(isPartnerMuted), [room, isPartnerMuted]);

  useEffect(() => {
    if (!isFocused) return call.suspendDevices();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && call.suspendDevices(),
    );
    return () => subscription.remove();
  }, [call, isFocused]);

  return call;
}
