/** Given names that the packages are short of: pet forms, older generations and many migrants'. */
import type { Vocabulary } from './vocabulary';

export const MORE_GIVEN_NAMES: Vocabulary = {
  es: `adoración águeda ainara ainhoa aitana aitor almudena amaia amparo ángeles angustias
    antonia anunciación araceli arancha arantxa aránzazu arnau ascensión asier asunción aurora
    azucena begoña belén benita beto blanca candela candelaria carlota carme catalina celia charo
    chelo chema chucho chus chuy citlali concha conchi consolación consuelo cuca dolores edurne
    elvira emilia encarna encarnación esperanza estefanía estíbaliz estrella eugenia eulalia
    felisa fermina francisca fuensanta garbiñe gema goyo gregoria guadalupe herminia idoia iñaki
    inma inmaculada iratxe itzel itziar jacinta jimena josefa josefina josema josemi juana juanjo
    juanma juanra kike laia lalo leire leonor lidia loli lorena lourdes lucho lupita luz macarena
    maite mamen manoli manolo manu manuela maribel mariluz marisa marisol maruja mercedes merche
    milagros mireia montse montserrat nacho naiara nando natividad nekane nerea neus nieves noelia
    nuria olalla paco paloma pancho paqui paquita pepa pepe pepito piedad pilar pili presentación
    puri purificación quique rafa rafaela ramona raquel reme rocío rosario sabela sagrario santi
    socorro soledad soraya teodora tere tomasa toñi toño trini txema unai uxía vanesa vicenta
    virtudes visitación xavi ximena xiomara xóchitl yadira yaiza yaretzi yesenia yoli yuliana
    zaida`,
  de: `adelheid almut alois anke annegret anneliese annemarie antje bärbel bernd berthold birte
    bodo brunhilde burkhard christel dagmar detlef dieter dietmar dörte eberhard eckhard edeltraud
    edeltraut egon ekkehard elfriede elke elsbeth erna erwin ewald frauke friedhelm gabi gerd
    gerda gerhard gerlinde gertrud gesa gisbert gisela gottfried gudrun gundula günter günther
    hanne hannelore hansjörg hartmut hedwig heidemarie heidrun heike heiko heiner heinz helga
    helge helmut herbert herta hildegard hiltrud holger horst ilse imke inge ingeborg irmgard
    irmtraud jannik jochen jörg jürgen jutta karlheinz käthe kunigunde lene lieselotte lothar
    maike malte manfred margot margret marlies mechthild meike norbert ortrud ottmar rainer
    reinhard reinhold renate resi rolf rosemarie roswitha rüdiger sepp siegfried sieglinde sigrid
    silke steffi torben traudl traute trude udo uli ulla ulrike uschi ute uwe volker waltraud
    waltraut werner wiebke wilfried wiltrud winfried wolfgang`,
  en: `aisling alasdair alfie aoife arlo bethan bronagh bronwen callum caoimhe carys catriona
    cerys ciara ciaran clodagh cillian dafydd darragh declan deandre deshawn eilidh eoin euan
    fergus fionnuala freya gareth grainne hamish huw imogen isla jalen jaxon jayden kaitlyn kayden
    keisha kieran lachlan lakeisha latoya maeve mairead maisie mhairi morag nevaeh niall niamh
    oisin orla padraig rhiannon rhys roisin saoirse shanice sian sinead siobhan tamika tamsin
    tyrell`,
  fr: `anaïs aurélien baptiste capucine corentin elouan enzo erwan gaëlle gwenaël gwenaëlle kylian
    léo lilou loïc maël maëlle mathéo mathis maxence maylis nolwenn océane ophélie ronan soizic
    solenn timéo titouan yanis yann yannick`,
  any: `abdallah abdelkader abdullah adel adnan ahmet aïcha amadou amina aminata amira anas ayşe
    aziz bilal burak chaïma djamel driss dmitri elif emine emre esra fadila fatiha fatma fatou
    fatoumata fayçal galina habib hafsa hakan hakim halima hamza hanane hassan hatice hicham houda
    hüseyin ibrahim ibrahima ilyas irina ismail jamal jamila kamel kemal khadija khaled khalid
    latifa leyla ludmila mahmoud malika mamadou mariam maryam mehdi mehmet meryem mourad moussa
    murat mustafa nabil naïma nasser nawal nour oksana oleg omar osman oumar ousmane rachid
    rachida said samia samir samira selim sergei serkan sofiane souad tariq tatjana walid yasmina
    yassine youssef yuri zahra zeynep zohra`,
};
