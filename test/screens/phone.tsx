import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { Root } from "@/root";
import { nextId } from "../builders";
import { fakeClock, fakeHasher, fakeKeyValueStore } from "../fakes";

export function servicesOn(openStorage) {
  return {
    openStorage,
    preferences: fakeKeyValueStore(),
    clock: fakeClock(),
    newId: nextId,
    hasher: fakeHasher(),
    files: {
      pick: jest.fn(),
      share: jest.fn(),
      sharePdf: jest.fn(),
      clearCache: jest.fn(async () => {}),
    },
    appSwitcher: { setHidden: jest.fn(async () => {}) },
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
  const control = await screen.findByRole(role, { name });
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
