import type { FirstAidText } from '../firstAidText';

export const es: FirstAidText = {
  topics: {
    cpr: {
      title: 'Reanimación (RCP)',
      summary: 'No responde y no respira con normalidad',
      keywords:
        'cpr, no respira, no está respirando, dejó de respirar, ha dejado de respirar, sin respiración, sin pulso, paro cardíaco, parada cardíaca, parada cardiorrespiratoria, desplomado, se muere, inconsciente, boquea, compresiones, masaje cardíaco, boca a boca, reanimar, resucitación, desfibrilador, dea, desa',
    },
    choking: {
      title: 'Atragantamiento',
      summary: 'Algo obstruye la vía respiratoria',
      keywords:
        'atragantado, atragantada, atraganta, atragantó, atragantando, se ahoga, no puede respirar, no puede toser, comida atascada, atascado en la garganta, tragó objeto, tragó juguete, moneda, espina, asfixia, morado, obstrucción, heimlich, golpes en la espalda',
    },
    bleeding: {
      title: 'Hemorragia',
      summary: 'Hemorragia grave, cortes y sangrado de nariz',
      keywords:
        'hemorragia, sangre, sangra, sangrar, sangrando, sangrado, corte, cortado, cortó, herida, herido, venda',
    },
    unconscious: {
      title: 'Inconsciente, pero respira',
      summary: 'Sin respuesta, pero respira con normalidad',
      keywords:
        'posición lateral de seguridad, pls, no responde, no reacciona, no despierta, desmayo, desmayado, desmayada, perdió el conocimiento, sin conocimiento, lipotimia, desplomado, coma, borracho',
    },
    chestPain: {
      title: 'Dolor en el pecho',
      summary:
        'Dolor repentino en el pecho, que puede extenderse al brazo, la espalda o la mandíbula',
      keywords:
        'infarto, infarto de miocardio, infarto agudo, ataque al corazón, ataque cardíaco, corazón, angina, opresión en el pecho, presión en el pecho, duele el pecho, dolor torácico, brazo izquierdo, sudor frío, falta de aire',
    },
    stroke: {
      title: 'Ictus',
      summary: 'Boca torcida, un brazo débil o dificultad para hablar',
      keywords:
        'derrame cerebral, acv, infarto cerebral, embolia, apoplejía, cara caída, habla arrastrada, no puede hablar, parálisis, paralizado, lado dormido, debilidad, dolor de cabeza repentino, pérdida de visión, equilibrio',
    },
    allergicReaction: {
      title: 'Reacción alérgica',
      summary: 'Hinchazón, pitos al respirar o urticaria',
      keywords:
        'alergia, alergias, alérgico, cacahuete, frutos secos, marisco, hinchado, hinchada',
    },
    drowning: {
      title: 'Ahogamiento',
      summary: 'Alguien en apuros en el agua',
      keywords:
        'se ahoga, ahogado, ahogada, ahogando, ahogarse, mar, nadar, bañista, playa',
    },
    seizure: {
      title: 'Convulsión',
      summary: 'Una crisis con rigidez o sacudidas',
      keywords:
        'convulsiones, convulsiona, convulsionando, ataque epiléptico, crisis epiléptica, epilepsia, febril, espasmos, temblores, espuma en la boca',
    },
    hypothermia: {
      title: 'Hipotermia',
      summary: 'Mucho frío, temblores, lentitud o confusión',
      keywords:
        'helado, helada, congelado, tirita, tiritando, escalofríos, temperatura baja, nieve',
    },
    burns: {
      title: 'Quemaduras',
      summary: 'Por calor, productos químicos o electricidad',
      keywords: 'quemadura, quemé, quemó, quemado, quemada, quemar',
    },
    heatIllness: {
      title: 'Golpe de calor y agotamiento',
      summary: 'Malestar con el calor o tras un gran esfuerzo',
      keywords: 'calor, sobrecalentamiento, ola de calor, sol, hipertermia',
    },
    poisoning: {
      title: 'Intoxicación',
      summary: 'Medicamentos, productos del hogar o plantas',
      keywords:
        'veneno, envenenamiento, envenenado, intoxicado, tóxico, lejía, detergente, producto de limpieza, pesticida, ciav',
    },
    smokeInhalation: {
      title: 'Humo y monóxido de carbono',
      summary: 'Tras respirar humo o gases',
      keywords: 'inhalación, inhaló, inhalado, respirado',
    },
    fractures: {
      title: 'Fracturas y traumatismos',
      summary: 'Tras una caída, un golpe o un accidente',
      keywords:
        'fractura, roto, rota, rompió, rotura, cayó, caído, lesión, traumatismo',
    },
    bitesAndStings: {
      title: 'Picaduras y mordeduras',
      summary: 'Animales marinos, insectos, garrapatas, serpientes y perros',
      keywords:
        'picadura, picó, picado, mordedura, mordeduras, mordisco, mordido, mordió, venenoso, animal',
    },
  },
  variants: {
    adult: {
      label: 'Adulto',
      description: 'Desde la pubertad',
      keywords: 'hombre, mujer, adolescente, anciano',
    },
    child: {
      label: 'Niño',
      description: 'Desde 1 año hasta la pubertad',
      keywords: 'niña, niños, chico, chica, crío',
    },
    infant: {
      label: 'Bebé',
      description: 'Lactante menor de 1 año',
      keywords: 'bebés, lactante, recién nacido, meses',
    },
    adultOrChild: {
      label: 'Adulto o niño',
      description: 'Desde 1 año',
      keywords: 'hombre, mujer, niña, embarazada',
    },
    severeBleeding: {
      label: 'Hemorragia grave',
      description: 'Mucha sangre, o un sangrado que no se detiene',
      keywords:
        'corte profundo, a chorros, arteria, puñalada, apuñalado, cuchillo, disparo, amputación, dedo amputado, torniquete, desangra',
    },
    smallCut: {
      label: 'Corte pequeño',
      description: 'Una herida leve con poca sangre',
      keywords: 'rasguño, raspón, arañazo, tirita',
    },
    nosebleed: {
      label: 'Sangrado de nariz',
      description: 'Hemorragia nasal',
      keywords: 'sangra la nariz, sangre por la nariz, epistaxis',
    },
    anaphylaxis: {
      label: 'Grave',
      description:
        'Pitos al respirar, lengua o garganta hinchada, o sensación de desmayo',
      keywords:
        'anafilaxia, shock anafiláctico, epipen, adrenalina, autoinyector, garganta cerrada, labios hinchados, cara hinchada, dificultad para respirar, falta de aire',
    },
    mildAllergy: {
      label: 'Leve',
      description: 'Solo picor, urticaria o estornudos',
      keywords: 'ronchas, sarpullido, erupción, rinitis, polen',
    },
    waterRescue: {
      label: 'Rescate',
      description: 'Otra persona se está ahogando',
      keywords: 'piscina, río, bajo el agua, tragó agua',
    },
    ripCurrent: {
      label: 'Corriente de retorno',
      description: 'El mar le aleja de la orilla',
      keywords: 'resaca, arrastrado, olas',
    },
    thermalBurn: {
      label: 'Calor',
      description: 'Llamas, líquidos u objetos calientes',
      keywords:
        'escaldadura, agua hirviendo, aceite caliente, vapor, ampolla, quemadura solar, ropa ardiendo, horno, barbacoa',
    },
    chemicalBurn: {
      label: 'Química',
      description: 'Un producto corrosivo en la piel o en los ojos',
      keywords: 'ácido, sosa cáustica, desatascador',
    },
    electricalBurn: {
      label: 'Eléctrica',
      description: 'Contacto con la electricidad',
      keywords:
        'descarga eléctrica, electrocutado, electrocución, alta tensión, enchufe',
    },
    heatStroke: {
      label: 'Golpe de calor',
      description:
        'Piel caliente con confusión, agitación, convulsión o falta de respuesta',
      keywords: 'insolación, temperatura alta, dejó de sudar',
    },
    heatExhaustion: {
      label: 'Agotamiento por calor',
      description: 'Mucho sudor, sed, dolor de cabeza o mareo, sin confusión',
      keywords: 'deshidratación, deshidratado, mareado, calambres',
    },
    swallowedPoison: {
      label: 'Ingestión',
      description: 'Ha comido o bebido algo peligroso',
      keywords:
        'tragó, tragado, bebió, ingerido, sobredosis, pastillas, drogas, alcohol, setas, bayas, pila de botón, vómitos',
    },
    poisonContact: {
      label: 'Ojos o piel',
      description: 'Un producto peligroso ha tocado los ojos o la piel',
      keywords: 'ojo, salpicadura, salpicado, espray',
    },
    smoke: {
      label: 'Humo',
      description: 'De un incendio urbano o forestal',
      keywords: 'hollín, ceniza, tos',
    },
    carbonMonoxide: {
      label: 'Monóxido de carbono',
      description:
        'Un gas sin olor ni color. Causa dolor de cabeza, mareo, náuseas y somnolencia',
      keywords:
        'co, estufa, calentador, caldera, generador, brasero, chimenea, escape',
    },
    limb: {
      label: 'Brazo o pierna',
      description: 'Dolor, hinchazón o deformidad',
      keywords:
        'hueso, hueso roto, esguince, torcedura, torcido, tobillo, luxación, dislocado, muñeca, hombro, rodilla, pie, cadera, férula',
    },
    spine: {
      label: 'Cuello o espalda',
      description:
        'Tras una caída o zambullida desde altura, un aplastamiento, o un accidente de tráfico o deportivo',
      keywords:
        'columna, cervical, médula, latigazo, accidente de coche, atropellado',
    },
    head: {
      label: 'Cabeza',
      description: 'Tras un golpe en la cabeza',
      keywords: 'conmoción, traumatismo craneal, chichón, cráneo',
    },
    wasp: {
      label: 'Abeja, avispa o avispón',
      description: 'Incluida la avispa asiática',
      keywords: 'abejas, avispas, velutina, insecto, enjambre, aguijón',
    },
    weever: {
      label: 'Pez araña',
      description: 'Dolor repentino y agudo en el pie, en aguas poco profundas',
      keywords: 'faneca brava, escarapote, pisé pez, arena, playa',
    },
    jellyfish: {
      label: 'Medusa',
      description: 'Un animal marino blando, con forma de campana',
      keywords: 'medusas, aguamala, aguaviva, tentáculos, playa',
    },
    manOWar: {
      label: 'Carabela portuguesa',
      description: 'Un flotador azul violáceo con tentáculos muy largos',
      keywords: 'physalia, fragata portuguesa, playa',
    },
    viper: {
      label: 'Víbora u otra serpiente',
      description: 'Trate toda mordedura de serpiente como una emergencia',
      keywords: 'culebra, víbora hocicuda',
    },
    dog: {
      label: 'Perro o gato',
      description: 'U otro mamífero',
      keywords: 'cachorro, murciélago, rata, zorro, rabia, tétanos',
    },
    tick: {
      label: 'Garrapata',
      description: 'Un pequeño parásito adherido a la piel',
      keywords: 'lyme, anillo rojo',
    },
    caterpillar: {
      label: 'Oruga procesionaria',
      description: 'Orugas peludas cerca de pinos, de enero a mayo',
      keywords: 'procesionaria del pino, pelos',
    },
    scorpion: {
      label: 'Escorpión (alacrán)',
      description: 'Una picadura muy dolorosa',
      keywords: 'escorpiones, alacranes',
    },
  },
  sentences: {
    // Shared
    call112: 'Llame al 112 y ponga el teléfono en altavoz.',
    watchBreathing: 'Quédese con la persona y vigile su respiración.',
    startCprIfNeeded:
      'Si la persona no responde y no respira con normalidad, inicie la reanimación.',
    noFoodOrDrink: 'No le dé nada de comer ni de beber.',
    hasBreathingTrouble: 'La persona tiene dificultad para respirar.',
    hasDoubtfulTetanusCover: 'La vacuna del tétanos puede no estar al día.',
    hasInfection:
      'Más tarde, la herida se pone roja, caliente o duele más, o aparece fiebre.',

    // CPR
    checkAdultResponse:
      'Compruebe que el lugar es seguro. Sacuda suavemente los hombros de la persona y háblele en voz alta.',
    checkChildResponse:
      'Compruebe que el lugar es seguro. Toque al niño con suavidad y háblele en voz alta.',
    checkInfantResponse:
      'Compruebe que el lugar es seguro. Dé toques en la planta del pie del bebé y háblele en voz alta.',
    callIfUnresponsive:
      '¿No responde? Llame ya al 112 y ponga el teléfono en altavoz.',
    openAdultAirway:
      'Con la persona boca arriba, incline su cabeza hacia atrás y levante la barbilla.',
    openChildAirway:
      'Con el niño boca arriba, incline un poco su cabeza hacia atrás y levante la barbilla.',
    openInfantAirway:
      'Con el bebé boca arriba, mantenga su cabeza recta, sin inclinarla hacia atrás. Levante la barbilla.',
    checkBreathing:
      'Mire, escuche y sienta si respira, durante 10 segundos como máximo. Boquear, o respirar despacio o con esfuerzo, no es respirar con normalidad.',
    decideOnCpr:
      '¿No respira con normalidad, o tiene dudas? Vaya ya al paso siguiente. Use la posición lateral de seguridad solo si la respiración es normal.',
    giveChildBreaths:
      'Tape la nariz y sople 5 veces en la boca. Cada soplo dura alrededor de 1 segundo, hasta que el pecho suba.',
    giveInfantBreaths:
      'Cubra la boca y la nariz del bebé con su boca y sople 5 veces. Cada soplo dura alrededor de 1 segundo, hasta que el pecho suba.',
    positionAdultHands:
      'Ponga el talón de una mano en el centro del pecho, en la mitad inferior del esternón. Entrelace la otra mano encima.',
    positionChildHands:
      'Ponga una mano o las dos en el centro del pecho: la mitad inferior del esternón.',
    positionInfantThumbs:
      'Ponga los dos pulgares en la mitad inferior del esternón, con las manos alrededor del pecho.',
    compressAdultChest:
      'Con los brazos rectos, comprima de 5 a 6 cm, de 100 a 120 veces por minuto. Deje que el pecho vuelva a subir del todo cada vez.',
    compressChildChest:
      'Comprima al menos un tercio de la profundidad del pecho, unos 5 cm, de 100 a 120 veces por minuto.',
    compressInfantChest:
      'Comprima al menos un tercio de la profundidad del pecho, unos 4 cm, de 100 a 120 veces por minuto.',
    alternateIfTrained:
      'Si tiene formación, dé 2 soplos cada 30 compresiones. Si no, siga comprimiendo sin parar.',
    alternateBreaths:
      'Dé 2 soplos cada 30 compresiones. Si no puede dar los soplos, siga comprimiendo sin parar.',
    sendForAed:
      'Envíe a otra persona a buscar un desfibrilador (DEA; en Portugal, DAE). Diga al 112 si hay uno cerca.',
    useAed:
      'Cuando llegue el DEA, enciéndalo. Siga su voz y al operador del 112.',
    attachAdultPads:
      'Pegue los parches en el pecho desnudo, como muestran sus dibujos.',
    attachChildPads:
      'Hasta unos 8 años o 25 kg: un parche en el pecho, otro entre los omóplatos. Use el modo pediátrico o, si no lo hay, el de adulto. Niños mayores: modo de adulto, con los parches como en los dibujos.',
    attachInfantPads:
      'Pegue un parche en el pecho y otro entre los omóplatos. Use el modo pediátrico o, si no lo hay, el de adulto.',
    resumeCompressions:
      'Nadie toca a la persona mientras el DEA analiza o da la descarga. Después, reanude enseguida las compresiones, aunque no haya habido descarga.',
    swapHelpers:
      'Si alguien puede ayudar, túrnense en las compresiones cada 1 o 2 minutos.',
    continueCpr:
      'Siga hasta que los profesionales le releven, la persona despierte o respire con normalidad, o usted se agote.',
    noPulseCheck: 'No pierda tiempo buscando el pulso.',
    noLongPause:
      'No interrumpa las compresiones más de 10 segundos para dar los soplos.',
    noLeaningOnChest:
      'No se apoye en el pecho entre las compresiones. Deje que vuelva a subir del todo.',
    noMovingFromBed:
      'No baje a la persona de la cama. En su lugar, comprima más hondo.',
    noLeavingForAed:
      'Si no tiene ayuda, no retrase la llamada ni la reanimación para buscar un DEA.',
    isUnresponsive: 'La persona no responde. Llame siempre, aunque respire.',
    hasNoPhoneSignal:
      '¿Sin teléfono o sin cobertura? Grite pidiendo ayuda. Si no viene nadie, vaya a llamar, vuelva e inicie la reanimación.',

    // Choking
    encourageCough:
      '¿Puede toser o hablar? Dígale que siga tosiendo y vigile de cerca.',
    allowInfantCough:
      '¿El bebé puede toser o llorar? Déjelo toser y vigílelo de cerca.',
    callIfUnableToCough:
      'Si no puede toser, pida a alguien que llame al 112, o llame en altavoz mientras actúa.',
    giveBackBlows:
      'Si la persona no puede toser, inclínela hacia delante y dé hasta 5 golpes firmes entre los omóplatos.',
    positionAdultFist:
      '¿Sigue atragantada? Desde detrás de la persona, ponga el puño entre el ombligo y el esternón. En caso de embarazo avanzado u obesidad, póngalo en el centro del esternón.',
    positionChildFist:
      '¿Sigue atragantado? Desde detrás del niño, ponga el puño entre el ombligo y el esternón.',
    giveAdultThrusts:
      'Con la otra mano sobre el puño, tire con fuerza hacia dentro y hacia arriba, hasta 5 veces. En el esternón, tire solo hacia dentro.',
    giveChildThrusts:
      'Con la otra mano sobre el puño, tire con fuerza hacia dentro y hacia arriba, hasta 5 veces.',
    alternateAbdominalThrusts:
      'Siga alternando 5 golpes en la espalda y 5 compresiones hasta despejar la vía respiratoria.',
    startAdultCpr: 'Si la persona deja de responder, inicie la reanimación.',
    startChildCpr:
      'Si el niño deja de responder, inicie la reanimación con 5 soplos.',
    positionInfantFaceDown:
      'Si el bebé no puede toser ni llorar, túmbelo boca abajo sobre su antebrazo, apoyado en el muslo. Sujete la cabeza y manténgala más baja que el pecho.',
    giveInfantBackBlows: 'Dé hasta 5 golpes firmes entre los omóplatos.',
    positionInfantFaceUp:
      '¿Sigue atragantado? Ponga al bebé boca arriba sobre sus rodillas.',
    giveInfantChestThrusts:
      'Con los dos pulgares en la mitad inferior del esternón, dé hasta 5 compresiones rápidas y firmes en el pecho.',
    alternateChestThrusts:
      'Siga alternando 5 golpes en la espalda y 5 compresiones en el pecho hasta despejar la vía respiratoria.',
    startInfantCpr:
      'Si el bebé deja de responder, inicie la reanimación con 5 soplos.',
    getCheckAfterThrusts:
      'Quien haya recibido compresiones necesita una revisión médica, aunque parezca estar bien.',
    noBlindSweep:
      'No busque a ciegas dentro de la boca. Saque solo un objeto que pueda ver.',
    noInfantAbdominalThrusts: 'Nunca comprima el abdomen de un bebé.',
    isUnableToCough: 'La persona no puede toser, hablar, llorar o respirar.',
    stopsResponding: 'La persona deja de responder.',
    hasLingeringCough:
      'Tras un atragantamiento leve, persiste la tos, la dificultad para tragar o la sensación de algo atascado.',

    // Bleeding
    pressOnWound:
      'Presione ya la herida con fuerza. Cúbrase la mano con un guante o una bolsa de plástico, si tiene.',
    layPersonDown: 'Siga presionando y tumbe a la persona.',
    pressThroughCloth:
      'Presione con una gasa o un paño limpio. Si hace falta, rellene la herida con el paño.',
    addCloth:
      'Si el paño se empapa, no lo retire. Ponga otro encima y presione más fuerte.',
    applyTourniquet:
      '¿Hemorragia en un brazo o una pierna, con riesgo vital, que la presión no detiene? Ponga un torniquete de 5 a 7 cm por encima de la herida, no sobre una articulación.',
    improviseTourniquet:
      'Si necesita un torniquete y no tiene, use una bufanda o una tira ancha de tela. Anude encima un palo resistente y gírelo.',
    tightenTourniquet:
      'Si usa un torniquete, apriételo hasta que deje de sangrar, aunque duela. Manténgalo apretado y anote la hora.',
    addSecondTourniquet:
      'Si un torniquete no detiene la hemorragia, ponga otro más arriba.',
    bandageWound:
      'Cuando la hemorragia esté controlada, vende la herida con firmeza.',
    keepLyingAndWarm: 'Mantenga a la persona tumbada y abrigada.',
    storeSeveredPart:
      'Si hay una parte amputada, envuélvala en un paño limpio y húmedo y métala en una bolsa cerrada. Ponga la bolsa sobre hielo.',
    noObjectRemoval:
      'No saque un objeto clavado en la herida. Presione a su alrededor.',
    noTourniquetRelease: 'No afloje el torniquete.',
    noChestWoundCover:
      'No tape, rellene ni vende una herida abierta en el pecho.',
    isBleedingHeavily: 'La hemorragia es abundante o no se detiene.',
    rinseCut: 'Lave el corte con agua del grifo.',
    dryAroundWound: 'Seque la piel alrededor de la herida.',
    coverWound: 'Cubra la herida con un apósito estéril.',
    leanForward: 'Siente a la persona erguida, inclinada hacia delante.',
    pinchNose:
      'Apriete la nariz justo por encima de los orificios de 10 a 15 minutos.',
    hasLongNosebleed: 'El sangrado es muy abundante o dura más de 15 minutos.',
    hasComplicatedNosebleed:
      'El sangrado aparece tras un golpe en la cabeza, o con mareo o falta de aire.',
    hasNosebleedRisk:
      'La persona toma anticoagulantes o tiene menos de 2 años.',

    // Unconscious but breathing
    confirmNormalBreathing:
      'Si la respiración no es normal, o si tiene dudas, inicie la reanimación.',
    holdAirwayAfterInjury:
      'Tras una caída desde altura u otro accidente grave, deje a la persona boca arriba. Levante la mandíbula con las puntas de los dedos para mantener abierta la vía respiratoria.',
    turnIfAirwayBlocked:
      'Si la vía respiratoria no se mantiene abierta, por ejemplo por un vómito, gire a la persona de lado, aunque esté herida. Mantenga la cabeza alineada con la espalda.',
    kneelBesidePerson:
      'Si no ha habido un accidente grave, arrodíllese junto a la persona para girarla de lado. Si es una embarazada, arrodíllese a la izquierda de ella.',
    positionNearArm:
      'Ponga el brazo más cercano a usted en ángulo recto con el cuerpo de la persona.',
    positionFarHand:
      'Cruce el otro brazo sobre el pecho. Sujete el dorso de esa mano contra la mejilla más cercana a usted.',
    rollOntoSide:
      'Doble la rodilla más alejada y tire de ella para girar a la persona hacia usted. Una embarazada va sobre el lado izquierdo.',
    tiltHeadBack: 'Incline la cabeza hacia atrás y levante la barbilla.',
    holdInfantOnSide:
      'Si no ha habido un accidente grave, sostenga al bebé de lado en sus brazos, con la cabeza alineada con el cuerpo.',
    recheckBreathing:
      'Compruebe la respiración al menos cada minuto. Si deja de ser normal, inicie la reanimación.',
    noSideIfGasping:
      'No tumbe de lado a quien solo boquea. Necesita reanimación.',

    // Chest pain
    sitPersonDown: 'Siente a la persona y manténgala en reposo.',
    helpWithAnginaMedicine:
      'Si tiene su propio medicamento para la angina de pecho, ayúdele a tomarlo.',
    askAboutAspirin: 'Pregunte al operador del 112 por la aspirina.',
    noEffort: 'No deje que camine ni que haga esfuerzos.',
    noOwnTransport: 'No vaya al hospital por sus propios medios.',
    hasChestPain:
      'Hay dolor repentino en el pecho, aunque solo haya durado un par de minutos.',
    hasHeartAttackSigns:
      'El dolor se extiende al brazo, la espalda o la mandíbula, o viene con sudor frío, náuseas o vómitos.',
    hasFaintHeartSigns:
      'Sospecha un infarto. En mujeres, personas mayores y personas con diabetes, puede parecer una indigestión.',

    // Stroke
    checkFace: 'Pídale que sonría. ¿Se le cae un lado de la boca?',
    checkArms: 'Pídale que levante los dos brazos. ¿Tiene uno débil?',
    checkSpeech: 'Pídale que diga algo. ¿Le cuesta hablar?',
    callOnStrokeSign: 'Basta uno de estos signos: llame ya al 112.',
    noteOnsetTime: 'Anote la hora a la que empezaron los signos.',
    settleComfortably: 'Acomode a la persona donde no pueda caerse.',
    hasStrokeSign:
      'La boca está torcida, un brazo está débil o le cuesta hablar.',
    hasOtherStrokeSign:
      'Hay pérdida repentina de visión o de equilibrio, o un dolor de cabeza repentino e intenso.',
    hadStrokeSign:
      'Ha aparecido alguno de estos signos, aunque ya haya pasado.',

    // Allergic reaction
    useInjector:
      'Si la persona tiene un autoinyector de adrenalina, úselo ya, aunque tenga dudas. Inyecte en el centro de la cara externa del muslo, como indica la etiqueta. No hace falta quitar la ropa fina.',
    callForAnaphylaxis:
      'Llame ya al 112, con o sin autoinyector. Diga «anafilaxia».',
    layWithLegsRaised:
      'Tumbe a la persona con las piernas elevadas. Una embarazada va sobre el lado izquierdo.',
    sitIfBreathless:
      'Si le cuesta respirar, deje que se siente con las piernas estiradas.',
    removeTrigger: 'Retire la causa de la reacción, si puede.',
    useSecondInjector:
      '¿No mejora 5 minutos después de la inyección? Use un segundo autoinyector, en el otro muslo.',
    noStanding:
      'No deje que se levante ni que cambie bruscamente de postura, aunque se sienta mejor.',
    hasAirwaySwelling:
      'Hay pitos al respirar, falta de aire, ronquera, dificultad para tragar, o lengua o garganta hinchada.',
    hasCirculationSigns:
      'La persona se pone pálida, está confusa, siente que se desmaya o se desploma.',
    hasSuspectedAnaphylaxis:
      'Sospecha una reacción grave, por ejemplo urticaria con dolor de barriga o vómitos tras una picadura o un alérgeno conocido.',
    hasReturningReaction:
      'Los signos vuelven. Puede ocurrir en los 3 días siguientes.',
    helpWithAllergyMedicine:
      'Ayúdele a tomar su medicamento habitual para la alergia.',
    watchForWorsening:
      'Siga vigilando. Una reacción leve puede volverse grave en minutos.',
    noRubbing: 'No frote la piel.',
    hasHivesAfterSting:
      'La urticaria se extiende por todo el cuerpo tras una picadura.',
    hasLastingHives: 'La urticaria molesta y dura un par de días.',

    // Drowning
    passFloatingObject:
      'Quédese fuera del agua. Lance o acerque algo que flote.',
    giveBreathsOnLand:
      'Ya en tierra: si la persona no responde y no respira con normalidad, dé 5 soplos boca a boca. Después inicie la reanimación, con 2 soplos cada 30 compresiones.',
    explainRescueBreath:
      'Para dar un soplo: cabeza hacia atrás, barbilla arriba, tape la nariz y sople en la boca hasta que el pecho suba. En un bebé, mantenga la cabeza recta y sople en la boca y la nariz.',
    dryChestForAed: 'Si usa un desfibrilador (DEA), seque antes el pecho.',
    warmAfterRescue:
      'Si respira con normalidad, quítele la ropa mojada y manténgala abrigada.',
    turnIfDrowsy:
      'Si está somnolienta, respira con normalidad y no tiene lesiones, túmbela de lado.',
    noUntrainedRescue:
      'No entre en el agua si no tiene formación en rescate acuático.',
    isInTroubleInWater: 'Alguien está en apuros en el agua.',
    hasLateDrowningSigns:
      'En las horas siguientes hay falta de aire, pitos al respirar, tos persistente, dolor en el pecho, somnolencia o confusión.',
    floatInCurrent: 'No luche contra la corriente. Flote.',
    shoutForHelp: 'Grite pidiendo ayuda.',
    swimSideways:
      'Nade en paralelo a la playa hasta que la corriente deje de tirar.',
    swimAshore: 'Vuelva a la orilla lejos de la corriente.',

    // Seizure
    noteSeizureTime: 'Anote la hora a la que empezó la convulsión.',
    clearObjects: 'Aparte todo lo que pueda hacerle daño.',
    padHead: 'Ponga algo blando bajo su cabeza.',
    loosenCollar: 'Quítele las gafas y aflójele el cuello de la ropa.',
    callForSeizure:
      'Llame al 112 si es su primera convulsión, si dura más de 5 minutos, si es un niño o si tiene dudas.',
    checkBreathingAfterSeizure:
      'Cuando pare la convulsión, compruebe la respiración. Si no es normal, llame al 112 e inicie la reanimación.',
    turnAfterSeizure: 'Si la persona respira con normalidad, túmbela de lado.',
    stayUntilRecovered: 'Quédese con ella hasta que se recupere del todo.',
    noRestraint: 'No la sujete, y muévala solo si está en peligro.',
    noObjectInMouth:
      'No le meta nada en la boca, no tire de la lengua ni le dé de beber.',
    hasLongSeizure: 'La convulsión dura más de 5 minutos, o le sigue otra.',
    hasFirstSeizure: 'Es su primera convulsión, o usted tiene alguna duda.',
    hasPoorRecovery:
      'La persona no despierta, está herida o no respira con normalidad.',
    hasSeizureRisk:
      'Es un niño, una embarazada, o alguien con diabetes o fiebre alta, o que ha tomado alcohol o drogas.',
    hasUsualSeizure:
      'La persona tiene epilepsia conocida, ha tenido su crisis corta habitual y se ha recuperado del todo.',

    // Hypothermia
    shelterFromCold:
      'Lleve a la persona con cuidado a un refugio, fuera del viento.',
    insulateFromGround: 'Ponga algo entre la persona y el suelo frío.',
    replaceWetClothes: 'Cambie con cuidado la ropa mojada por ropa seca.',
    coverBodyAndHead: 'Cubra el cuerpo y la cabeza, dejando la cara libre.',
    giveWarmDrink:
      'Si está bien despierta y puede tragar, dele una bebida templada y dulce.',
    warmGradually:
      'Si sigue fría pero deja de tiritar, está empeorando. Hágala entrar en calor poco a poco, con una manta eléctrica si tiene.',
    noRoughHandling: 'No le frote la piel ni la mueva con brusquedad.',
    noDirectHeat:
      'No use un baño caliente ni ponga objetos calientes sobre la piel.',
    noAlcohol: 'No le dé alcohol.',
    hasSuspectedHypothermia:
      'Sospecha hipotermia: la persona está fría y tirita, o está torpe, lenta o confusa.',

    // Burns
    stopBurning:
      'Aparte la causa de la quemadura sin ponerse en peligro. Si la ropa arde: detenerse, tirarse al suelo y rodar.',
    coolBurn: 'Enfríe la quemadura con agua corriente durante 20 minutos.',
    callForSevereBurn:
      'Mientras la enfría, llame al 112 si la quemadura es por llamas, es profunda, es mayor que la mano de la persona, o está en la cara, la garganta o los genitales.',
    removeJewellery:
      'Mientras se enfría, quite la ropa y las joyas cercanas, salvo si están pegadas a la piel.',
    keepBodyWarm: 'Mantenga abrigado el resto del cuerpo.',
    coverBurn:
      'Después de enfriar, coloque film transparente o un paño limpio y mojado sobre la quemadura, sin apretar.',
    noIceOnBurn:
      'No use hielo ni agua helada, y no meta a un niño en un baño frío.',
    noCream: 'No ponga mantequilla, aceite ni crema en la quemadura.',
    noBlisterBursting: 'No reviente las ampollas.',
    noFilmWrapping:
      'No enrolle el film alrededor de una extremidad ni lo ponga en la cara.',
    hasLargeBurn:
      'La quemadura es profunda, blanca o carbonizada, o mayor que la mano de la persona.',
    hasCriticalBurnSite:
      'La quemadura está en la cara, la boca, la garganta o los genitales, o cerca de ellos.',
    hasDangerousBurnCause:
      'La quemadura se debe a llamas, productos químicos o electricidad.',
    hasBlisters:
      'Hay ampollas, o la quemadura está en una mano, un pie o una articulación.',
    hasBurnRisk:
      'La persona tiene menos de 5 o más de 60 años, o tiene diabetes.',
    protectFromChemical: 'Protéjase primero, con guantes si tiene.',
    brushOffPowder:
      'Si el producto es un polvo seco, cepíllelo para quitarlo de la piel. No lo toque con las manos desnudas.',
    startRinsing:
      'Lave ya la piel o los ojos afectados con agua corriente. Siga lavando durante los pasos siguientes.',
    removeSoiledClothes: 'Quite la ropa manchada con el producto.',
    rinseChemicalBurn:
      'Lave la piel con agua corriente hasta que el dolor se alivie.',
    rinseEyes:
      'Si los ojos están afectados, lávelos con agua corriente durante 15 minutos, con los párpados abiertos.',
    callWhileRinsing: 'Llame al 112 en altavoz mientras lava.',
    cutPower: 'Corte la corriente antes de tocar a la persona.',
    noHighVoltageApproach:
      'No se acerque a quien esté en contacto con alta tensión, como un tendido eléctrico. Mantenga la distancia y llame al 112.',

    // Heat illness
    moveToCoolArea: 'Lleve a la persona a un lugar fresco o a la sombra.',
    removeOuterClothes: 'Quítele la ropa exterior.',
    immerseInColdWater:
      'Enfríela ya. Lo mejor es agua fría hasta el cuello, sujetando siempre la cabeza fuera del agua.',
    coolByOtherMeans:
      'Si no es posible, use una ducha fría, sábanas mojadas en agua helada o bolsas de hielo, o rocíela y abaníquela.',
    continueCooling:
      'Enfríe hasta que su temperatura baje de 39 °C. Sin termómetro, enfríe durante 15 minutos o hasta que recupere la lucidez, lo que ocurra antes.',
    noDrinkIfDrowsy: 'No dé de beber a quien no esté bien despierto.',
    noFeverMedicine: 'No le dé aspirina ni paracetamol.',
    hasHeatStrokeSigns:
      'La persona está confusa, se comporta de forma extraña, tiene una convulsión o no responde.',
    hasHighTemperature:
      'Su temperatura supera los 39 °C, deja de sudar o no puede beber sin vomitar.',
    restInCoolArea: 'Haga que la persona pare y descanse en un lugar fresco.',
    coolSkin: 'Refrésquele la piel con agua y abaníquela.',
    giveWater: 'Si está bien despierta, dele agua para beber.',
    callIfNoImprovement:
      'Quédese con ella. Llame al 112 si se muestra confusa, o si no mejora al cabo de 30 minutos.',
    hasNoImprovement: 'La persona no mejora al cabo de 30 minutos.',
    hasRemainingConcern:
      'La persona se recupera, pero a usted le sigue preocupando.',
    hasHeatRisk:
      'La persona tiene una enfermedad crónica o debe limitar los líquidos.',

    // Poisoning
    endExposure:
      'Aleje a la persona del producto tóxico, si es seguro para usted.',
    callIfSeriouslyIll:
      'Llame ya al 112 si la persona está somnolienta, no responde, tiene una convulsión, le cuesta respirar o se ha tragado una pila de botón.',
    callPoisonCentre:
      'Si no, llame sin demora al centro de toxicología (CIAV).',
    describePoisoning:
      'Tenga el envase a mano. Diga quién, qué, cuánto, cuándo, dónde y cómo.',
    rinseMouth:
      'Si la persona está despierta, pídale que se enjuague la boca y escupa.',
    layOnLeftSide: 'Túmbela sobre el lado izquierdo.',
    washSkin: 'Lave bien la piel con mucha agua.',
    noVomiting: 'No provoque el vómito.',
    noAntidote:
      'No le dé leche, agua ni carbón activado, salvo que lo indique el centro de toxicología o el 112.',
    noMouthToMouth:
      'No haga el boca a boca en caso de cianuro, sulfuro de hidrógeno, productos corrosivos o pesticidas organofosforados.',
    noEyeProducts: 'No ponga en los ojos nada que no sea agua.',
    hasSeverePoisoning:
      'La persona está somnolienta, no responde, tiene una convulsión o parece gravemente enferma.',
    hasSwallowedBattery: 'Se ha tragado una pila de botón.',
    isPoisonCentreUnreachable:
      'No consigue contactar con el centro de toxicología.',

    // Smoke and carbon monoxide
    leaveSmoke:
      'Aleje a la persona del humo y del calor, si es seguro para usted.',
    callAfterSmoke:
      'Si tiene quemaduras en la cara o le cuesta respirar, o está confusa o somnolienta, llame ya al 112.',
    stayIndoors:
      'Si solo le llega el humo de un incendio forestal, quédese dentro con puertas y ventanas cerradas. Váyase si las autoridades se lo indican.',
    recirculateAir: 'Si tiene aire acondicionado, póngalo en recirculación.',
    wearMask: 'Si tiene que salir al humo, use una mascarilla N95.',
    continueLungMedicine:
      'Quien tenga asma o EPOC debe seguir con su medicación habitual.',
    noMilk: 'No confíe en la leche. No es un remedio contra el humo.',
    noIndoorBurning: 'No queme nada dentro de casa.',
    hasSevereSmokeSigns:
      'La persona tiene quemaduras en la cara, está confusa o somnolienta, o no responde.',
    hasOtherSmokeSigns:
      'La persona ha inhalado humo, pero no tiene ninguno de los signos que requieren el 112.',
    goOutside: 'Saque ya a todos al aire libre.',
    stayOutside:
      'Quédese fuera hasta que los servicios de emergencia digan que puede volver a entrar.',
    noIndoorGenerator:
      'Nunca encienda un generador en un espacio cerrado. Manténgalo al menos a 6 metros de la casa, con el escape hacia el lado opuesto.',
    hasMonoxideSigns:
      'Sospecha de monóxido de carbono: alguien tiene dolor de cabeza, mareo, náuseas, debilidad, confusión o somnolencia.',

    // Fractures and head injury
    supportLimb:
      'Si tiene dudas, trátelo como una fractura. Mantenga la extremidad inmóvil, en la posición en que la encontró.',
    callForSevereFracture:
      'Llame al 112 si la extremidad está deformada, se ve el hueso, el dolor es intenso, o puede haber fractura de muslo, cadera o pelvis.',
    padLimb:
      'Sujete las articulaciones por encima y por debajo de la lesión con algo acolchado.',
    coverOpenFracture:
      'Si hay una herida abierta, cúbrala con un paño limpio. Presione alrededor del hueso, no sobre él.',
    coolClosedInjury:
      'Si la piel está intacta, aplique una bolsa de frío envuelta en un paño, durante 20 minutos como máximo.',
    splintForTransport:
      'Entablille la extremidad si hay que trasladar a la persona por terreno irregular.',
    getFractureCare:
      'Busque atención médica ante cualquier posible fractura o luxación.',
    noStraightening: 'No intente enderezar el hueso.',
    noUnsupportedMove:
      'No mueva a la persona antes de sujetar la lesión, salvo que esté en peligro.',
    noLegRaising:
      'No eleve las piernas si hay una lesión en una pierna, la cadera o la pelvis.',
    hasDeformedLimb:
      'La extremidad está deformada, se ve el hueso, o el dolor o la hinchazón son intensos.',
    hasMajorFracture:
      'La lesión está en el muslo, la cadera, la pelvis, el cuello o la espalda.',
    hasOtherFracture: 'Sospecha cualquier otra fractura o luxación.',
    keepHeadStill:
      'Si la persona está despierta, pídale que se quede quieta y no mueva la cabeza.',
    openAirwayWithJawThrust:
      'Si no responde, levante la mandíbula con las puntas de los dedos para abrir la vía respiratoria. Respirar importa más que mantener el cuello inmóvil.',
    noForcedPosition: 'No fuerce la cabeza ni el cuello a ninguna posición.',
    noMoveWithSpineInjury:
      'No mueva a la persona, salvo que esté en peligro o haya que ayudarla a respirar.',
    hasSuspectedSpineInjury:
      'Sospecha cualquier lesión en el cuello o la espalda.',
    checkHeadInjurySigns:
      'Si ha perdido el conocimiento, aunque sea un momento, o no parece la misma persona, llame ya al 112.',
    protectNeck:
      'Si el cuello también puede estar lesionado, pídale que no mueva la cabeza.',
    watchAfterHeadInjury:
      'Vigile a la persona durante 24 horas, aunque parezca estar bien.',
    hasAlteredConsciousness:
      'Hay pérdida de conocimiento, una convulsión, o un cambio en la conducta o el habla.',
    hasConcussionSigns:
      'La persona vomita más de una vez, o tiene la visión alterada o un dolor de cabeza intenso que no cesa.',
    hasLimbWeakness: 'Hay debilidad u hormigueo en un brazo o una pierna.',
    hasFluidFromEar:
      'Sale sangre o líquido transparente de la nariz o de un oído.',

    // Bites and stings
    hasAnaphylaxisSigns:
      'Hay signos de alergia grave: pitos al respirar, lengua o garganta hinchada, o sensación de desmayo.',
    escapeSwarm: 'Si hay un enjambre, corra a un refugio.',
    scrapeSting: 'Si el aguijón sigue en la piel, ráspelo con una tarjeta.',
    callForMouthSting:
      '¿Picadura en la boca o la garganta? Llame al 112 y chupe hielo mientras espera.',
    washWithSoap: 'Lave la zona con jabón y agua corriente.',
    applyColdPack: 'Enfríe la zona con una bolsa de frío envuelta en un paño.',
    removeRings:
      'Quite anillos, relojes y todo lo que apriete cerca de la zona.',
    callForSevereAllergy:
      '¿Pitos al respirar, lengua o garganta hinchada, o sensación de desmayo, ahora o más tarde? Llame al 112: puede ser una reacción alérgica grave.',
    noSqueezingSting: 'No apriete el aguijón, no use pinzas ni se rasque.',
    hasMouthSting: 'La picadura está en la boca o la garganta.',
    hasManyStings:
      'Hay muchas picaduras, o la reacción empeora en las primeras 24 horas.',
    hasLargeSwelling:
      'La hinchazón mide más de 10 cm, o los labios o los párpados se hinchan mucho.',
    askLifeguard: 'Salga del agua. Pida ayuda a un socorrista, si lo hay.',
    soakInHotWater:
      'Sumerja la zona en agua tan caliente como soporte, a 45 °C como máximo, de 30 a 90 minutos.',
    removeSpines: 'Saque las espinas grandes con unas pinzas.',
    noWeeverIce:
      'No use hielo, no toque las espinas con las manos desnudas ni cierre la herida.',
    hasSevereSeaSting:
      'Hay dolor en el pecho, una convulsión, vómitos, o hinchazón o hemorragia graves.',
    hasLastingSeaSting:
      'El dolor no se alivia, o la picadura está en la cara o los genitales.',
    hasSpineNearJoint:
      'Hay una espina clavada cerca de una articulación o un tendón.',
    rinseWithSeaWater:
      'Lave la zona con agua de mar, no con agua dulce. No frote.',
    removeTentacles: 'Retire los tentáculos con unas pinzas.',
    scrapeSkin: 'Raspe suavemente la piel con una tarjeta.',
    warmJellyfishSting:
      'Aplique calor, a 45 °C como máximo, de 20 a 30 minutos. Si no tiene nada caliente, use una bolsa de frío envuelta en un paño.',
    noVinegar: 'No use vinagre ni orina.',
    noFreshWater: 'No use agua dulce, alcohol ni amoníaco.',
    noRubbingOrBandage: 'No frote ni vende la zona.',
    warmManOWarSting:
      'Aplique una compresa caliente, a 40 °C, durante unos 20 minutos. Solo para este animal, el IPMA indica vinagre sin diluir como alternativa.',
    noTouchingManOWar: 'No toque el animal, aunque esté muerto.',
    needsStingCheck:
      'Se aconseja una revisión médica tras cualquier picadura de este animal.',
    lieStill: 'Tumbe a la persona y manténgala quieta.',
    keepBittenLimbStill:
      'Mantenga inmóvil la extremidad mordida, a la altura del corazón o por debajo.',
    carryPerson:
      'Si hay que trasladar a la persona, transpórtela. No deje que camine.',
    photographSnake:
      'Fotografíe la serpiente solo si es seguro. No intente atraparla.',
    noTourniquet: 'No use un torniquete ni un vendaje apretado.',
    noIceOrHeat: 'No aplique hielo ni calor.',
    noCuttingOrSucking: 'No corte ni succione la mordedura.',
    hasSnakeBite: 'Una serpiente ha mordido a alguien. Llame siempre.',
    stopBiteBleeding:
      'Si la herida sangra mucho, presiónela con fuerza y llame al 112.',
    callHealthLineForBite:
      'Si la mordedura ha roto la piel, llame a la línea de salud.',
    noApproachingStrays: 'No se acerque a animales callejeros.',
    hasBrokenSkin: 'La mordedura ha roto la piel.',
    hasRabiesExposure:
      'La mordedura, el arañazo o el lametón ocurrió en un país con rabia. Llame sin demora.',
    hasBatContact:
      'Un murciélago ha mordido, arañado o lamido a la persona, aunque no haya dejado marca. Llame sin demora.',
    gripTick:
      'Cuanto antes, agarre la garrapata a ras de piel con un extractor de garrapatas o unas pinzas finas.',
    pullTick: 'Tire despacio y con firmeza hasta que salga.',
    disinfectBite: 'Lave y desinfecte la picadura.',
    noteTickDate: 'Anote la fecha y el lugar de la picadura.',
    noSqueezingTick: 'No apriete el cuerpo de la garrapata.',
    noTickRemedies: 'No le aplique calor, vaselina, gasolina ni disolventes.',
    hasTickFever:
      'Aparece fiebre, cansancio o dolor articular tras la picadura.',
    hasTickRash: 'Aparece un sarpullido, un anillo rojo o una costra negra.',
    undressAndShower: 'Quítese la ropa y dúchese, solo con agua.',
    liftHairs: 'Retire de la piel los pelos de la oruga con cinta adhesiva.',
    askPoisonCentre: 'Pida consejo al centro de toxicología (CIAV).',
    takePetToVet:
      'Si una mascota ha tenido una oruga en la boca, llévela ya al veterinario.',
    noApproachingNests: 'No se acerque a las orugas ni a sus nidos.',
    hasCaterpillarReaction:
      'La reacción en la piel es fuerte, pican los ojos o la persona vomita.',
    keepLimbStill: 'Mantenga inmóvil la extremidad afectada.',
  },
};
