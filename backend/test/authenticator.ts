import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT_AND_VERIFIED = 0b101;
const HAS_CREDENTIAL = 0b100_0000;

const sha256 = (data) => createHash('sha256').update(data).digest();
const encode = (bytes) => Buffer.from(bytes).toString('base64url');

/** One ES256 passkey for `site`, which answers as a browser would. Like a phone's, it keeps no counter. */
export function makeAuthenticator(site: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const id = encode(rawId);
  const header = (flags) => Buffer.concat([sha256(new URL(site).hostname), Buffer.from([flags, 0, 0, 0, 0])]);
  const credential = (response) => ({ id, rawId: id, type: 'public-key', clientExtensionResults: {}, response });
  return {
    id,
    create({ challenge }, transports) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const coseKey = new Map().set(1, 2).set(3, -7).set(-1, 1);
      coseKey.set(-2, Buffer.from(x, 'base64url')).set(-3, Buffer.from(y, 'base64url'));
      const authData = Buffer.concat([
        header(PRESENT_AND_VERIFIED | HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = new Map().set('fmt', 'none').set('attStmt', new Map()).set('authData', authData);
      return credential({
        clientDataJSON: encode(JSON.stringify({ type: 'webauthn.create', challenge, origin: site })),
        attestationObject: encode(isoCBOR.encode(attestation)),
        transports,
      });
    },
    get({ challenge }, origin = site) {
      const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin });
      const authData = header(PRESENT_AND_VERIFIED);
      return credential({
        clientDataJSON: encode(clientData),
        authenticatorData: encode(authData),
        signature: encode(sign('sha256', Buffer.concat([authData, sha256(clientData)]), privateKey)),
      });
    },
  };
}
