import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Alert, AppState, Platform } from 'react-native';
import { toast } from 'sonner-native';
import { device } from './device';
import { Household } from './household';

let app = null;
let alerts = [];
const appStateListeners = new Set();

beforeEach(() => {
  alerts = [];
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((title, message, buttons) => alerts.push({ title, message, buttons }));
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function quit() {
  await act(() => toast.dismiss());
  await app?.unmount();
  app = null;
}
afterEach(quit);

/** Lets storage, queries and navigation finish. */
export async function settle(milliseconds = 10) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(5));
}

/** Starts the whole app afresh: on `home`'s storage, or else on what the last launch left. */
export async function launch(day, { home, path = '/', time = '09:00' } = {}) {
  if (app) await quit();
  if (home) device.store = home.store;
  jest.useFakeTimers({ now: new Date(`${day}T${time}`) });
  const rendering = renderRouter('./app', { initialUrl: path });
  app = { ...(await rendering), getPathname: rendering.getPathname };
  await settle();
  await settle();
}

export const currentPath = () => app.getPathname();

/** The records as a restart would find them. */
export const saved = (day = '2026-01-01') => new Household(device.store).start(day);

export async function setAppState(state, moment) {
  if (moment) jest.setSystemTime(new Date(moment));
  await act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await settle();
}

export const control = (name, role = 'button') => screen.getByRole(role, { name });
export const input = (label) => screen.getByLabelText(label);

export async function tap(name, role) {
  await userEvent.setup().press(await waitFor(() => control(name, role)));
  await settle();
}
export const choose = (name) => tap(name, 'radio');
export const toggle = (name) => tap(name, 'switch');
export const openTab = (name) => tap(name, Platform.OS === 'ios' ? 'button' : 'tab');

export async function type(values) {
  for (const [label, text] of Object.entries(values)) await fireEvent.changeText(input(label), text);
}

/** Goes through each platform's own date picker, down to its native module. */
export async function pickDay(label, day) {
  device.picked = new Date(`${day}T12:00`);
  if (Platform.OS === 'android') return tap(label);
  await fireEvent(input(label), 'change', { nativeEvent: { timestamp: device.picked.getTime() } });
  await settle();
}

/** Replies to the one alert on show, and gives its text. */
export async function answer(reply) {
  expect(alerts).toHaveLength(1);
  const { title, message, buttons } = alerts.pop();
  await act(() => buttons.find(({ text }) => text === reply).onPress());
  await settle();
  return [title, message].filter(Boolean).join('\n');
}

export const alertsOnShow = () => alerts;

/** Checks figures that are shown as "name: value". */
export function expectFigures(...figures) {
  for (const figure of figures) expect(screen.getByLabelText(figure)).toBeOnTheScreen();
}

/** Makes the next write fail, runs `attempt`, and checks that the app said so and stored nothing. */
export async function expectFailedWrite(attempt) {
  const before = await saved().everything();
  device.store.rejectNextWrite();
  await attempt();
  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  expect(await saved().everything()).toEqual(before);
}
