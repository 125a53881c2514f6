import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Post } from "@wayflag/contract/posts";
import { GridLoading } from "@/components/GridLoading";
import { PagedList } from "@/components/PagedList";
import { GRID_GAP } from "@/constants/theme";
import type { Paged } from "@/lib/cache/use-paged";
import { inThrees, useTileSide } from "@/lib/layout";
import { PostTile } from "./PostTile";

interface Props {
  list: Paged<Post, unknown>;
  /** Scrolls away above the grid. */
  header: ReactElement;
  empty: ReactElement;
  /** Makes every third row one big tile and two small ones. */
  mosaic?: boolean;
  noteOf?: (post: Post, large: boolean) => string | undefined;
}

export function PostGrid({ list, header, empty, mosaic, noteOf }: Props): ReactNode {
  const side = useTileSide();
  const rows = useMemo(() => inThrees(list.items), [list.items]);

  function renderRow(posts: Post[], index: number): ReactElement {
    const featured = mosaic && index % 3 === 0 && posts.length === 3;
    const [first, ...rest] = posts.map((post, column) => {
      const large = !!featured && column === 0;
      return (
        <PostTile
          key={column}
          post={post}
          large={large}
          side={large ? 2 * side + GRID_GAP : side}
          note={noteOf?.(post, large)}
        />
      );
    });
    return (
      <View style={[styles.row, featured && index % 2 === 1 && styles.mirrored]}>
        {first}
        <View style={featured ? styles.stacked : styles.beside}>{rest}</View>
      </View>
    );
  }

  return (
    <PagedList
      source={list}
      data={rows}
      renderItem={({ item, index }) => renderRow(item.items, index)}
      ListHeaderComponent={header}
      skeleton={<GridLoading />}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GRID_GAP, paddingBottom: GRID_GAP },
  mirrored: { flexDirection: "row-reverse" },
  beside: { flexDirection: "row", gap: GRID_GAP },
  stacked: { gap: GRID_GAP },
});
