import { getLocaleRegion } from '@/services/getLocaleRegion';
import { createMemoryStore } from '../fakes/memoryStore';
import { launchStores } from '../support/launchStores';
import { DECK } from '../support/storageFixture';

async function launchInRegion(region, store = createMemoryStore()) {
  jest.useFakeTimers();
  const app = await launchStores(store, region);
  await app.flushWrites();
  const { defaultCode, defaultUnits } = app.settings.getState().settings;
  return [defaultCode, defaultUnits];
}

test.each([
  ['GB', 'UKPartK', 'metric'],
  ['AU', 'NCC', 'metric'],
  ['CA', 'NBC2020', 'imperial'],
  ['US', 'IRC2021', 'imperial'],
  [null, 'IRC2021', 'imperial'],
])('a first run in %s starts with %s in %s', async (region, ...expected) => {
  expect(await launchInRegion(region)).toEqual(expected);
});

test('the choice is stored, and survives a change of region', async () => {
  const store = createMemoryStore();
  await launchInRegion('GB', store);
  expect(await launchInRegion('AU', store)).toEqual(['UKPartK', 'metric']);
});

test('a phone that has projects keeps its defaults', async () => {
  const store = createMemoryStore();
  store.addRecords(DECK);
  expect(await launchInRegion('GB', store)).toEqual(['IRC2021', 'imperial']);
});

test.each([
  ['en-GB', 'GB'],
  ['zh-Hant-CA', 'CA'],
  ['en-US-u-rg-auzzzz', 'AU'],
  ['en', null],
])('the region of the locale %s is %s', (locale, region) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce({ locale });
  expect(getLocaleRegion()).toBe(region);
});
