import { createHash, randomBytes } from 'node:crypto';

export const randomText = (bytes) => randomBytes(bytes).toString('hex');

/** Credentials, tokens and codes are long and random, so a fast hash protects them. */
export const hashOf = (secret) => createHash('sha256').update(secret).digest('hex');
