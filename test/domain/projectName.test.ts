import { createCopyName, createDefaultName, parseProjectName } from '@/domain/project/projectName';
import { isSearchMatch } from '@/domain/project/projectSummary';

test.each(['楼'.repeat(60), '🪜'.repeat(60), 'درج', 'A'])('accepts the name %s', (name) => {
  expect(parseProjectName(name)).toEqual({ ok: true, name });
});

test.each(['', ' \n\u200b', 'a'.repeat(61)])('rejects the name %j', (name) => {
  expect(parseProjectName(name).ok).toBe(false);
});

test('collapses the white space of a pasted name', () => {
  expect(parseProjectName('  Back\t deck\n').name).toBe('Back deck');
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
