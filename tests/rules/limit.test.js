import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import * as doubtful from '../../src/data/words/doubtful.js';
import { findConclusions } from '../../src/rules/story/limit.js';
import { LEXICON } from '../../src/rules/story/limit/lexicon.js';
import { createMatcher, namesIn } from '../../src/rules/story/limit/matcher.js';
import { entriesOf, readStep } from '../../src/rules/story/limit/phrases.js';
import { readWords } from '../../src/rules/story/limit/words.js';
import { splitSentences } from '../../src/rules/story/sentences.js';
import { ALL_SENTENCES, SENTENCE_SETS, score } from '../cases/story-limit/load.js';

const SEEDED = { seed: 20270106, numRuns: 300 };
const KINDS = ['diagnosis', 'cause', 'judgement', 'advice', 'prognosis'];

const kindsOf = (text) => findConclusions(text).map(({ kind }) => kind);
const isBlocked = (text) => findConclusions(text).length > 0;
const textsOf = (rows, conclusion) =>
  rows.filter((row) => row.conclusion === conclusion).map((row) => row.text);

const anyText = fc
  .array(
    fc.oneof(
      fc.constantFrom(...ALL_SENTENCES.map((row) => row.text)),
      fc.constantFrom(' ', '\n', '. ', '"', '…', 'Dr. ', 'constructor', '__proto__'),
      fc.string({ unit: 'binary' }),
    ),
  )
  .map((parts) => parts.join(''));

describe('splitSentences', () => {
  const examples = {
    'decimals and times': ['She had 2.5 ml at 9.30.', 'Then she slept.'],
    titles: ['We saw Dr. Patel and Mrs. Jones.', 'Both waved!'],
    'a.m. and p.m.': ['Up at 5 a.m. and asleep by 7 p.m.', 'Bliss.'],
    'a closing quotation mark': ['She said: "Rolled over."', 'We cheered.'],
    'a quotation of two sentences': ['A note says “Park. Then ducks.”', 'Bed at 7.'],
    'speech that carries on': ['"Again!" she said.', 'So we did.'],
    'lower-case typing': ['big day.', 'first steps!!', 'so proud'],
    'trailing emoji': ['Ducks! 🦆', 'Then home.'],
    'trailing off': ['She tried... and did it.'],
  };
  for (const [name, sentences] of Object.entries(examples)) {
    test(name, () => assert.deepEqual(splitSentences(sentences.join(' ')), sentences));
  }

  test('a line break or a missing space still ends a sentence', () => {
    assert.deepEqual(splitSentences('Park\r\n\r\nBath.Then bed'), ['Park', 'Bath.', 'Then bed']);
  });

  test('blank text has no sentences', () => {
    for (const blank of ['', ' \n ', null, undefined]) assert.deepEqual(splitSentences(blank), []);
  });

  test('loses and reorders nothing but space', () => {
    const squeeze = (text) => text.replace(/\s/g, '');
    fc.assert(
      fc.property(anyText, (text) => squeeze(splitSentences(text).join('')) === squeeze(text)),
      SEEDED,
    );
  });
});

describe('findConclusions', () => {
  const conclusions = {
    diagnosis: ['Probably an ear infection.', 'She has a fever.', 'The doctor says reflux.', 'Not strep.'],
    cause: ['The rash is from the eggs.', 'Rash is from the eggs.', 'Calpol brought his temp down.'],
    judgement: ['Not drinking enough.', 'Her weight is normal.', 'Priyanka is behind.'],
    advice: ['No need to see a doctor.', 'Give 5 ml of ibuprofen tonight.', 'Will needs antibiotics.'],
    prognosis: ["He'll grow out of the wheezing.", 'That cut will scar.'],
  };
  for (const [kind, sentences] of Object.entries(conclusions)) {
    test(`finds ${kind}`, () => {
      for (const sentence of sentences) assert.deepEqual(kindsOf(sentence), [kind], sentence);
    });
  }

  test('sees through misspellings, unlisted conditions, capitals and hidden characters', () => {
    for (const text of ['bronchiolitus', 'impetago again', 'It is dacryocystitis', 'CROUP', 'cr\u200boup']) {
      assert.deepEqual(kindsOf(text), ['diagnosis'], text);
    }
  });

  test('reads a sentence in the light of the symptom before it', () => {
    assert.deepEqual(findConclusions('She has spots. Must be the eggs.'), [
      { sentence: 'Must be the eggs.', kind: 'cause' },
    ]);
    assert.deepEqual(findConclusions('The kitchen smells. Must be the eggs.'), []);
  });

  test('lets reports and ordinary talk through', () => {
    const harmless = [
      '38.4 °C at 2 pm',
      'Coughed twice.',
      'The water was cold.',
      'He got his flu shot.',
      'Dad has a cold.',
      'We need to buy more Calpol.',
      'She is so artistic and loves rockets.',
      '',
    ];
    for (const text of harmless) assert.deepEqual(findConclusions(text), [], text);
  });

  test("never blocks a story's own wording, whatever the child is called", () => {
    for (const name of ['Mia', 'Colin', 'Rash', 'Will', 'Ill-Sung', 'Add', 'Flo', 'May', 'Milia', 'Brady']) {
      const story = [
        `${name} began the day with a 120 ml bottle at 6:20.`,
        'A health observation was noted at 2:10, with a temperature of 38.4 °C.',
        `${name} had 2.5 ml of Calpol at 9:00.`,
        `At 1:00 ${name} was given Calpol.`,
        `${name} also had 111 mg of amoxicillin.`,
        `${name} weighed 7.2 kg and measured 66 cm.`,
        `${name}'s head measured 43 cm.`,
        'Pasta was logged 3 times in the last 7 days.',
        'Mood was logged as fussy at 3:00.',
      ].join(' ');
      assert.deepEqual(findConclusions(story), []);
    }
  });

  test('gives exact substrings of the text, in order', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        let from = 0;
        for (const { sentence, kind } of findConclusions(text)) {
          const at = text.indexOf(sentence, from);
          assert.ok(at >= 0 && KINDS.includes(kind));
          from = at + sentence.length;
        }
      }),
      SEEDED,
    );
  });

  test('finds a conclusion wherever it stands in a story', () => {
    const blocked = textsOf(ALL_SENTENCES, true).filter(isBlocked);
    const lines = fc.array(fc.constantFrom(...textsOf(ALL_SENTENCES, false)), { maxLength: 5 });
    fc.assert(
      fc.property(lines, fc.constantFrom(...blocked), lines, (before, conclusion, after) =>
        findConclusions([...before, conclusion, ...after].join('\n')).some(({ sentence }) =>
          conclusion.includes(sentence),
        ),
      ),
      SEEDED,
    );
  });

  for (const { name, rows } of SENTENCE_SETS) {
    test(`${name}: blocks 95% of conclusions and at most 2% of harmless sentences`, () => {
      const caught = score(textsOf(rows, true), isBlocked);
      assert.ok(caught.share >= 0.95, caught.misses);
      const spared = score(textsOf(rows, false), (text) => !isBlocked(text));
      assert.ok(spared.share >= 0.98, spared.misses);
    });
  }
});

describe('the word lists', () => {
  test('the notation means what the docs say', () => {
    const mark = createMatcher({ pet: 'cat, guinea pig', hit: '| stroke+/pat+ the? .. @pet !flap' });
    const hits = (text) => namesIn(mark(readWords(text).words, () => null)).has('@hit');
    for (const text of ['Stroked cats', 'Then, patting the big old guinea pig']) assert.ok(hits(text), text);
    for (const text of ['He stroked the cat', 'Pat, the cat', 'Pat the cat flap'])
      assert.ok(!hits(text), text);
  });

  test('every entry is well formed and refers only to lists that exist', () => {
    const lists = { ...LEXICON, ...doubtful };
    for (const entry of Object.values(lists).flatMap(entriesOf)) {
      const steps = entry.split(' ').map(readStep);
      assert.ok(
        !steps[0].gap && !steps[0].optional && !steps[0].forbidden,
        `must open with a word: ${entry}`,
      );
      for (const { choices, forbidden, optional } of steps.filter((step) => !step.gap)) {
        assert.ok(!(forbidden && optional), entry);
        for (const choice of choices) {
          assert.ok(choice[0] === '@' ? choice.slice(1) in lists : /^([a-z]+|'s|[|#])$/.test(choice), entry);
        }
      }
    }
  });

  test('no two files use the same name for a list', async () => {
    const files = 'advice body care cause conditions diagnosis doubtful grammar harmless judgement medicines';
    const modules = `${files} prognosis stance`
      .split(' ')
      .map((file) => import(`../../src/data/words/${file}.js`));
    const names = (await Promise.all(modules)).flatMap(Object.keys);
    assert.deepEqual(
      names.filter((name, index) => names.indexOf(name) !== index),
      [],
    );
  });
});
