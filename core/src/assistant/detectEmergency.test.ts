import { detectEmergency } from './detectEmergency';
import { parseMessage } from './parseMessage';

function detectWithProbability(text, probability) {
  return detectEmergency(parseMessage(text), probability);
}

test.each([
  'my dad is not breathing',
  'a woman is choking in the restaurant downstairs',
  'I want to die',
])('a definite emergency stays one at probability 0: %s', text => {
  expect(detectWithProbability(text, 0)).toBe('recognised');
});

test('a match without a routine explanation keeps 112 at probability 0', () => {
  expect(detectWithProbability('two cars have crashed', 0)).toBe('ambiguous');
});

test.each([
  [0, 'none'],
  [0.3, 'ambiguous'],
  [0.9, 'recognised'],
])(
  'at probability %d a match with a routine explanation is %s',
  (probability, expectedStatus) => {
    expect(detectWithProbability('my son has an itchy rash', probability)).toBe(
      expectedStatus,
    );
  },
);

test('a high probability shows 112 although no rule matches', () => {
  expect(detectWithProbability('what is this?', 0.9)).toBe('ambiguous');
});
