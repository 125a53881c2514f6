/** A phone's Skia is quick enough not to, and in the background its frames and timers stop. */
export async function giveWayToScreen(): Promise<void> {}
