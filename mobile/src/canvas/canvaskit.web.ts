import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";

export async function loadCanvasKit(): Promise<void> {
  // Skia never tries again after one failed download, so it is called only once the file is here.
  const file = await (await fetch("/canvaskit.wasm")).blob();
  if (file.type !== "application/wasm") throw new Error("Something else came in CanvasKit's place");
  const url = URL.createObjectURL(file);
  await LoadSkiaWeb({ locateFile: () => url }).finally(() => URL.revokeObjectURL(url));
}
