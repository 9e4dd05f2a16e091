import {act} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

const PHONE_WINDOW = Dimensions.get('window');

/** Runs the tests of the enclosing `describe` block in the wide layout. */
export function setUpWideLayout() {
  beforeEach(() => Dimensions.set({window: {...PHONE_WINDOW, width: 1280}}));
  afterEach(() => act(async () => Dimensions.set({window: PHONE_WINDOW})));
}
