import { mkdtempSync, rmdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { replay, storiesIn } from '@/test/scenario-runner';

const endingIn = (step) => ({
  name: 'story',
  steps: [{ do: 'open', today: '2026-03-10' }, { do: 'add', service: 'milk', rate: '30' }, step],
});

test.each([
  ['a wrong value', { expect: 'owed', service: 'milk', amount: '30.01' }],
  ['an unknown action', { do: 'fly' }],
  ['an unknown check', { expect: 'luck' }],
  ['an unknown field', { do: 'edit', service: 'milk', colour: 'white' }],
  ['an unknown service', { do: 'edit', service: 'paper', rate: '1' }],
  ['a check of an unknown service', { expect: 'owed', service: 'paper', amount: '0' }],
  ['a range that checks nothing', { expect: 'range', from: '2026-03-01', to: '2026-03-31' }],
])('the runner fails on %s', async (_, step) => {
  await expect(replay(endingIn(step))).rejects.toThrow('Step 3');
});

test('the runner fails on an empty folder', () => {
  const folder = mkdtempSync(join(tmpdir(), 'stories-'));
  expect(() => storiesIn(folder)).toThrow('no *.json stories');
  rmdirSync(folder);
});

test('tests can move between time zones', () => {
  setTimeZone('Asia/Kathmandu');
  expect(new Date(2026, 0, 1).getTimezoneOffset()).toBe(-345);
  setTimeZone('America/Los_Angeles');
  expect(new Date(2026, 0, 1).getTimezoneOffset()).toBe(480);
});
