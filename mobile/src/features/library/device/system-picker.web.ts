import type { MediaKinds, PickedFile } from "../lib/types";

const PHOTOS = "image/*,.heic,.heif";
const VIDEOS = "video/mp4,video/quicktime,video/webm";

/** Not expo-image-picker: in a browser it drops the whole selection over one file of an unknown type. */
export async function openSystemPicker(limit: number, kinds: MediaKinds): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: kinds === "photos" ? PHOTOS : `${PHOTOS},${VIDEOS}`,
    multiple: limit > 1,
    hidden: true,
  });
  // Safari sends no events to an input outside the page.
  document.body.append(input);
  await new Promise((closed) => {
    input.addEventListener("change", closed);
    input.addEventListener("cancel", closed);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? [], (file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    sizeBytes: file.size,
    fileTimeMs: file.lastModified,
    libraryPosition: null,
  }));
}
