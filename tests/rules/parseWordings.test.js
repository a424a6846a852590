// Variations that the whole reports in tests/cases/ do not show. Each gives exactly the entries beside it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wallTime } from '../../src/rules/days.js';
import { parseReport } from '../../src/rules/scan/parse.js';

const timeZone = 'Europe/Madrid';
const clock = (instant) => instant && wallTime(instant, timeZone).slice(11);
const rounded = (value) => (typeof value === 'number' ? Math.round(value * 10) / 10 : value);
const brief = (text) =>
  parseReport(text, { reportDate: '2027-05-04', timeZone })
    .map(({ type, startAt, endAt, data }) =>
      [type, clock(startAt), clock(endAt), ...Object.values(data).map(rounded)].filter(Boolean).join(' '),
    )
    .join('; ');

const KINDS = {
  'an amount that the report leaves open is not guessed': {
    '9:00 6 oz bottle, drank half': 'bottle 09:00',
    'She had 120 ml at 9 and left 30 ml': 'bottle 09:00',
    '9:00 bottle 4-5 oz': 'bottle 09:00',
    '9:00 bottle 6 oz 4 oz': 'bottle 09:00',
    "Had a 6 oz bottle at 9 but didn't finish it": 'bottle 09:00',
    'Diapers\n9:00 W BM D': 'diaper 09:00',
    'Lunch 11:30 pasta All Most Some None': 'food 11:30 pasta',
  },
  'volumes are added, subtracted and told from food and medicine': {
    '9:00 took 40 ml breast milk and 30 ml formula': 'bottle 09:00 70 mixed',
    '9:00 bottle 150 ml (100 ml breast milk, 50 ml formula)': 'bottle 09:00 150 mixed',
    '9:00 bottle 120 ml (4 oz)': 'bottle 09:00 120',
    '9:00 180 ml bottle, drank all but 30 ml': 'bottle 09:00 150',
    'She had a 180 ml bottle at 9 and left 30 ml': 'bottle 09:00 150',
    'Mia ate 120 ml of formula\n9:00 AM': 'bottle 09:00 120 formula',
    'Meals\n8:30 Breakfast - 120 ml - Formula\n11:30 Pears - 2 oz':
      'bottle 08:30 120 formula; food 11:30 Pears 2 oz',
    '9:00 Omeprazole 2.5 ml': 'medication 09:00 Omeprazole 2.5 ml',
    'Bottles\n9:00 10 ml only': 'bottle 09:00 10',
  },
  'a sleep is read however its ends are written': {
    'Nap 1: 9:30-10:15\nNap 2 - 1:00 - 2:30': 'sleep 09:30 10:15; sleep 13:00 14:30',
    'Nap #1 9:30-10:15\nNap 1-2:30': 'sleep 09:30 10:15; sleep 13:00 14:30',
    'Woke at 2:10 (asleep from 12:40)': 'sleep 12:40 14:10',
    'Slept between 1 and 2:30': 'sleep 13:00 14:30',
    'Napped at half past 9 for half an hour': 'sleep 09:30 10:00',
    'Went down at quarter to 1. She slept for an hour and a half.': 'sleep 12:45 14:15',
    'Nap 12:30 PM\nDuration: 1:25': 'sleep 12:30 13:55',
    'Nap\nStart time: 12:30\nEnd time: 1:45': 'sleep 12:30 13:45',
    'Fell asleep at 1:10 after her bottle': 'sleep 13:10',
    'Nap\n12:50 PM\nWoke up\n2:10 PM': 'sleep 12:50 14:10',
    'Mia slept for 1 hr 20 min\n2:10 PM\nMia started napping\n12:50 PM': 'sleep 12:50 14:10',
    'Naps 9:30 - 10:15 / 1230 - 1400': 'sleep 09:30 10:15; sleep 12:30 14:00',
    'Slept until 2:45': '',
    "12:30 wouldn't nap": '',
    'Bottles: 1\n9:00 120 ml\nNaps: 1\n12:30-2:00': 'bottle 09:00 120; sleep 12:30 14:00',
  },
  'one line may tell of several things, and several lines of one': {
    '9:00 wet diaper, 120 ml formula': 'diaper 09:00 wet; bottle 09:00 120 formula',
    '1:00 asleep\n2:00 woke up, dirty diaper': 'sleep 13:00 14:00; diaper 14:00 dirty',
    'Bottle at 9. She took 120 ml.': 'bottle 09:00 120',
    'Wet diaper at 9. She had a dirty one later.': 'diaper 09:00 wet',
    '9:00 Bottle - Formula\n120 ml': 'bottle 09:00 120 formula',
    '9:00 AM · Bottle · 120 ml': 'bottle 09:00 120',
    '9:00 AM\nMs. Lopez\nDiaper: wet\n10:00 AM\nLogged by Ben\nBottle: 120 ml':
      'diaper 09:00 wet; bottle 10:00 120',
    'Diaper: wet\nJess · 9:00 AM\nBottle: 120 ml\nJess · 10:00 AM': 'diaper 09:00 wet; bottle 10:00 120',
    '[9:14 AM, 5/4/2027] Kasia: wet nappy\n[10:00] Kasia: 120ml bottle': 'diaper 09:14 wet; bottle 10:00 120',
    '2027-05-04T09:00:00 Bottle 120 ml\nTue 5/4 10:00 Bottle 90 ml': 'bottle 09:00 120; bottle 10:00 90',
  },
  'tables are read by their columns': {
    'Diapers\nTime | Wet | BM | Dry\n9:00 | X | | \n10:00 | X | X | \n11:00 | | | X':
      'diaper 09:00 wet; diaper 10:00 both',
    'Time    Bottle    Diaper    Nap\n9:00    120 ml    Wet\n12:30                       to 2:00':
      'bottle 09:00 120; diaper 09:00 wet; sleep 12:30 14:00',
    'Bottles\tDiapers\tNaps\n8:15\t120 ml\t8:45\twet\t9:10 - 9:55\n11:20\t90 ml\t10:40\tBM':
      'bottle 08:15 120; diaper 08:45 wet; sleep 09:10 09:55; diaper 10:40 dirty; bottle 11:20 90',
    'Diapers: 9:00 wet / 11:00 BM': 'diaper 09:00 wet; diaper 11:00 dirty',
    'Wet 9:00 Dirty 11:00\nWet 1:00 3:00':
      'diaper 09:00 wet; diaper 11:00 dirty; diaper 13:00 wet; diaper 15:00 wet',
    'Bottles 9:00 - 120 ml | 12:00 - 90 ml': 'bottle 09:00 120; bottle 12:00 90',
    'Bottle 9:00 120 ml (logged 9:20)': 'bottle 09:00 120',
    '9:00 AM,Bottle,120 ml': 'bottle 09:00 120',
    '8:15 120 ml 8:45 wet': 'bottle 08:15 120; diaper 08:45 wet',
    'Diapers\n9:00 Wet [x] Bowel movement [ ]': 'diaper 09:00 wet',
    'Lunch   11:30   Pasta   Most': 'food 11:30 Pasta Most',
  },
  'a word is read in its setting': {
    '10:00 Accident: bumped head on the table': 'healthObs 10:00 Accident: bumped head on the table',
    '10:00 Potty: tried, no pee\n11:00 Potty: peed, no accidents': 'potty 10:00 attempt; potty 11:00 success',
    '10:00 Potty - Diaper - Wet': 'diaper 10:00 wet',
    'For lunch at 12 he had pasta and ate most of it': 'food 12:00 pasta most',
    'Meal\n11:30 AM\nLunch - Ate most\nPasta, peas': 'food 11:30 Pasta, peas most',
    '3) 11:30 lunch pasta - ate 1/2': 'food 11:30 pasta 1/2',
    'Bottle 9:00 4 fl oz\nBottle 12:00 four ounces': 'bottle 09:00 118.3; bottle 12:00 118.3',
    '1:00 Diaper cream applied': '',
    'Lunch 11:30\nAll - Pasta\nSome - Peas': 'food 11:30 Pasta All',
    '10:00 played in the wet sand': 'activity 10:00 played in the wet sand',
    'Naps\n12:30-2:00\nIn 7:55 / Out 5:20\nThis report was shared with family members at 5:32 PM':
      'sleep 12:30 14:00',
    'Diapers\n9:00 wet\nSunscreen\n10:00 applied': 'diaper 09:00 wet',
    'B0ttle 9;30 arn 120 rnl\nDlaper 10:00 d1rty': 'bottle 09:30 120; diaper 10:00 dirty',
  },
};

for (const [kind, cases] of Object.entries(KINDS)) {
  test(kind, () => {
    assert.deepEqual(Object.fromEntries(Object.keys(cases).map((text) => [text, brief(text)])), cases);
  });
}
