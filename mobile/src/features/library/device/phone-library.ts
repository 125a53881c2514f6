import { File } from "expo-file-system";
import {
  addListener,
  Asset,
  AssetField,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from "expo-media-library";
import { getAssetInfoAsync } from "expo-media-library/legacy";
import { Platform } from "react-native";
import { knownPosition, type Position } from "@wayflag/contract/geo";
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

export const phoneLibrary: PhoneLibrary | null = {
  async requestAccess() {
    const { granted, accessPrivileges } = await requestPermissionsAsync(false, ["photo", "video"]);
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
    const uri = await new Asset(asset.id).getUri();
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
