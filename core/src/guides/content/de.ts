import type { GuideTexts } from './guideTexts';

export const de: GuideTexts = {
  sectionTitles: {
    afterwards: 'Danach',
    atHome: 'Zu Hause',
    avoid: 'Was Sie vermeiden sollten',
    beachFlags: 'Strandflaggen',
    boats: 'Wenn Sie ein Boot haben',
    carbonMonoxide: 'Kohlenmonoxid',
    driving: 'Wenn Sie fahren müssen',
    evacuation: 'Wenn evakuiert wird',
    fallenPowerLine: 'Wenn eine Stromleitung herabgefallen ist',
    fireNearHome: 'Wenn sich das Feuer dem Haus nähert',
    food: 'Lebensmittel',
    heatStroke: 'Hitzschlag',
    outdoors: 'Im Freien',
    personInWater: 'Wenn jemand im Wasser ist',
    prepare: 'So sorgen Sie vor',
    ripCurrent: 'Wenn eine Strömung Sie hinauszieht',
    shelterIndoors: 'Wenn Sie im Haus Schutz suchen',
    smoke: 'Rauch',
    surrounded: 'Wenn das Feuer Sie einschließt',
    vulnerablePeople: 'Besonders gefährdete Menschen',
    warningSigns: 'Natürliche Warnzeichen',
  },
  guides: {
    fire: {
      title: 'Waldbrand',
      summary:
        'Wie Sie fliehen, Ihr Haus schützen und handeln, wenn Sie eingeschlossen sind.',
      topActions: [
        'Wenn Sie ein Feuer sehen, auch ein kleines, entfernen Sie sich und rufen Sie die 112 an.',
        'Wenn die Behörden Sie zum Gehen auffordern, gehen Sie.',
        'Zu Fuß: Gehen Sie früh los und bleiben Sie auf Wegen. Verlassen Sie die Zugbahn des Rauchs.',
        'Bedecken Sie Nase und Mund mit einem feuchten Tuch. Tragen Sie lange, trockene Kleidung.',
        'Halten Sie Zufahrten für die Einsatzkräfte frei.',
      ],
      sections: {
        surrounded: [
          'Gehen Sie zu einem Zufluchtsort. Gibt es keinen, suchen Sie ebenes Gelände mit Wasser oder wenig Bewuchs.',
          'Atmen Sie dicht am Boden durch ein nasses Tuch.',
          'Bedecken Sie Kopf und Körper.',
        ],
        evacuation: [
          'Helfen Sie Kindern und gebrechlichen Menschen.',
          'Nehmen Sie Notgepäck, Ausweis und Haustiere mit.',
          'Schließen Sie beim Gehen Türen und Fenster.',
          'Kehren Sie nicht um.',
        ],
        fireNearHome: [
          'Warnen Sie Ihre Nachbarn.',
          'Wenn Zeit bleibt, machen Sie Wände, Dach und 10 Meter rund um das Haus nass.',
          'Bringen Sie Brennholz vom Haus weg. Auch Gasflaschen, aber nur, wenn das gefahrlos geht.',
          'Schließen Sie Türen, Fenster und Fensterläden.',
          'Dichten Sie Ritzen mit nassen Handtüchern ab.',
        ],
        shelterIndoors: [
          'Entfernen Sie Vorhänge und Sofas von den Fenstern.',
          'Gehen Sie auf die Hausseite, die am weitesten vom Feuer entfernt ist.',
          'Wenn das Feuer vorbei ist, prüfen Sie Dach und Umgebung.',
        ],
        driving: [
          'Fahren Sie nicht in ein Brandgebiet.',
          'Überrascht Sie das Feuer, schließen Sie Fenster und Lüftung und schalten Sie das Licht ein.',
          'Fahren Sie nie gegen die Fahrtrichtung.',
          'Ist die Straße blockiert, halten Sie an einem massiven Bauwerk oder auf kahlem oder abgebranntem Boden.',
          'Bleiben Sie dann bei laufendem Motor im Auto und rufen Sie die 112 an.',
        ],
        smoke: [
          'Rufen Sie die 112 an, wenn jemand Verbrennungen im Gesicht oder Atemnot hat oder nicht bei vollem Bewusstsein ist.',
          'Erreicht Sie nur der Rauch, bleiben Sie bei geschlossenen Türen und Fenstern im Haus.',
          'Stellen Sie die Klimaanlage auf Umluft. Verbrennen Sie drinnen nichts.',
          'Wenn Sie hinaus müssen, tragen Sie eine N95-Maske.',
          'Wenn Sie Asthma oder COPD haben, nehmen Sie Ihre Medikamente weiter.',
        ],
      },
    },
    flood: {
      title: 'Hochwasser',
      summary: 'Was vor, bei und nach einem Hochwasser zu tun ist.',
      topActions: [
        'Gehen oder fahren Sie nicht in überflutete Bereiche.',
        'Wenn das Wasser steigt, gehen Sie auf höher gelegenes Gelände.',
        'Stellen Sie Wasser, Gas und Strom ab, aber nur, wenn das gefahrlos geht.',
      ],
      sections: {
        avoid: [
          'Gehen Sie nicht hin, um sich das Hochwasser anzusehen.',
          'Telefonieren Sie nicht unnötig.',
        ],
        prepare: [
          'Finden Sie heraus, wo das nächste höher gelegene Gelände ist.',
          'Halten Sie Wasser und Lebensmittel für 2 bis 3 Tage bereit.',
          'Bringen Sie Wertsachen nach oben.',
        ],
        afterwards: [
          'Trinken Sie Wasser aus Flaschen.',
          'Essen Sie keine Lebensmittel, die mit dem Hochwasser in Berührung waren.',
          'Gehen Sie nicht barfuß.',
        ],
      },
    },
    earthquake: {
      title: 'Erdbeben',
      summary: 'Wie Sie sich während des Bebens und danach schützen.',
      topActions: [
        'Gehen Sie zu Boden, schützen Sie den Kopf und halten Sie sich fest, bis das Beben aufhört.',
        'Drinnen: Kriechen Sie unter einen stabilen Tisch, fern von Glas.',
        'Rennen Sie während des Bebens nicht zum Ausgang und benutzen Sie keine Treppen oder Aufzüge.',
        'Draußen: Halten Sie Abstand zu Gebäuden, Mauern und Masten.',
        'Wenn Sie fahren, halten Sie auf freier Fläche und bleiben Sie im Auto.',
        'Gehen Sie an der Küste nach einem starken oder langen Beben sofort auf hohes Gelände. Ein Tsunami kann folgen.',
      ],
      sections: {
        afterwards: [
          'Rechnen Sie mit Nachbeben.',
          'Prüfen Sie, ob jemand verletzt ist.',
          'Entzünden Sie keine Flamme. Es kann Gas austreten.',
          'Stellen Sie Gas, Wasser und Strom ab.',
          'Benutzen Sie keine Aufzüge.',
          'Telefonieren Sie nur im Notfall.',
        ],
        prepare: [
          'Vereinbaren Sie mit Ihrer Familie einen Plan und einen Treffpunkt.',
          'Befestigen Sie schwere Möbel.',
          'Halten Sie Notgepäck bereit.',
          'Lernen Sie, wie man Gas, Wasser und Strom abstellt.',
        ],
      },
    },
    tsunami: {
      title: 'Tsunami',
      summary: 'Wie Sie die Zeichen an der Küste erkennen und wohin Sie gehen.',
      topActions: [
        'Gehen Sie sofort auf hohes Gelände oder ins Landesinnere: bei einer Tsunamiwarnung, nach einem starken oder langen Erdbeben oder wenn sich das Meer plötzlich zurückzieht.',
        'Warten Sie nicht auf eine amtliche Anordnung. Ihnen bleiben vielleicht weniger als 20 Minuten.',
        'Ist ein Fluchtweg ausgeschildert, folgen Sie ihm bis zum Sammelpunkt.',
        'Erreichen Sie kein hohes Gelände, gehen Sie in die obersten Stockwerke eines Stahlbetongebäudes.',
        'Bleiben Sie dort bis zur amtlichen Entwarnung. Weitere Wellen können folgen.',
      ],
      sections: {
        warningSigns: [
          'Sie spüren ein sehr starkes oder langes Erdbeben.',
          'Das Meer zieht sich plötzlich zurück.',
          'Sie hören ein Dröhnen vom Meer her.',
        ],
        afterwards: [
          'Halten Sie sich von Küste, Flussmündungen und Flüssen fern. Wellen können noch viele Stunden lang kommen.',
          'Vorsicht vor verunreinigtem Wasser.',
        ],
        prepare: [
          'Planen Sie Ihren Weg auf hohes Gelände, von zu Hause und vom Strand aus.',
          'Machen Sie sich mit den örtlichen Warnsignalen vertraut.',
        ],
      },
    },
    powerCut: {
      title: 'Stromausfall',
      summary:
        'Wie Sie giftige Abgase vermeiden, informiert bleiben und Lebensmittel kühl halten.',
      topActions: [
        'Betreiben Sie einen Generator nur im Freien, mindestens 6 Meter vom Haus entfernt, mit dem Auspuff vom Haus weg.',
        'Benutzen Sie Grill oder Campingkocher nie in Innenräumen oder in der Garage.',
        'Schonen Sie den Akku Ihres Telefons. Benutzen Sie es nur, wenn nötig.',
        'Verfolgen Sie die Nachrichten mit einem Batterieradio.',
      ],
      sections: {
        carbonMonoxide: [
          'Kohlenmonoxid hat keinen Geruch und keine Farbe. Es verursacht Kopfschmerzen, Schwindel, Übelkeit, Schwäche, Verwirrtheit oder Schläfrigkeit.',
          'Hat jemand diese Anzeichen, bringen Sie alle ins Freie und rufen Sie die 112 an.',
          'Bleiben Sie draußen, bis die Einsatzkräfte Sie wieder hineinlassen.',
        ],
        atHome: [
          'Halten Sie Kerzen von allem Brennbaren fern.',
          'Schalten Sie den Herd aus und ziehen Sie die Stecker. Überspannung kann Geräte beschädigen, wenn der Strom zurückkommt.',
          'Lassen Sie eine Lampe eingeschaltet, damit Sie merken, wann der Strom zurück ist.',
        ],
        food: [
          'Lassen Sie Kühlschrank und Gefriergerät geschlossen.',
          'Ein geschlossener Kühlschrank hält Lebensmittel etwa 4 Stunden kalt.',
          'Ein volles Gefriergerät bleibt geschlossen etwa 48 Stunden kalt, ein halb volles 24 Stunden.',
        ],
        driving: [
          'Fahren Sie nur, wenn es nötig ist. Ampeln können ausgefallen sein.',
        ],
        prepare: [
          'Wenn Sie auf ein elektrisches Medizingerät oder gekühlte Medikamente angewiesen sind, planen Sie eine Ersatzlösung.',
          'Halten Sie Wasser und Lebensmittel für 3 Tage bereit.',
          'Halten Sie Taschenlampe, Batterieradio und eine geladene Powerbank bereit.',
        ],
      },
    },
    rain: {
      title: 'Starkregen',
      summary: 'Sturzfluten, Erdrutsche und Wasser auf der Straße.',
      topActions: [
        'Durchqueren Sie überflutete Stellen nicht, weder zu Fuß noch im Auto. Das Wasser kann Sie mitreißen und verdeckt Löcher und offene Schächte.',
        'Fahren Sie langsam und rechnen Sie mit stehendem Wasser auf der Straße.',
        'Achten Sie auf Sturzfluten und Erdrutsche. Keller und andere unterirdische Räume können volllaufen.',
        'Seien Sie nahe kürzlich abgebrannten Flächen besonders vorsichtig.',
      ],
      sections: {
        prepare: [
          'Machen Sie Abflüsse frei, damit das Wasser ablaufen kann.',
          'Räumen Sie alles weg, was fortgespült werden könnte.',
        ],
      },
    },
    wind: {
      title: 'Starker Wind',
      summary:
        'Umstürzende Bäume, umherfliegende Gegenstände und herabgefallene Stromleitungen.',
      topActions: [
        'Halten Sie sich von Bäumen fern, zu Fuß und im Auto.',
        'Bleiben Sie möglichst drinnen und verschieben Sie Aktivitäten im Freien.',
        'Sichern Sie Gerüste, Schilder und alles Lose oder Hängende, bevor der Wind zunimmt.',
      ],
      sections: {
        fallenPowerLine: [
          'Halten Sie Abstand zur Leitung und zu allem, was sie berührt, auch zu Pfützen.',
          'Rufen Sie die 112 an und warnen Sie andere.',
          'Berühren Sie keine Person, die Kontakt zur Leitung haben könnte.',
          'Fällt eine Leitung auf Ihr Auto, bleiben Sie darin und berühren Sie kein Metall.',
          'Verlassen Sie das Auto nur, wenn es Feuer fängt. Springen Sie heraus, ohne es außen zu berühren.',
        ],
        driving: [
          'Fahren Sie langsamer und halten Sie beide Hände am Lenkrad.',
          'Achten Sie auf Gegenstände, die auf die Straße geweht werden.',
        ],
      },
    },
    thunderstorm: {
      title: 'Gewitter',
      summary: 'Wann und wo Sie Schutz vor Blitzen suchen.',
      topActions: [
        'Suchen Sie Schutz, sobald Sie Donner hören. Folgt er weniger als 30 Sekunden nach dem Blitz, ist die Gefahr akut.',
        'Suchen Sie Schutz in einem Gebäude, fern von Fenstern, oder in einem geschlossenen Auto mit festem Dach, ohne Metall zu berühren.',
        'Meiden Sie einzeln stehende Bäume, Kuppen, freies Feld, Strände und Wasser.',
        'Warten Sie nach dem letzten Donner 30 Minuten, bevor Sie hinausgehen.',
      ],
      sections: {
        outdoors: [
          'Halten Sie Abstand zu Metallgegenständen.',
          'Fahren Sie nicht Fahrrad.',
        ],
        atHome: [
          'Schalten Sie Elektrogeräte aus.',
          'Baden oder duschen Sie nicht.',
        ],
      },
    },
    coastal: {
      title: 'Hoher Seegang',
      summary: 'Hohe Wellen, Strömungen und die Bedeutung der Strandflaggen.',
      topActions: [
        'Halten Sie sich vom Ufer fern. Gehen Sie nicht am Meer spazieren.',
        'Betreten Sie keine Molen oder Wellenbrecher.',
        'Gehen Sie nicht zum Schwimmen, Surfen oder für andere Aktivitäten ins Meer.',
        'Angeln Sie nicht von Klippen.',
      ],
      sections: {
        personInWater: [
          'Gehen Sie nicht selbst ins Wasser.',
          'Rufen Sie die 112 an.',
          'Reichen Sie der Person von einem sicheren Ort aus etwas, das schwimmt.',
        ],
        ripCurrent: [
          'Schwimmen Sie nicht gegen die Strömung.',
          'Halten Sie sich über Wasser und rufen Sie um Hilfe.',
          'Schwimmen Sie parallel zum Strand, bis der Sog aufhört.',
          'Schwimmen Sie dann abseits der Strömung an Land.',
        ],
        boats: [
          'Kehren Sie in den Hafen zurück, bevor der Seegang zunimmt.',
          'Verstärken Sie die Vertäuung.',
        ],
        beachFlags: [
          'Rote Flagge: Gehen Sie nicht ins Wasser.',
          'Gelbe Flagge: Schwimmen Sie nicht. Bleiben Sie, wo Sie stehen können.',
          'Grüne Flagge: Sie können schwimmen.',
          'Rot-gelbe Flaggen markieren die sicherste Badezone.',
          'Karierte Flagge: Die Badeaufsicht ist abwesend.',
        ],
      },
    },
    heat: {
      title: 'Hitze',
      summary:
        'Wie Sie sich kühl halten, nach wem Sie sehen und wann Sie die 112 anrufen.',
      topActions: [
        'Trinken Sie Wasser, bevor Sie Durst haben, und meiden Sie Alkohol.',
        'Meiden Sie von 11:00 bis 17:00 Uhr die direkte Sonne.',
        'Verbringen Sie täglich 2 bis 3 Stunden an einem kühlen Ort.',
        'Bleiben Sie nie im geparkten Auto und lassen Sie niemanden darin zurück.',
      ],
      sections: {
        heatStroke: [
          'Rufen Sie die 112 an, wenn jemand in der Hitze verwirrt ist, krampft oder nicht reagiert.',
          'Bringen Sie die Person in den Schatten, ziehen Sie ihr die Oberbekleidung aus und kühlen Sie den Körper sofort mit kaltem Wasser.',
        ],
        atHome: [
          'Lassen Sie tagsüber die Rollläden unten.',
          'Lüften Sie in der Abenddämmerung.',
        ],
        outdoors: [
          'Vermeiden Sie große körperliche Anstrengung.',
          'Tragen Sie weite Kleidung und einen Hut.',
          'Tragen Sie Sonnencreme mit Faktor 30 oder höher alle 2 Stunden auf.',
          'Arbeiten Sie im Freien nicht allein.',
        ],
        vulnerablePeople: [
          'Sehen Sie nach Kindern, Älteren, Alleinlebenden, Schwangeren und chronisch Kranken.',
          'Halten Sie Babys unter 6 Monaten von der Sonne fern.',
          'Wenn Sie chronisch krank sind oder nur begrenzt trinken dürfen, fragen Sie das Gesundheitstelefon um Rat.',
        ],
      },
    },
    cold: {
      title: 'Kälte',
      summary: 'Wie Sie sich warm halten und sicher heizen.',
      topActions: [
        'Lüften Sie jeden Raum mit Kamin oder Gasheizgerät.',
        'Schalten Sie Heizgeräte aus, bevor Sie schlafen oder weggehen.',
        'Tragen Sie mehrere Schichten, Mütze und Handschuhe.',
        'Nehmen Sie warme Speisen und Getränke zu sich.',
      ],
      sections: {
        avoid: [
          'Benutzen Sie ein Heizgerät für draußen nie in Innenräumen.',
          'Benutzen Sie ein Kohlebecken nie in einem Raum ohne Lüftung.',
          'Bleiben Sie nicht lange draußen in der Kälte.',
        ],
        carbonMonoxide: [
          'Kohlenmonoxid hat keinen Geruch und keine Farbe. Es verursacht Kopfschmerzen, Schwindel, Übelkeit, Schwäche, Verwirrtheit oder Schläfrigkeit.',
          'Hat jemand diese Anzeichen, bringen Sie alle ins Freie und rufen Sie die 112 an.',
          'Bleiben Sie draußen, bis die Einsatzkräfte Sie wieder hineinlassen.',
        ],
        vulnerablePeople: [
          'Sehen Sie nach Kindern, Älteren, Kranken und Obdachlosen.',
        ],
        driving: ['Achten Sie auf Glatteis.'],
      },
    },
    snow: {
      title: 'Schnee',
      summary:
        'Wer die Straße meiden sollte und was Sie mitnehmen, wenn Sie fahren müssen.',
      topActions: [
        'Meiden Sie verschneite Straßen.',
        'Fahren Sie dort vor allem nicht mit Kindern, Älteren oder Pflegebedürftigen.',
        'Fahren Sie auf Schnee nicht mit schweren Fahrzeugen, Anhänger oder Hinterradantrieb.',
      ],
      sections: {
        driving: [
          'Prüfen Sie zuerst Reifen und Heizung.',
          'Nehmen Sie Schneeketten mit.',
          'Fahren Sie mit reichlich Kraftstoff los.',
          'Nehmen Sie Essen und Ihre Medikamente mit.',
        ],
      },
    },
    fog: {
      title: 'Nebel',
      summary: 'Wie Sie bei schlechter Sicht fahren.',
      topActions: [
        'Wenn Sie am Steuer sitzen, fahren Sie langsamer.',
        'Halten Sie mehr Abstand zum Fahrzeug vor Ihnen.',
        'Benutzen Sie Abblendlicht oder Nebelscheinwerfer.',
      ],
      sections: {
        avoid: ['Benutzen Sie kein Fernlicht.', 'Bremsen Sie nicht abrupt.'],
      },
    },
  },
  kitItems: {
    water: {
      name: 'Trinkwasser',
      detail: '3 Liter pro Person und Tag',
    },
    food: {
      name: 'Haltbare Lebensmittel',
      detail: 'Konserven, Kekse, Nüsse',
    },
    medicines: {
      name: 'Ihre regelmäßigen Medikamente',
    },
    firstAidKit: {
      name: 'Erste-Hilfe-Set',
    },
    torch: {
      name: 'Taschenlampe',
      detail: 'Mit Ersatzbatterien',
    },
    radio: {
      name: 'Tragbares Radio',
      detail: 'Mit Batterien oder Kurbel',
    },
    powerBank: {
      name: 'Powerbank',
      detail: 'Geladen, mit Kabel für Ihr Telefon',
    },
    whistle: {
      name: 'Trillerpfeife',
      detail: 'Um Hilfe zu rufen',
    },
    penknife: {
      name: 'Taschenmesser',
    },
    toiletries: {
      name: 'Hygieneartikel',
    },
    documents: {
      name: 'Kopien wichtiger Dokumente',
    },
    contacts: {
      name: 'Notfallkontakte auf Papier',
    },
    cash: {
      name: 'Bargeld',
      detail: 'Kartenzahlung kann ausfallen',
    },
  },
};
