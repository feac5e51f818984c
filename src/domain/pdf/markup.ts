import { splitMeasurements } from '../length/measurementText';

/** HTML that is safe to insert. Plain strings are escaped whenever they enter a template. */
export interface Markup {
  source: string;
}

type MarkupValue = string | number | null | Markup | MarkupValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export function html(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  // The indentation of the template itself carries no meaning, and only enlarges the document.
  const parts = strings.map(
    (part, index) => part.replace(/\n\s*/g, ' ') + serializeValue(values[index]),
  );
  return { source: parts.join('') };
}

/** Sets the numbers of each measurement in `text` in monospace. */
export function renderProse(text: string): Markup[] {
  return splitMeasurements(text).map((segment) =>
    segment.isNumber ? html`<span class="measure">${segment.text}</span>` : html`${segment.text}`,
  );
}

function serializeValue(value: MarkupValue | undefined): string {
  if (value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}
