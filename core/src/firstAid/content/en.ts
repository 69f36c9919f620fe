export const en = {
  topics: {
    cpr: {
      title: 'CPR (resuscitation)',
      summary: 'No response and not breathing normally',
      keywords:
        "cpr, not breathing, no breathing, stopped breathing, isn't breathing, doesn't breathe, not breathe, no pulse, no heartbeat, cardiac arrest, heart stopped, collapsed, lifeless, dying, unconscious, unresponsive, gasping, chest compressions, heart massage, mouth to mouth, rescue breaths, kiss of life, revive, resuscitate, defibrillator, aed",
    },
    choking: {
      title: 'Choking',
      summary: 'Something is blocking the airway',
      keywords:
        "choke, choked, chokes, can't breathe, cannot breathe, can't cough, food stuck, stuck in throat, went down the wrong way, swallowed object, swallowed toy, coin, fish bone, suffocating, turning blue, gagging, heimlich, back blows, abdominal thrusts",
    },
    bleeding: {
      title: 'Bleeding',
      summary: 'Heavy bleeding, cuts and nosebleeds',
      keywords:
        'bleeding, bleed, bleeds, blood, cut, wound, wounded, injury, bandage',
    },
    unconscious: {
      title: 'Unconscious but breathing',
      summary: 'No response, but breathing normally',
      keywords:
        "recovery position, unresponsive, not responding, won't wake up, not waking, passed out, faint, fainted, fainting, blackout, knocked out, collapsed, coma, drunk",
    },
    chestPain: {
      title: 'Chest pain',
      summary: 'Sudden chest pain, which may spread to the arm, back or jaw',
      keywords:
        'heart attack, heart, cardiac, infarction, angina, tight chest, chest pressure, chest hurts, left arm pain, cold sweat, short of breath, shortness of breath',
    },
    stroke: {
      title: 'Stroke',
      summary: 'Drooping mouth, weak arm or trouble speaking',
      keywords:
        "face drooping, droopy face, slurred speech, can't speak, paralysed, paralysis, numb on one side, weakness, sudden headache, loss of vision, loss of balance, brain, tia, mini stroke",
    },
    allergicReaction: {
      title: 'Allergic reaction',
      summary: 'Swelling, wheezing or hives',
      keywords:
        'allergy, allergic, allergies, peanuts, nuts, shellfish, swollen',
    },
    drowning: {
      title: 'Drowning',
      summary: 'Someone in trouble in the water',
      keywords: 'drown, drowned, sea, ocean, swimming, swimmer, beach',
    },
    seizure: {
      title: 'Seizure',
      summary: 'A fit, with stiffness or jerking',
      keywords:
        'seizures, fitting, convulsion, convulsions, convulsing, epilepsy, epileptic, febrile, shaking, twitching, spasms, foaming at the mouth',
    },
    hypothermia: {
      title: 'Hypothermia',
      summary: 'Very cold, shivering, slow or confused',
      keywords:
        'freezing, frozen, too cold, chilled, exposure, low temperature, snow',
    },
    burns: {
      title: 'Burns',
      summary: 'From heat, chemicals or electricity',
      keywords: 'burn, burnt, burned, burning',
    },
    heatIllness: {
      title: 'Heat illness',
      summary: 'Unwell in the heat or after hard effort',
      keywords:
        'heat, overheated, overheating, too hot, heatwave, sun, hyperthermia',
    },
    poisoning: {
      title: 'Poisoning',
      summary: 'Medicines, household products or plants',
      keywords:
        'poison, poisoned, toxic, intoxication, bleach, detergent, cleaning product, pesticide, ciav',
    },
    smokeInhalation: {
      title: 'Smoke and carbon monoxide',
      summary: 'After breathing smoke or fumes',
      keywords: 'inhaled, inhalation, breathed in',
    },
    fractures: {
      title: 'Fractures and head injury',
      summary: 'After a fall, a blow or an accident',
      keywords:
        'fracture, fractured, broken, broke, break, fell, fallen, injury, injured, trauma',
    },
    bitesAndStings: {
      title: 'Bites and stings',
      summary: 'Sea animals, insects, ticks, snakes and dogs',
      keywords: 'bite, bit, bitten, sting, stung, venom, venomous, animal',
    },
  },
  variants: {
    adult: {
      label: 'Adult',
      description: 'From puberty onwards',
      keywords: 'man, woman, teenager, elderly',
    },
    child: {
      label: 'Child',
      description: 'From 1 year to puberty',
      keywords: 'children, kid, toddler, boy, girl',
    },
    infant: {
      label: 'Baby',
      description: 'Infant under 1 year',
      keywords: 'infant, babies, newborn, months old',
    },
    adultOrChild: {
      label: 'Adult or child',
      description: 'From 1 year',
      keywords: 'man, woman, kid, pregnant',
    },
    severeBleeding: {
      label: 'Heavy bleeding',
      description: 'A lot of blood, or bleeding that will not stop',
      keywords:
        'haemorrhage, hemorrhage, severe bleeding, deep cut, gash, spurting, artery, stabbed, knife, gunshot, amputation, severed finger, tourniquet',
    },
    smallCut: {
      label: 'Small cut',
      description: 'A minor wound with little blood',
      keywords: 'graze, scrape, scratch, plaster',
    },
    nosebleed: {
      label: 'Nosebleed',
      description: 'Blood from the nose',
      keywords: 'bloody nose, nose bleeding',
    },
    anaphylaxis: {
      label: 'Severe',
      description: 'Wheezing, a swollen tongue or throat, or feeling faint',
      keywords:
        'anaphylaxis, anaphylactic shock, epipen, adrenaline, epinephrine, auto-injector, throat closing, swollen lips, swollen face, trouble breathing, difficulty breathing',
    },
    mildAllergy: {
      label: 'Mild',
      description: 'Only itching, hives or sneezing',
      keywords: 'rash, itchy, hayfever, pollen',
    },
    waterRescue: {
      label: 'Rescue',
      description: 'Someone else is drowning',
      keywords: 'pool, river, under water, swallowed water',
    },
    ripCurrent: {
      label: 'Rip current',
      description: 'The sea is pulling you away from the shore',
      keywords: 'riptide, undertow, swept out, waves',
    },
    thermalBurn: {
      label: 'Heat',
      description: 'Flames, hot liquids or hot objects',
      keywords:
        'scald, scalded, boiling water, hot oil, steam, blister, sunburn, clothes on fire, stove, barbecue',
    },
    chemicalBurn: {
      label: 'Chemical',
      description: 'A corrosive product on the skin or in the eyes',
      keywords: 'acid, caustic soda, drain cleaner',
    },
    electricalBurn: {
      label: 'Electrical',
      description: 'Contact with electricity',
      keywords:
        'electric shock, electrocuted, electrocution, power line, socket',
    },
    heatStroke: {
      label: 'Heat stroke',
      description: 'Hot skin with confusion, agitation, a fit or no response',
      keywords: 'sunstroke, high temperature, stopped sweating',
    },
    heatExhaustion: {
      label: 'Heat exhaustion',
      description:
        'Heavy sweating, thirst, headache or dizziness, with a clear mind',
      keywords: 'dehydrated, dehydration, dizzy, cramps, exhausted',
    },
    swallowedPoison: {
      label: 'Swallowed',
      description: 'Something harmful was eaten or drunk',
      keywords:
        'drank, ate, overdose, pills, tablets, drugs, alcohol, mushrooms, berries, button battery, vomiting',
    },
    poisonContact: {
      label: 'Eyes or skin',
      description: 'A harmful product touched the eyes or skin',
      keywords: 'eye, splash, splashed, sprayed',
    },
    smoke: {
      label: 'Smoke',
      description: 'From a house fire or a wildfire',
      keywords: 'soot, ash, coughing',
    },
    carbonMonoxide: {
      label: 'Carbon monoxide',
      description:
        'A gas with no smell or colour. It causes headache, dizziness, nausea and sleepiness',
      keywords: 'co, heater, boiler, generator, brazier, fireplace, exhaust',
    },
    limb: {
      label: 'Arm or leg',
      description: 'Pain, swelling or an odd shape',
      keywords:
        'bone, broken bone, sprain, sprained, twisted ankle, dislocated, wrist, shoulder, knee, foot, hip, splint',
    },
    spine: {
      label: 'Neck or back',
      description:
        'After a fall or dive from a height, crushing, or a road or sports accident',
      keywords: 'spine, spinal, whiplash, car crash',
    },
    head: {
      label: 'Head',
      description: 'After a blow to the head',
      keywords: 'concussion, hit head, bump, skull',
    },
    wasp: {
      label: 'Bee, wasp or hornet',
      description: 'Including the Asian hornet',
      keywords: 'bees, wasps, insect, swarm, stinger',
    },
    weever: {
      label: 'Weever fish',
      description: 'Sudden, sharp pain in the foot in shallow water',
      keywords: 'weaver fish, spider fish, stepped on fish, sand, beach',
    },
    jellyfish: {
      label: 'Jellyfish',
      description: 'A soft, bell-shaped sea animal',
      keywords: 'medusa, tentacles, beach',
    },
    manOWar: {
      label: 'Portuguese man o’ war',
      description: 'A blue-violet float with very long tentacles',
      keywords: 'man of war, bluebottle, physalia, beach',
    },
    viper: {
      label: 'Viper or other snake',
      description: 'Treat every snake bite as an emergency',
      keywords: 'snakebite, adder, serpent',
    },
    dog: {
      label: 'Dog or cat',
      description: 'Or another mammal',
      keywords: 'puppy, bat, rat, fox, rabies, tetanus',
    },
    tick: {
      label: 'Tick',
      description: 'A small parasite attached to the skin',
      keywords: 'lyme, red ring',
    },
    caterpillar: {
      label: 'Processionary caterpillar',
      description: 'Hairy caterpillars near pine trees, from January to May',
      keywords: 'pine processionary, hairs',
    },
    scorpion: {
      label: 'Scorpion',
      description: 'A very painful sting',
      keywords: 'scorpions',
    },
  },
  sentences: {
    // Shared
    call112: 'Call 112 and put the phone on speaker.',
    watchBreathing: 'Stay with them and keep checking their breathing.',
    startCprIfNeeded:
      'If they do not respond and are not breathing normally, start CPR.',
    noFoodOrDrink: 'Do not give anything to eat or drink.',
    hasBreathingTrouble: 'The person has trouble breathing.',
    hasDoubtfulTetanusCover: 'The tetanus vaccination may be out of date.',
    hasInfection:
      'The wound later turns red, hot or more painful, or a fever starts.',

    // CPR
    checkAdultResponse:
      'Make sure it is safe. Shake their shoulders gently and speak loudly.',
    checkChildResponse:
      'Make sure it is safe. Touch the child gently and speak loudly.',
    checkInfantResponse:
      'Make sure it is safe. Tap the sole of the baby’s foot and speak loudly.',
    callIfUnresponsive:
      'No response? Call 112 now and put the phone on speaker.',
    openAdultAirway:
      'With the person on their back, tilt the head back and lift the chin.',
    openChildAirway:
      'With the child on their back, tilt the head back a little and lift the chin.',
    openInfantAirway:
      'With the baby on their back, keep the head level, not tilted back. Lift the chin.',
    checkBreathing:
      'Look, listen and feel for breathing, for 10 seconds at most. Gasping, slow or laboured breaths are not normal breathing.',
    decideOnCpr:
      'Not breathing normally, or unsure? Go on to the next step now. Use the recovery position only if the breathing is normal.',
    giveChildBreaths:
      'Pinch the nose and give 5 breaths into the mouth. Blow for about 1 second each time, until the chest rises.',
    giveInfantBreaths:
      'Cover the baby’s mouth and nose with your mouth and give 5 breaths. Blow for about 1 second each time, until the chest rises.',
    positionAdultHands:
      'Put the heel of one hand on the centre of the chest, on the lower half of the breastbone. Lock your other hand on top.',
    positionChildHands:
      'Put one or both hands on the centre of the chest: the lower half of the breastbone.',
    positionInfantThumbs:
      'Put both thumbs on the lower half of the breastbone, with your hands around the chest.',
    compressAdultChest:
      'With straight arms, push down 5 to 6 cm, 100 to 120 times a minute. Let the chest come fully back up each time.',
    compressChildChest:
      'Push down at least a third of the chest’s depth, about 5 cm, 100 to 120 times a minute.',
    compressInfantChest:
      'Push down at least a third of the chest’s depth, about 4 cm, 100 to 120 times a minute.',
    alternateIfTrained:
      'If you are trained, give 2 breaths after every 30 compressions. If not, keep pushing without stopping.',
    alternateBreaths:
      'Give 2 breaths after every 30 compressions. If you cannot give breaths, keep pushing without stopping.',
    sendForAed:
      'Send someone else for a defibrillator (AED; in Portugal, DAE). Tell 112 if there is one nearby.',
    useAed:
      'When the AED arrives, switch it on. Follow its voice and the 112 operator.',
    attachAdultPads:
      'Stick the pads on the bare chest, as their pictures show.',
    attachChildPads:
      'Under about 8 years or 25 kg: one pad on the chest, one between the shoulder blades. Use child mode, or adult mode if there is none. Older children: adult mode, with the pads as pictured.',
    attachInfantPads:
      'Stick one pad on the chest and one between the shoulder blades. Use child mode, or adult mode if there is none.',
    resumeCompressions:
      'Nobody touches the person while the AED analyses or shocks. Then restart compressions at once, even if there was no shock.',
    swapHelpers:
      'If someone can help, take turns at the compressions every 1 to 2 minutes.',
    continueCpr:
      'Keep going until professionals take over, the person wakes or breathes normally, or you are exhausted.',
    noPulseCheck: 'Do not lose time looking for a pulse.',
    noLongPause:
      'Do not stop compressions for more than 10 seconds to give breaths.',
    noLeaningOnChest:
      'Do not lean on the chest between compressions. Let it come fully back up.',
    noMovingFromBed: 'Do not move the person off a bed. Push deeper instead.',
    noLeavingForAed:
      'If you are alone, do not delay the call or CPR to fetch an AED.',
    isUnresponsive:
      'The person does not respond. Always call, even if they are breathing.',
    hasNoPhoneSignal:
      'No phone or no signal? Shout for help. If nobody comes, go and call, then come back and start CPR.',

    // Choking
    encourageCough:
      'Can they cough or speak? Tell them to keep coughing, and watch them closely.',
    allowInfantCough:
      'Can the baby cough or cry? Let them cough, and watch them closely.',
    callIfUnableToCough:
      'If they cannot cough, have someone call 112, or call on speaker while you act.',
    giveBackBlows:
      'If they cannot cough, lean them forward and give up to 5 firm blows between the shoulder blades.',
    positionAdultFist:
      'Still blocked? From behind, put your fist between the navel and the breastbone. If they are heavily pregnant or obese, put it on the middle of the breastbone instead.',
    positionChildFist:
      'Still blocked? From behind, put your fist between the navel and the breastbone.',
    giveAdultThrusts:
      'With your other hand over the fist, pull sharply inwards and upwards, up to 5 times. On the breastbone, pull straight inwards.',
    giveChildThrusts:
      'With your other hand over the fist, pull sharply inwards and upwards, up to 5 times.',
    alternateAbdominalThrusts:
      'Keep alternating 5 back blows and 5 thrusts until the airway is clear.',
    startAdultCpr: 'If they stop responding, start CPR.',
    startChildCpr: 'If the child stops responding, start CPR with 5 breaths.',
    positionInfantFaceDown:
      'If the baby cannot cough or cry, lay them face down along your forearm, on your thigh. Support the head and keep it lower than the chest.',
    giveInfantBackBlows: 'Give up to 5 firm blows between the shoulder blades.',
    positionInfantFaceUp: 'Still blocked? Turn the baby face up on your knees.',
    giveInfantChestThrusts:
      'With both thumbs on the lower half of the breastbone, give up to 5 sharp chest thrusts.',
    alternateChestThrusts:
      'Keep alternating 5 back blows and 5 chest thrusts until the airway is clear.',
    startInfantCpr: 'If the baby stops responding, start CPR with 5 breaths.',
    getCheckAfterThrusts:
      'Anyone who was given thrusts needs a medical check, even if they seem well.',
    noBlindSweep:
      'Do not feel around in the mouth. Take out only an object that you can see.',
    noInfantAbdominalThrusts: 'Never press on a baby’s belly.',
    isUnableToCough: 'The person cannot cough, speak, cry or breathe.',
    stopsResponding: 'The person stops responding.',
    hasLingeringCough:
      'After mild choking, a cough, trouble swallowing or a stuck feeling remains.',

    // Bleeding
    pressOnWound:
      'Press hard on the wound now. Cover your hand with a glove or plastic bag if you have one.',
    layPersonDown: 'Keep pressing and lay the person down.',
    pressThroughCloth:
      'Press through a dressing or any clean cloth. Pack it into the wound if needed.',
    addCloth:
      'If blood soaks through, leave the cloth in place. Add another on top and press harder.',
    applyTourniquet:
      'Life-threatening bleeding from an arm or leg that pressure does not stop? Tie a tourniquet 5 to 7 cm above the wound, not on a joint.',
    improviseTourniquet:
      'If you need a tourniquet and have none, use a scarf or a wide strip of cloth. Knot a strong stick on top and twist it.',
    tightenTourniquet:
      'If you use a tourniquet, tighten it until the bleeding stops, even though it hurts. Keep it tight and note the time.',
    addSecondTourniquet:
      'If one tourniquet does not stop the bleeding, tie another above it.',
    bandageWound:
      'Once the bleeding is under control, bandage the wound firmly.',
    keepLyingAndWarm: 'Keep the person lying down and warm.',
    storeSeveredPart:
      'Wrap any severed part in a clean, damp cloth and seal it in a bag. Put the bag on ice.',
    noObjectRemoval:
      'Do not pull out an object stuck in the wound. Press around it.',
    noTourniquetRelease: 'Do not loosen a tourniquet.',
    noChestWoundCover: 'Do not cover, pack or bandage an open chest wound.',
    isBleedingHeavily: 'The bleeding is heavy or will not stop.',
    rinseCut: 'Rinse the cut under the tap.',
    dryAroundWound: 'Dry the skin around the wound.',
    coverWound: 'Cover the wound with a sterile dressing.',
    leanForward: 'Sit the person upright, leaning forward.',
    pinchNose: 'Pinch the nose just above the nostrils for 10 to 15 minutes.',
    hasLongNosebleed:
      'The bleeding is very heavy or lasts more than 15 minutes.',
    hasComplicatedNosebleed:
      'The bleeding follows a blow to the head, or comes with dizziness or breathlessness.',
    hasNosebleedRisk:
      'The person takes blood thinners or is under 2 years old.',

    // Unconscious but breathing
    confirmNormalBreathing:
      'If their breathing is not normal, or you are unsure, start CPR.',
    holdAirwayAfterInjury:
      'After a fall from a height or another serious accident, leave them on their back. Lift the lower jaw with your fingertips to keep the airway open.',
    turnIfAirwayBlocked:
      'If the airway will not stay open, for example because of vomit, turn them onto their side even if they are injured. Keep the head in line with the back.',
    kneelBesidePerson:
      'If there was no serious accident, kneel beside them to turn them onto their side. For a pregnant woman, kneel on her left.',
    positionNearArm:
      'Put their arm nearest to you out at a right angle to their body.',
    positionFarHand:
      'Bring the other arm across. Hold the back of that hand against the cheek nearest to you.',
    rollOntoSide:
      'Bend the far knee and pull on it to roll them towards you. A pregnant woman goes on her left side.',
    tiltHeadBack: 'Tilt the head back and lift the chin.',
    holdInfantOnSide:
      'If there was no serious accident, hold the baby on their side in your arms, with the head in line with the body.',
    recheckBreathing:
      'Check their breathing at least every minute. If it is no longer normal, start CPR.',
    noSideIfGasping:
      'Do not put someone who is only gasping on their side. They need CPR.',

    // Chest pain
    sitPersonDown: 'Sit the person down and keep them at rest.',
    helpWithAnginaMedicine:
      'If they have their own angina medicine, help them take it.',
    askAboutAspirin: 'Ask the 112 operator about aspirin.',
    noEffort: 'Do not let them walk or make any effort.',
    noOwnTransport: 'Do not go to hospital by your own means.',
    hasChestPain:
      'There is sudden chest pain, even if it lasted only a couple of minutes.',
    hasHeartAttackSigns:
      'The pain spreads to the arm, back or jaw, or comes with cold sweat, nausea or vomiting.',
    hasFaintHeartSigns:
      'You suspect a heart attack. In women, older people and people with diabetes, it can feel like indigestion.',

    // Stroke
    checkFace: 'Ask them to smile. Does one side of the mouth droop?',
    checkArms: 'Ask them to raise both arms. Is one arm weak?',
    checkSpeech: 'Ask them to say something. Do they have trouble speaking?',
    callOnStrokeSign: 'Any one of these signs is enough: call 112 now.',
    noteOnsetTime: 'Note the time when the signs began.',
    settleComfortably: 'Settle them comfortably, where they cannot fall.',
    hasStrokeSign: 'The mouth droops, an arm is weak or speaking is hard.',
    hasOtherStrokeSign:
      'There is a sudden loss of sight or balance, or a sudden, severe headache.',
    hadStrokeSign: 'Any of these signs appeared, even if it has passed.',

    // Allergic reaction
    useInjector:
      'If they have an adrenaline auto-injector, use it now, even if you are unsure. Inject into the middle of the outer thigh, as its label shows. Thin clothing can stay on.',
    callForAnaphylaxis:
      'Call 112 at once, with or without an injector. Say “anaphylaxis” (in Portuguese, “anafilaxia”).',
    layWithLegsRaised:
      'Lay them flat with their legs raised. A pregnant woman lies on her left side.',
    sitIfBreathless:
      'If breathing is hard, let them sit with their legs stretched out.',
    removeTrigger: 'Remove the cause of the reaction, if you can.',
    useSecondInjector:
      'No better 5 minutes after the injection? Use a second auto-injector, in the other thigh.',
    noStanding:
      'Do not let them stand up or change position suddenly, even if they feel better.',
    hasAirwaySwelling:
      'There is wheezing, breathlessness, hoarseness, trouble swallowing, or a swollen tongue or throat.',
    hasCirculationSigns:
      'The person turns pale, is confused, feels faint or collapses.',
    hasSuspectedAnaphylaxis:
      'You suspect a severe reaction, for example hives with belly pain or vomiting after a sting or a known allergen.',
    hasReturningReaction:
      'The signs come back. This can happen over the next 3 days.',
    helpWithAllergyMedicine: 'Help them take their own usual allergy medicine.',
    watchForWorsening:
      'Keep watching them. A mild reaction can turn severe in minutes.',
    noRubbing: 'Do not rub the skin.',
    hasHivesAfterSting: 'Hives spread all over the body after a sting.',
    hasLastingHives: 'Troublesome hives last a couple of days.',

    // Drowning
    passFloatingObject:
      'Stay out of the water. Throw or hold out something that floats.',
    giveBreathsOnLand:
      'Once on land: if they do not respond and are not breathing normally, give 5 rescue breaths. Then start CPR, with 2 breaths after every 30 compressions.',
    explainRescueBreath:
      'To give a breath: head back, chin up, pinch the nose and blow into the mouth until the chest rises. For a baby, keep the head level and blow into the mouth and nose.',
    dryChestForAed: 'If you use a defibrillator (AED), dry the chest first.',
    warmAfterRescue:
      'If they are breathing normally, take off their wet clothes and keep them warm.',
    turnIfDrowsy:
      'If they are drowsy, breathing normally and not injured, lay them on their side.',
    noUntrainedRescue:
      'Do not go into the water unless you are trained in water rescue.',
    isInTroubleInWater: 'Someone is in trouble in the water.',
    hasLateDrowningSigns:
      'In the following hours there is breathlessness, wheezing, a lasting cough, chest pain, drowsiness or confusion.',
    floatInCurrent: 'Do not fight the current. Float.',
    shoutForHelp: 'Shout for help.',
    swimSideways: 'Swim parallel to the beach until the pull ends.',
    swimAshore: 'Come ashore away from the current.',

    // Seizure
    noteSeizureTime: 'Note the time when the seizure began.',
    clearObjects: 'Move away anything that could hurt them.',
    padHead: 'Put something soft under their head.',
    loosenCollar: 'Take off their glasses and loosen their collar.',
    callForSeizure:
      'Call 112 if it is their first seizure, if it lasts more than 5 minutes, if it is a child, or if you are in doubt.',
    checkBreathingAfterSeizure:
      'When the seizure stops, check their breathing. If it is not normal, call 112 and start CPR.',
    turnAfterSeizure: 'If they are breathing normally, lay them on their side.',
    stayUntilRecovered: 'Stay with them until they have fully recovered.',
    noRestraint:
      'Do not hold them down, and move them only if they are in danger.',
    noObjectInMouth:
      'Do not put anything in their mouth, pull their tongue or give them a drink.',
    hasLongSeizure:
      'The seizure lasts more than 5 minutes, or another one follows.',
    hasFirstSeizure: 'It is their first seizure, or you are in any doubt.',
    hasPoorRecovery:
      'The person does not wake up, is injured or is not breathing normally.',
    hasSeizureRisk:
      'The person is a child, is pregnant, has diabetes or a high fever, or has taken alcohol or drugs.',
    hasUsualSeizure:
      'The person has known epilepsy, had their usual short seizure and has fully recovered.',

    // Hypothermia
    shelterFromCold: 'Move the person gently to shelter, out of the wind.',
    insulateFromGround: 'Put something between them and the cold ground.',
    replaceWetClothes: 'Gently swap wet clothes for dry ones.',
    coverBodyAndHead: 'Cover the body and the head, leaving the face free.',
    giveWarmDrink:
      'If they are fully awake and can swallow, give a warm, sweet drink.',
    warmGradually:
      'If they are still cold but stop shivering, they are getting worse. Warm them gradually, with an electric blanket if you have one.',
    noRoughHandling: 'Do not rub their skin or move them roughly.',
    noDirectHeat: 'Do not use a hot bath or put hot objects on the skin.',
    noAlcohol: 'Do not give alcohol.',
    hasSuspectedHypothermia:
      'You suspect hypothermia: the person is cold and is shivering, clumsy, slow or confused.',

    // Burns
    stopBurning:
      'Stop the burning without putting yourself at risk. If clothes are on fire: stop, drop and roll.',
    coolBurn: 'Cool the burn under running water for 20 minutes.',
    callForSevereBurn:
      'While you cool it, call 112 if the burn is from flames, is deep, is bigger than their hand, or is on the face, throat or genitals.',
    removeJewellery:
      'While it cools, take off nearby clothing and jewellery, unless stuck to the skin.',
    keepBodyWarm: 'Keep the rest of the body warm.',
    coverBurn:
      'After cooling, lay cling film or a clean, wet cloth loosely on the burn.',
    noIceOnBurn:
      'Do not use ice or iced water, and do not put a child in a cold bath.',
    noCream: 'Do not put butter, oil or cream on the burn.',
    noBlisterBursting: 'Do not burst blisters.',
    noFilmWrapping:
      'Do not wrap cling film around a limb or put it on the face.',
    hasLargeBurn:
      'The burn is deep, white or charred, or bigger than the person’s hand.',
    hasCriticalBurnSite:
      'The burn is on or near the face, mouth, throat or genitals.',
    hasDangerousBurnCause: 'Flames, chemicals or electricity caused the burn.',
    hasBlisters:
      'There are blisters, or the burn is on a hand, a foot or a joint.',
    hasBurnRisk: 'The person is under 5 or over 60 years old, or has diabetes.',
    protectFromChemical:
      'Protect yourself first, with gloves if you have them.',
    brushOffPowder:
      'If the product is a dry powder, brush it off the skin. Do not touch it with bare hands.',
    startRinsing:
      'Rinse the affected skin or eyes under running water now. Keep rinsing during the next steps.',
    removeSoiledClothes: 'Take off any clothing that has the product on it.',
    rinseChemicalBurn:
      'Rinse the skin under running water until the pain eases.',
    rinseEyes:
      'If the eyes are affected, rinse them under running water for 15 minutes, with the lids held open.',
    callWhileRinsing: 'Call 112 on speaker while you rinse.',
    cutPower: 'Switch off the power before you touch the person.',
    noHighVoltageApproach:
      'Do not go near someone who is in contact with high voltage, such as a power line. Call 112 from a distance.',

    // Heat illness
    moveToCoolArea: 'Move the person to a cool place or into the shade.',
    removeOuterClothes: 'Take off their outer clothing.',
    immerseInColdWater:
      'Cool them at once. Best is cold water up to the neck. Hold their head above the water the whole time.',
    coolByOtherMeans:
      'If that is not possible, use a cold shower, ice-cold wet sheets or ice packs, or spray and fan them.',
    continueCooling:
      'Cool until their temperature is under 39 °C. With no thermometer, cool for 15 minutes or until their mind clears, whichever comes first.',
    noDrinkIfDrowsy: 'Do not give drinks to someone who is not fully awake.',
    noFeverMedicine: 'Do not give aspirin or paracetamol.',
    hasHeatStrokeSigns:
      'The person is confused, behaves oddly, has a fit or does not respond.',
    hasHighTemperature:
      'Their temperature is over 39 °C, they stop sweating or they cannot drink without vomiting.',
    restInCoolArea: 'Have the person stop and rest somewhere cool.',
    coolSkin: 'Cool their skin with water and fan them.',
    giveWater: 'If they are fully awake, give them water to drink.',
    callIfNoImprovement:
      'Stay with them. Call 112 if they become confused, or are no better after 30 minutes.',
    hasNoImprovement: 'The person is no better after 30 minutes.',
    hasRemainingConcern: 'The person is recovering, but you are still worried.',
    hasHeatRisk: 'The person has a chronic illness or has to limit fluids.',

    // Poisoning
    endExposure:
      'Get the person away from the poison, if that is safe for you.',
    callIfSeriouslyIll:
      'Call 112 now if they are drowsy, unresponsive, having a fit or struggling to breathe, or have swallowed a button battery.',
    callPoisonCentre: 'Otherwise, call the poison centre (CIAV) without delay.',
    describePoisoning:
      'Have the packaging with you. Say who, what, how much, when, where and how.',
    rinseMouth: 'If they are awake, have them rinse their mouth and spit.',
    layOnLeftSide: 'Lay them on their left side.',
    washSkin: 'Wash the skin well with plenty of water.',
    noVomiting: 'Do not make them vomit.',
    noAntidote:
      'Do not give milk, water or charcoal unless the poison centre or 112 tells you to.',
    noMouthToMouth:
      'Do not give mouth-to-mouth after cyanide, hydrogen sulphide, corrosive products or organophosphate pesticides.',
    noEyeProducts: 'Do not put anything but water in the eyes.',
    hasSeverePoisoning:
      'The person is drowsy, does not respond, has a fit or seems seriously ill.',
    hasSwallowedBattery: 'A button battery was swallowed.',
    isPoisonCentreUnreachable: 'You cannot reach the poison centre.',

    // Smoke and carbon monoxide
    leaveSmoke:
      'Get the person away from the smoke and heat, if that is safe for you.',
    callAfterSmoke:
      'If they have burns on the face or trouble breathing, or are confused or drowsy, call 112 now.',
    stayIndoors:
      'If only the smoke of a wildfire reaches you, stay indoors with doors and windows shut. Leave if the authorities tell you to.',
    recirculateAir: 'Set any air conditioning to recirculate.',
    wearMask: 'If you must go out in the smoke, wear an N95 mask.',
    continueLungMedicine:
      'People with asthma or COPD should keep taking their usual medicine.',
    noMilk: 'Do not rely on milk. It is no remedy for smoke.',
    noIndoorBurning: 'Do not burn anything indoors.',
    hasSevereSmokeSigns:
      'The person has burns on the face, or is confused, drowsy or unresponsive.',
    hasOtherSmokeSigns:
      'The person breathed in smoke but has none of the signs that need 112.',
    goOutside: 'Get everyone outside into fresh air now.',
    stayOutside:
      'Stay outside until the emergency services say that you can go back in.',
    noIndoorGenerator:
      'Never run a generator indoors. Keep it at least 6 metres from the house, with the exhaust pointing away.',
    hasMonoxideSigns:
      'You suspect carbon monoxide: someone has a headache, dizziness, nausea, weakness, confusion or sleepiness.',

    // Fractures and head injury
    supportLimb:
      'If you are unsure, treat it as broken. Keep the limb still, in the position you found it.',
    callForSevereFracture:
      'Call 112 if the limb is out of shape, bone is showing, the pain is severe, or the thigh, hip or pelvis may be broken.',
    padLimb: 'Support the joints above and below the injury with padding.',
    coverOpenFracture:
      'If there is an open wound, cover it with a clean cloth. Press around the bone, not on it.',
    coolClosedInjury:
      'If the skin is not broken, hold a cold pack wrapped in a cloth on it, for 20 minutes at most.',
    splintForTransport:
      'Splint the limb if the person has to be carried over rough ground.',
    getFractureCare:
      'Get medical care for every possible fracture or dislocation.',
    noStraightening: 'Do not try to straighten the bone.',
    noUnsupportedMove:
      'Do not move the person before the injury is supported, unless they are in danger.',
    noLegRaising:
      'Do not raise the legs if a leg, the hip or the pelvis is injured.',
    hasDeformedLimb:
      'The limb is out of shape, bone is showing, or the pain or swelling is severe.',
    hasMajorFracture: 'The thigh, hip, pelvis, neck or back is injured.',
    hasOtherFracture: 'You suspect any other fracture or dislocation.',
    keepHeadStill:
      'If they are awake, ask them to stay still and not to move their head.',
    openAirwayWithJawThrust:
      'If they do not respond, lift the lower jaw with your fingertips to open the airway. Breathing matters more than keeping the neck still.',
    noForcedPosition: 'Do not force the head or neck into any position.',
    noMoveWithSpineInjury:
      'Do not move the person, unless they are in danger or you must help them breathe.',
    hasSuspectedSpineInjury: 'You suspect any injury to the neck or back.',
    checkHeadInjurySigns:
      'If they blacked out, even briefly, or do not seem their usual self, call 112 now.',
    protectNeck:
      'If the neck may be hurt too, ask them to keep their head still.',
    watchAfterHeadInjury: 'Watch them for 24 hours, even if they seem well.',
    hasAlteredConsciousness:
      'There is a blackout, a fit, or a change in behaviour or speech.',
    hasConcussionSigns:
      'The person vomits more than once, or has disturbed vision or a severe headache that lasts.',
    hasLimbWeakness: 'An arm or leg is weak or tingling.',
    hasFluidFromEar: 'Blood or clear fluid comes from the nose or an ear.',

    // Bites and stings
    hasAnaphylaxisSigns:
      'There are signs of a severe allergy: wheezing, a swollen tongue or throat, or feeling faint.',
    escapeSwarm: 'If there is a swarm, run to shelter.',
    scrapeSting:
      'If the sting is still in the skin, scrape it out with a card.',
    callForMouthSting:
      'Stung in the mouth or throat? Call 112, and suck ice while you wait.',
    washWithSoap: 'Wash the area with soap and running water.',
    applyColdPack: 'Cool the area with a cold pack wrapped in a cloth.',
    removeRings: 'Take off rings, watches and anything tight near the area.',
    callForSevereAllergy:
      'Wheezing, a swollen tongue or throat, or feeling faint, now or later? Call 112: it may be a severe allergic reaction.',
    noSqueezingSting: 'Do not squeeze the sting, use tweezers or scratch.',
    hasMouthSting: 'The sting is in the mouth or throat.',
    hasManyStings: 'There are many stings, or it gets worse within 24 hours.',
    hasLargeSwelling:
      'The swelling is wider than 10 cm, or the lips or eyelids swell a lot.',
    askLifeguard:
      'Get out of the water. Ask a lifeguard for help, if there is one.',
    soakInHotWater:
      'Soak the area in water as hot as is bearable, 45 °C at most, for 30 to 90 minutes.',
    removeSpines: 'Pull out any large spines with tweezers.',
    noWeeverIce:
      'Do not use ice, touch the spines with bare hands or close the wound.',
    hasSevereSeaSting:
      'There is chest pain, a fit, vomiting, or severe swelling or bleeding.',
    hasLastingSeaSting:
      'The pain does not ease, or the sting is on the face or genitals.',
    hasSpineNearJoint: 'A spine is stuck near a joint or tendon.',
    rinseWithSeaWater:
      'Rinse the area with sea water, not fresh water. Do not rub.',
    removeTentacles: 'Lift off any tentacles with tweezers.',
    scrapeSkin: 'Scrape the skin gently with a card.',
    warmJellyfishSting:
      'Apply heat, 45 °C at most, for 20 to 30 minutes. If you have nothing warm, use a cold pack wrapped in a cloth.',
    noVinegar: 'Do not use vinegar or urine.',
    noFreshWater: 'Do not use fresh water, alcohol or ammonia.',
    noRubbingOrBandage: 'Do not rub or bandage the area.',
    warmManOWarSting:
      'Apply a hot compress, at 40 °C, for about 20 minutes. For this animal only, IPMA gives undiluted vinegar as an alternative.',
    noTouchingManOWar: 'Do not touch the animal, even if it is dead.',
    needsStingCheck:
      'A medical check is advised after every sting by this animal.',
    lieStill: 'Have the person lie down and keep still.',
    keepBittenLimbStill:
      'Keep the bitten limb still, at or below the level of the heart.',
    carryPerson: 'If they must be moved, carry them. Do not let them walk.',
    photographSnake:
      'Take a photo of the snake only if that is safe. Do not try to catch it.',
    noTourniquet: 'Do not use a tourniquet or a tight bandage.',
    noIceOrHeat: 'Do not apply ice or heat.',
    noCuttingOrSucking: 'Do not cut or suck the bite.',
    hasSnakeBite: 'A snake has bitten someone. Always call.',
    stopBiteBleeding:
      'If the wound is bleeding a lot, press hard on it and call 112.',
    callHealthLineForBite: 'If the bite broke the skin, call the health line.',
    noApproachingStrays: 'Do not go near stray animals.',
    hasBrokenSkin: 'The bite broke the skin.',
    hasRabiesExposure:
      'The bite, scratch or lick happened in a country that has rabies. Call without delay.',
    hasBatContact:
      'A bat bit, scratched or licked the person, even if it left no mark. Call without delay.',
    gripTick:
      'As soon as you can, grip the tick right at the skin with a tick tool or fine tweezers.',
    pullTick: 'Pull slowly and firmly until it comes out.',
    disinfectBite: 'Wash and disinfect the bite.',
    noteTickDate: 'Note the date and the place of the bite.',
    noSqueezingTick: 'Do not squeeze the tick’s body.',
    noTickRemedies:
      'Do not use heat, petroleum jelly, petrol or solvents on it.',
    hasTickFever: 'Fever, tiredness or joint pain follows the bite.',
    hasTickRash: 'A rash, a red ring or a black scab appears.',
    undressAndShower: 'Take off the clothes and shower, with water only.',
    liftHairs: 'Lift any hairs off the skin with sticky tape.',
    askPoisonCentre: 'Call the poison centre (CIAV) for advice.',
    takePetToVet:
      'If a pet had a caterpillar in its mouth, take it to a vet at once.',
    noApproachingNests: 'Do not go near the caterpillars or their nests.',
    hasCaterpillarReaction:
      'The skin reaction is strong, the eyes itch or the person vomits.',
    keepLimbStill: 'Keep the stung limb still.',
  },
};
