import type { Translation } from '../translation';

export const saved: Translation['saved'] = {
  watchedAreas: 'Gevolgde gebieden',
  emptyTitle: 'Nog geen gevolgde gebieden',
  emptyMessage:
    'Volg een gebied en krijg meldingen over waarschuwingen en natuurbranden.',
  watchArea: '{{name}} volgen',
  offerMessage: 'Meldingen bij noodweer en brand.',
  positionNote:
    'Voor brandmeldingen wordt uw positie één keer verstuurd, afgerond op zo’n 500 m.',
  chooseAnotherArea: 'Ander gebied kiezen',
  addArea: 'Gebied toevoegen',
  addResult: {
    added: 'U volgt nu {{name}}',
    duplicate: 'U volgt {{name}} al',
    limitReached:
      'U kunt maximaal {{maxCount}} gebieden volgen. Verwijder er een om {{name}} toe te voegen.',
  },
  deleteArea: 'Dit gebied verwijderen',
  deleted: 'Verwijderd: {{name}}',
  notSynchronized: 'Nog niet gesynchroniseerd',
  pendingChanges:
    'Uw wijzigingen staan op deze telefoon. Ze gelden voor meldingen zodra Farol de server bereikt.',
  notify: 'Meldingen ontvangen',
  notificationsOff: 'Uit',
  preferences: 'Naam en meldingen',
  editArea: '{{name}} bewerken',
  moreWarnings: 'nog {{warningCount}}',
  name: 'Naam',
  rename: 'Naam wijzigen',
  nameHint: 'Bijvoorbeeld Thuis of Werk',
  invalidName: 'Vul een naam van 1 tot {{maxLength}} tekens in.',
  minLevel: {
    yellow: 'Geel, oranje en rood',
    orange: 'Oranje en rood',
    red: 'Alleen rood',
  },
  levelsOffInSettings:
    'Voor alle gebieden uitgezet in Instellingen: {{levelNames}}',
  fire: {
    title: 'Natuurbranden',
    wholeMunicipality: 'Branden in de hele gemeente',
    wholeDistrict: 'Branden in het hele district',
    radius: 'Branden binnen {{radiusKm}} km',
    off: 'Geen brandmeldingen',
    footnote:
      'Actieve natuurbranden, gemeld door de civiele bescherming (ANEPC). Deze meldingen komen ook tijdens stille uren.',
    notPublished:
      'Voor deze regio worden geen natuurbranden gepubliceerd, dus Farol kan ze niet melden.',
    point: 'Gemeten vanaf',
    pointDescription: 'Een punt op {{distance}} van het centrum van {{name}}',
    choosePoint: 'Punt voor brandmeldingen',
    pointNote:
      'Kies het punt van waaraf wordt gemeten, zoals uw huis. Het wordt afgerond op zo’n 500 m voordat het naar de Farol-server gaat en beweegt niet met u mee.',
    chooseOnMap: 'Kiezen op de kaart',
    pointFailure: {
      denied: 'Farol mag uw locatie niet gebruiken. Kies het punt op de kaart.',
      imprecise:
        'Uw exacte positie is niet gevonden. Kies het punt op de kaart.',
      outsideArea:
        'Dat punt ligt te ver van {{name}}. Kies op de kaart een punt in dit gebied.',
    },
  },
};
