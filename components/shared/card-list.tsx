import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View, type FlatListProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/constants/design-tokens";
import { useColumnCount } from "@/hooks/use-column-count";
import { ContentColumn } from "./screen";

const CELL_PADDING_DP = spacing.md / 2;
const MIN_CARD_WIDTH_DP = 320;

interface CardListProps<Item> extends Pick<FlatListProps<Item>, "onEndReached" | "refreshControl"> {
  items: Item[];
  renderCard: (item: Item) => ReactElement;
  header: ReactNode;
  emptyState: ReactElement;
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
  ...listProps
}: CardListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const columnCount = useColumnCount([2], MIN_CARD_WIDTH_DP);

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
