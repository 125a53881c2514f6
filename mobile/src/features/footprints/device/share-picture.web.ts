import type { PictureSharing } from "./types";

const type = "image/png";

const hasSheet = (): boolean =>
  navigator.canShare?.({ files: [new File([], "picture.png", { type })] }) ?? false;

export const pictureSharing: PictureSharing = {
  hasSheet,
  async handOver(dataUri, fileName) {
    if (!hasSheet()) {
      Object.assign(document.createElement("a"), { href: dataUri, download: fileName }).click();
      return true;
    }
    const file = new File([await (await fetch(dataUri)).blob()], fileName, { type });
    return navigator.share({ files: [file] }).then(
      () => true,
      // This one means that the member closed the sheet.
      (error: DOMException) => error.name === "AbortError",
    );
  },
};
