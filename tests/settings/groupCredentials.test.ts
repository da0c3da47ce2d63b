import {formatWifiQrText} from 'src/settings/groupCredentials';

test('escapes the special characters of a Wi-Fi QR code', () => {
  expect(formatWifiQrText('DIRECT-TL-a', String.raw`\;,:"$& x`)).toBe(
    String.raw`WIFI:T:WPA;S:DIRECT-TL-a;P:\\\;\,\:\"$& x;;`,
  );
});
