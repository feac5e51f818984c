import { createCopyName, createDefaultName } from '@/domain/project/projectName';
import { isSearchMatch } from '@/domain/project/projectSummary';
import { parseText, TEXT_FIELDS } from '@/domain/project/textFields';

test.each(['楼'.repeat(60), '🪜'.repeat(60), 'درج', 'A'])('accepts the name %s', (name) => {
  expect(parseText(name, TEXT_FIELDS.name)).toEqual({ ok: true, text: name });
});

test.each(['', ' \n\u200b', 'a'.repeat(61)])('rejects the name %j', (name) => {
  expect(parseText(name, TEXT_FIELDS.name).ok).toBe(false);
});

test('collapses the white space of a pasted name', () => {
  expect(parseText('  Back\t deck\n', TEXT_FIELDS.name).text).toBe('Back deck');
});

test('numbers a default name after the highest one in use', () => {
  expect(createDefaultName(['Stair 1', 'Deck', 'Stair 4'])).toBe('Stair 5');
});

test('numbers a second copy', () => {
  expect(createCopyName('Deck copy', new Set(['Deck', 'Deck copy']))).toBe('Deck copy 2');
});

test('shortens a long name to fit its copy suffix', () => {
  expect(createCopyName('🪜'.repeat(60), new Set())).toBe(`${'🪜'.repeat(55)} copy`);
});

const SUMMARY = { name: 'René’s café stair', codeId: 'UKPartK' };

test.each(['CAFE', ' stair café ', "rene's", 'part k', 'Part K cafe'])(
  'the search %j finds René’s café stair under Part K',
  (query) => {
    expect(isSearchMatch(SUMMARY, query)).toBe(true);
  },
);

test('a digit of the code edition is no match', () => {
  expect(isSearchMatch({ name: 'Lot 5', codeId: 'IRC2021' }, 'lot 1')).toBe(false);
});

test('notes keep their line breaks', () => {
  expect(parseText('Oak \r\n\r\n Side gate', TEXT_FIELDS.notes).text).toBe('Oak\nSide gate');
});

test.each([
  ['notes', 'a'.repeat(501), 'Use 500 characters or fewer. This has 501.'],
  ['notes', 'a\n'.repeat(11), 'Use 10 lines or fewer. This has 11.'],
  ['siteAddress', 'a'.repeat(121), 'Use 120 characters or fewer. This has 121.'],
])('%s over a limit is refused with that limit', (fieldId, text, message) => {
  expect(parseText(text, TEXT_FIELDS[fieldId])).toEqual({ ok: false, message });
});
