import {screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {runAndFlush} from './renderApp';

/** Pulls down the list of the screen that was opened last. */
export const pullToRefresh = () =>
  runAndFlush(() => {
    screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh();
  });
