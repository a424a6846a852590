import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { MILESTONES } from '../../src/data/milestones.js';
import { findConclusions } from '../../src/rules/story/limit.js';
import { isPlainDose, isPlainMedicine, isQuotable } from '../../src/rules/story/quotable.js';
import { ALL_SENTENCES, score } from '../cases/story-limit/load.js';

const SEEDED = { seed: 20270106, numRuns: 300 };

const CONCLUSIONS = ALL_SENTENCES.filter((row) => row.conclusion).map((row) => row.text);
const NOTES = ALL_SENTENCES.filter((row) => row.kind === 'everyday').map((row) => row.text);

const accepts = (check, texts) =>
  assert.deepEqual(
    texts.split('; ').filter((text) => !check(text)),
    [],
  );
const refuses = (check, texts) => assert.deepEqual(texts.split('; ').filter(check), []);

describe('isQuotable', () => {
  test('quotes 85% of everyday notes', () => {
    const { share, misses } = score(NOTES, isQuotable);
    assert.ok(share >= 0.85, misses);
  });

  test('quotes nearly every skill on the milestone checklist', () => {
    const { share, misses } = score(
      MILESTONES.map(({ skill }) => skill),
      isQuotable,
    );
    assert.ok(share >= 0.95, misses);
  });

  test('quotes foods of many cuisines, and their amounts', () => {
    accepts(
      isQuotable,
      'pasta, peas; Khichdi; injera with shiro; Bánh mì; mac & cheese; jollof rice; congee',
    );
    accepts(
      isQuotable,
      'chicken liver; kidney beans; honey toast; half a bowl; a few bites; 2 tbsp; all of it',
    );
  });

  test("quotes names and a child's own words", () => {
    accepts(isQuotable, 'Played with Saoirse; Oluwaseun shared his raisins; She calls spaghetti "pasketti"');
  });

  test('leaves out health, even when nothing is concluded', () => {
    refuses(isQuotable, 'Coughed twice; Gave Calpol; Saw the GP; Temp 38.4; Weighed 7 kg; Long day 🤒');
  });

  test('leaves out what it cannot read', () => {
    refuses(isQuotable, 'Tiene fiebre; Mia hat Fieber; Elle a une otite; 発熱しています; у неё жар; 🅵🅻🆄');
    refuses(isQuotable, 'impetgo; She has Zellweger; Park trip despite the xerostoma; Has MCAD');
  });

  test('leaves out conclusions that name nothing medical', () => {
    refuses(isQuotable, "He's got a touch of something; Offer water little and often; Mia is behind");
  });

  test('a conclusion spoils any note that it is added to', () => {
    const joins = fc.constantFrom('. ', '\n', ', ', ' - ');
    fc.assert(
      fc.property(
        fc.constantFrom(...NOTES),
        joins,
        fc.constantFrom(...CONCLUSIONS),
        (note, join, conclusion) => !isQuotable(note + join + conclusion),
      ),
      SEEDED,
    );
  });

  test('a quoted note never blocks the story around it', () => {
    for (const note of NOTES.filter(isQuotable)) {
      const story = `A health observation was noted, with a temperature of 38.4 °C. A note says: “${note}”`;
      assert.deepEqual(findConclusions(story), []);
    }
  });
});

describe('isPlainMedicine', () => {
  test("accepts a medicine's name", () => {
    accepts(
      isPlainMedicine,
      "Calpol; Children's Tylenol; vitamin D drops; Amoxicillin 250mg/5ml; paracetemol",
    );
    accepts(isPlainMedicine, 'Nurofen for Children; hydrocortisone 1% cream; Clarithromycin; Poly-Vi-Sol');
  });

  test('refuses a name with anything added', () => {
    refuses(isPlainMedicine, 'Calpol for her ear infection; reflux meds; teething gel; Calpol for ear');
    refuses(isPlainMedicine, 'Calpol worked; needs Calpol; more iron; iron low; Calpol?; Zellweger');
  });
});

describe('isPlainDose', () => {
  test('accepts an amount', () => {
    accepts(isPlainDose, '2.5 ml; 2,5ml; ½ tablet; 2 puffs via spacer; 1,000 IU; 10 µg; 111 mg; thin layer');
  });

  test('refuses an amount with anything added', () => {
    refuses(isPlainDose, "5 ml if he's hot; 5 ml for fever; too much; not enough; 5 ml, worked; left eye");
  });
});

describe('every field', () => {
  const checks = [isQuotable, isPlainMedicine, isPlainDose];

  test('refuses every known conclusion', () => {
    for (const check of checks) assert.deepEqual(CONCLUSIONS.filter(check), []);
  });

  test('refuses blanks and values that are not text', () => {
    for (const check of checks) assert.deepEqual(['', ' \n', null, undefined, 5, {}].filter(check), []);
  });

  test('accepts nothing that Approve would block', () => {
    const word = fc.constantFrom(...ALL_SENTENCES.flatMap((row) => row.text.split(' ')));
    const text = fc.oneof(
      fc.array(word, { maxLength: 6 }).map((words) => words.join(' ')),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(
        text,
        (typed) => !checks.some((check) => check(typed)) || findConclusions(typed).length === 0,
      ),
      { ...SEEDED, numRuns: 2000 },
    );
  });
});
