import { FlashList } from "@shopify/flash-list";
import FlagIcon from "lucide-react-native/icons/flag";
import Lock from "lucide-react-native/icons/lock";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Flag } from "@wayflag/contract/footprints";
import { isPrivate } from "@/canvas/map/flags";
import { RowsLoading } from "@/components/Bone";
import { ListCell } from "@/components/ListCell";
import { NotLoaded } from "@/components/NotLoaded";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Row } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TopBar } from "@/components/TopBar";
import { GUTTER } from "@/constants/theme";
import { themed } from "@/lib/theme";
import { counted, formatCount } from "@/lib/wording";
import { rowsByCountry, type CountryRow } from "../lib/by-country";
import { useFootprints } from "../queries";
import { openFlags } from "../usecases/open-flags";
import { NoFlagsYet } from "./NoFlagsYet";

function privacyOf(flag: Flag): string | undefined {
  if (isPrivate(flag)) return "Private";
  return flag.privatePosts > 0 ? `${formatCount(flag.privatePosts)} private` : undefined;
}

/** All that the map shows, as a list: for screen readers, and for finding a place by its name. */
export function CountryListScreen(): ReactNode {
  const styles = useStyles();
  const query = useFootprints();
  const rows = useMemo(() => query.data && rowsByCountry(query.data), [query.data]);

  function renderRow(row: CountryRow): ReactElement {
    if (row.kind === "flag") {
      const { flag } = row;
      return (
        <Row
          icon={isPrivate(flag) ? Lock : FlagIcon}
          title={flag.name}
          detail={privacyOf(flag)}
          value={counted(flag.posts, "post")}
          onPress={() => openFlags([flag])}
        />
      );
    }
    return (
      <View style={styles.country}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.name}>
          {row.name}
        </Text>
        <Text variant="small" tone="quiet">
          {row.summary}
        </Text>
      </View>
    );
  }

  return (
    <Screen>
      <TopBar title="Flags by country" home="/map" />
      <OfflineBanner />
      <FlashList
        CellRendererComponent={ListCell}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={
          rows ? <NoFlagsYet /> : <NotLoaded query={query} skeleton={<RowsLoading count={6} />} />
        }
      />
    </Screen>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    country: {
      flexDirection: "row",
      alignItems: "baseline",
      gap: 12,
      paddingHorizontal: GUTTER,
      paddingVertical: 10,
      backgroundColor: colors.card,
    },
    name: { flex: 1 },
  }),
);
