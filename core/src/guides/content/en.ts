import type { GuideTexts } from './guideTexts';

export const en: GuideTexts = {
  sectionTitles: {
    afterwards: 'Afterwards',
    atHome: 'At home',
    avoid: 'What to avoid',
    beachFlags: 'Beach flags',
    boats: 'If you have a boat',
    carbonMonoxide: 'Carbon monoxide',
    driving: 'If you have to drive',
    evacuation: 'If you are told to evacuate',
    fallenPowerLine: 'If a power line is down',
    fireNearHome: 'If the fire approaches your home',
    food: 'Food',
    heatStroke: 'Heat stroke',
    outdoors: 'Outdoors',
    personInWater: 'If someone is in the water',
    prepare: 'Prepare in advance',
    ripCurrent: 'If a rip current pulls you out',
    shelterIndoors: 'If you shelter indoors',
    smoke: 'Smoke',
    surrounded: 'If the fire surrounds you',
    vulnerablePeople: 'People most at risk',
    warningSigns: 'Natural warning signs',
  },
  guides: {
    fire: {
      title: 'Wildfire',
      summary: 'How to get away, protect your home and act if you are trapped.',
      topActions: [
        'If you see a fire, even a small one, get away from it and call 112.',
        'If the authorities tell you to leave, go.',
        'On foot, leave early and stay on paths. Get out of the path of the smoke.',
        'Cover your nose and mouth with a damp cloth. Wear long, dry clothing.',
        'Keep access roads clear for the emergency services.',
      ],
      sections: {
        surrounded: [
          'Go to a shelter. If there is none, find flat ground with water or little vegetation.',
          'Breathe close to the ground, through a wet cloth.',
          'Cover your head and body.',
        ],
        evacuation: [
          'Help children and frail people.',
          'Take your emergency kit, your ID and your pets.',
          'Shut doors and windows as you go.',
          'Do not turn back.',
        ],
        fireNearHome: [
          'Warn your neighbours.',
          'If there is time, wet the walls, the roof and 10 metres around the house.',
          'Move firewood away from the house. Move gas bottles too, but only if that is safe.',
          'Shut doors, windows and shutters.',
          'Block the gaps with wet towels.',
        ],
        shelterIndoors: [
          'Move curtains and sofas away from the windows.',
          'Go to the side of the house furthest from the fire.',
          'When the fire has passed, check the roof and the surroundings.',
        ],
        driving: [
          'Do not drive into a fire area.',
          'If the fire catches you, shut the windows and air vents, and turn on the lights.',
          'Never drive against the traffic.',
          'If the road is blocked, stop by a solid structure, or on bare or burnt ground.',
          'Then stay in the car with the engine running, and call 112.',
        ],
        smoke: [
          'Call 112 if someone has burns to the face, has trouble breathing or is not fully conscious.',
          'If only the smoke reaches you, stay indoors with doors and windows shut.',
          'Set the air conditioning to recirculate. Do not burn anything indoors.',
          'If you must go out, wear an N95 mask.',
          'If you have asthma or COPD, keep taking your medicine.',
        ],
      },
    },
    flood: {
      title: 'Flood',
      summary: 'What to do before, during and after a flood.',
      topActions: [
        'Do not walk or drive into floodwater.',
        'If the water is rising, go to high ground.',
        'Turn off water, gas and electricity, but only if that is safe.',
      ],
      sections: {
        avoid: [
          'Do not go to look at the flood.',
          'Do not make unnecessary phone calls.',
        ],
        prepare: [
          'Find out where the nearest high ground is.',
          'Keep water and food for 2 to 3 days.',
          'Move valuables higher up.',
        ],
        afterwards: [
          'Drink bottled water.',
          'Do not eat food that has touched floodwater.',
          'Do not walk barefoot.',
        ],
      },
    },
    earthquake: {
      title: 'Earthquake',
      summary:
        'How to protect yourself while the ground shakes, and afterwards.',
      topActions: [
        'Drop to the ground, cover your head and hold on until the shaking stops.',
        'Indoors, get under a strong table, away from glass.',
        'While it shakes, do not rush for the exit or use stairs or lifts.',
        'Outdoors, keep clear of buildings, walls and poles.',
        'If you are driving, stop in an open space and stay in the car.',
        'Near the coast, go to high ground at once after a strong or long earthquake. A tsunami may follow.',
      ],
      sections: {
        afterwards: [
          'Expect aftershocks.',
          'Check whether anyone is injured.',
          'Do not light a flame. Gas may be leaking.',
          'Turn off gas, water and electricity.',
          'Do not use lifts.',
          'Make phone calls only in an emergency.',
        ],
        prepare: [
          'Agree a plan and a meeting point with your family.',
          'Fix heavy furniture in place.',
          'Keep an emergency kit ready.',
          'Learn how to turn off gas, water and electricity.',
        ],
      },
    },
    tsunami: {
      title: 'Tsunami',
      summary: 'How to recognise the signs at the coast, and where to go.',
      topActions: [
        'Go to high ground or inland at once if there is a tsunami warning, a strong or long earthquake, or if the sea suddenly draws back.',
        'Do not wait for an official order. You may have less than 20 minutes.',
        'Where an evacuation route is signed, follow it to the meeting point.',
        'If you cannot reach high ground, go to the top floors of a reinforced-concrete building.',
        'Stay there until the official all-clear. More waves can follow.',
      ],
      sections: {
        warningSigns: [
          'You feel a very strong or long earthquake.',
          'The sea suddenly draws back.',
          'You hear a roar from the sea.',
        ],
        afterwards: [
          'Stay away from the coast, estuaries and rivers. Waves can keep coming for many hours.',
          'Beware of contaminated water.',
        ],
        prepare: [
          'Plan your route to high ground, from your home and from the beach.',
          'Learn the local warning signals.',
        ],
      },
    },
    powerCut: {
      title: 'Power cut',
      summary:
        'How to avoid poisonous fumes, stay informed and keep food cold.',
      topActions: [
        'Run a generator only outdoors, at least 6 metres from the house, with the exhaust pointing away.',
        'Never use a barbecue or a camping stove indoors or in a garage.',
        'Save your phone’s battery. Use it only when you need to.',
        'Follow the news on a battery radio.',
      ],
      sections: {
        carbonMonoxide: [
          'Carbon monoxide has no smell or colour. It causes headache, dizziness, nausea, weakness, confusion or sleepiness.',
          'If anyone has these signs, get everyone outside and call 112.',
          'Stay outside until the emergency services let you back in.',
        ],
        atHome: [
          'Keep candles away from anything that can burn.',
          'Turn off the cooker and unplug appliances. A surge can damage them when the power returns.',
          'Leave one light switched on, so that you know when the power is back.',
        ],
        food: [
          'Keep the fridge and the freezer shut.',
          'A shut fridge keeps food cold for about 4 hours.',
          'A shut freezer stays cold for about 48 hours when full, or 24 hours when half full.',
        ],
        driving: ['Make only necessary journeys. Traffic lights may be out.'],
        prepare: [
          'If you depend on an electric medical device or on refrigerated medicine, have a backup plan.',
          'Keep water and food for 3 days.',
          'Keep a torch, a battery radio and a charged power bank ready.',
        ],
      },
    },
    rain: {
      title: 'Heavy rain',
      summary: 'Flash floods, landslides and water on the road.',
      topActions: [
        'Do not cross flooded ground on foot or by car. The water can sweep you away, and it hides holes and open manholes.',
        'Drive slowly and expect standing water on the road.',
        'Watch for flash floods and landslides. Basements and other underground spaces can flood.',
        'Take extra care near recently burnt ground.',
      ],
      sections: {
        prepare: [
          'Clear drains so that the water can run off.',
          'Put away anything that could be washed away.',
        ],
      },
    },
    wind: {
      title: 'Strong wind',
      summary: 'Falling trees, flying objects and fallen power lines.',
      topActions: [
        'Keep away from trees, on foot and by car.',
        'Stay indoors if you can, and put off outdoor activities.',
        'Before the wind rises, secure scaffolding, signs and anything loose or hanging.',
      ],
      sections: {
        fallenPowerLine: [
          'Keep away from the line and from anything that touches it, including puddles.',
          'Call 112 and warn others.',
          'Do not touch a person who may be in contact with the line.',
          'If a line falls on your car, stay inside and do not touch any metal.',
          'Leave the car only if it catches fire. Jump clear without touching its outside.',
        ],
        driving: [
          'Slow down and keep both hands on the wheel.',
          'Watch for objects blown onto the road.',
        ],
      },
    },
    thunderstorm: {
      title: 'Thunderstorm',
      summary: 'When and where to shelter from lightning.',
      topActions: [
        'Take shelter as soon as you hear thunder. If it comes less than 30 seconds after the flash, the danger is immediate.',
        'Shelter in a building, away from windows, or in a closed, hard-top car without touching metal.',
        'Keep away from lone trees, hilltops, open ground, beaches and water.',
        'Wait 30 minutes after the last thunder before you go out.',
      ],
      sections: {
        outdoors: ['Keep away from metal objects.', 'Do not ride a bicycle.'],
        atHome: [
          'Switch off electrical appliances.',
          'Do not take a bath or a shower.',
        ],
      },
    },
    coastal: {
      title: 'Rough sea',
      summary: 'High waves, rip currents and what the beach flags mean.',
      topActions: [
        'Keep away from the shore. Do not go for walks by the sea.',
        'Do not go onto breakwaters.',
        'Do not swim, surf or do any other sea activity.',
        'Do not fish from cliffs.',
      ],
      sections: {
        personInWater: [
          'Do not go into the water yourself.',
          'Call 112.',
          'From a safe place, pass them something that floats.',
        ],
        ripCurrent: [
          'Do not swim against the current.',
          'Float and call for help.',
          'Swim parallel to the beach until the pull ends.',
          'Then come ashore, away from the current.',
        ],
        boats: [
          'Return to port before the sea rises.',
          'Reinforce the moorings.',
        ],
        beachFlags: [
          'Red flag: do not go into the water.',
          'Yellow flag: do not swim. Stay where you can stand.',
          'Green flag: you can swim.',
          'Red-and-yellow flags mark the safest bathing zone.',
          'Chequered flag: the lifeguard is away.',
        ],
      },
    },
    heat: {
      title: 'Heat',
      summary: 'How to stay cool, who to check on and when to call 112.',
      topActions: [
        'Drink water before you feel thirsty, and avoid alcohol.',
        'Stay out of direct sun from 11:00 to 17:00.',
        'Spend 2 to 3 hours a day somewhere cool.',
        'Never stay in a parked car or leave anyone in one.',
      ],
      sections: {
        heatStroke: [
          'Call 112 if someone in the heat becomes confused, has a fit or does not respond.',
          'Move them into the shade, take off their outer clothing and cool their body at once with cold water.',
        ],
        atHome: [
          'Keep the shutters down during the day.',
          'Air the house at dusk.',
        ],
        outdoors: [
          'Avoid hard physical effort.',
          'Wear loose clothes and a hat.',
          'Put on sunscreen of factor 30 or higher every 2 hours.',
          'Do not work outdoors alone.',
        ],
        vulnerablePeople: [
          'Check on children, and on people who are older, isolated, pregnant or chronically ill.',
          'Keep babies under 6 months out of the sun.',
          'If you have a chronic illness or must limit fluids, ask the health line for advice.',
        ],
      },
    },
    cold: {
      title: 'Cold',
      summary: 'How to keep warm and heat your home safely.',
      topActions: [
        'Ventilate any room heated by a fireplace or a gas heater.',
        'Turn heaters off before you sleep or go out.',
        'Wear several layers, a hat and gloves.',
        'Have warm food and drinks.',
      ],
      sections: {
        avoid: [
          'Never use an outdoor heater indoors.',
          'Never use a brazier in a room without ventilation.',
          'Do not stay out in the cold for long.',
        ],
        carbonMonoxide: [
          'Carbon monoxide has no smell or colour. It causes headache, dizziness, nausea, weakness, confusion or sleepiness.',
          'If anyone has these signs, get everyone outside and call 112.',
          'Stay outside until the emergency services let you back in.',
        ],
        vulnerablePeople: [
          'Check on children, and on people who are older, ill or homeless.',
        ],
        driving: ['Watch for ice on the road.'],
      },
    },
    snow: {
      title: 'Snow',
      summary:
        'Who should stay off the road, and what to take if you must drive.',
      topActions: [
        'Avoid snow-covered roads.',
        'Above all, do not travel on them with children, older people or people who need care.',
        'Do not drive on snow in a heavy vehicle, with a trailer or with rear-wheel drive.',
      ],
      sections: {
        driving: [
          'Check the tyres and the heating first.',
          'Take snow chains.',
          'Set off with plenty of fuel.',
          'Take food and your medicines.',
        ],
      },
    },
    fog: {
      title: 'Fog',
      summary: 'How to drive when visibility is poor.',
      topActions: [
        'If you are driving, slow down.',
        'Leave more distance to the vehicle ahead.',
        'Use dipped headlights or fog lights.',
      ],
      sections: {
        avoid: ['Do not use main-beam headlights.', 'Do not brake sharply.'],
      },
    },
  },
  kitItems: {
    water: {
      name: 'Drinking water',
      detail: '3 litres per person per day',
    },
    food: {
      name: 'Long-life food',
      detail: 'Tins, biscuits, nuts',
    },
    medicines: {
      name: 'Your regular medicines',
    },
    firstAidKit: {
      name: 'First-aid kit',
    },
    torch: {
      name: 'Torch',
      detail: 'With spare batteries',
    },
    radio: {
      name: 'Portable radio',
      detail: 'Battery or wind-up',
    },
    powerBank: {
      name: 'Power bank',
      detail: 'Charged, with a cable for your phone',
    },
    whistle: {
      name: 'Whistle',
      detail: 'To signal for help',
    },
    penknife: {
      name: 'Penknife',
    },
    toiletries: {
      name: 'Toiletries',
    },
    documents: {
      name: 'Copies of important documents',
    },
    contacts: {
      name: 'Emergency contacts on paper',
    },
    cash: {
      name: 'Cash',
      detail: 'Card payments may fail',
    },
  },
};
