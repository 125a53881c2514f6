import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { PictureSharing } from "./types";

export const pictureSharing: PictureSharing = {
  hasSheet: () => true,
  async handOver(dataUri, fileName) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(dataUri.slice(dataUri.indexOf(",") + 1), { encoding: "base64" });
    await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
    return true;
  },
};
