import {Platform} from 'react-native';

export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: {flex: 1},
  // Without it, a screen that opens above a modal one would also be modal.
  presentation: 'card',
  // By default, a screen without an animation also has no swipe-back.
  gestureEnabled: Platform.OS === 'ios',
};

// A full-screen modal, because KeyboardAvoidingView assumes that its screen starts at the top of the window.
const MODAL_OPTIONS = {presentation: 'modal', animation: 'slide_from_bottom'};
// A screen of the side menu behaves like a tab.
const SIDE_MENU_OPTIONS = {animation: 'none', gestureEnabled: false};

/** @param {import('./routes').Route} route */
export function buildScreenOptions({title, isModal, nextScreenNames, options}, {isAnimated, isInSideMenu}) {
  return {
    title,
    nextScreenNames,
    ...(isAnimated ? isModal && MODAL_OPTIONS : {animation: 'none'}),
    ...(isInSideMenu && SIDE_MENU_OPTIONS),
    ...options,
  };
}
