import type { Page } from '@tuning/core/api/fields';

/** For a short list that is searched or chosen from, and so is needed whole. */
export async function everyPage<Item>(fetchPage: (cursor?: string) => Promise<Page<Item>>): Promise<Item[]> {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}
