import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../types';

export const onboarding: Translation<typeof english> = {
  step: 'Schritt {{step}} von {{total}}',
  language: {
    title: 'Willkommen bei Nadilo',
    line: 'Ihre Gesundheit in klaren Worten, gespeichert auf Ihrem Telefon. Wählen Sie zuerst Ihre Sprache.',
  },
  disclaimer: {
    title: 'Bevor Sie beginnen',
    line: 'Nadilo hilft beim Beobachten und Nachfragen. Es ersetzt keinen Arztbesuch.',
    accept: 'Verstanden und akzeptiert',
  },
  health: {
    title: 'Ihre Werte lesen',
    line: 'Ihre Werte werden auf diesem Telefon berechnet und nur mit Ihrem eigenen Verlauf verglichen.',
    note: 'Nur Lesezugriff. In Ihre Gesundheitsdaten wird nie geschrieben.',
    steps: {
      name: 'Schritte',
      line: 'Wie viel Sie sich bewegt haben',
    },
    sleepMin: {
      name: 'Schlaf',
      line: 'Wie lange Sie geschlafen haben',
    },
    restingHr: {
      name: 'Ruhepuls',
      line: 'Ihr Herzschlag in Ruhe',
    },
    hrv: {
      name: 'HRV',
      line: 'Ein Hinweis auf Ihre Erholung',
    },
    glucose: {
      name: 'Glukose',
      line: 'Nur wenn Sie sie messen',
    },
    cycleDay: {
      name: 'Zyklus',
      line: 'Kontext für den Überblick am Morgen',
    },
  },
  ai: {
    title: 'Ihre KI verbinden',
    line: 'Mit einem Schlüssel Ihres eigenen KI-Kontos beantwortet Nadilo Fragen und erklärt Ergebnisse. Sie sehen vorher, was gesendet wird.',
    skip: 'Vorerst überspringen',
    note: 'Überblick, Laborwerte und Infoblätter funktionieren auch ohne KI.',
  },
};
