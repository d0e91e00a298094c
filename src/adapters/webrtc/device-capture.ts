import type {
  CaptureConstraints,
  RtcStream,
  RtcTrack,
  TrackKind,
  WebRtcPrimitives,
} from '@/adapters/webrtc/primitives';

const CAPTURE_CONSTRAINTS: Record<TrackKind, CaptureConstraints> = {
  audio: { audio: true },
  video: { video: { facingMode: 'user', width: 640, height: 480, frameRate: 30 } },
};

interface DeviceCaptureOptions {
  primitives: Pick<WebRtcPrimitives, 'getUserMedia' | 'releaseStream'>;
  kind: TrackKind;
  /** Resolves once no sender or view uses the previous stream. */
  onStreamChange(stream: RtcStream | null): Promise<void>;
  onLost(): void;
}

/** Holds the camera or the microphone, only while it is enabled. */
export class DeviceCapture {
  private stream: RtcStream | null = null;
  private isEnabled = false;
  private isStarting = false;

  constructor(private readonly options: DeviceCaptureOptions) {}

  getTrack(): RtcTrack | null {
    return this.stream?.getTracks()[0] ?? null;
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    void (isEnabled ? this.startCapture() : this.stopCapture());
  }

  private async startCapture(): Promise<void> {
    if (this.stream || this.isStarting) return;
    this.isStarting = true;
    this.stream = await this.options.primitives.getUserMedia(CAPTURE_CONSTRAINTS[this.options.kind]).catch(() => null);
    this.isStarting = false;
    if (!this.isEnabled) return this.stopCapture();
    if (!this.stream) return this.handleLoss();
    this.getTrack()?.addEventListener('ended', () => this.handleLoss());
    await this.options.onStreamChange(this.stream);
  }

  private async stopCapture(): Promise<void> {
    const { stream } = this;
    if (!stream) return;
    this.stream = null;
    const detachment = this.options.onStreamChange(null);
    // Stopped without waiting, so that a failed or stalled `replaceTrack` cannot leave the device on.
    for (const track of stream.getTracks()) track.stop();
    await detachment;
    this.options.primitives.releaseStream(stream);
  }

  private handleLoss(): void {
    this.setEnabled(false);
    this.options.onLost();
  }
}
