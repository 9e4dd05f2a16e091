import {useCallback, useRef, useState} from 'react';
import {useServices} from '../../state/services';

const PAGE_ROW_COUNT = 10;
// A phone or tablet moves the focus by position on the screen, and Android ignores a row whose tabIndex is -1.
const NATIVE_FOCUS = {tabStopIndex: 0, listProps: {}, getRowProps: (_index, onPress) => ({onPress})};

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
 * Makes a table's rows one tab stop on the website. The arrow keys move between them, and Space presses one.
 * `listRef` is the FlashList of a virtualized table. Returns `{tabStopIndex, listProps, getRowProps(index, onPress)}`.
 */
export function useRovingFocus(rowCount, listRef) {
  const {clientType} = useServices();
  const rowsRef = useRef(new Map());
  const [currentIndex, setCurrentIndex] = useState(0);
  const lastIndex = rowCount - 1;
  const tabStopIndex = Math.min(currentIndex, lastIndex);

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

  function handleKeyDown(event, index, onPress) {
    const targetIndex = getTargetIndex(event.key, index, lastIndex);
    if (targetIndex !== undefined) {
      event.preventDefault();
      focusRow(targetIndex);
    } else if (event.key === ' ') {
      event.preventDefault();
      onPress();
    }
  }

  const getRowProps = (index, onPress) => ({
    ref(row) {
      rowsRef.current.set(index, row);
    },
    tabIndex: index === tabStopIndex ? 0 : -1,
    onFocus: () => setCurrentIndex(index),
    onKeyDown: (event) => handleKeyDown(event, index, onPress),
    onPress,
  });

  return clientType === 'web'
    ? {tabStopIndex, listProps: {onViewableItemsChanged: keepTabStopVisible}, getRowProps}
    : NATIVE_FOCUS;
}
