export const en = {
  tags: {
    feelingWell:
      'feel* good, feel* great, feel* well, felt good, felt great, felt well, feel* really good, felt really good, energetic, energised, energized, rested, refreshed, happy, relaxed, calm, good mood, great mood, full of energy',
    tired:
      'tired*, exhaust*, fatigue*, sleepy, drowsy, drained, worn out, wiped out, sluggish, groggy, no energy, low energy, low on energy',
    poorSleep:
      "insomnia, sleepless, slept ~ badly, slept ~ poorly, slept ~ terribly, bad sleep, poor sleep, no sleep, little sleep, bad night, rough night, restless night, barely slept, hardly slept, couldn't sleep, could not sleep, can't sleep, cannot sleep, didn't sleep, did not sleep, not sleeping, couldn't fall asleep, trouble sleeping, kept waking, woke up ~ times, lay awake, up all night",
    stress: 'stress*, overwhelm*, tense, under pressure, burnout, burnt out, burned out, deadline*',
    anxiety: 'anxious, anxiety, worried, worrying, nervous, panic*, on edge',
    lowMood:
      'sad, depress*, low mood, bad mood, feel* down, feel* low, felt down, felt low, miserable, unhappy, irritable, tearful, cried',
    headache: 'headache*, head ache*, migraine*, head hurt*, head ~ pounding, head pain',
    pain: 'pain, pains, painful, ache, aches, aching, achy, backache, toothache, hurt, hurts, hurting, sore, cramp*',
    nausea: 'nause*, queasy, vomit*, threw up, throwing up',
    digestion:
      'bloat*, diarrh*, constipat*, heartburn, indigestion, reflux, upset stomach, stomach ache*, stomachache*, stomach pain*, stomach hurt*, stomach cramp*',
    dizziness: 'dizzy, dizziness, lightheaded*, light headed, vertigo, fainted',
    cold: 'a cold, my cold, head cold, bad cold, flu, covid, cough*, sore throat, runny nose, blocked nose, stuffy nose, congest*',
    fever: 'fever*, high temperature, chills',
    allergy: 'allerg*, hay fever, hayfever, hives',
    palpitations: 'palpitation*, heart ~ racing, racing heart, heart ~ pounding, skipped beat*',
    breathless:
      "breathless*, short of breath, shortness of breath, out of breath, wheez*, couldn't breathe, can't breathe",
    exercise:
      'workout*, worked out, work out, exercis*, gym, a run, long run, morning run, evening run, easy run, went running, ran, jog*, swim*, swam, yoga, cycling, bike ride, hike*, hiking, long walk, weights, tennis, pilates',
    alcohol: 'alcohol, wine, beer*, cocktail*, whisk*y, vodka, gin, hangover, hungover, few drinks',
    caffeine: 'coffee*, caffeine, espresso*, latte*, cappuccino*, energy drink*',
    lateMeal: 'late dinner, late meal, ate ~ late, eating late, late night snack*, midnight snack*',
    travel: 'travel*, flight*, flew, jet lag*, jetlag*, road trip, work trip, business trip',
  },
  denyNext:
    "no, not, never, without, neither, zero, free of, skipped, avoided, didn't, don't, doesn't, wasn't, isn't, haven't, hasn't, hadn't, couldn't, can't, cannot",
  denyPrevious: 'free, gone, went away, cleared, stopped, none',
  or: 'or, nor',
  breaks:
    'but, and, though, although, however, because, so, just, only, except, then, since, after, with, due to',
  ignore:
    "not only, no better, no wonder, no idea, not sure, not gone, hasn't gone, hasn't stopped, can't stop, couldn't stop, can't shake, never been so, never felt so, a cold shower, a cold day, a cold morning, a cold night, a cold drink, ran out, ran into, ran late, ran errands, flu shot, flu jab, flight* of stairs",
  common:
    'the, and, i, my, was, is, had, have, today, with, of, to, it, this, but, after, all, felt, feel, feeling, very',
};
