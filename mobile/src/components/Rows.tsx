import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { CARD_RADIUS, type Tone } from "@/constants/theme";
import { themed } from "@/lib/theme";
import { Glyph } from "./Glyph";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

/** Where a row's text starts, after its icon. */
export const ROW_INSET = 46;

/** A card of rows with hairlines between them. */
export function RowGroup({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <View style={styles.hairline} />}
          {row}
        </>
      ))}
    </View>
  );
}

interface RowProps extends Omit<TapProps, "children" | "style"> {
  title: string;
  icon?: LucideIcon;
  detail?: string;
  value?: string;
  tone?: Tone;
  /** Stands at the right, in place of the chevron. */
  accessory?: ReactNode;
}

export function Row({ title, icon, detail, value, tone, accessory, ...tap }: RowProps): ReactNode {
  const styles = useStyles();
  const chevron = tap.onPress && <Glyph icon={ChevronRight} size={18} tone="quiet" />;
  const content = (
    <>
      {icon && <Glyph icon={icon} size={20} tone="accent" />}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="small" tone="quiet" style={styles.value}>
          {value}
        </Text>
      )}
      {accessory === undefined ? chevron : accessory}
    </>
  );
  return tap.onPress ? (
    <Tap style={styles.row} {...tap}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    group: {
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    hairline: { height: 1, marginLeft: ROW_INSET, backgroundColor: colors.hairline },
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: 12,
      minHeight: 54,
      paddingHorizontal: 14,
      paddingVertical: 9,
      borderRadius: CARD_RADIUS,
    },
    words: { flex: 1, minWidth: "30%" },
    value: { flexShrink: 1, textAlign: "right" },
  }),
);
