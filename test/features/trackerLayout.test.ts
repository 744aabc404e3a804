import {
  counterColumns,
  scrollsAsOne,
  stepperColumns,
} from '@/features/tracker/services/trackerLayout';

const PHONE = { width: 390, height: 844, fontScale: 1 };

it.each([
  [360, 1, 7],
  [320, 1, 4],
  [390, 2, 4],
  [320, 3.1, 3],
])(
  'at %i points wide and text scale %d, puts %i counters in a row',
  (width, fontScale, columns) => {
    expect(counterColumns({ ...PHONE, width, fontScale })).toBe(columns);
  },
);

it('puts at most four steppers in a row', () => {
  expect(stepperColumns(PHONE, 10)).toBe(4);
});

it('pins the controls on an ordinary phone', () => {
  expect(scrollsAsOne(PHONE, 4)).toBe(false);
});

it.each([
  ['a short screen', { height: 568 }, 0],
  ['large text', { fontScale: 2 }, 0],
  ['all ten dual lands', {}, 10],
])('scrolls as one with %s', (_, window, steppers) => {
  expect(scrollsAsOne({ ...PHONE, ...window }, steppers)).toBe(true);
});
