import { TRACKER } from '../rules/trackers.js';
import { replaceEntry } from '../services/entries.js';
import { tell, undoAction } from './notices.js';

export const deleteWithUndo = async (entry, children) => {
  const { undo } = await replaceEntry({ before: entry });
  const { name } = children.find(({ id }) => id === entry.childId);
  tell(`${name}: ${TRACKER[entry.type].label.toLowerCase()} deleted`, [undoAction(undo)]);
};
