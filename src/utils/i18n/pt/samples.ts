import type { samples as en } from '../en/samples';
import type { Translation } from '../translation';

export const samples: Translation<typeof en> = {
  counterLabel: '{{sampleCount}} de {{max}} amostras',
  empty: {
    title: 'Nenhuma amostra ainda',
    message: 'Digite uma análise de solo para ver o fertigrama e calcular calcário e gesso.',
    privacy: 'Funciona offline. Os dados ficam no celular.',
  },
  bankFull: 'Banco de amostras cheio ({{max}}). Exclua uma para adicionar outra.',
  badge: {
    needed: 'Calagem necessária',
    incomplete: 'Dados incompletos',
    baseSaturation: 'V {{value}}%',
    reference: 'meta {{value}}%',
    addInputs: 'Informe {{inputs}}',
  },
  edit: 'Editar amostra',
  deletion: {
    action: 'Excluir amostra',
    title: 'Excluir “{{code}}”?',
    noHistory: 'Ela não tem recomendações nem laudos. Não é possível desfazer.',
    history: 'Isso também exclui {{recommendations}} e {{reports}}. Não é possível desfazer.',
    uncountedHistory:
      'Isso também exclui as recomendações e os laudos dela. Não é possível desfazer.',
    recommendationCount_one: '{{count}} recomendação',
    recommendationCount_other: '{{count}} recomendações',
    reportCount_zero: '0 laudos',
    reportCount_one: '{{count}} laudo',
    reportCount_other: '{{count}} laudos',
    errorTitle: 'Não foi possível excluir',
    errorMessage: 'Verifique se há espaço livre no celular e tente de novo.',
  },
  tile: {
    methodCount: '{{methodCount}} métodos',
    limitingCount_zero: 'Sem limitantes',
    limitingCount_one: '{{count}} limitante',
    limitingCount_other: '{{count}} limitantes',
    noClasses: 'Sem classes',
  },
  cec: {
    title: 'Ocupação da CTC',
    missing: 'Informe {{inputs}} para ver a participação de cada cátion.',
  },
  analysis: {
    title: 'Análise',
    texture: 'Textura',
    emptyTitle: 'Informar os resultados',
    emptyMessage: 'Esta amostra ainda não tem valores.',
    subsoilMessage: 'Opcional. Indica se a gessagem é necessária.',
  },
  history: {
    title: 'Recomendações',
    showAll: 'Ver todas',
    emptyTitle: 'Nenhuma recomendação ainda',
    emptyMessage: 'As que você salvar em Calagem ou Gessagem aparecem aqui, com seus PDFs.',
    liming: 'Calcário',
    gypsum: 'Gesso',
    earlierValues: 'Valores anteriores',
    estimate: 'Estimativa',
    notRequired: 'Não necessário',
    pdfCount_one: 'PDF',
    pdfCount_other: '{{count}} PDFs',
  },
};
