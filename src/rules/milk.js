// Storage times follow the CDC's guidance for expressed milk.
import { addMonths } from 'date-fns/addMonths';
import { DAY, toIso, toMs } from './days.js';

const FRIDGE_DAYS = 4;
const FREEZER_MONTHS = 6;
const THAWED_DAYS = 1;

const usualExpiry = (storedAt, location) =>
  toIso(
    location === 'freezer' ? addMonths(toMs(storedAt), FREEZER_MONTHS) : toMs(storedAt) + FRIDGE_DAYS * DAY,
  );

export const expiryOf = ({ startAt, data }) => data.expiresAt ?? usualExpiry(startAt, data.location);

export const isExpired = (entry, now) => toMs(expiryOf(entry)) <= toMs(now);

/**
 * The entry's data with its storage dates worked out. `before` is the stored entry, when editing.
 * A use-by date that someone typed stands. Freezing never extends milk that has expired or was thawed.
 */
export const withStorageDates = (entry, before, now) => {
  const data = { ...entry.data, storedAt: entry.startAt, used: Boolean(entry.data.used) };
  const usual = usualExpiry(entry.startAt, data.location);
  const thawing = before?.data.location === 'freezer' && data.location === 'fridge';
  if (thawing) data.thawedAt = toIso(now);
  const thawedLimit = data.thawedAt && toIso(toMs(data.thawedAt) + THAWED_DAYS * DAY);
  if (thawing) data.expiresAt ??= before.data.expiresAt;
  if (!data.expiresAt) return { ...data, expiresAt: thawedLimit || usual };
  if (!before || data.expiresAt !== before.data.expiresAt) return data;
  if (thawing) return { ...data, expiresAt: data.expiresAt < thawedLimit ? data.expiresAt : thawedLimit };
  const freezing = before.data.location !== data.location;
  const wasUsual = data.expiresAt === usualExpiry(before.startAt, before.data.location);
  const renewed = freezing ? !data.thawedAt && !isExpired(before, now) : wasUsual;
  return renewed ? { ...data, expiresAt: usual } : data;
};
