import type { screen } from '@testing-library/react-native';

type RenderedTree = ReturnType<typeof screen.toJSON>;

/** The strings outside any `Text`, which the test renderer accepts and a phone does not. */
export function listStrayStrings(tree: RenderedTree | string): string[] {
  if (typeof tree === 'string') return [tree];
  if (Array.isArray(tree)) return tree.flatMap(listStrayStrings);
  return tree?.type === 'Text' ? [] : (tree?.children ?? []).flatMap(listStrayStrings);
}
