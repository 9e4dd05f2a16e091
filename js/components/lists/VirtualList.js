import {FlashList} from '@shopify/flash-list';
import {useEffect, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KEYBOARD_DISMISS_MODE} from '../forms/FormScrollView';
import {useRefreshControl} from '../layout/Screen';
import {TabScrollListener} from '../layout/TabScrollListener';

const getItemId = (item) => item.id;
// By default FlashList keeps the visible rows in place, which would hide a new first row above the viewport.
const SCROLL_ANCHORING = {disabled: true};
// Until the list scrolls, it renders only about one row beyond its viewport.
const INITIAL_DRAW_DISTANCE = 50;
const SCROLLING_DRAW_DISTANCE = 250;
// By default FlashList fills its viewport two rows at a time, with a layout pass for each pair.
const OVERRIDE_PROPS = {initialDrawBatchSize: 8};
// FlashList computes a position for every item on each change, so it gets more of a long list as the user scrolls.
const INITIAL_ITEM_LIMIT = 100;
const END_THRESHOLD_VIEWPORT_COUNT = 2;

/** The website reads `listIndex` to move the keyboard focus in the order of the list. */
function ListCell({index, ...props}) {
  return <View {...props} dataSet={{listIndex: index}} />;
}

/**
 * A FlashList of items that have an `id`. `bottomSpace` is added to the safe area below its last row.
 * Its ref has FlashList's `scrollToOffset` and `scrollToIndex`.
 */
export function VirtualList({ref, data, bottomSpace = 0, onRefresh, onEndReached, ...props}) {
  const listRef = useRef(null);
  const refreshControl = useRefreshControl(onRefresh);
  const [drawDistance, setDrawDistance] = useState(INITIAL_DRAW_DISTANCE);
  const paddingBottom = bottomSpace + useSafeAreaInsets().bottom;
  const [itemLimit, setItemLimit] = useState(INITIAL_ITEM_LIMIT);
  const listedItems = useMemo(() => data.slice(0, itemLimit), [data, itemLimit]);
  const [scrollRequest, setScrollRequest] = useState(null);

  // The list must have the item before it can scroll to it.
  function scrollToIndex(options) {
    setItemLimit(Math.max(itemLimit, options.index + 1));
    return new Promise((resolve) => setScrollRequest({options, resolve}));
  }

  useEffect(() => {
    scrollRequest?.resolve(listRef.current.scrollToIndex(scrollRequest.options));
  }, [scrollRequest]);
  useImperativeHandle(ref, () => ({
    scrollToIndex,
    scrollToOffset: (options) => listRef.current.scrollToOffset(options),
  }));

  function extendList() {
    setItemLimit(Math.max(itemLimit, 2 * listedItems.length));
    if (listedItems.length === data.length) {
      onEndReached?.();
    }
  }

  return (
    <>
      <TabScrollListener scrollRef={listRef} />
      <FlashList
        ref={listRef}
        data={listedItems}
        onEndReached={extendList}
        onEndReachedThreshold={END_THRESHOLD_VIEWPORT_COUNT}
        CellRendererComponent={ListCell}
        keyExtractor={getItemId}
        drawDistance={drawDistance}
        overrideProps={OVERRIDE_PROPS}
        onScroll={() => setDrawDistance(SCROLLING_DRAW_DISTANCE)}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{paddingBottom}}
        {...props}
      />
    </>
  );
}
