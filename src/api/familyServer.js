import { create } from 'axios';
import * as v from 'valibot';
import { ServerFailure } from './ServerFailure.js';

const client = create({ timeout: 30_000, maxRedirects: 0, proxy: false, allowAbsoluteUrls: false });
const PHOTO_TIMEOUT = 300_000;
const BYTES = 'application/octet-stream';

// A Wi-Fi sign-in page answers 200 to anything, so a reply counts only if it has the right shape.
const SESSION = v.object({ token: v.string() });
const MEMBER = v.object({ member: v.looseObject({ id: v.string(), familyId: v.string() }) });
const INVITE = v.object({ memberId: v.string(), code: v.string() });
const LAST_SYNCED = v.object({ lastSynced: v.looseObject({}) });
const RECEIPT = v.object({ receipt: v.string() });
const PAGE = v.looseObject({ changes: v.array(v.looseObject({})), cursor: v.string(), more: v.boolean() });
const DONE = v.object({});
const RESULT = v.looseObject({ status: v.picklist(['saved', 'stale', 'refused']) });
const pushed = (count) => v.object({ ...RECEIPT.entries, results: v.pipe(v.array(RESULT), v.length(count)) });

/** The routes of one server. The token is bound to its address here, and goes nowhere else. */
export const familyServer = ({ server, token }) => {
  const send = (method, url, { headers, ...options }) =>
    client
      .request({
        baseURL: server,
        method,
        url,
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
        ...options,
      })
      .catch(({ response }) => {
        throw new ServerFailure(response?.status, response?.data);
      });

  const call = async (method, url, shape, options = {}) => {
    const { status, data } = await send(method, url, options);
    if (!v.is(shape, data)) throw new ServerFailure(status);
    return data;
  };

  const members = (familyId) => `/families/${familyId}/members`;

  return {
    signIn: (credential) => call('post', '/auth/session', SESSION, { data: { credential } }),
    membership: () => call('get', '/membership', MEMBER),
    createFamily: (data) => call('post', '/families', MEMBER, { data }),
    eraseFamily: (familyId) => call('delete', `/families/${familyId}`, DONE),
    invite: (familyId, data) => call('post', `/families/${familyId}/invites`, INVITE, { data }),
    accept: (familyId, code) => call('post', `${members(familyId)}/accept`, MEMBER, { data: { code } }),
    changeMember: (familyId, id, data) => call('patch', `${members(familyId)}/${id}`, MEMBER, { data }),
    removeMember: (familyId, id) => call('delete', `${members(familyId)}/${id}`, DONE),
    lastSynced: (familyId) => call('get', `/families/${familyId}/last-synced`, LAST_SYNCED),
    push: (items) => call('post', '/sync/push', pushed(items.length), { data: { items } }),
    pull: (since, receipt) => call('get', '/sync/pull', PAGE, { params: { since, receipt } }),
    putPhoto: (remoteKey, bytes) =>
      call('put', `/photos/${remoteKey}`, RECEIPT, {
        // A copy, since the bytes may be a window on a larger buffer.
        data: new Uint8Array(bytes).buffer,
        headers: { 'Content-Type': BYTES },
        timeout: PHOTO_TIMEOUT,
      }),
    getPhoto: async (remoteKey) => {
      const options = { responseType: 'arraybuffer', timeout: PHOTO_TIMEOUT };
      const { status, headers, data } = await send('get', `/photos/${remoteKey}`, options);
      if (!headers['content-type']?.startsWith(BYTES)) throw new ServerFailure(status);
      return new Uint8Array(data);
    },
  };
};
