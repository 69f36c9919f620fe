import { getFireRules } from '.';
import { LANGUAGES } from '..';
import { extractFigures } from '../../test/extractFigures';
import { FIRE_RISK_CLASSES } from '../wildfire';

const PERMISSION_PATTERNS = {
  pt: /permitid|autorizad[oa]|\bpode\b/i,
  en: /allowed|permitted|\bmay\b|you can/i,
  nl: /toegestaan|\bmag\b|\bmogen\b/i,
  de: /erlaubt|gestattet|zulässig|dürfen|\bdarf\b/i,
  fr: /permis|autorisé|pouvez/i,
  es: /permitid|autorizad[oa]|\bpuede\b/i,
};

function getRestrictions(riskClass) {
  return Object.fromEntries(
    getFireRules(riskClass, 'en').rules.map(rule => [
      rule.activityId,
      rule.restriction,
    ]),
  );
}

function listRulesOfEveryClass(language) {
  return FIRE_RISK_CLASSES.map(riskClass => getFireRules(riskClass, language));
}

test.each([1, 2, 3])(
  'class %i still restricts both kinds of burning',
  riskClass => {
    expect(getRestrictions(riskClass)).toEqual({
      landBurning: 'permitRequired',
      pileBurning: 'restricted',
    });
  },
);

test('class 4 bans land burning and brush cutters, and restricts barbecues', () => {
  expect(getRestrictions(4)).toMatchObject({
    landBurning: 'banned',
    machinery: 'banned',
    barbecues: 'restricted',
  });
});

test('pile burning at class 4 needs a permit and is not banned outright', () => {
  expect(getRestrictions(4).pileBurning).toBe('permitRequired');
});

test('classes 4 and 5 have the same rules', () => {
  expect(getFireRules(5, 'en')).toEqual(getFireRules(4, 'en'));
});

test('the source is the official journal', () => {
  expect(getFireRules(4, 'en').sourceIds).toEqual(['dre']);
});

test.each(LANGUAGES)(
  'no text in %s says that an activity is allowed',
  language => {
    expect(JSON.stringify(listRulesOfEveryClass(language))).not.toMatch(
      PERMISSION_PATTERNS[language],
    );
  },
);

test.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s has the rules and figures of English',
  language => {
    expect(extractFigures(listRulesOfEveryClass(language))).toEqual(
      extractFigures(listRulesOfEveryClass('en')),
    );
  },
);
