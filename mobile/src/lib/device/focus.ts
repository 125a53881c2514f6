/** A phone moves the focus back by itself. */
export function rememberFocus(): () => void {
  return () => undefined;
}
