import type { LengthFormat } from '../length/units';
import type { Stair } from '../stair/types';
import { listWarnings } from './advisories';
import { CUT_LIST_KEYS, listCutRows, MAIN_FIGURE_KEYS } from './cutRows';
import { EXCEEDS_STOCK, listBuyRows } from './lumberList';
import { getVerdict } from './verdict';

/** A short message for the crew, from the same rows as the PDF. A bad verdict comes first. */
export function createShareText(projectName: string, stair: Stair, format: LengthFormat): string {
  const verdict = getVerdict(stair, format);
  const verdictLine = `${verdict.title}. ${verdict.text}`.trim();
  const heading = verdict.kind === 'pass' ? [projectName, verdictLine] : [verdictLine, projectName];
  const warnings = listWarnings(stair, format).map(({ title }) => `${title}.`);

  const cutKeys = [...MAIN_FIGURE_KEYS, ...CUT_LIST_KEYS].filter(
    (key) => key !== 'throat' && key !== 'pitch',
  );
  const cutLines = listCutRows(stair, cutKeys, format).map(
    ({ label, value, detail }) => `${label}: ${value}${detail === null ? '' : ` (${detail})`}`,
  );
  const buyLines = listBuyRows(stair, format).map(
    ({ count, board, use }) => `${count} × ${board ?? EXCEEDS_STOCK}: ${use}`,
  );
  const paragraphs = [
    [...heading, ...warnings],
    cutLines,
    buyLines.length > 0 ? ['To buy', ...buyLines] : [],
  ];
  return paragraphs
    .map((lines) => lines.join('\n'))
    .join('\n\n')
    .trim();
}
