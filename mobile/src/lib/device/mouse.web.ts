export const hasMouse = (): boolean => matchMedia("(pointer: fine)").matches;

function scrolls(element: Element): boolean {
  return (
    element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === "auto"
  );
}

/** Makes the wheel do in the margins of a wide window what it does in the middle. */
export function passWheelToColumn(window: unknown): void {
  if (!(window instanceof HTMLElement)) return;
  window.onwheel = ({ target, ctrlKey, deltaY }) => {
    if (target !== window || ctrlKey) return;
    const middle = { clientX: innerWidth / 2, clientY: innerHeight / 2 };
    const stack = document.elementsFromPoint(middle.clientX, middle.clientY);
    const turn = new WheelEvent("wheel", { ...middle, deltaY, bubbles: true, cancelable: true });
    // The map and a conversation listen for the wheel. A browser scrolls only for a real one.
    if (stack[0]?.dispatchEvent(turn)) stack.find(scrolls)?.scrollBy(0, deltaY);
  };
}
