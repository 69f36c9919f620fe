import type { Translation } from '../translation';

export const maps: Translation['maps'] = {
  title: 'Risicokaart',
  unavailable: 'Kaart niet beschikbaar',
  showMap: 'Kaart tonen',
  showList: 'Lijst tonen',
  nearArea: 'Bij {{name}}',
  outsidePortugal: 'Buiten Portugal',
  showingArea: 'U ziet {{name}}',
  myPosition: 'Mijn positie',
  goToRegion: 'Naar een regio',
  goToMyPosition: 'Naar mijn positie',
  positionUnavailable:
    'Uw positie is niet beschikbaar. Controleer of locatie aanstaat en of Farol die mag gebruiken.',
  picker: {
    instruction: 'Tik op de kaart om een punt te kiezen',
    chosenPoint: 'Gekozen punt',
    confirm: 'Dit punt gebruiken',
    chooseByName: 'Kiezen op naam',
  },
  layer: {
    warnings: 'Waarschuwingen',
    fireRisks: 'Brandgevaar',
    incidents: 'Branden en overstromingen',
    hotspots: 'Hittepunten',
    earthquakes: 'Aardbevingen',
    boundaries: 'Gemeentegrenzen',
  },
  missingLayers: 'Niet getoond, geen gegevens: {{names}}',
  staleLayers: 'Mogelijk verouderd: {{names}}',
  legend: {
    title: 'Legenda en bronnen',
    noData: 'Geen gegevens',
    noWarning: 'Geen',
    inactiveIncident: 'Bijna onder controle, aflopend of een oude melding',
  },
  description: {
    warnings:
      'Officiële weerwaarschuwingen die op enig moment van de gekozen dag gelden.',
    hotspots:
      'Hitte die een satelliet in de afgelopen 24 uur zag. Het kan een natuurbrand, een gecontroleerde brand of een fabriek zijn. Satellieten komen maar enkele keren per dag over en missen branden onder wolken.',
    fireRisks:
      'De verwachte klasse per gemeente op het vasteland. Voor de eilanden wordt die niet gepubliceerd.',
    incidents: 'Gemeld door de civiele bescherming, alleen op het vasteland.',
    earthquakes:
      'Gevoeld, of met magnitude 3 of meer, in de afgelopen 30 dagen. Dit is een registratie, geen waarschuwing vooraf.',
  },
  list: {
    loading: 'Laden…',
    none: 'Niets gemeld',
    unavailable: 'Gegevens niet beschikbaar',
  },
  earthquake: {
    magnitude: 'Magnitude {{magnitude}}',
    depth: '{{depth}} km diep',
    felt: 'Gevoeld',
    feltWithIntensity: 'Gevoeld, intensiteit {{intensity}}',
  },
};
