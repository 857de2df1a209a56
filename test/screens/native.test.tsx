import { act, fireEvent, screen, within } from "@testing-library/react-native";
import {
  AccessibilityInfo,
  BackHandler,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
} from "react-native";
import { MAX_AMOUNT_MINOR } from "@/libs/limits";
import { anExpense, EVENT_ID } from "../builders";
import { expectText, expectValue, fill, openWedding, tap } from "./phone";

const hostsWith = (prop) =>
  screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === "string" && props[prop],
  );

it("draws a dialog inside its form, hides the form, and closes by the system's way back", async () => {
  const backListeners = jest.spyOn(BackHandler, "addEventListener");
  await openWedding([]);
  await tap("Edit event", "Delete event");
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen.queryByLabelText("Budget")).toBeNull();

  const dialog = screen.getByLabelText("Delete “Garden wedding”?");
  await act(async () =>
    Platform.OS === "ios"
      ? fireEvent(dialog, "accessibilityEscape")
      : expect(backListeners.mock.lastCall[1]()).toBe(true),
  );
  expectValue("Budget", "1,000.00");
});

it("keeps a pending Undo in reach over a form", async () => {
  const { repository } = await openWedding([anExpense()]);
  await tap(/^Cake/, "Delete expense", "Add expense");
  const form = hostsWith("role").findLast(({ props }) => props.role === "main");
  await act(async () =>
    fireEvent.press(within(form).getByRole("button", { name: "Undo" })),
  );
  expect(await repository.expensesOf(EVENT_ID)).toHaveLength(1);
});

it("keeps the focused field and its message clear of the keyboard and the footer", async () => {
  await openWedding([]);
  await tap("Add expense");
  const clearance = () =>
    screen
      .UNSAFE_getAllByType(ScrollView)
      .find(({ props }) => props.bottomOffset).props.bottomOffset;
  const forMessage = clearance();
  fireEvent(screen.getByText("Save and add another"), "layout", {
    nativeEvent: { layout: { height: 72 } },
  });
  expect(forMessage).toBeGreaterThan(40);
  expect(clearance()).toBe(forMessage + 72);
});

it("speaks an error, and lets a screen reader reach the progress bar", async () => {
  await openWedding([anExpense()]);
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 3 });

  await tap(/^Cake/);
  await fill({ Name: "" });
  await tap("Save");
  expect(screen.getByRole("alert")).toMatchObject({
    type: "View",
    props: { "aria-live": "polite" },
  });
  expect(
    AccessibilityInfo.announceForAccessibility.mock.calls
      .flat()
      .includes("Enter a name"),
  ).toBe(Platform.OS === "ios");
});

it("sizes amounts without measuring them, and never below 12 points", async () => {
  await openWedding([
    anExpense(),
    anExpense({ name: "Castle", amountMinor: MAX_AMOUNT_MINOR }),
  ]);
  await expectText("$99,999,999.99");
  expect(hostsWith("adjustsFontSizeToFit")).toEqual([]);
  expect(screen.getAllByText(/\$/).some(({ props }) => props.onLayout)).toBe(
    false,
  );
  const { fontSize } = StyleSheet.flatten(
    screen.getByText("$99,999,999.99").props.style,
  );
  expect(fontSize).toBeGreaterThanOrEqual(12);
});
