import type { VideoRoomStore } from '@/adapters/video-room';
import type { AudioOutput, RtcTrack, WebRtcPrimitives } from '@/adapters/webrtc/primitives';

/** Plays the partner's audio track, and publishes their video track as `remoteStream`. */
export class RemoteMedia {
  private audioOutput: AudioOutput | null = null;
  private audioTrack: RtcTrack | null = null;
  private isMuted = false;

  constructor(
    private readonly primitives: WebRtcPrimitives,
    private readonly store: VideoRoomStore,
  ) {}

  addTrack(track: RtcTrack): void {
    if (track.kind === 'video') {
      this.store.setState({ remoteStream: this.primitives.createStream(track) });
      return;
    }
    this.audioTrack = track;
    this.setMuted(this.isMuted);
    this.audioOutput ??= this.primitives.openAudioOutput();
    this.audioOutput.playTrack(track);
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    if (this.audioTrack) this.audioTrack.enabled = !isMuted;
  }

  /** Call this before the connection closes: Android detaches a track from its stream through the connection. */
  releaseTracks(): void {
    const { remoteStream } = this.store.getState();
    this.store.setState({ remoteStream: null });
    if (remoteStream) this.primitives.releaseStream(remoteStream);
    this.audioTrack = null;
  }

  closeAudioOutput(): void {
    this.audioOutput?.close();
    this.audioOutput = null;
  }
}
