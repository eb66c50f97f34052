import { Backoff } from '../Backoff';

function takeDelays(backoff: Backoff, count: number, closeCode = 1006) {
  return Array.from({ length: count }, () => backoff.takeDelayMs(closeCode));
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(1));
afterEach(() => jest.restoreAllMocks());

it('doubles the delay up to 15 s', () => {
  expect(takeDelays(new Backoff(), 7)).toEqual([500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]);
});

it('shortens a delay by up to half at random', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  expect(takeDelays(new Backoff(), 2)).toEqual([250, 500]);
});

it('starts over after a reset', () => {
  const backoff = new Backoff();
  takeDelays(backoff, 3);
  backoff.reset();
  expect(takeDelays(backoff, 1)).toEqual([500]);
});

it('ignores a reset after close code 1013', () => {
  const backoff = new Backoff();
  takeDelays(backoff, 3, 1013);
  backoff.reset();
  expect(takeDelays(backoff, 1)).toEqual([4_000]);
});

it('starts over at the first final after close code 1013', () => {
  const backoff = new Backoff();
  takeDelays(backoff, 3, 1013);
  backoff.recordFinal();
  expect(takeDelays(backoff, 1)).toEqual([500]);
});
