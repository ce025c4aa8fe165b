import { PAGE_SIZE } from '../src/database/database';

/** Follows a keyset-paged query to its last page, as a list does while it is scrolled. */
export function listAllPages(listPage) {
  const pages = [listPage(null)];
  while (pages.at(-1).length === PAGE_SIZE) {
    pages.push(listPage(pages.at(-1).at(-1)));
  }
  return pages;
}
