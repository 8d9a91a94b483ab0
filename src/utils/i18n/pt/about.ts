import type { about as en } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof en> = {
  title: 'Sobre',
  tagline: 'Recomendação de calagem e gessagem para solos brasileiros',
  version: 'Versão {{version}}',
  dataSection: 'Seus dados',
  privacy: {
    title: 'Tudo fica neste celular',
    message:
      'O Solalvo funciona sem internet, não pede cadastro e não coleta nada. Só sai do celular o PDF que você decidir compartilhar.',
  },
  backup: {
    title: 'Não há backup na nuvem',
    message:
      'Se você perder o celular ou remover o app, as amostras e os laudos vão junto. Para guardar um laudo, compartilhe o PDF.',
  },
  sources: {
    liming: 'Fontes da calagem',
    gypsum: 'Fontes da gessagem',
    tables: 'Fontes das tabelas',
    fertilityClasses: 'Classes de fertilidade',
    resinClasses: 'Classes de pH em CaCl₂ e P resina',
    cropTargets: 'Metas das culturas',
    maxV: 'V máxima de cada cultura',
    notice:
      'Os coeficientes vêm de transcrições dessas obras. A ficha de cada método informa até onde foram conferidos. Cada recomendação é de responsabilidade do técnico que a assina.',
  },
  licences: {
    title: 'Licenças',
    hint: 'Tipografia e bibliotecas de código aberto deste app',
  },
};
