import { LANGUAGES } from '@farol/core';
import { classifyMessage } from '@farol/core/assistant';
import { getTranslation } from '../../i18n/translation';

test.each(LANGUAGES)(
  'no suggested question in %s is taken for an emergency or refused',
  language => {
    const flaggedQuestions = Object.values(
      getTranslation(language).assistant.suggestions,
    ).filter(question => {
      const { isEmergency, refusalReason } = classifyMessage(question);
      return isEmergency || refusalReason;
    });

    expect(flaggedQuestions).toEqual([]);
  },
);
