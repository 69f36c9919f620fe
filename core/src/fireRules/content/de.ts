import type { FireRuleTexts } from './fireRuleTexts';

export const de: FireRuleTexts = {
  caveat:
    'Die Behörden können an jedem Tag strengere Regeln verhängen, und Farol erhält diese Anordnungen nicht. Fragen Sie im Rathaus, bevor Sie Feuer machen oder Maschinen benutzen.',
  activities: {
    landBurning:
      'Abbrennen von Weide, Stoppeln oder losem Schnittgut (queimada)',
    pileBurning: 'Verbrennen von aufgehäuftem Schnittgut (queima)',
    machinery: 'Freischneider, Häcksler, Kettensägen und Winkelschleifer',
    otherMachinery: 'Andere Maschinen mit Motor',
    barbecues: 'Grills, Kocher und Lampen mit Flamme',
    bonfires: 'Lagerfeuer und Festfeuer',
    smoking: 'Rauchen und jede Flamme',
    skyLanterns: 'Himmelslaternen und Raketen',
    fireworks: 'Anderes Feuerwerk',
    beehiveSmoking: 'Räuchern von Bienenstöcken',
    forestAccess: 'Wälder in ausgewiesenen Vorranggebieten (APPS)',
  },
  rules: {
    landBurningPermit:
      'Verboten ohne Genehmigung der Gemeinde und fachkundige Aufsicht.',
    pileBurningNotice:
      'Vom 1. Juni bis 31. Oktober ohne Genehmigung verboten. Im übrigen Jahr ohne vorherige Anmeldung verboten. Sie müssen bleiben, bis das Feuer erloschen ist.',
    landBurningBan: 'Bei sehr hoher und maximaler Gefahr verboten.',
    pileBurningPermit:
      'Ohne Genehmigung der örtlichen Behörde verboten. Verbrennen ohne sie gilt als vorsätzlicher Einsatz von Feuer.',
    machineryBan:
      'Auf ländlichen Flächen und rund um bebaute Gebiete verboten, wie jedes Gerät, das Funken oder Hitze erzeugt. Das Gesetz kennt einige Ausnahmen, etwa Freischneider mit nichtmetallischem Schneidkopf, notwendige und unaufschiebbare Landarbeit sowie Land- oder Forstmaschinen von Sonnenuntergang bis 11:00 Uhr. Fragen Sie im Rathaus, ob eine für Sie gilt.',
    extinguisherDuty:
      'Jede Maschine außerhalb des Verbots muss einen Feuerlöscher mit 6 kg mitführen, bei über 10 t zwei. Auch ein Funkenfänger ist Pflicht, außer bei kleinen Handgeräten.',
    barbecueBan:
      'Auf ländlichen Flächen verboten, außer an dafür eingerichteten und gekennzeichneten Plätzen.',
    bonfireBan: 'Auf ländlichen Flächen verboten.',
    smokingBan:
      'Verboten auf ländlichen Flächen und auf Straßen, die hindurch oder daran entlang führen.',
    skyLanternBan: 'In der ganzen Gemeinde verboten.',
    fireworksLicence:
      'Die meisten Arten sind verboten ohne Erlaubnis der Gemeinde oder des Ortsteils und polizeiliche Genehmigung, mindestens 15 Tage vorher eingeholt und in den letzten 48 Stunden bestätigt.',
    beehiveSmokingBan: 'Verboten mit jeder Methode, die Feuer nutzt.',
    forestAccessBan:
      'Wo ein solches Gebiet Beschränkungen hat, ist es verboten, öffentlichen oder Gemeinschaftswald und seine Wege zu betreten oder dort zu bleiben, Freizeitanlagen im Wald zu nutzen und mit Drohnen, Segelflugzeugen oder Gleitschirmen zu fliegen. Veranstaltungen sind ohne Genehmigung des kommunalen Zivilschutzes verboten. Ausnahmen gibt es für Anwohner, Arbeitende, Pflegende und Menschen, die keinen anderen Weg nach Hause oder zur Arbeit haben.',
  },
};
