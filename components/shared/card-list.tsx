import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/constants/design-tokens";
import { useColumnCount } from "@/hooks/use-column-count";
import { ContentColumn } from "./screen";

const CELL_PADDING_DP = spacing.md / 2;
const MIN_CARD_WIDTH_DP = 320;

interface CardListProps<Item> extends Pick<FlashListProps<Item>, "onEndReached" | "refreshControl"> {
  items: Item[];
  renderCard: (item: Item) => ReactElement;
  header: ReactNode;
  emptyState: ReactElement;
}

/** A virtualized list of cards, in two columns on a tablet. */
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
      <FlashList
        {...listProps}
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={emptyState}
        // New items arrive at the top and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: spacing.lg - CELL_PADDING_DP,
          paddingBottom: insets.bottom + spacing.md,
        }}
      />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  header: { gap: spacing.md, padding: CELL_PADDING_DP },
  cell: { flexGrow: 1, padding: CELL_PADDING_DP },
});
