import { View } from 'react-native';

import { getBarLength } from '../../services/fertility/barLayout';
import { classifyFertility } from '../../services/fertility/classifyFertility';
import { FERTILITY_ATTRIBUTES } from '../../services/fertility/fertilityAttribute';
import type { SoilAnalysis } from '../../services/soil/analysis';
import { createStyles } from '../theme/createStyles';
import { useColors } from '../theme/useColors';

const HEIGHT = 44;

/** The ten bars upright and without labels. An attribute that has no class is a dashed outline. */
export function FertigramMiniature({ analysis }: { analysis: SoilAnalysis }) {
  const colors = useColors();
  const styles = useStyles();
  const fertility = classifyFertility(analysis);
  return (
    <View aria-hidden style={styles.chart}>
      {FERTILITY_ATTRIBUTES.map((attribute) => {
        const classification = fertility[attribute];
        const barStyle =
          classification.status === 'classified'
            ? {
                height: HEIGHT * getBarLength(classification),
                backgroundColor: colors.ratings[classification.rating].bar,
              }
            : styles.outline;
        return <View key={attribute} style={[styles.bar, barStyle]} />;
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 6, borderRadius: 2 },
  outline: {
    height: HEIGHT,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
