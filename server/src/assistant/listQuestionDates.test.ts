import { extractConcepts } from '@farol/core/assistant';
import { listQuestionDates } from './listQuestionDates';

const WEDNESDAY = '2026-11-18';
const SUNDAY = '2026-11-22';

function listDates(text, today) {
  return listQuestionDates(extractConcepts(text).concepts, today);
}

test.each([
  ['any warnings?', [WEDNESDAY]],
  ['today or tomorrow?', [WEDNESDAY, '2026-11-19']],
  ['e depois de amanhã?', ['2026-11-20']],
  ['und am Montag?', ['2026-11-23']],
  ['en op woensdag?', [WEDNESDAY]],
  ['et ce week-end ?', ['2026-11-21', SUNDAY]],
  ['it has rained since Monday', [WEDNESDAY]],
  ['¿hay avisos esta mañana?', [WEDNESDAY]],
])('on a Wednesday, "%s" is about %j', (text, expectedDates) => {
  expect(listDates(text, WEDNESDAY)).toEqual(expectedDates);
});

test('on a Sunday, the weekend is that day alone', () => {
  expect(listDates('this weekend', SUNDAY)).toEqual([SUNDAY]);
});
