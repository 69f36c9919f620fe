import { LANGUAGES } from '@farol/core';
import { getTranslation } from './translation';

function listPlaceholdersByKey(node) {
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? [...new Set(value.match(/{{\w+}}/g))].sort()
        : listPlaceholdersByKey(value),
    ]),
  );
}

test.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s has the keys and placeholders of English',
  language => {
    expect(listPlaceholdersByKey(getTranslation(language))).toEqual(
      listPlaceholdersByKey(getTranslation('en')),
    );
  },
);
