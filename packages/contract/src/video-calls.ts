import { z } from 'zod';
import { APPOINTMENT_GRACE_MINUTES, type Appointment } from './appointments.ts';
import { MINUTE_MS } from './durations.ts';
import { relativeRelationSchema } from './family.ts';
import { idSchema, instantSchema, profileParamsSchema } from './fields.ts';
import { defineRoute } from './route.ts';

export const JOIN_LEAD_MINUTES = 10;

const MAX_SDP_LENGTH = 48_000;

/** WebSocket close code for a participant who has joined again on another connection. */
export const REPLACED_CLOSE_CODE = 4409;

export type CallRole = 'patient' | 'clinician';

type AppointmentTimes = Pick<Appointment, 'startsAt' | 'endsAt'>;

/** A call can be joined from `opensAt`, inclusive, to `closesAt`, exclusive. */
export function getCallWindow({ startsAt, endsAt }: AppointmentTimes): {
  opensAt: Date;
  closesAt: Date;
} {
  return {
    opensAt: new Date(Date.parse(startsAt) - JOIN_LEAD_MINUTES * MINUTE_MS),
    closesAt: new Date(Date.parse(endsAt) + APPOINTMENT_GRACE_MINUTES * MINUTE_MS),
  };
}

export function getCallWindowState(
  appointment: AppointmentTimes,
  now: Date,
): 'early' | 'open' | 'closed' {
  const { opensAt, closesAt } = getCallWindow(appointment);

  if (now < opensAt) return 'early';
  return now < closesAt ? 'open' : 'closed';
}

const iceConfigurationSchema = z.object({
  iceServers: z.array(
    z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
  ),
  iceTransportPolicy: z.enum(['relay', 'all']),
});
export type IceConfiguration = z.infer<typeof iceConfigurationSchema>;

const roomCredentialsSchema = z.object({
  roomToken: z.string().describe('Send it as the first message of the signalling socket.'),
  iceConfiguration: iceConfigurationSchema,
});
export type RoomCredentials = z.infer<typeof roomCredentialsSchema>;

const connectionIdSchema = z.string().max(64);

const iceCandidateSchema = z.object({
  candidate: z.string().max(1000),
  sdpMid: z.string().max(64).nullish(),
  sdpMLineIndex: z.int().min(0).max(100).nullish(),
});
export type IceCandidate = z.infer<typeof iceCandidateSchema>;

const descriptionFields = {
  connectionId: connectionIdSchema,
  offerNumber: z.int32().positive(),
  sdp: z.string().max(MAX_SDP_LENGTH),
};

/** What one participant sends to the other. `connectionId` names one pair of peer connections. */
export const callSignalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('offerRequest'), connectionId: connectionIdSchema.nullable() }),
  z.object({ type: z.literal('offer'), ...descriptionFields }),
  z.object({ type: z.literal('answer'), ...descriptionFields }),
  z.object({
    type: z.literal('candidate'),
    connectionId: connectionIdSchema,
    candidate: iceCandidateSchema,
  }),
  z.object({ type: z.literal('mediaSettings'), isMuted: z.boolean(), isCameraOff: z.boolean() }),
  z.object({ type: z.literal('hangUp') }),
]);
export type CallSignal = z.infer<typeof callSignalSchema>;

/** `ready` follows authentication. `peerJoined` goes to the participant who was there first. */
export type CallRoomMessage = { type: 'ready' } | { type: 'peerJoined' } | CallSignal;

const callDetailsSchema = z.object({
  startsAt: instantSchema,
  endsAt: instantSchema,
  doctorName: z.string(),
  unitName: z.string(),
  reason: z.string().describe("The patient's reason for the visit. Empty when none was given."),
  patient: z.object({
    name: z.string(),
    birthDate: z.string(),
    patientNumber: z.string().nullable().describe('Null while the profile is not linked.'),
  }),
  caller: z
    .object({
      name: z.string(),
      patientRelation: relativeRelationSchema,
    })
    .nullable()
    .describe('The account holder, when the patient is their relative.'),
});
export type CallDetails = z.infer<typeof callDetailsSchema>;

export const callRoomParamsSchema = z.object({ callRoomId: idSchema });

export const videoCallRoutes = {
  createPatientRoomToken: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/call-rooms/:callRoomId/tokens',
    summary: "Issue the patient's room token and relay credentials while the call is open",
    access: 'profile',
    recordKind: 'videoCall',
    isRead: true,
    params: profileParamsSchema.extend(callRoomParamsSchema.shape),
    response: roomCredentialsSchema,
  }),
  createCallLink: defineRoute({
    method: 'POST',
    path: '/v1/back-office/appointments/:appointmentId/call-link',
    summary: "Create the link to the clinician's call page for one video appointment",
    access: 'backOffice',
    roles: ['clinician'],
    recordKind: 'videoCall',
    isRead: true,
    params: z.object({ appointmentId: idSchema }),
    response: z.object({ url: z.string(), expiresAt: instantSchema }),
  }),
  getCallDetails: defineRoute({
    method: 'GET',
    path: '/v1/call-rooms/:callRoomId',
    summary: "Read the patient and time of a call; the Bearer token must be the call link's",
    access: 'callLink',
    recordKind: 'videoCall',
    params: callRoomParamsSchema,
    response: callDetailsSchema,
  }),
  createClinicianRoomToken: defineRoute({
    method: 'POST',
    path: '/v1/call-rooms/:callRoomId/tokens',
    summary: "Issue the clinician's room token; the Bearer token must be the call link's",
    access: 'callLink',
    recordKind: 'videoCall',
    isRead: true,
    params: callRoomParamsSchema,
    response: roomCredentialsSchema,
  }),
  streamCallSignals: defineRoute({
    method: 'GET',
    path: '/v1/call-rooms/:callRoomId/signals',
    summary: 'WebSocket for signalling; the first client message must be {"token": roomToken}',
    access: 'callRoom',
    isWebSocket: true,
    params: callRoomParamsSchema,
  }),
};
