import * as advice from '../../../data/words/advice.js';
import * as body from '../../../data/words/body.js';
import * as care from '../../../data/words/care.js';
import * as cause from '../../../data/words/cause.js';
import * as conditions from '../../../data/words/conditions.js';
import * as diagnosis from '../../../data/words/diagnosis.js';
import * as grammar from '../../../data/words/grammar.js';
import * as harmless from '../../../data/words/harmless.js';
import * as judgement from '../../../data/words/judgement.js';
import * as medicines from '../../../data/words/medicines.js';
import * as prognosis from '../../../data/words/prognosis.js';
import * as stance from '../../../data/words/stance.js';

/** Every list that the check reads, under the name by which other lists refer to it. */
export const LEXICON = {
  ...grammar,
  ...body,
  ...conditions,
  ...medicines,
  ...care,
  ...harmless,
  ...diagnosis,
  ...cause,
  ...judgement,
  ...advice,
  ...prognosis,
  ...stance,
};
