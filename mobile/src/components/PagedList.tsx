import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useTransition, type ReactElement, type ReactNode, type Ref } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { Paged } from "@/lib/cache/use-paged";
import { useColors } from "@/lib/theme";
import { Button } from "./Button";
import { ListCell } from "./ListCell";
import { NotLoaded } from "./NotLoaded";

export interface PagedListProps<Row> extends FlashListProps<Row> {
  /** Where the rows in `data` come from. */
  source: Pick<Paged<unknown, unknown>, "query" | "refresh">;
  skeleton: ReactElement;
  empty: ReactElement;
  ref?: Ref<FlashListRef<Row>>;
}

/** A list with infinite scroll, pull to refresh, and its loading, empty and failed states. */
export function PagedList<Row extends { id: string }>({
  source: { query, refresh },
  skeleton,
  empty,
  ...list
}: PagedListProps<Row>): ReactNode {
  const colors = useColors();
  const [refreshing, startRefresh] = useTransition();
  // In a browser a covered list has no height, so it is always at its end and would load every page.
  const isInFront = useIsFocused();
  const loadMore = (): void =>
    void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }));

  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyExtractor={(row) => row.id}
      refreshing={refreshing}
      onRefresh={() => startRefresh(refresh)}
      onEndReached={isInFront ? loadMore : undefined}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
      // New rows belong in view at the top, not above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={list.data?.length ? undefined : styles.withoutRows}
      ListEmptyComponent={query.data ? empty : <NotLoaded query={query} skeleton={skeleton} />}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage ? (
            <ActivityIndicator aria-label="Loading more" color={colors.quiet} />
          ) : (
            query.hasNextPage && <Button label="Load more" look="link" onPress={loadMore} />
          )}
        </View>
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  withoutRows: { flexGrow: 1 },
  // Tall enough for the last row to scroll clear of the progress chip.
  footer: { minHeight: 68, alignItems: "center", justifyContent: "center" },
});
