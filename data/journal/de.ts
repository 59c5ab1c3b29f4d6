export const de = {
  tags: {
    feelingWell:
      'fühle mich gut, fühle mich super, geht es gut, gut gefühlt, fit, ausgeruht, ausgeschlafen, erholt, entspannt, gute Laune, gut gelaunt, glücklich, voller Energie',
    tired: '*müde, muede, Müdigkeit, erschöpf*, schlapp, kaputt, ausgelaugt, keine Energie',
    poorSleep:
      'schlaflos*, Schlafstörung*, schlecht geschlafen, kaum geschlafen, wenig geschlafen, unruhig geschlafen, nicht ~ geschlafen, nicht ~ schlafen, nicht einschlafen, schlechte Nacht, unruhige Nacht, kurze Nacht, oft aufgewacht, wach gelegen',
    stress: '*stress*, überfordert, angespannt, unter Druck',
    anxiety: 'Angst*, Ängste, nervös, besorgt, Sorgen, Panik*',
    lowMood: 'traurig, deprimiert, depressiv, niedergeschlagen, schlechte Laune, gereizt, geweint',
    headache: '*Kopfschmerz*, Kopfweh, Migräne*, Kopf tut ~ weh',
    pain: '*schmerz, *schmerzen, schmerzt, tut ~ weh, Muskelkater, *krampf, *krämpfe',
    nausea: 'übel, Übelkeit, erbrochen, Erbrechen, mir ist schlecht, mir war schlecht',
    digestion:
      'Blähung*, aufgebläht, Durchfall, Verstopfung, Sodbrennen, Bauchschmerz*, Bauchweh, Magenschmerz*',
    dizziness: '*schwindel*, schwindlig, benommen',
    cold: 'erkält*, Grippe, Corona, Husten, Schnupfen, Halsschmerz*, Halsweh',
    fever: 'Fieber, fiebrig, Schüttelfrost',
    allergy: '*allergi*, Heuschnupfen',
    palpitations: 'Herzrasen, Herzklopfen, Herzstolpern',
    breathless: 'Atemnot, Luftnot, kurzatmig*, außer Atem, keine Luft',
    exercise:
      'Sport, *training, trainiert, Fitness*, joggen, gejoggt, gelaufen, schwimmen, geschwommen, Yoga, Radtour, Rad gefahren, Wanderung, gewandert',
    alcohol: 'Alkohol, Wein, Rotwein, Weißwein, Glühwein, Bier, Biere, Sekt, Cocktail*, verkatert',
    caffeine: 'Kaffee*, Koffein, Espresso',
    lateMeal: 'spät ~ gegessen, spätes Abendessen, spätes Essen',
    travel: 'Reise*, Dienstreise, gereist, Flug, geflogen, Jetlag',
  },
  denyNext: 'kein*, nicht, nie, ohne, weder',
  denyPrevious: 'weg, vorbei, verschwunden, nicht, nicht mehr, keine, verzichtet',
  or: 'oder',
  breaks:
    'aber, und, sondern, doch, weil, denn, nur, außer, dafür, dann, nach, mit, wegen, trotzdem',
  ignore:
    'nicht nur, nicht besser, nicht weg, nicht los, nicht auf, nicht nach, kein Wunder, stressfrei*, gut gelaufen, schlecht gelaufen',
  common:
    'ich, und, der, die, das, heute, habe, hatte, bin, war, ist, mit, nicht, keine, sehr, aber, nach, mir',
};
