import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { InfoRow } from '../../components/InfoRow';
import { Section } from '../../components/Section';
import { GYPSUM_METHOD_IDS } from '../../services/gypsum/gypsumRequest';
import { LIMING_METHOD_IDS } from '../../services/liming/limingRequest';
import { formatMethodName, formatMethodSource } from '../../services/text/formatMethod';
import { useLocale } from '../../utils/i18n/useLocale';

const METHOD_GROUPS = [
  { kind: 'liming', methodIds: LIMING_METHOD_IDS },
  { kind: 'gypsum', methodIds: GYPSUM_METHOD_IDS },
] as const;

const TABLE_SOURCES = [
  { table: 'fertilityClasses', source: 'Alvarez V. et al. (1999), 5ª Aproximação' },
  { table: 'resinClasses', source: 'Raij et al. (1997), IAC Boletim 100' },
  { table: 'cropTargets', source: 'CFSEMG (1999), 5ª Aproximação, Quadro 8.1' },
  { table: 'maxV', source: 'Pauletti & Motta (2019), Paraná' },
] as const;

export function Sources() {
  const locale = useLocale();
  const { t } = locale;
  return (
    <>
      {METHOD_GROUPS.map(({ kind, methodIds }) => (
        <Section key={kind} title={t(`about.sources.${kind}`)}>
          <Card>
            {methodIds.map((methodId) => (
              <InfoRow
                key={methodId}
                title={formatMethodName(methodId, locale)}
                message={formatMethodSource(methodId, locale)}
              />
            ))}
          </Card>
        </Section>
      ))}
      <Section title={t('about.sources.tables')}>
        <Card>
          {TABLE_SOURCES.map(({ table, source }) => (
            <InfoRow key={table} title={t(`about.sources.${table}`)} message={source} />
          ))}
        </Card>
      </Section>
      <Notice tone="info" message={t('about.sources.notice')} />
    </>
  );
}
