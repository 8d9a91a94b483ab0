import type { editor as en } from '../en/editor';
import type { Translation } from '../translation';

export const editor: Translation<typeof en> = {
  newTitle: 'Nova amostra',
  saveAndAddNext: 'Salvar e criar outra',
  savedPrevious: 'A amostra {{code}} foi salva. Digite a próxima.',
  draftRestored: 'Recuperamos o que você digitou antes de o app fechar. Ainda não foi salvo.',
  code: 'Código da amostra',
  codePlaceholder: 'Talhão, gleba ou nº do laboratório',
  customerName: 'Cliente',
  location: 'Local',
  sampledAt: 'Data da coleta',
  depth: 'Profundidade',
  depthHint: 'A profundidade conta desde a superfície. Resultados de 20–40\u00a0cm vão em Subsolo.',
  unitSystem: 'Unidades do laudo do laboratório',
  unitSystemHint: 'Deixe em branco o que o laboratório não mediu.',
  section: {
    phAndPhosphorus: 'pH e fósforo',
    cations: 'Cátions trocáveis e acidez',
    organicMatterAndTexture: 'Matéria orgânica e textura',
  },
  shortName: { HAl: 'Ac. potenc.', organicMatter: 'Mat. orgânica', remainingP: 'Remanesc.' },
  pHMethod: 'Método do pH',
  pExtractor: 'Extrator de P',
  subsoilHint: 'Opcional. Indica se precisa de gesso.',
  subsoilField: '{{name}}, subsolo',
  error: {
    codeRequired: 'Informe um código para esta amostra.',
    futureDate: 'Escolha hoje ou um dia anterior.',
    pHMethodRequired: 'Escolha como o laboratório mediu o pH.',
    pExtractorRequired: 'Escolha o extrator que o laboratório usou.',
  },
  unitChange: {
    title: 'Mudar para {{unit}}?',
    message:
      'Mantenha os números se você os digitou como estão no laudo do laboratório, em {{unit}}.',
    keep: 'Manter os números',
    convert: 'Converter',
    kept: 'Mantido',
    converted: 'Convertido',
  },
  mismatch: {
    title: 'Confira as unidades',
    message: 'Uma unidade errada pode deixar a dose dez vezes maior ou menor.',
    reviewTitle: 'Confira os valores',
    reviewMessage: 'Compare com o laudo do laboratório antes de salvar.',
    askSheetUnit:
      'Estes números cabem nas duas unidades, e a dose muda dez vezes. Em qual delas o laudo do laboratório traz o Ca?',
    sheetIsIn: 'Está em {{unit}}',
    inSubsoil: 'Subsolo: {{cause}}',
    cause: {
      cationsTooHigh: 'Ca, Mg e H+Al estão altos demais, como quando se digita mmolc em cmolc.',
      cationsTooLow: 'A CTC está baixa demais, como quando se digita cmolc em mmolc.',
      potassiumUnit: 'O K parece estar em outra unidade no laudo do laboratório.',
      organicMatterTooHigh:
        'A matéria orgânica está alta demais, como quando se digita g/dm³ em %.',
      clayTooHigh: 'A argila está alta demais, como quando se digita g/kg em %.',
      alAboveHAl: 'O Al está maior que o H+Al. Se o laboratório informa só o H, some o Al a ele.',
    },
    typed: 'Digitado',
    corrected: 'Corrigido',
    saveCorrected: 'Salvar valores corrigidos',
    saveAsTyped: 'Salvar como digitei',
    review: 'Voltar ao formulário',
  },
};
