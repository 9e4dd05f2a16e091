import {useContext, useRef, useState} from 'react';
import {KeyboardAvoidingView, RefreshControl, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, useIsWideLayout, useTheme} from '../../theme/theme';
import {CONTENT_WIDTHS, SPACING} from '../../theme/tokens';
import {FormScrollView} from '../forms/FormScrollView';
import {ToastOutlet} from '../status/Toast';
import {Row} from './Layout';
import {ScreenHeader} from './ScreenHeader';
import {ScreenNoticeContext} from './ScreenNoticeContext';
import {TabScrollListener} from './TabScrollListener';

// A floating button with its margins.
const FLOATING_ACTION_HEIGHT = 72;

/** The space that a list leaves below its last row, so that a floating button covers nothing. */
export const FLOATING_ACTION_CLEARANCE = FLOATING_ACTION_HEIGHT + SPACING.xl;

/** Returns the `refreshControl` of a list. The indicator shows until the promise of `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}

/**
 * The frame of a screen: safe areas, header, keyboard avoidance and scrolling.
 *
 * @param {object} props
 * @param {'form' | 'full'} [props.width] The content's maximum width in the wide layout.
 * @param {boolean} [props.isScrollable] False if `children` include their own list.
 * @param {boolean} [props.isModal] Shows Close in place of Back.
 * @param {import('react').ReactNode} [props.header] Replaces the title, Back and `actions`.
 * @param {import('react').ReactNode} [props.footer] A row of buttons that stays above the keyboard.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 */
export function Screen({
  title,
  eyebrow,
  actions,
  width = 'form',
  isScrollable = true,
  isModal = false,
  header,
  footer,
  floatingAction,
  scrollRef,
  onRefresh,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notice = useContext(ScreenNoticeContext);
  const refreshControl = useRefreshControl(onRefresh);
  const ownScrollRef = useRef(null);
  const scrollViewRef = scrollRef ?? ownScrollRef;
  const paddingHorizontal = useIsWideLayout() ? SPACING.xxl : SPACING.lg;
  const columnStyle = [styles.column, {maxWidth: CONTENT_WIDTHS[width] + 2 * paddingHorizontal, paddingHorizontal}];
  const paddingBottom = (floatingAction ? FLOATING_ACTION_CLEARANCE : SPACING.xl) + (footer ? 0 : insets.bottom);
  const toastMargin = (floatingAction ? FLOATING_ACTION_HEIGHT : SPACING.xs) + (footer ? 0 : insets.bottom);
  const safeAreaStyle = {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right};

  return (
    // Android draws edge to edge and does not resize the window for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={[styles.screen, safeAreaStyle]}>
      <View style={columnStyle}>
        {header || <ScreenHeader title={title} eyebrow={eyebrow} actions={actions} isModal={isModal} />}
        {notice}
      </View>
      {isScrollable ? (
        <FormScrollView
          ref={scrollViewRef}
          refreshControl={refreshControl}
          contentContainerStyle={[columnStyle, styles.content, {paddingBottom}]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[columnStyle, styles.content, styles.fixedContent]}>{children}</View>
      )}
      <TabScrollListener scrollRef={scrollViewRef} />
      <ToastOutlet style={{paddingHorizontal, marginBottom: toastMargin}} />
      {footer && (
        <View style={[styles.footer, {paddingBottom: insets.bottom + SPACING.md}]}>
          <Row style={columnStyle}>{footer}</Row>
        </View>
      )}
      {floatingAction && (
        <View
          style={[
            styles.floatingAction,
            {right: insets.right + paddingHorizontal, bottom: insets.bottom + SPACING.lg},
          ]}>
          {floatingAction}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {width: '100%', alignSelf: 'center'},
  content: {flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs},
  fixedContent: {flex: 1},
  footer: {paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface},
  floatingAction: {position: 'absolute'},
}));
