import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DayPicker } from "../day-picker";

jest.mock("@expo/ui/community/datetime-picker", () => ({
  DateTimePicker: jest.fn(() => null),
}));

it("passes local noon, reads the local day, and closes when the choice is made", () => {
  const [onPick, onClose] = [jest.fn(), jest.fn()];
  render(
    <DayPicker
      label="Date"
      day="2027-08-01"
      accent="#1F56D8"
      onPick={onPick}
      onClose={onClose}
    />,
  );
  const [{ value, onValueChange }] = DateTimePicker.mock.lastCall;
  expect(value).toEqual(new Date(2027, 7, 1, 12));

  onValueChange({}, new Date(2027, 7, 9, 23, 59));
  expect(onPick).toHaveBeenCalledWith("2027-08-09");
  if (Platform.OS === "ios") {
    expect(onClose).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole("button", { name: "Use this date" }));
  }
  expect(onClose).toHaveBeenCalledTimes(1);
});
