import type { GuideCategory, GuideId, SectionId } from '../safetyGuide';
import type { PublicationId } from './publications';

/** The part of a guide that is the same in every language: its sections in order, and what each was written from. */
interface GuideDefinition {
  category: GuideCategory;
  topActionPublicationIds: PublicationId[];
  sections: { id: SectionId; publicationIds: PublicationId[] }[];
}

export const GUIDE_DEFINITIONS: Record<GuideId, GuideDefinition> = {
  fire: {
    category: 'disaster',
    topActionPublicationIds: [
      'governmentFire',
      'sgifrFire',
      'anepcSafeVillage',
    ],
    sections: [
      { id: 'surrounded', publicationIds: ['anepcSafeVillage'] },
      { id: 'evacuation', publicationIds: ['anepcSafeVillage'] },
      { id: 'fireNearHome', publicationIds: ['anepcSafeVillage'] },
      { id: 'shelterIndoors', publicationIds: ['anepcSafeVillage'] },
      { id: 'driving', publicationIds: ['acpFireDriving'] },
      { id: 'smoke', publicationIds: ['dgsSmoke'] },
    ],
  },
  flood: {
    category: 'disaster',
    topActionPublicationIds: [
      'anepcBadWeather',
      'ulsRecommendations',
      'funchalFlood',
      'noaaFlood',
    ],
    sections: [
      { id: 'avoid', publicationIds: ['funchalFlood'] },
      { id: 'prepare', publicationIds: ['funchalFlood', 'vidagoFlood'] },
      { id: 'afterwards', publicationIds: ['vidagoFlood'] },
    ],
  },
  earthquake: {
    category: 'disaster',
    topActionPublicationIds: [
      'anepcEarthquake',
      'earthquakeDrill',
      'aprosocTsunami',
    ],
    sections: [
      {
        id: 'afterwards',
        publicationIds: ['earthquakeDrill', 'earthquakeSteps'],
      },
      { id: 'prepare', publicationIds: ['anepcEarthquake'] },
    ],
  },
  tsunami: {
    category: 'disaster',
    topActionPublicationIds: [
      'ifrcTsunamis',
      'aprosocTsunami',
      'maggTsunami',
      'lisbonTsunami',
    ],
    sections: [
      { id: 'warningSigns', publicationIds: ['aprosocTsunami'] },
      { id: 'afterwards', publicationIds: ['ifrcTsunamis'] },
      { id: 'prepare', publicationIds: ['ifrcTsunamis', 'aprosocTsunami'] },
    ],
  },
  powerCut: {
    category: 'outage',
    topActionPublicationIds: [
      'dgsGenerators',
      'redCrossPowerCut',
      'tsfPowerCut',
    ],
    sections: [
      { id: 'carbonMonoxide', publicationIds: ['dgsGenerators'] },
      { id: 'atHome', publicationIds: ['redCrossPowerCut', 'tsfPowerCut'] },
      { id: 'food', publicationIds: ['redCrossPowerCut'] },
      { id: 'driving', publicationIds: ['redCrossPowerCut'] },
      { id: 'prepare', publicationIds: ['tsfPowerCut', 'boulderPowerCut'] },
    ],
  },
  rain: {
    category: 'weather',
    topActionPublicationIds: ['anepcBadWeather', 'anepcRainEffects'],
    sections: [{ id: 'prepare', publicationIds: ['anepcBadWeather'] }],
  },
  wind: {
    category: 'weather',
    topActionPublicationIds: ['anepcBadWeather', 'nwsHighWind'],
    sections: [
      { id: 'fallenPowerLine', publicationIds: ['nwsHighWind'] },
      { id: 'driving', publicationIds: ['nwsHighWind'] },
    ],
  },
  thunderstorm: {
    category: 'weather',
    topActionPublicationIds: [
      'anepcThunderstorm',
      'nwsLightning',
      'nwsThunder',
    ],
    sections: [
      { id: 'outdoors', publicationIds: ['anepcThunderstorm'] },
      { id: 'atHome', publicationIds: ['anepcThunderstorm'] },
    ],
  },
  coastal: {
    category: 'weather',
    topActionPublicationIds: ['anepcSea', 'amnRoughSea'],
    sections: [
      { id: 'personInWater', publicationIds: ['rcukFirstAid'] },
      { id: 'ripCurrent', publicationIds: ['isnRipCurrent', 'amnRipCurrent'] },
      { id: 'boats', publicationIds: ['amnRoughSea'] },
      { id: 'beachFlags', publicationIds: ['beachFlags'] },
    ],
  },
  heat: {
    category: 'weather',
    topActionPublicationIds: ['dgsHeat'],
    sections: [
      { id: 'heatStroke', publicationIds: ['ifrcFirstAid', 'rcukFirstAid'] },
      { id: 'atHome', publicationIds: ['dgsHeat'] },
      { id: 'outdoors', publicationIds: ['dgsHeat'] },
      { id: 'vulnerablePeople', publicationIds: ['dgsHeatMeasures'] },
    ],
  },
  cold: {
    category: 'weather',
    topActionPublicationIds: ['anepcCold2019'],
    sections: [
      { id: 'avoid', publicationIds: ['anepcCold2019', 'anepcCold2021'] },
      { id: 'carbonMonoxide', publicationIds: ['dgsGenerators'] },
      { id: 'vulnerablePeople', publicationIds: ['anepcCold2021'] },
      { id: 'driving', publicationIds: ['anepcCold2021'] },
    ],
  },
  snow: {
    category: 'weather',
    topActionPublicationIds: ['anepcSnow'],
    sections: [{ id: 'driving', publicationIds: ['anepcSnow'] }],
  },
  fog: {
    category: 'weather',
    topActionPublicationIds: ['anepcFog'],
    sections: [{ id: 'avoid', publicationIds: ['anepcFog'] }],
  },
};
