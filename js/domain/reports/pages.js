// Divides a table or list that is too long for one page.
import {html} from './html';

// In points. A page has 705, of which the heading, a table's header and the disclaimer need the rest.
const CONTENT_HEIGHT = 590;
const TITLE_PAGE_CONTENT_HEIGHT = 450;

/** Makes renderSection continue on a new page. */
export const PAGE_BREAK = html``;

function splitIntoPages(items, getHeight, getPageHeight) {
  const pages = [];
  let remainingHeight = 0;
  for (const item of items) {
    const height = getHeight(item);
    if (height > remainingHeight) {
      remainingHeight = getPageHeight(pages.length);
      pages.push([]);
    }
    pages.at(-1).push(item);
    remainingHeight -= height;
  }
  return pages;
}

/**
 * Returns the content of a section: `renderPage(pageItems, isLast)` for each page of `items`, between page breaks.
 * `getHeight(item)` and `footerHeight`, the space to leave below a page's items, are in points.
 * A section that `followsTitle` starts with fewer items, so that it does not leave the title alone on the first page.
 */
export function renderPages(items, {getHeight, footerHeight = 0, followsTitle = false, renderPage}) {
  const getPageHeight = (index) =>
    (followsTitle && index === 0 ? TITLE_PAGE_CONTENT_HEIGHT : CONTENT_HEIGHT) - footerHeight;
  const pages = splitIntoPages(items, getHeight, getPageHeight);
  return pages.map((pageItems, index) => [index > 0 && PAGE_BREAK, renderPage(pageItems, index === pages.length - 1)]);
}
