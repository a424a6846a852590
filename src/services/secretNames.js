/** All that is kept in device/secrets. A keychain cannot be listed, so "Delete all data" goes by this. */
export const SECRETS = { account: 'account', photoKey: 'photoKey' };
