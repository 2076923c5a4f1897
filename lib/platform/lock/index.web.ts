import { fromByteArray, toByteArray } from 'base64-js';
import type { ViewStyle } from 'react-native';
import type { DeviceLock } from './types';

const PBKDF2_ITERATIONS = 600_000;
const ES256 = -7;
const RS256 = -257;
/** Where an authenticator's answer keeps its flags, and the one that says it verified the user. */
const FLAGS_BYTE = 32;
const USER_VERIFIED = 0x04;

const randomBytes = () => crypto.getRandomValues(new Uint8Array(32));
const utf8 = (text: string) => new TextEncoder().encode(text);

async function createCredential(name: string) {
  if (!(await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable())) return null;
  const credential = (await navigator.credentials.create({
    publicKey: {
      challenge: randomBytes(),
      rp: { name },
      user: { id: randomBytes(), name, displayName: name },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        userVerification: 'required',
        residentKey: 'discouraged',
      },
    },
  })) as PublicKeyCredential;
  return fromByteArray(new Uint8Array(credential.rawId));
}

async function assertCredential(id: string) {
  const credential = (await navigator.credentials.get({
    publicKey: {
      challenge: randomBytes(),
      allowCredentials: [{ type: 'public-key', id: new Uint8Array(toByteArray(id)), transports: ['internal'] }],
      userVerification: 'required',
    },
  })) as PublicKeyCredential;
  const { authenticatorData } = credential.response as AuthenticatorAssertionResponse;
  return (new Uint8Array(authenticatorData)[FLAGS_BYTE] & USER_VERIFIED) !== 0;
}

export const deviceLock: DeviceLock = {
  async hashPasscode(passcode, salt) {
    const key = await crypto.subtle.importKey('raw', utf8(passcode), 'PBKDF2', false, ['deriveBits']);
    const method = { name: 'PBKDF2', hash: 'SHA-256', salt: utf8(salt), iterations: PBKDF2_ITERATIONS };
    return fromByteArray(new Uint8Array(await crypto.subtle.deriveBits(method, key, 256)));
  },
  // WebAuthn does not say why it failed, and the passcode serves either way.
  enrol: () => createCredential(document.title).catch(() => null),
  verify: (id) => assertCredential(id).catch(() => false),
  // A browser offers nothing for this: the app covers itself while its tab is hidden.
  hideFromSwitcher: async () => {},
  concealed: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' } as ViewStyle,
};
