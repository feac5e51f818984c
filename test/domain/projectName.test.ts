import {
  createCopyName,
  createDefaultName,
  isNameMatch,
  parseProjectName,
} from '@/domain/project/projectName';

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
  expect(createCopyName('Deck copy', ['Deck', 'Deck copy'])).toBe('Deck copy 2');
});

test('shortens a long name to fit its copy suffix', () => {
  expect(createCopyName('🪜'.repeat(60), [])).toBe(`${'🪜'.repeat(55)} copy`);
});

test.each(['CAFE', ' stair café ', "rene's"])('the search %j finds René’s café stair', (query) => {
  expect(isNameMatch('René’s café stair', query)).toBe(true);
});
