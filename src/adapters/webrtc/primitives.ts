import type { IceCandidate, IceConfiguration } from '@charmade/contract/video';

// These interfaces are the part of the WebRTC API that browsers and react-native-webrtc both implement.

export type TrackKind = 'audio' | 'video';

export interface RtcTrack {
  readonly kind: string;
  enabled: boolean;
  stop(): void;
  addEventListener(name: 'ended', listener: () => void): void;
}

export interface RtcStream {
  getTracks(): RtcTrack[];
}

interface SendParameters {
  encodings: { maxBitrate?: number | null }[];
  degradationPreference?: string | null;
}

export interface RtcTransceiver {
  direction: string;
  readonly receiver: { readonly track: RtcTrack | null };
  readonly sender: {
    replaceTrack(track: RtcTrack | null): Promise<void>;
    getParameters(): SendParameters;
    setParameters(parameters: SendParameters): Promise<void>;
  };
}

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface IceCandidateEvent {
  candidate: { candidate: string; sdpMLineIndex?: number | null } | null;
}

export interface RtcConnection {
  readonly connectionState: string;
  addTransceiver(kind: TrackKind, init: { direction: 'sendrecv' }): unknown;
  getTransceivers(): RtcTransceiver[];
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  addEventListener(name: 'icecandidate', listener: (event: IceCandidateEvent) => void): void;
  addEventListener(name: 'connectionstatechange', listener: () => void): void;
  close(): void;
}

export type CaptureConstraints =
  { audio: true } | { video: { facingMode: 'user'; width: number; height: number; frameRate: number } };

export interface AudioOutput {
  playTrack(remoteTrack: RtcTrack): void;
  close(): void;
}

/** What a platform hands to `WebRtcVideoRoom`. */
export interface WebRtcPrimitives {
  createSessionId(): string;
  createConnection(
    configuration: IceConfiguration & { bundlePolicy: 'max-bundle'; iceCandidatePoolSize: number },
  ): RtcConnection;
  getUserMedia(constraints: CaptureConstraints): Promise<RtcStream>;
  createStream(remoteTrack: RtcTrack): RtcStream;
  /** Frees the native resources of a stream and of its local tracks. */
  releaseStream(stream: RtcStream): void;
  openAudioOutput(): AudioOutput;
}
