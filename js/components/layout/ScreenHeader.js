import {useNavigation, useRoute} from '@react-navigation/native';
import {memo, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useIsWideLayout} from '../../theme/theme';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {IconButton} from '../controls/Button';
import {MenuContext} from '../hooks/useOpenScreen';
import {Row, Stack} from './Layout';

/** A large title on a menu screen and in the wide layout; otherwise a centered title beside Back. */
export const ScreenHeader = memo(({title, eyebrow, actions, isModal}) => {
  const navigation = useNavigation();
  const route = useRoute();
  const {tabNames, sideMenuNames} = useContext(MenuContext);
  const isWide = useIsWideLayout();
  const isMenuScreen = (isWide ? sideMenuNames : tabNames).includes(route.name);
  const backButton = !isMenuScreen && (
    <Row style={styles.backButton}>
      <IconButton
        label={isModal ? 'Close' : 'Back'}
        icon={isModal ? 'close' : 'chevron-left'}
        color="text"
        onPress={navigation.goBack}
      />
    </Row>
  );

  if (isMenuScreen || isWide) {
    return (
      <Row wrap spread style={[styles.largeHeader, isWide && styles.wideHeader]}>
        <Row gap="xs" style={styles.shrink}>
          {backButton}
          <Stack gap="none" style={styles.shrink}>
            {Boolean(eyebrow) && (
              <Text variant="caption" color="textMuted">
                {eyebrow}
              </Text>
            )}
            <Text variant="title" role="heading" aria-level={1} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
          </Stack>
        </Row>
        <Row wrap style={styles.shrink}>
          {actions}
        </Row>
      </Row>
    );
  }
  return (
    <Row style={styles.compactHeader}>
      <Row style={styles.side}>{backButton}</Row>
      <Text
        variant="heading"
        role="heading"
        aria-level={1}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={actions ? styles.titleBesideActions : styles.compactTitle}>
        {title}
      </Text>
      <Row gap="none" style={[styles.side, styles.actions]}>
        {actions}
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  largeHeader: {minHeight: 68, paddingTop: SPACING.lg, paddingBottom: SPACING.sm, alignContent: 'center'},
  wideHeader: {minHeight: 88, paddingTop: SPACING.xxl, paddingBottom: SPACING.md},
  compactHeader: {minHeight: 48},
  compactTitle: {maxWidth: '63%'},
  titleBesideActions: {maxWidth: '56%'},
  backButton: {marginLeft: -SPACING.md},
  side: {flex: 1, minWidth: MIN_TOUCH_SIZE},
  actions: {justifyContent: 'flex-end', left: SPACING.sm},
  shrink: {flexShrink: 1},
});
