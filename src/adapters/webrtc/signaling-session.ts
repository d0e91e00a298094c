import type { PeerState, VideoSignal } from '@charmade/contract/video';

const RESEND_INTERVAL_MS = 2_000;

interface SignalingSessionOptions {
  sessionId: string;
  sendSignal(signal: VideoSignal): Promise<unknown>;
  /** Called when the partner joins, and with `isReplacement` when their app restarts or they tap Retry. */
  onPartnerSession(isReplacement: boolean): void;
  onPartnerState(state: PeerState): void;
}

/**
 * Keeps two peers' states in sync over a channel that may lose, repeat or reorder signals. It sends nothing before
 * `startSending`, and no negotiation before the partner's first signal, so addresses pass only once both have joined.
 */
export class SignalingSession {
  private state: PeerState = { isCameraEnabled: false, isMicEnabled: false, negotiation: null };
  private sequence = 0;
  private acknowledgedSequence = -1;
  private partnerRevision: VideoSignal['revision'] | null = null;
  private readonly partnerSessionIds = new Set<string>();
  private hasStarted = false;
  private isSending = false;
  private isSendQueued = false;
  private readonly resendTimer = setInterval(() => {
    if (this.acknowledgedSequence < this.sequence) void this.sendState();
  }, RESEND_INTERVAL_MS);

  constructor(private readonly options: SignalingSessionOptions) {}

  startSending(): void {
    this.hasStarted = true;
    void this.sendState();
  }

  haveBothJoined(): boolean {
    return this.hasStarted && this.partnerRevision !== null;
  }

  updateState(changes: Partial<PeerState>): void {
    this.state = { ...this.state, ...changes };
    this.sequence += 1;
    void this.sendState();
  }

  receiveSignal({ revision, receivedRevision, isReplyRequested, state }: VideoSignal): void {
    const previousRevision = this.partnerRevision;
    const isOtherSession = revision.sessionId !== previousRevision?.sessionId;
    // A replaced session stays replaced, so a partner with two phones cannot make the call flip between them.
    if (isOtherSession && this.partnerSessionIds.has(revision.sessionId)) return;
    const isNewRevision = isOtherSession || revision.sequence > previousRevision.sequence;
    if (isNewRevision) this.partnerRevision = revision;

    if (isOtherSession) {
      this.partnerSessionIds.add(revision.sessionId);
      const isReplacement = previousRevision !== null;
      this.updateState(isReplacement ? { negotiation: null } : {});
      this.options.onPartnerSession(isReplacement);
    }

    const isForThisSession = receivedRevision?.sessionId === this.options.sessionId;
    if (isForThisSession) this.acknowledgedSequence = Math.max(this.acknowledgedSequence, receivedRevision.sequence);
    if (isNewRevision) this.options.onPartnerState(isForThisSession ? state : { ...state, negotiation: null });
    if (isReplyRequested && !isOtherSession) void this.sendState();
  }

  close(): void {
    clearInterval(this.resendTimer);
    this.isSendQueued = false;
  }

  /** Keeps one signal in flight. Changes made meanwhile, such as a burst of candidates, share the next one. */
  private async sendState(): Promise<void> {
    if (!this.hasStarted) return;
    this.isSendQueued = true;
    if (this.isSending) return;
    this.isSending = true;
    while (this.isSendQueued) {
      this.isSendQueued = false;
      const signal = {
        revision: { sessionId: this.options.sessionId, sequence: this.sequence },
        receivedRevision: this.partnerRevision,
        isReplyRequested: this.acknowledgedSequence < this.sequence,
        state: this.haveBothJoined() ? this.state : { ...this.state, negotiation: null },
      };
      // A failed send is a lost signal, which `resendTimer` repeats.
      await this.options.sendSignal(signal).catch(() => {});
    }
    this.isSending = false;
  }
}
