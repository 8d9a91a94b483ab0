import type { fertigram as en } from '../en/fertigram';
import type { Translation } from '../translation';

const LOWER_CLASS_NAMES = { class0: 'Muito baixo', class1: 'Baixo', class2: 'Médio' };
const LEVEL_CLASS_NAMES = { ...LOWER_CLASS_NAMES, class3: 'Alto', class4: 'Muito alto' };

export const fertigram: Translation<typeof en> = {
  title: 'Fertigrama',
  noData: 'sem dados',
  unclassified: 'sem classe',
  className: {
    nutrient: { ...LOWER_CLASS_NAMES, class3: 'Bom', class4: 'Muito bom' },
    resinP: LEVEL_CLASS_NAMES,
    acidity: LEVEL_CLASS_NAMES,
    phWater: { ...LEVEL_CLASS_NAMES, class2: 'Bom' },
    phCacl2: {
      class0: 'Acidez muito alta',
      class1: 'Acidez alta',
      class2: 'Acidez média',
      class3: 'Acidez baixa',
      class4: 'Acidez muito baixa',
    },
  },
  source: {
    cfsemg1999: 'CFSEMG, 5ª Aproximação, 1999',
    boletim100: 'IAC, Boletim 100, 1997',
  },
  summary: {
    limitingCount_one: '{{count}} atributo limita este solo',
    limitingCount_other: '{{count}} atributos limitam este solo',
    ranking_one: '{{critical}} é o mais limitante; depois, {{poor}}.',
    ranking_other: '{{critical}} são os mais limitantes; depois, {{poor}}.',
    critical_one: '{{attributes}} está em situação crítica.',
    critical_other: '{{attributes}} estão em situação crítica.',
    poor_one: '{{attributes}} requer atenção.',
    poor_other: '{{attributes}} requerem atenção.',
    noneLimiting: 'Nenhum atributo medido limita este solo',
    classifiedCount: 'Atributos classificados: {{classifiedCount}} de {{totalCount}}.',
    noneClassified: 'Nenhum atributo tem classe ainda',
    noneClassifiedMessage: 'Informe os valores indicados abaixo para ver o que limita este solo.',
  },
  barLabel: '{{attribute}}: {{value}}, {{classLabel}}.',
  barLabelNoData: '{{attribute}}: {{classLabel}}.',
  tapHint: 'Toque em uma barra para ver os limites.',
  nameWithMethod: { pH: 'pH {{method}}', P: '{{name}} ({{method}})' },
  missing: {
    notMeasured: 'Não consta nesta análise',
    derived: 'O cálculo depende de {{inputs}}',
    pHMethod: 'A classe exige o método do pH',
    pExtractor: 'A classe exige o extrator',
    clayOrRemainingP: 'A classe exige argila ou P-rem',
  },
  table: {
    general: 'Classes gerais\n{{source}}',
    resin: 'Resina, culturas anuais\n{{source}}',
    clayPct: 'Mehlich-1, argila {{range}}\n{{source}}',
    remainingP: 'Mehlich-1, P remanescente {{range}}\n{{source}}',
  },
  meaning: {
    pH: 'Solo ácido libera alumínio tóxico e reduz a disponibilidade de nutrientes; pH alto demais indisponibiliza micronutrientes.',
    P: 'O fósforo impulsiona o enraizamento inicial, a floração e a formação dos grãos.',
    K: 'O potássio regula o uso da água e o enchimento de grãos e frutos.',
    Ca: 'As raízes só crescem onde há cálcio, e o calcário é a sua principal fonte.',
    Mg: 'O magnésio faz parte da clorofila e é fornecido pelo calcário dolomítico.',
    Al: 'O alumínio trocável atrofia as raízes, e a cultura absorve menos água e nutrientes.',
    HAl: 'É a reserva de acidez do solo: quanto maior, mais calcário é preciso para elevar o pH.',
    baseSaturationPct:
      'É a parte da CTC ocupada por Ca, Mg e K, que a calagem eleva até a meta da cultura.',
    alSaturationPct:
      'É a parte da CTC efetiva ocupada por alumínio e indica quanto o solo é tóxico para as raízes.',
    organicMatter: 'A matéria orgânica retém água e nutrientes e fornece nitrogênio à cultura.',
  },
  legend: {
    title: 'Legenda',
    nutrient: 'Nutrientes, V e matéria orgânica',
    resinP: 'P por resina',
    acidity: 'Al, H+Al e m: quanto menos, melhor',
    phWater: 'pH em água: melhor no meio',
    phCacl2: 'pH em CaCl₂: melhor com acidez baixa',
    hatched: 'Sem dados ou sem classe: falta um valor na análise',
  },
  empty: {
    title: 'Ainda não há o que mostrar',
    message: 'Digite os resultados do laboratório para ver quais atributos limitam este solo.',
    action: 'Informar valores',
  },
};
