import {Host} from './Host';
import {
  DNS_SERVER,
  GROUP_OWNER_ADDRESS,
  PHONE_UPSTREAM_ADDRESS,
  SECOND_SERVER_ADDRESS,
  SERVER_ADDRESS,
  UPSTREAM_GATEWAY_ADDRESS,
} from './addresses';

/** A radio carries single packets, so the client link aggregates none. */
const OFFLOADS_OFF = 'tso off gso off gro off tx-udp-segmentation off';

/**
 * Hosts joined by veth pairs, with no route to the machine's own network:
 *
 *     client (wlan0) ── radio (bridge) ── (p2p0) phone (upstream0) ── internet
 *
 * The phone does not route. Clients reach the internet only through a program
 * that runs on it.
 */
export class Testbed {
  private readonly clients: Host[] = [];

  private constructor(
    readonly radio: Host,
    readonly phone: Host,
    readonly internet: Host,
  ) {}

  static async create(): Promise<Testbed> {
    const [radio, phone, internet] = await Promise.all([
      Host.create(),
      Host.create(),
      Host.create(),
    ]);
    const testbed = new Testbed(radio, phone, internet);
    await radio.runScript(`
      sysctl -qe net.bridge.bridge-nf-call-iptables=0
      ip link add br-group up type bridge
    `);
    await testbed.joinGroup(phone, 'p2p0', 'to-phone', GROUP_OWNER_ADDRESS);
    await testbed.connectUpstream();
    return testbed;
  }

  async addClientHost(): Promise<Host> {
    const client = await Host.create();
    const hostNumber = this.clients.push(client) + 1;
    await this.joinGroup(
      client,
      'wlan0',
      `to-client${hostNumber}`,
      `192.168.49.${hostNumber}`,
    );
    await client.runScript(
      `ip route add default via ${GROUP_OWNER_ADDRESS} metric 1000`,
    );
    return client;
  }

  /** Gives the phone `address` as its only upstream address. */
  async setUpstreamAddress(address: string): Promise<void> {
    await this.removeUpstreamAddress();
    await this.phone.runScript(`
      ip address add ${address}/24 dev upstream0
      ip route add default via ${UPSTREAM_GATEWAY_ADDRESS}
    `);
  }

  async removeUpstreamAddress(): Promise<void> {
    await this.phone.runScript('ip -4 address flush dev upstream0');
  }

  async close(): Promise<void> {
    const hosts = [...this.clients, this.radio, this.phone, this.internet];
    await Promise.all(hosts.map(host => host.close()));
  }

  private async joinGroup(
    host: Host,
    hostInterface: string,
    radioInterface: string,
    address: string,
  ): Promise<void> {
    await this.radio.runScript(`
      ip link add ${radioInterface} type veth peer ${hostInterface} netns ${host.pid}
      ethtool -K ${radioInterface} ${OFFLOADS_OFF}
      ip link set ${radioInterface} master br-group up
    `);
    await host.runScript(`
      ethtool -K ${hostInterface} ${OFFLOADS_OFF}
      ip address add ${address}/24 dev ${hostInterface}
      ip link set ${hostInterface} up
    `);
  }

  private async connectUpstream(): Promise<void> {
    await this.internet.runScript(`
      ip link add eth0 up type veth peer upstream0 netns ${this.phone.pid}
      ip address add ${UPSTREAM_GATEWAY_ADDRESS}/24 dev eth0
      for address in ${SERVER_ADDRESS} ${SECOND_SERVER_ADDRESS} ${DNS_SERVER.address}; do
        ip address add $address/32 dev eth0
      done
    `);
    await this.phone.runScript('ip link set upstream0 up');
    await this.setUpstreamAddress(PHONE_UPSTREAM_ADDRESS);
  }
}
