import { toIso, toMs } from './days.js';

/** An edit is stamped later than the version it replaces, so a slow clock cannot freeze a record. */
export const nextStamp = (previous, now) =>
  toIso(Math.max(toMs(now), previous ? toMs(previous.updatedAt) + 1 : 0));

// These ids derive from what the record is about, so that two phones agree on them.
export const storyId = (childId, kind, date) => `story:${childId}:${kind}:${date}`;
export const milestoneId = (childId, templateKey) => `milestone:${childId}:${templateKey}`;
export const tickEntryId = (childId, templateKey) => `tick:${childId}:${templateKey}`;
export const visitPackId = (visitId) => `pack:${visitId}`;
