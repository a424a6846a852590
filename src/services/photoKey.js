import { SECRETS } from './secretNames.js';

/** The family's photo key. It is made on first use, in the store's turn, so that two tabs cannot each make one. */
export const photoKeyOf = async ({ store, secrets, randomHex }) => {
  const read = () => secrets.get(SECRETS.photoKey);
  const make = async () => {
    if (!(await read())) await secrets.set(SECRETS.photoKey, await randomHex(32));
    return read();
  };
  return (await read()) ?? store.exclusively(make);
};
