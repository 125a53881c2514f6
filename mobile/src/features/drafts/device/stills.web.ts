import { fitWithin } from "@wayflag/contract/media";

export async function grabStills(uri: string, seconds: number[], side: number): Promise<string[]> {
  const video = Object.assign(document.createElement("video"), { muted: true, src: uri });
  const until = (event: string): Promise<unknown> =>
    new Promise((resolve, reject) => {
      video.addEventListener(event, resolve, { once: true });
      video.onerror = reject;
    });
  try {
    await until("loadedmetadata");
    if (video.videoWidth === 0) throw new Error("The browser can play only its sound");
    const size = fitWithin({ width: video.videoWidth, height: video.videoHeight }, side);
    const canvas = Object.assign(document.createElement("canvas"), size);
    const stills: string[] = [];
    for (const time of seconds) {
      video.currentTime = time;
      await until("seeked");
      canvas.getContext("2d")?.drawImage(video, 0, 0, size.width, size.height);
      stills.push(canvas.toDataURL("image/jpeg"));
    }
    return stills;
  } finally {
    video.removeAttribute("src");
    video.load();
  }
}
