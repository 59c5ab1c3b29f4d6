import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../types';

export const onboarding: Translation<typeof english> = {
  step: 'Étape {{step}} sur {{total}}',
  language: {
    title: 'Bienvenue sur Nadilo',
    line: 'Votre santé en mots simples, conservée sur votre téléphone. Choisissez d’abord votre langue.',
  },
  disclaimer: {
    title: 'Avant de commencer',
    line: 'Nadilo vous aide à observer et à poser des questions. Il ne remplace pas votre médecin.',
    accept: 'Je comprends et j’accepte',
  },
  health: {
    title: 'Lire vos données de santé',
    line: 'Vos chiffres sont calculés sur ce téléphone et comparés uniquement à votre propre historique.',
    note: 'Lecture seule. Rien n’est jamais écrit dans vos données de santé.',
    steps: {
      name: 'Pas',
      line: 'Votre activité',
    },
    sleepMin: {
      name: 'Sommeil',
      line: 'La durée de vos nuits',
    },
    restingHr: {
      name: 'Pouls au repos',
      line: 'Votre rythme cardiaque au calme',
    },
    hrv: {
      name: 'VFC',
      line: 'Un indice de votre récupération',
    },
    glucose: {
      name: 'Glycémie',
      line: 'Seulement si vous la suivez',
    },
    cycleDay: {
      name: 'Cycle',
      line: 'Un repère pour le point du matin',
    },
  },
  ai: {
    title: 'Connecter votre IA',
    line: 'Avec une clé de votre propre compte d’IA, Nadilo peut répondre à vos questions et expliquer vos résultats. Vous voyez d’abord ce qui est envoyé.',
    skip: 'Plus tard',
    note: 'Les points, les analyses et les fiches fonctionnent sans IA.',
  },
};
