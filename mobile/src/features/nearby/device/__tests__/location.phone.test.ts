import * as Location from "expo-location";
import { Linking } from "react-native";
import { locateDevice, turnOnLocation } from "../location";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 35.011634, longitude: 135.768029 } };
const FOUND = { state: "found", position: { lat: 35.012, lng: 135.768 } };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);
});

it("asks the first time, and gives the position to three decimals", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "undetermined" });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
  expect(await locateDevice()).toEqual(FOUND);
});

it("doesn't ask again by itself after a refusal", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: true });
  expect(await locateDevice()).toEqual({ state: "off" });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("counts location that is switched off as off", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await locateDevice()).toEqual({ state: "off" });
});

it.each([
  [FIX, FOUND],
  [null, { state: "not-found" }],
])("falls back on a recent position, if any, when no fix comes", async (lastKnown, result) => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  Location.getLastKnownPositionAsync.mockResolvedValue(lastKnown);
  const locating = locateDevice();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await locating).toEqual(result);
});

it("opens Settings only when the system will no longer ask", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  for (const canAskAgain of [true, false]) {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain });
    await turnOnLocation();
    expect(openSettings).toHaveBeenCalledTimes(canAskAgain ? 0 : 1);
  }
});
