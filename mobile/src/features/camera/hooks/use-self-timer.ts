import { selectionAsync } from "expo-haptics";
import { useCallback, useEffect, useEffectEvent, useState } from "react";

interface SelfTimer {
  /** Null unless it is counting. */
  secondsLeft: number | null;
  start: (seconds: number) => void;
  cancel: () => void;
}

/** Counts down, with a tick that the hand can feel, and then calls `onDue`. */
export function useSelfTimer(onDue: () => void): SelfTimer {
  const [secondsLeft, setSecondsLeft] = useState<number | null>(null);
  const fire = useEffectEvent(onDue);

  useEffect(() => {
    if (secondsLeft === null) return;
    void selectionAsync();
    const timer = setTimeout(() => {
      setSecondsLeft(secondsLeft > 1 ? secondsLeft - 1 : null);
      if (secondsLeft === 1) fire();
    }, 1000);
    return () => clearTimeout(timer);
  }, [secondsLeft]);

  return {
    secondsLeft,
    start: setSecondsLeft,
    cancel: useCallback(() => setSecondsLeft(null), []),
  };
}
