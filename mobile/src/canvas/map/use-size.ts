import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "@wayflag/contract/media";

/** A view's size. A browser reports 0 while a screen is covered, and the last real size stands. */
export function useSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  }
  return [size, measure];
}
