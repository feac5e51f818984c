import * as fc from 'fast-check';
import { describeFieldFailure } from '@/domain/input/describeFieldFailure';
import { formatFeetAndInches, formatLength } from '@/domain/length/formatLength';
import { parseLength } from '@/domain/length/parseLength';
import { roundToGrid, UNITS } from '@/domain/length/units';
import lengthCases from '../data/length-cases.json';
import { formatArbitrary } from '../support/arbitraries';
import { IMPERIAL, METRIC } from '../support/fixtures';

const lengthArbitrary = fc.double({ min: 0, max: 30000, noNaN: true });

test.each(lengthCases.filter(({ expectedMm }) => expectedMm !== null))(
  'reads $text in $units as $expectedMm mm',
  ({ text, units, expectedMm }) => {
    expect(parseLength(text, units)).toEqual({ ok: true, valueMm: expect.closeTo(expectedMm, 5) });
  },
);

test.each(lengthCases.filter(({ expectedMm }) => expectedMm === null))(
  'rejects $text in $units',
  ({ text, units }) => {
    expect(parseLength(text, units).ok).toBe(false);
  },
);

test.each([
  '105 ½',
  '105-½"',
  '105 1⁄2',
  '105¹⁄₂',
  '105 1 / 2',
  '105\u00a01/2',
  '105\u20091/2 IN',
  '105–1/2',
  '105 - 1/2',
  '\u200e105.5\n',
  '１０５．５',
  '8 FT 9 1/2 IN',
  '8ft9.5',
  '8 ft.9.5 in.',
  '8 foot 9½',
  '8 ft, 9.5 in',
  "8' - 9 1/2''",
  '8‘ 9,5’’',
  '8′9½″',
  '8´ 9 1/2“',
  '105.5 inches',
])('reads %j as 105 1/2 in', (text) => {
  expect(parseLength(text, 'imperial')).toEqual({ ok: true, valueMm: 2679.7 });
});

test.each([
  '2600MM',
  '2\u202f600',
  '2600 millimetres',
  '260 Centimeters',
  '2.6 metres',
  '2,600 m',
  '2600.',
  '2600.0',
])('reads %j as 2600 mm', (text) => {
  expect(parseLength(text, 'metric')).toEqual({ ok: true, valueMm: 2600 });
});

const REJECTIONS = [
  ['9/0', 'imperial', 'zeroDenominator'],
  ['105 1/26', 'imperial', 'unusualDenominator'],
  ['105²', 'imperial', 'straySuperscript'],
  ['28.28 cm', 'metric', 'finerThanMillimetre'],
  ['11/4', 'imperial', 'improperFraction'],
  ['8 9', 'imperial', 'twoNumbers'],
  ['−105', 'imperial', 'negative'],
  ['2.600', 'metric', 'fractionalMillimetres'],
  ['2,600', 'imperial', 'ambiguousComma'],
  ['1'.repeat(41), 'imperial', 'tooLong'],
  ['tall', 'imperial', 'unreadable'],
];

test.each(REJECTIONS)('rejects %s in %s as %s', (text, units, reason) => {
  expect(parseLength(text, units)).toMatchObject({ ok: false, reason });
});

test.each(['105 1/16', '105 1/32', '105 1/64', '105 1/3'])(
  'accepts the denominator of %s',
  (text) => {
    expect(parseLength(text, 'imperial').ok).toBe(true);
  },
);

test.each(['28.28 cm', '282.8 mm'])('the message for %s does not ask for a unit', (text) => {
  expect(describeFieldFailure('goingMm', parseLength(text, 'metric'), METRIC)).toBe(
    'That is not a whole number of millimetres. Round it to the nearest one.',
  );
});

test('each reason for rejection has its own message', () => {
  const messages = REJECTIONS.map(([text, units]) =>
    describeFieldFailure('totalRiseMm', parseLength(text, units), IMPERIAL),
  );
  expect(new Set(messages).size).toBe(REJECTIONS.length);
});

test.each([
  ['11/4', '1 1/4'],
  ['1051/2', '105 1/2'],
  ['715/16', '7 15/16'],
  ["8' 91/2", '9 1/2'],
])('suggests a space in %s', (text, suggestion) => {
  expect(parseLength(text, 'imperial').suggestion).toBe(suggestion);
});

test('never throws or returns a negative or non-finite value', () => {
  const lengthLikeText = fc.string({
    unit: fc.constantFrom(...'0123456789 ./,-\'"½mcftine'),
    maxLength: 12,
  });
  const text = fc.oneof(lengthLikeText, fc.string({ unit: 'binary', maxLength: 45 }));
  fc.assert(
    fc.property(text, fc.constantFrom(...UNITS), (input, units) => {
      const result = parseLength(input, units);
      expect(!result.ok || (Number.isFinite(result.valueMm) && result.valueMm >= 0)).toBe(true);
    }),
    { numRuns: 20000 },
  );
});

test('every formatted length parses back to the value shown', () => {
  fc.assert(
    fc.property(lengthArbitrary, formatArbitrary, (valueMm, format) => {
      const text = formatLength(valueMm, format);
      expect(parseLength(text, format.units).valueMm).toBeCloseTo(
        roundToGrid(valueMm, format, 'nearest'),
        5,
      );
    }),
  );
});

test('feet and inches parse back to the same value as inches', () => {
  fc.assert(
    fc.property(fc.double({ min: 915, max: 30000, noNaN: true }), (valueMm) => {
      const inFeet = parseLength(formatFeetAndInches(valueMm, IMPERIAL), 'imperial');
      expect(inFeet).toEqual(parseLength(formatLength(valueMm, IMPERIAL), 'imperial'));
    }),
  );
});
