import { getGridStepMm, roundToGrid, type LengthFormat } from '../length/units';
import { LENGTH_FIELDS, type LengthFieldId } from '../project/lengthFields';
import { clampValue } from '../tolerance';

export interface TextSelection {
  start: number;
  end: number;
}

export interface EditedText {
  text: string;
  selection: TextSelection;
}

export type TextKey =
  | { type: 'insert'; text: string }
  | { type: 'fraction'; text: string }
  | { type: 'backspace' }
  | { type: 'clear' };

const METRIC_UNIT = /\s*(?:mm|cm|m)$/i;
const TRAILING_FRACTION = /(?:\d*\/\d*)?"?\s*$/;

export function applyTextKey({ text, selection }: EditedText, key: TextKey): EditedText {
  // The keypad has no letters, so the caret stays in front of a metric unit.
  const number = text.replace(METRIC_UNIT, '');
  const start = Math.min(selection.start, number.length);
  const end = Math.min(selection.end, number.length);
  const isWholeNumberSelected = start === 0 && end === number.length;
  const before = number.slice(0, start);
  const after = isWholeNumberSelected ? '' : text.slice(end);

  switch (key.type) {
    case 'insert':
      return joinAtCaret(before + key.text, after);
    case 'fraction':
      return joinAtCaret(replaceFraction(isWholeNumberSelected ? '' : text, key.text), '');
    case 'backspace': {
      const edited = joinAtCaret(start === end ? before.slice(0, -1) : before, after);
      return edited.text.replace(METRIC_UNIT, '') === '' ? joinAtCaret('', '') : edited;
    }
    case 'clear':
      return joinAtCaret('', '');
  }
}

/** Returns the next grid value in `direction`, within the range of the field. */
export function stepFieldValue(
  fieldId: LengthFieldId,
  valueMm: number,
  direction: 1 | -1,
  format: LengthFormat,
): number {
  const { minMm, maxMm } = LENGTH_FIELDS[fieldId];
  const startMm = roundToGrid(valueMm, format, direction === 1 ? 'down' : 'up');
  const steppedMm = startMm + direction * getGridStepMm(format);
  return clampValue(
    steppedMm,
    roundToGrid(minMm, format, 'up'),
    roundToGrid(maxMm, format, 'down'),
  );
}

/** Wherever the caret is, `7 1/2"` and the 3/4 key give `7 3/4`. */
function replaceFraction(text: string, fraction: string): string {
  const wholePart = text.replace(TRAILING_FRACTION, '').trimEnd();
  return wholePart === '' ? fraction : `${wholePart} ${fraction}`;
}

function joinAtCaret(before: string, after: string): EditedText {
  return { text: before + after, selection: { start: before.length, end: before.length } };
}
