import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { DividedCard } from '../../components/DividedCard';
import { Notice } from '../../components/Notice';
import { RadioList } from '../../components/RadioList';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { CONVERTIBLE_ATTRIBUTES } from '../../services/soil/conversion';
import { findUnitPreset } from '../../services/soil/findUnitPreset';
import { getUnitLabel, UNIT_PRESETS, UNIT_SYSTEMS } from '../../services/soil/units';
import { useSettings } from '../../store/hooks';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import { useSettingsChoice } from '../shared/useSettingsChoice';
import { AttributeUnitRow } from './AttributeUnitRow';

function getPresetOptions({ t }: Locale) {
  return UNIT_SYSTEMS.map((system) => {
    const { K, organicMatter, clayPct } = UNIT_PRESETS[system];
    const description = t('settings.units.presetDescription', {
      K: getUnitLabel(K),
      organicMatter: getUnitLabel(organicMatter),
      clayPct: getUnitLabel(clayPct),
    });
    return { value: system, label: getUnitLabel(system), description };
  });
}

/** Each choice is saved at once. */
export function DefaultUnitsScreen() {
  const locale = useLocale();
  const { t } = locale;
  const defaultUnits = useSettings((settings) => settings.defaultUnits);
  const { saveChoice, hasFailed } = useSettingsChoice();
  return (
    <Screen
      header={<ScreenHeader title={t('settings.units.title')} />}
      footer={hasFailed && <SaveErrorNotice message={t('settings.saveErrorMessage')} />}
    >
      <Notice tone="info" message={t('settings.units.intro')} />
      <Section title={t('settings.units.presetSection')}>
        <Card isFlush style={styles.presets}>
          <RadioList
            label={t('settings.units.presetSection')}
            options={getPresetOptions(locale)}
            value={findUnitPreset(defaultUnits)}
            onChange={(system) => saveChoice({ defaultUnits: UNIT_PRESETS[system] })}
          />
        </Card>
      </Section>
      <Section title={t('settings.units.attributeSection')}>
        <DividedCard>
          {CONVERTIBLE_ATTRIBUTES.map((attribute) => (
            <AttributeUnitRow
              key={attribute}
              attribute={attribute}
              unit={defaultUnits[attribute]}
              onChange={(unit) =>
                saveChoice((settings) => ({
                  defaultUnits: { ...settings.defaultUnits, [attribute]: unit },
                }))
              }
            />
          ))}
        </DividedCard>
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('settings.units.fixedUnits')}
        </Text>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  presets: { padding: SPACING.xs },
  hint: { paddingHorizontal: SPACING.xs },
});
