// The phone's account on a family server, and the family's photo key. Both live among the secrets.
import { familyServer } from '../../api/familyServer.js';
import { SECRETS } from '../secretNames.js';

const { account: ACCOUNT, photoKey: PHOTO_KEY } = SECRETS;

/** Gives `{ server, credential, token, purpose }`, and only for the server that it was made for. */
export const readAccount = async (secrets, server) => {
  const account = JSON.parse((await secrets.get(ACCOUNT)) ?? 'null');
  return account?.server === server ? account : null;
};

export const saveAccount = (secrets, account) => secrets.set(ACCOUNT, JSON.stringify(account));

/** Gives the account with a fresh token. */
export const signIn = async ({ token: expired, ...account }) => {
  const { token } = await familyServer(account).signIn(account.credential);
  return { ...account, token };
};

/**
 * An account for founding one family or using one invite. It is saved before the server hears of it, so
 * that a second try after a lost reply comes from the same account.
 */
export const accountFor = async ({ secrets, randomHex }, server, purpose) => {
  const earlier = await readAccount(secrets, server);
  if (earlier?.purpose === purpose) return earlier;
  const account = { server, purpose, credential: await randomHex(16) };
  await saveAccount(secrets, account);
  return account;
};

export const savePhotoKey = (secrets, photoKey) => secrets.set(PHOTO_KEY, photoKey);
