/** A phone has no mouse. */
export const hasMouse = (): boolean => false;

export function passWheelToColumn(_window: unknown): void {}
