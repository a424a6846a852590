// Server addresses, invite links and recovery codes, as people paste them: with other text around.
// The photo key follows the '#' of a link, the part that a browser never sends.
import { isId } from './records.js';

const APP_SCHEME = 'childcaretracking';
const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;
const HOME_NETWORK =
  /^(localhost|\[::1\]|.+\.local|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;
const INVITE = new RegExp(
  `(?:${APP_SCHEME}://|(https?://[^\\s?#"'<>()]{1,300})/)join/?\\?([^\\s#]{1,1000})#([0-9a-f]{64})(?![0-9a-f])`,
  'i',
);
const RECOVERY = /([0-9a-f]{32})\|([^|]{1,300})\|([0-9a-f]{64})/i;

/** The address in its one spelling, or null. Plain HTTP would show tokens, so only a home network may use it. */
export const parseServerAddress = (text) => {
  const [, scheme = 'https', host, port = '', path] = ADDRESS.exec(text.trim()) ?? [];
  if (!host) return null;
  const [secure, name] = [scheme.toLowerCase() === 'https', host.toLowerCase()];
  if (!secure && !HOME_NETWORK.test(name)) return null;
  return `${secure ? 'https' : 'http'}://${name}${port}${path}`;
};

/** `link` opens in a browser and `appLink` in the app. Either can be pasted into both. */
export const inviteLinks = ({ server, familyId, code, photoKey }) => {
  const rest = `family=${encodeURIComponent(familyId)}&code=${code}#${photoKey}`;
  return {
    link: `${server}/join?${rest}`,
    appLink: `${APP_SCHEME}://join?server=${encodeURIComponent(server)}&${rest}`,
  };
};

const parameter = (query, name) => {
  const pair = query.split('&').find((part) => part.startsWith(`${name}=`));
  try {
    return decodeURIComponent(pair?.slice(name.length + 1) ?? '');
  } catch {
    return '';
  }
};

/** Gives `{ server, familyId, code, photoKey }`, or null if the text holds no whole invite link. */
export const parseInvite = (text) => {
  const [found, origin, query, photoKey] = INVITE.exec(text) ?? [];
  if (!found) return null;
  const server = parseServerAddress(origin ?? parameter(query, 'server'));
  const [familyId, code] = [parameter(query, 'family'), parameter(query, 'code')];
  return server && isId(familyId) && isId(code)
    ? { server, familyId, code, photoKey: photoKey.toLowerCase() }
    : null;
};

export const formatRecoveryCode = ({ server, credential, photoKey }) => `${credential}|${server}|${photoKey}`;

/** Gives `{ server, credential, photoKey }` or null. Line breaks and spaces inside the code do no harm. */
export const parseRecoveryCode = (text) => {
  const [found, credential, address, photoKey] = RECOVERY.exec(text.replace(/\s+/g, '')) ?? [];
  const server = found && parseServerAddress(address);
  return server ? { server, credential: credential.toLowerCase(), photoKey: photoKey.toLowerCase() } : null;
};
