import { screen } from '@testing-library/react-native';
import { DISCLAIMER } from '../../src/constants/disclaimer.js';
import { TRACKERS } from '../../src/rules/trackers.js';
import {
  IOS,
  has,
  launchWithChild,
  logBottle,
  pickDate,
  relaunchApp,
  settle,
  shows,
  tap,
  type,
} from './app.js';
import { device } from './standIns/device.js';
import { disk } from './standIns/fileSystem.js';

/** On Android the receiving app reads a shared file later, so it has to last until the next launch. */
const expectHandedOver = async ({ uri }) => {
  expect(disk.has(uri)).toBe(!IOS);
  await relaunchApp();
  expect(disk.has(uri)).toBe(false);
};

test.each(TRACKERS.map(({ type: tracker, label }) => [label, tracker]))(
  '%s has a form',
  async (label, tracker) => {
    await launchWithChild({ visibleTrackers: [tracker] });
    await tap(`Log ${label.toLowerCase()}`);
    expect(has('Save')).toBe(true);
  },
);

test('stored milk is listed', async () => {
  await launchWithChild({ visibleTrackers: ['milkStorage'] });
  await tap('Log stored milk');
  await type('Amount', '90');
  await tap('Save');
  await tap('See milk');
  expect(has(/^Used 90 ml/)).toBe(true);
});

test('Growth Leaf charts a measurement, with the corrected age and the disclaimer', async () => {
  await launchWithChild({ birthDate: '2027-01-12', dueDate: '2027-03-09' });
  await tap('Growth', 'tab');
  expect([shows('Corrected age 8 weeks'), shows(DISCLAIMER)]).toEqual([true, true]);
  await tap('Add measurement');
  await type('Weight', '5,2');
  await tap('Save');
  expect(has(/^Weight against age: 1 measurement, 5.2 kg/, 'img')).toBe(true);
  await tap('All measurements');
  expect(has(/^5.2 kg/)).toBe(true);
});

test('the Development Hub keeps a goal', async () => {
  await launchWithChild();
  await tap('Growth', 'tab');
  await tap('Development Hub');
  await tap('Add a goal');
  await type('Title', 'Sits alone');
  await tap('Save');
  await tap(/^Sits alone/);
  expect([shows('Sits alone'), shows('Evidence')]).toEqual([true, true]);
});

test('a Visit Pack goes to the share sheet as a PDF', async () => {
  await launchWithChild({ visibleTrackers: ['note'] });
  await tap('Log note');
  await type('Note', 'Pulls at her left ear');
  await tap('Save');
  await tap('Growth', 'tab');
  await tap('Visit Pack');
  await tap('Add a visit');
  await pickDate('Time', new Date(2027, 4, 10, 9, 30));
  await tap('Save');
  await type('Question', 'When can she try eggs?');
  await tap('Add question');
  await tap('Pin observations');
  await tap(/^Pulls at her left ear/, 'checkbox');
  await tap('Done');
  await tap('Export PDF');
  await tap('Export PDF');

  const [, pdf] = device.shared;
  expect(pdf).toMatchObject({
    uri: expect.stringMatching(/visit-pack-2027-05-10.pdf$/),
    mimeType: 'application/pdf',
  });
  for (const text of ['When can she try eggs?', 'Pulls at her left ear', 'It does not diagnose']) {
    expect(Buffer.from(pdf.bytes).toString()).toContain(text);
  }
  await expectHandedOver(pdf);
});

const REPORT = 'Nap 12:30–14:00';

test.each([
  ['a photo', 'Camera', null],
  ['a PDF', 'Document', { name: 'report.pdf', mimeType: 'application/pdf' }],
  ['a text file', 'Document', { name: 'report.txt', mimeType: 'text/plain' }],
])('a report in %s is imported as daycare, and its copy deleted', async (_, source, file) => {
  if (file) device.document = { ...file, bytes: Buffer.from(REPORT) };
  else device.recognizedLines = ['Daily report', REPORT];
  await launchWithChild();
  await tap('Scan report');
  await tap(source);
  await tap('Import');
  expect(has('Sleep, 12:30, 1 h 30 min, until 14:00, Daycare')).toBe(true);
  expect(disk.size).toBe(0);
});

test('an export restores the record and its photo after Delete all data', async () => {
  await launchWithChild({ visibleTrackers: ['bottle', 'photo'] });
  await logBottle('120');
  await tap('Log photo');
  await tap('Camera');
  await tap('Save');
  await tap('Settings', 'tab');
  await tap('Export');
  const [zip] = device.shared;
  await expectHandedOver(zip);

  await tap('Settings', 'tab');
  await tap('Delete all data');
  await tap('Delete everything');
  expect([shows('Welcome'), disk.size]).toEqual([true, 0]);

  device.document = { name: 'export.zip', mimeType: zip.mimeType, bytes: zip.bytes };
  await tap('Restore');
  await tap('Choose an export');
  await tap('Timeline', 'tab');
  expect(has(/^Bottle, 15:00, 120 ml/)).toBe(true);
  expect(screen.UNSAFE_getByType('Image').props.source.uri).toMatch(/^data:image\/jpeg/);
  expect([...disk.keys()]).toEqual([expect.stringMatching(/\.sealed$/)]);
});

test('Family asks for the server’s address, and an invite link opens Join', async () => {
  await launchWithChild();
  await tap('Family', 'tab');
  await tap('Turn on sharing');
  expect(screen.getByLabelText('Server address')).toBeVisible();
  const query = 'server=https%3A%2F%2Ffamily.example&family=family-1&code=code-1';
  await settle(() => device.openLink(`childcaretracking://join?${query}#${'ab'.repeat(32)}`));
  expect(shows(/family\.example/)).toBe(true);
});

test('Settings opens a child, and hides a tracker', async () => {
  await launchWithChild();
  await tap('Settings', 'tab');
  await tap(/^Mia, Born/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
  await tap('Back');
  await tap('Show diapers', 'switch');
  await tap('Today', 'tab');
  expect([has('Log bottle'), has('Log diaper')]).toEqual([true, false]);
});
