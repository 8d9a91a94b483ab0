import type { methods as en } from '../en/methods';
import type { Translation } from '../translation';

const CONFIRMED_EVIDENCE =
  'Confirmado: duas ou mais transcrições independentes coincidem, e os resultados conferem com exemplos publicados.';
const UNTESTED_FORMULA_EVIDENCE =
  'Fórmula confirmada: duas ou mais transcrições independentes coincidem. Não foi encontrado exemplo publicado para conferir o resultado.';

export const methods: Translation<typeof en> = {
  stoichiometry: 'Estequiometria de CaO e MgO',
  transcriptionNotice:
    'Os livros e artigos originais só estavam disponíveis em resumos ou páginas iniciais; por isso os coeficientes vêm de transcrições.',
  input: {
    pH: 'pH',
    pHInWater: 'pH em água',
    P: 'P',
    K: 'K',
    Ca: 'Ca',
    Mg: 'Mg',
    Al: 'Al',
    HAl: 'H+Al',
    organicMatter: 'MO',
    clayPct: 'argila',
    remainingP: 'P-rem',
    clayOrRemainingP: 'argila ou P-rem',
    requiredV: 'V2',
    caMgSum: 'X',
    maxAlSaturation: 'mt',
    prnt: 'PRNT',
    caTargetPct: 'meta de Ca',
    mgTargetPct: 'meta de Mg',
    limestones: 'dois calcários',
    layerDepthCm: 'profundidade',
  },
  baseSaturation: {
    name: 'Saturação por bases',
    summary:
      'Eleva a saturação por bases do valor atual (V1) até a meta da cultura (V2). T é a CTC a pH 7, NC é a necessidade com PRNT 100 e QC, a do seu calcário.',
    scope:
      'Camada de 0–20 cm. As metas da tabela de culturas são as de Minas Gerais; outros estados usam valores maiores para algumas culturas, por isso V2 pode ser editada.',
    evidence: CONFIRMED_EVIDENCE,
  },
  aluminium1989: {
    name: 'Al e Ca+Mg, {{year}}',
    summary:
      'Neutraliza todo o Al trocável e eleva Ca+Mg ao nível da cultura (X). Y vale 1 abaixo de 15% de argila, 2 de 15 a 35% e 3 acima disso. X vem da tabela de culturas de 1999.',
    scope:
      'Minas Gerais, camada de 0–20 cm. É a edição anterior do método de 1999 e não considera a tolerância da cultura ao Al.',
    evidence:
      'A forma da equação é confirmada por transcrições independentes. Os valores de Y vêm de uma única transcrição, que não informa a edição.',
  },
  aluminium1999: {
    name: 'Al e Ca+Mg, {{year}}',
    summary:
      'Neutraliza o Al acima da saturação tolerada pela cultura (mt) e eleva Ca+Mg ao nível da cultura (X). t é a CTC efetiva. O fator tampão Y vem do P remanescente (Prem), quando medido, ou da argila.',
    scope: 'Minas Gerais, camada de 0–20 cm, com P remanescente de até 60 mg/L.',
    evidence:
      'Confirmado: duas ou mais transcrições independentes coincidem, e os resultados conferem com exemplos publicados. O exemplo do livro lê Y em tabelas e por isso difere das equações em até 0,03 t/ha.',
  },
  guarconi2007: {
    name: 'Algoritmo de Guarçoni, {{year}}',
    summary:
      'Toma a menor entre a dose por saturação por bases (NCv) e a dose por Al e Ca+Mg de 1999 (NCal). Se ela não cobrir o déficit de Ca+Mg, toma NCal. A dose escolhida (NC2) nunca passa da CTC (T).',
    scope: 'Desenvolvido em solos cultivados com café, para a camada de 0–20 cm.',
    evidence: 'O princípio vem do resumo do artigo. Os passos vêm de uma única transcrição.',
  },
  caMgBalance: {
    name: 'Equilíbrio Ca/Mg',
    summary:
      'Encontra a mistura de dois calcários que leva Ca e Mg às porcentagens desejadas da CTC (Ca% e Mg%). As doses antes do PRNT (NC1 e NC2) atingem exatamente as metas; cada PRNT acrescenta uma margem pela fração que reage devagar.',
    scope:
      'Camada de 0–20 cm. As metas usuais são 50–70% da CTC para Ca e 10–20% para Mg. Funciona melhor com um calcário calcítico e um dolomítico.',
    evidence: 'As constantes são confirmadas: duas ou mais transcrições independentes coincidem.',
  },
  teixeira2020: {
    name: 'Algoritmo de Teixeira, {{year}}',
    summary:
      'Quatro modelos estimam a dose que leva o pH a 5,8 ou 6,0, a partir da matéria orgânica (MO, em g/kg) ou de H+Al. Seleciona-se o menor que cobre o déficit de Ca+Mg (NCs) ou, se nenhum cobrir, o próprio déficit. A dose nunca passa de H+Al.',
    scope:
      'Calibrado em 22 solos com pH de 4,1 a 5,3. Exige pH medido em água: o pH em CaCl₂ é de 0,3 a 1,2 menor e aumentaria a dose indevidamente.',
    evidence:
      'O princípio vem do resumo do artigo. Os coeficientes vêm de uma única transcrição, o pacote limer do R.',
  },
  incaper2013: {
    name: 'Espírito Santo, {{year}}',
    summary:
      'Saturação por bases com um fator de profundidade (p): 0,5 para aplicação superficial, 1 para incorporação até 20 cm e 1,5 até 30 cm. A necessidade se refere a essa camada.',
    scope: 'Estado do Espírito Santo, a partir de uma análise de 0–20 cm.',
    evidence: 'Vem de uma única transcrição e não foi conferido com o próprio guia de 2013.',
  },
  alvarez1999: {
    name: 'Alvarez, {{year}}',
    summary:
      'Estima a necessidade de gesso (NG) pelo teor de argila, em %. O PRNT não se aplica ao gesso.',
    scope: 'Minas Gerais, para a camada de 20–40 cm.',
    evidence: CONFIRMED_EVIDENCE,
  },
  sousaLobato2004: {
    name: 'Sousa e Lobato, {{year}}',
    summary:
      'A necessidade de gesso (NG) é proporcional ao teor de argila, em %. O fator f vale 0,050 para culturas anuais e 0,075 para perenes.',
    scope: 'Solos do Cerrado, avaliados pela camada de 20–40 cm.',
    evidence: UNTESTED_FORMULA_EVIDENCE,
  },
  vitti2008: {
    name: 'Vitti, {{year}}',
    summary:
      'A necessidade de gesso (NG) acompanha a diferença entre a saturação por bases do subsolo (V1) e 50%. T está em cmolc/dm³; as fontes que usam mmolc/dm³ dividem por 500.',
    scope: 'Solos com baixa saturação por bases na camada de 20–40 cm.',
    evidence: UNTESTED_FORMULA_EVIDENCE,
  },
  caires2018: {
    name: 'Caires e Guimarães, {{year}}',
    summary: 'A necessidade de gesso (NG) eleva o Ca a 60% da CTC efetiva (t) do subsolo.',
    scope:
      'Latossolos em plantio direto, avaliados pela camada de 20–40 cm. A fórmula não tem limite superior; por isso há um alerta acima de 12 t/ha.',
    evidence: UNTESTED_FORMULA_EVIDENCE,
  },
};
