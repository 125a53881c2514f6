import X from "lucide-react-native/icons/x";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import {
  Animated,
  KeyboardAvoidingView,
  PanResponder,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, GUTTER, PILL_RADIUS } from "@/constants/theme";
import { themed } from "@/lib/theme";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

const RISES_FROM = 80;
const DRAG_TO_CLOSE = 90;

interface Props {
  title: string;
  onClose: () => void;
  /** Stays in view above the scrolling content, and makes the sheet tall: a search box, say. */
  pinned?: ReactNode;
  /** Makes the sheet tall, for content that fills it and scrolls by itself. */
  filled?: boolean;
  children: ReactNode;
}

function settle(offset: Animated.Value): void {
  Animated.timing(offset, {
    toValue: 0,
    duration: 160,
    useNativeDriver: Platform.OS !== "web",
  }).start();
}

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, pinned, filled, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(RISES_FROM));
  useEffect(() => settle(offset), [offset]);

  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) => (dy > DRAG_TO_CLOSE ? onClose() : settle(offset)),
        onPanResponderTerminate: () => settle(offset),
      }),
    [offset, onClose],
  );

  const isTall = filled || !!pinned;
  const content = [styles.content, { paddingBottom: insets.bottom + GUTTER }];
  return (
    <Overlay transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.window, { paddingTop: insets.top + 28 }]}
      >
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          // Or a browser would focus the first field, and raise a keyboard over the rest.
          tabIndex={-1}
          style={[styles.sheet, isTall && styles.tall, { transform: [{ translateY: offset }] }]}
        >
          <View {...drag.panHandlers} style={styles.handle}>
            <View style={styles.grabber} />
            <Text role="heading" variant="title">
              {title}
            </Text>
          </View>
          {pinned && <View style={styles.pinned}>{pinned}</View>}
          {filled ? (
            <View style={[content, styles.filled]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={content}>
              {children}
            </ScrollView>
          )}
          <IconButton icon={X} label="Close" tone="quiet" onPress={onClose} style={styles.close} />
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    window: { flex: 1, alignItems: "center", justifyContent: "flex-end", overflow: "hidden" },
    backdrop: { position: "absolute", inset: 0, backgroundColor: "rgba(0, 0, 0, 0.5)" },
    sheet: {
      flexShrink: 1,
      width: "100%",
      maxWidth: COLUMN_WIDTH,
      borderTopLeftRadius: 24,
      borderTopRightRadius: 24,
      borderTopWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.page,
    },
    tall: { flexGrow: 1, flexBasis: 0, maxHeight: 760 },
    handle: {
      paddingLeft: GUTTER,
      paddingRight: 56,
      paddingTop: 28,
      paddingBottom: 12,
      userSelect: "none",
    },
    grabber: {
      position: "absolute",
      top: 8,
      left: "50%",
      width: 36,
      height: 4,
      marginLeft: -18,
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.quiet,
      opacity: 0.4,
    },
    close: { position: "absolute", top: 18, right: 6 },
    pinned: { paddingHorizontal: GUTTER, paddingBottom: 12 },
    filled: { flex: 1 },
    content: { gap: 14, paddingHorizontal: GUTTER },
  }),
);
