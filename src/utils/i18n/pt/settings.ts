import type { settings as en } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof en> = {
  technician: {
    title: 'Responsável técnico',
    add: 'Informe seus dados',
    addHint: 'Nome, registro e assinatura',
    noRegistration: 'Sem registro profissional',
    intro: 'Todo laudo novo começa com estes dados. Os laudos já emitidos não mudam.',
    name: 'Nome',
    nameRequired: 'Informe o nome de quem assina.',
    samePerson: 'É a mesma pessoa',
    samePersonDescription: 'Manter o registro e a assinatura de {{name}}.',
    registration: 'Registro profissional',
    registrationHint: 'CREA ou CFTA, como deve sair no laudo.',
    savedSignature: 'Assinatura salva',
    signatureHint: 'Opcional. Usada só nos laudos com este nome.',
  },
  units: {
    section: 'Unidades',
    title: 'Unidades padrão',
    intro: 'As amostras novas começam com estas unidades. As já salvas mantêm as suas.',
    presetSection: 'Unidades do seu laboratório',
    presetDescription: 'K em {{K}}, matéria orgânica em {{organicMatter}}, argila em {{clayPct}}',
    attributeSection: 'Unidade de cada atributo',
    custom: '{{unit}}, com ajustes seus',
    fixedUnits: 'O P é sempre em mg/dm³, e o P remanescente, em mg/L.',
  },
  converterHint: 'cmolc, mmolc, mg, % e g/kg',
  language: {
    title: 'Idioma',
    system: 'Igual ao do celular',
    hint: 'Os laudos novos também saem neste idioma.',
  },
  saveErrorMessage: 'O ajuste não foi alterado. Libere espaço no celular e tente de novo.',
  aboutHint: 'Privacidade, fontes e licenças',
};
