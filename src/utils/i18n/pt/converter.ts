import type { converter as en } from '../en/converter';
import type { Translation } from '../translation';

export const converter: Translation<typeof en> = {
  title: 'Conversor de unidades',
  attribute: 'Atributo',
  value: 'Valor',
  fromUnit: 'De',
  toUnit: 'Para',
  swap: 'Inverter unidades',
  resultLabel: '{{name}}: {{value}} {{unit}} equivale a',
  emptyResultLabel: '{{name}}: digite um valor para converter',
  multiply: 'Multiplique por {{factor}}',
  divide: 'Divida por {{factor}}',
  rounding: 'Resultado com 3 algarismos significativos.',
  densityNote:
    'Os laboratórios usam g/dm³ e g/kg como equivalentes, como se 1\u00a0dm³ de solo pesasse 1\u00a0kg.',
};
