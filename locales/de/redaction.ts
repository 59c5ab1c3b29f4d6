import type { redaction as english } from '../en/redaction';
import type { Translation } from '../types';

export const redaction: Translation<typeof english> = {
  title: 'Vor dem Senden prüfen',
  youWrote: 'Ihr Text',
  willBeSent: 'Wird gesendet',
  willBeSentFor: 'Wird gesendet: {{label}}',
  summaries: 'Zusammenfassungen',
  summariesHint: 'Sie werden mitgesendet. Zum Weglassen antippen.',
  warning:
    'Die Automatik kann etwas übersehen. Lesen Sie alles durch und tippen Sie auf ein Wort, um es aus- oder einzublenden.',
  goesTo: 'Geht über Ihr eigenes Konto an {{provider}}.',
  checking: 'Persönliche Angaben werden gesucht',
  hidMore:
    'Ihre Änderung enthielt persönliche Angaben, die nun ausgeblendet sind. Bitte prüfen Sie noch einmal.',
  tooLong:
    'Der Text ist zu lang für die Prüfung. Senden Sie höchstens {{limit}} Zeichen auf einmal.',
  send: 'Senden',
  sendWhenOnline: 'Senden, sobald online',
  hide: '{{words}} ausblenden',
  restore: '{{words}} einblenden',
  part: 'Teil {{part}} von {{total}}',
  previousPart: 'Vorheriger Teil',
  nextPart: 'Nächster Teil',
  placeholder: {
    name: 'NAME',
    date: 'DATUM',
    birthDate: 'GEBURTSDATUM',
    email: 'E-MAIL',
    link: 'LINK',
    phone: 'TELEFON',
    id: 'KENNUNG',
    address: 'ADRESSE',
    place: 'ORT',
    word: 'AUSGEBLENDET',
  },
  offset: {
    days: {
      now: 'heute',
      past_one: 'vor {{count}} Tag',
      past_other: 'vor {{count}} Tagen',
      ahead_one: 'in {{count}} Tag',
      ahead_other: 'in {{count}} Tagen',
    },
    months: {
      now: 'diesen Monat',
      past_one: 'vor {{count}} Monat',
      past_other: 'vor {{count}} Monaten',
      ahead_one: 'in {{count}} Monat',
      ahead_other: 'in {{count}} Monaten',
    },
  },
  words: {
    title: 'Diese Wörter immer ausblenden',
    none: 'Noch keine',
    count_one: '{{count}} Wort',
    count_other: '{{count}} Wörter',
    explanation:
      'Tragen Sie Ihren Namen, Wohnort oder Arbeitgeber ein. Die Wörter werden in jedem Text ausgeblendet, bevor er an die KI geht. Die Liste bleibt auf diesem Telefon.',
    field: 'Wort oder Wortgruppe',
    hint: 'Trennen Sie mehrere durch Kommas.',
    tooMany: 'Die Liste fasst bis zu {{limit}} Wörter. Entfernen Sie zuerst einige.',
    remove: '{{word}} entfernen',
  },
};
