import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { composeStory } from '../../src/rules/story/compose.js';
import { spokenSentences } from '../../src/rules/story/spoken.js';
import { SAMPLE_DAYS, request } from '../support/sampleDays.js';

const SPOKEN = {
  'She had 120 ml at 6:20.': 'She had 120 milliliters at six twenty.',
  'She had a 120 ml bottle.': 'She had a 120 milliliter bottle.',
  'Another 4 oz bottle, then another 2 oz.': 'Another 4 ounce bottle, then another 2 ounces.',
  'From 9:05 am to 12:00 PM.': 'From nine oh five AM to twelve PM.',
  'At 3:00, then at 4pm.': 'At three o’clock, then at four PM.',
  'At 19:45, 00:14 and 02:30.': 'At seven forty-five PM, twelve fourteen AM and two thirty AM.',
  'He weighed 8 lb 1 oz.': 'He weighed 8 pounds 1 ounce.',
  'It was 38.4 °C, or 101.1°F.': 'It was 38.4 degrees Celsius, or 101.1 degrees Fahrenheit.',
  'Calpol (2.5ml) and 2 grapes.': 'Calpol (2.5 milliliters) and 2 grapes.',
  'She put 3 in the box 🎉': 'She put 3 in the box',
};

test('units and times are spoken as words', () => {
  for (const [written, spoken] of Object.entries(SPOKEN))
    assert.deepEqual(spokenSentences(written), [spoken]);
});

test('a story is narrated a sentence at a time, and silence is skipped', () => {
  assert.deepEqual(spokenSentences('One. Two!\n\n🎉\n...\nThree'), ['One.', 'Two!', 'Three']);
  assert.deepEqual(spokenSentences(''), []);
});

test('no symbol or clock time is left in a sample story', () => {
  for (const day of Object.values(SAMPLE_DAYS)) {
    const { text } = composeStory(request({ ...day, kind: 'evening' }));
    assert.doesNotMatch(spokenSentences(text).join(' '), /\d:\d|°|\b(ml|oz|kg|lb|cm)\b/);
  }
});

test('a sentence too long for the voice is cut, and loses nothing', () => {
  const letters = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(
      fc.constantFrom('la ', 'a', 'night night '),
      fc.integer({ min: 1, max: 9000 }),
      (words, times) => {
        const pieces = spokenSentences(words.repeat(times));
        assert.ok(pieces.every(({ length }) => length < 3000));
        assert.equal(letters(pieces.join('')), letters(words.repeat(times)));
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
