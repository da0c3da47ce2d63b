import type {Host} from './Host';
import {SERVER_ADDRESS} from './addresses';
import {collectOutput, killProcess, waitForOutput} from './processes';

export const DIRECTIONS = ['download', 'upload'] as const;

export type Direction = (typeof DIRECTIONS)[number];

export type IperfOptions = {
  direction: Direction;
  seconds: number;
  streamCount?: number;
  /** Sends UDP at this rate instead of TCP. */
  udp?: {payloadBytes: number; packetsPerSecond: number};
};

/** Both figures are the receiver's. */
export type IperfResult = {byteCount: number; megabitsPerSecond: number};

const HANG_TIMEOUT_SECONDS = 20;

let serverCount = 0;

function getClientArguments(options: IperfOptions): string[] {
  const {direction, seconds, streamCount = 1, udp} = options;
  const args = [`--time=${seconds}`, `--parallel=${streamCount}`];
  if (direction === 'download') {
    args.push('--reverse');
  }
  if (udp) {
    const bitsPerSecond = udp.payloadBytes * 8 * udp.packetsPerSecond;
    args.push('--udp', '--window=4M');
    args.push(`--length=${udp.payloadBytes}`, `--bitrate=${bitsPerSecond}`);
  }
  return args;
}

/** Runs one iperf3 transfer between `client` and a new server on `internet`. */
export async function runIperf(
  client: Host,
  internet: Host,
  options: IperfOptions,
): Promise<IperfResult> {
  const portArgument = `--port=${5201 + serverCount++}`;
  const server = internet.spawn([
    ...['iperf3', '--server', '--forceflush'],
    ...[`--bind=${SERVER_ADDRESS}`, portArgument],
  ]);
  try {
    await waitForOutput(server, 'listening');
    const output = await collectOutput(
      client.spawn(
        [
          ...['iperf3', '--json', `--client=${SERVER_ADDRESS}`, portArgument],
          ...getClientArguments(options),
        ],
        {timeout: (options.seconds + HANG_TIMEOUT_SECONDS) * 1000},
      ),
    );
    const {error, end} = JSON.parse(output);
    if (error) {
      throw new Error(`iperf3 ${JSON.stringify(options)} failed: ${error}`);
    }
    return {
      byteCount: end.sum_received.bytes,
      megabitsPerSecond: end.sum_received.bits_per_second / 1e6,
    };
  } finally {
    await killProcess(server);
  }
}
