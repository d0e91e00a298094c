import type { RoomAccess, VideoSignal } from '@charmade/contract/video';
import type { ComponentType } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { RtcStream } from '@/adapters/webrtc/primitives';

export type MediaDevice = 'camera' | 'mic';

interface VideoRoomState {
  connectionStatus: 'connecting' | 'connected' | 'failed';
  localStream: RtcStream | null;
  remoteStream: RtcStream | null;
  isPartnerCameraEnabled: boolean;
  isPartnerMicEnabled: boolean;
}

export type VideoRoomStore = StoreApi<VideoRoomState>;

/** The live video and audio between a game's two players. */
export interface VideoRoom {
  readonly store: VideoRoomStore;
  /** Sets up the connection ahead of `join`. It opens no device and sends the partner nothing. */
  prepare(roomName: string): void;
  join(roomName: string): void;
  setCamera(isEnabled: boolean): void;
  setMic(isEnabled: boolean): void;
  /** Silences the partner on this phone only. */
  setPartnerMuted(isMuted: boolean): void;
  /** Discards the connection and negotiates a new one. */
  reconnect(): void;
  /** Closes the connection and releases both devices. */
  leave(): void;
}

export interface SignalingChannel {
  joinRoom(roomName: string): Promise<RoomAccess>;
  sendSignal(roomName: string, signal: VideoSignal): Promise<unknown>;
  /** Returns the function that unsubscribes. */
  subscribeToSignals(roomName: string, listener: (signal: VideoSignal) => void): () => void;
  /** Returns the function that unsubscribes. */
  subscribeToReconnect(listener: () => void): () => void;
}

export interface VideoRoomOptions {
  channel: SignalingChannel;
  /** Called when a device cannot start, or when the system takes it away. */
  onDeviceLost(device: MediaDevice): void;
}

export interface VideoViewProps {
  stream: RtcStream;
  /** The member's own picture is mirrored, and drawn above the partner's. */
  isLocal: boolean;
}

/** What an entry point hands in as `video`. Both components fill their parent. */
export interface VideoPlatform {
  createRoom(options: VideoRoomOptions): VideoRoom;
  /** Shows the system's dialog where needed, and resolves with whether access is granted. */
  requestPermission(device: MediaDevice): Promise<boolean>;
  /** Holds the camera while it is mounted, so unmount it before `VideoRoom.setCamera(true)`. */
  CameraPreview: ComponentType<{ onError: () => void }>;
  VideoView: ComponentType<VideoViewProps>;
}

export function createVideoRoomStore(): VideoRoomStore {
  return createStore<VideoRoomState>(() => ({
    connectionStatus: 'connecting',
    localStream: null,
    remoteStream: null,
    isPartnerCameraEnabled: false,
    isPartnerMicEnabled: false,
  }));
}
