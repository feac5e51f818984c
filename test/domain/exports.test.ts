import { createFileName } from '@/domain/project/createFileName';
import { createShareText } from '@/domain/report/createShareText';
import { createTestStair, DECK_STAIR, IMPERIAL } from '../support/fixtures';

test.each([
  ['Back deck', 'Back deck.pdf'],
  ['<b>&"/../楼梯', 'b 楼梯.pdf'],
  ['.hidden', 'hidden.pdf'],
  ['Lot 4.2: 50% done?', 'Lot 4.2 50 done.pdf'],
  ['../..', 'Stair.pdf'],
  ['CON', 'Stair CON.pdf'],
])('the PDF of %j is named %s', (projectName, fileName) => {
  expect(createFileName(projectName, 'pdf')).toBe(fileName);
});

test('shared text has the name, the verdict, the cut numbers and the boards to buy', () => {
  expect(createShareText('Back deck', createTestStair(DECK_STAIR), IMPERIAL)).toBe(
    `Back deck
Passes IRC 2021. Headroom is not checked.

Riser height: 7 3/8"
Going: 10 1/4"
Risers: 8 (7 treads)
Stringer length: 103" (board, with waste)
Total rise: 58 3/4" (4' 10 3/4")
Total run: 71 3/4" (5' 11 3/4")
First riser cut: 6 3/8" (for 1" treads)
Top seat length: 9 1/2" (for the overhang)
Top seat: 8 3/8" (below finished floor)
Backing down to: 15 3/8" (below finished floor)

To buy
5 × 10 ft 2×12: Stringers, 1 piece from each board
7 × 10 ft 5/4×6: Treads, 2 pieces from each board
4 × 10 ft 1×10: Riser boards, 2 pieces from each board`,
  );
});

test('shared text for a failing stair says so first', () => {
  expect(createShareText('Shop', createTestStair({ widthMm: 800 }), IMPERIAL)).toMatch(
    /^Fails IRC 2021/,
  );
});
