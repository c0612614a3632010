import { describe, expect, it } from 'vitest';
import { getPagedItems, shareItemsById, type PagedData } from './pagedQuery';

function createData<Item>(items: Item[]): PagedData<Item> {
  return { pages: [{ items, nextCursor: null }], pageParams: [null] };
}

describe('shareItemsById', () => {
  const previousItem = { id: 'a', text: 'Rain' };

  it('keeps the identity of an unchanged item whose index changed', () => {
    const data = shareItemsById(
      createData([previousItem]),
      createData([{ id: 'b', text: 'Sun' }, { ...previousItem }]),
    );

    expect(getPagedItems(data)[1]).toBe(previousItem);
  });

  it('takes the new fields of a changed item', () => {
    const expectedData = createData([{ id: 'a', text: 'Sun' }]);

    expect(shareItemsById(createData([previousItem]), expectedData)).toEqual(expectedData);
  });
});
