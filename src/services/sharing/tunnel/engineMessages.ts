/** Validation of what the engine sends. No error here quotes a message. */
import {JSONRPCErrorException} from 'json-rpc-2.0';
import {z} from 'zod';

import {AppError, toAppError} from 'src/services/appError';
import type {PeerCounters, TunnelStats} from 'src/services/sharingBackend';

/** `endpoint` is the peer's address and port in the group, once it is known. */
export type EngineStats = Omit<TunnelStats, 'peers'> & {
  peers: (PeerCounters & {endpoint?: string})[];
};

const counterSchema = z.number().nonnegative();

const engineStatsSchema: z.ZodType<EngineStats> = z.object({
  uptimeMs: counterSchema,
  peers: z.array(
    z.object({
      id: z.string(),
      rxBytes: counterSchema,
      txBytes: counterSchema,
      lastHandshakeAt: counterSchema.nullable(),
      openFlows: counterSchema,
      endpoint: z.string().optional(),
    }),
  ),
  drops: z.object({
    icmpPacketCount: counterSchema,
    ipv6PacketCount: counterSchema,
    unsupportedProtocolCount: counterSchema,
    blockedDestinationCount: counterSchema,
    refusedFlowCount: counterSchema,
  }),
});

const dnsRequestSchema = z.object({query: z.base64().min(1)});

const portInUseSchema = z.object({code: z.literal('PORT_IN_USE')});

function parseMessage<Message>(
  schema: z.ZodType<Message>,
  value: unknown,
  messageName: string,
): Message {
  const result = schema.safeParse(value);
  if (!result.success) {
    const path = result.error.issues[0]?.path.join('.');
    throw new AppError(
      'TUNNEL_FAILED',
      `The engine sent invalid ${messageName} at path "${path}"`,
    );
  }
  return result.data;
}

export function parseEngineStats(value: unknown): EngineStats {
  return parseMessage(engineStatsSchema, value, 'statistics');
}

export function parseDnsQuery(value: unknown): string {
  return parseMessage(dnsRequestSchema, value, 'resolveDns params').query;
}

export function parseEngineError(error: unknown): AppError {
  const isPortInUse =
    error instanceof JSONRPCErrorException &&
    portInUseSchema.safeParse(error.data).success;
  return toAppError(error, isPortInUse ? 'PORT_IN_USE' : 'TUNNEL_FAILED');
}
