import type { FirstAidText } from '../firstAidText';

export const nl: FirstAidText = {
  topics: {
    cpr: {
      title: 'Reanimatie',
      summary: 'Geen reactie en geen normale ademhaling',
      keywords:
        'cpr, reanimeren, ademt niet, niet ademt, ademt niet meer, geen ademhaling, ademstilstand, geen hartslag, geen pols, hartstilstand, in elkaar gezakt, levenloos, gaat dood, bewusteloos, hapt naar lucht, borstcompressies, hartmassage, mond-op-mond, beademen, beademing, defibrillator, aed',
    },
    choking: {
      title: 'Verslikking',
      summary: 'Iets blokkeert de luchtweg',
      keywords:
        'verslikt, verslikken, stikt, stikken, verstikking, krijgt geen lucht, kan niet ademen, kan niet hoesten, eten zit vast, vast in de keel, verkeerde keelgat, voorwerp ingeslikt, speelgoed, munt, graat, loopt blauw aan, heimlich, rugslagen, buikstoten',
    },
    bleeding: {
      title: 'Bloeding',
      summary: 'Ernstige bloeding, snijwonden en bloedneus',
      keywords:
        'bloeding, bloedingen, bloed, bloedt, bloeden, snee, gesneden, snijwond, wond, gewond, verband',
    },
    unconscious: {
      title: 'Bewusteloos, maar ademt',
      summary: 'Geen reactie, maar een normale ademhaling',
      keywords:
        'stabiele zijligging, bewusteloosheid, reageert niet, niet aanspreekbaar, wordt niet wakker, flauwgevallen, flauwvallen, buiten bewustzijn, buiten kennis, in elkaar gezakt, coma, dronken',
    },
    chestPain: {
      title: 'Pijn op de borst',
      summary:
        'Plotselinge pijn op de borst, die kan uitstralen naar arm, rug of kaak',
      keywords:
        'hartaanval, hartinfarct, infarct, hart, angina pectoris, borstpijn, druk op de borst, beklemd, linkerarm, koud zweet, benauwd, kortademig',
    },
    stroke: {
      title: 'Beroerte',
      summary: 'Scheve mond, zwakke arm of moeite met praten',
      keywords:
        'cva, tia, herseninfarct, hersenbloeding, hangende mondhoek, verwarde spraak, dubbele tong, kan niet praten, verlamd, verlamming, lamme arm, krachtverlies, plotselinge hoofdpijn, zichtverlies, evenwicht',
    },
    allergicReaction: {
      title: 'Allergische reactie',
      summary: 'Zwelling, piepende ademhaling of galbulten',
      keywords:
        'allergie, allergisch, pinda, noten, schaaldieren, gezwollen, opgezwollen',
    },
    drowning: {
      title: 'Verdrinking',
      summary: 'Iemand is in nood in het water',
      keywords:
        'verdrinkt, verdrinken, verdronken, drenkeling, zee, zwemmen, zwemmer, strand',
    },
    seizure: {
      title: 'Epileptische aanval',
      summary: 'Een aanval met verstijving of schokken',
      keywords:
        'epilepsie, toeval, insult, stuip, stuipen, stuiptrekkingen, koortsstuip, convulsie, schokt, schuim op de mond',
    },
    hypothermia: {
      title: 'Onderkoeling',
      summary: 'Erg koud, rillend, traag of verward',
      keywords:
        'onderkoeld, hypothermie, kou, ijskoud, bevroren, rilt, rillen, lage temperatuur, sneeuw',
    },
    burns: {
      title: 'Brandwonden',
      summary: 'Door hitte, chemicaliën of elektriciteit',
      keywords: 'brandwond, verbrand, verbranding, gebrand',
    },
    heatIllness: {
      title: 'Hitteberoerte en uitputting',
      summary: 'Onwel door de hitte of na zware inspanning',
      keywords:
        'hitte, hitteletsel, oververhit, oververhitting, te warm, hittegolf, zon, hyperthermie',
    },
    poisoning: {
      title: 'Vergiftiging',
      summary: 'Medicijnen, huishoudmiddelen of planten',
      keywords:
        'gif, vergif, giftig, vergiftigd, bleek, bleekmiddel, chloor, wasmiddel, schoonmaakmiddel, bestrijdingsmiddel, ciav',
    },
    smokeInhalation: {
      title: 'Rook en koolmonoxide',
      summary: 'Na het inademen van rook of gassen',
      keywords: 'ingeademd, inademing',
    },
    fractures: {
      title: 'Botbreuken en hoofdletsel',
      summary: 'Na een val, een klap of een ongeluk',
      keywords: 'botbreuk, breuk, fractuur, gebroken, gevallen, letsel, trauma',
    },
    bitesAndStings: {
      title: 'Beten en steken',
      summary: 'Zeedieren, insecten, teken, slangen en honden',
      keywords: 'beet, gebeten, bijtwond, steek, gestoken, dier',
    },
  },
  variants: {
    adult: {
      label: 'Volwassene',
      description: 'Vanaf de puberteit',
      keywords: 'volwassenen, man, vrouw, tiener, oudere',
    },
    child: {
      label: 'Kind',
      description: 'Van 1 jaar tot de puberteit',
      keywords: 'kinderen, peuter, kleuter, jongen, meisje',
    },
    infant: {
      label: 'Baby',
      description: 'Zuigeling jonger dan 1 jaar',
      keywords: 'zuigeling, pasgeborene, maanden',
    },
    adultOrChild: {
      label: 'Volwassene of kind',
      description: 'Vanaf 1 jaar',
      keywords: 'man, vrouw, kinderen, zwanger',
    },
    severeBleeding: {
      label: 'Ernstige bloeding',
      description: 'Veel bloed, of een bloeding die niet stopt',
      keywords:
        'bloedt hevig, diepe snee, spuit, slagader, slagaderlijke bloeding, steekwond, mes, schotwond, amputatie, vinger eraf, tourniquet, afbinden, drukverband',
    },
    smallCut: {
      label: 'Kleine snijwond',
      description: 'Een lichte wond met weinig bloed',
      keywords: 'schaafwond, schram, sneetje, pleister',
    },
    nosebleed: {
      label: 'Bloedneus',
      description: 'Bloed uit de neus',
      keywords: 'neusbloeding, neus bloedt',
    },
    anaphylaxis: {
      label: 'Ernstig',
      description:
        'Piepende ademhaling, een gezwollen tong of keel, of bijna flauwvallen',
      keywords:
        'anafylaxie, anafylactische shock, epipen, adrenaline, adrenalinepen, auto-injector, keel zit dicht, dikke lippen, benauwd',
    },
    mildAllergy: {
      label: 'Licht',
      description: 'Alleen jeuk, galbulten of niezen',
      keywords: 'uitslag, netelroos, jeukt, hooikoorts, pollen',
    },
    waterRescue: {
      label: 'Redding',
      description: 'Iemand anders verdrinkt',
      keywords: 'zwembad, rivier, onder water, water binnengekregen',
    },
    ripCurrent: {
      label: 'Muistroom',
      description: 'De zee trekt u van de kust weg',
      keywords: 'mui, stroming, onderstroom, afgedreven, golven',
    },
    thermalBurn: {
      label: 'Hitte',
      description: 'Vlammen, hete vloeistoffen of hete voorwerpen',
      keywords:
        'kokend water, heet water, hete olie, stoom, blaar, blaren, zonnebrand, kleding in brand, fornuis, barbecue',
    },
    chemicalBurn: {
      label: 'Chemisch',
      description: 'Een bijtend middel op de huid of in de ogen',
      keywords: 'zuur, loog, ontstopper',
    },
    electricalBurn: {
      label: 'Elektrisch',
      description: 'Contact met elektriciteit',
      keywords:
        'elektrische schok, stroomstoot, elektrocutie, hoogspanning, stopcontact',
    },
    heatStroke: {
      label: 'Hitteberoerte',
      description: 'Hete huid met verwardheid, onrust, stuipen of geen reactie',
      keywords: 'zonnesteek, hitteslag, hoge temperatuur, zweet niet',
    },
    heatExhaustion: {
      label: 'Uitputting',
      description:
        'Veel zweten, dorst, hoofdpijn of duizeligheid, zonder verwardheid',
      keywords: 'hitte-uitputting, uitdroging, uitgedroogd, duizelig, kramp',
    },
    swallowedPoison: {
      label: 'Ingeslikt',
      description: 'Er is iets schadelijks gegeten of gedronken',
      keywords:
        'doorgeslikt, overdosis, pillen, tabletten, drugs, alcohol, paddenstoelen, bessen, knoopcel, batterij, braken',
    },
    poisonContact: {
      label: 'Ogen of huid',
      description: 'Een schadelijk middel kwam in de ogen of op de huid',
      keywords: 'oog, spat, gespat, spray',
    },
    smoke: {
      label: 'Rook',
      description: 'Van een woningbrand of natuurbrand',
      keywords: 'rookvergiftiging, roet, as, hoesten',
    },
    carbonMonoxide: {
      label: 'Koolmonoxide',
      description:
        'Een gas zonder geur of kleur. Het geeft hoofdpijn, duizeligheid, misselijkheid en slaperigheid',
      keywords:
        'co, koolmonoxidevergiftiging, kolendamp, kachel, geiser, ketel, generator, aggregaat, open haard, uitlaatgas',
    },
    limb: {
      label: 'Arm of been',
      description: 'Pijn, zwelling of een vreemde stand',
      keywords:
        'bot, verstuikt, verzwikt, gekneusd, enkel, uit de kom, ontwricht, pols, schouder, knie, voet, heup, spalk',
    },
    spine: {
      label: 'Nek of rug',
      description:
        'Na een val of duik van hoogte, beknelling, of een verkeers- of sportongeluk',
      keywords:
        'wervelkolom, ruggengraat, wervelletsel, whiplash, auto-ongeluk, aangereden',
    },
    head: {
      label: 'Hoofd',
      description: 'Na een klap op het hoofd',
      keywords: 'hoofdletsel, hersenschudding, hoofd gestoten, bult, schedel',
    },
    wasp: {
      label: 'Bij, wesp of hoornaar',
      description: 'Ook de Aziatische hoornaar',
      keywords:
        'bijen, bijensteek, wespen, wespensteek, insectenbeet, insect, zwerm, angel',
    },
    weever: {
      label: 'Pieterman',
      description: 'Plotselinge, scherpe pijn in de voet in ondiep water',
      keywords: 'pietermannen, op vis getrapt, zand, strand',
    },
    jellyfish: {
      label: 'Kwal',
      description: 'Een zacht, klokvormig zeedier',
      keywords: 'kwallen, kwallenbeet, kwallensteek, tentakels, strand',
    },
    manOWar: {
      label: 'Portugees oorlogsschip',
      description: 'Een blauwpaarse drijfblaas met heel lange tentakels',
      keywords: 'oorlogsscheepje, physalia, strand',
    },
    viper: {
      label: 'Adder of andere slang',
      description: 'Behandel elke slangenbeet als een noodgeval',
      keywords: 'slangenbeet, adderbeet, gifslang',
    },
    dog: {
      label: 'Hond of kat',
      description: 'Of een ander zoogdier',
      keywords:
        'hondenbeet, kattenbeet, vleermuis, rat, vos, hondsdolheid, rabiës, tetanus',
    },
    tick: {
      label: 'Teek',
      description: 'Een kleine parasiet die aan de huid vastzit',
      keywords: 'tekenbeet, lyme, rode kring',
    },
    caterpillar: {
      label: 'Processierups',
      description: 'Harige rupsen bij dennenbomen, van januari tot mei',
      keywords: 'rups, dennenprocessierups, brandharen',
    },
    scorpion: {
      label: 'Schorpioen',
      description: 'Een zeer pijnlijke steek',
      keywords: 'schorpioenen, schorpioensteek',
    },
  },
  sentences: {
    // Shared
    call112: 'Bel 112 en zet de telefoon op luidspreker.',
    watchBreathing: 'Blijf bij de persoon en blijf de ademhaling controleren.',
    startCprIfNeeded:
      'Reageert de persoon niet en is de ademhaling niet normaal? Begin met reanimeren.',
    noFoodOrDrink: 'Geef niets te eten of te drinken.',
    hasBreathingTrouble: 'De persoon heeft moeite met ademen.',
    hasDoubtfulTetanusCover: 'De tetanusvaccinatie is mogelijk verlopen.',
    hasInfection:
      'De wond wordt later rood, warm of pijnlijker, of er ontstaat koorts.',

    // CPR
    checkAdultResponse:
      'Let op of het veilig is. Schud voorzichtig aan de schouders en spreek de persoon luid aan.',
    checkChildResponse:
      'Let op of het veilig is. Raak het kind voorzichtig aan en spreek het luid aan.',
    checkInfantResponse:
      'Let op of het veilig is. Tik tegen de voetzool van de baby en praat luid.',
    callIfUnresponsive:
      'Geen reactie? Bel nu 112 en zet de telefoon op luidspreker.',
    openAdultAirway:
      'Leg de persoon op de rug. Kantel het hoofd naar achteren en til de kin op.',
    openChildAirway:
      'Leg het kind op de rug. Kantel het hoofd iets naar achteren en til de kin op.',
    openInfantAirway:
      'Leg de baby op de rug. Houd het hoofd recht, niet naar achteren gekanteld. Til de kin op.',
    checkBreathing:
      'Kijk, luister en voel hooguit 10 seconden of er ademhaling is. Happend, traag of moeizaam ademen is geen normale ademhaling.',
    decideOnCpr:
      'Geen normale ademhaling, of twijfelt u? Ga meteen naar de volgende stap. Gebruik de stabiele zijligging alleen bij een normale ademhaling.',
    giveChildBreaths:
      'Knijp de neus dicht en beadem 5 keer in de mond. Blaas telkens ongeveer 1 seconde, tot de borst omhoogkomt.',
    giveInfantBreaths:
      'Bedek de mond en neus van de baby met uw mond en beadem 5 keer. Blaas telkens ongeveer 1 seconde, tot de borst omhoogkomt.',
    positionAdultHands:
      'Zet de hiel van één hand midden op de borst, op de onderste helft van het borstbeen. Zet uw andere hand erbovenop, met de vingers in elkaar.',
    positionChildHands:
      'Zet één hand of beide handen midden op de borst: de onderste helft van het borstbeen.',
    positionInfantThumbs:
      'Zet beide duimen op de onderste helft van het borstbeen, met uw handen om de borstkas.',
    compressAdultChest:
      'Duw met gestrekte armen 5 tot 6 cm diep, 100 tot 120 keer per minuut. Laat de borst telkens helemaal terugveren.',
    compressChildChest:
      'Duw de borst minstens een derde van de diepte in, ongeveer 5 cm, 100 tot 120 keer per minuut.',
    compressInfantChest:
      'Duw de borst minstens een derde van de diepte in, ongeveer 4 cm, 100 tot 120 keer per minuut.',
    alternateIfTrained:
      'Bent u getraind, beadem dan 2 keer na elke 30 keer duwen. Zo niet, blijf dan zonder pauze duwen.',
    alternateBreaths:
      'Beadem 2 keer na elke 30 keer duwen. Kunt u niet beademen, blijf dan zonder pauze duwen.',
    sendForAed:
      'Laat iemand anders een defibrillator halen (AED, in Portugal DAE). Zeg het tegen 112 als er een in de buurt is.',
    useAed:
      'Zet de AED aan zodra die er is. Volg de stem van het apparaat en de centralist van 112.',
    attachAdultPads:
      'Plak de elektroden op de blote borst, zoals erop is afgebeeld.',
    attachChildPads:
      'Onder ongeveer 8 jaar of 25 kg: één elektrode op de borst, één tussen de schouderbladen. Gebruik de kinderstand, of de stand voor volwassenen als die ontbreekt. Oudere kinderen: stand voor volwassenen, elektroden zoals afgebeeld.',
    attachInfantPads:
      'Plak één elektrode op de borst en één tussen de schouderbladen. Gebruik de kinderstand, of de stand voor volwassenen als die ontbreekt.',
    resumeCompressions:
      'Niemand raakt de persoon aan terwijl de AED analyseert of een schok geeft. Ga daarna meteen door met duwen, ook als er geen schok was.',
    swapHelpers:
      'Kan iemand helpen, wissel elkaar dan elke 1 tot 2 minuten af bij het duwen.',
    continueCpr:
      'Ga door tot hulpverleners het overnemen, de persoon bijkomt of normaal ademt, of u uitgeput bent.',
    noPulseCheck: 'Verlies geen tijd met zoeken naar een hartslag.',
    noLongPause:
      'Onderbreek het duwen niet langer dan 10 seconden om te beademen.',
    noLeaningOnChest:
      'Leun tussen het duwen niet op de borst. Laat die helemaal terugveren.',
    noMovingFromBed:
      'Haal de persoon niet van een bed af. Duw in plaats daarvan dieper.',
    noLeavingForAed:
      'Bent u alleen, stel het bellen en reanimeren dan niet uit om een AED te halen.',
    isUnresponsive:
      'De persoon reageert niet. Bel altijd, ook als er ademhaling is.',
    hasNoPhoneSignal:
      'Geen telefoon of geen bereik? Roep om hulp. Komt er niemand, ga dan bellen, kom terug en begin met reanimeren.',

    // Choking
    encourageCough:
      'Kan de persoon hoesten of praten? Moedig aan om te blijven hoesten en let goed op.',
    allowInfantCough:
      'Kan de baby hoesten of huilen? Laat de baby hoesten en let goed op.',
    callIfUnableToCough:
      'Lukt hoesten niet, laat dan iemand 112 bellen, of bel op luidspreker terwijl u helpt.',
    giveBackBlows:
      'Lukt hoesten niet, buig de persoon dan voorover en sla maximaal 5 keer stevig tussen de schouderbladen.',
    positionAdultFist:
      'Nog geblokkeerd? Zet van achteren uw vuist tussen de navel en het borstbeen. Bij een hoogzwangere of bij ernstig overgewicht zet u de vuist midden op het borstbeen.',
    positionChildFist:
      'Nog geblokkeerd? Zet van achteren uw vuist tussen de navel en het borstbeen.',
    giveAdultThrusts:
      'Trek met uw andere hand om de vuist maximaal 5 keer met een ruk naar binnen en omhoog. Op het borstbeen trekt u recht naar binnen.',
    giveChildThrusts:
      'Trek met uw andere hand om de vuist maximaal 5 keer met een ruk naar binnen en omhoog.',
    alternateAbdominalThrusts:
      'Blijf 5 rugslagen en 5 stoten afwisselen tot de luchtweg vrij is.',
    startAdultCpr: 'Reageert de persoon niet meer, begin dan met reanimeren.',
    startChildCpr:
      'Reageert het kind niet meer, begin dan de reanimatie met 5 beademingen.',
    positionInfantFaceDown:
      'Kan de baby niet hoesten of huilen, leg de baby dan op de buik op uw onderarm, steunend op uw bovenbeen. Ondersteun het hoofd en houd het lager dan de borst.',
    giveInfantBackBlows: 'Sla tot 5 keer stevig tussen de schouderbladen.',
    positionInfantFaceUp:
      'Nog geblokkeerd? Draai de baby op de rug, op uw knieën.',
    giveInfantChestThrusts:
      'Geef met beide duimen maximaal 5 korte, krachtige stoten op de onderste helft van het borstbeen.',
    alternateChestThrusts:
      'Blijf 5 rugslagen en 5 borststoten afwisselen tot de luchtweg vrij is.',
    startInfantCpr:
      'Reageert de baby niet meer, begin dan de reanimatie met 5 beademingen.',
    getCheckAfterThrusts:
      'Wie stoten heeft gekregen, moet door een arts worden nagekeken, ook als alles goed lijkt.',
    noBlindSweep:
      'Voel niet blind in de mond. Haal er alleen een voorwerp uit dat u kunt zien.',
    noInfantAbdominalThrusts: 'Duw nooit op de buik van een baby.',
    isUnableToCough: 'De persoon kan niet hoesten, praten, huilen of ademen.',
    stopsResponding: 'De persoon reageert niet meer.',
    hasLingeringCough:
      'Na een lichte verslikking blijft er hoest, moeite met slikken of het gevoel dat er iets vastzit.',

    // Bleeding
    pressOnWound:
      'Druk nu hard op de wond. Bescherm uw hand met een handschoen of plastic zak, als u die hebt.',
    layPersonDown: 'Blijf drukken en leg de persoon neer.',
    pressThroughCloth:
      'Druk met een gaas of een schone doek. Stop die zo nodig in de wond.',
    addCloth:
      'Komt er bloed doorheen, laat de doek dan zitten. Leg er nog een op en druk harder.',
    applyTourniquet:
      'Levensbedreigende bloeding aan een arm of been die door druk niet stopt? Leg een tourniquet aan, 5 tot 7 cm boven de wond, niet op een gewricht.',
    improviseTourniquet:
      'Is een tourniquet nodig en hebt u er geen, gebruik dan een sjaal of een brede strook stof. Knoop er een stevige stok op en draai die rond.',
    tightenTourniquet:
      'Gebruikt u een tourniquet, trek het dan aan tot de bloeding stopt, ook al doet het pijn. Houd het strak en noteer de tijd.',
    addSecondTourniquet:
      'Stopt de bloeding niet met één tourniquet, leg er dan nog een aan, hoger dan het eerste.',
    bandageWound: 'Is de bloeding onder controle, verbind de wond dan stevig.',
    keepLyingAndWarm: 'Laat de persoon liggen en houd die warm.',
    storeSeveredPart:
      'Wikkel een afgerukt of afgesneden lichaamsdeel in een schone, vochtige doek en doe het in een gesloten zak. Leg de zak op ijs.',
    noObjectRemoval: 'Trek geen voorwerp uit de wond. Druk eromheen.',
    noTourniquetRelease: 'Maak een tourniquet niet losser.',
    noChestWoundCover:
      'Een open wond in de borstkas mag u niet afdekken, opvullen of verbinden.',
    isBleedingHeavily: 'De bloeding is hevig of stopt niet.',
    rinseCut: 'Spoel de snijwond onder de kraan.',
    dryAroundWound: 'Droog de huid rond de wond.',
    coverWound: 'Dek de wond af met een steriel verband.',
    leanForward: 'Laat de persoon rechtop zitten, voorovergebogen.',
    pinchNose: 'Knijp de neus net boven de neusgaten 10 tot 15 minuten dicht.',
    hasLongNosebleed:
      'De bloeding is zeer hevig of duurt langer dan 15 minuten.',
    hasComplicatedNosebleed:
      'De bloeding volgt op een klap op het hoofd, of gaat samen met duizeligheid of benauwdheid.',
    hasNosebleedRisk:
      'De persoon gebruikt bloedverdunners of is jonger dan 2 jaar.',

    // Unconscious but breathing
    confirmNormalBreathing:
      'Is de ademhaling niet normaal, of twijfelt u, begin dan met reanimeren.',
    holdAirwayAfterInjury:
      'Laat de persoon na een val van hoogte of een ander ernstig ongeluk op de rug liggen. Til de onderkaak met uw vingertoppen op om de luchtweg open te houden.',
    turnIfAirwayBlocked:
      'Blijft de luchtweg niet open, bijvoorbeeld door braaksel, draai de persoon dan op de zij, ook bij letsel. Houd het hoofd in één lijn met de rug.',
    kneelBesidePerson:
      'Was er geen ernstig ongeluk, kniel dan naast de persoon om die op de zij te draaien. Kniel bij een zwangere vrouw aan haar linkerkant.',
    positionNearArm: 'Leg de arm aan uw kant in een rechte hoek opzij.',
    positionFarHand:
      'Breng de andere arm over de borst. Houd de rug van die hand tegen de wang aan uw kant.',
    rollOntoSide:
      'Buig de verste knie en trek eraan om de persoon naar u toe te rollen. Een zwangere vrouw gaat op haar linkerzij.',
    tiltHeadBack: 'Kantel het hoofd naar achteren en til de kin op.',
    holdInfantOnSide:
      'Was er geen ernstig ongeluk, houd de baby dan op de zij in uw armen, met het hoofd in één lijn met het lichaam.',
    recheckBreathing:
      'Controleer de ademhaling minstens elke minuut. Is die niet meer normaal, begin dan met reanimeren.',
    noSideIfGasping:
      'Leg iemand die alleen naar lucht hapt niet op de zij. Dan is reanimatie nodig.',

    // Chest pain
    sitPersonDown: 'Laat de persoon zitten en rust houden.',
    helpWithAnginaMedicine:
      'Heeft de persoon een eigen medicijn tegen angina pectoris, help dan bij het innemen.',
    askAboutAspirin: 'Vraag de centralist van 112 of u aspirine moet geven.',
    noEffort: 'Laat de persoon niet lopen of zich inspannen.',
    noOwnTransport: 'Ga niet met eigen vervoer naar het ziekenhuis.',
    hasChestPain:
      'Er is plotselinge pijn op de borst, ook als die maar een paar minuten duurde.',
    hasHeartAttackSigns:
      'De pijn straalt uit naar arm, rug of kaak, of gaat samen met koud zweet, misselijkheid of braken.',
    hasFaintHeartSigns:
      'U vermoedt een hartaanval. Bij vrouwen, ouderen en mensen met diabetes kan die op maagklachten lijken.',

    // Stroke
    checkFace: 'Vraag de persoon te lachen. Hangt één mondhoek?',
    checkArms: 'Vraag om beide armen op te tillen. Is één arm zwak?',
    checkSpeech: 'Vraag om iets te zeggen. Gaat praten moeilijk?',
    callOnStrokeSign: 'Eén van deze signalen is genoeg: bel nu 112.',
    noteOnsetTime: 'Noteer hoe laat de signalen begonnen.',
    settleComfortably:
      'Zorg voor een gemakkelijke houding, waarin de persoon niet kan vallen.',
    hasStrokeSign:
      'De mond hangt scheef, een arm is zwak of praten gaat moeilijk.',
    hasOtherStrokeSign:
      'Er is plotseling verlies van zicht of evenwicht, of plotselinge, hevige hoofdpijn.',
    hadStrokeSign:
      'Een van deze signalen is opgetreden, ook als het weer over is.',

    // Allergic reaction
    useInjector:
      'Heeft de persoon een adrenalinepen, gebruik die dan nu, ook bij twijfel. Prik midden in de buitenkant van het bovenbeen, zoals op de pen staat. Dunne kleding mag aanblijven.',
    callForAnaphylaxis:
      'Bel meteen 112, met of zonder pen. Zeg ‘anafylaxie’ (in het Portugees ‘anafilaxia’).',
    layWithLegsRaised:
      'Leg de persoon plat neer met de benen omhoog. Een zwangere vrouw ligt op haar linkerzij.',
    sitIfBreathless:
      'Gaat ademen moeilijk, laat de persoon dan met gestrekte benen zitten.',
    removeTrigger: 'Haal de oorzaak van de reactie weg, als dat kan.',
    useSecondInjector:
      'Geen verbetering 5 minuten na de injectie? Gebruik een tweede pen, in het andere bovenbeen.',
    noStanding:
      'Laat de persoon niet opstaan of plotseling van houding veranderen, ook niet als het beter gaat.',
    hasAirwaySwelling:
      'Er is een piepende ademhaling, benauwdheid, heesheid, moeite met slikken, of een gezwollen tong of keel.',
    hasCirculationSigns:
      'De persoon wordt bleek, is verward, valt bijna flauw of zakt in elkaar.',
    hasSuspectedAnaphylaxis:
      'U vermoedt een ernstige reactie, bijvoorbeeld galbulten met buikpijn of braken na een steek of een bekend allergeen.',
    hasReturningReaction:
      'De klachten komen terug. Dat kan in de 3 dagen erna gebeuren.',
    helpWithAllergyMedicine:
      'Help de persoon het eigen, gebruikelijke allergiemedicijn in te nemen.',
    watchForWorsening:
      'Blijf opletten. Een lichte reactie kan binnen minuten ernstig worden.',
    noRubbing: 'Wrijf niet over de huid.',
    hasHivesAfterSting:
      'Na een steek komen er galbulten over het hele lichaam.',
    hasLastingHives: 'Hinderlijke galbulten houden een paar dagen aan.',

    // Drowning
    passFloatingObject:
      'Blijf uit het water. Gooi iets toe dat drijft, of reik het aan.',
    giveBreathsOnLand:
      'Eenmaal aan land: reageert de persoon niet en is de ademhaling niet normaal, beadem dan 5 keer. Begin daarna met reanimeren: 2 keer beademen na elke 30 keer duwen.',
    explainRescueBreath:
      'Zo beademt u: hoofd naar achteren, kin omhoog, neus dichtknijpen en in de mond blazen tot de borst omhoogkomt. Houd bij een baby het hoofd recht en blaas in mond en neus.',
    dryChestForAed:
      'Gebruikt u een defibrillator (AED), droog dan eerst de borst.',
    warmAfterRescue:
      'Is de ademhaling normaal, trek dan de natte kleren uit en houd de persoon warm.',
    turnIfDrowsy:
      'Is de persoon suf, met een normale ademhaling en zonder letsel, leg die dan op de zij.',
    noUntrainedRescue:
      'Ga niet het water in als u niet in reddend zwemmen bent getraind.',
    isInTroubleInWater: 'Iemand is in nood in het water.',
    hasLateDrowningSigns:
      'In de uren erna is er benauwdheid, een piepende ademhaling, aanhoudende hoest, pijn op de borst, sufheid of verwardheid.',
    floatInCurrent: 'Vecht niet tegen de stroming. Blijf drijven.',
    shoutForHelp: 'Roep om hulp.',
    swimSideways:
      'Zwem evenwijdig aan het strand tot de stroming niet meer trekt.',
    swimAshore: 'Zwem buiten de stroming naar de kant.',

    // Seizure
    noteSeizureTime: 'Noteer hoe laat de aanval begon.',
    clearObjects: 'Haal alles weg waaraan de persoon zich kan bezeren.',
    padHead: 'Leg iets zachts onder het hoofd.',
    loosenCollar: 'Neem de bril van de persoon af en maak de kraag los.',
    callForSeizure:
      'Bel 112 als het de eerste aanval is, als die langer dan 5 minuten duurt, als het een kind is of als u twijfelt.',
    checkBreathingAfterSeizure:
      'Controleer na de aanval de ademhaling. Is die niet normaal, bel dan 112 en begin met reanimeren.',
    turnAfterSeizure: 'Is de ademhaling normaal, leg de persoon dan op de zij.',
    stayUntilRecovered: 'Blijf erbij tot de persoon helemaal is hersteld.',
    noRestraint:
      'Houd de persoon niet vast, en verplaats die alleen bij gevaar.',
    noObjectInMouth:
      'Stop niets in de mond, trek niet aan de tong en geef niets te drinken.',
    hasLongSeizure:
      'De aanval duurt langer dan 5 minuten, of er volgt er nog een.',
    hasFirstSeizure: 'Het is de eerste aanval, of u twijfelt.',
    hasPoorRecovery:
      'De persoon komt niet bij, is gewond of ademt niet normaal.',
    hasSeizureRisk:
      'De persoon is een kind, is zwanger, heeft diabetes of hoge koorts, of heeft alcohol of drugs gebruikt.',
    hasUsualSeizure:
      'De persoon heeft vastgestelde epilepsie, had de gebruikelijke korte aanval en is helemaal hersteld.',

    // Hypothermia
    shelterFromCold:
      'Breng de persoon voorzichtig naar een beschutte plek, uit de wind.',
    insulateFromGround: 'Leg iets tussen de persoon en de koude grond.',
    replaceWetClothes: 'Vervang natte kleren voorzichtig door droge.',
    coverBodyAndHead: 'Bedek het lichaam en het hoofd. Laat het gezicht vrij.',
    giveWarmDrink:
      'Is de persoon helemaal wakker en lukt slikken, geef dan een warme, zoete drank.',
    warmGradually:
      'Is de persoon nog koud maar stopt het rillen, dan gaat het slechter. Warm geleidelijk op, met een elektrische deken als u die hebt.',
    noRoughHandling: 'Wrijf niet over de huid en beweeg de persoon niet ruw.',
    noDirectHeat:
      'Gebruik geen heet bad en leg geen hete voorwerpen op de huid.',
    noAlcohol: 'Geef geen alcohol.',
    hasSuspectedHypothermia:
      'U vermoedt onderkoeling: de persoon is koud en rilt, of is onhandig, traag of verward.',

    // Burns
    stopBurning:
      'Stop de verbranding zonder uzelf in gevaar te brengen. Staat kleding in brand: stoppen, liggen en rollen.',
    coolBurn: 'Koel de brandwond 20 minuten onder stromend water.',
    callForSevereBurn:
      'Bel tijdens het koelen 112 als de brandwond door vlammen komt, diep is, groter is dan de hand van de persoon, of op het gezicht, de keel of de geslachtsdelen zit.',
    removeJewellery:
      'Verwijder tijdens het koelen kleding en sieraden rond de plek, tenzij ze aan de huid vastzitten.',
    keepBodyWarm: 'Houd de rest van het lichaam warm.',
    coverBurn:
      'Leg na het koelen huishoudfolie of een schone, natte doek losjes op de brandwond.',
    noIceOnBurn:
      'Gebruik geen ijs of ijswater, en zet een kind niet in een koud bad.',
    noCream: 'Smeer geen boter, olie of crème op de brandwond.',
    noBlisterBursting: 'Prik blaren niet door.',
    noFilmWrapping:
      'Wikkel de folie niet om een arm of been en leg die niet op het gezicht.',
    hasLargeBurn:
      'De brandwond is diep, wit of verkoold, of groter dan de hand van de persoon.',
    hasCriticalBurnSite:
      'De brandwond zit op of bij het gezicht, de mond, de keel of de geslachtsdelen.',
    hasDangerousBurnCause:
      'De brandwond komt door vlammen, chemicaliën of elektriciteit.',
    hasBlisters:
      'Er zijn blaren, of de brandwond zit op een hand, een voet of een gewricht.',
    hasBurnRisk:
      'De persoon is jonger dan 5 of ouder dan 60 jaar, of heeft diabetes.',
    protectFromChemical:
      'Bescherm eerst uzelf, met handschoenen als u die hebt.',
    brushOffPowder:
      'Is het middel een droog poeder, borstel het dan van de huid. Raak het niet met blote handen aan.',
    startRinsing:
      'Spoel de getroffen huid of ogen nu onder stromend water. Blijf spoelen tijdens de volgende stappen.',
    removeSoiledClothes: 'Trek kleding uit waar het middel op zit.',
    rinseChemicalBurn:
      'Spoel de huid onder stromend water tot de pijn afneemt.',
    rinseEyes:
      'Zijn de ogen geraakt, spoel ze dan 15 minuten onder stromend water en houd de oogleden open.',
    callWhileRinsing: 'Bel 112 op luidspreker terwijl u spoelt.',
    cutPower: 'Schakel de stroom uit voordat u de persoon aanraakt.',
    noHighVoltageApproach:
      'Kom niet in de buurt van iemand die contact maakt met hoogspanning, zoals een hoogspanningslijn. Blijf op afstand en bel 112.',

    // Heat illness
    moveToCoolArea: 'Breng de persoon naar een koele plek of in de schaduw.',
    removeOuterClothes: 'Trek de persoon de bovenkleding uit.',
    immerseInColdWater:
      'Koel meteen. Het beste is koud water tot aan de nek. Houd het hoofd de hele tijd boven water.',
    coolByOtherMeans:
      'Kan dat niet, gebruik dan een koude douche, ijskoude natte lakens of ijszakken, of besproei de persoon en waaier lucht toe.',
    continueCooling:
      'Koel tot de temperatuur onder 39 °C is. Koel zonder thermometer 15 minuten, of korter als de persoon eerder weer helder is.',
    noDrinkIfDrowsy:
      'Geef geen drinken aan iemand die niet helemaal wakker is.',
    noFeverMedicine: 'Geef geen aspirine of paracetamol.',
    hasHeatStrokeSigns:
      'De persoon is verward, gedraagt zich vreemd, heeft stuipen of reageert niet.',
    hasHighTemperature:
      'De temperatuur is boven 39 °C, de persoon zweet niet meer of kan niet drinken zonder te braken.',
    restInCoolArea: 'Laat de persoon stoppen en op een koele plek rusten.',
    coolSkin: 'Koel de huid met water en waaier lucht toe.',
    giveWater: 'Is de persoon helemaal wakker, geef dan water te drinken.',
    callIfNoImprovement:
      'Blijf erbij. Bel 112 als de persoon verward raakt, of als het na 30 minuten niet beter gaat.',
    hasNoImprovement: 'Het gaat na 30 minuten niet beter met de persoon.',
    hasRemainingConcern: 'De persoon herstelt, maar u blijft ongerust.',
    hasHeatRisk:
      'De persoon heeft een chronische ziekte of een vochtbeperking.',

    // Poisoning
    endExposure: 'Haal de persoon weg bij het gif, als dat voor u veilig is.',
    callIfSeriouslyIll:
      'Bel nu 112 als de persoon suf is, niet reageert, stuipen heeft, moeilijk ademt of een knoopcelbatterij heeft ingeslikt.',
    callPoisonCentre: 'Bel anders zonder uitstel het gifcentrum (CIAV).',
    describePoisoning:
      'Houd de verpakking bij de hand. Zeg wie, wat, hoeveel, wanneer, waar en hoe.',
    rinseMouth:
      'Is de persoon wakker, laat die dan de mond spoelen en uitspugen.',
    layOnLeftSide: 'Leg de persoon op de linkerzij.',
    washSkin: 'Was de huid goed met veel water.',
    noVomiting: 'Wek geen braken op.',
    noAntidote:
      'Geef geen melk, water of actieve kool, tenzij het gifcentrum of 112 dat zegt.',
    noMouthToMouth:
      'Geef geen mond-op-mondbeademing bij cyanide, waterstofsulfide, bijtende middelen of bestrijdingsmiddelen met organofosfaten.',
    noEyeProducts: 'Doe niets anders dan water in de ogen.',
    hasSeverePoisoning:
      'De persoon is suf, reageert niet, heeft stuipen of lijkt ernstig ziek.',
    hasSwallowedBattery: 'Er is een knoopcelbatterij ingeslikt.',
    isPoisonCentreUnreachable: 'U kunt het gifcentrum niet bereiken.',

    // Smoke and carbon monoxide
    leaveSmoke:
      'Haal de persoon uit de rook en de hitte, als dat voor u veilig is.',
    callAfterSmoke:
      'Bel nu 112 bij brandwonden in het gezicht, moeite met ademen, verwardheid of sufheid.',
    stayIndoors:
      'Bereikt alleen de rook van een natuurbrand u, blijf dan binnen met deuren en ramen dicht. Vertrek als de autoriteiten dat zeggen.',
    recirculateAir: 'Zet een airco op recirculatie.',
    wearMask: 'Moet u de rook in, draag dan een N95-masker.',
    continueLungMedicine:
      'Wie astma of COPD heeft, blijft de gebruikelijke medicijnen nemen.',
    noMilk: 'Vertrouw niet op melk. Die helpt niet tegen rook.',
    noIndoorBurning: 'Verbrand niets in huis.',
    hasSevereSmokeSigns:
      'De persoon heeft brandwonden in het gezicht, is verward of suf, of reageert niet.',
    hasOtherSmokeSigns:
      'De persoon heeft rook ingeademd, maar heeft geen van de signalen waarvoor 112 nodig is.',
    goOutside: 'Breng nu iedereen naar buiten, in de frisse lucht.',
    stayOutside:
      'Blijf buiten tot de hulpdiensten zeggen dat u weer naar binnen mag.',
    noIndoorGenerator:
      'Laat een generator nooit binnen draaien. Zet die minstens 6 meter van het huis, met de uitlaat van het huis af.',
    hasMonoxideSigns:
      'U vermoedt koolmonoxide: iemand heeft hoofdpijn of is duizelig, misselijk, zwak, verward of slaperig.',

    // Fractures and head injury
    supportLimb:
      'Ga bij twijfel uit van een breuk. Houd het lichaamsdeel stil, in de stand waarin u het aantrof.',
    callForSevereFracture:
      'Bel 112 als het lichaamsdeel scheef staat, er bot te zien is, de pijn hevig is, of het bovenbeen, de heup of het bekken gebroken kan zijn.',
    padLimb:
      'Ondersteun de gewrichten boven en onder het letsel met iets zachts.',
    coverOpenFracture:
      'Dek een open wond af met een schone doek. Druk rond het bot, niet erop.',
    coolClosedInjury:
      'Is de huid heel, houd er dan een coldpack in een doek tegen, hooguit 20 minuten.',
    splintForTransport:
      'Spalk het lichaamsdeel als de persoon over ruw terrein moet worden gedragen.',
    getFractureCare:
      'Zoek medische hulp bij elke mogelijke breuk of ontwrichting.',
    noStraightening: 'Probeer het bot niet recht te zetten.',
    noUnsupportedMove:
      'Verplaats de persoon niet voordat het letsel is ondersteund, behalve bij gevaar.',
    noLegRaising:
      'Leg de benen niet omhoog bij letsel aan een been, de heup of het bekken.',
    hasDeformedLimb:
      'Het lichaamsdeel staat scheef, er is bot te zien, of de pijn of zwelling is hevig.',
    hasMajorFracture:
      'Er is letsel aan het bovenbeen, de heup, het bekken, de nek of de rug.',
    hasOtherFracture: 'U vermoedt een andere breuk of een ontwrichting.',
    keepHeadStill:
      'Is de persoon wakker, vraag dan om niet te bewegen en het hoofd stil te houden.',
    openAirwayWithJawThrust:
      'Reageert de persoon niet, til dan de onderkaak met uw vingertoppen op om de luchtweg te openen. Ademen is belangrijker dan de nek stilhouden.',
    noForcedPosition: 'Dwing het hoofd of de nek in geen enkele stand.',
    noMoveWithSpineInjury:
      'Verplaats de persoon niet, behalve bij gevaar of als dat nodig is voor de ademhaling.',
    hasSuspectedSpineInjury: 'U vermoedt letsel aan de nek of de rug.',
    checkHeadInjurySigns:
      'Was de persoon bewusteloos, ook maar even, of is die anders dan normaal, bel dan nu 112.',
    protectNeck:
      'Kan de nek ook gewond zijn, vraag dan om het hoofd stil te houden.',
    watchAfterHeadInjury:
      'Houd de persoon 24 uur in de gaten, ook als alles goed lijkt.',
    hasAlteredConsciousness:
      'Er is bewusteloosheid, er zijn stuipen, of het gedrag of de spraak verandert.',
    hasConcussionSigns:
      'De persoon braakt meer dan eens, ziet slecht of heeft aanhoudende hevige hoofdpijn.',
    hasLimbWeakness: 'Een arm of been is zwak of tintelt.',
    hasFluidFromEar: 'Er komt bloed of helder vocht uit de neus of een oor.',

    // Bites and stings
    hasAnaphylaxisSigns:
      'Er zijn signalen van een ernstige allergie: piepende ademhaling, een gezwollen tong of keel, of bijna flauwvallen.',
    escapeSwarm: 'Is er een zwerm, ren dan naar een schuilplaats.',
    scrapeSting:
      'Zit de angel nog in de huid, schraap die er dan uit met een pasje.',
    callForMouthSting:
      'Gestoken in de mond of keel? Bel 112 en zuig op ijs terwijl u wacht.',
    washWithSoap: 'Was de plek met zeep en stromend water.',
    applyColdPack: 'Koel de plek met een coldpack in een doek.',
    removeRings: 'Verwijder ringen, horloges en alles wat knelt bij de plek.',
    callForSevereAllergy:
      'Piepende ademhaling, een gezwollen tong of keel, of bijna flauwvallen, nu of later? Bel 112: het kan een ernstige allergische reactie zijn.',
    noSqueezingSting:
      'Knijp niet in de angel, gebruik geen pincet en krab niet.',
    hasMouthSting: 'De steek zit in de mond of keel.',
    hasManyStings: 'Er zijn veel steken, of het wordt binnen 24 uur erger.',
    hasLargeSwelling:
      'De zwelling is groter dan 10 cm, of de lippen of oogleden zwellen sterk op.',
    askLifeguard:
      'Ga het water uit. Vraag een strandwacht om hulp, als die er is.',
    soakInHotWater:
      'Houd de plek 30 tot 90 minuten in water dat zo heet is als te verdragen is, hooguit 45 °C.',
    removeSpines: 'Trek grote stekels eruit met een pincet.',
    noWeeverIce:
      'Gebruik geen ijs, raak de stekels niet met blote handen aan en sluit de wond niet.',
    hasSevereSeaSting:
      'Er is pijn op de borst, braken, of ernstige zwelling of bloeding, of er zijn stuipen.',
    hasLastingSeaSting:
      'De pijn neemt niet af, of de steek zit in het gezicht of op de geslachtsdelen.',
    hasSpineNearJoint: 'Er zit een stekel bij een gewricht of pees.',
    rinseWithSeaWater:
      'Spoel de plek met zeewater, niet met zoet water. Wrijf niet.',
    removeTentacles: 'Til tentakels van de huid met een pincet.',
    scrapeSkin: 'Schraap voorzichtig met een pasje over de huid.',
    warmJellyfishSting:
      'Verwarm de plek 20 tot 30 minuten, met hooguit 45 °C. Hebt u niets warms, gebruik dan een coldpack in een doek.',
    noVinegar: 'Gebruik geen azijn of urine.',
    noFreshWater: 'Gebruik geen zoet water, alcohol of ammonia.',
    noRubbingOrBandage: 'Wrijf niet over de plek en verbind die niet.',
    warmManOWarSting:
      'Leg er ongeveer 20 minuten een warm kompres van 40 °C op. Alleen bij dit dier noemt het IPMA onverdunde azijn als alternatief.',
    noTouchingManOWar: 'Raak het dier niet aan, ook niet als het dood is.',
    needsStingCheck:
      'Na elke steek van dit dier wordt controle door een arts aangeraden.',
    lieStill: 'Laat de persoon gaan liggen en niet bewegen.',
    keepBittenLimbStill:
      'Houd het gebeten lichaamsdeel stil, op harthoogte of lager.',
    carryPerson:
      'Moet de persoon worden verplaatst, draag die dan. Laat de persoon niet lopen.',
    photographSnake:
      'Maak alleen een foto van de slang als dat veilig is. Probeer die niet te vangen.',
    noTourniquet: 'Gebruik geen tourniquet of strak verband.',
    noIceOrHeat: 'Gebruik geen ijs of warmte.',
    noCuttingOrSucking: 'Snijd niet in de beet en zuig die niet uit.',
    hasSnakeBite: 'Een slang heeft iemand gebeten. Bel altijd.',
    stopBiteBleeding: 'Bloedt de wond hevig, druk er dan hard op en bel 112.',
    callHealthLineForBite:
      'Is de beet door de huid gegaan, bel dan de gezondheidslijn.',
    noApproachingStrays: 'Kom niet in de buurt van zwerfdieren.',
    hasBrokenSkin: 'De beet is door de huid gegaan.',
    hasRabiesExposure:
      'De beet, krab of lik gebeurde in een land met hondsdolheid. Bel zonder uitstel.',
    hasBatContact:
      'Een vleermuis heeft de persoon gebeten, gekrabd of gelikt, ook als er niets te zien is. Bel zonder uitstel.',
    gripTick:
      'Pak de teek zo snel mogelijk vlak bij de huid vast met een tekentang of een fijn pincet.',
    pullTick: 'Trek langzaam en stevig tot de teek loslaat.',
    disinfectBite: 'Was en ontsmet de beet.',
    noteTickDate: 'Noteer de datum en de plek van de beet.',
    noSqueezingTick: 'Knijp niet in het lijf van de teek.',
    noTickRemedies:
      'Gebruik er geen hitte, vaseline, benzine of oplosmiddel op.',
    hasTickFever: 'Na de beet ontstaat koorts, vermoeidheid of gewrichtspijn.',
    hasTickRash: 'Er verschijnt uitslag, een rode kring of een zwart korstje.',
    undressAndShower: 'Trek de kleren uit en douche, alleen met water.',
    liftHairs: 'Haal de rupsharen met plakband van de huid.',
    askPoisonCentre: 'Vraag het gifcentrum (CIAV) om advies.',
    takePetToVet:
      'Had een huisdier een rups in de bek, ga dan meteen naar de dierenarts.',
    noApproachingNests: 'Kom niet in de buurt van de rupsen of hun nesten.',
    hasCaterpillarReaction:
      'De huidreactie is hevig, de ogen jeuken of de persoon braakt.',
    keepLimbStill: 'Houd het gestoken lichaamsdeel stil.',
  },
};
