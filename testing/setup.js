import {configure} from '@testing-library/react-native';
import {Dimensions, NativeModules} from 'react-native';
import {takeContractViolations} from './apiContract';
import {NOW} from './fixtures';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The stack navigator reads the deprecated InteractionManager when it is imported.
const writeWarning = console.warn;
console.warn = (...parts) => String(parts[0]).startsWith('InteractionManager has been') || writeWarning(...parts);

// On Android, the date picker looks up its native modules when it is imported.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
});

configure({asyncUtilTimeout: 2000});
Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});

// Each test starts at NOW. The clock moves only when a test or a Testing Library wait advances it.
beforeEach(() => {
  jest.useFakeTimers({now: NOW, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
});

afterEach(() => {
  expect(takeContractViolations()).toEqual([]);
});
