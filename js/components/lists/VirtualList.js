import {FlashList} from '@shopify/flash-list';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KEYBOARD_DISMISS_MODE} from '../forms/FormScrollView';
import {useTabScrollRef} from '../hooks/useTabScrollRef';
import {useRefreshControl} from '../layout/Screen';

const getItemId = (item) => item.id;
// By default FlashList keeps the visible rows in place, which would hide a new first row above the viewport.
const SCROLL_ANCHORING = {disabled: true};

/** The website reads `listIndex` to move the keyboard focus in the order of the list. */
function ListCell({index, ...props}) {
  return <View {...props} dataSet={{listIndex: index}} />;
}

/** A FlashList of items that have an `id`. `bottomSpace` is added to the safe area below its last row. */
export function VirtualList({ref, bottomSpace = 0, onRefresh, ...props}) {
  const listRef = useTabScrollRef(ref);
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = bottomSpace + useSafeAreaInsets().bottom;
  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={ListCell}
      keyExtractor={getItemId}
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
