export const firstAid = {
  title: 'First aid',
  search: 'Symptom or injury',
  noMatch: 'No topic found',
  noMatchHint:
    'Try another word, or clear the search to see every topic. If a life may be at risk, call 112.',
  phoneAdvice: 'Advice by phone',
  selectAnimal: 'Which animal?',
  changeAnimal: 'Other animal',
  anaphylaxisNotice:
    'Wheezing, a swollen tongue or throat, or feeling faint? Call 112 and treat it as a severe allergy.',
  guideMe: 'Guide me',
  stepProgress: 'Step {{number}} of {{total}}',
  doNot: 'What not to do',
  call112If: 'Call 112 if',
  healthLineIf: 'When to call the health line',
  noHealthLine: 'Not in this case. It is urgent: call the number given above.',
  previous: 'Previous',
  repeat: 'Repeat',
  next: 'Next',
  mute: 'Turn the voice off',
  unmute: 'Turn the voice on',
  metronome: {
    start: 'Start the beat',
    stop: 'Pause the beat',
    rate: '{{rate}} a minute',
    phase: {
      compression: 'Push',
      breath: 'Give 2 breaths',
      stopped: 'Beat paused',
    },
    mode: {
      withBreaths: '30:2 with breaths',
      compressionsOnly: 'Non-stop',
    },
  },
};
