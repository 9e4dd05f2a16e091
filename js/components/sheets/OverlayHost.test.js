import {render, screen} from '@testing-library/react-native';
import {createContext, useContext} from 'react';
import {Text} from 'react-native';
import {Overlay} from '../../platform/phone/Overlay';
import {OverlayHost} from './OverlayHost';

const RecordContext = createContext(null);
const RECORD = {diagnosis: 'Macular hole'};

const Diagnosis = () => <Text>{useContext(RecordContext).diagnosis}</Text>;

function RecordScreen({record, isOpen}) {
  return (
    <RecordContext value={record}>
      <OverlayHost>
        <Text>Cases</Text>
        {isOpen && (
          <Overlay>
            <Diagnosis />
          </Overlay>
        )}
      </OverlayHost>
    </RecordContext>
  );
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a closed layer whose record is deleted during its exit does not break the screen', () => {
  render(<RecordScreen record={RECORD} isOpen />);
  screen.rerender(<RecordScreen record={RECORD} isOpen={false} />);
  screen.rerender(<RecordScreen record={null} isOpen={false} />);
  expect(screen.getByText('Cases')).toBeOnTheScreen();
});

test('an error in an open layer is not suppressed', () => {
  render(<RecordScreen record={RECORD} isOpen />);
  expect(() => screen.rerender(<RecordScreen record={null} isOpen />)).toThrow(/diagnosis/);
});
