import {useEffect, useState} from 'react';
import {Animated, KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../state/services';
import {createStyleHook, useIsMotionReduced, useIsWideLayout} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {IconButton} from '../controls/Button';
import {FormScrollView} from '../forms/FormScrollView';
import {Row, Stack} from '../layout/Layout';

const SHEET_RADIUS = 28;
const SLIDE_DISTANCE = 32;

function useSlideIn() {
  const {clientType} = useServices();
  const initialOffset = useIsMotionReduced() ? 0 : SLIDE_DISTANCE;
  const [offset] = useState(() => new Animated.Value(initialOffset));
  useEffect(() => {
    const animation = Animated.timing(offset, {toValue: 0, duration: 140, useNativeDriver: clientType === 'app'});
    animation.start();
    return () => animation.stop();
  }, [offset, clientType]);
  return {transform: [{translateY: offset}]};
}

/**
 * A bottom sheet on a phone and a dialog in the wide layout. It is open while it is mounted.
 * `header` and `footer` do not scroll. `isTall` fixes the height, for content that changes as the user types.
 */
export function Sheet({title, header, footer, isTall = false, onDismiss, children}) {
  const {Overlay} = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const slideStyle = useSlideIn();
  const shapeStyle = isWide ? styles.dialog : {paddingBottom: insets.bottom};
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <View
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, isWide && styles.wideFrame, {paddingTop: insets.top + SPACING.xl}]}>
        <Animated.View style={[styles.sheet, shapeStyle, isTall && styles.tall, slideStyle]}>
          <Row style={styles.titleRow}>
            <Text variant="subtitle" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" color="textMuted" onPress={onDismiss} />
          </Row>
          {header && <Stack style={styles.header}>{header}</Stack>}
          <FormScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  backdrop: {backgroundColor: colors.backdrop},
  frame: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none'},
  wideFrame: {justifyContent: 'center'},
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
  dialog: {maxWidth: 480, maxHeight: 720, marginBottom: SPACING.xl, borderRadius: SHEET_RADIUS},
  tall: {flexGrow: 1},
  titleRow: {paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.sm},
  title: {flex: 1},
  header: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm},
  footer: {padding: SPACING.lg, paddingTop: SPACING.xs},
}));
