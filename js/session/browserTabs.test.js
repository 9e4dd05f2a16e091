import {flushPromises, startDevice, startSignedInDevice} from '../../testing/device';
import {buildCase} from '../../testing/fixtures';
import {saveUserValue, selectUserValue} from '../storage/userValues';
import {saveRecords} from '../sync/recordActions';
import {selectCases} from '../sync/recordSelectors';

/** Starts two offline instances on one storage. Their messages wait until `deliverMessages` is called. */
async function startTwoTabs() {
  const {device} = await startSignedInDevice({records: {cases: [buildCase({id: 'case-1'})]}});
  device.stop();
  device.services.connectivity.setOnline(false);
  const listeners = [];
  const deliveries = [];

  function startTab(tabIndex) {
    const instanceChannel = {
      runExclusive: device.services.instanceChannel.runExclusive,
      publish: (message) => deliveries.push(() => listeners[1 - tabIndex](message)),
      subscribe(listener) {
        listeners[tabIndex] = listener;
        return () => {};
      },
    };
    return startDevice({...device.services, instanceChannel});
  }

  async function deliverMessages() {
    deliveries.splice(0).forEach((deliverMessage) => deliverMessage());
    await flushPromises();
  }

  return {firstTab: await startTab(0), secondTab: await startTab(1), deliverMessages};
}

test('a late message from another tab does not hide a newer edit', async () => {
  const {firstTab, secondTab, deliverMessages} = await startTwoTabs();
  await firstTab.dispatch(saveRecords({cases: [{id: 'case-1', diagnosis: 'Older'}]}));
  await secondTab.dispatch(saveRecords({cases: [{id: 'case-1', diagnosis: 'Newer'}]}));
  await deliverMessages();
  expect([firstTab, secondTab].map((tab) => tab.select(selectCases)[0].diagnosis)).toEqual(['Newer', 'Newer']);
});

test('a value that one tab removes disappears in the other', async () => {
  const {firstTab, secondTab, deliverMessages} = await startTwoTabs();
  await firstTab.dispatch(saveUserValue('local/example', 'text'));
  await deliverMessages();
  await secondTab.dispatch(saveUserValue('local/example', null));
  await deliverMessages();
  expect(firstTab.select((state) => selectUserValue(state, 'local/example'))).toBeUndefined();
});
