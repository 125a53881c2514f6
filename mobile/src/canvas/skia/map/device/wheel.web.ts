import type { WatchWheel } from "./types";

const PIXELS_PER_ZOOM = { wheel: 240, trackpadPinch: 70 };

export const watchWheel: WatchWheel = (view, onZoom) => {
  if (!(view instanceof HTMLElement)) return;
  const turn = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = view.getBoundingClientRect();
    // A pinch on a trackpad arrives as the wheel with Ctrl held.
    const change = -event.deltaY / PIXELS_PER_ZOOM[event.ctrlKey ? "trackpadPinch" : "wheel"];
    onZoom(change, { x: event.clientX - left, y: event.clientY - top });
  };
  view.addEventListener("wheel", turn, { passive: false });
  return () => view.removeEventListener("wheel", turn);
};
