import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useId, useLayoutEffect} from 'react';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import {ThemeProvider, useTheme as usePaperTheme} from 'react-native-paper';
import {OverlayHostContext} from '../../components/sheets/OverlayHost';

/**
 * Draws `children` above the current screen. It is a layer of OverlayHost and not a native Modal, because iOS cannot
 * present a share sheet or a second modal while a native one is closing.
 */
export function Overlay({onDismiss, children}) {
  const {showLayer, closeLayer} = useContext(OverlayHostContext);
  const layerId = useId();
  // A layer does not inherit the screen's contexts.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const theme = usePaperTheme();

  useLayoutEffect(() => {
    // A KeyboardAvoidingView that mounts under an open keyboard does not move, so the sheet would be covered.
    Keyboard.dismiss();
    return () => closeLayer(layerId);
  }, [closeLayer, layerId]);

  useLayoutEffect(() => {
    showLayer(
      layerId,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ThemeProvider theme={theme}>
            <View collapsable={false} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
              {children}
            </View>
          </ThemeProvider>
        </NavigationRouteContext>
      </NavigationContext>,
    );
  });

  // BackHandler calls the latest listener first, so subscribing again would put this overlay above a later one.
  const handleBack = useEffectEvent(onDismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return null;
}
