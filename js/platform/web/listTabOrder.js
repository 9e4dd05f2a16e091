const TAB_STOP_SELECTOR = '[tabindex="0"]';

const listTabStops = (container) => [...container.querySelectorAll(TAB_STOP_SELECTOR)];

/** Makes Tab follow the rows of a VirtualList, whose recycled elements are in no particular order in the document. */
export function handleListTab(event) {
  const list = event.key === 'Tab' && event.target.closest('[data-list-index]')?.parentElement;
  if (!list || !event.target.matches(TAB_STOP_SELECTOR)) {
    return;
  }
  const tabStops = [...list.children]
    .sort((first, second) => first.dataset.listIndex - second.dataset.listIndex)
    .flatMap(listTabStops);
  const nextTabStop = tabStops[tabStops.indexOf(event.target) + (event.shiftKey ? -1 : 1)];
  if (nextTabStop) {
    event.preventDefault();
    nextTabStop.focus();
  } else {
    // The browser leaves the list from its outermost tab stop in document order.
    listTabStops(list)
      .at(event.shiftKey ? 0 : -1)
      .focus({preventScroll: true});
  }
}
