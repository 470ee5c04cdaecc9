import { type CallAdvice, formatPhone } from '../domain/call-advice.ts';
import type { Language } from '../domain/language.ts';
import { type Block, figure } from './mail-layout.ts';

const en = {
  maritime: 'Call maritime emergency',
  centre: 'Call the rescue centre',
  general: 'Call the general emergency number',
  suggested: (centre: string): string => `Suggested for that area: ${centre}.`,
  onlyIn: (country: string): string => `This number is for calls within ${country}.`,
  fromAbroad: (phone: string): string => `From elsewhere: ${phone}.`,
};

const WORDS: Record<Language, typeof en> = {
  en,
  es: {
    maritime: 'Llama a emergencias marítimas',
    centre: 'Llama al centro de salvamento',
    general: 'Llama al número general de emergencias',
    suggested: (centre) => `Sugerido para esa zona: ${centre}.`,
    onlyIn: (country) => `Este número es para llamar desde ${country}.`,
    fromAbroad: (phone) => `Desde otro país: ${phone}.`,
  },
  pt: {
    maritime: 'Ligue para a emergência marítima',
    centre: 'Ligue para o centro de salvamento',
    general: 'Ligue para o número geral de emergência',
    suggested: (centre) => `Sugerido para essa zona: ${centre}.`,
    onlyIn: (country) => `Este número é para chamadas dentro do país (${country}).`,
    fromAbroad: (phone) => `De outro país: ${phone}.`,
  },
};

/** Whom to call, for a reader who may be in another country than the boat, where a short number means something else. */
export function callBlock({ number, kind, centre, inRegion }: CallAdvice, language: Language): Block {
  const words = WORDS[language];
  const notes = centre ? [words.suggested(centre.name)] : [];
  if (centre && inRegion && !number.startsWith('+')) {
    const country = new Intl.DisplayNames(language, { type: 'region' }).of(centre.country);
    notes.push(words.onlyIn(country ?? centre.country));
    if (centre.phone) notes.push(words.fromAbroad(formatPhone(centre.phone)));
  }
  return figure(words[kind], formatPhone(number), { caption: notes.join(' '), url: `tel:${number}` });
}
