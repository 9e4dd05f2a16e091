import {NavigationRouteContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useRef, useState} from 'react';
import {AccessibilityInfo, Animated, KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../state/services';
import {createStyleHook, useIsWideLayout} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {IconButton} from '../controls/Button';
import {FormScrollView} from '../forms/FormScrollView';
import {useDoubleTapGuard} from '../hooks/useDoubleTapGuard';
import {useIsScreenFocused} from '../hooks/useIsScreenFocused';
import {Row, Stack} from '../layout/Layout';
import {ToastOutlet} from '../status/Toast';
import {useSheetMotion} from './useSheetMotion';

const SHEET_RADIUS = 28;
// The margin above a sheet holds a one-line toast, so the sheet does not move when a toast appears or closes.
const TOAST_AREA_HEIGHT = 60;

function SheetFrame({title, header, footer, isTall = false, onDismiss, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const titleRef = useRef(null);
  // The control that opened the sheet is now hidden, and a phone's screen reader would stay on it.
  const focusTitle = () => titleRef.current && AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  const {isClosed, motionStyles, measureSheet, dragHandlers} = useSheetMotion({onOpen: focusTitle, onDismiss});
  const scrollRef = useRef(null);
  // A line above the footer shows that the content continues below it.
  const [isOverflowing, setIsOverflowing] = useState(false);
  const pressBackdrop = useDoubleTapGuard(onDismiss);
  const shapeStyle = isWide
    ? [styles.dialog, motionStyles.dialog]
    : [{paddingBottom: insets.bottom}, motionStyles.sheet];
  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.backdrop, motionStyles.backdrop]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={pressBackdrop}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, isWide && styles.wideFrame, {paddingTop: insets.top}]}>
        <View style={styles.toastArea}>{!isClosed && <ToastOutlet isInSheet style={styles.toast} />}</View>
        <Animated.View onLayout={measureSheet} style={[styles.sheet, shapeStyle, isTall && styles.tall]}>
          <View {...(!isWide && dragHandlers)} collapsable={false} style={styles.dragArea}>
            {!isWide && <View style={styles.handle} />}
            <Row style={styles.titleRow}>
              <Text ref={titleRef} variant="subtitle" role="heading" aria-level={2} style={styles.title}>
                {title}
              </Text>
              <IconButton label="Close" icon="close" color="textMuted" onPress={onDismiss} />
            </Row>
          </View>
          {header && <Stack style={styles.header}>{header}</Stack>}
          <FormScrollView
            ref={scrollRef}
            onContentSizeChange={(_width, height) =>
              setIsOverflowing(Math.floor(height) > scrollRef.current?.offsetHeight)
            }
            tabIndex={0}
            contentContainerStyle={[styles.content, footer && styles.contentAboveFooter]}>
            {children}
          </FormScrollView>
          {footer && (
            <Stack gap="sm" style={[styles.footer, (isTall || isOverflowing) && styles.dividedFooter]}>
              {footer}
            </Stack>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

/** A link can open another record in the sheet's own screen, and the sheet's action must not apply to that one. */
function useLinkDismissal(onDismiss) {
  const linkPath = useContext(NavigationRouteContext)?.path;
  const [initialLinkPath] = useState(linkPath);
  const dismissSheet = useEffectEvent(onDismiss);
  useEffect(() => {
    if (linkPath !== initialLinkPath) {
      dismissSheet();
    }
  }, [linkPath, initialLinkPath]);
}

/**
 * A bottom sheet on a phone and a dialog in the wide layout. It is open while it is mounted and its screen is focused.
 * `header` and `footer` do not scroll. `isTall` fixes the height, for content that changes as the user types.
 */
export function Sheet(props) {
  const {Overlay} = useServices();
  const isScreenFocused = useIsScreenFocused();
  useLinkDismissal(props.onDismiss);
  return (
    isScreenFocused && (
      <Overlay label={props.title} onDismiss={props.onDismiss}>
        <SheetFrame {...props} />
      </Overlay>
    )
  );
}

const useStyles = createStyleHook(({colors}) => ({
  backdrop: {backgroundColor: colors.backdrop},
  frame: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none'},
  wideFrame: {justifyContent: 'center'},
  toastArea: {width: '100%', minHeight: TOAST_AREA_HEIGHT, pointerEvents: 'box-none'},
  toast: {paddingHorizontal: SPACING.lg},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    overflow: 'hidden',
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  dialog: {maxWidth: 480, maxHeight: 720, marginBottom: TOAST_AREA_HEIGHT, borderRadius: SHEET_RADIUS},
  tall: {flexGrow: 1},
  // Without touchAction and userSelect, a browser would scroll or select text during a drag.
  dragArea: {touchAction: 'none', userSelect: 'none'},
  handle: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.chartNeutral,
  },
  titleRow: {alignItems: 'flex-start', paddingTop: SPACING.lg, paddingLeft: SPACING.lg, paddingRight: SPACING.sm},
  // The padding centers the first line beside Close.
  title: {flex: 1, paddingVertical: 9},
  header: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm},
  contentAboveFooter: {paddingBottom: SPACING.sm},
  footer: {padding: SPACING.lg, paddingTop: SPACING.md},
  dividedFooter: {borderTopWidth: 1, borderTopColor: colors.border},
}));
