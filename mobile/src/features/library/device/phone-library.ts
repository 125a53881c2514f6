import { Directory, File, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import {
  addListener,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from "expo-media-library";
import { getAssetInfoAsync } from "expo-media-library/legacy";
import { Platform } from "react-native";
import { knownPosition, type Position } from "@wayflag/contract/geo";
import { askIfNeeded } from "@/lib/device/permission";
import { newId } from "@/lib/ids";
import type { LibraryAsset, PhoneLibrary } from "../lib/types";

async function positionOf({ id }: LibraryAsset): Promise<Position | null> {
  // On Android only the legacy call asks for the unredacted file. It takes the URI's last part as
  // the id, and throws if the member withheld media locations.
  const location =
    Platform.OS === "android"
      ? (await getAssetInfoAsync(id.replace(/.*\//, "")).catch(() => null))?.location
      : await new Asset(id).getLocation();
  return knownPosition({ lat: location?.latitude, lng: location?.longitude });
}

let copies: Directory | undefined;

/** The copies that the last run of the app made are removed. */
function emptyFolder(): Directory {
  const folder = new Directory(Paths.cache, "library");
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

async function readableUriOf({ id, name }: LibraryAsset): Promise<string> {
  if (Platform.OS === "android") return new Asset(id).getUri();
  // iOS gives a path outside the app's sandbox. A copy also has the edits, and comes from iCloud.
  const { uri } = new File((copies ??= emptyFolder()), newId() + Paths.extname(name));
  await copyAsync({ from: id, to: uri });
  return uri;
}

export const phoneLibrary: PhoneLibrary | null = {
  async requestAccess() {
    const { granted, accessPrivileges } = await askIfNeeded(
      () => getPermissionsAsync(false, ["photo", "video"]),
      () => requestPermissionsAsync(false, ["photo", "video"]),
    );
    return accessPrivileges ?? (granted ? "all" : "none");
  },

  widenAccess: () => presentPermissionsPicker(),

  async list(offset, count, kinds = "photos") {
    const assets = await new Query()
      .within(
        AssetField.MEDIA_TYPE,
        kinds === "photos" ? [MediaType.IMAGE] : [MediaType.IMAGE, MediaType.VIDEO],
      )
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      // Android has no capture time for most downloads, and pages need one order.
      .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false })
      .offset(offset)
      .limit(count)
      .exeForMetadata();
    return assets.map(({ id, filename, mediaType, duration, creationTime, modificationTime }) => ({
      id,
      name: filename ?? "A file",
      takenAtMs: creationTime || modificationTime || Date.now(),
      durationMs: mediaType === MediaType.VIDEO ? (duration ?? 0) : null,
    }));
  },

  positionOf,

  async open(asset) {
    const uri = await readableUriOf(asset);
    return {
      uri,
      name: asset.name,
      sizeBytes: new File(uri).size,
      fileTimeMs: asset.takenAtMs,
      libraryPosition: await positionOf(asset),
    };
  },

  watch(onChange) {
    const subscription = addListener(onChange);
    return () => subscription.remove();
  },
};
