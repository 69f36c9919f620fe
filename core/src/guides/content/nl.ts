import type { GuideTexts } from './guideTexts';

export const nl: GuideTexts = {
  sectionTitles: {
    afterwards: 'Daarna',
    atHome: 'Thuis',
    avoid: 'Wat u moet vermijden',
    beachFlags: 'Strandvlaggen',
    boats: 'Als u een boot hebt',
    carbonMonoxide: 'Koolmonoxide',
    driving: 'Als u moet rijden',
    evacuation: 'Als u moet evacueren',
    fallenPowerLine: 'Als er een stroomkabel is gevallen',
    fireNearHome: 'Als het vuur uw huis nadert',
    food: 'Voedsel',
    heatStroke: 'Hitteberoerte',
    outdoors: 'Buiten',
    personInWater: 'Als iemand in het water ligt',
    prepare: 'Bereid u voor',
    ripCurrent: 'Als een muistroom u meetrekt',
    shelterIndoors: 'Als u binnen schuilt',
    smoke: 'Rook',
    surrounded: 'Als het vuur u insluit',
    vulnerablePeople: 'Kwetsbare mensen',
    warningSigns: 'Natuurlijke voortekenen',
  },
  guides: {
    fire: {
      title: 'Natuurbrand',
      summary:
        'Hoe u wegkomt, uw huis beschermt en wat u doet als u ingesloten raakt.',
      topActions: [
        'Ziet u een brand, ook al is die klein? Ga bij het vuur vandaan en bel 112.',
        'Vertrek als de autoriteiten dat zeggen.',
        'Te voet: vertrek vroeg en blijf op de paden. Ga uit de baan van de rook.',
        'Bedek neus en mond met een vochtige doek. Draag lange, droge kleding.',
        'Houd toegangswegen vrij voor de hulpdiensten.',
      ],
      sections: {
        surrounded: [
          'Ga naar een schuilplaats. Is die er niet, zoek dan vlak terrein met water of weinig begroeiing.',
          'Adem dicht bij de grond, door een natte doek.',
          'Bedek uw hoofd en lichaam.',
        ],
        evacuation: [
          'Help kinderen en kwetsbare mensen.',
          'Neem uw noodpakket, identiteitsbewijs en huisdieren mee.',
          'Sluit deuren en ramen terwijl u vertrekt.',
          'Ga niet terug.',
        ],
        fireNearHome: [
          'Waarschuw uw buren.',
          'Is er tijd, maak dan de muren, het dak en 10 meter rond het huis nat.',
          'Haal brandhout weg bij het huis. Ook gasflessen, maar alleen als dat veilig kan.',
          'Sluit deuren, ramen en luiken.',
          'Dicht kieren met natte handdoeken.',
        ],
        shelterIndoors: [
          'Haal gordijnen en banken weg bij de ramen.',
          'Ga naar de kant van het huis die het verst van het vuur ligt.',
          'Controleer het dak en de omgeving als het vuur voorbij is.',
        ],
        driving: [
          'Rijd een brandgebied niet in.',
          'Overvalt het vuur u, sluit dan ramen en ventilatie en doe de lichten aan.',
          'Rijd nooit tegen het verkeer in.',
          'Is de weg versperd, stop dan bij een stevig bouwwerk of op kale of afgebrande grond.',
          'Blijf dan in de auto met draaiende motor en bel 112.',
        ],
        smoke: [
          'Bel 112 als iemand brandwonden in het gezicht heeft, moeilijk ademt of niet goed bij bewustzijn is.',
          'Bereikt alleen de rook u, blijf dan binnen met deuren en ramen dicht.',
          'Zet de airco op recirculatie. Verbrand binnen niets.',
          'Moet u naar buiten, draag dan een N95-masker.',
          'Hebt u astma of COPD, blijf dan uw medicijnen gebruiken.',
        ],
      },
    },
    flood: {
      title: 'Overstroming',
      summary: 'Wat u doet voor, tijdens en na een overstroming.',
      topActions: [
        'Loop of rijd niet door overstroomd gebied.',
        'Stijgt het water, ga dan naar hoger gelegen terrein.',
        'Sluit water, gas en stroom af, maar alleen als dat veilig kan.',
      ],
      sections: {
        avoid: ['Ga niet naar de overstroming kijken.', 'Bel niet onnodig.'],
        prepare: [
          'Zoek uit waar het dichtstbijzijnde hoge terrein ligt.',
          'Houd water en eten voor 2 tot 3 dagen in huis.',
          'Zet waardevolle spullen hoger.',
        ],
        afterwards: [
          'Drink flessenwater.',
          'Eet geen voedsel dat in contact is geweest met het overstromingswater.',
          'Loop niet op blote voeten.',
        ],
      },
    },
    earthquake: {
      title: 'Aardbeving',
      summary: 'Hoe u zich beschermt tijdens de beving en daarna.',
      topActions: [
        'Ga laag bij de grond, bescherm uw hoofd en houd u vast tot het beven stopt.',
        'Binnen: kruip onder een stevige tafel, uit de buurt van glas.',
        'Ren tijdens het beven niet naar de uitgang en gebruik geen trappen of liften.',
        'Buiten: blijf uit de buurt van gebouwen, muren en palen.',
        'Rijdt u, stop dan op een open plek en blijf in de auto.',
        'Ga aan de kust na een zware of lange beving meteen naar hoog terrein. Er kan een tsunami volgen.',
      ],
      sections: {
        afterwards: [
          'Houd rekening met naschokken.',
          'Kijk of er iemand gewond is.',
          'Maak geen vuur. Er kan gas lekken.',
          'Sluit gas, water en stroom af.',
          'Gebruik geen liften.',
          'Bel alleen in geval van nood.',
        ],
        prepare: [
          'Spreek met uw gezin een plan en een ontmoetingsplek af.',
          'Zet zware meubels vast.',
          'Houd een noodpakket klaar.',
          'Leer hoe u gas, water en stroom afsluit.',
        ],
      },
    },
    tsunami: {
      title: 'Tsunami',
      summary: 'Hoe u de tekenen aan de kust herkent en waar u heen gaat.',
      topActions: [
        'Ga meteen naar hoog terrein of landinwaarts bij een tsunamiwaarschuwing, na een zware of lange aardbeving, of als de zee zich plotseling terugtrekt.',
        'Wacht niet op een officieel bevel. U hebt misschien minder dan 20 minuten.',
        'Is er een vluchtroute aangegeven, volg die dan naar het verzamelpunt.',
        'Kunt u geen hoog terrein bereiken, ga dan naar de bovenste verdiepingen van een gebouw van gewapend beton.',
        'Blijf daar tot de autoriteiten het sein veilig geven. Er kunnen meer golven volgen.',
      ],
      sections: {
        warningSigns: [
          'U voelt een zeer zware of lange aardbeving.',
          'De zee trekt zich plotseling terug.',
          'U hoort gebulder vanaf zee.',
        ],
        afterwards: [
          'Blijf weg van de kust, riviermondingen en rivieren. Er kunnen nog vele uren golven komen.',
          'Pas op voor verontreinigd water.',
        ],
        prepare: [
          'Plan uw route naar hoog terrein, vanaf uw huis en vanaf het strand.',
          'Leer de plaatselijke alarmsignalen kennen.',
        ],
      },
    },
    powerCut: {
      title: 'Stroomuitval',
      summary:
        'Hoe u giftige dampen vermijdt, op de hoogte blijft en eten koel houdt.',
      topActions: [
        'Gebruik een generator alleen buiten, op minstens 6 meter van het huis, met de uitlaat van het huis af.',
        'Gebruik een barbecue of campingbrander nooit binnen of in een garage.',
        'Spaar de batterij van uw telefoon. Gebruik hem alleen als het nodig is.',
        'Volg het nieuws via een radio op batterijen.',
      ],
      sections: {
        carbonMonoxide: [
          'Koolmonoxide heeft geen geur of kleur. Het veroorzaakt hoofdpijn, duizeligheid, misselijkheid, zwakte, verwardheid of slaperigheid.',
          'Heeft iemand deze klachten, breng dan iedereen naar buiten en bel 112.',
          'Blijf buiten tot de hulpdiensten u weer binnenlaten.',
        ],
        atHome: [
          'Houd kaarsen uit de buurt van alles wat kan branden.',
          'Zet het fornuis uit en haal stekkers uit het stopcontact. Een spanningspiek kan apparaten beschadigen als de stroom terugkomt.',
          'Laat één lamp aan, zodat u merkt wanneer de stroom terug is.',
        ],
        food: [
          'Houd de koelkast en de vriezer dicht.',
          'Een dichte koelkast houdt eten ongeveer 4 uur koud.',
          'Een dichte vriezer blijft ongeveer 48 uur koud als hij vol is, of 24 uur als hij halfvol is.',
        ],
        driving: [
          'Maak alleen noodzakelijke ritten. Verkeerslichten kunnen uitgevallen zijn.',
        ],
        prepare: [
          'Bent u afhankelijk van een elektrisch medisch apparaat of gekoelde medicijnen, zorg dan voor een noodplan.',
          'Houd water en eten voor 3 dagen in huis.',
          'Houd een zaklamp, een radio op batterijen en een opgeladen powerbank klaar.',
        ],
      },
    },
    rain: {
      title: 'Zware regen',
      summary:
        'Plotselinge overstromingen, aardverschuivingen en water op de weg.',
      topActions: [
        'Steek ondergelopen terrein niet over, te voet of met de auto. Het water kan u meesleuren en verbergt gaten en open putten.',
        'Rijd langzaam en houd rekening met water op de weg.',
        'Let op plotselinge overstromingen en aardverschuivingen. Kelders en andere ondergrondse ruimtes kunnen vollopen.',
        'Wees extra voorzichtig bij pas afgebrand terrein.',
      ],
      sections: {
        prepare: [
          'Maak afvoeren vrij, zodat het water weg kan.',
          'Berg alles op wat kan wegspoelen.',
        ],
      },
    },
    wind: {
      title: 'Harde wind',
      summary:
        'Omvallende bomen, rondvliegende voorwerpen en gevallen stroomkabels.',
      topActions: [
        'Blijf uit de buurt van bomen, te voet en met de auto.',
        'Blijf binnen als het kan en stel buitenactiviteiten uit.',
        'Zet steigers, borden en alles wat los staat of hangt vast voordat de wind toeneemt.',
      ],
      sections: {
        fallenPowerLine: [
          'Blijf uit de buurt van de kabel en van alles wat hem raakt, ook plassen.',
          'Bel 112 en waarschuw anderen.',
          'Raak iemand die mogelijk contact maakt met de kabel niet aan.',
          'Valt er een kabel op uw auto, blijf dan zitten en raak geen metaal aan.',
          'Verlaat de auto alleen als hij vlam vat. Spring eruit zonder de buitenkant aan te raken.',
        ],
        driving: [
          'Rijd langzamer en houd beide handen aan het stuur.',
          'Let op voorwerpen die de weg op waaien.',
        ],
      },
    },
    thunderstorm: {
      title: 'Onweer',
      summary: 'Wanneer en waar u schuilt voor bliksem.',
      topActions: [
        'Ga schuilen zodra u donder hoort. Komt die binnen 30 seconden na de flits, dan is het gevaar acuut.',
        'Schuil in een gebouw, uit de buurt van ramen, of in een dichte auto met een hard dak, zonder metaal aan te raken.',
        'Blijf weg van alleenstaande bomen, heuveltoppen, open terrein, stranden en water.',
        'Wacht 30 minuten na de laatste donder voordat u naar buiten gaat.',
      ],
      sections: {
        outdoors: [
          'Blijf uit de buurt van metalen voorwerpen.',
          'Ga niet fietsen.',
        ],
        atHome: [
          'Zet elektrische apparaten uit.',
          'Ga niet in bad of onder de douche.',
        ],
      },
    },
    coastal: {
      title: 'Ruwe zee',
      summary: 'Hoge golven, muistromen en de betekenis van de strandvlaggen.',
      topActions: [
        'Blijf uit de buurt van de zee. Ga niet langs de zee wandelen.',
        'Ga niet op pieren of golfbrekers.',
        'Ga niet zwemmen, surfen of op een andere manier de zee op.',
        'Vis niet vanaf kliffen.',
      ],
      sections: {
        personInWater: [
          'Ga zelf niet het water in.',
          'Bel 112.',
          'Geef vanaf een veilige plek iets aan dat drijft.',
        ],
        ripCurrent: [
          'Zwem niet tegen de stroom in.',
          'Blijf drijven en roep om hulp.',
          'Zwem evenwijdig aan het strand tot de stroming ophoudt.',
          'Ga daarna aan land, uit de buurt van de stroming.',
        ],
        boats: [
          'Keer terug naar de haven voordat de zee ruw wordt.',
          'Leg de boot extra goed vast.',
        ],
        beachFlags: [
          'Rode vlag: ga niet het water in.',
          'Gele vlag: ga niet zwemmen. Blijf waar u kunt staan.',
          'Groene vlag: u kunt zwemmen.',
          'Rood-gele vlaggen markeren de veiligste badzone.',
          'Geblokte vlag: de strandwacht is afwezig.',
        ],
      },
    },
    heat: {
      title: 'Hitte',
      summary: 'Hoe u koel blijft, op wie u let en wanneer u 112 belt.',
      topActions: [
        'Drink water voordat u dorst hebt en vermijd alcohol.',
        'Blijf van 11:00 tot 17:00 uit de directe zon.',
        'Breng 2 tot 3 uur per dag op een koele plek door.',
        'Blijf nooit in een geparkeerde auto en laat er niemand in achter.',
      ],
      sections: {
        heatStroke: [
          'Bel 112 als iemand in de hitte verward raakt, stuiptrekkingen krijgt of niet reageert.',
          'Breng de persoon in de schaduw, trek diens bovenkleding uit en koel het lichaam meteen met koud water.',
        ],
        atHome: [
          'Houd overdag de rolluiken dicht.',
          'Lucht het huis als de avond valt.',
        ],
        outdoors: [
          'Vermijd zware inspanning.',
          'Draag ruime kleding en een hoed.',
          'Smeer zonnebrandcrème met factor 30 of hoger, elke 2 uur.',
          'Werk buiten niet in uw eentje.',
        ],
        vulnerablePeople: [
          'Let op kinderen, ouderen, mensen die geïsoleerd leven, zwangeren en chronisch zieken.',
          'Houd baby’s jonger dan 6 maanden uit de zon.',
          'Hebt u een chronische ziekte of een vochtbeperking, vraag dan de gezondheidslijn om advies.',
        ],
      },
    },
    cold: {
      title: 'Kou',
      summary: 'Hoe u warm blijft en uw huis veilig verwarmt.',
      topActions: [
        'Ventileer elke ruimte met een haard of gaskachel.',
        'Zet kachels uit voordat u gaat slapen of weggaat.',
        'Draag meerdere lagen kleding, een muts en handschoenen.',
        'Neem warm eten en warme dranken.',
      ],
      sections: {
        avoid: [
          'Gebruik een terrasverwarmer nooit binnen.',
          'Gebruik nooit een vuurschaal of kolenbekken in een ruimte zonder ventilatie.',
          'Blijf niet lang buiten in de kou.',
        ],
        carbonMonoxide: [
          'Koolmonoxide heeft geen geur of kleur. Het veroorzaakt hoofdpijn, duizeligheid, misselijkheid, zwakte, verwardheid of slaperigheid.',
          'Heeft iemand deze klachten, breng dan iedereen naar buiten en bel 112.',
          'Blijf buiten tot de hulpdiensten u weer binnenlaten.',
        ],
        vulnerablePeople: ['Let op kinderen, ouderen, zieken en daklozen.'],
        driving: ['Let op ijs op de weg.'],
      },
    },
    snow: {
      title: 'Sneeuw',
      summary:
        'Wie van de weg moet blijven en wat u meeneemt als u moet rijden.',
      topActions: [
        'Vermijd besneeuwde wegen.',
        'Rijd er vooral niet met kinderen, ouderen of hulpbehoevende mensen.',
        'Rijd niet door sneeuw met een zwaar voertuig, een aanhanger of achterwielaandrijving.',
      ],
      sections: {
        driving: [
          'Controleer eerst de banden en de verwarming.',
          'Neem sneeuwkettingen mee.',
          'Vertrek met ruim voldoende brandstof.',
          'Neem eten en uw medicijnen mee.',
        ],
      },
    },
    fog: {
      title: 'Mist',
      summary: 'Hoe u rijdt bij slecht zicht.',
      topActions: [
        'Zit u achter het stuur, rijd dan langzamer.',
        'Houd meer afstand tot uw voorligger.',
        'Gebruik dimlicht of mistlicht.',
      ],
      sections: {
        avoid: ['Gebruik geen groot licht.', 'Rem niet abrupt.'],
      },
    },
  },
  kitItems: {
    water: {
      name: 'Drinkwater',
      detail: '3 liter per persoon per dag',
    },
    food: {
      name: 'Lang houdbaar eten',
      detail: 'Blikken, biscuits, noten',
    },
    medicines: {
      name: 'Uw vaste medicijnen',
    },
    firstAidKit: {
      name: 'EHBO-doos',
    },
    torch: {
      name: 'Zaklamp',
      detail: 'Met reservebatterijen',
    },
    radio: {
      name: 'Draagbare radio',
      detail: 'Op batterijen of opwindbaar',
    },
    powerBank: {
      name: 'Powerbank',
      detail: 'Opgeladen, met een kabel voor uw telefoon',
    },
    whistle: {
      name: 'Fluitje',
      detail: 'Om hulp te roepen',
    },
    penknife: {
      name: 'Zakmes',
    },
    toiletries: {
      name: 'Toiletartikelen',
    },
    documents: {
      name: 'Kopieën van belangrijke documenten',
    },
    contacts: {
      name: 'Noodcontacten op papier',
    },
    cash: {
      name: 'Contant geld',
      detail: 'Pinbetalingen kunnen uitvallen',
    },
  },
};
