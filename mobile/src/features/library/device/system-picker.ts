import { File } from "expo-file-system";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { knownPosition } from "@wayflag/contract/geo";
import type { MediaKinds, PickedFile } from "../lib/types";

/** iOS gives degrees unsigned, with the hemisphere apart. */
function signed(degrees: unknown, hemisphere: unknown): number {
  return hemisphere === "S" || hemisphere === "W" ? -Math.abs(Number(degrees)) : Number(degrees);
}

/** The system's own picker, which needs no permission. */
export async function openSystemPicker(limit: number, kinds: MediaKinds): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: kinds === "photos" ? ["images"] : ["images", "videos"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: Number.isFinite(limit) ? limit : 0,
    orderedSelection: true,
    exif: true,
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return (assets ?? []).map(({ uri, fileName, exif }) => {
    const file = new File(uri);
    return {
      uri,
      name: fileName ?? file.name,
      sizeBytes: file.size,
      fileTimeMs: file.lastModified ?? Date.now(),
      libraryPosition: knownPosition({
        lat: signed(exif?.GPSLatitude, exif?.GPSLatitudeRef),
        lng: signed(exif?.GPSLongitude, exif?.GPSLongitudeRef),
      }),
    };
  });
}
