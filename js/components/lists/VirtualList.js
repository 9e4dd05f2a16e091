import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KEYBOARD_DISMISS_MODE} from '../forms/FormScrollView';
import {useTabScrollRef} from '../hooks/useTabScrollRef';
import {useRefreshControl} from '../layout/Screen';

const getItemId = (item) => item.id;
// By default FlashList keeps the visible rows in place, which would hide a new first row above the viewport.
const SCROLL_ANCHORING = {disabled: true};
// Until the list scrolls, it renders only about one row beyond its viewport.
const INITIAL_DRAW_DISTANCE = 50;
const SCROLLING_DRAW_DISTANCE = 250;
// By default FlashList fills its viewport two rows at a time, with a layout pass for each pair.
const OVERRIDE_PROPS = {initialDrawBatchSize: 8};

/** The website reads `listIndex` to move the keyboard focus in the order of the list. */
function ListCell({index, ...props}) {
  return <View {...props} dataSet={{listIndex: index}} />;
}

/** A FlashList of items that have an `id`. `bottomSpace` is added to the safe area below its last row. */
export function VirtualList({ref, bottomSpace = 0, onRefresh, ...props}) {
  const listRef = useTabScrollRef(ref);
  const refreshControl = useRefreshControl(onRefresh);
  const [drawDistance, setDrawDistance] = useState(INITIAL_DRAW_DISTANCE);
  const paddingBottom = bottomSpace + useSafeAreaInsets().bottom;
  return (
    <FlashList
      ref={listRef}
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
  );
}
