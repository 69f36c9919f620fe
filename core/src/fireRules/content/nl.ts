import type { FireRuleTexts } from './fireRuleTexts';

export const nl: FireRuleTexts = {
  caveat:
    'De autoriteiten kunnen elke dag strengere regels opleggen en Farol ontvangt die besluiten niet. Vraag het de gemeente voordat u vuur maakt of machines gebruikt.',
  activities: {
    landBurning: 'Weiland, stoppels of los snoeihout afbranden (queimada)',
    pileBurning: 'Opgestapeld snoeihout verbranden (queima)',
    machinery: 'Bosmaaiers, hakselaars, kettingzagen en slijpmachines',
    otherMachinery: 'Andere machines met een motor',
    barbecues: 'Barbecues, kooktoestellen en lampen met een vlam',
    bonfires: 'Kampvuren en vreugdevuren',
    smoking: 'Roken en elke vlam',
    skyLanterns: 'Wensballonnen en vuurpijlen',
    fireworks: 'Ander vuurwerk',
    beehiveSmoking: 'Bijenkasten beroken',
    forestAccess: 'Bossen in aangewezen prioriteitsgebieden (APPS)',
  },
  rules: {
    landBurningPermit:
      'Verboden zonder vergunning van de gemeente en deskundig toezicht.',
    pileBurningNotice:
      'Van 1 juni tot en met 31 oktober verboden zonder vergunning. De rest van het jaar verboden zonder melding vooraf. U moet erbij blijven tot het vuur uit is.',
    landBurningBan: 'Verboden bij zeer hoog en maximaal gevaar.',
    pileBurningPermit:
      'Verboden zonder vergunning van de lokale overheid. Stoken zonder vergunning geldt als opzettelijk gebruik van vuur.',
    machineryBan:
      'Verboden in het buitengebied en rond bebouwd gebied, net als elk gereedschap dat vonkt of heet wordt. De wet kent enkele uitzonderingen, zoals bosmaaiers met een niet-metalen maaikop, noodzakelijk landbouwwerk dat niet kan wachten, en land- of bosbouwmachines van zonsondergang tot 11:00. Vraag de gemeente of er een voor u geldt.',
    extinguisherDuty:
      'Elke machine die buiten het verbod valt, moet een brandblusser van 6 kg hebben, of twee bij meer dan 10 t. Ook een vonkenvanger is verplicht, behalve op kleine handmachines.',
    barbecueBan:
      'Verboden in het buitengebied, behalve op plekken die daarvoor zijn ingericht en aangegeven.',
    bonfireBan: 'Verboden in het buitengebied.',
    smokingBan:
      'Verboden in het buitengebied en op wegen erdoorheen of erlangs.',
    skyLanternBan: 'Verboden in de hele gemeente.',
    fireworksLicence:
      'De meeste soorten zijn verboden zonder vergunning van de gemeente of deelgemeente en toestemming van de politie, minstens 15 dagen vooraf verkregen en in de laatste 48 uur bevestigd.',
    beehiveSmokingBan: 'Verboden met elke methode die vuur gebruikt.',
    forestAccessBan:
      'Waar zo’n gebied beperkingen heeft, is het verboden openbaar of gemeenschapsbos en de wegen daarin te betreden of er te blijven, recreatievoorzieningen in het bos te gebruiken en met drones, zweefvliegtuigen of paragliders te vliegen. Evenementen zijn verboden zonder toestemming van de gemeentelijke civiele bescherming. Er zijn uitzonderingen voor bewoners, werkenden, verzorgers en wie geen andere route naar huis of werk heeft.',
  },
};
