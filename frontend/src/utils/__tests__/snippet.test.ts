import { trimBeforeMatch } from '../snippet';

function trimBefore(match: string, text: string) {
  return trimBeforeMatch(text, text.indexOf(match));
}

it('keeps a text whose match is near the start', () => {
  expect(trimBefore('deposit', 'A 30% deposit is due.')).toBe('A 30% deposit is due.');
});

it('cuts a long lead at a word boundary', () => {
  const text = 'We can hold the price until the end of March if you pay the deposit now.';
  expect(trimBefore('deposit', text)).toBe('…end of March if you pay the deposit now.');
});

it('cuts a lead without spaces between characters', () => {
  expect(trimBefore('定金', `${'😀'.repeat(40)}定金`)).toBe(`…${'😀'.repeat(30)}定金`);
});
