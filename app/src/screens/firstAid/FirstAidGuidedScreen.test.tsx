import { BEAT_INTERVAL_MS } from '@farol/core/firstAid';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { openFirstAid } from '../../../test/openFirstAid';
import {
  advanceTime,
  createTestServices,
  flushUpdates,
  pressElement,
} from '../../../test/renderApp';

const FIRST_STEP = 'Sit the person upright, leaning forward.';
const SECOND_STEP =
  'Pinch the nose just above the nostrils for 10 to 15 minutes.';

let services;

beforeEach(() => {
  services = createTestServices();
});

function listSpokenTexts() {
  return services.speech.utterances.map(({ text }) => text);
}

async function openGuidedNosebleed() {
  await openFirstAid(services);
  await pressElement(/^Bleeding/);
  await pressElement('Nosebleed', 'radio');
  await pressElement('Guide me');
}

async function startMetronome(variantLabel) {
  await openFirstAid(services);
  await pressElement(/^CPR/);
  await pressElement(variantLabel, 'radio');
  await pressElement('Start the beat');
}

async function advanceBeats(beatCount) {
  await advanceTime(beatCount * BEAT_INTERVAL_MS);
}

describe('steps', () => {
  test('one step is shown at a time', async () => {
    await openGuidedNosebleed();

    expect(screen.getByText(FIRST_STEP)).toBeVisible();
    expect(screen.queryByText(SECOND_STEP)).toBeNull();
  });

  test('each step is read aloud when it appears', async () => {
    await openGuidedNosebleed();

    await pressElement('Next');
    await pressElement('Previous');

    expect(listSpokenTexts()).toEqual([FIRST_STEP, SECOND_STEP, FIRST_STEP]);
  });

  test('Repeat reads the step again', async () => {
    await openGuidedNosebleed();

    await pressElement('Repeat');

    expect(listSpokenTexts()).toEqual([FIRST_STEP, FIRST_STEP]);
  });

  test('the next step is not read while the voice is off', async () => {
    await openGuidedNosebleed();
    await pressElement('Turn the voice off');

    await pressElement('Next');

    expect(listSpokenTexts()).toEqual([FIRST_STEP]);
  });

  test('the 112 criteria follow the last step', async () => {
    await openGuidedNosebleed();

    await pressElement('Next');
    await pressElement('Next');

    expect(screen.getByText(/lasts more than 15 minutes/)).toBeVisible();
  });

  test.each([
    ['voiceMissing', /has no voice for this language/],
    ['engineFailed', /Speech is not working/],
  ])(
    '%s is explained while the steps continue',
    async (result, expectedNotice) => {
      services.speech.result = result;
      await openGuidedNosebleed();

      await pressElement('Next');

      expect(screen.getByText(expectedNotice)).toBeVisible();
      expect(screen.getByText(SECOND_STEP)).toBeVisible();
    },
  );

  test('the display stays on only while guided mode is open', async () => {
    await openGuidedNosebleed();
    expect(services.keepAwake.lockCount).toBe(1);

    await pressElement('Back');

    expect(services.keepAwake.lockCount).toBe(0);
  });
});

describe('metronome', () => {
  test('it starts at the compression step', async () => {
    await openFirstAid(services);
    await pressElement(/^CPR/);
    await pressElement('Guide me');

    while (!screen.queryByText(/push down 5 to 6\scm/)) {
      expect(services.metronome.beatCount).toBe(0);
      await pressElement('Next');
    }

    expect(services.metronome.beatCount).toBe(1);
  });

  test('it pauses for breaths after 30 compressions on a child', async () => {
    await startMetronome('Child');

    await advanceBeats(35);

    expect(services.metronome.beatCount).toBe(30);
    expect(screen.getByText('Give 2 breaths')).toBeVisible();
  });

  test('the pause for breaths is spoken', async () => {
    await startMetronome('Baby');

    await advanceBeats(30);

    expect(listSpokenTexts().at(-1)).toBe('Give 2 breaths');
  });

  test('it does not pause on an adult by default', async () => {
    await startMetronome('Adult');

    await advanceBeats(35);

    expect(services.metronome.beatCount).toBe(36);
  });

  test('a trained rescuer can choose 30:2 for an adult', async () => {
    await startMetronome('Adult');

    await pressElement('30:2 with breaths', 'radio');
    await advanceBeats(30);

    expect(screen.getByText('Give 2 breaths')).toBeVisible();
  });

  test('the count continues on the next step', async () => {
    await startMetronome('Adult');
    await advanceBeats(10);

    await pressElement('Next');
    await advanceBeats(10);

    expect(screen.getByText('21')).toBeVisible();
  });

  test.each([
    ['it is paused', 'Pause the beat'],
    ['another screen covers it', 'Call 112'],
    ['guided mode is closed', 'Back'],
  ])('it stops when %s', async (_cause, buttonLabel) => {
    await startMetronome('Adult');

    await pressElement(buttonLabel);
    await advanceBeats(5);

    expect(services.metronome.beatCount).toBe(1);
  });

  test('it stops in the background', async () => {
    await startMetronome('Adult');

    await flushUpdates(() => services.lifecycle.setForeground(false));
    await advanceBeats(5);

    expect(services.metronome.beatCount).toBe(1);
  });

  test('it resumes on the return from a 112 call', async () => {
    await startMetronome('Adult');
    await pressElement('Call 112');

    await pressElement('Back');

    expect(services.metronome.beatCount).toBe(2);
  });

  test('closing guided mode releases the player', async () => {
    await startMetronome('Adult');

    await pressElement('Back');

    expect(services.metronome.openPlayerCount).toBe(0);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'with reduced motion %s, a beat starts %i animations',
    async (isReduced, expectedCount) => {
      jest
        .mocked(AccessibilityInfo.isReduceMotionEnabled)
        .mockResolvedValue(isReduced);
      await startMetronome('Adult');
      const timing = jest.spyOn(Animated, 'timing').mockClear();

      await advanceBeats(1);

      expect(timing).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
