import type { GuideTexts } from './guideTexts';

export const fr: GuideTexts = {
  sectionTitles: {
    afterwards: 'Après',
    atHome: 'À la maison',
    avoid: 'À éviter',
    beachFlags: 'Drapeaux de plage',
    boats: 'Si vous avez un bateau',
    carbonMonoxide: 'Monoxyde de carbone',
    driving: 'Si vous devez conduire',
    evacuation: 'En cas d’ordre d’évacuation',
    fallenPowerLine: 'Si une ligne électrique est tombée',
    fireNearHome: 'Si le feu approche de chez vous',
    food: 'Aliments',
    heatStroke: 'Coup de chaleur',
    outdoors: 'À l’extérieur',
    personInWater: 'Si quelqu’un tombe à l’eau',
    prepare: 'Se préparer à l’avance',
    ripCurrent: 'Si un courant vous emporte au large',
    shelterIndoors: 'Si vous vous abritez à l’intérieur',
    smoke: 'Fumée',
    surrounded: 'Si le feu vous encercle',
    vulnerablePeople: 'Personnes les plus vulnérables',
    warningSigns: 'Signes naturels d’alerte',
  },
  guides: {
    fire: {
      title: 'Feu de forêt',
      summary:
        'Comment fuir, protéger votre maison et agir si vous êtes encerclé.',
      topActions: [
        'Si vous voyez un feu, même petit, éloignez-vous et appelez le 112.',
        'Si les autorités vous disent de partir, partez.',
        'À pied, partez tôt et restez sur les chemins. Sortez de la trajectoire de la fumée.',
        'Couvrez-vous le nez et la bouche d’un linge humide. Portez des vêtements longs et secs.',
        'Laissez les accès libres pour les secours.',
      ],
      sections: {
        surrounded: [
          'Rejoignez un abri. S’il n’y en a pas, cherchez un terrain plat, avec de l’eau ou peu de végétation.',
          'Respirez près du sol, à travers un linge mouillé.',
          'Couvrez-vous la tête et le corps.',
        ],
        evacuation: [
          'Aidez les enfants et les personnes fragiles.',
          'Prenez votre kit d’urgence, vos papiers d’identité et vos animaux de compagnie.',
          'Fermez portes et fenêtres en partant.',
          'Ne revenez pas en arrière.',
        ],
        fireNearHome: [
          'Prévenez vos voisins.',
          'Si vous avez le temps, arrosez les murs, le toit et 10 mètres autour de la maison.',
          'Éloignez le bois de la maison. Éloignez aussi les bouteilles de gaz, mais seulement si c’est sans danger.',
          'Fermez portes, fenêtres et volets.',
          'Bouchez les fentes avec des serviettes mouillées.',
        ],
        shelterIndoors: [
          'Éloignez rideaux et canapés des fenêtres.',
          'Allez du côté de la maison le plus éloigné du feu.',
          'Une fois le feu passé, vérifiez le toit et les abords.',
        ],
        driving: [
          'N’entrez pas dans une zone d’incendie.',
          'Si le feu vous surprend, fermez les vitres et la ventilation, et allumez les phares.',
          'Ne roulez jamais à contresens.',
          'Si la route est bloquée, arrêtez-vous près d’une construction en dur, ou sur un sol nu ou déjà brûlé.',
          'Restez alors dans la voiture, moteur allumé, et appelez le 112.',
        ],
        smoke: [
          'Appelez le 112 si quelqu’un a des brûlures au visage, respire mal ou n’est pas pleinement conscient.',
          'Si seule la fumée vous atteint, restez à l’intérieur, portes et fenêtres fermées.',
          'Réglez la climatisation sur recyclage de l’air. Ne faites rien brûler à l’intérieur.',
          'Si vous devez sortir, portez un masque N95.',
          'Si vous avez de l’asthme ou une BPCO, continuez votre traitement.',
        ],
      },
    },
    flood: {
      title: 'Inondation',
      summary: 'Que faire avant, pendant et après une inondation.',
      topActions: [
        'Ne vous engagez pas dans une zone inondée, à pied ou en voiture.',
        'Si l’eau monte, gagnez un point haut.',
        'Coupez l’eau, le gaz et l’électricité, mais seulement si c’est sans danger.',
      ],
      sections: {
        avoid: [
          'N’allez pas voir l’inondation.',
          'Ne téléphonez pas inutilement.',
        ],
        prepare: [
          'Repérez le point haut le plus proche.',
          'Gardez de l’eau et de la nourriture pour 2 à 3 jours.',
          'Placez les objets de valeur en hauteur.',
        ],
        afterwards: [
          'Buvez de l’eau en bouteille.',
          'Ne mangez pas d’aliments qui ont touché l’eau de l’inondation.',
          'Ne marchez pas pieds nus.',
        ],
      },
    },
    earthquake: {
      title: 'Séisme',
      summary: 'Comment vous protéger pendant la secousse et après.',
      topActions: [
        'Baissez-vous, protégez votre tête et agrippez-vous jusqu’à la fin de la secousse.',
        'À l’intérieur, abritez-vous sous une table solide, loin des vitres.',
        'Pendant la secousse, ne vous précipitez pas vers la sortie et ne prenez ni escalier ni ascenseur.',
        'Dehors, éloignez-vous des bâtiments, des murs et des poteaux.',
        'Au volant, arrêtez-vous dans un endroit dégagé et restez dans la voiture.',
        'Près de la côte, gagnez aussitôt les hauteurs après un séisme fort ou long. Un tsunami peut suivre.',
      ],
      sections: {
        afterwards: [
          'Attendez-vous à des répliques.',
          'Vérifiez s’il y a des blessés.',
          'N’allumez aucune flamme. Il peut y avoir une fuite de gaz.',
          'Coupez le gaz, l’eau et l’électricité.',
          'Ne prenez pas l’ascenseur.',
          'Téléphonez seulement en cas d’urgence.',
        ],
        prepare: [
          'Convenez en famille d’un plan et d’un point de rendez-vous.',
          'Fixez les meubles lourds.',
          'Gardez un kit d’urgence prêt.',
          'Apprenez à couper le gaz, l’eau et l’électricité.',
        ],
      },
    },
    tsunami: {
      title: 'Tsunami',
      summary: 'Comment reconnaître les signes sur la côte et où aller.',
      topActions: [
        'Gagnez aussitôt les hauteurs ou l’intérieur des terres en cas d’alerte au tsunami, de séisme fort ou long, ou si la mer se retire soudainement.',
        'N’attendez pas un ordre officiel. Vous avez peut-être moins de 20 minutes.',
        'Si un itinéraire d’évacuation est fléché, suivez-le jusqu’au point de rassemblement.',
        'Si vous ne pouvez pas gagner les hauteurs, montez aux derniers étages d’un bâtiment en béton armé.',
        'Restez-y jusqu’à la fin officielle de l’alerte. D’autres vagues peuvent suivre.',
      ],
      sections: {
        warningSigns: [
          'Vous ressentez un séisme très fort ou long.',
          'La mer se retire soudainement.',
          'Vous entendez un grondement venant de la mer.',
        ],
        afterwards: [
          'Restez loin de la côte, des estuaires et des cours d’eau. Les vagues peuvent se succéder pendant de nombreuses heures.',
          'Méfiez-vous de l’eau contaminée.',
        ],
        prepare: [
          'Prévoyez votre trajet vers les hauteurs, depuis chez vous et depuis la plage.',
          'Apprenez les signaux d’alerte locaux.',
        ],
      },
    },
    powerCut: {
      title: 'Coupure de courant',
      summary:
        'Comment éviter les gaz toxiques, rester informé et garder les aliments au froid.',
      topActions: [
        'Utilisez un groupe électrogène uniquement dehors, à au moins 6 mètres de la maison, l’échappement tourné à l’opposé.',
        'N’utilisez jamais de barbecue ou de réchaud de camping à l’intérieur ou dans un garage.',
        'Économisez la batterie de votre téléphone. Utilisez-le seulement si nécessaire.',
        'Suivez les informations sur une radio à piles.',
      ],
      sections: {
        carbonMonoxide: [
          'Le monoxyde de carbone n’a ni odeur ni couleur. Il provoque maux de tête, vertiges, nausées, faiblesse, confusion ou somnolence.',
          'Si quelqu’un présente ces signes, faites sortir tout le monde et appelez le 112.',
          'Restez dehors jusqu’à ce que les secours vous laissent rentrer.',
        ],
        atHome: [
          'Éloignez les bougies de tout ce qui peut brûler.',
          'Éteignez la cuisinière et débranchez les appareils. Une surtension peut les abîmer au retour du courant.',
          'Laissez une lampe allumée pour savoir quand le courant revient.',
        ],
        food: [
          'Gardez le réfrigérateur et le congélateur fermés.',
          'Un réfrigérateur fermé garde les aliments au froid environ 4 heures.',
          'Un congélateur fermé reste froid environ 48 heures s’il est plein, ou 24 heures s’il est à moitié plein.',
        ],
        driving: [
          'Limitez-vous aux trajets nécessaires. Les feux de circulation peuvent être éteints.',
        ],
        prepare: [
          'Si vous dépendez d’un appareil médical électrique ou de médicaments réfrigérés, prévoyez une solution de secours.',
          'Gardez de l’eau et de la nourriture pour 3 jours.',
          'Gardez à portée de main une lampe de poche, une radio à piles et une batterie externe chargée.',
        ],
      },
    },
    rain: {
      title: 'Fortes pluies',
      summary: 'Crues soudaines, glissements de terrain et eau sur la route.',
      topActions: [
        'Ne traversez pas une zone inondée, à pied ou en voiture. L’eau peut vous emporter et cache des trous et des bouches d’égout ouvertes.',
        'Roulez lentement et attendez-vous à des nappes d’eau sur la route.',
        'Attention aux crues soudaines et aux glissements de terrain. Les caves et autres espaces souterrains peuvent être inondés.',
        'Redoublez de prudence près des terrains récemment brûlés.',
      ],
      sections: {
        prepare: [
          'Dégagez les évacuations pour que l’eau puisse s’écouler.',
          'Rangez tout ce que l’eau pourrait emporter.',
        ],
      },
    },
    wind: {
      title: 'Vent fort',
      summary:
        'Chutes d’arbres, objets projetés et lignes électriques tombées.',
      topActions: [
        'Restez à l’écart des arbres, à pied comme en voiture.',
        'Restez à l’intérieur si possible et reportez les activités de plein air.',
        'Avant que le vent se lève, fixez les échafaudages, les panneaux et tout objet mobile ou suspendu.',
      ],
      sections: {
        fallenPowerLine: [
          'Restez à l’écart de la ligne et de tout ce qui la touche, y compris les flaques.',
          'Appelez le 112 et prévenez les autres.',
          'Ne touchez pas une personne qui pourrait être en contact avec la ligne.',
          'Si une ligne tombe sur votre voiture, restez dedans et ne touchez aucune partie métallique.',
          'Quittez la voiture seulement si elle prend feu. Sautez au loin sans toucher la carrosserie.',
        ],
        driving: [
          'Ralentissez et gardez les deux mains sur le volant.',
          'Attention aux objets projetés sur la route.',
        ],
      },
    },
    thunderstorm: {
      title: 'Orage',
      summary: 'Quand et où s’abriter de la foudre.',
      topActions: [
        'Abritez-vous dès que vous entendez le tonnerre. S’il suit l’éclair de moins de 30 secondes, le danger est immédiat.',
        'Abritez-vous dans un bâtiment, loin des fenêtres, ou dans une voiture fermée à toit rigide, sans toucher de métal.',
        'Restez loin des arbres isolés, des sommets, des terrains dégagés, des plages et de l’eau.',
        'Attendez 30 minutes après le dernier coup de tonnerre avant de sortir.',
      ],
      sections: {
        outdoors: [
          'Restez à l’écart des objets métalliques.',
          'Ne faites pas de vélo.',
        ],
        atHome: [
          'Éteignez les appareils électriques.',
          'Ne prenez ni bain ni douche.',
        ],
      },
    },
    coastal: {
      title: 'Forte houle',
      summary:
        'Hautes vagues, courants et signification des drapeaux de plage.',
      topActions: [
        'Restez loin du rivage. Ne vous promenez pas en bord de mer.',
        'N’allez pas sur les digues ou les jetées.',
        'Ne pratiquez ni baignade, ni surf, ni aucune autre activité en mer.',
        'Ne pêchez pas depuis les falaises.',
      ],
      sections: {
        personInWater: [
          'N’entrez pas vous-même dans l’eau.',
          'Appelez le 112.',
          'Depuis un endroit sûr, tendez-lui un objet qui flotte.',
        ],
        ripCurrent: [
          'Ne nagez pas contre le courant.',
          'Laissez-vous flotter et appelez à l’aide.',
          'Nagez parallèlement à la plage jusqu’à sortir du courant.',
          'Regagnez ensuite le bord, à l’écart du courant.',
        ],
        boats: [
          'Rentrez au port avant que la mer grossisse.',
          'Renforcez l’amarrage.',
        ],
        beachFlags: [
          'Drapeau rouge : n’entrez pas dans l’eau.',
          'Drapeau jaune : ne nagez pas. Restez là où vous avez pied.',
          'Drapeau vert : vous pouvez nager.',
          'Les drapeaux bicolores rouge et jaune marquent la zone de baignade la plus sûre.',
          'Drapeau à damier : le sauveteur est absent.',
        ],
      },
    },
    heat: {
      title: 'Chaleur',
      summary:
        'Comment rester au frais, sur qui veiller et quand appeler le 112.',
      topActions: [
        'Buvez de l’eau avant d’avoir soif et évitez l’alcool.',
        'Évitez le soleil direct de 11:00 à 17:00.',
        'Passez 2 à 3 heures par jour dans un endroit frais.',
        'Ne restez jamais dans une voiture garée et n’y laissez personne.',
      ],
      sections: {
        heatStroke: [
          'Appelez le 112 si, par forte chaleur, quelqu’un devient confus, convulse ou ne réagit pas.',
          'Mettez la personne à l’ombre, retirez ses vêtements de dessus et refroidissez aussitôt son corps à l’eau froide.',
        ],
        atHome: [
          'Gardez les volets fermés pendant la journée.',
          'Aérez la maison à la tombée du jour.',
        ],
        outdoors: [
          'Évitez les efforts physiques intenses.',
          'Portez des vêtements amples et un chapeau.',
          'Appliquez une crème solaire d’indice 30 ou plus toutes les 2 heures.',
          'Ne travaillez pas seul à l’extérieur.',
        ],
        vulnerablePeople: [
          'Veillez sur les enfants et sur les personnes âgées, isolées, enceintes ou atteintes d’une maladie chronique.',
          'Gardez les bébés de moins de 6 mois à l’abri du soleil.',
          'Si vous avez une maladie chronique ou devez limiter les liquides, demandez conseil à la ligne santé.',
        ],
      },
    },
    cold: {
      title: 'Froid',
      summary: 'Comment rester au chaud et vous chauffer en sécurité.',
      topActions: [
        'Aérez toute pièce chauffée par une cheminée ou un appareil à gaz.',
        'Éteignez les appareils de chauffage avant de dormir ou de sortir.',
        'Portez plusieurs couches de vêtements, un bonnet et des gants.',
        'Prenez des repas chauds et des boissons chaudes.',
      ],
      sections: {
        avoid: [
          'N’utilisez jamais un chauffage d’extérieur à l’intérieur.',
          'N’utilisez jamais de brasero dans une pièce sans aération.',
          'Ne restez pas longtemps dehors dans le froid.',
        ],
        carbonMonoxide: [
          'Le monoxyde de carbone n’a ni odeur ni couleur. Il provoque maux de tête, vertiges, nausées, faiblesse, confusion ou somnolence.',
          'Si quelqu’un présente ces signes, faites sortir tout le monde et appelez le 112.',
          'Restez dehors jusqu’à ce que les secours vous laissent rentrer.',
        ],
        vulnerablePeople: [
          'Veillez sur les enfants et sur les personnes âgées, malades ou sans abri.',
        ],
        driving: ['Attention au verglas sur la route.'],
      },
    },
    snow: {
      title: 'Neige',
      summary:
        'Qui doit éviter la route et quoi emporter si vous devez conduire.',
      topActions: [
        'Évitez les routes enneigées.',
        'Surtout, ne les empruntez pas avec des enfants, des personnes âgées ou dépendantes.',
        'Ne roulez pas sur la neige avec un poids lourd, une remorque ou un véhicule à propulsion arrière.',
      ],
      sections: {
        driving: [
          'Vérifiez d’abord les pneus et le chauffage.',
          'Emportez des chaînes à neige.',
          'Partez avec une bonne réserve de carburant.',
          'Emportez de la nourriture et vos médicaments.',
        ],
      },
    },
    fog: {
      title: 'Brouillard',
      summary: 'Comment conduire par mauvaise visibilité.',
      topActions: [
        'Au volant, ralentissez.',
        'Augmentez la distance avec le véhicule qui précède.',
        'Utilisez les feux de croisement ou de brouillard.',
      ],
      sections: {
        avoid: [
          'N’utilisez pas les feux de route.',
          'Ne freinez pas brusquement.',
        ],
      },
    },
  },
  kitItems: {
    water: {
      name: 'Eau potable',
      detail: '3 litres par personne et par jour',
    },
    food: {
      name: 'Aliments de longue conservation',
      detail: 'Conserves, biscuits, fruits à coque',
    },
    medicines: {
      name: 'Vos médicaments habituels',
    },
    firstAidKit: {
      name: 'Trousse de secours',
    },
    torch: {
      name: 'Lampe de poche',
      detail: 'Avec des piles de rechange',
    },
    radio: {
      name: 'Radio portable',
      detail: 'À piles ou à manivelle',
    },
    powerBank: {
      name: 'Batterie externe',
      detail: 'Chargée, avec un câble pour votre téléphone',
    },
    whistle: {
      name: 'Sifflet',
      detail: 'Pour appeler à l’aide',
    },
    penknife: {
      name: 'Couteau de poche',
    },
    toiletries: {
      name: 'Produits d’hygiène',
    },
    documents: {
      name: 'Copies des documents importants',
    },
    contacts: {
      name: 'Contacts d’urgence sur papier',
    },
    cash: {
      name: 'Argent liquide',
      detail: 'Le paiement par carte peut être en panne',
    },
  },
};
