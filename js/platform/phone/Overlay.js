import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useLayoutEffect} from 'react';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

/**
 * Draws `children` above the current screen. It is a Portal and not a native Modal, because iOS cannot present a
 * share sheet or a second modal while a native one is closing.
 */
export function Overlay({onDismiss, children}) {
  // A Portal does not inherit the screen's contexts.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  // A KeyboardAvoidingView that mounts under an open keyboard does not move, so the sheet would be covered.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  // BackHandler calls the latest listener first, so subscribing again would put this overlay above a later one.
  const handleBack = useEffectEvent(onDismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View aria-modal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
