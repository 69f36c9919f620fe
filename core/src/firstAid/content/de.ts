import type { FirstAidText } from '../firstAidText';

export const de: FirstAidText = {
  topics: {
    cpr: {
      title: 'Wiederbelebung',
      summary: 'Keine Reaktion und keine normale Atmung',
      keywords:
        'hlw, cpr, reanimation, reanimieren, wiederbeleben, atmet nicht, nicht atmet, keine atmung, atemstillstand, kein puls, herzstillstand, kreislaufstillstand, zusammengebrochen, leblos, stirbt, bewusstlos, schnappatmung, herzdruckmassage, herzmassage, mund zu mund, beatmung, defibrillator, defi, aed',
    },
    choking: {
      title: 'Ersticken',
      summary: 'Etwas blockiert die Atemwege',
      keywords:
        'verschluckt, verschlucken, erstickt, erstickung, bekommt keine luft, kriegt keine luft, kann nicht atmen, kann nicht husten, essen steckt fest, steckt im hals, fremdkörper, spielzeug, münze, gräte, würgt, läuft blau an, heimlich, rückenschläge',
    },
    bleeding: {
      title: 'Blutung',
      summary: 'Starke Blutung, Schnitte und Nasenbluten',
      keywords:
        'blutung, blutungen, blut, blutet, blute, bluten, schnitt, geschnitten, schnittwunde, wunde, verletzung, verband',
    },
    unconscious: {
      title: 'Bewusstlos mit Atmung',
      summary: 'Keine Reaktion, aber normale Atmung',
      keywords:
        'stabile seitenlage, bewusstlosigkeit, bewusstlos atmet, reagiert nicht, nicht ansprechbar, wacht nicht auf, ohnmacht, ohnmächtig, umgekippt, zusammengebrochen, kollaps, koma, betrunken',
    },
    chestPain: {
      title: 'Brustschmerz',
      summary:
        'Plötzlicher Schmerz in der Brust, der in Arm, Rücken oder Kiefer ausstrahlen kann',
      keywords:
        'brustschmerzen, schmerzen in der brust, herzinfarkt, infarkt, herzanfall, herz, angina pectoris, engegefühl, druck auf der brust, linker arm, kalter schweiß, atemnot',
    },
    stroke: {
      title: 'Schlaganfall',
      summary: 'Hängender Mundwinkel, schwacher Arm oder Sprachstörung',
      keywords:
        'hirnschlag, hirninfarkt, apoplex, schiefes gesicht, verwaschene sprache, lallt, kann nicht sprechen, lähmung, gelähmt, einseitig taub, schwäche, plötzliche kopfschmerzen, sehstörung, gleichgewicht',
    },
    allergicReaction: {
      title: 'Allergische Reaktion',
      summary: 'Schwellung, pfeifende Atmung oder Quaddeln',
      keywords:
        'allergie, allergisch, erdnuss, erdnüsse, nüsse, meeresfrüchte, geschwollen',
    },
    drowning: {
      title: 'Ertrinken',
      summary: 'Jemand ist im Wasser in Not',
      keywords:
        'ertrinkt, ertrunken, badeunfall, meer, schwimmen, schwimmer, strand',
    },
    seizure: {
      title: 'Krampfanfall',
      summary: 'Ein Anfall mit Versteifung oder Zuckungen',
      keywords:
        'krampft, krampf, epilepsie, epileptischer anfall, fieberkrampf, zuckt, schaum vor dem mund',
    },
    hypothermia: {
      title: 'Unterkühlung',
      summary: 'Sehr kalt, zitternd, langsam oder verwirrt',
      keywords:
        'unterkühlt, hypothermie, kälte, friert, erfrieren, zittert, niedrige temperatur, schnee',
    },
    burns: {
      title: 'Verbrennungen',
      summary: 'Durch Hitze, Chemikalien oder Strom',
      keywords: 'verbrennung, verbrannt, brandwunde, brandverletzung',
    },
    heatIllness: {
      title: 'Hitzschlag und Erschöpfung',
      summary: 'Unwohlsein bei Hitze oder nach großer Anstrengung',
      keywords:
        'hitze, hitzenotfall, überhitzt, überhitzung, zu heiß, hitzewelle, sonne, hyperthermie',
    },
    poisoning: {
      title: 'Vergiftung',
      summary: 'Medikamente, Haushaltsmittel oder Pflanzen',
      keywords:
        'gift, giftig, vergiftet, giftnotruf, bleichmittel, waschmittel, putzmittel, reiniger, pestizid, ciav',
    },
    smokeInhalation: {
      title: 'Rauch und Kohlenmonoxid',
      summary: 'Nach dem Einatmen von Rauch oder Gasen',
      keywords: 'eingeatmet, inhalation',
    },
    fractures: {
      title: 'Brüche und Kopfverletzung',
      summary: 'Nach einem Sturz, Schlag oder Unfall',
      keywords:
        'bruch, knochenbruch, knochenbrüche, fraktur, gebrochen, gestürzt, gefallen, verletzt, trauma',
    },
    bitesAndStings: {
      title: 'Bisse und Stiche',
      summary: 'Meerestiere, Insekten, Zecken, Schlangen und Hunde',
      keywords: 'biss, gebissen, stich, gestochen, tier',
    },
  },
  variants: {
    adult: {
      label: 'Erwachsene',
      description: 'Ab der Pubertät',
      keywords: 'erwachsener, mann, frau, jugendliche, senior',
    },
    child: {
      label: 'Kind',
      description: 'Von 1 Jahr bis zur Pubertät',
      keywords: 'kinder, kleinkind, junge, mädchen',
    },
    infant: {
      label: 'Baby',
      description: 'Säugling unter 1 Jahr',
      keywords: 'babys, säugling, neugeborenes, monate',
    },
    adultOrChild: {
      label: 'Erwachsene oder Kind',
      description: 'Ab 1 Jahr',
      keywords: 'mann, frau, kinder, schwanger',
    },
    severeBleeding: {
      label: 'Starke Blutung',
      description: 'Viel Blut, oder eine Blutung, die nicht aufhört',
      keywords:
        'blutet stark, tiefer schnitt, platzwunde, spritzt, arterie, stichwunde, messer, schusswunde, amputation, finger abgetrennt, abbinden, tourniquet, druckverband, verblutet',
    },
    smallCut: {
      label: 'Kleiner Schnitt',
      description: 'Eine leichte Wunde mit wenig Blut',
      keywords: 'schürfwunde, kratzer, pflaster',
    },
    nosebleed: {
      label: 'Nasenbluten',
      description: 'Blut aus der Nase',
      keywords: 'nase blutet',
    },
    anaphylaxis: {
      label: 'Schwer',
      description:
        'Pfeifende Atmung, Schwellung von Zunge oder Rachen, oder drohende Ohnmacht',
      keywords:
        'anaphylaxie, anaphylaktischer schock, allergischer schock, epipen, adrenalin, autoinjektor, hals schwillt zu, geschwollene lippen, atemnot',
    },
    mildAllergy: {
      label: 'Leicht',
      description: 'Nur Juckreiz, Quaddeln oder Niesen',
      keywords: 'ausschlag, nesselsucht, juckt, heuschnupfen, pollen',
    },
    waterRescue: {
      label: 'Rettung',
      description: 'Jemand anderes ertrinkt',
      keywords: 'pool, schwimmbad, fluss, unter wasser, wasser geschluckt',
    },
    ripCurrent: {
      label: 'Rippströmung',
      description: 'Das Meer zieht Sie vom Ufer weg',
      keywords: 'strömung, brandungsrückstrom, sog, abgetrieben, wellen',
    },
    thermalBurn: {
      label: 'Hitze',
      description: 'Flammen, heiße Flüssigkeiten oder Gegenstände',
      keywords:
        'verbrühung, verbrüht, kochendes wasser, heißes öl, dampf, brandblase, blase, sonnenbrand, kleidung brennt, herd, grill',
    },
    chemicalBurn: {
      label: 'Verätzung',
      description: 'Ein ätzendes Mittel auf der Haut oder in den Augen',
      keywords: 'verätzt, säure, lauge, rohrreiniger',
    },
    electricalBurn: {
      label: 'Strom',
      description: 'Kontakt mit elektrischem Strom',
      keywords: 'stromschlag, stromunfall, hochspannung, steckdose',
    },
    heatStroke: {
      label: 'Hitzschlag',
      description:
        'Heiße Haut mit Verwirrtheit, Unruhe, Krampfanfall oder fehlender Reaktion',
      keywords: 'hitzeschlag, sonnenstich, hohe temperatur, schwitzt nicht',
    },
    heatExhaustion: {
      label: 'Erschöpfung',
      description:
        'Starkes Schwitzen, Durst, Kopfschmerzen oder Schwindel, bei klarem Verstand',
      keywords:
        'hitzeerschöpfung, hitzekollaps, dehydriert, austrocknung, schwindelig, muskelkrämpfe',
    },
    swallowedPoison: {
      label: 'Geschluckt',
      description: 'Etwas Schädliches wurde gegessen oder getrunken',
      keywords:
        'verschluckt, überdosis, tabletten, drogen, alkohol, pilze, beeren, knopfzelle, batterie, erbrechen',
    },
    poisonContact: {
      label: 'Augen oder Haut',
      description: 'Ein schädliches Mittel kam in die Augen oder auf die Haut',
      keywords: 'auge, spritzer, spray',
    },
    smoke: {
      label: 'Rauch',
      description: 'Von einem Haus- oder Waldbrand',
      keywords: 'rauchvergiftung, rauchgas, qualm, ruß, asche, husten',
    },
    carbonMonoxide: {
      label: 'Kohlenmonoxid',
      description:
        'Ein Gas ohne Geruch und Farbe. Es verursacht Kopfschmerzen, Schwindel, Übelkeit und Schläfrigkeit',
      keywords:
        'co, kohlenmonoxidvergiftung, heizung, gastherme, generator, kohlebecken, kamin, abgase',
    },
    limb: {
      label: 'Arm oder Bein',
      description: 'Schmerz, Schwellung oder Fehlstellung',
      keywords:
        'knochen, beinbruch, armbruch, verstaucht, verstauchung, umgeknickt, knöchel, ausgerenkt, handgelenk, schulter, knie, fuß, hüfte, schiene',
    },
    spine: {
      label: 'Nacken oder Rücken',
      description:
        'Nach Sturz oder Kopfsprung aus der Höhe, Quetschung, Verkehrs- oder Sportunfall',
      keywords: 'wirbelsäule, genick, schleudertrauma, autounfall',
    },
    head: {
      label: 'Kopf',
      description: 'Nach einem Schlag auf den Kopf',
      keywords:
        'kopfverletzung, gehirnerschütterung, kopf gestoßen, beule, schädel',
    },
    wasp: {
      label: 'Biene, Wespe oder Hornisse',
      description: 'Auch die Asiatische Hornisse',
      keywords:
        'bienenstich, wespenstich, hornissenstich, insektenstich, insekt, schwarm, stachel',
    },
    weever: {
      label: 'Petermännchen',
      description: 'Plötzlicher, stechender Schmerz im Fuß in flachem Wasser',
      keywords: 'spinnenfisch, auf fisch getreten, sand, strand',
    },
    jellyfish: {
      label: 'Qualle',
      description: 'Ein weiches, glockenförmiges Meerestier',
      keywords: 'quallen, feuerqualle, quallenstich, tentakel, strand',
    },
    manOWar: {
      label: 'Portugiesische Galeere',
      description: 'Eine blauviolette Schwimmblase mit sehr langen Tentakeln',
      keywords: 'staatsqualle, physalia, strand',
    },
    viper: {
      label: 'Viper oder andere Schlange',
      description: 'Behandeln Sie jeden Schlangenbiss als Notfall',
      keywords: 'schlangenbiss, giftschlange, otter, kreuzotter, natter',
    },
    dog: {
      label: 'Hund oder Katze',
      description: 'Oder ein anderes Säugetier',
      keywords:
        'hundebiss, katzenbiss, tierbiss, fledermaus, ratte, fuchs, tollwut, tetanus',
    },
    tick: {
      label: 'Zecke',
      description: 'Ein kleiner Parasit, der an der Haut festsitzt',
      keywords: 'zeckenbiss, zeckenstich, borreliose, wanderröte',
    },
    caterpillar: {
      label: 'Prozessionsspinner',
      description:
        'Behaarte Raupen in der Nähe von Kiefern, von Januar bis Mai',
      keywords: 'raupe, pinien, pinienprozessionsspinner, brennhaare',
    },
    scorpion: {
      label: 'Skorpion',
      description: 'Ein sehr schmerzhafter Stich',
      keywords: 'skorpione, skorpionstich',
    },
  },
  sentences: {
    // Shared
    call112: 'Rufen Sie die 112 an und schalten Sie den Lautsprecher ein.',
    watchBreathing:
      'Bleiben Sie bei der Person und prüfen Sie immer wieder die Atmung.',
    startCprIfNeeded:
      'Wenn die Person nicht reagiert und nicht normal atmet, beginnen Sie mit der Wiederbelebung.',
    noFoodOrDrink: 'Geben Sie nichts zu essen oder zu trinken.',
    hasBreathingTrouble: 'Die Person hat Atemnot.',
    hasDoubtfulTetanusCover:
      'Die Tetanusimpfung ist vielleicht nicht mehr aktuell.',
    hasInfection:
      'Die Wunde wird später rot, heiß oder schmerzhafter, oder es tritt Fieber auf.',

    // CPR
    checkAdultResponse:
      'Achten Sie auf Ihre Sicherheit. Rütteln Sie sanft an den Schultern und sprechen Sie die Person laut an.',
    checkChildResponse:
      'Achten Sie auf Ihre Sicherheit. Berühren Sie das Kind sanft und sprechen Sie es laut an.',
    checkInfantResponse:
      'Achten Sie auf Ihre Sicherheit. Klopfen Sie leicht auf die Fußsohle des Babys und sprechen Sie es laut an.',
    callIfUnresponsive:
      'Keine Reaktion? Rufen Sie sofort die 112 an und schalten Sie den Lautsprecher ein.',
    openAdultAirway:
      'Legen Sie die Person auf den Rücken. Neigen Sie ihren Kopf nach hinten und heben Sie das Kinn an.',
    openChildAirway:
      'Legen Sie das Kind auf den Rücken. Neigen Sie seinen Kopf leicht nach hinten und heben Sie das Kinn an.',
    openInfantAirway:
      'Legen Sie das Baby auf den Rücken. Halten Sie seinen Kopf gerade, nicht nach hinten geneigt. Heben Sie das Kinn an.',
    checkBreathing:
      'Prüfen Sie die Atmung höchstens 10 Sekunden lang: sehen, hören, fühlen. Schnappende, langsame oder mühsame Atemzüge sind keine normale Atmung.',
    decideOnCpr:
      'Keine normale Atmung, oder sind Sie unsicher? Gehen Sie sofort zum nächsten Schritt. Nur bei normaler Atmung wenden Sie die stabile Seitenlage an.',
    giveChildBreaths:
      'Halten Sie die Nase zu und beatmen Sie 5-mal in den Mund. Blasen Sie jeweils etwa 1 Sekunde, bis sich die Brust hebt.',
    giveInfantBreaths:
      'Umschließen Sie Mund und Nase des Babys mit Ihrem Mund und beatmen Sie 5-mal. Blasen Sie jeweils etwa 1 Sekunde, bis sich die Brust hebt.',
    positionAdultHands:
      'Legen Sie einen Handballen auf die Mitte der Brust, auf die untere Hälfte des Brustbeins. Verschränken Sie die andere Hand darüber.',
    positionChildHands:
      'Legen Sie eine Hand oder beide auf die Mitte der Brust: die untere Hälfte des Brustbeins.',
    positionInfantThumbs:
      'Legen Sie beide Daumen auf die untere Hälfte des Brustbeins. Ihre Hände umfassen den Brustkorb.',
    compressAdultChest:
      'Drücken Sie mit gestreckten Armen 5 bis 6 cm tief, 100- bis 120-mal pro Minute. Lassen Sie die Brust jedes Mal ganz hochkommen.',
    compressChildChest:
      'Drücken Sie die Brust um mindestens ein Drittel ihrer Tiefe ein, etwa 5 cm, 100- bis 120-mal pro Minute.',
    compressInfantChest:
      'Drücken Sie die Brust um mindestens ein Drittel ihrer Tiefe ein, etwa 4 cm, 100- bis 120-mal pro Minute.',
    alternateIfTrained:
      'Wenn Sie geschult sind: nach je 30-mal Drücken 2-mal beatmen. Wenn nicht, drücken Sie ohne Pause weiter.',
    alternateBreaths:
      'Beatmen Sie nach je 30-mal Drücken 2-mal. Wenn Sie nicht beatmen können, drücken Sie ohne Pause weiter.',
    sendForAed:
      'Lassen Sie jemand anderen einen Defibrillator holen (AED, in Portugal DAE). Sagen Sie der 112, wenn einer in der Nähe ist.',
    useAed:
      'Schalten Sie den AED ein, sobald er da ist. Folgen Sie seiner Stimme und den Anweisungen der 112.',
    attachAdultPads:
      'Kleben Sie die Elektroden auf die nackte Brust, wie darauf abgebildet.',
    attachChildPads:
      'Unter etwa 8 Jahren oder 25 kg: eine Elektrode auf die Brust, eine zwischen die Schulterblätter. Nutzen Sie den Kindermodus oder, wenn er fehlt, den Erwachsenenmodus. Ältere Kinder: Erwachsenenmodus, Elektroden wie abgebildet.',
    attachInfantPads:
      'Kleben Sie eine Elektrode auf die Brust und eine zwischen die Schulterblätter. Nutzen Sie den Kindermodus oder, wenn er fehlt, den Erwachsenenmodus.',
    resumeCompressions:
      'Niemand berührt die Person, während der AED analysiert oder einen Schock abgibt. Drücken Sie danach sofort weiter, auch wenn es keinen Schock gab.',
    swapHelpers:
      'Kann jemand helfen, wechseln Sie sich alle 1 bis 2 Minuten beim Drücken ab.',
    continueCpr:
      'Machen Sie weiter, bis der Rettungsdienst übernimmt, die Person aufwacht oder normal atmet, oder Sie erschöpft sind.',
    noPulseCheck: 'Verlieren Sie keine Zeit mit der Suche nach dem Puls.',
    noLongPause:
      'Unterbrechen Sie das Drücken zum Beatmen nicht länger als 10 Sekunden.',
    noLeaningOnChest:
      'Stützen Sie sich zwischen dem Drücken nicht auf die Brust. Lassen Sie sie ganz hochkommen.',
    noMovingFromBed:
      'Heben Sie die Person nicht aus einem Bett. Drücken Sie stattdessen tiefer.',
    noLeavingForAed:
      'Wenn Sie allein sind, verzögern Sie Notruf und Wiederbelebung nicht, um einen AED zu holen.',
    isUnresponsive:
      'Die Person reagiert nicht. Rufen Sie immer an, auch wenn sie atmet.',
    hasNoPhoneSignal:
      'Kein Telefon oder kein Netz? Rufen Sie um Hilfe. Kommt niemand, gehen Sie den Notruf absetzen, kommen Sie zurück und beginnen Sie mit der Wiederbelebung.',

    // Choking
    encourageCough:
      'Kann die Person husten oder sprechen? Lassen Sie sie weiterhusten und beobachten Sie sie genau.',
    allowInfantCough:
      'Kann das Baby husten oder schreien? Lassen Sie es husten und beobachten Sie es genau.',
    callIfUnableToCough:
      'Wenn Husten nicht möglich ist, lassen Sie jemanden die 112 anrufen, oder rufen Sie über Lautsprecher an, während Sie helfen.',
    giveBackBlows:
      'Kann die Person nicht husten, beugen Sie sie nach vorn und schlagen Sie bis zu 5-mal fest zwischen die Schulterblätter.',
    positionAdultFist:
      'Noch blockiert? Legen Sie von hinten Ihre Faust zwischen Nabel und Brustbein. Bei Hochschwangeren oder stark Übergewichtigen legen Sie sie stattdessen mitten auf das Brustbein.',
    positionChildFist:
      'Noch blockiert? Legen Sie von hinten Ihre Faust zwischen Nabel und Brustbein.',
    giveAdultThrusts:
      'Ziehen Sie mit der anderen Hand über der Faust bis zu 5-mal ruckartig nach innen und oben. Am Brustbein ziehen Sie gerade nach innen.',
    giveChildThrusts:
      'Ziehen Sie mit der anderen Hand über der Faust bis zu 5-mal ruckartig nach innen und oben.',
    alternateAbdominalThrusts:
      'Wechseln Sie zwischen 5 Rückenschlägen und 5 Druckstößen, bis die Atemwege frei sind.',
    startAdultCpr:
      'Wenn die Person nicht mehr reagiert, beginnen Sie mit der Wiederbelebung.',
    startChildCpr:
      'Wenn das Kind nicht mehr reagiert, beginnen Sie die Wiederbelebung mit 5 Beatmungen.',
    positionInfantFaceDown:
      'Kann das Baby weder husten noch schreien, legen Sie es bäuchlings auf Ihren Unterarm, gestützt auf Ihren Oberschenkel. Stützen Sie den Kopf und halten Sie ihn tiefer als die Brust.',
    giveInfantBackBlows:
      'Schlagen Sie bis zu 5-mal fest zwischen die Schulterblätter.',
    positionInfantFaceUp:
      'Noch blockiert? Drehen Sie das Baby auf Ihren Knien auf den Rücken.',
    giveInfantChestThrusts:
      'Drücken Sie mit beiden Daumen bis zu 5-mal ruckartig auf die untere Hälfte des Brustbeins.',
    alternateChestThrusts:
      'Wechseln Sie zwischen 5 Rückenschlägen und 5 Druckstößen auf die Brust, bis die Atemwege frei sind.',
    startInfantCpr:
      'Wenn das Baby nicht mehr reagiert, beginnen Sie die Wiederbelebung mit 5 Beatmungen.',
    getCheckAfterThrusts:
      'Wer Druckstöße erhalten hat, muss ärztlich untersucht werden, auch wenn alles gut scheint.',
    noBlindSweep:
      'Tasten Sie nicht blind im Mund. Entfernen Sie nur einen Gegenstand, den Sie sehen.',
    noInfantAbdominalThrusts: 'Drücken Sie einem Baby nie auf den Bauch.',
    isUnableToCough:
      'Die Person kann nicht husten, sprechen, schreien oder atmen.',
    stopsResponding: 'Die Person reagiert nicht mehr.',
    hasLingeringCough:
      'Nach leichtem Verschlucken bleiben Husten, Schluckbeschwerden oder ein Fremdkörpergefühl.',

    // Bleeding
    pressOnWound:
      'Drücken Sie sofort fest auf die Wunde. Schützen Sie Ihre Hand mit einem Handschuh oder einer Plastiktüte, falls vorhanden.',
    layPersonDown: 'Drücken Sie weiter und legen Sie die Person hin.',
    pressThroughCloth:
      'Drücken Sie mit einer Kompresse oder einem sauberen Tuch. Stopfen Sie es bei Bedarf in die Wunde.',
    addCloth:
      'Wenn Blut durchsickert, lassen Sie das Tuch liegen. Legen Sie ein weiteres darauf und drücken Sie fester.',
    applyTourniquet:
      'Lebensbedrohliche Blutung an Arm oder Bein, die durch Druck nicht aufhört? Binden Sie 5 bis 7 cm oberhalb der Wunde ab (Tourniquet), nicht auf einem Gelenk.',
    improviseTourniquet:
      'Wenn Sie abbinden müssen und kein Tourniquet haben, nehmen Sie einen Schal oder breiten Stoffstreifen. Knoten Sie einen stabilen Stock darauf und drehen Sie ihn.',
    tightenTourniquet:
      'Wenn Sie abbinden, ziehen Sie fest, bis die Blutung aufhört, auch wenn es wehtut. Halten Sie die Abbindung straff und notieren Sie die Uhrzeit.',
    addSecondTourniquet:
      'Stoppt eine Abbindung die Blutung nicht, legen Sie oberhalb davon eine zweite an.',
    bandageWound:
      'Wenn die Blutung unter Kontrolle ist, verbinden Sie die Wunde fest.',
    keepLyingAndWarm: 'Lassen Sie die Person liegen und halten Sie sie warm.',
    storeSeveredPart:
      'Wickeln Sie einen abgetrennten Körperteil in ein sauberes, feuchtes Tuch und verschließen Sie ihn in einem Beutel. Legen Sie den Beutel auf Eis.',
    noObjectRemoval:
      'Ziehen Sie keinen Gegenstand aus der Wunde. Drücken Sie um ihn herum.',
    noTourniquetRelease: 'Lockern Sie eine Abbindung nicht.',
    noChestWoundCover:
      'Eine offene Brustkorbwunde dürfen Sie nicht abdecken, ausstopfen oder verbinden.',
    isBleedingHeavily: 'Die Blutung ist stark oder hört nicht auf.',
    rinseCut: 'Spülen Sie den Schnitt unter dem Wasserhahn.',
    dryAroundWound: 'Trocknen Sie die Haut um die Wunde.',
    coverWound: 'Bedecken Sie die Wunde mit einer sterilen Auflage.',
    leanForward: 'Setzen Sie die Person aufrecht hin, nach vorn gebeugt.',
    pinchNose:
      'Drücken Sie die Nase direkt über den Nasenlöchern 10 bis 15 Minuten lang zu.',
    hasLongNosebleed:
      'Die Blutung ist sehr stark oder dauert länger als 15 Minuten.',
    hasComplicatedNosebleed:
      'Die Blutung folgt auf einen Schlag auf den Kopf oder geht mit Schwindel oder Atemnot einher.',
    hasNosebleedRisk:
      'Die Person nimmt Blutverdünner oder ist jünger als 2 Jahre.',

    // Unconscious but breathing
    confirmNormalBreathing:
      'Ist die Atmung nicht normal, oder sind Sie unsicher, beginnen Sie mit der Wiederbelebung.',
    holdAirwayAfterInjury:
      'Nach einem Sturz aus der Höhe oder einem anderen schweren Unfall lassen Sie die Person auf dem Rücken liegen. Heben Sie den Unterkiefer mit den Fingerspitzen an, damit die Atemwege frei bleiben.',
    turnIfAirwayBlocked:
      'Bleiben die Atemwege nicht frei, etwa wegen Erbrochenem, drehen Sie die Person auf die Seite, auch wenn sie verletzt ist. Halten Sie Kopf und Rücken in einer Linie.',
    kneelBesidePerson:
      'Gab es keinen schweren Unfall, knien Sie sich neben die Person, um sie auf die Seite zu drehen. Bei einer Schwangeren knien Sie an deren linker Seite.',
    positionNearArm:
      'Legen Sie den Arm, der Ihnen am nächsten ist, im rechten Winkel vom Körper weg.',
    positionFarHand:
      'Führen Sie den anderen Arm über die Brust. Halten Sie dessen Handrücken an die Wange, die Ihnen am nächsten ist.',
    rollOntoSide:
      'Beugen Sie das weiter entfernte Knie und ziehen Sie daran, um die Person zu sich zu rollen. Eine Schwangere kommt auf die linke Seite.',
    tiltHeadBack: 'Neigen Sie den Kopf nach hinten und heben Sie das Kinn an.',
    holdInfantOnSide:
      'Gab es keinen schweren Unfall, halten Sie das Baby in Seitenlage in Ihren Armen, den Kopf in einer Linie mit dem Körper.',
    recheckBreathing:
      'Prüfen Sie die Atmung mindestens jede Minute. Ist sie nicht mehr normal, beginnen Sie mit der Wiederbelebung.',
    noSideIfGasping:
      'Legen Sie niemanden auf die Seite, der nur nach Luft schnappt. Hier ist Wiederbelebung nötig.',

    // Chest pain
    sitPersonDown: 'Setzen Sie die Person hin und lassen Sie sie ruhen.',
    helpWithAnginaMedicine:
      'Hat sie ein eigenes Medikament gegen Angina pectoris, helfen Sie bei der Einnahme.',
    askAboutAspirin: 'Fragen Sie die 112, ob Aspirin gegeben werden soll.',
    noEffort:
      'Lassen Sie die Person nicht umhergehen und sich nicht anstrengen.',
    noOwnTransport: 'Fahren Sie nicht auf eigene Faust ins Krankenhaus.',
    hasChestPain:
      'Es tritt plötzlicher Brustschmerz auf, auch wenn er nur ein paar Minuten anhielt.',
    hasHeartAttackSigns:
      'Der Schmerz strahlt in Arm, Rücken oder Kiefer aus oder geht mit kaltem Schweiß, Übelkeit oder Erbrechen einher.',
    hasFaintHeartSigns:
      'Sie vermuten einen Herzinfarkt. Bei Frauen, Älteren und Menschen mit Diabetes kann er sich wie eine Magenverstimmung anfühlen.',

    // Stroke
    checkFace: 'Bitten Sie die Person zu lächeln. Hängt ein Mundwinkel?',
    checkArms: 'Bitten Sie sie, beide Arme zu heben. Ist ein Arm schwach?',
    checkSpeech:
      'Bitten Sie sie, etwas zu sagen. Fällt ihr das Sprechen schwer?',
    callOnStrokeSign:
      'Eines dieser Zeichen genügt: Rufen Sie sofort die 112 an.',
    noteOnsetTime: 'Notieren Sie, wann die Zeichen begonnen haben.',
    settleComfortably:
      'Lagern Sie die Person bequem und so, dass sie nicht fallen kann.',
    hasStrokeSign:
      'Ein Mundwinkel hängt, ein Arm ist schwach oder das Sprechen fällt schwer.',
    hasOtherStrokeSign:
      'Sehkraft oder Gleichgewicht gehen plötzlich verloren, oder es treten plötzlich starke Kopfschmerzen auf.',
    hadStrokeSign:
      'Eines dieser Zeichen ist aufgetreten, auch wenn es wieder vorbei ist.',

    // Allergic reaction
    useInjector:
      'Hat die Person einen Adrenalin-Pen, setzen Sie ihn sofort ein, auch im Zweifel. Spritzen Sie in die Mitte der Außenseite des Oberschenkels, wie auf dem Pen gezeigt. Dünne Kleidung kann anbleiben.',
    callForAnaphylaxis:
      'Rufen Sie sofort die 112 an, mit oder ohne Pen. Sagen Sie „Anaphylaxie“ (auf Portugiesisch „anafilaxia“).',
    layWithLegsRaised:
      'Legen Sie die Person flach hin, die Beine erhöht. Eine Schwangere liegt auf der linken Seite.',
    sitIfBreathless:
      'Bei Atemnot lassen Sie sie mit ausgestreckten Beinen sitzen.',
    removeTrigger: 'Entfernen Sie den Auslöser, wenn es möglich ist.',
    useSecondInjector:
      'Keine Besserung 5 Minuten nach der Spritze? Setzen Sie einen zweiten Pen ein, am anderen Oberschenkel.',
    noStanding:
      'Lassen Sie die Person nicht aufstehen oder plötzlich die Lage ändern, auch wenn es ihr besser geht.',
    hasAirwaySwelling:
      'Es kommt zu pfeifender Atmung, Atemnot, Heiserkeit, Schluckbeschwerden oder einer Schwellung von Zunge oder Rachen.',
    hasCirculationSigns:
      'Die Person wird blass, ist verwirrt, droht ohnmächtig zu werden oder bricht zusammen.',
    hasSuspectedAnaphylaxis:
      'Sie vermuten eine schwere Reaktion, etwa bei Quaddeln mit Bauchschmerzen oder Erbrechen nach einem Stich oder einem bekannten Allergen.',
    hasReturningReaction:
      'Die Zeichen kehren zurück. Das kann in den nächsten 3 Tagen geschehen.',
    helpWithAllergyMedicine:
      'Helfen Sie der Person, ihr gewohntes Allergiemittel einzunehmen.',
    watchForWorsening:
      'Beobachten Sie sie weiter. Eine leichte Reaktion kann in Minuten schwer werden.',
    noRubbing: 'Reiben Sie die Haut nicht.',
    hasHivesAfterSting:
      'Nach einem Stich breiten sich Quaddeln über den ganzen Körper aus.',
    hasLastingHives: 'Lästige Quaddeln halten ein paar Tage an.',

    // Drowning
    passFloatingObject:
      'Gehen Sie nicht ins Wasser. Werfen oder reichen Sie etwas, das schwimmt.',
    giveBreathsOnLand:
      'An Land: Wenn die Person nicht reagiert und nicht normal atmet, beatmen Sie 5-mal. Beginnen Sie dann mit der Wiederbelebung: nach je 30-mal Drücken 2-mal beatmen.',
    explainRescueBreath:
      'So beatmen Sie: Kopf nach hinten, Kinn hoch, Nase zuhalten und in den Mund blasen, bis sich die Brust hebt. Bei einem Baby bleibt der Kopf gerade, und Sie blasen in Mund und Nase.',
    dryChestForAed:
      'Wenn Sie einen Defibrillator (AED) einsetzen, trocknen Sie zuerst die Brust.',
    warmAfterRescue:
      'Atmet die Person normal, ziehen Sie ihr die nasse Kleidung aus und halten Sie sie warm.',
    turnIfDrowsy:
      'Ist sie schläfrig, atmet normal und ist unverletzt, legen Sie sie auf die Seite.',
    noUntrainedRescue:
      'Gehen Sie nicht ins Wasser, wenn Sie nicht in Wasserrettung ausgebildet sind.',
    isInTroubleInWater: 'Jemand ist im Wasser in Not.',
    hasLateDrowningSigns:
      'In den Stunden danach kommt es zu Atemnot, pfeifender Atmung, anhaltendem Husten, Brustschmerz, Schläfrigkeit oder Verwirrtheit.',
    floatInCurrent:
      'Kämpfen Sie nicht gegen die Strömung. Lassen Sie sich treiben.',
    shoutForHelp: 'Rufen Sie um Hilfe.',
    swimSideways: 'Schwimmen Sie parallel zum Strand, bis der Sog aufhört.',
    swimAshore: 'Schwimmen Sie abseits der Strömung an Land.',

    // Seizure
    noteSeizureTime: 'Notieren Sie, wann der Anfall begonnen hat.',
    clearObjects:
      'Räumen Sie alles weg, woran sich die Person verletzen könnte.',
    padHead: 'Legen Sie etwas Weiches unter ihren Kopf.',
    loosenCollar: 'Nehmen Sie ihr die Brille ab und lockern Sie den Kragen.',
    callForSeizure:
      'Rufen Sie die 112 an, wenn es der erste Anfall ist, wenn er länger als 5 Minuten dauert, bei einem Kind oder im Zweifel.',
    checkBreathingAfterSeizure:
      'Prüfen Sie nach dem Anfall die Atmung. Ist sie nicht normal, rufen Sie die 112 an und beginnen Sie mit der Wiederbelebung.',
    turnAfterSeizure: 'Atmet die Person normal, legen Sie sie auf die Seite.',
    stayUntilRecovered: 'Bleiben Sie bei ihr, bis sie sich ganz erholt hat.',
    noRestraint:
      'Halten Sie die Person nicht fest, und bewegen Sie sie nur bei Gefahr.',
    noObjectInMouth:
      'Stecken Sie nichts in den Mund, ziehen Sie nicht an der Zunge und geben Sie nichts zu trinken.',
    hasLongSeizure:
      'Der Anfall dauert länger als 5 Minuten, oder es folgt ein weiterer.',
    hasFirstSeizure:
      'Es ist der erste Anfall, oder Sie haben irgendeinen Zweifel.',
    hasPoorRecovery:
      'Die Person wacht nicht auf, ist verletzt oder atmet nicht normal.',
    hasSeizureRisk:
      'Die Person ist ein Kind, ist schwanger, hat Diabetes oder hohes Fieber oder hat Alkohol oder Drogen genommen.',
    hasUsualSeizure:
      'Die Person hat eine bekannte Epilepsie, hatte ihren üblichen kurzen Anfall und hat sich ganz erholt.',

    // Hypothermia
    shelterFromCold:
      'Bringen Sie die Person vorsichtig an einen windgeschützten Ort.',
    insulateFromGround:
      'Legen Sie etwas zwischen die Person und den kalten Boden.',
    replaceWetClothes: 'Tauschen Sie nasse Kleidung vorsichtig gegen trockene.',
    coverBodyAndHead: 'Bedecken Sie Körper und Kopf. Das Gesicht bleibt frei.',
    giveWarmDrink:
      'Ist die Person ganz wach und kann schlucken, geben Sie ihr ein warmes, süßes Getränk.',
    warmGradually:
      'Ist sie noch kalt, zittert aber nicht mehr, geht es ihr schlechter. Wärmen Sie sie langsam auf, mit einer Heizdecke, falls vorhanden.',
    noRoughHandling:
      'Reiben Sie die Haut nicht und bewegen Sie die Person nicht ruckartig.',
    noDirectHeat:
      'Verwenden Sie kein heißes Bad und legen Sie nichts Heißes auf die Haut.',
    noAlcohol: 'Geben Sie keinen Alkohol.',
    hasSuspectedHypothermia:
      'Sie vermuten eine Unterkühlung: Die Person fühlt sich kalt an und zittert oder ist ungeschickt, langsam oder verwirrt.',

    // Burns
    stopBurning:
      'Stoppen Sie die Hitzeeinwirkung, ohne sich zu gefährden. Brennt die Kleidung: stehen bleiben, hinlegen, wälzen.',
    coolBurn:
      'Kühlen Sie die Verbrennung 20 Minuten lang unter fließendem Wasser.',
    callForSevereBurn:
      'Rufen Sie während des Kühlens die 112 an, wenn die Verbrennung von Flammen stammt, tief ist, größer als die Hand der Person ist oder Gesicht, Hals oder Genitalien betrifft.',
    removeJewellery:
      'Entfernen Sie währenddessen Kleidung und Schmuck an der Stelle, außer sie kleben an der Haut.',
    keepBodyWarm: 'Halten Sie den übrigen Körper warm.',
    coverBurn:
      'Legen Sie nach dem Kühlen Frischhaltefolie oder ein sauberes, nasses Tuch locker auf die Verbrennung.',
    noIceOnBurn:
      'Verwenden Sie kein Eis oder Eiswasser, und setzen Sie kein Kind in ein kaltes Bad.',
    noCream:
      'Geben Sie keine Butter, kein Öl und keine Creme auf die Verbrennung.',
    noBlisterBursting: 'Öffnen Sie keine Blasen.',
    noFilmWrapping:
      'Wickeln Sie die Folie nicht um Arm oder Bein und legen Sie sie nicht auf das Gesicht.',
    hasLargeBurn:
      'Die Verbrennung ist tief, weiß oder verkohlt, oder größer als die Hand der Person.',
    hasCriticalBurnSite:
      'Die Verbrennung liegt an oder nahe Gesicht, Mund, Hals oder Genitalien.',
    hasDangerousBurnCause:
      'Flammen, Chemikalien oder Strom haben die Verbrennung verursacht.',
    hasBlisters:
      'Es gibt Blasen, oder die Verbrennung liegt an Hand, Fuß oder einem Gelenk.',
    hasBurnRisk:
      'Die Person ist jünger als 5 oder älter als 60 Jahre oder hat Diabetes.',
    protectFromChemical:
      'Schützen Sie zuerst sich selbst, mit Handschuhen, falls vorhanden.',
    brushOffPowder:
      'Ist das Mittel ein trockenes Pulver, bürsten Sie es von der Haut. Berühren Sie es nicht mit bloßen Händen.',
    startRinsing:
      'Spülen Sie die betroffene Haut oder die Augen sofort unter fließendem Wasser. Spülen Sie während der nächsten Schritte weiter.',
    removeSoiledClothes:
      'Entfernen Sie alle Kleidung, an der das Mittel haftet.',
    rinseChemicalBurn:
      'Spülen Sie die Haut unter fließendem Wasser, bis der Schmerz nachlässt.',
    rinseEyes:
      'Sind die Augen betroffen, spülen Sie sie 15 Minuten lang unter fließendem Wasser und halten Sie die Lider offen.',
    callWhileRinsing:
      'Rufen Sie während des Spülens über Lautsprecher die 112 an.',
    cutPower: 'Schalten Sie den Strom ab, bevor Sie die Person berühren.',
    noHighVoltageApproach:
      'Nähern Sie sich niemandem, der Kontakt zu Hochspannung hat, etwa zu einer Freileitung. Halten Sie Abstand und rufen Sie die 112 an.',

    // Heat illness
    moveToCoolArea:
      'Bringen Sie die Person an einen kühlen Ort oder in den Schatten.',
    removeOuterClothes: 'Ziehen Sie ihr die Oberbekleidung aus.',
    immerseInColdWater:
      'Kühlen Sie sie sofort. Am besten ist kaltes Wasser bis zum Hals. Halten Sie den Kopf die ganze Zeit über Wasser.',
    coolByOtherMeans:
      'Geht das nicht, nutzen Sie eine kalte Dusche, eiskalte nasse Laken oder Eisbeutel, oder besprühen Sie die Person und fächeln Sie ihr Luft zu.',
    continueCooling:
      'Kühlen Sie, bis die Temperatur unter 39 °C liegt. Ohne Thermometer kühlen Sie 15 Minuten lang, oder kürzer, wenn die Person vorher wieder klar ist.',
    noDrinkIfDrowsy: 'Geben Sie niemandem zu trinken, der nicht ganz wach ist.',
    noFeverMedicine: 'Geben Sie kein Aspirin und kein Paracetamol.',
    hasHeatStrokeSigns:
      'Die Person ist verwirrt, verhält sich seltsam, hat einen Krampfanfall oder reagiert nicht.',
    hasHighTemperature:
      'Die Temperatur liegt über 39 °C, die Person schwitzt nicht mehr oder kann nicht trinken, ohne zu erbrechen.',
    restInCoolArea:
      'Die Person soll jede Anstrengung beenden und sich an einem kühlen Ort ausruhen.',
    coolSkin: 'Kühlen Sie ihre Haut mit Wasser und fächeln Sie ihr Luft zu.',
    giveWater: 'Ist sie ganz wach, geben Sie ihr Wasser zu trinken.',
    callIfNoImprovement:
      'Bleiben Sie bei ihr. Rufen Sie die 112 an, wenn sie verwirrt wirkt oder es ihr nach 30 Minuten nicht besser geht.',
    hasNoImprovement: 'Der Person geht es nach 30 Minuten nicht besser.',
    hasRemainingConcern:
      'Die Person erholt sich, aber Sie machen sich weiter Sorgen.',
    hasHeatRisk:
      'Die Person ist chronisch krank oder darf nur begrenzt trinken.',

    // Poisoning
    endExposure:
      'Bringen Sie die Person vom Gift weg, wenn das für Sie sicher ist.',
    callIfSeriouslyIll:
      'Rufen Sie sofort die 112 an, wenn die Person schläfrig ist, nicht reagiert, krampft, Atemnot hat oder eine Knopfzelle verschluckt hat.',
    callPoisonCentre: 'Rufen Sie sonst unverzüglich den Giftnotruf (CIAV) an.',
    describePoisoning:
      'Halten Sie die Verpackung bereit. Sagen Sie: wer, was, wie viel, wann, wo und wie.',
    rinseMouth:
      'Ist die Person wach, lassen Sie sie den Mund ausspülen und ausspucken.',
    layOnLeftSide: 'Legen Sie sie auf die linke Seite.',
    washSkin: 'Waschen Sie die Haut gründlich mit viel Wasser.',
    noVomiting: 'Lösen Sie kein Erbrechen aus.',
    noAntidote:
      'Geben Sie weder Milch noch Wasser oder Aktivkohle, außer auf Anweisung des Giftnotrufs oder der 112.',
    noMouthToMouth:
      'Beatmen Sie nicht Mund zu Mund bei Zyanid, Schwefelwasserstoff, ätzenden Mitteln oder Organophosphat-Pestiziden.',
    noEyeProducts: 'Geben Sie nichts außer Wasser in die Augen.',
    hasSeverePoisoning:
      'Die Person ist schläfrig, reagiert nicht, hat einen Krampfanfall oder wirkt schwer krank.',
    hasSwallowedBattery: 'Eine Knopfzelle wurde verschluckt.',
    isPoisonCentreUnreachable: 'Sie erreichen den Giftnotruf nicht.',

    // Smoke and carbon monoxide
    leaveSmoke:
      'Bringen Sie die Person aus Rauch und Hitze, wenn das für Sie sicher ist.',
    callAfterSmoke:
      'Hat sie Verbrennungen im Gesicht oder Atemnot, oder ist sie verwirrt oder schläfrig, rufen Sie sofort die 112 an.',
    stayIndoors:
      'Erreicht Sie nur der Rauch eines Waldbrands, bleiben Sie bei geschlossenen Türen und Fenstern im Haus. Gehen Sie, wenn die Behörden Sie dazu auffordern.',
    recirculateAir: 'Stellen Sie eine Klimaanlage auf Umluft.',
    wearMask: 'Wenn Sie in den Rauch hinausmüssen, tragen Sie eine N95-Maske.',
    continueLungMedicine:
      'Wer Asthma oder COPD hat, nimmt die gewohnten Medikamente weiter.',
    noMilk: 'Verlassen Sie sich nicht auf Milch. Sie hilft nicht gegen Rauch.',
    noIndoorBurning: 'Verbrennen Sie nichts in Innenräumen.',
    hasSevereSmokeSigns:
      'Die Person hat Verbrennungen im Gesicht, ist verwirrt oder schläfrig oder reagiert nicht.',
    hasOtherSmokeSigns:
      'Die Person hat Rauch eingeatmet, zeigt aber keines der Zeichen für die 112.',
    goOutside: 'Bringen Sie sofort alle ins Freie.',
    stayOutside:
      'Bleiben Sie draußen, bis die Einsatzkräfte die Rückkehr erlauben.',
    noIndoorGenerator:
      'Betreiben Sie einen Generator nie in Innenräumen. Stellen Sie ihn mindestens 6 Meter vom Haus entfernt auf, den Auspuff vom Haus abgewandt.',
    hasMonoxideSigns:
      'Sie vermuten Kohlenmonoxid: Jemand hat Kopfschmerzen, Schwindel oder Übelkeit oder ist schwach, verwirrt oder schläfrig.',

    // Fractures and head injury
    supportLimb:
      'Gehen Sie im Zweifel von einem Bruch aus. Halten Sie den Körperteil in der vorgefundenen Lage ruhig.',
    callForSevereFracture:
      'Rufen Sie die 112 an, wenn der Körperteil verformt ist, Knochen sichtbar ist, der Schmerz stark ist oder Oberschenkel, Hüfte oder Becken gebrochen sein könnten.',
    padLimb:
      'Stützen Sie die Gelenke ober- und unterhalb der Verletzung mit Polstern.',
    coverOpenFracture:
      'Bedecken Sie eine offene Wunde mit einem sauberen Tuch. Drücken Sie um den Knochen herum, nicht darauf.',
    coolClosedInjury:
      'Ist die Haut unverletzt, legen Sie ein Kühlpack in einem Tuch auf, höchstens 20 Minuten lang.',
    splintForTransport:
      'Schienen Sie den Körperteil, wenn die Person über unebenes Gelände getragen werden muss.',
    getFractureCare:
      'Lassen Sie jeden möglichen Bruch und jede mögliche Verrenkung ärztlich versorgen.',
    noStraightening: 'Versuchen Sie nicht, den Knochen zu richten.',
    noUnsupportedMove:
      'Bewegen Sie die Person nicht, bevor die Verletzung gestützt ist, außer bei Gefahr.',
    noLegRaising:
      'Lagern Sie die Beine nicht hoch, wenn Bein, Hüfte oder Becken verletzt sind.',
    hasDeformedLimb:
      'Der Körperteil ist verformt, Knochen ist sichtbar, oder Schmerz oder Schwellung sind stark.',
    hasMajorFracture:
      'Oberschenkel, Hüfte, Becken, Nacken oder Rücken sind verletzt.',
    hasOtherFracture: 'Sie vermuten einen anderen Bruch oder eine Verrenkung.',
    keepHeadStill:
      'Ist die Person wach, bitten Sie sie, sich nicht zu rühren und den Kopf nicht zu bewegen.',
    openAirwayWithJawThrust:
      'Reagiert sie nicht, heben Sie den Unterkiefer mit den Fingerspitzen an, um die Atemwege zu öffnen. Atmen ist wichtiger als das Ruhighalten des Nackens.',
    noForcedPosition: 'Zwingen Sie Kopf und Nacken in keine Lage.',
    noMoveWithSpineInjury:
      'Bewegen Sie die Person nicht, außer bei Gefahr oder wenn es für die Atmung nötig ist.',
    hasSuspectedSpineInjury:
      'Sie vermuten eine Verletzung von Nacken oder Rücken.',
    checkHeadInjurySigns:
      'War die Person bewusstlos, auch nur kurz, oder wirkt sie verändert, rufen Sie sofort die 112 an.',
    protectNeck:
      'Könnte auch der Nacken verletzt sein, bitten Sie sie, den Kopf still zu halten.',
    watchAfterHeadInjury:
      'Beobachten Sie sie 24 Stunden lang, auch wenn es ihr gut zu gehen scheint.',
    hasAlteredConsciousness:
      'Es kommt zu Bewusstlosigkeit, einem Krampfanfall oder verändertem Verhalten oder Sprechen.',
    hasConcussionSigns:
      'Die Person erbricht mehr als einmal oder hat Sehstörungen oder anhaltende starke Kopfschmerzen.',
    hasLimbWeakness: 'Ein Arm oder Bein ist schwach oder kribbelt.',
    hasFluidFromEar: 'Aus Nase oder Ohr kommt Blut oder klare Flüssigkeit.',

    // Bites and stings
    hasAnaphylaxisSigns:
      'Es gibt Zeichen einer schweren Allergie: pfeifende Atmung, Schwellung von Zunge oder Rachen, oder drohende Ohnmacht.',
    escapeSwarm: 'Fliehen Sie vor einem Schwarm an einen geschützten Ort.',
    scrapeSting:
      'Steckt der Stachel noch in der Haut, schaben Sie ihn mit einer Karte heraus.',
    callForMouthSting:
      'Stich in Mund oder Rachen? Rufen Sie die 112 an und lutschen Sie Eis, bis Hilfe kommt.',
    washWithSoap: 'Waschen Sie die Stelle mit Seife und fließendem Wasser.',
    applyColdPack: 'Kühlen Sie die Stelle mit einem Kühlpack in einem Tuch.',
    removeRings:
      'Entfernen Sie Ringe, Uhren und alles Enge in der Nähe der Stelle.',
    callForSevereAllergy:
      'Pfeifende Atmung, Schwellung von Zunge oder Rachen oder drohende Ohnmacht, jetzt oder später? Rufen Sie die 112 an: Es kann eine schwere allergische Reaktion sein.',
    noSqueezingSting:
      'Quetschen Sie den Stachel nicht, nehmen Sie keine Pinzette und kratzen Sie nicht.',
    hasMouthSting: 'Der Stich ist in Mund oder Rachen.',
    hasManyStings:
      'Es sind viele Stiche, oder es wird innerhalb von 24 Stunden schlimmer.',
    hasLargeSwelling:
      'Die Schwellung ist größer als 10 cm, oder Lippen oder Lider schwellen stark an.',
    askLifeguard:
      'Verlassen Sie das Wasser. Bitten Sie einen Rettungsschwimmer um Hilfe, falls einer da ist.',
    soakInHotWater:
      'Halten Sie die Stelle 30 bis 90 Minuten in Wasser, so heiß wie erträglich, höchstens 45 °C.',
    removeSpines: 'Ziehen Sie große Stacheln mit einer Pinzette heraus.',
    noWeeverIce:
      'Verwenden Sie kein Eis, berühren Sie die Stacheln nicht mit bloßen Händen und verschließen Sie die Wunde nicht.',
    hasSevereSeaSting:
      'Es kommt zu Brustschmerz, einem Krampfanfall, Erbrechen oder starker Schwellung oder Blutung.',
    hasLastingSeaSting:
      'Der Schmerz lässt nicht nach, oder Gesicht oder Genitalien sind betroffen.',
    hasSpineNearJoint:
      'Ein Stachel steckt nahe an einem Gelenk oder einer Sehne.',
    rinseWithSeaWater:
      'Spülen Sie die Stelle mit Meerwasser, nicht mit Süßwasser. Reiben Sie nicht.',
    removeTentacles: 'Heben Sie Tentakel mit einer Pinzette ab.',
    scrapeSkin: 'Schaben Sie die Haut sanft mit einer Karte ab.',
    warmJellyfishSting:
      'Wärmen Sie die Stelle 20 bis 30 Minuten mit höchstens 45 °C. Haben Sie nichts Warmes, nehmen Sie ein Kühlpack in einem Tuch.',
    noVinegar: 'Verwenden Sie weder Essig noch Urin.',
    noFreshWater: 'Verwenden Sie weder Süßwasser noch Alkohol oder Ammoniak.',
    noRubbingOrBandage:
      'Reiben Sie die Stelle nicht und verbinden Sie sie nicht.',
    warmManOWarSting:
      'Legen Sie etwa 20 Minuten eine 40 °C warme Kompresse auf. Nur bei diesem Tier nennt das IPMA unverdünnten Essig als Alternative.',
    noTouchingManOWar: 'Berühren Sie das Tier nicht, auch wenn es tot ist.',
    needsStingCheck:
      'Nach jedem Stich dieses Tiers wird eine ärztliche Untersuchung empfohlen.',
    lieStill: 'Die Person soll sich hinlegen und still liegen bleiben.',
    keepBittenLimbStill:
      'Halten Sie den gebissenen Körperteil ruhig, auf Herzhöhe oder tiefer.',
    carryPerson:
      'Muss die Person bewegt werden, tragen Sie sie. Lassen Sie sie nicht selbst gehen.',
    photographSnake:
      'Fotografieren Sie die Schlange nur, wenn das sicher ist. Versuchen Sie nicht, sie zu fangen.',
    noTourniquet: 'Binden Sie nicht ab und legen Sie keinen festen Verband an.',
    noIceOrHeat: 'Wenden Sie weder Eis noch Wärme an.',
    noCuttingOrSucking:
      'Schneiden Sie den Biss nicht auf und saugen Sie ihn nicht aus.',
    hasSnakeBite: 'Eine Schlange hat jemanden gebissen. Rufen Sie immer an.',
    stopBiteBleeding:
      'Blutet die Wunde stark, drücken Sie fest darauf und rufen Sie die 112 an.',
    callHealthLineForBite:
      'Hat der Biss die Haut verletzt, rufen Sie das Gesundheitstelefon an.',
    noApproachingStrays: 'Nähern Sie sich keinen streunenden Tieren.',
    hasBrokenSkin: 'Der Biss hat die Haut verletzt.',
    hasRabiesExposure:
      'Biss, Kratzer oder Lecken geschahen in einem Land mit Tollwut. Rufen Sie unverzüglich an.',
    hasBatContact:
      'Eine Fledermaus hat die Person gebissen, gekratzt oder geleckt, auch ohne sichtbare Spur. Rufen Sie unverzüglich an.',
    gripTick:
      'Fassen Sie die Zecke so bald wie möglich mit einer Zeckenzange oder feinen Pinzette direkt an der Haut.',
    pullTick: 'Ziehen Sie langsam und fest, bis sie sich löst.',
    disinfectBite: 'Waschen und desinfizieren Sie die Stelle.',
    noteTickDate: 'Notieren Sie Datum und Stelle des Stichs.',
    noSqueezingTick: 'Quetschen Sie den Körper der Zecke nicht.',
    noTickRemedies:
      'Behandeln Sie sie nicht mit Hitze, Vaseline, Benzin oder Lösungsmitteln.',
    hasTickFever:
      'Nach dem Stich treten Fieber, Müdigkeit oder Gelenkschmerzen auf.',
    hasTickRash:
      'Ein Ausschlag, ein roter Ring oder schwarzer Schorf erscheint.',
    undressAndShower:
      'Ziehen Sie die Kleidung aus und duschen Sie, nur mit Wasser.',
    liftHairs: 'Nehmen Sie die Raupenhaare mit Klebeband von der Haut ab.',
    askPoisonCentre: 'Fragen Sie den Giftnotruf (CIAV) um Rat.',
    takePetToVet:
      'Hatte ein Haustier eine Raupe im Maul, bringen Sie es sofort zum Tierarzt.',
    noApproachingNests: 'Halten Sie Abstand von den Raupen und ihren Nestern.',
    hasCaterpillarReaction:
      'Die Hautreaktion ist stark, die Augen jucken oder die Person erbricht.',
    keepLimbStill: 'Halten Sie den gestochenen Körperteil ruhig.',
  },
};
