import { de } from './content/de';
import { en } from './content/en';
import { es } from './content/es';
import { fr } from './content/fr';
import { international } from './content/international';
import { nl } from './content/nl';
import { pt } from './content/pt';

const VALID_PATTERN = /^(\^|#|\.\.|\*?[a-z0-9]+\*?)$/;

test.each(Object.entries({ pt, en, nl, de, fr, es, international }))(
  'every pattern of the %s lexicon can match normalised text',
  (_name, lexicon) => {
    const patterns = Object.values(lexicon).flatMap(terms =>
      terms.split(/,\s*|[ |]/),
    );

    expect(patterns.filter(pattern => !VALID_PATTERN.test(pattern))).toEqual(
      [],
    );
  },
);
