import { act, render } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import "@/index";
import { sqlJs } from "../sqlite";
import { expectText, fill, tap } from "./phone";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));

// Fake timers would not wait for SQLite to compile.
beforeAll(() => sqlJs);

it("starts with the phone's own services, and saves an event", async () => {
  const [Bunting] = registerRootComponent.mock.lastCall;
  render(<Bunting />);
  await act(async () => {});
  await tap("Create event");
  await fill({ Name: "Picnic", Budget: "50" });
  await tap("Save");
  await expectText("$50.00 remaining");
});
