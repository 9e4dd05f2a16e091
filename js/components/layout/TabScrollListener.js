import {useScrollToTop} from '@react-navigation/native';

/**
 * Scrolls the view of `scrollRef` to the top when the active tab is pressed. As a hook of that view's component, it
 * would render the view again on each navigation.
 */
export function TabScrollListener({scrollRef}) {
  useScrollToTop(scrollRef);
  return null;
}
