import type { PeerState, RoomAccess } from '@charmade/contract/video';

import { createVideoRoomStore, type VideoRoom, type VideoRoomOptions } from '@/adapters/video-room';
import { DeviceCapture } from '@/adapters/webrtc/device-capture';
import { PeerLink } from '@/adapters/webrtc/peer-link';
import type { TrackKind, WebRtcPrimitives } from '@/adapters/webrtc/primitives';
import { RemoteMedia } from '@/adapters/webrtc/remote-media';
import { SignalingSession } from '@/adapters/webrtc/signaling-session';

// With wrong TURN credentials a connection stays in state `new` and reports no failure.
const CONNECT_TIMEOUT_MS = 15_000;
const JOIN_RETRY_DELAY_MS = 1_000;

export class WebRtcVideoRoom implements VideoRoom {
  readonly store = createVideoRoomStore();
  private readonly captures: Record<TrackKind, DeviceCapture>;
  private readonly remoteMedia: RemoteMedia;
  private roomName: string | null = null;
  private hasJoined = false;
  private sessionId: string | null = null;
  private session: SignalingSession | null = null;
  private link: PeerLink | null = null;
  private sessionCleanups: (() => void)[] = [];
  private connectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly primitives: WebRtcPrimitives,
    private readonly options: VideoRoomOptions,
  ) {
    this.remoteMedia = new RemoteMedia(primitives, this.store);
    this.captures = {
      audio: new DeviceCapture({
        primitives,
        kind: 'audio',
        onStreamChange: () => this.handleTrackChange('audio'),
        onLost: () => options.onDeviceLost('mic'),
      }),
      video: new DeviceCapture({
        primitives,
        kind: 'video',
        onStreamChange: (localStream) => {
          this.store.setState({ localStream });
          return this.handleTrackChange('video');
        },
        onLost: () => options.onDeviceLost('camera'),
      }),
    };
  }

  prepare(roomName: string): void {
    this.closeSession();
    this.roomName = roomName;
    this.sessionId = this.primitives.createSessionId();
    void this.requestAccess(roomName, this.sessionId);
  }

  join(roomName: string): void {
    const isPrepared = roomName === this.roomName && this.link !== null;
    if (!isPrepared) this.prepare(roomName);
    this.hasJoined = true;
    this.startConnectTimer();
    this.session?.startSending();
  }

  setCamera(isEnabled: boolean): void {
    this.captures.video.setEnabled(isEnabled);
  }

  setMic(isEnabled: boolean): void {
    this.captures.audio.setEnabled(isEnabled);
  }

  setPartnerMuted(isMuted: boolean): void {
    this.remoteMedia.setMuted(isMuted);
  }

  reconnect(): void {
    if (!this.roomName || !this.hasJoined) return;
    this.closeSession();
    this.join(this.roomName);
  }

  leave(): void {
    this.roomName = null;
    this.closeSession();
    this.setCamera(false);
    this.setMic(false);
    this.remoteMedia.closeAudioOutput();
  }

  private async requestAccess(roomName: string, sessionId: string): Promise<void> {
    const access = await this.options.channel.joinRoom(roomName).catch(() => null);
    if (sessionId !== this.sessionId) return;
    if (access) return this.openSession(roomName, sessionId, access);
    const retryTimer = setTimeout(() => this.requestAccess(roomName, sessionId), JOIN_RETRY_DELAY_MS);
    this.sessionCleanups.push(() => clearTimeout(retryTimer));
  }

  private openSession(roomName: string, sessionId: string, access: RoomAccess): void {
    const { channel } = this.options;
    const session = new SignalingSession({
      sessionId,
      sendSignal: (signal) => channel.sendSignal(roomName, signal),
      onPartnerSession: (isReplacement) => {
        this.startConnectTimer();
        if (isReplacement || !this.link) this.openLink(session, access);
      },
      onPartnerState: (state) => this.applyPartnerState(state),
    });
    this.session = session;
    this.sessionCleanups.push(
      channel.subscribeToSignals(roomName, (signal) => session.receiveSignal(signal)),
      channel.subscribeToReconnect(() => this.regatherCandidates(session, access)),
    );
    this.publishDeviceState();
    if (this.hasJoined) session.startSending();
    this.openLink(session, access);
  }

  /** Candidates gathered offline, or on an earlier network, are useless. */
  private regatherCandidates(session: SignalingSession, access: RoomAccess): void {
    if (session.haveBothJoined()) return this.link?.restartIce();
    session.updateState({ negotiation: null });
    this.openLink(session, access);
  }

  private closeSession(): void {
    for (const cleanUp of this.sessionCleanups.splice(0)) cleanUp();
    clearTimeout(this.connectTimer);
    this.closeLink();
    this.session?.close();
    this.session = null;
    this.sessionId = null;
    this.hasJoined = false;
  }

  private openLink(session: SignalingSession, access: RoomAccess): void {
    this.closeLink();
    try {
      this.link = this.createLink(session, access);
    } catch {
      // `createConnection` throws for a malformed TURN URL. The game goes on without video.
      this.markFailed();
    }
  }

  private createLink(session: SignalingSession, { isOfferer, iceConfiguration }: RoomAccess): PeerLink {
    return new PeerLink({
      // The pool lets the answerer gather its candidates before the offer arrives.
      connection: this.primitives.createConnection({
        ...iceConfiguration,
        bundlePolicy: 'max-bundle',
        iceCandidatePoolSize: 1,
      }),
      isOfferer,
      getLocalTrack: (kind) => this.captures[kind].getTrack(),
      onLocalNegotiation: (negotiation) => session.updateState({ negotiation }),
      onRemoteTrack: (track) => this.remoteMedia.addTrack(track),
      onConnectionChange: (isConnected) => this.handleConnectionChange(isConnected),
      onNegotiationError: () => this.markFailed(),
    });
  }

  private closeLink(): void {
    this.remoteMedia.releaseTracks();
    this.link?.close();
    this.link = null;
  }

  private applyPartnerState({ isCameraEnabled, isMicEnabled, negotiation }: PeerState): void {
    this.store.setState({ isPartnerCameraEnabled: isCameraEnabled, isPartnerMicEnabled: isMicEnabled });
    if (negotiation) this.link?.applyRemoteNegotiation(negotiation);
  }

  private async handleTrackChange(kind: TrackKind): Promise<void> {
    this.publishDeviceState();
    await this.link?.updateLocalTrack(kind);
  }

  private publishDeviceState(): void {
    this.session?.updateState({
      isCameraEnabled: this.captures.video.getTrack() !== null,
      isMicEnabled: this.captures.audio.getTrack() !== null,
    });
  }

  private handleConnectionChange(isConnected: boolean): void {
    if (isConnected) {
      clearTimeout(this.connectTimer);
      this.store.setState({ connectionStatus: 'connected' });
    } else if (this.store.getState().connectionStatus === 'connected') {
      this.startConnectTimer();
    }
  }

  private startConnectTimer(): void {
    clearTimeout(this.connectTimer);
    this.store.setState({ connectionStatus: 'connecting' });
    this.connectTimer = setTimeout(() => this.markFailed(), CONNECT_TIMEOUT_MS);
  }

  private markFailed(): void {
    this.store.setState({ connectionStatus: 'failed' });
  }
}
