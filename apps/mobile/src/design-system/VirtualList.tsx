import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactElement, type ReactNode } from "react";
import { FlatList, RefreshControl, StyleSheet } from "react-native";

import { screenContentStyle, useBottomInset } from "./Screen";
import { spacing } from "./tokens";
import { usePullToRefresh } from "./usePullToRefresh";

interface VirtualListProps<Item> {
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  footer?: ReactElement;
  /** The loading, empty or error state, shown while `items` is empty. */
  placeholder?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** A screen's virtualized list. Its content scrolls clear of the tab bar. */
export function VirtualList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  placeholder,
  onRefresh,
  onEndReached,
}: VirtualListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const refreshProps = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomInset() + spacing.lg;
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      tabIndex={0}
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <>{header}</> : undefined}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={placeholder}
      onEndReached={onEndReached}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[screenContentStyle, styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.sm },
  header: { gap: spacing.md },
});
