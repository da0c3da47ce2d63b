/** Every address here exists only inside the testbed's namespaces. */

export const GROUP_OWNER_ADDRESS = '192.168.49.1';
export const TUNNEL_PORT = 51820;
export const TUNNEL_SUBNET = '10.66.0.0/24';
export const TUNNEL_SERVER_ADDRESS = '10.66.0.1';

export const PHONE_UPSTREAM_ADDRESS = '192.168.1.2';
export const UPSTREAM_GATEWAY_ADDRESS = '192.168.1.1';

export const SERVER_ADDRESS = '203.0.113.10';
export const SECOND_SERVER_ADDRESS = '203.0.113.11';
export const DNS_SERVER = {address: '203.0.113.53', port: 53};

export function getTunnelAddress(clientIndex: number): string {
  return `10.66.0.${clientIndex + 2}`;
}
