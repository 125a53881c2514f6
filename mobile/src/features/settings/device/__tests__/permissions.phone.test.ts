import { getPermissionsAsync } from "expo-media-library";
import { readPermissions } from "../permissions";

jest.mock("react-native-vision-camera", () => ({
  VisionCamera: { cameraPermissionStatus: "authorized", microphonePermissionStatus: "restricted" },
}));
jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: async () => ({ status: "undetermined" }),
}));
jest.mock("expo-media-library", () => ({ getPermissionsAsync: jest.fn() }));

it.each([
  [{ status: "granted", accessPrivileges: "all" }, "granted"],
  [{ status: "granted", accessPrivileges: "limited" }, "limited"],
  [{ status: "denied", accessPrivileges: "none" }, "denied"],
])("puts the libraries' states into our words, with the library at %j", async (answer, library) => {
  getPermissionsAsync.mockResolvedValue(answer);
  expect(await readPermissions()).toEqual({
    camera: "granted",
    microphone: "denied",
    location: "prompt",
    library,
  });
});
