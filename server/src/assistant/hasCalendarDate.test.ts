import { hasCalendarDate } from './hasCalendarDate';

test.each([
  'BARBECUE ON AUGUST 15TH?',
  'will it rain on the 3rd of May',
  'chove a 3 de marco?',
  'e daqui a três dias?',
  'regent het op 25-11?',
  'Grillen am 15.8.?',
  'Wetter naechste Woche',
  'barbecue le 1er août ?',
  '¿llueve el 25/11?',
])('a date is found in: %s', text => {
  expect(hasCalendarDate(text)).toBe(true);
});

test.each([
  'may I have a barbecue on Monday?',
  'it has rained for 2-3 days',
  'was there a magnitude 4.5 earthquake?',
  'strong wind and we live on the 5th floor',
  'does the warning end at 18:00?',
])('no date is found in: %s', text => {
  expect(hasCalendarDate(text)).toBe(false);
});
