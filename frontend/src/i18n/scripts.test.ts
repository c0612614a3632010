import { expect, it } from 'vitest';
import { isRightToLeftText, splitByDirection } from './scripts';

it('takes the direction from the first letter, ignoring digits and emoji', () => {
  expect(isRightToLeftText('2 🙏 شکریہ thanks')).toBe(true);
});

it('splits text where the direction of a paragraph changes', () => {
  expect(splitByDirection('Good evening\n\nشام بخیر\nسلام\nBye')).toEqual([
    'Good evening\n',
    'شام بخیر\nسلام',
    'Bye',
  ]);
});
