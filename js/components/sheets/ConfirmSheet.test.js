import {fireEvent, screen} from '@testing-library/react-native';
import {buildCase} from '../../../testing/fixtures';
import {pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

test.each(['Cancel', 'Close'])('%s during the action does not hide its failure', async (buttonName) => {
  const {services} = await renderApp({path: 'cases/case-1', records: {cases: [buildCase({id: 'case-1'})]}});
  let rejectWrite;
  jest.spyOn(services.storage, 'setMany').mockReturnValue(new Promise((_resolve, reject) => (rejectWrite = reject)));
  await pressButton('Delete case');
  // The press returns the pending action, which this must not await.
  await runAndFlush(() => {
    fireEvent.press(screen.getByRole('button', {name: 'Delete'}));
  });
  await pressButton(buttonName);
  await runAndFlush(() => rejectWrite(new Error('Disk full')));
  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save on this device/);
});
