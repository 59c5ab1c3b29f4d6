export const fr = {
  tags: {
    feelingWell:
      'en forme, en pleine forme, me sens bien, reposé*, détendu*, bonne humeur, heureu*, plein* d’énergie, serein*',
    tired: 'fatigu*, épuis*, crevé*, somnol*, pas d’énergie, sans énergie, à plat',
    poorSleep:
      'insomnie*, mal dormi, peu dormi, pas ~ dormi, dors mal, mauvaise nuit, nuit blanche, nuit agitée, nuit courte, pas ~ dormir, mal à dormir, mal à m’endormir, réveillé* ~ fois',
    stress: 'stress*, débordé*, tendu, tendue, sous pression, surmen*',
    anxiety: 'anxi*, angoiss*, inquiet*, inquiétude*, nerveu*, panique',
    lowMood:
      'triste*, déprim*, cafard, moral ~ bas, pas le moral, mauvaise humeur, irritable, pleuré',
    headache:
      'mal à la tête, mal de tête, maux de tête, mal au crâne, mal de crâne, migraine*, céphalée*',
    pain: 'douleur*, douloureu*, mal au, mal aux, mal à la, mal à l’épaule, mal de dos, courbature*, crampe*',
    nausea: 'nausée*, nauséeu*, vomi*, mal au cœur, mal au coeur',
    digestion:
      'ballonn*, diarrhée*, constip*, mal au ventre, mal de ventre, maux de ventre, mal à l’estomac, brûlure* d’estomac, reflux, indigestion',
    dizziness: 'vertige*, étourdi*, tête qui tourn*',
    cold: 'rhume, enrhumé*, gripp*, covid, toux, touss*, mal à la gorge, mal de gorge, nez bouché, nez qui coule, angine',
    fever: 'fièvre, fiévreu*, frissons',
    allergy: 'allergi*, rhume des foins, urticaire',
    palpitations: 'palpitation*, tachycardie, cœur ~ emball*, coeur ~ emball*',
    breathless: 'essouffl*, souffle court, mal à respirer',
    exercise:
      'sport, entraînement*, musculation, couru, course à pied, footing, jogging, natation, nagé, yoga, vélo, randonnée*, longue marche',
    alcohol: 'alcool, vin, bière*, cocktail*, champagne, apéro, gueule de bois',
    caffeine: 'café, cafés, caféine, expresso*',
    lateMeal: 'dîné ~ tard, mangé ~ tard, dîner tardif, repas tardif',
    travel: 'voyag*, avion, décalage horaire, déplacement',
  },
  denyNext: 'pas, sans, aucun, aucune, jamais, ni, n’ai plus, ne suis plus, plus mal',
  denyPrevious: 'disparu*, est passé*, est parti*, aucune',
  or: 'ou, ni',
  breaks:
    'mais, et, car, donc, juste, seulement, sauf, puis, après, avec, à cause, parce, par contre',
  ignore: 'pas mal de, pas seulement, sans doute, sans cesse, arrête pas',
  common:
    'je, j, ai, le, les, et, du, des, au, pas, suis, une, avec, hui, très, mais, ce, mon, mangé',
};
