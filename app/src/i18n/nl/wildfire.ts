import type { Translation } from '../translation';

export const wildfire: Translation['wildfire'] = {
  notPublished: 'Niet gepubliceerd voor deze regio',
  age: {
    minutes: '{{value}} min geleden',
    hours: '{{value}} uur geleden',
    days: '{{value}} dagen geleden',
  },
  fromPosition: '{{distance}} van u, richting {{direction}}',
  fromSeat: '{{distance}} van {{name}}, richting {{direction}}',
  risk: {
    title: 'Natuurbrandgevaar',
    loading: 'Brandgevaar controleren…',
    classOfFive: 'Klasse {{riskClass}} van 5',
    showRules: 'Bekijk wat verboden is',
    districtHighest: 'Hoogste klasse in het district',
    unavailable: 'Brandgevaar niet beschikbaar',
    unavailableHint:
      'Kijk op ipma.pt voordat u buiten vuur of machines gebruikt.',
    notPublishedHint:
      'De gegevens van IPMA gelden alleen voor het vasteland. Het gevaar kan hier toch hoog zijn.',
  },
  fires: {
    title: 'Branden in de buurt',
    loading: 'Controleren op branden…',
    none: 'Geen branden gemeld',
    aroundPosition: 'Binnen {{radius}} km van u',
    aroundSeat: 'Binnen {{radius}} km van {{name}}',
    staleHint: 'Sindsdien kan er brand zijn ontstaan.',
    changedHint: 'De situatie kan sindsdien zijn veranderd.',
    unavailable: 'Brandmeldingen niet beschikbaar',
    unavailableHint:
      'Er kunnen branden zijn die Farol niet kan tonen. Ziet u rook of vlammen, bel dan 112.',
    notPublishedHint:
      'ANEPC meldt alleen incidenten op het vasteland. Volg de regionale civiele bescherming.',
  },
  incident: {
    title: 'Incident',
    started: '{{age}} begonnen',
    personnelCount: 'Hulpverleners: {{value}}',
    stale: 'Oude melding, mogelijk voorbij',
    distance: 'Afstand',
    startTime: 'Begonnen',
    response: 'Inzet',
    personnel: 'Hulpverleners',
    vehicles: 'Voertuigen',
    aircraft: 'Luchtvaartuigen',
    pointHint:
      'Het punt is waar de brand het eerst is gemeld. De vlammen kunnen veel dichter bij u zijn.',
    loading: 'Incident laden…',
    notListed: 'Dit incident staat niet meer in de lijst',
    notListedHint:
      'Dat betekent niet dat het gebied veilig is. Volg de aanwijzingen van de autoriteiten.',
    unavailable: 'Dit incident kon niet worden geladen',
    unavailableHint: 'Het kan nog gaande zijn. Bel 112 als u in gevaar bent.',
  },
  hotspots: {
    count_one: '{{count}} hittepunt',
    count_other: '{{count}} hittepunten',
    unconfirmed: 'Onbevestigde satellietwaarneming',
    nearest: 'Dichtstbij: {{location}}',
    latest: 'Laatst gezien {{age}}',
  },
};
