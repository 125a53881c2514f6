import type { Href } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TOUCH_TARGET } from "@/constants/theme";
import { goBack } from "@/lib/navigation";
import { themed } from "@/lib/theme";
import { IconButton } from "./IconButton";
import { PageTitle } from "./PageTitle";
import { Text } from "./Text";

interface Props {
  title: ReactNode;
  /** For the browser's tab, where the title would say too little. */
  subject?: string;
  /** Where Back leads when the screen was opened from a link. */
  home?: Href;
  onBack?: () => void;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function TopBar({
  title,
  subject,
  home,
  onBack = () => goBack(home),
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const name = subject ?? title;
  return (
    <View style={styles.bar}>
      {typeof name === "string" && <PageTitle title={name} />}
      <View style={styles.side}>
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      </View>
      <View style={styles.title}>
        {typeof title === "string" ? (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      alignItems: "center",
      minHeight: 52,
      paddingHorizontal: 6,
      borderBottomWidth: 1,
      borderColor: colors.hairline,
    },
    side: {
      flexDirection: "row",
      alignItems: "center",
      flexGrow: 1,
      flexBasis: 0,
      minWidth: TOUCH_TARGET,
    },
    actions: { justifyContent: "flex-end" },
    title: { flexShrink: 1 },
  }),
);
