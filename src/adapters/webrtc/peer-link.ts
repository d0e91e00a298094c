import { MAX_ICE_CANDIDATES, type Negotiation } from '@charmade/contract/video';

import type {
  IceCandidateEvent,
  RtcConnection,
  RtcTrack,
  RtcTransceiver,
  TrackKind,
} from '@/adapters/webrtc/primitives';

const TRACK_KINDS = ['audio', 'video'] as const;
const MAX_VIDEO_BITS_PER_SECOND = 900_000;

interface PeerLinkOptions {
  connection: RtcConnection;
  isOfferer: boolean;
  getLocalTrack(kind: TrackKind): RtcTrack | null;
  onLocalNegotiation(negotiation: Negotiation): void;
  onRemoteTrack(track: RtcTrack): void;
  onConnectionChange(isConnected: boolean): void;
  onNegotiationError(): void;
}

/**
 * Negotiates one peer connection with one audio and one video transceiver. Devices then switch by
 * `replaceTrack` alone. Each step checks `isClosed`, because a call on a closed connection crashes Android.
 */
export class PeerLink {
  private readonly connection: RtcConnection;
  private isClosed = false;
  private queueTail = Promise.resolve();
  private localNegotiation: Negotiation | null = null;
  private remoteNegotiationNumber = 0;
  private remoteCandidateCount = 0;
  private areTracksAttached = false;
  private readonly sentTracks: Record<TrackKind, RtcTrack | null> = { audio: null, video: null };

  constructor(private readonly options: PeerLinkOptions) {
    this.connection = options.connection;
    this.connection.addEventListener('icecandidate', (event) => this.addLocalCandidate(event));
    this.connection.addEventListener('connectionstatechange', () => this.handleConnectionChange());
    if (options.isOfferer) {
      this.enqueueStep(() => {
        for (const kind of TRACK_KINDS) this.connection.addTransceiver(kind, { direction: 'sendrecv' });
        return this.createOffer();
      });
    }
  }

  applyRemoteNegotiation(negotiation: Negotiation): void {
    this.enqueueStep(() => this.applyRemoteDescription(negotiation));
    this.enqueueStep(() => this.applyRemoteCandidates(negotiation));
    // Last, because the answer and the candidates would wait for each `replaceTrack`.
    this.enqueueStep(() => this.attachTracks());
  }

  /** Looks for a new network path when the current one is down. Only the offerer can start that. */
  restartIce(): void {
    if (this.options.isOfferer && this.connection.connectionState !== 'connected') {
      this.enqueueStep(() => this.createOffer());
    }
  }

  async updateLocalTrack(kind: TrackKind): Promise<void> {
    const sender = this.findTransceiver(kind)?.sender;
    const track = this.options.getLocalTrack(kind);
    if (!sender || track === this.sentTracks[kind]) return;
    this.sentTracks[kind] = track;
    await sender.replaceTrack(track).catch(() => this.reportError());
  }

  close(): void {
    this.isClosed = true;
    // On Android, a native call that is still running would complete on a disposed connection.
    void this.queueTail.then(() => this.connection.close());
  }

  private enqueueStep(runStep: () => Promise<void>): void {
    this.queueTail = this.queueTail.then(() => (this.isClosed ? undefined : runStep())).catch(() => this.reportError());
  }

  private reportError(): void {
    if (!this.isClosed && this.connection.connectionState !== 'connected') this.options.onNegotiationError();
  }

  private findTransceiver(kind: TrackKind): RtcTransceiver | undefined {
    return this.connection.getTransceivers().find(({ receiver }) => receiver.track?.kind === kind);
  }

  private handleConnectionChange(): void {
    if (this.isClosed) return;
    const { connectionState } = this.connection;
    this.options.onConnectionChange(connectionState === 'connected');
    if (connectionState === 'disconnected' || connectionState === 'failed') this.restartIce();
  }

  private async createOffer(): Promise<void> {
    const number = (this.localNegotiation?.number ?? 0) + 1;
    const { sdp = '' } = await this.connection.createOffer({ iceRestart: number > 1 });
    await this.applyLocalDescription(number, sdp);
  }

  private async applyLocalDescription(number: number, sdp: string): Promise<void> {
    if (this.isClosed) return;
    // Published first, because candidates can arrive before `setLocalDescription` resolves.
    this.publishNegotiation({ number, sdp, candidates: [] });
    await this.connection.setLocalDescription({ type: this.options.isOfferer ? 'offer' : 'answer', sdp });
  }

  private addLocalCandidate({ candidate }: IceCandidateEvent): void {
    if (this.isClosed || !candidate?.candidate || !this.localNegotiation) return;
    const newCandidate = { candidate: candidate.candidate, sdpMLineIndex: candidate.sdpMLineIndex ?? 0 };
    const candidates = [...this.localNegotiation.candidates, newCandidate].slice(0, MAX_ICE_CANDIDATES);
    this.publishNegotiation({ ...this.localNegotiation, candidates });
  }

  private publishNegotiation(negotiation: Negotiation): void {
    this.localNegotiation = negotiation;
    this.options.onLocalNegotiation(negotiation);
  }

  private async applyRemoteDescription({ number, sdp }: Negotiation): Promise<void> {
    const { isOfferer } = this.options;
    const isAnswerToEarlierOffer = isOfferer && number !== this.localNegotiation?.number;
    if (number <= this.remoteNegotiationNumber || isAnswerToEarlierOffer) return;
    this.remoteNegotiationNumber = number;
    this.remoteCandidateCount = 0;

    await this.connection.setRemoteDescription({ type: isOfferer ? 'answer' : 'offer', sdp });
    if (!isOfferer && !this.isClosed) await this.createAnswer(number);
  }

  private async createAnswer(number: number): Promise<void> {
    // The answerer's transceivers start as `recvonly`.
    for (const transceiver of this.connection.getTransceivers()) transceiver.direction = 'sendrecv';
    const { sdp = '' } = await this.connection.createAnswer();
    await this.applyLocalDescription(number, sdp);
  }

  private async applyRemoteCandidates({ number, candidates }: Negotiation): Promise<void> {
    if (number !== this.remoteNegotiationNumber) return;
    const newCandidates = candidates.slice(this.remoteCandidateCount);
    this.remoteCandidateCount += newCandidates.length;
    // One unusable candidate must not fail a connection that the others can make.
    await Promise.allSettled(newCandidates.map((candidate) => this.connection.addIceCandidate(candidate)));
  }

  private async attachTracks(): Promise<void> {
    if (this.areTracksAttached || this.remoteNegotiationNumber === 0) return;
    this.areTracksAttached = true;
    for (const kind of TRACK_KINDS) {
      const transceiver = this.findTransceiver(kind);
      if (!transceiver?.receiver.track) throw new Error(`The remote description has no ${kind} section`);
      void this.updateLocalTrack(kind);
      this.options.onRemoteTrack(transceiver.receiver.track);
    }
    this.enqueueStep(() => this.limitVideoBitrate());
  }

  private async limitVideoBitrate(): Promise<void> {
    const sender = this.findTransceiver('video')?.sender;
    if (!sender) return;
    const parameters = sender.getParameters();
    for (const encoding of parameters.encodings) encoding.maxBitrate = MAX_VIDEO_BITS_PER_SECOND;
    // Charades is motion, so a slow network lowers the resolution and keeps the frame rate.
    parameters.degradationPreference = 'maintain-framerate';
    await sender.setParameters(parameters);
  }
}
