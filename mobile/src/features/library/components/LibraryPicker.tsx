import { useMutation } from "@tanstack/react-query";
import { format } from "date-fns/format";
import { Image } from "expo-image";
import Images from "lucide-react-native/icons/images";
import { useState, type ReactElement, type ReactNode } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { GridLoading } from "@/components/GridLoading";
import { InlineError } from "@/components/InlineError";
import { Notice } from "@/components/Notice";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { Tap } from "@/components/Tap";
import { TickMark } from "@/components/TickMark";
import { TopBar } from "@/components/TopBar";
import { VideoTag } from "@/components/VideoTag";
import { GRID_GAP, GUTTER } from "@/constants/theme";
import { toastFailure } from "@/lib/toast";
import type { LibraryAsset, PhoneLibrary } from "../lib/types";
import { useLibraryAccess, useLibraryAssets } from "../queries";
import type { PickRequest } from "../usecases/pick-files";

export function LibraryPicker({
  library,
  limit,
  kinds,
  onDone,
}: PickRequest & { library: PhoneLibrary }): ReactNode {
  const access = useLibraryAccess(library);
  const assets = useLibraryAssets(library, access === "all" || access === "limited", kinds);
  const [chosen, setChosen] = useState<LibraryAsset[]>([]);

  const opening = useMutation({
    mutationFn: () =>
      Promise.all(
        chosen.map((asset, index) =>
          library.open(asset).catch(() => {
            throw new Error(
              `Number ${index + 1} can't be opened. If it is in the cloud, it needs a connection.`,
            );
          }),
        ),
      ),
    onSuccess: (files) => onDone(files),
  });

  function renderAsset(asset: LibraryAsset): ReactElement {
    const order = chosen.findIndex(({ id }) => id === asset.id) + 1;
    return (
      <Tap
        role="checkbox"
        aria-checked={order > 0}
        aria-label={`${asset.durationMs === null ? "Taken" : "Video taken"} ${format(asset.takenAtMs, "d MMMM yyyy, HH:mm")}`}
        disabled={!order && chosen.length >= limit}
        onPress={() =>
          setChosen(order ? chosen.filter(({ id }) => id !== asset.id) : [...chosen, asset])
        }
        style={styles.cell}
      >
        <Image source={asset.id} recyclingKey={asset.id} style={styles.picture} />
        <VideoTag lengthMs={asset.durationMs} style={styles.length} />
        <TickMark ticked={order > 0} order={order} />
      </Tap>
    );
  }

  return (
    <Screen>
      <TopBar
        title={chosen.length > 0 ? `${chosen.length} of ${limit}` : "Library"}
        onBack={() => onDone([])}
      >
        <Button
          label="Add"
          look="link"
          disabled={chosen.length === 0}
          busy={opening.isPending}
          onPress={() => opening.mutate()}
        />
      </TopBar>
      {opening.error && (
        <View style={styles.error}>
          <InlineError message={opening.error.message} />
        </View>
      )}
      {access === "limited" && (
        <Button
          label="Let Wayflag see more of your library"
          look="link"
          // Android tells no one that the selection has changed.
          onPress={() => toastFailure(library.widenAccess().then(assets.refresh))}
        />
      )}
      {access === "none" ? (
        <Notice
          icon={Images}
          title="Wayflag can't see your library"
          message="You can still choose photos one time. Allow access in Settings to browse by date and have places filled in."
        >
          <Button label={`Choose ${kinds}`} onPress={() => onDone("system picker")} />
          <Button
            label="Open Settings"
            look="quiet"
            onPress={() => void Linking.openSettings().then(() => onDone([]))}
          />
        </Notice>
      ) : (
        <PagedList
          source={assets}
          data={assets.items}
          numColumns={3}
          renderItem={({ item }) => renderAsset(item)}
          skeleton={<GridLoading />}
          empty={
            <Notice
              icon={Images}
              title="No photos yet"
              message="What you shoot will appear here."
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: { aspectRatio: 1, padding: GRID_GAP / 2 },
  picture: { flex: 1 },
  length: { left: 6, bottom: 6 },
  error: { padding: GUTTER },
});
