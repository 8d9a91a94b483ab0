import type { calculator as en } from '../en/calculator';
import type { Translation } from '../translation';

export const calculator: Translation<typeof en> = {
  method: 'Método',
  calculateQuantity: 'Calcular quantidade',
  save: 'Salvar recomendação',
  missingInputs: 'Falta informar {{inputs}}',
  completeSample: 'Informe na amostra o que falta ou escolha outro método.',
  invalidCec:
    'Os cátions e a acidez desta análise somam 0. Confira os valores com o laudo do laboratório.',
  addInput: 'Informar {{name}}',
  blockedAction: 'Ainda sem resultado. {{reason}}.',
  warningCount_one: '{{count}} alerta',
  warningCount_other: '{{count}} alertas',
  info: {
    title: 'Sobre este método',
    description: 'Fórmula, fonte e onde se aplica',
    scope: 'Onde se aplica',
    source: 'Fonte',
    evidence: 'Até onde foi verificado',
  },
  sample: 'Amostra',
  chooseSample: 'Escolha a amostra',
  kind: 'O que calcular',
  noSample: {
    title: 'Adicione uma amostra para calcular',
    liming:
      'Sua meta fica guardada. Digite uma análise de solo para comparar os sete métodos de calagem.',
    gypsum: 'Digite uma análise de solo para comparar os quatro métodos de gessagem.',
  },
};
