import type { report as en } from '../en/report';
import type { Translation } from '../translation';

export const report: Translation<typeof en> = {
  kind: { liming: 'Calagem', gypsum: 'Gessagem' },
  signature: {
    label: 'Assinatura',
    prompt: 'Assine aqui com o dedo',
    emptyPad: 'Área de assinatura, em branco',
    drawn: 'Área de assinatura, assinada',
    image: 'Imagem da assinatura',
    chooseImage: 'Escolher imagem',
    undo: 'Desfazer último traço',
    clearDrawing: 'Limpar assinatura',
    clearImage: 'Limpar',
    permissionDenied:
      'O Solalvo não tem acesso às suas fotos. Desenhe a assinatura ou permita o acesso nos ajustes do celular.',
    tooLarge:
      'Esta imagem passa de {{maxKb}} kB. Recorte-a mais perto da assinatura ou desenhe a assinatura.',
    unreadable: 'Não foi possível ler esta imagem. Escolha outra ou desenhe a assinatura.',
  },
  form: {
    required: {
      customerName: 'Informe o nome do cliente.',
      technicianName: 'Informe o nome do responsável técnico.',
    },
  },
};
