import { ADVICE_STATES } from './adviceStates';
import { HOME_STATES } from './homeStates';
import { MAP_STATES } from './mapStates';
import { NEARBY_STATES } from './nearbyStates';
import { ONBOARDING_STATES } from './onboardingStates';
import { SAVED_STATES } from './savedStates';
import { SETTINGS_STATES } from './settingsStates';
import { TOOL_STATES } from './toolStates';

export { openScreenState } from './screenState';

/** Every screen, sheet and important state, by name. An entry added here gets the accessibility and layout tests. */
export const SCREEN_STATES = {
  ...ONBOARDING_STATES,
  ...HOME_STATES,
  ...MAP_STATES,
  ...ADVICE_STATES,
  ...NEARBY_STATES,
  ...SAVED_STATES,
  ...TOOL_STATES,
  ...SETTINGS_STATES,
};
