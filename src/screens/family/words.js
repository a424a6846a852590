import { ROLES, seesEveryChild } from '../../rules/roles.js';
import { counted, dotted, listed } from '../../rules/wording.js';

export const ROLE_HINTS = {
  parent: 'Sees and changes everything, approves stories and invites others.',
  relative: 'Reads the timeline and stories, and adds photos and notes.',
  caregiver: 'Reads the timeline and stories, and logs feeds, sleep, diapers, potty, medicines and moods.',
};

/** "Caregiver · Mia and Leo". Children that the reader may not see are not named. */
export const accessText = (member, children) => {
  const names = children.filter(({ id }) => member.childIds.includes(id)).map(({ name }) => name);
  return dotted(ROLES[member.role].label, seesEveryChild(member) ? 'All children' : listed(names));
};

export const unsentWarning = ({ waiting, refused }) =>
  waiting + refused ? `${counted(waiting + refused, 'change')} not yet sent will be lost.` : '';
