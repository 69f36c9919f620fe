import type { Translation } from '../translation';

export const emergency: Translation['emergency'] = {
  title: 'Noodgeval',
  callHint: '112 is gratis, dag en nacht, en werkt zonder mobiele data.',
  firstAid: 'Eerste hulp',
  firstAidHint: 'Wat u doet tot er hulp is',
  position: {
    title: 'Uw positie',
    latitude: 'Breedtegraad',
    longitude: 'Lengtegraad',
    municipality: 'Gemeente',
    municipalityUnknown: 'Onbekend. Geef de centralist de coördinaten.',
    accuracy: 'Op {{distance}} nauwkeurig',
    measuredNow: 'Zojuist',
    stale:
      'Deze positie is niet actueel. Hebt u zich sindsdien verplaatst, zeg dat dan tegen de centralist.',
    approximate:
      'Deze positie is slechts bij benadering. Zeg dat tegen de centralist en beschrijf wat u om u heen ziet.',
    update: 'Positie bijwerken',
    locating: 'Uw positie wordt gezocht…',
    noFix: 'Uw positie is niet gevonden',
    notPermitted: 'Farol heeft geen toegang tot uw locatie',
    describeInstead:
      'Noem de centralist de straat of weg en elk herkenningspunt dat u ziet.',
    show: 'Mijn positie tonen',
  },
  share: {
    position: 'Mijn positie delen',
    safe: 'Ik ben veilig',
    hint: 'U kiest wie het bericht krijgt. Het gaat niet naar 112.',
    safeMessage: 'Ik ben veilig ({{time}}).',
    positionHeading: 'Mijn positie ({{time}}):',
  },
  operator: {
    title: 'Wat de centralist vraagt',
    location: 'Waar bent u precies? Noem herkenningspunten.',
    phoneNumber: 'Vanaf welk nummer belt u?',
    event: 'Wat is er gebeurd?',
    casualties:
      'Hoeveel mensen hebben hulp nodig? Noem geslacht en geschatte leeftijd.',
    symptoms: 'Welke klachten hebben ze en wat ziet u?',
    dangers: 'Is er nog ander gevaar, zoals gas of brand?',
    stayOnLine:
      'Hang pas op als dat wordt gezegd. Belde u per ongeluk, blijf dan aan de lijn en zeg dat.',
  },
  phrases: {
    title: 'Zeg het in het Portugees',
    hint: 'De centralist spreekt misschien uw taal niet. Tik op een zin om hem te horen. Zeg hem na of laat hem aan iemand in de buurt zien.',
    position: 'Mijn coördinaten, cijfer voor cijfer',
  },
  lines: {
    title: 'Andere nummers',
    purpose: {
      health: 'Medisch advies, als het geen noodgeval is',
      poison: 'Gifcentrum',
      social: 'Sociale nood: dakloosheid, huiselijk geweld, kinderen in gevaar',
      burningPermit: 'Aanvragen en vragen over stoken',
    },
    unconfirmed: 'Deze lijn is mogelijk niet meer in gebruik.',
    englishOption: 'Kies 9 voor Engels.',
    footnote:
      'Krijgt u geen verbinding, gebruik dan een Portugese telefoon. Bel bij nood 112.',
  },
  deaf: {
    title: 'Doof of slechthorend? Gebruik MAI112',
    message:
      'Deze gratis officiële app bereikt 112 via tekst, of via video in Portugese Gebarentaal. Er is internet nodig.',
  },
};
