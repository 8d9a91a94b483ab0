import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Takes the height of its content and then positions the content absolutely. A change of text that
 * keeps that height leaves the layout of the ancestors as it is.
 */
export function LayoutBoundary({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  const isMeasured = height > 0;
  return (
    <View style={isMeasured && { height }}>
      <View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={isMeasured && styles.content}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
});
