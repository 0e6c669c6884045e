import {findProjectFiles} from './support/projectFiles';
import {findWorkletFaults} from './worklets/findWorkletFaults';

test('every function that the UI thread reaches is a worklet or a built-in', () => {
  const {workletCount, faults} = findWorkletFaults(
    findProjectFiles('src/**/*.{ts,tsx}'),
  );
  expect(workletCount).toBeGreaterThan(0);
  expect(faults).toEqual([]);
});

test('the check finds each kind of fault', () => {
  const {faults} = findWorkletFaults([
    'test/native/fixtures/faultyWorklets.ts',
  ]);
  expect(faults.map(fault => fault.replace(/^\S+ /, ''))).toEqual([
    'halve is not a worklet',
    'halve is not a worklet',
    'dayjs is not a worklet',
    'readDefaultParameter is declared after the worklet that captures it',
    'FACTOR is not yet captured in a default parameter',
    '() => 1 is scheduled but created on the UI thread',
    'onRead is not a worklet',
  ]);
});
