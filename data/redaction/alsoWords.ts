import type { Vocabulary } from './vocabulary';

/** Names that are ordinary words as well, where word frequencies alone do not show it. */
export const ALSO_WORDS: Vocabulary = {
  en: `autumn binder bill bob brandy camel carol cherry chuck colon daisy dawn dolly drew fern
    frank gene ginger grace grant hazel holly iris ivy jack jasmine joy kale kin lance lily lolly
    lorry mark misty nick olive pat patty pearl penny ray rob ruby ruddy sage sandy serenity
    sherry stormy sue summer telly violet wan woody sunny rusty dusty`,
  fr: `aminé amande aurore brune carie cerise conception cristal fontaine grâce harmonie maxi
    mélodie nickel pépin pierre prudence renard robinet selle urbain violette`,
  de: `busch ernst gärtner hahn halle harmonie helm hirsch kater keller kern kiefer lippe melodie
    minor nagel pfingsten rosen sonnabend speck vita waage wiese`,
  es: `albino alivia amargo angustias arroyo barrera benigna benigno brisa cálida calvo
    concepción concha constancia cordero correa costa cruz delgado fina flora franca franco lima
    lino marino máxima máximo modesta modesto mora moreno nata oliva palma pardo pilar pino
    primitiva primitivo quinta sana severa severo suma urbano válida violeta`,
};
