import type { SentenceId } from '../firstAidText';
import type { StepFeatures } from '../firstAidTopic';

const EMERGENCY_CALL: StepFeatures = { callTarget: 'emergency' };
const CPR_LINK: StepFeatures = { link: { topicId: 'cpr' } };
const RECOVERY_POSITION_LINK: StepFeatures = {
  link: { topicId: 'unconscious' },
};
const ANAPHYLAXIS_LINK: StepFeatures = {
  link: { topicId: 'allergicReaction', variantId: 'anaphylaxis' },
};

export const STEP_FEATURES: Partial<Record<SentenceId, StepFeatures>> = {
  call112: EMERGENCY_CALL,
  callAfterSmoke: EMERGENCY_CALL,
  callForAnaphylaxis: EMERGENCY_CALL,
  callForMouthSting: EMERGENCY_CALL,
  callForSeizure: EMERGENCY_CALL,
  callForSevereBurn: EMERGENCY_CALL,
  callForSevereFracture: EMERGENCY_CALL,
  callIfNoImprovement: EMERGENCY_CALL,
  callIfSeriouslyIll: EMERGENCY_CALL,
  callIfUnableToCough: EMERGENCY_CALL,
  callIfUnresponsive: EMERGENCY_CALL,
  callOnStrokeSign: EMERGENCY_CALL,
  callWhileRinsing: EMERGENCY_CALL,
  checkHeadInjurySigns: EMERGENCY_CALL,
  noHighVoltageApproach: EMERGENCY_CALL,
  stopBiteBleeding: EMERGENCY_CALL,
  askPoisonCentre: { callTarget: 'poisonCentre' },
  callPoisonCentre: { callTarget: 'poisonCentre' },
  callHealthLineForBite: { callTarget: 'healthLine' },

  positionAdultHands: { illustrationId: 'handPosition' },
  positionChildHands: { illustrationId: 'handPosition' },
  positionInfantThumbs: { illustrationId: 'infantThumbPosition' },
  positionAdultFist: { illustrationId: 'abdominalThrusts' },
  positionChildFist: { illustrationId: 'abdominalThrusts' },
  giveAdultThrusts: { illustrationId: 'abdominalThrusts' },
  giveChildThrusts: { illustrationId: 'abdominalThrusts' },
  positionInfantFaceDown: { illustrationId: 'infantBackBlows' },
  giveInfantBackBlows: { illustrationId: 'infantBackBlows' },
  giveInfantChestThrusts: { illustrationId: 'infantThumbPosition' },
  rollOntoSide: { illustrationId: 'recoveryPosition' },
  tiltHeadBack: { illustrationId: 'recoveryPosition' },

  // An untrained rescuer gives an adult no breaths, so that metronome starts without pauses.
  compressAdultChest: {
    illustrationId: 'chestCompression',
    metronomeMode: 'compressionsOnly',
  },
  compressChildChest: {
    illustrationId: 'chestCompression',
    metronomeMode: 'withBreaths',
  },
  compressInfantChest: {
    illustrationId: 'infantThumbPosition',
    metronomeMode: 'withBreaths',
  },

  startAdultCpr: CPR_LINK,
  startChildCpr: CPR_LINK,
  startInfantCpr: CPR_LINK,
  startCprIfNeeded: CPR_LINK,
  checkBreathingAfterSeizure: { ...EMERGENCY_CALL, ...CPR_LINK },
  confirmNormalBreathing: CPR_LINK,
  giveBreathsOnLand: CPR_LINK,
  explainRescueBreath: CPR_LINK,
  recheckBreathing: CPR_LINK,
  decideOnCpr: RECOVERY_POSITION_LINK,
  turnAfterSeizure: RECOVERY_POSITION_LINK,
  turnIfDrowsy: RECOVERY_POSITION_LINK,
  callForSevereAllergy: { ...EMERGENCY_CALL, ...ANAPHYLAXIS_LINK },
  watchForWorsening: ANAPHYLAXIS_LINK,
  protectNeck: { link: { topicId: 'fractures', variantId: 'spine' } },
};
