import { useId, type CSSProperties, type ReactNode } from "react";
import type { FilteredPictureProps } from "./types";

const FILL: CSSProperties = { position: "absolute", inset: 0, pointerEvents: "none" };
const WHOLE = { width: "100%", height: "100%" };

/** Fills its parent. The browser applies the matrix as it draws, where Skia takes half a second. */
export function FilteredPicture({ uri, filter, fit, label }: FilteredPictureProps): ReactNode {
  const id = useId();
  return (
    <svg role="img" aria-label={label} aria-hidden={!label} style={FILL} {...WHOLE}>
      <filter id={id} colorInterpolationFilters="sRGB" x={0} y={0} {...WHOLE}>
        <feColorMatrix values={filter.matrix.join(" ")} />
      </filter>
      <image
        href={uri}
        preserveAspectRatio={`xMidYMid ${fit === "cover" ? "slice" : "meet"}`}
        filter={`url(#${id})`}
        {...WHOLE}
      />
    </svg>
  );
}
