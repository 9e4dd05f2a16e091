import {screen} from '@testing-library/react-native';
import {renderProgram} from '../../../../testing/programFixtures';
import {fillField, pressButton} from '../../../../testing/renderApp';

const renderLocations = (mutationRoute) => renderProgram('program/locations', {mutationRoute});

test('a blank location name is refused', async () => {
  await renderLocations();
  await pressButton('Add a location');
  await fillField('Name', '  ');
  await pressButton('Add location');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

test('a location is archived after confirmation', async () => {
  const {listBodies} = await renderLocations('PATCH /program/locations/Location%20A');
  await pressButton('Location A');
  await pressButton('Archive');
  await pressButton('Archive location');
  expect(listBodies()).toEqual([{archived: true}]);
});

test('an archived location can be restored', async () => {
  const {listBodies} = await renderLocations('PATCH /program/locations/Closed%20clinic');
  await pressButton('Restore Closed clinic');
  expect(listBodies()).toEqual([{archived: false}]);
});

test('cancelling Archive returns to the edited form', async () => {
  await renderLocations();
  await pressButton('Location A');
  await fillField('Name', 'Main OR');
  await pressButton('Archive');
  await pressButton('Cancel');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Main OR');
});

test('a pasted list adds only the new locations', async () => {
  const {listBodies} = await renderLocations('POST /program/location-batches');
  await pressButton('Paste a list');
  await fillField('Locations', 'Main OR\nlocation a\nVA');
  await pressButton('Add 2 locations');
  expect(listBodies()).toEqual([{names: ['Main OR', 'VA']}]);
});
