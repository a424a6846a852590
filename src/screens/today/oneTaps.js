// What each one-tap button says and does just now. A button keeps its `slot` whatever it says.
//
// `add(now)` gives a new entry, and `twin` says that a sibling can get the same one. `change(view)`
// alters a running timer. `form` opens the entry form, for what one tap cannot know.
import { mayAdd, mayEdit } from '../../rules/roles.js';
import { runningTimer } from '../../rules/snapshot.js';
import {
  SIDE_WORD,
  lastSideOf,
  nursingStart,
  stopNursing,
  switchSide,
  wasForgotten,
} from '../../rules/timers.js';
import { optionLabel } from '../../rules/trackers.js';
import { quantityText } from '../../rules/units.js';
import { amendEntry, endSleeps } from '../../services/store/care.js';

const bottle = ({ latest }, { prefs }) => {
  const base = { slot: 'bottle', type: 'bottle' };
  if (latest.bottle?.data.amountMl == null)
    return { ...base, text: 'First bottle', form: { type: 'bottle' } };
  const { amountMl, contents } = latest.bottle.data;
  const amount = quantityText('volume', amountMl, prefs.units);
  return {
    ...base,
    icon: 'refresh',
    text: 'Bottle',
    detail: amount,
    name: `Repeat bottle, ${amount}`,
    done: `bottle, ${amount}`,
    twin: true,
    add: (now) => ({ type: 'bottle', startAt: now, data: { amountMl, contents } }),
  };
};

const diaper = (kind, text, icon) => () => ({
  slot: kind,
  type: 'diaper',
  icon,
  text,
  name: `${text} diaper`,
  done: `${kind} diaper`,
  twin: true,
  add: (now) => ({ type: 'diaper', startAt: now, data: { kind } }),
});

const sleep = ({ running }, { now }) => {
  const base = { slot: 'sleep', type: 'sleep' };
  const timer = runningTimer(running, 'sleep');
  if (!timer) {
    const add = (startAt) => ({ type: 'sleep', startAt });
    return { ...base, text: 'Start sleep', done: 'sleep started', twin: true, add };
  }
  const end = { ...base, icon: 'weather-sunny', text: 'End sleep' };
  if (wasForgotten(timer, now)) return { ...end, form: { entryId: timer.id, askEnd: true } };
  return { ...end, done: 'sleep ended', twin: true, change: (view) => endSleeps(view, timer.childId) };
};

const nursing =
  (side) =>
  ({ running, latest }, { me, now, cramped }) => {
    const base = { slot: side, type: 'nursing' };
    const word = SIDE_WORD[side];
    const timer = runningTimer(running, 'nursing');
    if (!timer) {
      const wasLast = latest.nursing && lastSideOf(latest.nursing) === side;
      return {
        ...base,
        text: wasLast && cramped ? optionLabel('nursing', 'side', side) : `Nurse ${word}`,
        detail: wasLast && 'Last side',
        name: `Nurse ${word}${wasLast ? ', last side' : ''}`,
        done: `nursing on the ${word}`,
        add: (at) => nursingStart(side, at),
      };
    }
    const amend = (how) => ({
      disabled: !mayEdit(me, timer),
      ...(wasForgotten(timer, now)
        ? { form: { entryId: timer.id, askEnd: true } }
        : { change: (view) => amendEntry(view, timer.id, how) }),
    });
    return timer.data.lastSide === side
      ? {
          ...base,
          icon: 'stop',
          text: 'Stop',
          detail: 'nursing',
          name: 'Stop nursing',
          done: 'nursing ended',
          ...amend(stopNursing),
        }
      : {
          ...base,
          icon: 'swap-horizontal',
          text: 'Switch',
          detail: `to ${word}`,
          name: `Switch to ${word}`,
          done: `switched to the ${word}`,
          ...amend(switchSide),
        };
  };

const BUTTONS = [
  bottle,
  diaper('wet', 'Wet', 'water-outline'),
  diaper('dirty', 'Dirty', 'emoticon-poop-outline'),
  sleep,
  nursing('L'),
  nursing('R'),
];

/** `context` is `{ me, prefs, now, cramped }`. */
export const oneTapsFor = (child, care, context) =>
  BUTTONS.map((button) => button(care, context))
    .filter(({ type }) => child.visibleTrackers.includes(type) && mayAdd(context.me, type))
    .map((button) => ({ name: button.text, ...button }));
