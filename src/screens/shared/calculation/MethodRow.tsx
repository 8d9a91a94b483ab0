import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { RadioMark } from '../../../components/RadioMark';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../components/theme/createStyles';
import { RADII, SPACING } from '../../../components/theme/metrics';
import { useColors } from '../../../components/theme/useColors';
import { Touchable } from '../../../components/Touchable';
import { formatNeed } from '../../../services/text/formatAmounts';
import {
  formatMethodName,
  formatRequiredInputs,
  type MethodId,
} from '../../../services/text/formatMethod';
import { joinValueAndUnit } from '../../../services/text/formatSoilValue';
import { useLocale } from '../../../utils/i18n/useLocale';

/** All but `onSelect` are primitives, so a keystroke renders only the rows that it changes. */
interface MethodRowProps {
  methodId: MethodId;
  isSelected: boolean;
  needTha?: number;
  /** The need as a part of the largest in the list, from 0 to 1. */
  barLength?: number;
  /** Qualifies the need. */
  note?: string;
  blockerTitle?: string;
  /** Prints `blockerTitle` under the name. */
  hasFault: boolean;
  setupLabel?: string;
  onSelect(methodId: MethodId): void;
}

const NeedBar = memo(function NeedBar({ lengthPct }: { lengthPct: number }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${lengthPct}%` }]} />
    </View>
  );
});

function FaultLine({ message }: { message: string }) {
  const styles = useStyles();
  const { text: color } = useColors().ratings.poor;
  return (
    <View style={styles.fault}>
      <Icon icon={TriangleAlert} size={14} colorValue={color} />
      <Text variant="captionStrong" style={[styles.faultText, { color }]}>
        {message}
      </Text>
    </View>
  );
}

interface MethodLabelProps {
  name: string;
  details: string;
  fault: string | undefined;
  isSelected: boolean;
}

const MethodLabel = memo(function MethodLabel({
  name,
  details,
  fault,
  isSelected,
}: MethodLabelProps) {
  const styles = useStyles();
  return (
    <>
      <RadioMark isSelected={isSelected} />
      <View style={styles.content}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
        {fault !== undefined && <FaultLine message={fault} />}
      </View>
    </>
  );
});

export const MethodRow = memo(function MethodRow({
  methodId,
  isSelected,
  needTha,
  barLength = 0,
  note,
  blockerTitle,
  hasFault,
  setupLabel,
  onSelect,
}: MethodRowProps) {
  const locale = useLocale();
  const styles = useStyles();
  const { name, details } = useMemo(
    () => ({
      name: formatMethodName(methodId, locale),
      details: [formatRequiredInputs(methodId, locale), note].filter(Boolean).join(' · '),
    }),
    [methodId, note, locale],
  );
  const need = needTha === undefined ? undefined : formatNeed(needTha, locale);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}: ${need ? joinValueAndUnit(need) : blockerTitle}. ${details}`}
      onPress={() => onSelect(methodId)}
      style={[styles.row, hasFault && styles.rowWithFault]}
    >
      <MethodLabel
        name={name}
        details={details}
        fault={hasFault ? blockerTitle : undefined}
        isSelected={isSelected}
      />
      {!hasFault && setupLabel === undefined && (
        <View style={styles.need}>
          <Text
            variant="value"
            color={need ? 'textPrimary' : 'textSecondary'}
            style={styles.needText}
          >
            {need?.text ?? '–'}
          </Text>
          <NeedBar lengthPct={Math.round(100 * barLength)} />
        </View>
      )}
      {setupLabel !== undefined && (
        <View style={styles.setup}>
          <Chip label={setupLabel} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
  rowWithFault: { paddingVertical: SPACING.sm },
  content: { flex: 1 },
  need: { minWidth: 56, gap: 2 },
  needText: { textAlign: 'right' },
  track: { height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  bar: { height: 4, borderRadius: RADII.pill, backgroundColor: colors.soilLayers[1] },
  setup: { maxWidth: '36%' },
  fault: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: 2 },
  faultText: { flex: 1 },
}));
