export const es = {
  tags: {
    feelingWell:
      'me siento bien, me siento muy bien, me siento genial, me sentí bien, me encuentro bien, con energía, descansad*, relajad*, buen humor, feliz, content*, tranquil*',
    tired: 'cansad*, cansancio, agotad*, agotamiento, fatiga*, sin energía, mucho sueño',
    poorSleep:
      'insomnio, dormí ~ mal, dormido ~ mal, dormí ~ poco, dormido ~ poco, dormí fatal, dormido fatal, duermo mal, no dormí, no he dormido, no ~ dormir, sin dormir, mala noche, desvel*, desperté ~ veces',
    stress: 'estrés, estresad*, estresante, agobi*, tenso, tensa',
    anxiety: 'ansiedad, ansios*, nervios*, preocupad*, angustia*, pánico',
    lowMood: 'triste*, deprimid*, desanimad*, bajón, mal humor, irritable, lloré',
    headache:
      'dolor* ~ de cabeza, duele ~ la cabeza, dolía ~ la cabeza, dolió ~ la cabeza, migraña*, jaqueca*, cefalea*',
    pain: 'dolor*, duele*, dolía*, adolorid*, agujetas, calambre*',
    nausea: 'náusea*, vómit*',
    digestion:
      'diarrea, estreñi*, acidez, reflujo, indigestión, gases, dolor de estómago, dolor de barriga, dolor de tripa, duele el estómago',
    dizziness: 'mareo*, maread*, vértigo*',
    cold: 'resfri*, catarro, gripe, gripa, covid, tos, dolor de garganta, duele la garganta, congesti*, mocos',
    fever: 'fiebre, calentura, escalofríos',
    allergy: 'alergi*, urticaria',
    palpitations: 'palpitaci*, taquicardia*, corazón acelerado',
    breathless: 'falta de aire, falta* el aire, sin aliento, cuesta respirar',
    exercise:
      'ejercicio, entren*, gimnasio, deporte, correr, corrí, nadar, natación, yoga, bici, bicicleta, senderismo, caminata, pesas',
    alcohol:
      'alcohol, de vino, vino tinto, bebí vino, tomé vino, vinos, cerveza*, copas, tequila, resaca',
    caffeine: 'café, cafés, cafeína',
    lateMeal: 'cené ~ tarde, cenado ~ tarde, cenamos ~ tarde, cena tardía',
    travel: 'viaj*, vuelo*, avión, jet lag',
  },
  denyNext: 'no, sin, ni, nunca, ningún, ninguna, nada de, tampoco',
  denyPrevious: 'desapareci*, se fue, se me pasó, se me quitó, se me ha pasado',
  or: 'o, ni',
  breaks: 'pero, y, aunque, porque, solo, salvo, sino, luego, después, con, por, sin embargo',
  ignore: 'no solo, no paro de, no dejo de, no se me pasó, no se me quit*, no se fue, sin parar',
  common: 'el, los, y, hoy, tengo, tuve, estoy, con, muy, pero, por, del, una, mucho, día, anoche',
};
