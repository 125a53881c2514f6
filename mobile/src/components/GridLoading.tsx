import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GRID_GAP } from "@/constants/theme";
import { Bone, Loading } from "./Bone";

const THREE = [0, 1, 2];

export function GridLoading(): ReactNode {
  return (
    <Loading style={styles.grid}>
      {THREE.map((row) => (
        <View key={row} style={styles.row}>
          {THREE.map((column) => (
            <Bone key={column} flex={1} aspectRatio={1} borderRadius={0} />
          ))}
        </View>
      ))}
    </Loading>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GRID_GAP },
  row: { flexDirection: "row", gap: GRID_GAP },
});
