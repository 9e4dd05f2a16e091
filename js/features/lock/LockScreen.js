import {useEffect, useState} from 'react';
import {BackHandler, Keyboard, KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {Logo} from '../../components/content/Logo';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {FormScrollView} from '../../components/forms/FormScrollView';
import {Stack} from '../../components/layout/Layout';
import {Banner} from '../../components/status/Banner';
import {useServices} from '../../state/services';
import {selectAccount} from '../../sync/accountSelectors';
import {createStyleHook} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {SignOutSheet} from '../signOut/SignOutSheet';
import {describeMethod} from './biometricMethods';
import {useLock} from './LockContext';
import {UnlockPasswordForm} from './UnlockPasswordForm';
import {useUnlockPrompt} from './useUnlockPrompt';

function leaveApp() {
  BackHandler.exitApp();
  return true;
}

/** Keeps the keyboard and Android's Back button from changing the hidden screens. Back leaves the app instead. */
function useInputBlock() {
  // The development website also renders this screen, and has no BackHandler.
  const hasBackHandler = useServices().clientType === 'app';
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = hasBackHandler ? BackHandler.addEventListener('hardwareBackPress', leaveApp) : null;
    return () => subscription?.remove();
  }, [hasBackHandler]);
}

export function LockScreen({isAppActive, onUnlock}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const account = useSelector(selectAccount);
  const {name, icon} = describeMethod(useLock().method);
  const {outcome, showPrompt} = useUnlockPrompt(isAppActive, onUnlock);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const hasFallback = outcome !== null;
  useInputBlock();

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <FormScrollView
        bounces={false}
        contentContainerStyle={[styles.content, {paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.lg}]}>
        <Stack gap="sm" style={styles.brand}>
          <Logo size={80} />
          <Text variant="title" color="onGradient" role="heading" aria-level={1} align="center">
            Plana is locked
          </Text>
          <Text color="onGradientMuted" align="center">
            {account.user.displayName}
          </Text>
        </Stack>
        <View style={styles.panel}>
          {outcome === 'failed' && <Banner tone="warning" message={`Couldn’t use ${name}. Enter your password.`} />}
          {hasFallback && <UnlockPasswordForm onUnlock={onUnlock} />}
          <Button
            label={`Use ${name}`}
            icon={icon}
            variant={hasFallback ? 'outlined' : 'filled'}
            onPress={showPrompt}
          />
          {hasFallback && <Button label="Sign out" variant="text" onPress={() => setIsSignOutOpen(true)} />}
        </View>
      </FormScrollView>
      {isSignOutOpen && <SignOutSheet onDismiss={() => setIsSignOutOpen(false)} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1},
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg},
  brand: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xl},
  panel: {
    gap: SPACING.md,
    width: '100%',
    maxWidth: 420,
    padding: SPACING.lg,
    borderRadius: RADII.card + SPACING.sm,
    backgroundColor: colors.surface,
  },
}));
