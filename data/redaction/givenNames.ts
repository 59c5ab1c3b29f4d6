/** The packages have few Spanish women's names, and few German names of the older generations. */
import type { Vocabulary } from './vocabulary';

export const MORE_GIVEN_NAMES: Vocabulary = {
  es: `adoración águeda ainara ainhoa aitana almudena amaia amparo angustias anunciación arancha arantxa
    aránzazu ascensión asunción azucena begoña belén candela candelaria carme charo chelo concha conchi
    edurne encarna encarnación estíbaliz eulalia fuensanta garbiñe gema idoia inma inmaculada iratxe
    itziar laia leire lupita macarena maite manoli mariluz maruja mireia montse naiara nekane nerea
    neus nieves noelia nuria paqui pepa pili presentación puri purificación reme rocío sagrario
    soraya trini uxía vicenta visitación ximena xiomara yaiza yesenia zaida`,
  de: `adelheid annegret anneliese annemarie bärbel brunhilde christel dagmar dörte edeltraud elfriede
    elke erna frauke gerlinde gertrud gisela gudrun hannelore hedwig heidemarie heidrun heike helga
    herta hildegard ilse ingeborg irmgard jutta lieselotte margot margret marlies mechthild ortrud
    renate rosemarie roswitha sieglinde sigrid silke traudl ulrike ute wiebke alois bernd bodo detlef
    dieter dietmar eberhard eckhard egon erwin ewald friedhelm gerd gerhard gottfried günter günther
    hartmut heinz helmut herbert holger horst jochen jörg jürgen karlheinz lothar manfred norbert
    rainer reinhard rolf rüdiger siegfried udo uwe volker werner wilfried winfried wolfgang`,
};
