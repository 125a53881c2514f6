import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** For a step inside one route: Android's back button leaves the step, not the route. */
export function useBackButton(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
