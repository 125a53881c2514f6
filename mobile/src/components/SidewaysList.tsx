import { useRef, useState, type ReactNode } from "react";
import { FlatList, View, type FlatListProps } from "react-native";
import { hasMouse } from "@/lib/device/mouse";
import { SideArrow } from "./SideArrow";

/** A row that scrolls. A mouse can't swipe it, and so gets arrows. */
export function SidewaysList<Item>({ style, ...list }: FlatListProps<Item>): ReactNode {
  const row = useRef<FlatList<Item>>(null);
  const [offset, setOffset] = useState(0);
  const [width, setWidth] = useState(0);
  const [length, setLength] = useState(0);
  const hasArrows = hasMouse();
  const turn = (pages: number): void =>
    row.current?.scrollToOffset({ offset: offset + pages * width * 0.7 });

  return (
    <View style={style} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <FlatList
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={setLength}
        onScroll={({ nativeEvent }) => hasArrows && setOffset(nativeEvent.contentOffset.x)}
        {...list}
      />
      {hasArrows && offset > 1 && (
        <SideArrow side="left" label="Scroll back" tabIndex={-1} onPress={() => turn(-1)} />
      )}
      {hasArrows && offset + width < length - 1 && (
        <SideArrow side="right" label="Scroll on" tabIndex={-1} onPress={() => turn(1)} />
      )}
    </View>
  );
}
