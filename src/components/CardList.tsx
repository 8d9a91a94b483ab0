import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { Card } from './Card';
import { LIST_CONTENT_STYLE, LIST_WINDOW_SIZE, SPACING } from './theme/metrics';

interface CardListProps<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
  renderRow(item: Item): ReactNode;
}

/** A page-long virtualized list that shows each row in its own card. */
export function CardList<Item>({ renderRow, ...listProps }: CardListProps<Item>) {
  return (
    <FlatList
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={LIST_CONTENT_STYLE}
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
  cell: { paddingBottom: SPACING.md },
});
