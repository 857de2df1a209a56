import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { Root } from "@/root";
import { nextId, someRecords } from "../builders";
import { fakeClock, fakeHasher, fakeKeyValueStore } from "../fakes";
import { installWith } from "../sqlite";

export function servicesOn(openStorage) {
  return {
    openStorage,
    preferences: fakeKeyValueStore(),
    clock: fakeClock(),
    newId: nextId,
    hasher: fakeHasher(),
    files: {
      pick: jest.fn(),
      share: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      clearCache: jest.fn(async () => {}),
    },
    appSwitcher: { setHidden: jest.fn(async () => {}) },
    haptics: { select: jest.fn(), confirm: jest.fn(), refuse: jest.fn() },
    logError: jest.fn(),
    locale: { tag: "en-US" },
    DayPicker: jest.fn(() => null),
  };
}

const appStateListeners = new Set();

export async function launch(services) {
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<Root services={services} />);
  await act(async () => {});
  await screen.findAllByRole("heading");
}

export const moveAppTo = (state) =>
  act(async () =>
    [...appStateListeners].forEach((listener) => listener(state)),
  );

export async function press(role, name) {
  // The library also matches the text inside a control that has another name, as "Save expense" has.
  const found = await screen.findAllByRole(role, { name });
  const [control, ...others] = found.filter(
    ({ props }) => found.length === 1 || !props.accessibilityLabel,
  );
  expect(others).toEqual([]);
  await act(async () => fireEvent.press(control));
}

export async function tap(...names) {
  for (const name of names) await press("button", name);
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export const expectText = async (text) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

/** Launches with these expenses, and opens their event. */
export async function openWedding(expenses, lists = {}) {
  const install = await installWith(someRecords({ expenses, ...lists }));
  const services = servicesOn(async () => install);
  await launch(services);
  await tap(/^Garden wedding/);
  return { ...install, ...services };
}

/** Makes the next call wait, as on a slow phone. Returns a way to let it go on, or to fail it. */
export function holdNext(owner, method) {
  const original = owner[method];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  owner[method] = async (...call) => {
    owner[method] = original;
    const error = await released;
    if (error) throw error;
    return original(...call);
  };
  return (error?) => act(async () => release(error));
}

export const expectValue = (label, value) =>
  expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
