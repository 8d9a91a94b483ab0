import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { Card } from './Card';
import { LIST_WINDOW_SIZE, PAGE_CONTENT_STYLE, SPACING } from './theme/metrics';

interface CardListProps<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
  renderRow(item: Item): ReactNode;
}

/** A page-long virtualized list that shows each row in its own card. */
export function CardList<Item>({ renderRow, ...listProps }: CardListProps<Item>) {
  return (
    <FlatList
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <Card isFlush>{renderRow(item)}</Card>
        </View>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // FlatList estimates offsets from the cells' heights, so the spacing belongs inside each cell.
  // With a `gap` it mounts too many rows and then unmounts them.
  content: { ...PAGE_CONTENT_STYLE, gap: 0 },
  cell: { paddingBottom: SPACING.md },
});
