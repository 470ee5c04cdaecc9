import { z } from 'zod';

import type { Language } from '../domain/language.ts';
import { appLink } from '../http/settings.ts';
import { button, layOutMail, paragraph } from './mail-layout.ts';
import type { Composer } from './notice.ts';

const en = {
  subject: (name: string): string => `${name} added you as an emergency contact`,
  meaning: (who: string): string =>
    `${who} uses Vigiamar at sea. You will be told if they send an SOS, or if a trip that they share with you stops reporting.`,
  signUp:
    'Until you have an account, these alerts come only by email. Create one with this address to get an alarm on your phone and see their position.',
  leave:
    'If you do not know this person, or do not want to be their contact, you can leave in the app, under Settings.',
  create: 'Create an account',
  open: 'Open Vigiamar',
};

const WORDS: Record<Language, typeof en> = {
  en,
  es: {
    subject: (name) => `${name} te ha añadido como contacto de emergencia`,
    meaning: (who) =>
      `${who} usa Vigiamar en la mar. Te avisaremos si envía un SOS, o si una travesía que comparte contigo deja de dar señal.`,
    signUp:
      'Mientras no tengas cuenta, las alertas solo llegan por correo. Crea una con esta dirección para recibir una alarma en el teléfono y ver su posición.',
    leave:
      'Si no conoces a esta persona, o no quieres ser su contacto, puedes dejar de serlo en los Ajustes de la app.',
    create: 'Crear una cuenta',
    open: 'Abrir Vigiamar',
  },
  pt: {
    subject: (name) => `Passou a ser contacto de emergência de ${name}`,
    meaning: (who) =>
      `${who} usa a Vigiamar no mar. Vamos avisar se essa pessoa enviar um SOS, ou se uma viagem partilhada consigo deixar de dar sinal.`,
    signUp:
      'Enquanto não tiver conta, os alertas só chegam por email. Crie uma com este endereço para receber um alarme no telemóvel e ver a posição.',
    leave:
      'Se não conhece esta pessoa, ou não quer ser seu contacto, pode deixar de o ser nas Definições da app.',
    create: 'Criar uma conta',
    open: 'Abrir a Vigiamar',
  },
};

const factsSchema = z.object({ name: z.string(), email: z.string() });

export const invitationComposer: Composer = {
  mail({ facts, recipient: { language, user_id } }) {
    const { name, email } = factsSchema.parse(facts);
    const words = WORDS[language];
    return layOutMail({
      language,
      tone: 'plain',
      subject: words.subject(name),
      blocks: [
        paragraph(words.meaning(`${name} (${email})`)),
        !user_id && paragraph(words.signUp),
        button(user_id ? words.open : words.create, appLink('/')),
        paragraph(words.leave),
      ],
    });
  },
};
