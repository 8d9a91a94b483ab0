import type { common as en } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof en> = {
  appName: 'Solalvo',
  tabs: { samples: 'Amostras', calculate: 'Calcular', tables: 'Tabelas', settings: 'Ajustes' },
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  delete: 'Excluir',
  done: 'Concluir',
  next: 'Próximo',
  retry: 'Tentar de novo',
  save: 'Salvar',
  loading: 'Carregando',
  optional: 'Opcional',
  addSample: 'Adicionar amostra',
  addValue: 'Informar valor',
  unitOf: 'Unidade de {{name}}',
  listConjunction: '{{items}} e {{lastItem}}',
  saveError: {
    title: 'Não foi possível salvar',
    message: 'Nada do que você digitou se perdeu. Libere espaço no celular e tente de novo.',
  },
  loadError: {
    title: 'Não foi possível carregar',
    message: 'Seus dados não foram alterados. Tente de novo.',
  },
  failure: {
    unreadableData: {
      title: 'Não foi possível abrir seus dados',
      message: 'Nada foi apagado. Confira se o celular tem espaço livre e tente de novo.',
    },
    newerData: {
      title: 'Atualize o Solalvo',
      message:
        'Seus dados foram salvos por uma versão mais nova do app e estão intactos. Atualize o app para abri-los.',
    },
    renderError: {
      title: 'Algo deu errado',
      message: 'Não foi possível mostrar esta tela. As amostras e os laudos salvos estão intactos.',
    },
  },
  sampleDeleted: {
    title: 'Esta amostra foi excluída',
    message: 'As recomendações e os laudos dela também foram excluídos.',
    action: 'Ir para Amostras',
  },
  discard: {
    title: 'Descartar alterações?',
    message: 'O que você preencheu aqui não foi salvo.',
    confirm: 'Descartar',
    cancel: 'Continuar editando',
  },
  textTooLong: 'Use no máximo {{max}} caracteres. Este tem {{length}}.',
  valueRequired: 'Informe um valor.',
  numberError: {
    notANumber: 'Use apenas algarismos e vírgula ou ponto.',
    negative: 'O valor não pode ser negativo.',
    exponent: 'Escreva todos os algarismos, sem expoente.',
    detectionLimit: 'Digite o número sem < ou >. Abaixo do limite de detecção, use 0 ou o limite.',
    multipleSeparators: 'Use uma só vírgula ou ponto decimal, sem espaços nem separador de milhar.',
    ambiguousGrouping:
      'Pode ser milhar ou decimal. Para milhar, tire o separador; para decimal, acrescente um 0 no fim.',
    notInteger: 'Use um número inteiro.',
    outOfRange: 'Informe um valor entre {{min}} e {{max}}.',
  },
};
