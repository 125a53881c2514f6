import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { goBack } from "@/lib/navigation";
import { themed } from "@/lib/theme";

interface Props {
  title: string;
  onPhoto: boolean;
  /** The buttons at the right. */
  children: ReactNode;
}

/** Loose buttons on the cover, and a bar with the title once the cover has scrolled away. */
export function FloatingBar({ title, onPhoto, children }: Props): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + 8;
  return (
    <View style={[styles.bar, onPhoto ? styles.loose : styles.solid, { paddingTop }]}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        onPhoto={onPhoto}
        onPress={() => goBack("/travelogues")}
        style={styles.back}
      />
      {!onPhoto && (
        <Text aria-hidden variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: {
      position: "absolute",
      top: 0,
      left: 0,
      right: 0,
      flexDirection: "row",
      alignItems: "center",
      gap: 8,
      paddingHorizontal: 12,
      paddingBottom: 6,
    },
    loose: { pointerEvents: "box-none" },
    solid: { borderBottomWidth: 1, borderColor: colors.hairline, backgroundColor: colors.page },
    back: { marginRight: "auto" },
    title: { flex: 1 },
  }),
);
