import {parsePort, parseTunnelAddress} from './options';

describe('parsePort', () => {
  it.each([
    [[], 8081],
    [['--dev-client'], 8081],
    [['--port', '9000'], 9000],
    [['--clear', '--port=9000'], 9000],
    [['-p', '9000'], 9000],
  ])('reads %j as %i', (args, expectedPort) => {
    expect(parsePort(args)).toBe(expectedPort);
  });

  it.each(['0', '65536', '80.5', 'auto', undefined])(
    'rejects the value %s',
    value => {
      const args = value === undefined ? ['--port'] : ['--port', value];
      expect(() => parsePort(args)).toThrow('--port needs an integer');
    },
  );
});

describe('parseTunnelAddress', () => {
  it.each([undefined, '', ' 127.0.0.1 '])('reads %j as loopback', value => {
    expect(parseTunnelAddress(value)).toBe('127.0.0.1');
  });

  it.each(['0.0.0.0', '203.0.113.9', '::1', 'my-laptop'])(
    'rejects %s and lists the valid addresses',
    value => {
      expect(() => parseTunnelAddress(value)).toThrow('127.0.0.1');
    },
  );
});
