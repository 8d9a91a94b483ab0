import { StyleSheet } from 'react-native';

import type { Sample } from '../../services/records/sample';
import type { SoilAttribute } from '../../services/soil/analysis';
import { formatFertigramRows } from '../../services/text/formatFertigramRows';
import { useLocale } from '../../utils/i18n/useLocale';
import { Card } from '../Card';
import { SPACING } from '../theme/metrics';
import { ClassifiedRow } from './ClassifiedRow';
import { IncompleteRow } from './IncompleteRow';

interface FertigramChartProps {
  sample: Sample;
  onAddValue(field: SoilAttribute): void;
}

export function FertigramChart({ sample, onAddValue }: FertigramChartProps) {
  const rows = formatFertigramRows(sample, useLocale());
  return (
    <Card isFlush style={styles.card}>
      {rows.map((row) =>
        row.classification.status === 'classified' ? (
          <ClassifiedRow
            key={row.attribute}
            row={row}
            classified={row.classification}
            unitPrefs={sample.unitPrefs}
          />
        ) : (
          <IncompleteRow
            key={row.attribute}
            row={row}
            classification={row.classification}
            onAddValue={onAddValue}
          />
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.sm } });
