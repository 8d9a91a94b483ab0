import type { gypsum as en } from '../en/gypsum';
import type { Translation } from '../translation';

export const gypsum: Translation<typeof en> = {
  title: 'Gessagem',
  resultTitle: 'Necessidade de gesso · {{method}}',
  estimateTitle: 'Estimativa da camada de {{layer}} · {{method}}',
  subsoilLayer: 'camada de 20–40 cm',
  indicated: 'Gessagem indicada',
  notAssessed: 'Subsolo não avaliado',
  notIndicatedNote: 'não indicada',
  estimateNotice:
    'Só a camada de 20–40 cm diz se o gesso deve ser aplicado. Sem ela, estas doses são estimativas.',
  addSubsoil: 'Informar subsolo',
  missingSubsoilInputs: 'Falta informar {{inputs}} no subsolo',
  cropCycle: { label: 'Ciclo da cultura', annual: 'Anual', perennial: 'Perene' },
  cropCycleNote: { annual: 'cultura anual', perennial: 'cultura perene' },
  criteria: {
    title: 'Critérios do subsolo',
    rule: 'Indicada se algum ocorrer em 20–40 cm',
    measured: 'Medido: {{value}}',
  },
  quantityComingSoon: 'Quantidade — em breve',
  confirmEstimate: {
    title: 'Salvar uma estimativa?',
    message:
      'Esta dose vem da camada de {{layer}}. O laudo vai condicioná-la aos critérios do método em 20–40 cm.',
    confirm: 'Salvar estimativa',
  },
};
