import { FlashList } from "@shopify/flash-list";
import Images from "lucide-react-native/icons/images";
import Route from "lucide-react-native/icons/route";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { localDay } from "@wayflag/contract/capture-time";
import { RowsLoading } from "@/components/Bone";
import { Button } from "@/components/Button";
import { ListCell } from "@/components/ListCell";
import { Notice } from "@/components/Notice";
import { NotLoaded } from "@/components/NotLoaded";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { CARD_RADIUS, GRID_GAP, GUTTER } from "@/constants/theme";
import { themed } from "@/lib/theme";
import { counted } from "@/lib/wording";
import type { Candidates } from "../../hooks/use-candidates";
import type { Candidate } from "../../lib/candidates";
import { dayRange, daySpan } from "../../lib/days";
import { nameTrip, type KnownTown } from "../../lib/trip-names";
import { findTrips } from "../../lib/trips";
import { CandidatePicture } from "./CandidatePicture";
import { ChooseDatesButton } from "./ChooseDatesButton";

function TripCard({
  photos,
  towns,
  onPress,
}: {
  photos: Candidate[];
  towns: KnownTown[];
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const name = useMemo(() => nameTrip(photos, towns) ?? "A trip", [photos, towns]);
  const facts = `${dayRange(...daySpan(photos.map(({ takenAt }) => localDay(takenAt))))} · ${counted(photos.length, "photo")}`;
  const samples = new Set(
    [0.1, 0.5, 0.9].flatMap((share) => photos[Math.floor(photos.length * share)] ?? []),
  );
  return (
    <Tap aria-label={`${name} · ${facts}`} onPress={onPress} style={styles.card}>
      <View style={styles.pictures}>
        {[...samples].map((photo, index) => (
          <View key={index} style={styles.picture}>
            <CandidatePicture photo={photo} />
          </View>
        ))}
      </View>
      <View style={styles.words}>
        <Text variant="title">{name}</Text>
        <Text variant="small" tone="quiet">
          {facts}
        </Text>
      </View>
    </Tap>
  );
}

interface Props {
  candidates: Candidates;
  towns: KnownTown[];
  onTrip: (photos: Candidate[]) => void;
  onBrowse: (photos: Candidate[]) => void;
}

export function TripList({
  candidates: { photos, posted, unread, chooseFiles },
  towns,
  onTrip,
  onBrowse,
}: Props): ReactNode {
  const styles = useStyles();
  const trips = useMemo(() => findTrips(photos), [photos]);
  const browseDays = (first: string, last: string): void =>
    onBrowse(
      photos.filter(({ takenAt }) => localDay(takenAt) >= first && localDay(takenAt) <= last),
    );

  const header = (
    <View style={styles.header}>
      <Text tone="quiet">
        Trips are found on this device, from when and where your photos were taken. Only the photos
        that you tick are uploaded.
      </Text>
      {chooseFiles && (
        <Button label="Choose photos" icon={Images} busy={unread > 0} onPress={chooseFiles} />
      )}
      <ChooseDatesButton onChoose={browseDays} />
      {unread > 0 && (
        <Text
          role="status"
          variant="small"
          tone="quiet"
          centered
        >{`Reading ${counted(unread, "photo")}…`}</Text>
      )}
      {photos.length > 0 && (
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} variant="title">
            Your trips
          </Text>
          <Button
            label={`See all ${counted(photos.length, "photo")}`}
            look="link"
            onPress={() => onBrowse(photos)}
          />
        </View>
      )}
    </View>
  );
  const noTrips = (
    <Notice
      icon={Route}
      title="No trips found yet"
      message={
        chooseFiles
          ? "Choose a pile of photos, and Wayflag sorts them into trips."
          : "Choose dates to start from any days."
      }
    />
  );

  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={trips}
      keyExtractor={([first]) => first?.id ?? ""}
      renderItem={({ item }) => (
        <TripCard photos={item} towns={towns} onPress={() => onTrip(item)} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        posted.data || posted.isPaused ? (
          noTrips
        ) : (
          <NotLoaded query={posted} skeleton={<RowsLoading />} />
        )
      }
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    header: { gap: 10, padding: GUTTER, paddingBottom: 6 },
    heading: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
      marginRight: -10,
    },
    card: {
      marginHorizontal: GUTTER,
      marginBottom: 12,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
      overflow: "hidden",
    },
    pictures: { flexDirection: "row", gap: GRID_GAP, aspectRatio: 3 },
    picture: { flex: 1, backgroundColor: colors.hairline },
    words: { gap: 2, padding: 14 },
  }),
);
