import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WarningList } from '../../../components/calculation/WarningList';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../components/theme/createStyles';
import { RADII, SPACING } from '../../../components/theme/metrics';
import type { Sample } from '../../../services/records/sample';
import type { MethodId } from '../../../services/text/formatMethod';
import { formatWarnings } from '../../../services/text/formatWarnings';
import { useLocale } from '../../../utils/i18n/useLocale';
import type { Blocker } from './blocker';
import { BlockerNotice } from './BlockerNotice';
import { MethodRow } from './MethodRow';
import type { MethodOutcome } from './methodOutcome';

interface MethodListProps<Id extends MethodId> {
  sample: Sample;
  methodIds: readonly Id[];
  outcomes: Record<Id, MethodOutcome>;
  selectedId: Id;
  /** The inputs that only the selected method takes. */
  options?: ReactNode;
  getNote(methodId: Id): string | undefined;
  onSelect(methodId: Id): void;
}

interface MethodDetailsProps {
  sample: Sample;
  outcome: MethodOutcome;
  options: ReactNode;
}

/** An incomplete form or an invalid sample is reported once, and not on every row. */
function isMethodFault(blocker: Blocker | undefined): boolean {
  return blocker !== undefined && !blocker.isFormIncomplete && !blocker.isSampleInvalid;
}

function MethodDetails({ sample, outcome: { calculation, blocker }, options }: MethodDetailsProps) {
  const locale = useLocale();
  const styles = useStyles();
  const warnings = calculation ? formatWarnings(calculation, locale) : [];
  const fault = blocker?.isFormIncomplete ? undefined : blocker;
  if (!options && !fault && warnings.length === 0) return null;
  return (
    <View style={styles.details}>
      {!fault?.missingFields && options}
      {fault && <BlockerNotice blocker={fault} sampleId={sample.id} />}
      {calculation && <WarningList isEditable calculation={calculation} />}
    </View>
  );
}

/** All methods with their results side by side. The selected one opens to its inputs and notices. */
export function MethodList<Id extends MethodId>({
  sample,
  methodIds,
  outcomes,
  selectedId,
  options,
  getNote,
  onSelect,
}: MethodListProps<Id>) {
  const { t } = useLocale();
  const styles = useStyles();
  const maxNeedTha = Math.max(
    ...methodIds.map((id) => outcomes[id].calculation?.need.needTha ?? 0),
  );
  return (
    <Section
      title={t('calculator.method')}
      trailing={
        <Text variant="caption" color="textSecondary">
          {t('calculation.unit.t/ha')}
        </Text>
      }
    >
      <Card isFlush role="radiogroup" aria-label={t('calculator.method')} style={styles.card}>
        {methodIds.map((methodId) => {
          const outcome: MethodOutcome = outcomes[methodId];
          const needTha = outcome.calculation?.need.needTha;
          const isSelected = methodId === selectedId;
          return (
            <View key={methodId} style={isSelected && styles.selected}>
              <MethodRow
                methodId={methodId}
                isSelected={isSelected}
                needTha={needTha}
                barLength={needTha && needTha / maxNeedTha}
                note={getNote(methodId)}
                blockerTitle={outcome.blocker?.title}
                hasFault={isMethodFault(outcome.blocker)}
                setupLabel={outcome.blocker?.setupLabel}
                onSelect={onSelect}
              />
              {isSelected && <MethodDetails sample={sample} outcome={outcome} options={options} />}
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: SPACING.xs },
  selected: { borderRadius: RADII.card - SPACING.xs, backgroundColor: colors.primaryContainer },
  details: { gap: SPACING.md, padding: 10, paddingTop: SPACING.xs },
}));
