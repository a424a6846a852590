import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatRecoveryCode,
  inviteLinks,
  parseInvite,
  parseRecoveryCode,
  parseServerAddress,
} from '../../src/rules/invitations.js';

const photoKey = 'ab'.repeat(32);
const SERVERS = ['https://family.example.org', 'https://example.org:8443/care', 'http://127.0.0.1:8080'];

test('both kinds of link are read out of the text around them, and the key follows the #', () => {
  for (const server of SERVERS) {
    const invite = { server, familyId: 'family:1', code: 'c0de', photoKey };
    for (const link of Object.values(inviteLinks(invite))) {
      assert.equal(link.split('#')[1], photoKey);
      for (const text of [link, `See https://example.com, then (${link}).`, `Hi!\n<${link}>\nbye`]) {
        assert.deepEqual(parseInvite(text), invite);
      }
      for (const broken of [
        link.slice(0, -1),
        link.replace('code=', 'x='),
        link.replace('%3A1', '%'),
        link.replace('%3A1', '%2F..'),
      ]) {
        assert.equal(parseInvite(broken), null);
      }
    }
  }
});

test('a recovery code survives line breaks and text around it, but not a missing part', () => {
  for (const server of SERVERS) {
    const recovery = { server, credential: 'cd'.repeat(16), photoKey };
    const code = formatRecoveryCode(recovery);
    assert.deepEqual(parseRecoveryCode(`My code ${code.replace(/.{20}/g, '$&\n')} added today`), recovery);
    for (const broken of [code.slice(1), code.slice(0, -1), ''])
      assert.equal(parseRecoveryCode(broken), null);
  }
});

test('a server address is HTTPS unless it is on the home network', () => {
  assert.equal(parseServerAddress(' Family.Example.org/ '), 'https://family.example.org');
  assert.equal(parseServerAddress('http://192.168.1.5:8080'), 'http://192.168.1.5:8080');
  const refused = [
    '',
    'two words',
    'ftp://example.org',
    'http://example.org',
    'http://10.0.0.1.example.org',
    'https://good.example@other.example',
  ];
  for (const text of refused) assert.equal(parseServerAddress(text), null, text);
});
