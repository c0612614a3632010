import { describe, expect, it } from 'vitest';
import { createPassage } from '../sources/passages';
import { checkClaimLexically } from './lexicalCheck';

function getVerdict(claim: string, ...passageTexts: string[]): string {
  return checkClaimLexically(
    claim,
    passageTexts.map((text) => createPassage(text)),
  ).verdict;
}

describe('checkClaimLexically', () => {
  it.each([
    ['₹४०', '₹40'],
    ['₹40.00', '₹40'],
    ['₹100,000', '₹1,00,000'],
    ['9:00', '09'],
    ['4 days', 'four days'],
  ])('treats %s as equal to %s', (claimNumber, sourceNumber) => {
    expect(
      getVerdict(`The museum ticket says ${claimNumber}`, `The museum ticket says ${sourceNumber}.`),
    ).toBe('match');
  });

  it.each(['₹65', '₹4', '₹400', '₹40.5'])('finds %s absent from a passage that says ₹40', (claimNumber) => {
    expect(getVerdict(`The ticket costs ${claimNumber}`, 'The ticket costs ₹40.')).toBe('number_absent');
  });

  it('leaves a claim undecided when its number is only in another passage', () => {
    expect(getVerdict('The ticket costs ₹65', 'The ticket costs ₹40.', 'Bus 65 stops nearby.')).toBe(
      'undecided',
    );
  });

  it('leaves a translation undecided', () => {
    expect(getVerdict('टिकट ₹40 का है', 'The ticket costs ₹40.')).toBe('undecided');
  });
});
