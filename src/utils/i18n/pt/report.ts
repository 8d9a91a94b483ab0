import type { report as en } from '../en/report';
import type { Translation } from '../translation';

const FURROW_UNITS =
  'L e Prof são as medidas do sulco em dm, a camada está em cm e n é o comprimento em m.';

export const report: Translation<typeof en> = {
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
    title: 'Laudo',
    saved: { liming: 'Recomendação de calagem salva', gypsum: 'Recomendação de gessagem salva' },
    customerSection: 'Cliente e amostra',
    label: {
      customerName: 'Cliente',
      sampleLabel: 'Identificação da amostra',
      technicianName: 'Nome do responsável',
      technicianReg: 'Registro profissional',
    },
    required: {
      customerName: 'Informe o nome do cliente.',
      technicianName: 'Informe o nome do responsável técnico.',
    },
    registrationPlaceholder: 'CREA ou CFTA',
    signatureHint: {
      optional: 'Opcional. Sem ela, o PDF traz uma linha em branco para assinar à mão.',
      saved: 'Esta é a assinatura salva em Ajustes. Limpe-a para desenhar outra.',
      otherName: 'A assinatura salva em Ajustes só é usada com o nome salvo.',
    },
    keepTechnician: 'Guardar em Ajustes',
    keepTechnicianDescription: 'Preenche nome, registro e assinatura da próxima vez.',
    generate: 'Gerar PDF',
    generating: 'Gerando PDF…',
  },
  pdfError: {
    title: 'Não foi possível gerar o PDF',
    message: 'Nada se perdeu. Tente de novo e, se continuar falhando, libere espaço no celular.',
  },
  preview: {
    title: 'Prévia do laudo',
    savedOn: 'PDF salvo em {{date}}',
    share: 'Compartilhar',
    openSample: 'Ver amostra',
    shareError: {
      title: 'Não foi possível compartilhar',
      message: 'O laudo continua salvo. Tente de novo e, se continuar falhando, libere espaço.',
    },
  },
  recommendation: {
    title: 'Recomendação',
    earlierValues:
      'A amostra foi editada depois desta recomendação, que mantém os valores usados no cálculo.',
    reports: 'Laudos',
    noReports: 'Nenhum PDF ainda. Toque em Novo laudo para assinar e enviar.',
    parameters: 'Método e metas',
    newReport: 'Novo laudo',
  },
  outcome: {
    title: {
      liming: 'Recomendação de calagem',
      gypsum: 'Recomendação de gessagem',
      gypsumEstimate: 'Estimativa de gessagem',
    },
    need: 'Necessidade para {{layer}}',
    needAtPrnt: 'Necessidade para {{layer}}, PRNT {{prnt}}%',
    subsoilNeed: 'Necessidade para 20–40 cm',
    estimate: 'Estimativa pela camada de {{layer}}',
    dose: 'Dose, {{geometry}}',
    total: 'Total para {{extent}}',
    currentV: 'A saturação por bases é de {{currentV}}%.',
    projectedV:
      'Saturação por bases esperada após a calagem: {{projectedV}}% (hoje\u00a0{{currentV}}%).',
    indication: {
      indicated: 'A camada de 20–40 cm atende a pelo menos um critério do método.',
      notIndicated: 'A camada de 20–40 cm não atende a nenhum critério do método.',
      notAssessed:
        'Aplique esta dose somente se uma análise da camada de 20–40 cm atender a pelo menos um critério do método.',
      zeroEstimate:
        'Esta estimativa não descarta a gessagem. Ela é indicada se uma análise da camada de 20–40 cm atender a pelo menos um critério do método.',
    },
  },
  parameter: {
    method: 'Método',
    crop: 'Cultura',
    requiredV: 'V2 desejada',
    caMgSum: 'Ca+Mg desejado (X)',
    maxAlSaturation: 'Saturação máxima por Al (mt)',
    cecShares: 'Metas na CTC',
    limestone: 'Calcário',
    application: 'Aplicação',
  },
  origin: { cropTable: 'da tabela de culturas', technician: 'a critério do responsável técnico' },
  application: { surface: 'Em superfície', incorporated: 'Incorporado até {{depth}} cm' },
  document: {
    issuedOn: 'Emitida em {{date}}',
    customer: 'Cliente',
    sample: 'Amostra',
    location: 'Local',
    sampled: 'Coleta',
    layersWithSubsoil: '{{layer}} e 20–40 cm',
    criteria: { condition: 'Critério', measuredValue: 'Medido', verdict: 'Resultado' },
    warning: 'Atenção:',
    analysis: 'Análise de solo e fertigrama',
    calculation: 'Memória de cálculo',
    layer: {
      topsoil: 'Os valores são os da amostra superficial.',
      subsoil: 'Os valores são os da camada de 20–40 cm.',
    },
    units: {
      soil: 'O cálculo usa cátions em cmolc/dm³, K em mg/dm³ e argila em %.',
      pit: 'C, L e Prof são as medidas da cova em dm, a camada está em cm e n é o número de covas.',
      furrowRect: FURROW_UNITS,
      furrowTri: FURROW_UNITS,
      plant:
        'A copa está em dm², a profundidade Prof em dm e a camada em cm; n é o número de plantas.',
      area: 'A profundidade Prof e a camada estão em cm, a superfície coberta SC em % e a área em ha.',
    },
    sources: 'Fontes',
    continued: 'Memória de cálculo, fontes e assinatura na próxima página',
    calculatedOn: 'Calculado com o Solalvo em {{date}}',
  },
  source: {
    method: 'Método: {{source}}.',
    cropTargets: 'Metas da cultura ({{targets}}): Quadro 8.1 da 5ª Aproximação (CFSEMG, 1999).',
    maxV: 'V máxima: limite de referência de Pauletti & Motta (2019).',
    classes: 'Classes de fertilidade, não específicas da cultura: {{sources}}.',
    evidence: {
      confirmed:
        'O Solalvo obtém tabelas e coeficientes de fontes secundárias; para este método, duas ou mais coincidem.',
      singleSource:
        'O Solalvo obtém tabelas e coeficientes de fontes secundárias; este método depende de uma única.',
    },
  },
};
