import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, RefreshControl, StyleSheet, View, type FlatListProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useColumnCount } from "@/hooks/use-column-count";
import { ContentColumn } from "./screen";

const CELL_PADDING_DP = spacing.md / 2;
const MIN_CARD_WIDTH_DP = 320;

interface CardListProps<Item> extends Pick<FlatListProps<Item>, "onEndReached" | "ListFooterComponent"> {
  items: Item[];
  renderCard: (item: Item) => ReactElement;
  header: ReactNode;
  emptyState: ReactElement;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing: boolean;
}

/**
 * A virtualized list of cards, in two columns on a tablet. It is a FlatList because its items change
 * while another screen covers it, and FlashList draws nothing after measuring a hidden viewport.
 */
export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  header,
  emptyState,
  onRefresh,
  isRefreshing,
  ...listProps
}: CardListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const columnCount = useColumnCount([2], MIN_CARD_WIDTH_DP);
  const colors = useColors();
  // The spinner belongs to a pull, not to a refresh that started in another way.
  const [isPulled, setIsPulled] = useState(false);
  if (isPulled && !isRefreshing) setIsPulled(false);

  function handlePull(): void {
    setIsPulled(true);
    onRefresh?.();
  }

  return (
    <ContentColumn style={styles.column}>
      <FlatList
        key={columnCount}
        {...listProps}
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{renderCard(item)}</View>
        )}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isPulled}
              onRefresh={handlePull}
              tintColor={colors.primary}
              colors={[colors.primary]}
              progressBackgroundColor={colors.surface}
            />
          )
        }
        ListEmptyComponent={emptyState}
        // On Android, clipping takes the focus from a text field in the header.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg - CELL_PADDING_DP },
  header: { gap: spacing.md, padding: CELL_PADDING_DP },
  cell: { padding: CELL_PADDING_DP },
});
