import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {App} from '../js/App';
import {DateInput} from '../js/platform/phone/DateInput';
import {MovingView} from '../js/platform/phone/MovingView';
import {Overlay} from '../js/platform/phone/Overlay';
import {createTestServer, createTestServices, flushPromises, startDevice} from './device';

/** Runs `action`, then waits for the storage writes, requests and renders that it causes. */
export async function runAndFlush(action = () => {}) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // RTK Query notifies its subscribers on the next animation frame.
  await act(() => jest.advanceTimersByTimeAsync(20));
}

/**
 * Renders the whole app on stand-in services, at the deep link `path`.
 * `routes` adds handlers to the stand-in server, and `services` replaces services.
 * `account`, `catalog` and `records` are the server's data.
 */
export async function renderApp({path, isSignedIn = true, routes = {}, services: overrides, ...serverData} = {}) {
  const backend = createTestServer(serverData);
  Object.entries(routes).forEach(([route, handler]) => backend.server.setRoute(route, handler));
  const services = {...createTestServices(backend.server), DateInput, MovingView, Overlay, ...overrides};
  if (isSignedIn) {
    const device = await startDevice(services);
    await device.signIn(backend.serverUser.account.user.email);
    device.stop();
  }
  await launchApp(services, path);
  return {...backend, services};
}

/** Starts the app on existing `services`. After `screen.unmount()`, this simulates a restart. */
export async function launchApp(services, path) {
  Linking.getInitialURL.mockResolvedValue(path ? `plana://app/${path}` : null);
  render(<App services={services} />);
  await runAndFlush();
  await runAndFlush();
}

export const pressRole = (role, name) => runAndFlush(() => fireEvent.press(screen.getByRole(role, {name})));
export const pressButton = (name) => pressRole('button', name);
export const chooseOption = (name) => pressRole('radio', name);
export const openTab = (name) => pressRole('tab', name);
export const fillField = (label, text) => runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
