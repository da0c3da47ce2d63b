import {networkInterfaces} from 'node:os';
import {parseArgs} from 'node:util';

const DEFAULT_PORT = '8081';
const DEFAULT_TUNNEL_ADDRESS = '127.0.0.1';
const MAX_PORT = 65535;

/** Reads `--port`. Expo interprets every other argument. */
export function parsePort(args: string[]): number {
  const {values} = parseArgs({
    args,
    strict: false,
    options: {port: {type: 'string', short: 'p', default: DEFAULT_PORT}},
  });
  const port = typeof values.port === 'string' ? Number(values.port) : NaN;
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`--port needs an integer from 1 to ${MAX_PORT}.`);
  }
  return port;
}

/** Validates the value of TETHERLINE_TUNNEL_ADDRESS. */
export function parseTunnelAddress(value: string = ''): string {
  const tunnelAddress = value.trim() || DEFAULT_TUNNEL_ADDRESS;
  const localAddresses = Object.values(networkInterfaces())
    .flatMap(entries => entries ?? [])
    .filter(entry => entry.family === 'IPv4')
    .map(entry => entry.address);
  if (!localAddresses.includes(tunnelAddress)) {
    throw new Error(
      `TETHERLINE_TUNNEL_ADDRESS is "${tunnelAddress}", which is not one of this computer's IPv4 addresses: ${localAddresses.join(', ')}.`,
    );
  }
  return tunnelAddress;
}
