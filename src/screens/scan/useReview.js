import { useMemo, useState } from 'react';
import { useNow } from '../../context/clock.js';
import { useFamily } from '../../context/FamilyContext';
import { useStored } from '../../context/useStored.js';
import { isPlainDate, toMs } from '../../rules/days.js';
import { candidatesOf, datesNear, judgeCandidate, moveCandidates } from '../../rules/review.js';
import { entriesNear } from '../../services/reports.js';

/** The state of a review. While the typed date is not a good one, the candidates stay on the last good one. */
export const useReview = ({ childId, parsed, date: scannedOn }) => {
  const { prefs, today } = useFamily();
  const { timeZone, units } = prefs;
  const now = useNow();
  const [typedDate, setTypedDate] = useState(scannedOn);
  const [{ date, candidates, touched }, setReview] = useState(() => ({
    date: scannedOn,
    candidates: candidatesOf(parsed),
    touched: false,
  }));

  const dates = datesNear(candidates, timeZone).join();
  const near = useStored(
    (view) => ({ dates, entries: entriesNear(view, childId, dates.split(','), timeZone) }),
    [childId, dates, timeZone],
  );
  const judged = useMemo(
    () => near && candidates.map((candidate) => judgeCandidate(candidate, near.entries, { units, now })),
    [candidates, near, units, now],
  );

  return {
    date,
    touched,
    candidates: judged ?? [],
    /** The date is good, and duplicates have been looked for on it. */
    ready: typedDate === date && near?.dates === dates,
    dateField: {
      value: typedDate,
      hint: candidates.some(({ found }) => toMs(found.startAt) > now)
        ? 'Some times are still to come. Is this report from an earlier day?'
        : 'Check each time and amount against the report.',
      error: typedDate !== date && 'Choose today or an earlier day.',
      onChange: (next) => {
        setTypedDate(next);
        if (!isPlainDate(next) || next > today) return;
        setReview((old) => ({
          ...old,
          date: next,
          candidates: moveCandidates(old.candidates, old.date, next, timeZone),
        }));
      },
    },
    change: (id, changes) =>
      setReview((old) => ({
        ...old,
        touched: true,
        candidates: old.candidates.map((one) =>
          one.id === id ? { ...one, ...changes, edits: { ...one.edits, ...changes.edits } } : one,
        ),
      })),
  };
};
