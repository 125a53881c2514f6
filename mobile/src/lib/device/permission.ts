import type { PermissionResponse } from "expo";

/**
 * On Android a request can pause the app even when it shows nothing, which stops the camera, and
 * with limited library access it shows its dialog every time.
 */
export async function askIfNeeded<Answer extends PermissionResponse>(
  read: () => Promise<Answer>,
  ask: () => Promise<Answer>,
): Promise<Answer> {
  const known = await read();
  return known.granted || !known.canAskAgain ? known : ask();
}
