import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Logo} from '../components/content/Logo';
import {MenuContext} from '../components/hooks/useOpenScreen';
import {GradientBackground} from '../components/layout/GradientBackground';
import {OverlayHost} from '../components/sheets/OverlayHost';
import {ErrorState} from '../components/status/EmptyState';
import {restoreSession} from '../session/sessionActions';
import {useServices} from '../state/services';
import {selectSessionEndReason, selectSessionStatus} from '../state/sessionSlice';
import {selectAccount} from '../sync/accountSelectors';
import {useTheme} from '../theme/theme';
import {AccountPrompts} from './AccountPrompts';
import {useLatestLink, usePendingLink} from './links';
import {buildScreenMap} from './screenMap';
import {StackNavigator} from './StackNavigator';

const DOCUMENT_TITLE = {formatter: (options) => (options?.title ? `${options.title} · Plana` : 'Plana')};
const RESTORE_ERROR = {
  message: 'Plana couldn’t open its data on this device. Nothing was erased. Try again, or update the app.',
};

function LaunchScreen() {
  return (
    <View accessible role="progressbar" aria-label="Opening Plana" style={styles.launchScreen}>
      <GradientBackground />
      <Logo size={96} />
    </View>
  );
}

function AccountNavigator({link}) {
  const services = useServices();
  const {dark, colors} = useTheme();
  const account = useSelector(selectAccount);
  const hasSignedOut = useSelector(selectSessionEndReason) === 'signed_out';
  const screenMap = useMemo(() => buildScreenMap(account, services), [account, services]);
  const linking = usePendingLink(screenMap.linking, link, Boolean(account));
  const theme = useMemo(
    () => ({...DefaultTheme, dark, colors: {...colors, card: colors.surface, notification: colors.accent}}),
    [dark, colors],
  );

  return (
    <MenuContext value={screenMap.menuNames}>
      <NavigationContainer
        // A new user or role gets a new container, which resolves the current URL against its own screens.
        key={`${account?.user.id}:${screenMap.menuNames.tabNames}`}
        initialState={hasSignedOut ? {routes: [{name: screenMap.initialRouteName}]} : undefined}
        linking={linking}
        documentTitle={DOCUMENT_TITLE}
        theme={theme}>
        <OverlayHost>
          <StackNavigator screenMap={screenMap} />
          {account && <AccountPrompts />}
        </OverlayHost>
      </NavigationContainer>
    </MenuContext>
  );
}

export function RootNavigator({launchUrl}) {
  const dispatch = useDispatch();
  const {dark, colors} = useTheme();
  const sessionStatus = useSelector(selectSessionStatus);
  const link = useLatestLink(launchUrl);
  const status = link ? sessionStatus : 'restoring';
  return (
    <View style={[styles.root, {backgroundColor: colors.background}]}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {status === 'restoring' && <LaunchScreen />}
      {status === 'failed' && <ErrorState error={RESTORE_ERROR} onRetry={() => dispatch(restoreSession())} />}
      {(status === 'signedIn' || status === 'signedOut') && <AccountNavigator link={link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
  launchScreen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
