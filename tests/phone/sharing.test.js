// The screens of sharing, over a server that agrees to everything. The real one is tested in tests/sync.
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { IOS, has, launchWithChild, settle, shows, tap, type } from './app.js';
import { device, setAppState } from './standIns/device.js';

jest.mock('../../src/api/familyServer.js', () => {
  const members = [];
  const add = (member) => {
    members.push({ childIds: [], updatedAt: new Date().toISOString(), ...member });
    return members.at(-1);
  };
  const server = {
    signIn: async () => ({ token: 'token' }),
    createFamily: async ({ id: familyId, memberId: id, displayName }) => ({
      member: add({ id, familyId, userId: 'user', displayName, role: 'parent', status: 'active' }),
    }),
    invite: async (familyId, wanted) => {
      const { id } = add({ id: 'sitter', familyId, userId: null, status: 'invited', ...wanted });
      return { memberId: id, code: 'code' };
    },
    lastSynced: async () => ({ lastSynced: {} }),
    push: async (items) => ({ receipt: 'receipt', results: items.map(() => ({ status: 'saved' })) }),
    pull: async () => ({
      changes: members.map((record) => ({ entity: 'member', recordId: record.id, op: 'upsert', record })),
      cursor: String(members.length),
      more: false,
    }),
  };
  return { familyServer: () => server };
});

test('a parent turns on sharing and sends an invite, which does not trip the lock', async () => {
  // Android answers first, and only then opens its sheet.
  const share = jest.spyOn(Share, 'share').mockImplementation(async () => {
    if (!IOS) setTimeout(setAppState, 300, 'background');
  });
  await launchWithChild();
  await tap('Settings', 'tab');
  await tap('App lock', 'switch');
  await tap('Family', 'tab');
  await tap('Turn on sharing');
  await type('Your name', 'Ana');
  await type('Server address', 'family.example');
  await tap('Turn on');
  expect(shows(/\|https:\/\/family\.example\|/)).toBe(true);
  await tap('Done');

  await tap('Invite someone');
  await type('Name', 'Sam');
  await tap('Make invite link');
  device.ownerGives = null;
  await tap('Share link');
  await settle(() => setAppState('active'));
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/^https:\/\/family\.example\/join\?/),
  });
  expect(has('Unlock')).toBe(false);
  await tap('Done');
  await tap(/^Sam, Invited/);
  expect(screen.getByRole('button', { name: 'Withdraw invite' })).toBeEnabled();
});
