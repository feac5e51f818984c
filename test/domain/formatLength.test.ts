import {
  formatFeetAndInches,
  formatLength,
  formatMaximum,
  formatMinimum,
} from '@/domain/length/formatLength';
import { splitMeasurements, toSpokenText } from '@/domain/length/measurementText';
import { convertInches, IMPERIAL, METRIC } from '../support/fixtures';

test.each([
  [7.5, '7 1/2"'],
  [130, '130"'],
  [0.75, '3/4"'],
  [0, '0"'],
  [7 + 1 / 32, '7 1/16"'],
  [7.99, '8"'],
])('formats %d in as %s', (inches, expected) => {
  expect(formatLength(convertInches(inches), IMPERIAL)).toBe(expected);
});

test('rounds a sixteenth up at a precision of eighths', () => {
  expect(formatLength(convertInches(7 + 9 / 16), { ...IMPERIAL, fractionDenominator: 8 })).toBe(
    '7 5/8"',
  );
});

test('formats whole millimetres', () => {
  expect(formatLength(2451.1, METRIC)).toBe('2451 mm');
});

test('carries rounded inches into feet', () => {
  expect(formatFeetAndInches(convertInches(107.99), IMPERIAL)).toBe(`9' 0"`);
});

test('rounds limits toward the allowed side', () => {
  expect([formatMaximum(196.85, METRIC), formatMinimum(101.2, METRIC)]).toEqual([
    '196 mm',
    '102 mm',
  ]);
});

test.each([
  ['7 1/2"', '7 and a half inches'],
  ['7 1/8"', '7 and an eighth inches'],
  ['10 15/16"', '10 and 15 sixteenths inches'],
  ['3/4"', '3 quarters of an inch'],
  ['1/2"', 'half an inch'],
  ['1"', '1 inch'],
  [`8' 9"`, '8 feet 9 inches'],
  ['200 mm', '200 millimetres'],
  ['36.9°', '36.9 degrees'],
  ['16 ft 2×12', '16 feet 2 by 12'],
  ['14 risers at 7"', '14 risers at 7 inches'],
])('speaks %s as %s', (text, expected) => {
  expect(toSpokenText(text)).toBe(expected);
});

test('keeps a measurement in running text on one line', () => {
  const text = splitMeasurements('Cut 6 1/2" or 165 mm now').map((segment) => segment.text);
  expect(text.join('')).toBe('Cut 6\u00a01/2" or 165\u00a0mm now');
});
