// A sealed photo is: one format byte, a 12-byte nonce, then the AES-256-GCM ciphertext and its
// 16-byte tag. Phones and browsers run this same code over the same WebCrypto calls.
import { subtle } from './device/cipher';
import { getRandomValues } from './device/random';

const FORMAT = 1;
const NONCE_BYTES = 12;

export const randomHex = (length) =>
  Array.from(getRandomValues(new Uint8Array(length)), (byte) => byte.toString(16).padStart(2, '0')).join('');

const importKey = (keyHex, use) => {
  const bytes = Uint8Array.from(keyHex.match(/../g), (pair) => parseInt(pair, 16));
  return subtle.importKey('raw', bytes, { name: 'AES-GCM' }, false, [use]);
};

export const seal = async (keyHex, plain) => {
  const iv = getRandomValues(new Uint8Array(NONCE_BYTES));
  const body = await subtle.encrypt({ name: 'AES-GCM', iv }, await importKey(keyHex, 'encrypt'), plain);
  const sealed = new Uint8Array(1 + NONCE_BYTES + body.byteLength);
  sealed.set([FORMAT, ...iv]);
  sealed.set(new Uint8Array(body), 1 + NONCE_BYTES);
  return sealed;
};

/** Rejects if the key is wrong or a byte was changed. */
export const unseal = async (keyHex, sealed) => {
  if (sealed[0] !== FORMAT) throw new Error('Unknown photo format');
  const [iv, body] = [sealed.slice(1, 1 + NONCE_BYTES), sealed.slice(1 + NONCE_BYTES)];
  return new Uint8Array(
    await subtle.decrypt({ name: 'AES-GCM', iv }, await importKey(keyHex, 'decrypt'), body),
  );
};
