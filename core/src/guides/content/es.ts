import type { GuideTexts } from './guideTexts';

export const es: GuideTexts = {
  sectionTitles: {
    afterwards: 'Después',
    atHome: 'En casa',
    avoid: 'Qué evitar',
    beachFlags: 'Banderas de la playa',
    boats: 'Si tiene una embarcación',
    carbonMonoxide: 'Monóxido de carbono',
    driving: 'Si tiene que conducir',
    evacuation: 'Si le ordenan evacuar',
    fallenPowerLine: 'Si hay un cable eléctrico caído',
    fireNearHome: 'Si el fuego se acerca a su casa',
    food: 'Alimentos',
    heatStroke: 'Golpe de calor',
    outdoors: 'Al aire libre',
    personInWater: 'Si alguien cae al agua',
    prepare: 'Prepárese con antelación',
    ripCurrent: 'Si le arrastra una corriente de retorno',
    shelterIndoors: 'Si se refugia en casa',
    smoke: 'Humo',
    surrounded: 'Si el fuego le rodea',
    vulnerablePeople: 'Personas más vulnerables',
    warningSigns: 'Señales naturales de aviso',
  },
  guides: {
    fire: {
      title: 'Incendio forestal',
      summary: 'Cómo alejarse, proteger su casa y actuar si queda atrapado.',
      topActions: [
        'Si ve un incendio, aunque sea pequeño, aléjese y llame al 112.',
        'Si las autoridades le dicen que se vaya, váyase.',
        'A pie, salga pronto y siga los caminos. Apártese de la trayectoria del humo.',
        'Cúbrase la nariz y la boca con un paño húmedo. Use ropa larga y seca.',
        'Deje libres los accesos para los servicios de emergencia.',
      ],
      sections: {
        surrounded: [
          'Vaya a un refugio. Si no hay, busque un terreno llano, con agua o poca vegetación.',
          'Respire cerca del suelo, a través de un paño mojado.',
          'Cúbrase la cabeza y el cuerpo.',
        ],
        evacuation: [
          'Ayude a los niños y a las personas frágiles.',
          'Lleve el kit de emergencia, su documento de identidad y sus mascotas.',
          'Cierre puertas y ventanas al salir.',
          'No vuelva atrás.',
        ],
        fireNearHome: [
          'Avise a sus vecinos.',
          'Si hay tiempo, moje las paredes, el tejado y 10 metros alrededor de la casa.',
          'Aleje la leña de la casa. Aleje también las bombonas de gas, pero solo si es seguro.',
          'Cierre puertas, ventanas y persianas.',
          'Tape las rendijas con toallas mojadas.',
        ],
        shelterIndoors: [
          'Aleje cortinas y sofás de las ventanas.',
          'Vaya al lado de la casa más alejado del fuego.',
          'Cuando el fuego haya pasado, revise el tejado y los alrededores.',
        ],
        driving: [
          'No entre en una zona de incendio.',
          'Si el fuego le sorprende, cierre las ventanillas y la ventilación y encienda las luces.',
          'Nunca circule en sentido contrario.',
          'Si la carretera está bloqueada, pare junto a una estructura sólida o en terreno despejado o ya quemado.',
          'Después, quédese en el coche con el motor en marcha y llame al 112.',
        ],
        smoke: [
          'Llame al 112 si alguien tiene quemaduras en la cara, respira con dificultad o no está del todo consciente.',
          'Si solo le llega el humo, quédese dentro con puertas y ventanas cerradas.',
          'Ponga el aire acondicionado en recirculación. No queme nada dentro de casa.',
          'Si tiene que salir, use una mascarilla N95.',
          'Si tiene asma o EPOC, siga con su medicación.',
        ],
      },
    },
    flood: {
      title: 'Inundación',
      summary: 'Qué hacer antes, durante y después de una inundación.',
      topActions: [
        'No entre en zonas inundadas, ni a pie ni en coche.',
        'Si el agua sube, vaya a un lugar elevado.',
        'Corte el agua, el gas y la electricidad, pero solo si es seguro.',
      ],
      sections: {
        avoid: [
          'No vaya a ver la inundación.',
          'No haga llamadas innecesarias.',
        ],
        prepare: [
          'Averigüe dónde está el lugar elevado más cercano.',
          'Tenga agua y alimentos para 2 o 3 días.',
          'Coloque los objetos de valor en alto.',
        ],
        afterwards: [
          'Beba agua embotellada.',
          'No coma alimentos que hayan tocado el agua de la inundación.',
          'No camine descalzo.',
        ],
      },
    },
    earthquake: {
      title: 'Terremoto',
      summary: 'Cómo protegerse durante el temblor y después.',
      topActions: [
        'Agáchese, cúbrase la cabeza y agárrese hasta que pare el temblor.',
        'En el interior, métase bajo una mesa resistente, lejos de cristales.',
        'Durante el temblor, no corra hacia la salida ni use escaleras o ascensores.',
        'En la calle, aléjese de edificios, muros y postes.',
        'Si conduce, pare en un lugar abierto y quédese en el coche.',
        'Cerca de la costa, vaya de inmediato a un lugar elevado tras un terremoto fuerte o largo. Puede llegar un tsunami.',
      ],
      sections: {
        afterwards: [
          'Cuente con que habrá réplicas.',
          'Compruebe si hay heridos.',
          'No encienda ninguna llama. Puede haber fugas de gas.',
          'Corte el gas, el agua y la electricidad.',
          'No use ascensores.',
          'Llame por teléfono solo en caso de emergencia.',
        ],
        prepare: [
          'Acuerde un plan y un punto de encuentro con su familia.',
          'Fije los muebles pesados.',
          'Tenga listo un kit de emergencia.',
          'Aprenda a cortar el gas, el agua y la electricidad.',
        ],
      },
    },
    tsunami: {
      title: 'Tsunami',
      summary: 'Cómo reconocer las señales en la costa y adónde ir.',
      topActions: [
        'Vaya de inmediato a un lugar elevado o tierra adentro si hay un aviso de tsunami, un terremoto fuerte o largo, o si el mar se retira de repente.',
        'No espere una orden oficial. Puede tener menos de 20 minutos.',
        'Si hay una ruta de evacuación señalizada, sígala hasta el punto de encuentro.',
        'Si no puede llegar a un lugar elevado, suba a los últimos pisos de un edificio de hormigón armado.',
        'Quédese allí hasta el fin oficial de la alerta. Pueden llegar más olas.',
      ],
      sections: {
        warningSigns: [
          'Siente un terremoto muy fuerte o largo.',
          'El mar se retira de repente.',
          'Oye un estruendo que viene del mar.',
        ],
        afterwards: [
          'Manténgase lejos de la costa, los estuarios y los ríos. Las olas pueden seguir llegando durante muchas horas.',
          'Tenga cuidado con el agua contaminada.',
        ],
        prepare: [
          'Planifique su ruta a un lugar elevado, desde casa y desde la playa.',
          'Conozca las señales de alerta locales.',
        ],
      },
    },
    powerCut: {
      title: 'Apagón',
      summary:
        'Cómo evitar gases tóxicos, mantenerse informado y conservar los alimentos.',
      topActions: [
        'Use el generador solo al aire libre, al menos a 6 metros de la casa, con el escape hacia el lado opuesto.',
        'Nunca use una barbacoa o un hornillo de camping dentro de casa o en un garaje.',
        'Ahorre batería del móvil. Úselo solo cuando lo necesite.',
        'Siga las noticias con una radio de pilas.',
      ],
      sections: {
        carbonMonoxide: [
          'El monóxido de carbono no tiene olor ni color. Causa dolor de cabeza, mareo, náuseas, debilidad, confusión o somnolencia.',
          'Si alguien tiene estos síntomas, saque a todos al aire libre y llame al 112.',
          'Quédese fuera hasta que los servicios de emergencia le dejen volver a entrar.',
        ],
        atHome: [
          'Mantenga las velas lejos de todo lo que pueda arder.',
          'Apague la cocina y desenchufe los aparatos. Una subida de tensión puede dañarlos cuando vuelva la luz.',
          'Deje una lámpara encendida para saber cuándo vuelve la luz.',
        ],
        food: [
          'Mantenga cerrados el frigorífico y el congelador.',
          'Un frigorífico cerrado mantiene fríos los alimentos unas 4 horas.',
          'Un congelador cerrado conserva el frío unas 48 horas si está lleno, o 24 horas si está medio lleno.',
        ],
        driving: [
          'Haga solo los desplazamientos necesarios. Los semáforos pueden estar apagados.',
        ],
        prepare: [
          'Si depende de un aparato médico eléctrico o de medicamentos refrigerados, tenga un plan alternativo.',
          'Tenga agua y alimentos para 3 días.',
          'Tenga a mano una linterna, una radio de pilas y una batería externa cargada.',
        ],
      },
    },
    rain: {
      title: 'Lluvia intensa',
      summary:
        'Crecidas repentinas, deslizamientos de tierra y agua en la carretera.',
      topActions: [
        'No cruce zonas inundadas, ni a pie ni en coche. El agua puede arrastrarle y oculta socavones y alcantarillas abiertas.',
        'Conduzca despacio y cuente con balsas de agua en la carretera.',
        'Esté atento a crecidas repentinas y deslizamientos de tierra. Los sótanos y otros espacios subterráneos pueden inundarse.',
        'Extreme la precaución cerca de terrenos quemados recientemente.',
      ],
      sections: {
        prepare: [
          'Despeje los desagües para que el agua pueda correr.',
          'Guarde todo lo que el agua pueda arrastrar.',
        ],
      },
    },
    wind: {
      title: 'Viento fuerte',
      summary:
        'Caída de árboles, objetos que vuelan y cables eléctricos caídos.',
      topActions: [
        'Manténgase lejos de los árboles, a pie y en coche.',
        'Si puede, quédese dentro y aplace las actividades al aire libre.',
        'Antes de que arrecie el viento, asegure andamios, carteles y todo lo que esté suelto o colgado.',
      ],
      sections: {
        fallenPowerLine: [
          'Aléjese del cable y de todo lo que lo toque, incluidos los charcos.',
          'Llame al 112 y avise a los demás.',
          'No toque a una persona que pueda estar en contacto con el cable.',
          'Si un cable cae sobre su coche, quédese dentro y no toque nada metálico.',
          'Salga del coche solo si se incendia. Salte lejos sin tocar la carrocería.',
        ],
        driving: [
          'Reduzca la velocidad y mantenga las dos manos en el volante.',
          'Esté atento a objetos arrastrados a la carretera.',
        ],
      },
    },
    thunderstorm: {
      title: 'Tormenta',
      summary: 'Cuándo y dónde refugiarse de los rayos.',
      topActions: [
        'Refúgiese en cuanto oiga un trueno. Si llega menos de 30 segundos después del relámpago, el peligro es inmediato.',
        'Refúgiese en un edificio, lejos de las ventanas, o en un coche cerrado de techo rígido, sin tocar metal.',
        'Aléjese de árboles aislados, cimas, campo abierto, playas y agua.',
        'Espere 30 minutos tras el último trueno antes de salir.',
      ],
      sections: {
        outdoors: ['Aléjese de objetos metálicos.', 'No monte en bicicleta.'],
        atHome: ['Apague los aparatos eléctricos.', 'No se bañe ni se duche.'],
      },
    },
    coastal: {
      title: 'Fuerte oleaje',
      summary:
        'Olas altas, corrientes de retorno y el significado de las banderas de la playa.',
      topActions: [
        'Manténgase lejos de la orilla. No pasee junto al mar.',
        'No acceda a espigones ni rompeolas.',
        'No nade, ni haga surf ni ninguna otra actividad en el mar.',
        'No pesque desde acantilados.',
      ],
      sections: {
        personInWater: [
          'No entre usted en el agua.',
          'Llame al 112.',
          'Desde un lugar seguro, hágale llegar algo que flote.',
        ],
        ripCurrent: [
          'No nade contra la corriente.',
          'Flote y pida ayuda.',
          'Nade en paralelo a la playa hasta salir de la corriente.',
          'Después, salga a la orilla lejos de la corriente.',
        ],
        boats: [
          'Regrese a puerto antes de que empeore el mar.',
          'Refuerce las amarras.',
        ],
        beachFlags: [
          'Bandera roja: no entre en el agua.',
          'Bandera amarilla: no nade. Quédese donde haga pie.',
          'Bandera verde: puede nadar.',
          'Las banderas rojas y amarillas (bicolores) marcan la zona de baño más segura.',
          'Bandera de cuadros: el socorrista está ausente.',
        ],
      },
    },
    heat: {
      title: 'Calor',
      summary:
        'Cómo mantenerse fresco, de quién estar pendiente y cuándo llamar al 112.',
      topActions: [
        'Beba agua antes de tener sed y evite el alcohol.',
        'Evite el sol directo entre las 11:00 y las 17:00.',
        'Pase de 2 a 3 horas al día en un lugar fresco.',
        'Nunca se quede en un coche aparcado ni deje a nadie dentro.',
      ],
      sections: {
        heatStroke: [
          'Llame al 112 si, con el calor, alguien está confuso, tiene convulsiones o no responde.',
          'Lleve a la persona a la sombra, quítele la ropa exterior y enfríele el cuerpo de inmediato con agua fría.',
        ],
        atHome: [
          'Mantenga las persianas bajadas durante el día.',
          'Ventile la casa al anochecer.',
        ],
        outdoors: [
          'Evite los grandes esfuerzos físicos.',
          'Use ropa holgada y sombrero.',
          'Póngase protector solar de factor 30 o superior cada 2 horas.',
          'No trabaje a solas al aire libre.',
        ],
        vulnerablePeople: [
          'Esté pendiente de niños, mayores, personas aisladas, embarazadas y enfermos crónicos.',
          'Mantenga a los bebés de menos de 6 meses fuera del sol.',
          'Si tiene una enfermedad crónica o debe limitar los líquidos, pida consejo a la línea de salud.',
        ],
      },
    },
    cold: {
      title: 'Frío',
      summary: 'Cómo abrigarse y calentar su casa con seguridad.',
      topActions: [
        'Ventile toda habitación con chimenea o estufa de gas.',
        'Apague las estufas antes de dormir o de salir.',
        'Use varias capas de ropa, gorro y guantes.',
        'Tome comidas y bebidas calientes.',
      ],
      sections: {
        avoid: [
          'Nunca use una estufa de exterior dentro de casa.',
          'Nunca use un brasero en una habitación sin ventilación.',
          'No pase mucho tiempo expuesto al frío.',
        ],
        carbonMonoxide: [
          'El monóxido de carbono no tiene olor ni color. Causa dolor de cabeza, mareo, náuseas, debilidad, confusión o somnolencia.',
          'Si alguien tiene estos síntomas, saque a todos al aire libre y llame al 112.',
          'Quédese fuera hasta que los servicios de emergencia le dejen volver a entrar.',
        ],
        vulnerablePeople: [
          'Esté pendiente de niños, mayores, enfermos y personas sin hogar.',
        ],
        driving: ['Esté atento al hielo en la carretera.'],
      },
    },
    snow: {
      title: 'Nieve',
      summary:
        'Quién debe evitar la carretera y qué llevar si tiene que conducir.',
      topActions: [
        'Evite las carreteras nevadas.',
        'Sobre todo, no viaje por ellas con niños, mayores o personas dependientes.',
        'No circule por la nieve con un vehículo pesado, con remolque o con tracción trasera.',
      ],
      sections: {
        driving: [
          'Revise antes los neumáticos y la calefacción.',
          'Lleve cadenas para la nieve.',
          'Salga con combustible de sobra.',
          'Lleve comida y sus medicamentos.',
        ],
      },
    },
    fog: {
      title: 'Niebla',
      summary: 'Cómo conducir con poca visibilidad.',
      topActions: [
        'Si conduce, reduzca la velocidad.',
        'Aumente la distancia con el vehículo de delante.',
        'Use las luces de cruce o las antiniebla.',
      ],
      sections: {
        avoid: ['No use las luces largas.', 'No frene bruscamente.'],
      },
    },
  },
  kitItems: {
    water: {
      name: 'Agua potable',
      detail: '3 litros por persona y día',
    },
    food: {
      name: 'Alimentos de larga duración',
      detail: 'Conservas, galletas, frutos secos',
    },
    medicines: {
      name: 'Su medicación habitual',
    },
    firstAidKit: {
      name: 'Botiquín',
    },
    torch: {
      name: 'Linterna',
      detail: 'Con pilas de repuesto',
    },
    radio: {
      name: 'Radio portátil',
      detail: 'De pilas o de manivela',
    },
    powerBank: {
      name: 'Batería externa',
      detail: 'Cargada, con cable para el móvil',
    },
    whistle: {
      name: 'Silbato',
      detail: 'Para pedir ayuda',
    },
    penknife: {
      name: 'Navaja multiusos',
    },
    toiletries: {
      name: 'Artículos de higiene',
    },
    documents: {
      name: 'Copias de los documentos importantes',
    },
    contacts: {
      name: 'Contactos de emergencia en papel',
    },
    cash: {
      name: 'Dinero en efectivo',
      detail: 'El pago con tarjeta puede fallar',
    },
  },
};
