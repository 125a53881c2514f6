import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Asset } from "expo-media-library";
import { Linking, Platform } from "react-native";
import { CameraTrouble } from "../../components/CameraTrouble";
import { LensGestures } from "../../components/LensGestures";
import { exposureBias } from "../phone-capture";
import { Viewfinder } from "../Viewfinder";
import { watchPosition } from "../watch-position";

let mockPhone;

jest.mock("react-native-vision-camera", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  return {
    CommonResolutions: {},
    VisionCamera: { createDeviceFactory: async () => ({ cameraDevices: mockPhone.devices }) },
    useCameraPermission: () => mockPhone.cameraPermission,
    useMicrophonePermission: () => mockPhone.microphonePermission,
    useCameraDevices: () => mockPhone.devices,
    useCameraDevice: (wanted) => mockPhone.devices.find(({ position }) => position === wanted),
    useOrientation: (source) => (source === "device" ? "left" : "up"),
    usePhotoOutput: () => mockPhone.photos,
    useVideoOutput: (options) => Object.assign(mockPhone.videos, options),
    useFrameOutput: (options) => Object.assign(mockPhone.frames, options),
    Camera: function Camera({ ref, ...props }) {
      Object.assign(mockPhone.view, props);
      useImperativeHandle(ref, () => mockPhone.camera, []);
      return null;
    },
  };
});
jest.mock("react-native-worklets", () => ({
  createSynchronizable: (value) => ({
    getDirty: () => value,
    setBlocking: (next) => (value = next),
  }),
  scheduleOnRN: (callback, ...args) => callback(...args),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: {},
  ImageManipulator: { manipulate: () => mockPhone.manipulator },
}));
jest.mock("expo-media-library", () => ({
  getPermissionsAsync: async () => ({ granted: true }),
  Asset: { create: jest.fn() },
}));
jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestForegroundPermissionsAsync: async () => ({ granted: mockPhone.gps.allowed }),
  watchPositionAsync: async (_, report) => Object.assign(mockPhone.gps, { report }),
}));
jest.mock("@/lib/device/files", () => ({ releaseTemporary: jest.fn() }));
jest.mock("@/lib/device/key-value", () => ({
  keyValueStore: () => ({ getItem: () => null, setItem() {} }),
}));

function permission(answer) {
  const state = {
    hasPermission: false,
    requestPermission: jest.fn(async () => (state.hasPermission = answer)),
  };
  return state;
}

const BACK = {
  position: "back",
  supportsExposureBias: true,
  supportsFocusMetering: true,
  minExposureBias: -12,
  maxExposureBias: 12,
  minZoom: 1,
  maxZoom: 5,
};

beforeEach(() => {
  const resolving = (value) => jest.fn(async () => value);
  const image = {
    width: 4032,
    height: 3024,
    release() {},
    saveAsync: resolving({ uri: "file:///framed.jpg" }),
  };
  mockPhone = {
    cameraPermission: permission(true),
    microphonePermission: permission(false),
    devices: [BACK],
    view: {},
    frames: {},
    videos: {},
    photos: { capturePhotoToFile: resolving({ filePath: "/shot.jpg" }) },
    camera: {
      focusTo: resolving(),
      controller: { zoom: 2, setExposureBias: resolving(), setZoom: resolving() },
    },
    manipulator: { crop: jest.fn().mockReturnThis(), renderAsync: resolving(image), release() {} },
    gps: { allowed: true, remove: jest.fn() },
  };
});
afterEach(() => jest.restoreAllMocks());

const settle = () => act(() => new Promise((resume) => setTimeout(resume)));

async function open(props) {
  const state = {};
  const onState = (next) => Object.assign(state, next);
  render(
    <Viewfinder mode="photo" facing="back" active exposureEv={0} onState={onState} {...props} />,
  );
  await settle();
  act(() => mockPhone.view.onStarted?.());
  return state;
}

it("crops a shot as the phone was held, and saves the untouched one to the library", async () => {
  const { lens } = await open({ exposureEv: 1 });
  expect(await lens.takePhoto({ ratio: "3:2", turned: false, flash: true })).toBe(
    "file:///framed.jpg",
  );
  await settle();

  const { photos, frames, manipulator, camera, microphonePermission } = mockPhone;
  expect([photos.outputOrientation, frames.outputOrientation]).toEqual(["left", "up"]);
  expect(camera.controller.setExposureBias).toHaveBeenLastCalledWith(1);
  expect(photos.capturePhotoToFile).toHaveBeenCalledWith({ flashMode: "on" }, {});
  expect(manipulator.crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 168,
    width: 4032,
    height: 2688,
  });
  expect(Asset.create).toHaveBeenCalledWith("file:///shot.jpg");
  expect(microphonePermission.requestPermission).not.toHaveBeenCalled();
});

it("spreads the slider over an Android camera's exposure steps", () => {
  jest.replaceProperty(Platform, "OS", "android");
  expect([-2, -1 / 3, 0, 2].map((ev) => exposureBias(ev, BACK))).toEqual([-12, -2, 0, 12]);
});

it("reads padded, mirrored frames for the zebra a few times a second, and hands each back", async () => {
  const onLuma = jest.fn();
  await open({ onLuma });
  const { buffer } = Uint8Array.from({ length: 512 * 640 }, (_, n) => (n % 512 < 120 ? 255 : 90));
  const frame = {
    width: 480,
    height: 640,
    isMirrored: true,
    getPlanes: () => [{ bytesPerRow: 512, getPixelBuffer: () => buffer }],
    dispose: jest.fn(),
  };
  for (const now of [1000, 1033, 1200]) {
    jest.spyOn(Date, "now").mockReturnValue(now);
    mockPhone.frames.onFrame(frame);
  }
  expect([onLuma.mock.calls.length, frame.dispose.mock.calls.length]).toEqual([2, 3]);
  expect(onLuma.mock.calls[0][0].levels.slice(-72)).toEqual([
    ...Array(54).fill(90),
    ...Array(18).fill(255),
  ]);
});

it("records silently without the microphone, and keeps a recording that the system ends", async () => {
  let finish;
  mockPhone.videos.createRecorder = async () => ({
    startRecording: async (onFinished) => (finish = onFinished),
    stopRecording: () => Promise.reject(new Error("Not currently recording!")),
  });
  const { lens } = await open({ mode: "video" });
  expect([lens.hasSound, mockPhone.videos.enableAudio]).toEqual([false, false]);
  const recording = await lens.record();
  finish("/take.mov");
  recording.stop();
  expect(await recording.finished).toBe("file:///take.mov");
});

it("tells a denied, a missing and a busy camera apart", async () => {
  const state = await open();
  act(() => mockPhone.view.onInterruptionStarted("video-device-in-use-by-another-client"));
  expect(state).toEqual({ trouble: "busy" });
  act(() => mockPhone.view.onInterruptionEnded());
  expect(state).toEqual({ lens: expect.anything() });

  mockPhone.devices = [];
  expect(await open()).toEqual({ trouble: "missing" });
  mockPhone.cameraPermission = permission(false);
  expect(await open()).toEqual({ trouble: "denied" });
  expect(mockPhone.cameraPermission.requestPermission).toHaveBeenCalledTimes(1);
});

it("offers Settings and the library when the camera is denied", () => {
  const [openSettings, pick] = [jest.spyOn(Linking, "openSettings").mockResolvedValue(), jest.fn()];
  render(<CameraTrouble trouble="denied" library={{ importing: false, pick }} />);
  fireEvent.press(screen.getByText("Open Settings"));
  fireEvent.press(screen.getByText("Pick from library"));
  expect([openSettings.mock.calls.length, pick.mock.calls.length]).toEqual([1, 1]);
});

it("zooms on a pinch, within the lens's range, and focuses only on a tap", async () => {
  const { lens } = await open();
  render(<LensGestures lens={lens} />);
  function touch(...spreads) {
    fireEvent(screen.root, "responderGrant");
    for (const spread of spreads) {
      const touches = [0, spread].map((pageX) => ({ pageX, pageY: 0 }));
      fireEvent(screen.root, "responderMove", { nativeEvent: { touches } });
    }
    fireEvent(screen.root, "responderRelease", { nativeEvent: { locationX: 30, locationY: 40 } });
  }
  touch(100, 150, 900);
  touch();
  expect(mockPhone.camera.controller.setZoom.mock.calls.flat()).toEqual([2, 3, 5]);
  expect(mockPhone.camera.focusTo.mock.calls).toEqual([[{ x: 30, y: 40 }]]);
});

it("skips the stale fix that a phone hands over first, and reports a denial", async () => {
  const [onFix, onDenied] = [jest.fn(), jest.fn()];
  const stop = watchPosition(onFix, onDenied);
  await settle();
  mockPhone.gps.report({ coords: { latitude: 52, longitude: 13 }, timestamp: Date.now() - 9e6 });
  mockPhone.gps.report({ coords: { latitude: 35, longitude: 135 }, timestamp: Date.now() });
  stop();
  mockPhone.gps.allowed = false;
  watchPosition(onFix, onDenied);
  await settle();
  expect(onFix.mock.calls).toEqual([[{ lat: 35, lng: 135 }]]);
  expect([mockPhone.gps.remove.mock.calls.length, onDenied.mock.calls.length]).toEqual([1, 1]);
});
