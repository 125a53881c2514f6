/** All that lies beyond the app's JavaScript. It outlasts a restart of the app. */
const mockPhone = {};
export { mockPhone as phone };

export function resetPhone() {
  Object.assign(mockPhone, {
    online: true,
    requested: new Set(),
    storage: new Map(),
    keychain: new Map(),
    clearPictures: jest.fn(),
    systemPicker: jest.fn(async () => ({ assets: null })),
    share: jest.fn(),
    uploads: [],
    /** `answer` is what the member will tell the permission dialog. */
    library: { assets: [], access: undefined, answer: "all", asked: 0 },
  });
}

function mockFile(uri, base64) {
  const file = new (require("expo-file-system").File)(uri);
  file.create({ overwrite: true, intermediates: true });
  file.write(base64, { encoding: "base64" });
  return uri;
}
const mockAsset = (id) => mockPhone.library.assets.find((asset) => asset.id.endsWith(id));
const mockIsIos = () => process.env.EXPO_OS === "ios";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
require("@shopify/react-native-skia/jestSetup");
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(50),
  };
});

// Only Metro can list and number the bundled files.
jest.mock("@/canvas/map/assets", () => {
  const read = async (path) => new Uint8Array(require("node:fs").readFileSync(path));
  const font = "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf";
  return {
    readAsset: () => read(require.resolve(font)),
    readPack: (name) => read(require.resolve(`../../assets/map/${name}`)),
  };
});

jest.mock("@react-native-community/netinfo/lib/commonjs/internal/nativeInterface", () => ({
  getCurrentState: async () => ({ isConnected: mockPhone.online }),
  eventEmitter: { addListener: () => ({ remove() {} }) },
  configure() {},
}));

jest.mock("react-native-mmkv", () => ({
  createMMKV({ id }) {
    const { storage } = mockPhone;
    const values = storage.get(id) ?? storage.set(id, new Map()).get(id);
    return {
      getString: (key) => values.get(key),
      getAllKeys: () => [...values.keys()],
      set: (key, value) => void values.set(key, value),
      remove: (key) => values.delete(key),
    };
  },
}));

jest.mock("expo-secure-store", () => {
  const { keychain } = mockPhone;
  return {
    getItem: (key) => keychain.get(key) ?? null,
    setItem: (key, value) => void keychain.set(key, value),
  };
});

jest.mock("expo-sharing", () => ({ shareAsync: mockPhone.share }));
jest.mock("expo-crypto", () => ({ getRandomValues: require("node:crypto").randomFillSync }));

jest.mock("expo-image", () => {
  const { View } = require("react-native");
  const Image = (props) => <View {...props} />;
  const caches = { clearDiskCache: mockPhone.clearPictures, clearMemoryCache() {} };
  return { Image: Object.assign(Image, caches) };
});

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate(source) {
      const { File, Paths } = require("expo-file-system");
      const copy = `${Paths.cache.uri}${require("node:crypto").randomUUID()}.jpg`;
      const saveAsync = async () => ({ uri: mockFile(copy, await new File(source).base64()) });
      const context = {
        renderAsync: async () => ({ width: 120, height: 90, saveAsync, release() {} }),
        resize: () => context,
        release() {},
      };
      return context;
    },
  },
}));

jest.mock("expo-image-picker", () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  launchImageLibraryAsync: mockPhone.systemPicker,
}));

jest.mock("expo-video", () => {
  function createVideoPlayer() {
    const player = new globalThis.expo.EventEmitter();
    let hasFrames = !mockIsIos();
    const load = (videoSource) => ((hasFrames = true), player.emit("sourceLoad", { videoSource }));
    return Object.assign(player, {
      replaceAsync: async (source) => void setTimeout(load, 0, source),
      generateThumbnailsAsync: async (times) => (hasFrames ? times.map(String) : []),
      release() {},
    });
  }
  const { useState } = require("react");
  const useVideoPlayer = () => useState(createVideoPlayer)[0];
  return { createVideoPlayer, useVideoPlayer, VideoView: "VideoView" };
});

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ status: "granted", granted: true }),
  hasServicesEnabledAsync: async () => true,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 35.02, longitude: 135.754 } }),
}));

// The viewfinder has tests of its own, so this phone has no camera.
jest.mock("react-native-vision-camera", () => {
  const [allowed, output] = [() => ({ hasPermission: true }), () => ({})];
  return {
    CommonResolutions: {},
    VisionCamera: { createDeviceFactory: async () => ({ cameraDevices: [] }) },
    useCameraPermission: allowed,
    useMicrophonePermission: allowed,
    useCameraDevices: () => [],
    useCameraDevice() {},
    useOrientation() {},
    usePhotoOutput: output,
    useVideoOutput: output,
    useFrameOutput: output,
  };
});

jest.mock("expo-media-library", () => {
  const { library } = mockPhone;
  const permission = () => ({
    granted: ["all", "limited"].includes(library.access),
    canAskAgain: library.access !== "none",
    accessPrivileges: library.access ?? "none",
  });
  class Query {
    found = library.assets.filter(({ shared }) => shared || library.access === "all");
    orders = [];
    within = (key, values) =>
      Object.assign(this, { found: this.found.filter((asset) => values.includes(asset[key])) });
    orderBy = (order) => Object.assign(this, { orders: [order, ...this.orders] });
    offset = (start) => Object.assign(this, { start });
    limit = (count) => Object.assign(this, { count });
    async exeForMetadata() {
      for (const { key, ascending } of this.orders)
        this.found.sort((a, b) => (a[key] - b[key]) * (ascending ? 1 : -1));
      return this.found.slice(this.start, this.start + this.count);
    }
  }
  function Asset(id) {
    const path = `file:///mock/DCIM/${mockAsset(id).filename}`;
    return {
      // On iOS the app can't read that path.
      getUri: async () => (mockIsIos() ? path : mockFile(path, mockAsset(id).base64)),
      // Android hides the position from this call.
      getLocation: async () => (mockIsIos() ? mockAsset(id).location : null),
    };
  }
  return {
    Asset,
    Query,
    AssetField: {
      MEDIA_TYPE: "mediaType",
      CREATION_TIME: "creationTime",
      MODIFICATION_TIME: "modificationTime",
    },
    MediaType: { IMAGE: "image", VIDEO: "video" },
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      Object.assign(library, { access: library.answer, asked: library.asked + 1 });
      return permission();
    },
    presentPermissionsPicker: async () => library.assets.forEach((asset) => (asset.shared = true)),
    addListener: () => ({ remove() {} }),
  };
});
jest.mock("expo-media-library/legacy", () => ({ getAssetInfoAsync: async (id) => mockAsset(id) }));
jest.mock("expo-file-system/legacy", () => ({
  copyAsync: async ({ from, to }) => mockFile(to, mockAsset(from).base64),
}));
