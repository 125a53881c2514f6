import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { FixedScheme } from "@/lib/theme";

export function CameraScreen({
  library,
}: {
  library: { importing: boolean; pick: () => void };
}): ReactNode {
  return (
    <FixedScheme value="black">
      <Screen>
        <IconButton
          icon={X}
          label="Close camera"
          onPress={() => router.navigate("/")}
          style={styles.close}
        />
        <Notice
          icon={Images}
          title="Post your photos"
          message="Wayflag fills in the place from each photo."
        >
          <Button label="Pick from library" busy={library.importing} onPress={library.pick} />
        </Notice>
      </Screen>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({ close: { alignSelf: "flex-start", margin: 6 } });
