import type { crops as en } from '../en/crops';
import type { Translation } from '../translation';

export const crops: Translation<typeof en> = {
  selectorTitle: 'Escolha a cultura',
  search: {
    label: 'Buscar cultura',
    clear: 'Limpar busca',
    results: 'Melhores resultados',
  },
  noResults: {
    title: 'Nenhuma cultura encontrada',
    message:
      'Nada se parece com “{{query}}”. Tente outro nome, em português ou inglês, ou uma cultura semelhante.',
  },
  manualTarget: { title: 'Meta manual', description: 'Informe V2, Ca+Mg e o limite de Al' },
  useAsTarget: 'Usar como meta',
  currentTarget: 'Meta atual',
  requiredVSymbol: 'V2',
  rowValues:
    'Ca+Mg\u00a0{{caMgSum}} · V\u00a0máx.\u00a0{{maxV}}% · m\u00a0máx.\u00a0{{maxAlSaturation}}%',
  value: {
    requiredV: 'V2 desejada',
    caMgSum: 'Soma Ca+Mg (X)',
    maxV: 'V máxima',
    maxAlSaturation: 'Saturação máxima por Al (mt)',
  },
  maxLimePerApplication: 'Aplique no máximo {{dose}} t/ha de calcário por vez.',
  sources: 'Fontes',
  source: {
    cfsemg1999:
      'V2, Ca+Mg e saturação por Al: Quadro 8.1 da 5ª Aproximação, Minas Gerais (CFSEMG, 1999), obtido de transcrições. Outros estados usam metas maiores para algumas culturas, por isso todas podem ser editadas.',
  },
  maxVSource:
    'A V máxima é um limite superior de referência do manual do Paraná (Pauletti & Motta, 2019), quase sempre de uma só transcrição. Não é uma tolerância medida.',
  maxVBasis: {
    cropRange: 'Para esta cultura, é o topo da faixa adequada.',
    generalLimit: 'Para esta cultura, é o limite geral de 70%.',
    raisedToTarget: 'Para esta cultura, foi elevada até a meta da 5ª Aproximação, que é maior.',
  },
  group: {
    cereals: 'Cereais',
    legumes: 'Leguminosas',
    oilseeds: 'Oleaginosas',
    fibreCrops: 'Plantas fibrosas',
    industrialCrops: 'Plantas industriais',
    rootsAndTubers: 'Raízes e tubérculos',
    tropicalCrops: 'Plantas tropicais',
    vegetables: 'Hortaliças',
    tropicalFruit: 'Frutíferas tropicais',
    temperateFruit: 'Frutíferas de clima temperado',
    aromaticAndMedicinal: 'Aromáticas e medicinais',
    ornamentals: 'Ornamentais',
    forestry: 'Florestais',
    pastureLegumes: 'Leguminosas forrageiras',
    pastureGrasses: 'Gramíneas forrageiras',
  },
};
