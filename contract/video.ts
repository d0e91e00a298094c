import { z } from 'zod';

import { emptyReplySchema, idSchema } from './primitives';

export const MAX_ICE_CANDIDATES = 50;
const MAX_SDP_LENGTH = 32_000;
const MAX_CANDIDATE_LENGTH = 500;

const iceConfigurationSchema = z.object({
  iceServers: z.array(z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })),
  iceTransportPolicy: z.enum(['relay', 'all']),
});
export type IceConfiguration = z.infer<typeof iceConfigurationSchema>;

const roomAccessSchema = z.object({
  /** True for exactly one of the two players, so their offers never collide. */
  isOfferer: z.boolean(),
  iceConfiguration: iceConfigurationSchema,
});
export type RoomAccess = z.infer<typeof roomAccessSchema>;

const iceCandidateSchema = z.object({
  candidate: z.string().max(MAX_CANDIDATE_LENGTH),
  sdpMLineIndex: z.int().min(0).max(1),
});
export type IceCandidate = z.infer<typeof iceCandidateSchema>;

/** One side of an offer and answer exchange. `number` starts at 1, and each ICE restart increases it. */
const negotiationSchema = z.object({
  number: z.int().min(1),
  sdp: z.string().max(MAX_SDP_LENGTH),
  candidates: z.array(iceCandidateSchema).max(MAX_ICE_CANDIDATES),
});
export type Negotiation = z.infer<typeof negotiationSchema>;

const peerStateSchema = z.object({
  isCameraEnabled: z.boolean(),
  isMicEnabled: z.boolean(),
  negotiation: negotiationSchema.nullable(),
});
export type PeerState = z.infer<typeof peerStateSchema>;

/** A session lasts from a join to the next restart or Retry. `sequence` counts its state changes. */
const revisionSchema = z.object({ sessionId: idSchema, sequence: z.int().min(0) });

/** A signal holds its sender's whole state, so a later signal makes up for a lost one. */
const videoSignalSchema = z.object({
  revision: revisionSchema,
  /** The latest revision that the sender has received. `state.negotiation` is meant for that session only. */
  receivedRevision: revisionSchema.nullable(),
  isReplyRequested: z.boolean(),
  state: peerStateSchema,
});
export type VideoSignal = z.infer<typeof videoSignalSchema>;

const roomPayloadSchema = z.object({ roomName: idSchema });
const signalPayloadSchema = roomPayloadSchema.extend({ signal: videoSignalSchema });

export const videoClientEvents = {
  'video:join': { payload: roomPayloadSchema, reply: roomAccessSchema },
  'video:signal': { payload: signalPayloadSchema, reply: emptyReplySchema },
};

export const videoServerEvents = { 'video:signal': signalPayloadSchema };
