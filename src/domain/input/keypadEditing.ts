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

export function applyTextKey({ text, selection }: EditedText, key: TextKey): EditedText {
  const before = text.slice(0, selection.start);
  const after = text.slice(selection.end);
  switch (key.type) {
    case 'insert':
      return joinAtCaret(before + key.text, after);
    case 'fraction':
      return joinAtCaret(appendFraction(before, key.text), after);
    case 'backspace':
      return joinAtCaret(selection.start === selection.end ? before.slice(0, -1) : before, after);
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
  const steppedMm = roundToGrid(valueMm, format, 'nearest') + direction * getGridStepMm(format);
  const lowestMm = roundToGrid(minMm, format, 'up');
  return clampValue(steppedMm, lowestMm, roundToGrid(maxMm, format, 'down'));
}

/** Replaces a trailing fraction or inch mark, so that `7 1/2"` and the 3/4 key give `7 3/4`. */
function appendFraction(text: string, fraction: string): string {
  const wholePart = text.replace(/(?:\d+\/\d*)?"?\s*$/, '').trimEnd();
  return wholePart === '' ? fraction : `${wholePart} ${fraction}`;
}

function joinAtCaret(before: string, after: string): EditedText {
  return { text: before + after, selection: { start: before.length, end: before.length } };
}
