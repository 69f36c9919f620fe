import type { FirstAidText } from '../firstAidText';

export const fr: FirstAidText = {
  topics: {
    cpr: {
      title: 'Réanimation (RCP)',
      summary: 'Ne répond pas et ne respire pas normalement',
      keywords:
        'cpr, ne respire pas, ne respire plus, arrêt respiratoire, pas de respiration, pas de pouls, arrêt cardiaque, cœur arrêté, effondré, inanimé, en train de mourir, inconscient, massage cardiaque, compressions, bouche-à-bouche, insufflations, réanimer, défibrillateur, dae',
    },
    choking: {
      title: 'Étouffement',
      summary: 'Quelque chose bloque les voies respiratoires',
      keywords:
        's’étouffe, étouffer, étouffé, s’étrangle, avalé de travers, fausse route, ne peut pas respirer, ne peut plus respirer, ne peut pas tousser, aliment coincé, coincé dans la gorge, avalé objet, avalé jouet, pièce, arête, suffoque, devient bleu, obstruction, heimlich, claques dans le dos',
    },
    bleeding: {
      title: 'Saignement',
      summary: 'Hémorragie, coupures et saignement de nez',
      keywords:
        'saignement, sang, saigne, saigner, coupure, coupé, plaie, blessure, blessé, bandage',
    },
    unconscious: {
      title: 'Inconscient, mais respire',
      summary: 'Aucune réponse, mais respire normalement',
      keywords:
        'position latérale de sécurité, pls, inconsciente, ne répond pas, ne réagit pas, ne se réveille pas, évanoui, évanouie, évanouissement, perte de connaissance, perdu connaissance, malaise, syncope, inanimé, coma, ivre',
    },
    chestPain: {
      title: 'Douleur dans la poitrine',
      summary:
        'Douleur soudaine dans la poitrine, qui peut gagner le bras, le dos ou la mâchoire',
      keywords:
        'crise cardiaque, infarctus, cœur, angine de poitrine, douleur thoracique, oppression, poitrine serrée, mal à la poitrine, bras gauche, sueurs froides, essoufflé',
    },
    stroke: {
      title: 'AVC',
      summary: 'Bouche déviée, bras faible ou difficulté à parler',
      keywords:
        'accident vasculaire cérébral, attaque cérébrale, visage affaissé, bouche tordue, trouble de la parole, ne peut pas parler, paralysie, paralysé, engourdi d’un côté, faiblesse, mal de tête soudain, perte de vision, équilibre',
    },
    allergicReaction: {
      title: 'Réaction allergique',
      summary: 'Gonflement, respiration sifflante ou urticaire',
      keywords:
        'allergie, allergies, cacahuète, arachide, noix, fruits de mer, gonflé, gonflée, enflé',
    },
    drowning: {
      title: 'Noyade',
      summary: 'Quelqu’un en difficulté dans l’eau',
      keywords:
        'se noie, noyé, noyée, noyer, mer, océan, nager, baigneur, plage',
    },
    seizure: {
      title: 'Convulsions',
      summary: 'Une crise avec raideur ou secousses',
      keywords:
        'convulsion, convulse, crise d’épilepsie, épileptique, fébrile, spasmes, tremblements, bave',
    },
    hypothermia: {
      title: 'Hypothermie',
      summary: 'Grand froid, frissons, lenteur ou confusion',
      keywords:
        'gelé, gelée, glacé, frigorifié, grelotte, température basse, neige',
    },
    burns: {
      title: 'Brûlures',
      summary: 'Par la chaleur, un produit chimique ou l’électricité',
      keywords: 'brûlure, brûlé, brûlée, brûler',
    },
    heatIllness: {
      title: 'Coup de chaleur et épuisement',
      summary: 'Malaise par forte chaleur ou après un gros effort',
      keywords:
        'chaleur, surchauffe, trop chaud, canicule, soleil, hyperthermie',
    },
    poisoning: {
      title: 'Intoxication',
      summary: 'Médicaments, produits ménagers ou plantes',
      keywords:
        'poison, empoisonnement, empoisonné, intoxiqué, toxique, javel, lessive, détergent, pesticide, antipoison, ciav',
    },
    smokeInhalation: {
      title: 'Fumée et monoxyde de carbone',
      summary: 'Après avoir respiré de la fumée ou des gaz',
      keywords: 'inhalation, inhalé',
    },
    fractures: {
      title: 'Fractures et traumatismes',
      summary: 'Après une chute, un choc ou un accident',
      keywords: 'fracture, fracturé, cassé, cassée, tombé, tombée, traumatisme',
    },
    bitesAndStings: {
      title: 'Piqûres et morsures',
      summary: 'Animaux marins, insectes, tiques, serpents et chiens',
      keywords:
        'piqûre, piqué, piquée, morsure, morsures, mordu, mordue, venin, venimeux, animal',
    },
  },
  variants: {
    adult: {
      label: 'Adulte',
      description: 'À partir de la puberté',
      keywords: 'homme, femme, adolescent, âgée',
    },
    child: {
      label: 'Enfant',
      description: 'De 1 an à la puberté',
      keywords: 'enfants, garçon, fillette, gamin',
    },
    infant: {
      label: 'Bébé',
      description: 'Nourrisson de moins de 1 an',
      keywords: 'bébés, nourrisson, nouveau-né, mois',
    },
    adultOrChild: {
      label: 'Adulte ou enfant',
      description: 'À partir de 1 an',
      keywords: 'homme, femme, garçon, enceinte',
    },
    severeBleeding: {
      label: 'Hémorragie',
      description: 'Beaucoup de sang, ou un saignement qui ne s’arrête pas',
      keywords:
        'coupure profonde, entaille, gicle, artère, poignardé, couteau, balle, amputation, doigt sectionné, garrot',
    },
    smallCut: {
      label: 'Petite coupure',
      description: 'Une plaie légère qui saigne peu',
      keywords: 'égratignure, écorchure, éraflure, pansement',
    },
    nosebleed: {
      label: 'Saignement de nez',
      description: 'Du sang coule du nez',
      keywords: 'saigne du nez, nez qui saigne, épistaxis',
    },
    anaphylaxis: {
      label: 'Grave',
      description:
        'Respiration sifflante, langue ou gorge gonflée, ou sensation de malaise',
      keywords:
        'anaphylaxie, choc anaphylactique, œdème de quincke, epipen, stylo d’adrénaline, auto-injecteur, gorge serrée, lèvres gonflées, visage gonflé, du mal à respirer',
    },
    mildAllergy: {
      label: 'Légère',
      description:
        'Seulement des démangeaisons, de l’urticaire ou des éternuements',
      keywords: 'boutons, plaques, éruption, gratte, rhume des foins, pollen',
    },
    waterRescue: {
      label: 'Sauvetage',
      description: 'Quelqu’un d’autre se noie',
      keywords: 'piscine, rivière, sous l’eau, bu la tasse',
    },
    ripCurrent: {
      label: 'Courant d’arrachement',
      description: 'La mer vous entraîne vers le large',
      keywords: 'baïne, emporté, vagues',
    },
    thermalBurn: {
      label: 'Chaleur',
      description: 'Flammes, liquides ou objets chauds',
      keywords:
        'ébouillanté, eau bouillante, huile chaude, vapeur, cloque, ampoule, coup de soleil, vêtements en feu, four, barbecue',
    },
    chemicalBurn: {
      label: 'Chimique',
      description: 'Un produit corrosif sur la peau ou dans les yeux',
      keywords: 'acide, soude caustique, déboucheur',
    },
    electricalBurn: {
      label: 'Électrique',
      description: 'Contact avec l’électricité',
      keywords:
        'décharge électrique, électrocuté, électrocution, électrisation, haute tension, prise',
    },
    heatStroke: {
      label: 'Coup de chaleur',
      description:
        'Peau chaude avec confusion, agitation, convulsions ou absence de réponse',
      keywords: 'insolation, température élevée, ne transpire plus',
    },
    heatExhaustion: {
      label: 'Épuisement',
      description:
        'Fortes sueurs, soif, mal de tête ou vertiges, sans confusion',
      keywords: 'déshydratation, déshydraté, épuisé, crampes',
    },
    swallowedPoison: {
      label: 'Ingestion',
      description: 'Un produit dangereux a été mangé ou bu',
      keywords:
        'avalé, ingéré, overdose, surdose, comprimés, cachets, drogue, alcool, champignons, baies, pile bouton, vomissements',
    },
    poisonContact: {
      label: 'Yeux ou peau',
      description: 'Un produit dangereux a touché les yeux ou la peau',
      keywords: 'œil, projection, éclaboussure, spray',
    },
    smoke: {
      label: 'Fumée',
      description: 'D’un incendie de bâtiment ou d’un feu de forêt',
      keywords: 'suie, cendres, toux',
    },
    carbonMonoxide: {
      label: 'Monoxyde de carbone',
      description:
        'Un gaz sans odeur ni couleur. Il provoque maux de tête, vertiges, nausées et somnolence',
      keywords:
        'co, chauffage, chaudière, chauffe-eau, groupe électrogène, brasero, cheminée, échappement',
    },
    limb: {
      label: 'Bras ou jambe',
      description: 'Douleur, gonflement ou déformation',
      keywords:
        'os, os cassé, entorse, foulure, tordu, cheville, luxation, déboîté, poignet, épaule, genou, pied, hanche, attelle',
    },
    spine: {
      label: 'Cou ou dos',
      description:
        'Après une chute ou un plongeon de haut, un écrasement, ou un accident de la route ou de sport',
      keywords:
        'colonne vertébrale, nuque, cervicales, coup du lapin, accident de voiture',
    },
    head: {
      label: 'Tête',
      description: 'Après un choc à la tête',
      keywords: 'commotion, traumatisme crânien, cogné, bosse, crâne',
    },
    wasp: {
      label: 'Abeille, guêpe ou frelon',
      description: 'Y compris le frelon asiatique',
      keywords: 'abeilles, guêpes, insecte, essaim, dard',
    },
    weever: {
      label: 'Vive',
      description: 'Douleur soudaine et aiguë au pied, en eau peu profonde',
      keywords: 'poisson-araignée, marché sur un poisson, sable, plage',
    },
    jellyfish: {
      label: 'Méduse',
      description: 'Un animal marin mou, en forme de cloche',
      keywords: 'méduses, tentacules, plage',
    },
    manOWar: {
      label: 'Physalie (galère portugaise)',
      description: 'Un flotteur bleu-violet aux très longs tentacules',
      keywords: 'caravelle portugaise, vessie de mer, plage',
    },
    viper: {
      label: 'Vipère ou autre serpent',
      description: 'Traitez toute morsure de serpent comme une urgence',
      keywords: 'couleuvre, aspic',
    },
    dog: {
      label: 'Chien ou chat',
      description: 'Ou un autre mammifère',
      keywords: 'chiot, chauve-souris, rat, renard, rage, tétanos',
    },
    tick: {
      label: 'Tique',
      description: 'Un petit parasite fixé à la peau',
      keywords: 'lyme, anneau rouge',
    },
    caterpillar: {
      label: 'Chenille processionnaire',
      description: 'Des chenilles poilues près des pins, de janvier à mai',
      keywords: 'processionnaire du pin, poils',
    },
    scorpion: {
      label: 'Scorpion',
      description: 'Une piqûre très douloureuse',
      keywords: 'scorpions',
    },
  },
  sentences: {
    // Shared
    call112: 'Appelez le 112 et activez le haut-parleur.',
    watchBreathing: 'Restez avec la personne et surveillez sa respiration.',
    startCprIfNeeded:
      'Si la personne ne répond pas et ne respire pas normalement, commencez la réanimation.',
    noFoodOrDrink: 'Ne donnez rien à manger ni à boire.',
    hasBreathingTrouble: 'La personne a du mal à respirer.',
    hasDoubtfulTetanusCover:
      'Le vaccin contre le tétanos n’est peut-être pas à jour.',
    hasInfection:
      'Plus tard, la plaie devient rouge, chaude ou plus douloureuse, ou de la fièvre apparaît.',

    // CPR
    checkAdultResponse:
      'Vérifiez qu’il n’y a pas de danger. Secouez doucement les épaules de la personne et parlez fort.',
    checkChildResponse:
      'Vérifiez qu’il n’y a pas de danger. Touchez doucement l’enfant et parlez fort.',
    checkInfantResponse:
      'Vérifiez qu’il n’y a pas de danger. Tapotez la plante du pied du bébé et parlez fort.',
    callIfUnresponsive:
      'Pas de réponse ? Appelez tout de suite le 112 et activez le haut-parleur.',
    openAdultAirway:
      'La personne sur le dos, basculez sa tête en arrière et soulevez le menton.',
    openChildAirway:
      'L’enfant sur le dos, basculez un peu sa tête en arrière et soulevez le menton.',
    openInfantAirway:
      'Le bébé sur le dos, gardez sa tête droite, sans la basculer en arrière. Soulevez le menton.',
    checkBreathing:
      'Regardez, écoutez et sentez la respiration, 10 secondes au plus. Des halètements, des râles, ou un souffle lent ou difficile, ne sont pas une respiration normale.',
    decideOnCpr:
      'La respiration n’est pas normale, ou vous avez un doute ? Passez tout de suite à l’étape suivante. Utilisez la position latérale de sécurité seulement si la respiration est normale.',
    giveChildBreaths:
      'Pincez le nez et soufflez 5 fois dans la bouche. Soufflez environ 1 seconde à chaque fois, jusqu’à ce que la poitrine se soulève.',
    giveInfantBreaths:
      'Couvrez la bouche et le nez du bébé avec votre bouche et soufflez 5 fois. Soufflez environ 1 seconde à chaque fois, jusqu’à ce que la poitrine se soulève.',
    positionAdultHands:
      'Posez le talon d’une main au centre de la poitrine, sur la moitié inférieure du sternum. Posez l’autre dessus, doigts entrelacés.',
    positionChildHands:
      'Posez une main ou les deux au centre de la poitrine : la moitié inférieure du sternum.',
    positionInfantThumbs:
      'Posez les deux pouces sur la moitié inférieure du sternum, les mains autour de la poitrine.',
    compressAdultChest:
      'Bras tendus, enfoncez de 5 à 6 cm, 100 à 120 fois par minute. Laissez la poitrine remonter complètement à chaque fois.',
    compressChildChest:
      'Enfoncez d’au moins un tiers de l’épaisseur de la poitrine, environ 5 cm, 100 à 120 fois par minute.',
    compressInfantChest:
      'Enfoncez d’au moins un tiers de l’épaisseur de la poitrine, environ 4 cm, 100 à 120 fois par minute.',
    alternateIfTrained:
      'Si vous avez une formation, soufflez 2 fois toutes les 30 compressions. Sinon, continuez à comprimer sans arrêt.',
    alternateBreaths:
      'Soufflez 2 fois toutes les 30 compressions. Si vous ne pouvez pas souffler, continuez à comprimer sans arrêt.',
    sendForAed:
      'Envoyez quelqu’un d’autre chercher un défibrillateur (DAE). Dites au 112 s’il y en a un à proximité.',
    useAed:
      'Dès que le DAE arrive, allumez-le. Suivez sa voix et l’opérateur du 112.',
    attachAdultPads:
      'Collez les électrodes sur la poitrine nue, comme sur leurs dessins.',
    attachChildPads:
      'En dessous d’environ 8 ans ou 25 kg : une électrode sur la poitrine, l’autre entre les omoplates. Utilisez le mode enfant ou, à défaut, le mode adulte. Enfant plus âgé : mode adulte, électrodes comme sur les dessins.',
    attachInfantPads:
      'Collez une électrode sur la poitrine et l’autre entre les omoplates. Utilisez le mode enfant ou, à défaut, le mode adulte.',
    resumeCompressions:
      'Personne ne touche la victime pendant l’analyse ou le choc du DAE. Reprenez ensuite aussitôt les compressions, même s’il n’y a pas eu de choc.',
    swapHelpers:
      'Si quelqu’un peut aider, relayez-vous pour les compressions toutes les 1 à 2 minutes.',
    continueCpr:
      'Continuez jusqu’à ce que les secours prennent le relais, que la personne se réveille ou respire normalement, ou que vous soyez à bout de forces.',
    noPulseCheck: 'Ne perdez pas de temps à chercher le pouls.',
    noLongPause:
      'N’interrompez pas les compressions plus de 10 secondes pour souffler.',
    noLeaningOnChest:
      'Ne restez pas en appui sur la poitrine entre les compressions. Laissez-la remonter complètement.',
    noMovingFromBed:
      'Ne descendez pas la personne d’un lit. Appuyez plutôt plus profondément.',
    noLeavingForAed:
      'Si vous n’avez pas d’aide, ne retardez ni l’appel ni la réanimation pour aller chercher un DAE.',
    isUnresponsive:
      'La personne ne répond pas. Appelez toujours, même si elle respire.',
    hasNoPhoneSignal:
      'Pas de téléphone ou pas de réseau ? Criez à l’aide. Si personne ne vient, allez téléphoner, puis revenez et commencez la réanimation.',

    // Choking
    encourageCough:
      'La personne peut tousser ou parler ? Dites-lui de continuer à tousser et surveillez-la de près.',
    allowInfantCough:
      'Le bébé peut tousser ou pleurer ? Laissez-le tousser et surveillez-le de près.',
    callIfUnableToCough:
      'Si la toux est impossible, faites appeler le 112, ou appelez en haut-parleur tout en agissant.',
    giveBackBlows:
      'Si la personne ne peut pas tousser, penchez-la en avant et donnez jusqu’à 5 claques fermes entre les omoplates.',
    positionAdultFist:
      'Toujours bloqué ? Derrière la personne, mettez votre poing entre son nombril et son sternum. En fin de grossesse ou en cas d’obésité, mettez-le plutôt au milieu du sternum.',
    positionChildFist:
      'Toujours bloqué ? Derrière l’enfant, mettez votre poing entre son nombril et son sternum.',
    giveAdultThrusts:
      'L’autre main sur le poing, tirez d’un coup sec vers vous et vers le haut, jusqu’à 5 fois. Sur le sternum, tirez droit vers vous.',
    giveChildThrusts:
      'L’autre main sur le poing, tirez d’un coup sec vers vous et vers le haut, jusqu’à 5 fois.',
    alternateAbdominalThrusts:
      'Alternez 5 claques dans le dos et 5 compressions jusqu’à ce que l’air passe.',
    startAdultCpr: 'Si la personne ne répond plus, commencez la réanimation.',
    startChildCpr:
      'Si l’enfant ne répond plus, commencez la réanimation en soufflant 5 fois.',
    positionInfantFaceDown:
      'Si le bébé ne peut ni tousser ni pleurer, couchez-le à plat ventre sur votre avant-bras, posé sur votre cuisse. Soutenez la tête et gardez-la plus basse que la poitrine.',
    giveInfantBackBlows: 'Donnez jusqu’à 5 claques fermes entre les omoplates.',
    positionInfantFaceUp:
      'Toujours bloqué ? Retournez le bébé sur le dos, sur vos genoux.',
    giveInfantChestThrusts:
      'Les deux pouces sur la moitié inférieure du sternum, faites jusqu’à 5 compressions sèches de la poitrine.',
    alternateChestThrusts:
      'Alternez 5 claques dans le dos et 5 compressions de la poitrine jusqu’à ce que l’air passe.',
    startInfantCpr:
      'Si le bébé ne répond plus, commencez la réanimation en soufflant 5 fois.',
    getCheckAfterThrusts:
      'Toute personne qui a reçu des compressions doit voir un médecin, même si elle semble aller bien.',
    noBlindSweep:
      'Ne fouillez pas la bouche à l’aveugle. Retirez seulement un objet que vous voyez.',
    noInfantAbdominalThrusts: 'N’appuyez jamais sur le ventre d’un bébé.',
    isUnableToCough:
      'La personne ne peut pas tousser, parler, pleurer ou respirer.',
    stopsResponding: 'La personne ne répond plus.',
    hasLingeringCough:
      'Après un étouffement léger, il reste une toux, une gêne pour avaler ou une sensation de blocage.',

    // Bleeding
    pressOnWound:
      'Appuyez tout de suite très fort sur la plaie. Protégez votre main avec un gant ou un sac plastique si vous en avez.',
    layPersonDown: 'Continuez d’appuyer et allongez la personne.',
    pressThroughCloth:
      'Appuyez avec une compresse ou un linge propre. Au besoin, tassez-le dans la plaie.',
    addCloth:
      'Si le sang traverse, laissez le linge en place. Ajoutez-en un par-dessus et appuyez plus fort.',
    applyTourniquet:
      'Hémorragie d’un bras ou d’une jambe, qui menace la vie et que la pression n’arrête pas ? Posez un garrot 5 à 7 cm au-dessus de la plaie, pas sur une articulation.',
    improviseTourniquet:
      'S’il faut un garrot et que vous n’en avez pas, utilisez une écharpe ou une large bande de tissu. Nouez un bâton solide dessus et tournez-le.',
    tightenTourniquet:
      'Si vous posez un garrot, serrez jusqu’à l’arrêt du saignement, même si cela fait mal. Gardez-le serré et notez l’heure.',
    addSecondTourniquet:
      'Si un garrot n’arrête pas le saignement, posez-en un autre plus haut.',
    bandageWound: 'Une fois le saignement maîtrisé, bandez fermement la plaie.',
    keepLyingAndWarm: 'Gardez la personne allongée et au chaud.',
    storeSeveredPart:
      'Si une partie est sectionnée, enveloppez-la dans un linge propre et humide et mettez-la dans un sac fermé. Posez le sac sur de la glace.',
    noObjectRemoval:
      'Ne retirez pas un objet planté dans la plaie. Appuyez autour.',
    noTourniquetRelease: 'Ne desserrez pas le garrot.',
    noChestWoundCover:
      'Ne couvrez pas une plaie ouverte à la poitrine, n’y tassez rien et ne la bandez pas.',
    isBleedingHeavily: 'Le saignement est abondant ou ne s’arrête pas.',
    rinseCut: 'Rincez la coupure sous le robinet.',
    dryAroundWound: 'Séchez la peau autour de la plaie.',
    coverWound: 'Couvrez la plaie d’un pansement stérile.',
    leanForward: 'Asseyez la personne, le buste penché en avant.',
    pinchNose:
      'Pincez le nez juste au-dessus des narines pendant 10 à 15 minutes.',
    hasLongNosebleed:
      'Le saignement est très abondant ou dure plus de 15 minutes.',
    hasComplicatedNosebleed:
      'Le saignement suit un choc à la tête, ou s’accompagne de vertiges ou d’essoufflement.',
    hasNosebleedRisk:
      'La personne prend des anticoagulants ou a moins de 2 ans.',

    // Unconscious but breathing
    confirmNormalBreathing:
      'Si la respiration n’est pas normale, ou en cas de doute, commencez la réanimation.',
    holdAirwayAfterInjury:
      'Après une chute de hauteur ou un autre accident grave, laissez la personne sur le dos. Soulevez sa mâchoire inférieure du bout des doigts pour laisser passer l’air.',
    turnIfAirwayBlocked:
      'Si l’air ne passe pas, par exemple à cause de vomissements, tournez la personne sur le côté, même si elle est blessée. Gardez la tête dans l’axe du dos.',
    kneelBesidePerson:
      'S’il n’y a pas eu d’accident grave, agenouillez-vous près de la personne pour la tourner sur le côté. Pour une femme enceinte, agenouillez-vous à sa gauche.',
    positionNearArm: 'Écartez à angle droit son bras le plus proche de vous.',
    positionFarHand:
      'Ramenez l’autre bras en travers. Tenez le dos de cette main contre la joue la plus proche de vous.',
    rollOntoSide:
      'Pliez le genou opposé et tirez dessus pour faire rouler la personne vers vous. Placez une femme enceinte sur son côté gauche.',
    tiltHeadBack: 'Basculez la tête en arrière et soulevez le menton.',
    holdInfantOnSide:
      'S’il n’y a pas eu d’accident grave, tenez le bébé sur le côté dans vos bras, la tête dans l’axe du corps.',
    recheckBreathing:
      'Vérifiez la respiration au moins chaque minute. Si elle n’est plus normale, commencez la réanimation.',
    noSideIfGasping:
      'Ne mettez pas sur le côté une personne qui n’a que des halètements ou des râles. Il faut la réanimer.',

    // Chest pain
    sitPersonDown: 'Asseyez la personne et gardez-la au repos.',
    helpWithAnginaMedicine:
      'Si elle a son propre médicament contre l’angine de poitrine, aidez-la à le prendre.',
    askAboutAspirin: 'Demandez l’avis de l’opérateur du 112 pour l’aspirine.',
    noEffort: 'Ne la laissez ni marcher ni faire d’effort.',
    noOwnTransport: 'N’allez pas à l’hôpital par vos propres moyens.',
    hasChestPain:
      'Il y a une douleur soudaine dans la poitrine, même si elle n’a duré que quelques minutes.',
    hasHeartAttackSigns:
      'La douleur gagne le bras, le dos ou la mâchoire, ou s’accompagne de sueurs froides, de nausées ou de vomissements.',
    hasFaintHeartSigns:
      'Vous soupçonnez une crise cardiaque. Chez les femmes, les personnes âgées et les diabétiques, elle peut ressembler à une indigestion.',

    // Stroke
    checkFace:
      'Demandez à la personne de sourire. Un côté de la bouche tombe-t-il ?',
    checkArms:
      'Demandez-lui de lever les deux bras. L’un d’eux est-il faible ?',
    checkSpeech:
      'Demandez-lui de dire quelque chose. A-t-elle du mal à parler ?',
    callOnStrokeSign:
      'Un seul de ces signes suffit : appelez tout de suite le 112.',
    noteOnsetTime: 'Notez l’heure à laquelle les signes ont commencé.',
    settleComfortably:
      'Installez la personne confortablement, là où elle ne peut pas tomber.',
    hasStrokeSign:
      'La bouche tombe, un bras est faible ou parler est difficile.',
    hasOtherStrokeSign:
      'Il y a une perte soudaine de la vue ou de l’équilibre, ou un mal de tête soudain et violent.',
    hadStrokeSign: 'L’un de ces signes est apparu, même s’il a disparu.',

    // Allergic reaction
    useInjector:
      'Si la personne a un stylo d’adrénaline, utilisez-le tout de suite, même en cas de doute. Injectez au milieu de la face externe de la cuisse, comme l’indique l’étiquette. Inutile d’ôter un vêtement fin.',
    callForAnaphylaxis:
      'Appelez aussitôt le 112, avec ou sans stylo. Dites « anaphylaxie » (en portugais, « anafilaxia »).',
    layWithLegsRaised:
      'Allongez la personne, jambes surélevées. Une femme enceinte s’allonge sur le côté gauche.',
    sitIfBreathless:
      'Si elle respire mal, laissez-la s’asseoir, jambes allongées.',
    removeTrigger: 'Éloignez la cause de la réaction, si vous le pouvez.',
    useSecondInjector:
      'Pas d’amélioration 5 minutes après l’injection ? Utilisez un second stylo, dans l’autre cuisse.',
    noStanding:
      'Ne la laissez pas se lever ni changer brusquement de position, même si elle se sent mieux.',
    hasAirwaySwelling:
      'Il y a une respiration sifflante, un essoufflement, une voix rauque, une gêne pour avaler, ou la langue ou la gorge gonfle.',
    hasCirculationSigns:
      'La personne pâlit, est confuse, se sent défaillir ou s’effondre.',
    hasSuspectedAnaphylaxis:
      'Vous soupçonnez une réaction grave, par exemple de l’urticaire avec mal au ventre ou vomissements après une piqûre ou un allergène connu.',
    hasReturningReaction:
      'Les signes reviennent. Cela peut arriver dans les 3 jours qui suivent.',
    helpWithAllergyMedicine:
      'Aidez la personne à prendre son médicament habituel contre l’allergie.',
    watchForWorsening:
      'Continuez à la surveiller. Une réaction légère peut devenir grave en quelques minutes.',
    noRubbing: 'Ne frottez pas la peau.',
    hasHivesAfterSting: 'L’urticaire s’étend à tout le corps après une piqûre.',
    hasLastingHives: 'Une urticaire gênante dure depuis quelques jours.',

    // Drowning
    passFloatingObject:
      'Restez hors de l’eau. Lancez ou tendez un objet qui flotte.',
    giveBreathsOnLand:
      'Une fois à terre : si la personne ne répond pas et ne respire pas normalement, soufflez 5 fois en bouche-à-bouche. Puis commencez la réanimation, en soufflant 2 fois toutes les 30 compressions.',
    explainRescueBreath:
      'Pour souffler : tête en arrière, menton levé, pincez le nez et soufflez dans la bouche jusqu’à ce que la poitrine se soulève. Pour un bébé, gardez la tête droite et soufflez dans la bouche et le nez.',
    dryChestForAed:
      'Si vous utilisez un défibrillateur (DAE), séchez d’abord la poitrine.',
    warmAfterRescue:
      'Si elle respire normalement, retirez ses vêtements mouillés et gardez-la au chaud.',
    turnIfDrowsy:
      'Si elle est somnolente, respire normalement et n’est pas blessée, couchez-la sur le côté.',
    noUntrainedRescue:
      'N’entrez pas dans l’eau sans formation au sauvetage aquatique.',
    isInTroubleInWater: 'Quelqu’un est en difficulté dans l’eau.',
    hasLateDrowningSigns:
      'Dans les heures qui suivent apparaissent essoufflement, respiration sifflante, toux persistante, douleur dans la poitrine, somnolence ou confusion.',
    floatInCurrent: 'Ne luttez pas contre le courant. Flottez.',
    shoutForHelp: 'Criez à l’aide.',
    swimSideways:
      'Nagez parallèlement à la plage jusqu’à ce que le courant cesse de tirer.',
    swimAshore: 'Regagnez le rivage loin du courant.',

    // Seizure
    noteSeizureTime: 'Notez l’heure du début de la crise.',
    clearObjects: 'Écartez tout ce qui pourrait blesser la personne.',
    padHead: 'Placez quelque chose de mou sous sa tête.',
    loosenCollar: 'Retirez ses lunettes et desserrez son col.',
    callForSeizure:
      'Appelez le 112 si c’est sa première crise, si elle dure plus de 5 minutes, s’il s’agit d’un enfant ou en cas de doute.',
    checkBreathingAfterSeizure:
      'À la fin de la crise, vérifiez la respiration. Si elle n’est pas normale, appelez le 112 et commencez la réanimation.',
    turnAfterSeizure:
      'Si la personne respire normalement, couchez-la sur le côté.',
    stayUntilRecovered:
      'Restez avec elle jusqu’à ce qu’elle ait complètement récupéré.',
    noRestraint:
      'Ne la maintenez pas de force, et ne la déplacez que si elle est en danger.',
    noObjectInMouth:
      'Ne mettez rien dans sa bouche, ne tirez pas sa langue et ne lui donnez pas à boire.',
    hasLongSeizure: 'La crise dure plus de 5 minutes, ou une autre suit.',
    hasFirstSeizure: 'C’est sa première crise, ou vous avez le moindre doute.',
    hasPoorRecovery:
      'La personne ne se réveille pas, est blessée ou ne respire pas normalement.',
    hasSeizureRisk:
      'Il s’agit d’un enfant, d’une femme enceinte, ou d’une personne qui a du diabète ou une forte fièvre, ou qui a pris de l’alcool ou de la drogue.',
    hasUsualSeizure:
      'La personne a une épilepsie connue, a fait sa courte crise habituelle et a complètement récupéré.',

    // Hypothermia
    shelterFromCold: 'Mettez doucement la personne à l’abri, hors du vent.',
    insulateFromGround: 'Placez quelque chose entre elle et le sol froid.',
    replaceWetClothes:
      'Remplacez doucement les vêtements mouillés par des vêtements secs.',
    coverBodyAndHead:
      'Couvrez le corps et la tête, en laissant le visage libre.',
    giveWarmDrink:
      'Si elle est bien éveillée et peut avaler, donnez-lui une boisson chaude et sucrée.',
    warmGradually:
      'Si elle reste froide mais cesse de frissonner, son état s’aggrave. Réchauffez-la peu à peu, avec une couverture électrique si vous en avez une.',
    noRoughHandling:
      'Ne frottez pas sa peau et ne la déplacez pas brusquement.',
    noDirectHeat:
      'Ne donnez pas de bain chaud et ne posez pas d’objet chaud sur la peau.',
    noAlcohol: 'Ne donnez pas d’alcool.',
    hasSuspectedHypothermia:
      'Vous soupçonnez une hypothermie : la personne a froid et frissonne, ou est maladroite, lente ou confuse.',

    // Burns
    stopBurning:
      'Supprimez la cause de la brûlure sans vous mettre en danger. Si les vêtements brûlent : s’arrêter, se coucher, se rouler au sol.',
    coolBurn: 'Refroidissez la brûlure sous l’eau courante pendant 20 minutes.',
    callForSevereBurn:
      'Tout en refroidissant, appelez le 112 si la brûlure est due à des flammes, est profonde, est plus grande que la main de la personne, ou touche le visage, la gorge ou les parties génitales.',
    removeJewellery:
      'Pendant ce temps, retirez les vêtements et bijoux proches, sauf s’ils collent à la peau.',
    keepBodyWarm: 'Gardez le reste du corps au chaud.',
    coverBurn:
      'Après avoir refroidi, posez du film alimentaire ou un linge propre et mouillé sur la brûlure, sans serrer.',
    noIceOnBurn:
      'N’utilisez ni glace ni eau glacée, et ne mettez pas un enfant dans un bain froid.',
    noCream: 'Ne mettez ni beurre, ni huile, ni crème sur la brûlure.',
    noBlisterBursting: 'Ne percez pas les cloques.',
    noFilmWrapping:
      'N’enroulez pas le film autour d’un membre et n’en mettez pas sur le visage.',
    hasLargeBurn:
      'La brûlure est profonde, blanche ou carbonisée, ou plus grande que la main de la personne.',
    hasCriticalBurnSite:
      'La brûlure touche le visage, la bouche, la gorge ou les parties génitales, ou en est proche.',
    hasDangerousBurnCause:
      'La brûlure est due à des flammes, à un produit chimique ou à l’électricité.',
    hasBlisters:
      'Il y a des cloques, ou la brûlure touche une main, un pied ou une articulation.',
    hasBurnRisk:
      'La personne a moins de 5 ans ou plus de 60 ans, ou a du diabète.',
    protectFromChemical:
      'Protégez-vous d’abord, avec des gants si vous en avez.',
    brushOffPowder:
      'Si le produit est une poudre sèche, brossez-la pour l’ôter de la peau. Ne la touchez pas à mains nues.',
    startRinsing:
      'Rincez tout de suite la peau ou les yeux touchés sous l’eau courante. Continuez à rincer pendant les étapes suivantes.',
    removeSoiledClothes: 'Retirez les vêtements souillés par le produit.',
    rinseChemicalBurn:
      'Rincez la peau sous l’eau courante jusqu’à ce que la douleur diminue.',
    rinseEyes:
      'Si les yeux sont touchés, rincez-les sous l’eau courante pendant 15 minutes, paupières ouvertes.',
    callWhileRinsing: 'Appelez le 112 en haut-parleur pendant le rinçage.',
    cutPower: 'Coupez le courant avant de toucher la personne.',
    noHighVoltageApproach:
      'N’approchez pas une personne en contact avec de la haute tension, comme une ligne électrique. Restez à distance et appelez le 112.',

    // Heat illness
    moveToCoolArea: 'Mettez la personne au frais ou à l’ombre.',
    removeOuterClothes: 'Retirez ses vêtements de dessus.',
    immerseInColdWater:
      'Refroidissez-la tout de suite. Le mieux est de l’eau froide jusqu’au cou, en tenant toujours la tête hors de l’eau.',
    coolByOtherMeans:
      'Si c’est impossible, utilisez une douche froide, des draps trempés d’eau glacée ou des poches de glace, ou aspergez-la et éventez-la.',
    continueCooling:
      'Refroidissez jusqu’à ce que sa température passe sous 39 °C. Sans thermomètre, refroidissez pendant 15 minutes, ou moins si elle retrouve ses esprits avant.',
    noDrinkIfDrowsy:
      'Ne donnez pas à boire à une personne qui n’est pas bien éveillée.',
    noFeverMedicine: 'Ne donnez ni aspirine ni paracétamol.',
    hasHeatStrokeSigns:
      'La personne est confuse, se comporte bizarrement, convulse ou ne répond pas.',
    hasHighTemperature:
      'Sa température dépasse 39 °C, elle cesse de transpirer ou ne peut pas boire sans vomir.',
    restInCoolArea:
      'Dites à la personne de s’arrêter et de se reposer au frais.',
    coolSkin: 'Rafraîchissez sa peau avec de l’eau et éventez-la.',
    giveWater: 'Si elle est bien éveillée, donnez-lui de l’eau à boire.',
    callIfNoImprovement:
      'Restez avec elle. Appelez le 112 si elle devient confuse, ou si elle ne va pas mieux après 30 minutes.',
    hasNoImprovement: 'La personne ne va pas mieux après 30 minutes.',
    hasRemainingConcern:
      'La personne récupère, mais son état vous inquiète encore.',
    hasHeatRisk:
      'La personne a une maladie chronique ou doit limiter les liquides.',

    // Poisoning
    endExposure:
      'Éloignez la personne du produit toxique, si c’est sans danger pour vous.',
    callIfSeriouslyIll:
      'Appelez tout de suite le 112 si la personne est somnolente, ne répond pas, convulse, respire mal ou a avalé une pile bouton.',
    callPoisonCentre:
      'Sinon, appelez sans attendre le centre antipoison (CIAV).',
    describePoisoning:
      'Gardez l’emballage avec vous. Dites qui, quoi, combien, quand, où et comment.',
    rinseMouth:
      'Si la personne est éveillée, faites-lui rincer la bouche et cracher.',
    layOnLeftSide: 'Couchez-la sur le côté gauche.',
    washSkin: 'Lavez bien la peau à grande eau.',
    noVomiting: 'Ne faites pas vomir.',
    noAntidote:
      'Ne donnez ni lait, ni eau, ni charbon actif, sauf sur consigne du centre antipoison ou du 112.',
    noMouthToMouth:
      'Ne faites pas de bouche-à-bouche en cas de cyanure, de sulfure d’hydrogène, de produit corrosif ou de pesticide organophosphoré.',
    noEyeProducts: 'Ne mettez rien d’autre que de l’eau dans les yeux.',
    hasSeverePoisoning:
      'La personne est somnolente, ne répond pas, convulse ou semble gravement malade.',
    hasSwallowedBattery: 'Une pile bouton a été avalée.',
    isPoisonCentreUnreachable:
      'Vous n’arrivez pas à joindre le centre antipoison.',

    // Smoke and carbon monoxide
    leaveSmoke:
      'Éloignez la personne de la fumée et de la chaleur, si c’est sans danger pour vous.',
    callAfterSmoke:
      'Si elle a des brûlures au visage, respire mal, ou est confuse ou somnolente, appelez tout de suite le 112.',
    stayIndoors:
      'Si seule la fumée d’un feu de forêt vous atteint, restez à l’intérieur, portes et fenêtres fermées. Partez si les autorités vous le demandent.',
    recirculateAir:
      'Si vous avez la climatisation, mettez-la en recyclage d’air.',
    wearMask: 'Si vous devez sortir dans la fumée, portez un masque N95.',
    continueLungMedicine:
      'Les personnes qui ont de l’asthme ou une BPCO doivent poursuivre leur traitement habituel.',
    noMilk:
      'Ne comptez pas sur le lait. Ce n’est pas un remède contre la fumée.',
    noIndoorBurning: 'Ne brûlez rien à l’intérieur.',
    hasSevereSmokeSigns:
      'La personne a des brûlures au visage, est confuse ou somnolente, ou ne répond pas.',
    hasOtherSmokeSigns:
      'La personne a inhalé de la fumée, mais n’a aucun des signes qui imposent le 112.',
    goOutside: 'Faites sortir tout le monde à l’air libre, tout de suite.',
    stayOutside:
      'Restez dehors jusqu’à ce que les secours vous autorisent à rentrer.',
    noIndoorGenerator:
      'Ne faites jamais tourner un groupe électrogène à l’intérieur. Placez-le à au moins 6 mètres de la maison, l’échappement tourné à l’opposé.',
    hasMonoxideSigns:
      'Vous soupçonnez le monoxyde de carbone : quelqu’un a des maux de tête, des vertiges, des nausées, ou est faible, confus ou somnolent.',

    // Fractures and head injury
    supportLimb:
      'Dans le doute, faites comme si c’était cassé. Gardez le membre immobile, dans la position où vous l’avez trouvé.',
    callForSevereFracture:
      'Appelez le 112 si le membre est déformé, si l’os est visible, si la douleur est intense, ou si la cuisse, la hanche ou le bassin est peut-être cassé.',
    padLimb:
      'Calez les articulations au-dessus et au-dessous de la blessure avec un rembourrage.',
    coverOpenFracture:
      'S’il y a une plaie ouverte, couvrez-la d’un linge propre. Appuyez autour de l’os, pas dessus.',
    coolClosedInjury:
      'Si la peau est intacte, appliquez une poche de froid dans un linge, 20 minutes au plus.',
    splintForTransport:
      'Posez une attelle s’il faut porter la personne sur un terrain accidenté.',
    getFractureCare:
      'Consultez un médecin pour toute fracture ou luxation possible.',
    noStraightening: 'N’essayez pas de redresser l’os.',
    noUnsupportedMove:
      'Ne déplacez pas la personne avant d’avoir calé la blessure, sauf si elle est en danger.',
    noLegRaising:
      'Ne surélevez pas les jambes si une jambe, la hanche ou le bassin est blessé.',
    hasDeformedLimb:
      'Le membre est déformé, l’os est visible, ou la douleur ou le gonflement est intense.',
    hasMajorFracture:
      'La cuisse, la hanche, le bassin, le cou ou le dos est blessé.',
    hasOtherFracture: 'Vous soupçonnez toute autre fracture ou luxation.',
    keepHeadStill:
      'Si la personne est éveillée, demandez-lui de rester immobile et de ne pas bouger la tête.',
    openAirwayWithJawThrust:
      'Si elle ne répond pas, soulevez sa mâchoire inférieure du bout des doigts pour laisser passer l’air. Respirer compte plus que garder le cou immobile.',
    noForcedPosition: 'Ne forcez la tête ou le cou dans aucune position.',
    noMoveWithSpineInjury:
      'Ne déplacez pas la personne, sauf si elle est en danger ou s’il faut l’aider à respirer.',
    hasSuspectedSpineInjury: 'Vous soupçonnez une blessure au cou ou au dos.',
    checkHeadInjurySigns:
      'Si la personne a perdu connaissance, même brièvement, ou n’est pas comme d’habitude, appelez tout de suite le 112.',
    protectNeck:
      'Si le cou est peut-être touché aussi, demandez-lui de ne pas bouger la tête.',
    watchAfterHeadInjury:
      'Surveillez-la pendant 24 heures, même si elle semble aller bien.',
    hasAlteredConsciousness:
      'Il y a une perte de connaissance, des convulsions, ou un changement du comportement ou de la parole.',
    hasConcussionSigns:
      'La personne vomit plus d’une fois, ou a des troubles de la vue ou un violent mal de tête qui dure.',
    hasLimbWeakness: 'Un bras ou une jambe est faible ou fourmille.',
    hasFluidFromEar:
      'Du sang ou un liquide clair coule du nez ou d’une oreille.',

    // Bites and stings
    hasAnaphylaxisSigns:
      'Il y a des signes d’allergie grave : respiration sifflante, langue ou gorge gonflée, ou sensation de malaise.',
    escapeSwarm: 'S’il y a un essaim, courez vous abriter.',
    scrapeSting:
      'Si le dard est encore dans la peau, raclez-le avec une carte.',
    callForMouthSting:
      'Piqûre dans la bouche ou la gorge ? Appelez le 112 et sucez un glaçon en attendant.',
    washWithSoap: 'Lavez la zone au savon et à l’eau courante.',
    applyColdPack:
      'Refroidissez la zone avec une poche de froid dans un linge.',
    removeRings:
      'Retirez bagues, montres et tout ce qui serre près de la zone.',
    callForSevereAllergy:
      'Respiration sifflante, langue ou gorge gonflée, ou sensation de malaise, maintenant ou plus tard ? Appelez le 112 : c’est peut-être une réaction allergique grave.',
    noSqueezingSting:
      'Ne pressez pas le dard, n’utilisez pas de pince et ne grattez pas.',
    hasMouthSting: 'La piqûre est dans la bouche ou la gorge.',
    hasManyStings:
      'Il y a de nombreuses piqûres, ou la réaction s’aggrave dans les 24 heures.',
    hasLargeSwelling:
      'Le gonflement dépasse 10 cm, ou les lèvres ou les paupières gonflent beaucoup.',
    askLifeguard:
      'Sortez de l’eau. Demandez de l’aide à un sauveteur, s’il y en a un.',
    soakInHotWater:
      'Trempez la zone dans une eau aussi chaude que supportable, 45 °C au plus, pendant 30 à 90 minutes.',
    removeSpines: 'Retirez les grosses épines avec une pince à épiler.',
    noWeeverIce:
      'N’utilisez pas de glace, ne touchez pas les épines à mains nues et ne fermez pas la plaie.',
    hasSevereSeaSting:
      'Il y a une douleur dans la poitrine, des convulsions, des vomissements, ou un gonflement ou un saignement important.',
    hasLastingSeaSting:
      'La douleur ne diminue pas, ou la piqûre touche le visage ou les parties génitales.',
    hasSpineNearJoint:
      'Une épine est plantée près d’une articulation ou d’un tendon.',
    rinseWithSeaWater:
      'Rincez la zone à l’eau de mer, pas à l’eau douce. Ne frottez pas.',
    removeTentacles: 'Retirez les tentacules avec une pince à épiler.',
    scrapeSkin: 'Raclez doucement la peau avec une carte.',
    warmJellyfishSting:
      'Appliquez de la chaleur, 45 °C au plus, pendant 20 à 30 minutes. Si vous n’avez rien de chaud, utilisez une poche de froid dans un linge.',
    noVinegar: 'N’utilisez ni vinaigre ni urine.',
    noFreshWater: 'N’utilisez ni eau douce, ni alcool, ni ammoniaque.',
    noRubbingOrBandage: 'Ne frottez pas la zone et ne la bandez pas.',
    warmManOWarSting:
      'Appliquez une compresse chaude, à 40 °C, pendant environ 20 minutes. Pour cet animal seulement, l’IPMA indique le vinaigre non dilué comme autre possibilité.',
    noTouchingManOWar: 'Ne touchez pas l’animal, même mort.',
    needsStingCheck:
      'Un avis médical est conseillé après toute piqûre de cet animal.',
    lieStill: 'Allongez la personne et gardez-la immobile.',
    keepBittenLimbStill:
      'Gardez le membre mordu immobile, au niveau du cœur ou plus bas.',
    carryPerson:
      'S’il faut déplacer la personne, portez-la. Ne la laissez pas marcher.',
    photographSnake:
      'Photographiez le serpent seulement si c’est sans danger. N’essayez pas de l’attraper.',
    noTourniquet: 'Ne posez ni garrot ni bandage serré.',
    noIceOrHeat: 'N’appliquez ni glace ni chaleur.',
    noCuttingOrSucking: 'N’incisez pas la morsure et ne l’aspirez pas.',
    hasSnakeBite: 'Un serpent a mordu quelqu’un. Appelez toujours.',
    stopBiteBleeding:
      'Si la plaie saigne beaucoup, appuyez fort dessus et appelez le 112.',
    callHealthLineForBite:
      'Si la morsure a percé la peau, appelez la ligne santé.',
    noApproachingStrays: 'N’approchez pas les animaux errants.',
    hasBrokenSkin: 'La morsure a percé la peau.',
    hasRabiesExposure:
      'La morsure, la griffure ou le léchage a eu lieu dans un pays où la rage existe. Appelez sans attendre.',
    hasBatContact:
      'Une chauve-souris a mordu, griffé ou léché la personne, même sans laisser de trace. Appelez sans attendre.',
    gripTick:
      'Dès que possible, saisissez la tique au ras de la peau avec un tire-tique ou une pince fine.',
    pullTick: 'Tirez lentement et fermement jusqu’à ce qu’elle se détache.',
    disinfectBite: 'Lavez et désinfectez la piqûre.',
    noteTickDate: 'Notez la date et l’endroit de la piqûre.',
    noSqueezingTick: 'Ne pressez pas le corps de la tique.',
    noTickRemedies:
      'N’y appliquez ni chaleur, ni vaseline, ni essence, ni solvant.',
    hasTickFever:
      'De la fièvre, de la fatigue ou des douleurs articulaires suivent la piqûre.',
    hasTickRash: 'Une éruption, un anneau rouge ou une croûte noire apparaît.',
    undressAndShower:
      'Déshabillez-vous et prenez une douche, à l’eau seulement.',
    liftHairs:
      'Retirez de la peau les poils de chenille avec du ruban adhésif.',
    askPoisonCentre: 'Demandez conseil au centre antipoison (CIAV).',
    takePetToVet:
      'Si un animal de compagnie a pris une chenille dans sa gueule, emmenez-le tout de suite chez le vétérinaire.',
    noApproachingNests: 'N’approchez ni des chenilles ni de leurs nids.',
    hasCaterpillarReaction:
      'La réaction de la peau est forte, les yeux démangent ou la personne vomit.',
    keepLimbStill: 'Gardez le membre piqué immobile.',
  },
};
