import {base64, hex} from '@scure/base';

import {generateKeyPair} from 'src/clients/keys';

test('derives the public key of the RFC 7748 test vector', () => {
  const privateKey = hex.decode(
    '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a',
  );

  const {publicKey} = generateKeyPair(() => privateKey);

  expect(hex.encode(base64.decode(publicKey))).toBe(
    '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
  );
});
