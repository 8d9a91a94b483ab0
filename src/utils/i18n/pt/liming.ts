import type { liming as en } from '../en/liming';
import type { Translation } from '../translation';

export const liming: Translation<typeof en> = {
  title: 'Calagem',
  resultTitle: 'Necessidade · {{method}}',
  layer: 'camada de {{layer}}',
  gauge: { now: 'V atual', after: 'após', max: 'máx.' },
  crop: 'Cultura',
  cropPlaceholder: 'Escolher',
  field: {
    requiredV: 'V2 desejada',
    prnt: 'PRNT',
    caMgSum: 'Ca+Mg (X), cmolc/dm³',
    maxAlSaturation: 'm máx. (mt)',
    caTargetPct: 'Meta de Ca',
    mgTargetPct: 'Meta de Mg',
  },
  limestoneField: { caoPct: 'CaO%', mgoPct: 'MgO%', prnt: 'PRNT%' },
  balanceHint: 'O usual é Ca em 50–70% da CTC e Mg em 10–20%.',
  balancePrnt: 'Este método não usa V2. Ele usa o PRNT de cada calcário: {{first}}% e {{second}}%.',
  depth: {
    label: 'Incorporação',
    surface: 'Superfície',
    incorporated: '{{depth}} cm',
  },
  editedTargets: 'Editado por você. Na tabela, {{values}}.',
  restoreTargets: 'Restaurar',
  setUp: 'Definir',
  enterInputs: 'Informe {{inputs}}',
  correctInputs: 'Corrija {{inputs}}',
  completeTargets: 'Escolha a cultura ou informe {{inputs}} para continuar.',
  completeFields: 'Informe um valor válido para {{inputs}} para continuar.',
  completeBalance: 'Preencha as duas metas e os dois calcários para continuar.',
  cacl2Ph: 'O pH desta amostra foi medido em CaCl₂, o que aumentaria a dose. Escolha outro método.',
};
