import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { G, Path, Polyline, Rect, Svg, Text } from "react-native-svg";
import { FONTS } from "@/constants/theme";
import { useColors } from "@/lib/theme";
import { flagParts } from "./flag-shape";
import { badgeBox, scaleBox, type Badge, type StillPlan } from "./still-plan";

function StopBadge({ badge }: { badge: Badge }): ReactNode {
  const colors = useColors();
  const box = badgeBox(badge);
  return (
    <>
      <Rect
        {...box}
        rx={box.height / 2}
        fill={colors.accentFill}
        stroke={colors.white}
        strokeWidth={2}
      />
      <Text
        x={badge.x}
        y={badge.y + 4}
        textAnchor="middle"
        fontFamily={FONTS.semibold}
        fontSize={11}
        fill={colors.white}
      >
        {badge.text}
      </Text>
    </>
  );
}

function Route({ plan: { points, badges } }: { plan: StillPlan }): ReactNode {
  return (
    <>
      <Polyline
        points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ")}
        fill="none"
        stroke={useColors().accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {badges.map((badge) => (
        <StopBadge key={badge.text} badge={badge} />
      ))}
    </>
  );
}

/** The route or the flags of a still map, and its scale. They show before the land has loaded. */
export function StopsDrawing({ plan }: { plan: StillPlan }): ReactNode {
  const colors = useColors();
  const { x, y, height } = scaleBox(plan);
  return (
    <Svg aria-hidden {...plan.size} style={StyleSheet.absoluteFill}>
      <Path
        d={`M${x} ${y + height - 4}v4h${plan.scale.length}v-4`}
        fill="none"
        stroke={colors.quiet}
        strokeWidth={1.25}
      />
      <Text x={x + 4} y={y + 12} fontFamily={FONTS.semibold} fontSize={10} fill={colors.quiet}>
        {plan.scale.text}
      </Text>
      {plan.badges.length > 0 ? (
        <Route plan={plan} />
      ) : (
        plan.points.map((point, index) => (
          <G key={index} transform={`translate(${point.x} ${point.y})`}>
            {flagParts(false).map(({ path, color }) => (
              <Path key={path} d={path} fill={colors[color]} />
            ))}
          </G>
        ))
      )}
    </Svg>
  );
}
