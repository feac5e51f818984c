const INCHES = String.raw`(?:\d+ \d+/\d+|\d+/\d+|\d+(?:\.\d+)?)"`;
const MEASUREMENT = new RegExp(
  String.raw`((?:\d+' )?${INCHES}|\d+(?:\.\d+)?(?:°| (?:mm|m|ft)\b))`,
  'g',
);

const FRACTION_NAMES: Record<string, string> = {
  2: 'half',
  4: 'quarter',
  8: 'eighth',
  16: 'sixteenth',
};

const UNIT_NAMES: Record<string, [singular: string, plural: string]> = {
  '"': ['inch', 'inches'],
  "'": ['foot', 'feet'],
  ft: ['foot', 'feet'],
  mm: ['millimetre', 'millimetres'],
  m: ['metre', 'metres'],
  '°': ['degree', 'degrees'],
};

export interface TextSegment {
  text: string;
  /** True for the digits and marks of a measurement, without its unit word. */
  isNumber: boolean;
}

/** Separates the numbers of formatted measurements from prose. Their spaces become non-breaking. */
export function splitMeasurements(text: string): TextSegment[] {
  return text
    .split(MEASUREMENT)
    .flatMap((part, index) =>
      index % 2 === 0 ? { text: part, isNumber: false } : splitMeasurement(part),
    )
    .filter((segment) => segment.text !== '');
}

function splitMeasurement(measurement: string): TextSegment[] {
  return measurement
    .split(/( [a-z]+)/)
    .map((part, index) => ({ text: part.replaceAll(' ', '\u00a0'), isNumber: index % 2 === 0 }));
}

/** Rewrites the measurements in `text` for a screen reader: `7 1/2"` is `7 and a half inches`. */
export function toSpokenText(text: string): string {
  return text
    .replace(MEASUREMENT, speakMeasurement)
    .replace(/ ?× ?/g, ' by ')
    .replace(/ · /g, ', ');
}

/** Returns the spoken form of `text`, or undefined if a screen reader can read it as written. */
export function getSpokenLabel(text: string): string | undefined {
  const spokenText = toSpokenText(text);
  return spokenText === text ? undefined : spokenText;
}

function speakMeasurement(measurement: string): string {
  return measurement
    .replace(/(?:(\d+) )?(\d+)\/(\d+)"/, (_, whole, numerator, denominator) => {
      const fraction = speakFraction(numerator, denominator);
      if (whole) return `${whole} and ${fraction} inches`;
      return denominator === '2' ? 'half an inch' : `${fraction} of an inch`;
    })
    .replace(/([\d.]+) ?("|'|°|(?:ft|mm|m)\b)/g, (_, number, symbol) => {
      return `${number} ${UNIT_NAMES[symbol]?.[number === '1' ? 0 : 1]}`;
    });
}

function speakFraction(numerator: string, denominator: string): string {
  const name = FRACTION_NAMES[denominator];
  if (!name) return `${numerator} over ${denominator}`;
  if (numerator !== '1') return `${numerator} ${name}s`;
  return denominator === '8' ? `an ${name}` : `a ${name}`;
}
