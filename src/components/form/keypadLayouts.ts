import type { KeyAction } from '@/domain/input/pressKey';
import type { LengthFormat } from '@/domain/length/units';

export interface KeyDefinition {
  label: string;
  action: KeyAction;
  appearance: 'digit' | 'symbol' | 'word' | 'primary';
  columnSpan?: number;
}

const BACKSPACE: KeyDefinition = {
  label: 'Backspace',
  action: { type: 'backspace' },
  appearance: 'symbol',
};
const CLEAR: KeyDefinition = { label: 'Clear', action: { type: 'clear' }, appearance: 'word' };
const NEXT: KeyDefinition = { label: 'Next', action: { type: 'next' }, appearance: 'primary' };

const EIGHTHS = ['1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'].map((text): KeyDefinition => ({
  label: text,
  action: { type: 'fraction', text },
  appearance: 'symbol',
}));

export function getKeypadRows({ units, fractionDenominator }: LengthFormat): KeyDefinition[][] {
  const stepLabel = units === 'metric' ? '1' : `1/${fractionDenominator}`;
  const stepUp: KeyDefinition = {
    label: `+${stepLabel}`,
    action: { type: 'step', direction: 1 },
    appearance: 'symbol',
  };
  const stepDown: KeyDefinition = {
    label: `−${stepLabel}`,
    action: { type: 'step', direction: -1 },
    appearance: 'symbol',
  };

  if (units === 'metric') {
    return [
      [...createDigitKeys('789'), BACKSPACE],
      [...createDigitKeys('456'), stepUp],
      [...createDigitKeys('123'), stepDown],
      [CLEAR, ...createDigitKeys('0'), { ...NEXT, columnSpan: 2 }],
    ];
  }
  return [
    EIGHTHS,
    [...createDigitKeys('789'), createInsertKey('ft', "' ", 'word'), BACKSPACE],
    [...createDigitKeys('456'), createInsertKey('in', '"', 'word'), stepUp],
    [...createDigitKeys('123'), createInsertKey('/', '/', 'symbol'), stepDown],
    [...createDigitKeys('.0'), createInsertKey('space', ' ', 'word'), CLEAR, NEXT],
  ];
}

function createDigitKeys(characters: string): KeyDefinition[] {
  return [...characters].map((character) => createInsertKey(character, character, 'digit'));
}

function createInsertKey(
  label: string,
  text: string,
  appearance: KeyDefinition['appearance'],
): KeyDefinition {
  return { label, action: { type: 'insert', text }, appearance };
}
