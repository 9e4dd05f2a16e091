import {render, screen, within} from '@testing-library/react-native';
import {Dimensions, ScrollView} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ServicesContext} from '../../state/services';
import {Text} from '../content/Text';
import {ToastProvider} from '../status/Toast';
import {FormSheet} from './FormSheet';

const SERVICES = {clientType: 'app', Overlay: ({children}) => children};
const FORM = {formState: {errors: {}}, submitForm: jest.fn()};

test.each([
  [1, 0],
  [2, 1],
])('at font scale %d, the scrolling content holds %i notices', (fontScale, expected) => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});
  render(
    <ServicesContext value={SERVICES}>
      <SafeAreaProvider>
        <ToastProvider>
          <FormSheet form={FORM} title="Invite" submitLabel="Send" notice={<Text>Notice</Text>} />
        </ToastProvider>
      </SafeAreaProvider>
    </ServicesContext>,
  );
  const notice = screen.getByText('Notice');
  const scrollingTexts = within(screen.UNSAFE_getByType(ScrollView)).queryAllByText('Notice');
  expect(scrollingTexts).toEqual(Array(expected).fill(notice));
});
