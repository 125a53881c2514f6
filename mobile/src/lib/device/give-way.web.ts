/** Lets the page answer taps and draw a frame before heavy work goes on. */
export async function giveWayToScreen(): Promise<void> {
  if (document.hidden) return;
  await new Promise((resume) => {
    requestAnimationFrame(() => setTimeout(resume));
    // A page that is hidden meanwhile draws no frame.
    setTimeout(resume, 100);
  });
}
