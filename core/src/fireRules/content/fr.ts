import type { FireRuleTexts } from './fireRuleTexts';

export const fr: FireRuleTexts = {
  caveat:
    'Les autorités peuvent imposer à tout moment des règles plus strictes, et Farol ne reçoit pas ces décisions. Renseignez-vous à la mairie avant d’allumer un feu ou d’utiliser une machine.',
  activities: {
    landBurning:
      'Brûlage de pâtures, de chaumes ou de végétaux épars (queimada)',
    pileBurning: 'Brûlage de végétaux en tas (queima)',
    machinery: 'Débroussailleuses, broyeurs, tronçonneuses et meuleuses',
    otherMachinery: 'Autres machines à moteur',
    barbecues: 'Barbecues, réchauds et lampes à flamme',
    bonfires: 'Feux de camp et feux de fête',
    smoking: 'Fumer ou allumer une flamme',
    skyLanterns: 'Lanternes volantes et fusées',
    fireworks: 'Autres feux d’artifice',
    beehiveSmoking: 'Enfumage des ruches',
    forestAccess: 'Forêts des zones prioritaires désignées (APPS)',
  },
  rules: {
    landBurningPermit:
      'Interdit sans autorisation de la commune et encadrement qualifié.',
    pileBurningNotice:
      'Du 1er juin au 31 octobre, interdit sans autorisation. Le reste de l’année, interdit sans déclaration préalable. Vous devez rester jusqu’à l’extinction du feu.',
    landBurningBan: 'Interdit en cas de danger très élevé ou maximal.',
    pileBurningPermit:
      'Interdit sans autorisation de l’autorité locale. Brûler sans elle est considéré comme un usage intentionnel du feu.',
    machineryBan:
      'Interdits en zone rurale et autour des zones bâties, comme tout outil qui produit des étincelles ou de la chaleur. La loi prévoit quelques exceptions, comme les débroussailleuses à tête non métallique, les travaux agricoles essentiels qui ne peuvent pas attendre, et les engins agricoles ou forestiers du coucher du soleil à 11:00. Demandez à la mairie si l’une d’elles vous concerne.',
    extinguisherDuty:
      'Toute machine hors interdiction doit avoir un extincteur de 6 kg, ou deux si elle pèse plus de 10 t. Elle doit aussi avoir un pare-étincelles, sauf si elle est petite et portative.',
    barbecueBan:
      'Interdits en zone rurale, sauf aux emplacements équipés et signalés à cet effet.',
    bonfireBan: 'Interdits en zone rurale.',
    smokingBan:
      'Interdit en zone rurale et sur les routes qui la traversent ou la longent.',
    skyLanternBan: 'Interdites dans toute la commune.',
    fireworksLicence:
      'La plupart sont interdits sans licence de la commune ou de la freguesia et autorisation de la police, obtenues au moins 15 jours à l’avance et confirmées dans les dernières 48 heures.',
    beehiveSmokingBan: 'Interdit avec toute méthode qui utilise le feu.',
    forestAccessBan:
      'Là où une telle zone est soumise à des restrictions, il est interdit d’entrer ou de rester dans la forêt publique ou communautaire et sur ses routes, d’utiliser les aires de loisirs forestières et de faire voler drones, planeurs ou parapentes. Les événements organisés sont interdits sans autorisation de la protection civile municipale. Des exceptions existent pour les résidents, les travailleurs, les aidants et ceux qui n’ont pas d’autre trajet vers leur domicile ou leur travail.',
  },
};
