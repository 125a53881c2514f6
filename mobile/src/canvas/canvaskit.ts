/** A phone has Skia built in. */
export async function loadCanvasKit(): Promise<void> {}
