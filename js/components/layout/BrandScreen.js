import {useIsFocused} from '@react-navigation/native';
import {KeyboardAvoidingView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Circle} from 'react-native-svg';
import {createStyleHook, useIsWideLayout, useTheme} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {Logo} from '../content/Logo';
import {Text} from '../content/Text';
import {FormScrollView} from '../forms/FormScrollView';
import {ToastOutlet} from '../status/Toast';
import {GradientBackground} from './GradientBackground';
import {Stack} from './Layout';

const PANEL_RADIUS = 28;

function FundusPattern({size}) {
  const stroke = {fill: 'none', stroke: useTheme().colors.onGradient, strokeOpacity: 0.08, strokeWidth: 20};
  return (
    <View aria-hidden style={useStyles().pattern}>
      <Svg width={size * 0.6} height={size} viewBox="0 0 216 360">
        <Circle cx="216" cy="130" r="190" {...stroke} />
        <Circle cx="216" cy="130" r="98" {...stroke} />
        <Circle cx="122" cy="130" r="24" {...stroke} />
      </Svg>
    </View>
  );
}

function BrandPanel() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  return (
    <Stack gap="xs" style={[styles.brand, isWide && styles.wideBrand, {paddingTop: insets.top + SPACING.xl}]}>
      <GradientBackground />
      <FundusPattern size={isWide ? 620 : 360} />
      <Logo />
      <Text variant="display" color="onGradient" role="heading" aria-level={1}>
        Plana
      </Text>
      <Text variant="heading" weight="regular" color="onGradientMuted">
        The case log for retina fellowships
      </Text>
    </Stack>
  );
}

/** The frame of a screen before sign-in: the brand above a form, or beside it in the wide layout. */
export function BrandScreen({children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {isWide && <BrandPanel />}
      <Stack fill gap="none">
        <FormScrollView bounces={false} contentContainerStyle={styles.content}>
          {!isWide && <BrandPanel />}
          <View style={[styles.panel, isWide && styles.widePanel, {paddingBottom: insets.bottom + SPACING.xl}]}>
            <Stack gap="lg" style={[styles.form, isWide && styles.wideForm]}>
              {children}
            </Stack>
            <Text variant="caption" color="textMuted" align="center" style={styles.disclaimer}>
              A training logbook. Not a medical device and not for clinical decisions.
            </Text>
          </View>
        </FormScrollView>
        <ToastOutlet style={{paddingHorizontal: SPACING.lg, marginBottom: insets.bottom + SPACING.xs}} />
      </Stack>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, flexDirection: 'row', backgroundColor: colors.surface},
  content: {flexGrow: 1},
  brand: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingHorizontal: 28,
    paddingBottom: PANEL_RADIUS + 40,
  },
  wideBrand: {flexGrow: 0, width: '50%', justifyContent: 'center', paddingHorizontal: 64},
  pattern: {position: 'absolute', top: 0, right: 0},
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xl,
    marginTop: -PANEL_RADIUS,
    padding: SPACING.xl,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.surface,
  },
  widePanel: {marginTop: 0},
  form: {flexGrow: 1, width: '100%', maxWidth: 400},
  wideForm: {justifyContent: 'center'},
  disclaimer: {maxWidth: 280},
}));
