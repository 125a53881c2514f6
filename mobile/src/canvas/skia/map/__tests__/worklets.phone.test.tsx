import { expect, it, jest } from "@jest/globals";
import { renderHook, waitFor } from "@testing-library/react-native";
import { worldSize } from "../../../map/camera";
import { squareAt } from "../area";
import { useFrames } from "../use-frames";
import { useGestures } from "../use-gestures";
import { useSteering } from "../use-steering";

/**
 * Rebuilds a worklet as a phone's UI thread does: from its own source text and what Babel captured
 * for it, with no module around it. A function that isn't a worklet can't be called there.
 */
function mockOnUi(value) {
  if (typeof value !== "function" || value.native) return value;
  if (!value.__workletHash) {
    const refuse = () => {
      throw new Error(`${value.name} was called on the UI thread`);
    };
    return Object.assign(refuse, { remote: value });
  }
  const captured = Object.entries(value.__closure).map(([name, part]) => [name, mockOnUi(part)]);
  return new Function(`return (${value.__initData.code})`)().bind({
    __closure: Object.fromEntries(captured),
  });
}

function mockNative(implementation) {
  return Object.assign(implementation, { native: true });
}

const mockReactions = [];

jest.mock("react-native-worklets", () => ({
  scheduleOnRN: mockNative(({ remote }, ...given) => remote(...given)),
}));
jest.mock("react-native-reanimated", () => ({
  Easing: { out: () => undefined },
  withTiming: mockNative((end) => end),
  useSharedValue: (value) => ({ get: () => value, set: (next) => (value = next) }),
  useDerivedValue: (derive) => ({ get: mockOnUi(derive) }),
  useAnimatedReaction: (read, react) =>
    mockReactions.push(() => mockOnUi(react)(mockOnUi(read)(), null)),
}));
jest.mock("react-native-gesture-handler", () => {
  const builder = () => {
    const given = {};
    const chain = new Proxy(given, {
      get: (_, name) =>
        name === "given" ? given : (value) => ((given[name] = mockOnUi(value)), chain),
    });
    return chain;
  };
  const list = (...gestures) => gestures.flat();
  return {
    Gesture: {
      Pan: builder,
      Pinch: builder,
      Tap: builder,
      Race: list,
      Simultaneous: list,
      Exclusive: list,
    },
  };
});
jest.mock("@shopify/react-native-skia", () => ({
  ClipOp: {},
  Skia: {
    Color: (color) => color,
    PictureRecorder() {
      const calls = [];
      const canvas = new Proxy(
        {},
        {
          get:
            (_, name) =>
            (...given) =>
              calls.push([name, ...given]),
        },
      );
      return { beginRecording: () => canvas, finishRecordingAsPicture: () => calls, dispose() {} };
    },
  },
}));
jest.mock("../ground", () => ({ hasGround: () => true }));
jest.mock("@/lib/connection", () => ({ connection: { subscribe: () => () => {} } }));

const VIEW = { width: 400, height: 800 };
const START = { x: 0.5, y: 0.5, zoom: 4 };

function openMap() {
  const world = squareAt(START, 0);
  const scene = {
    colors: { water: "blue", land: "sand" },
    density: 3,
    patches: [{ shown: world, source: world, pictures: { areas: "land" } }],
    marks: [{ ...START, picture: "flag" }],
  };
  const compose = jest.fn(() => scene);
  const onTap = jest.fn();
  const { steering, frame, gestures } = renderHook(() => {
    const steering = useSteering(START, VIEW);
    return {
      steering,
      frame: useFrames({}, compose, steering.camera, VIEW),
      gestures: useGestures(steering, VIEW, onTap),
    };
  }).result.current;
  const [pan, pinch, doubleTap, tap] = gestures.map(({ given }) => given);
  return { camera: steering.camera, frame, compose, onTap, pan, pinch, doubleTap, tap };
}

it("draws frames on the UI thread from a scene that was composed once", async () => {
  const { frame, compose, pan } = openMap();
  mockReactions.pop()();
  await waitFor(() => expect(compose).toHaveBeenCalled());

  pan.onBegin();
  pan.onChange({ changeX: 30, changeY: -20 });
  expect(frame.get()).toEqual(
    expect.arrayContaining([
      ["drawColor", "blue"],
      ["drawPicture", "land"],
      ["translate", 230, 380],
      ["drawPicture", "flag"],
    ]),
  );
  expect(compose).toHaveBeenCalledTimes(1);
});

it("glides on after a fling, and stays where a slow finger leaves it", () => {
  const { camera, pan } = openMap();
  pan.onEnd({ velocityX: 50, velocityY: 0 });
  expect(camera.get()).toEqual(START);
  pan.onEnd({ velocityX: -1000, velocityY: 0 });
  expect((camera.get().x - START.x) * worldSize(START.zoom)).toBeCloseTo(300);
});

it("zooms by pinch and double tap, and hands a tap to the JavaScript thread", () => {
  const { camera, pinch, doubleTap, tap, onTap } = openMap();
  pinch.onTouchesMove({
    allTouches: [
      { x: 250, y: 300 },
      { x: 350, y: 500 },
    ],
  });
  pinch.onChange({ scaleChange: 2 });
  doubleTap.onStart({ x: 200, y: 400 });
  expect(camera.get()).toEqual({ x: 0.5 + 100 / worldSize(5), y: 0.5, zoom: 6 });
  tap.onStart({ x: 10, y: 20 });
  expect(onTap).toHaveBeenCalledWith({ x: 10, y: 20 }, camera.get());
});
