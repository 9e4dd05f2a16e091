import {useCallback, useRef, useState} from 'react';
import {useServices} from '../../../state/services';

const PAGE_ROW_COUNT = 10;
// A phone or tablet moves the focus by position on the screen, and Android ignores a row whose tabIndex is -1.
const NATIVE_FOCUS = {listProps: {}, getRowProps: () => ({})};

function getTargetIndex(key, index, lastIndex) {
  const targetIndexes = {
    ArrowUp: Math.max(index - 1, 0),
    ArrowDown: Math.min(index + 1, lastIndex),
    PageUp: Math.max(index - PAGE_ROW_COUNT, 0),
    PageDown: Math.min(index + PAGE_ROW_COUNT, lastIndex),
    Home: 0,
    End: lastIndex,
  };
  return targetIndexes[key];
}

/**
 * Makes the FlashList of `listRef` one tab stop on the website, with arrow keys to move between its rows.
 * FlashList reuses row elements in any order, so the browser's own tab order would not follow the list.
 * Returns `{listProps, getRowProps(index)}`.
 */
export function useRovingFocus(listRef, rowCount) {
  const {clientType} = useServices();
  const rowsRef = useRef(new Map());
  const [currentIndex, setCurrentIndex] = useState(0);
  const lastIndex = rowCount - 1;

  // Only a rendered row can be the tab stop.
  const keepTabStopVisible = useCallback(({viewableItems}) => {
    const indexes = viewableItems.map(({index}) => index);
    setCurrentIndex((index) => (indexes.includes(index) ? index : (indexes[0] ?? 0)));
  }, []);

  async function focusRow(index) {
    if (!rowsRef.current.get(index)) {
      await listRef.current.scrollToIndex({index, animated: false});
    }
    rowsRef.current.get(index)?.focus();
  }

  function handleKeyDown(event, index) {
    const targetIndex = getTargetIndex(event.key, index, lastIndex);
    if (targetIndex !== undefined) {
      event.preventDefault();
      focusRow(targetIndex);
    }
  }

  const getRowProps = (index) => ({
    ref(row) {
      rowsRef.current.set(index, row);
    },
    tabIndex: index === Math.min(currentIndex, lastIndex) ? 0 : -1,
    onFocus: () => setCurrentIndex(index),
    onKeyDown: (event) => handleKeyDown(event, index),
  });

  return clientType === 'web' ? {listProps: {onViewableItemsChanged: keepTabStopVisible}, getRowProps} : NATIVE_FOCUS;
}
