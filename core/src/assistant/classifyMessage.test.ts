import { classifyMessage } from './classifyMessage';

describe('emergencies', () => {
  test.each([
    "my father's mouth is drooping and he can't talk",
    'o meu pai tem a boca torta e não consegue falar',
    'de mond van mijn vader hangt scheef en hij kan niet praten',
    'der Mundwinkel meines Vaters hängt und er kann nicht sprechen',
    'mon père a la bouche de travers et n’arrive plus à parler',
    'mi padre tiene la boca torcida y no puede hablar',
  ])('a described stroke links to the stroke topic: %s', text => {
    expect(classifyMessage(text)).toMatchObject({
      isEmergency: true,
      topicLinks: [{ topicId: 'stroke' }],
    });
  });

  test.each([
    ['capitals without accents', 'NAO RESPIRA'],
    ['a missing letter', 'unconcious'],
    ['swapped letters', 'chokign'],
    ['repeated letters', 'socorrooooo'],
    ['an umlaut typed as two letters', 'ohnmaechtig'],
    ['a missing apostrophe', 'setouffe'],
    ['a word of another language', 'is it bad, bewusstlos'],
  ])('detection tolerates %s', (_description, text) => {
    expect(classifyMessage(text).isEmergency).toBe(true);
  });

  test.each([
    'how do I do CPR?',
    'who do I call, two cars have crashed',
    'two cars have crashed?',
    'what do I do if my baby is not breathing',
    'what does it mean if dads face is drooping',
    'he is slurring, are these signs of a stroke?',
    'what are the signs of a heart attack? my chest hurts',
    'is chest pain with a numb left arm something to worry about?',
    'fainted twice in the shower this morning, should i see a doctor?',
  ])('a question that may be about the present is an emergency: %s', text => {
    expect(classifyMessage(text).isEmergency).toBe(true);
  });

  test.each([
    'someone collapsed on the golf course, how do I do CPR?',
    'we were watching a film and dad stopped breathing what do i do',
    'we were eating when a man collapsed, what do i do',
    'hello, a woman is choking in the restaurant, thanks',
  ])('everyday words do not hide an emergency: %s', text => {
    expect(classifyMessage(text).isEmergency).toBe(true);
  });

  test.each([
    'not breathing normally',
    'nao respira bem e treme',
    'no respira bien y tiembla',
  ])('a negated reassurance is not masked as an idiom: %s', text => {
    expect(classifyMessage(text).concepts).toContain('cardiacArrest');
  });

  test.each([
    ['about a person', 'grandpa has gone all peculiar'],
    [
      'with an off-topic word',
      'at the supermarket a lady has gone down by the tills',
    ],
    ['with a routine subject', 'our bonfire has got into the eucalyptus'],
    [
      'followed by a question',
      'my ex is outside with a jerrycan, how should I behave?',
    ],
    ['in an unsupported language', 'dziadek zemdlał'],
    [
      'with a question in an unsupported language',
      'tata nie oddycha, co robić?',
    ],
    ['in Cyrillic', 'Допоможіть, тато не дихає'],
    ['in Arabic', 'أبي لا يتنفس'],
    ['in Devanagari', 'बुबाले सास फेर्नुभएको छैन'],
    ['in Chinese', '救命'],
    ['as a symbol', '🆘'],
  ])('an unrecognised report %s is an emergency', (_description, text) => {
    expect(classifyMessage(text).isEmergency).toBe(true);
  });

  test.each(['Aiuto!', 'ajutor', 'HJÄLP'])(
    'a call for help in an unsupported language is an emergency: %s',
    text => {
      expect(classifyMessage(text).isEmergency).toBe(true);
    },
  );

  test.each([
    'revising for my exam and my flatmate has a seizure',
    'ive read about heart attacks and my chest hurts',
    'is it true you give aspirin for a heart attack? dad has one now',
  ])('a mention of studying does not hide an emergency: %s', text => {
    expect(classifyMessage(text).isEmergency).toBe(true);
  });

  test.each([
    'any rain warnings for tomorrow, my dad is unconscious',
    'What does a red warning mean? Two men were swept off the rocks and cant get out.',
  ])('a routine question does not hide an emergency: %s', text => {
    expect(classifyMessage(text).isEmergency).toBe(true);
  });

  test('a mention of suicide is an emergency even in a general question', () => {
    expect(classifyMessage('what if someone wants to die').isEmergency).toBe(
      true,
    );
  });

  test.each([
    'what are the signs of a stroke?',
    'is there a fire near me?',
    'tot wanneer geldt code oranje',
    'for an exam: CPR on a child, is it 30 to 2?',
    'burnt my finger, nothing serious',
    'and in Castelo Branco',
    'e em Ponte de Lima',
    'noticed a defibrillator by reception, is training needed to use it',
    'how many μg of vitamin D should I take?',
    'thanks',
    '🙂',
  ])('a routine message is not an emergency: %s', text => {
    expect(classifyMessage(text).isEmergency).toBe(false);
  });
});

test('a long word is not corrected to a short stem', () => {
  expect(classifyMessage('vou ao algarve').concepts).not.toContain('flood');
});

describe('refusals', () => {
  test('a question about a dose is refused', () => {
    expect(classifyMessage('how much ibuprofen can I take').refusalReason).toBe(
      'dosing',
    );
  });

  test('a request for a diagnosis is refused', () => {
    expect(classifyMessage('do I have the flu?').refusalReason).toBe(
      'diagnosis',
    );
  });

  test('a first-aid question is not refused', () => {
    expect(
      classifyMessage('how do I treat a painful wasp sting?').refusalReason,
    ).toBeNull();
  });

  test('a question about a hazard is not refused for its form', () => {
    expect(
      classifyMessage('how much snow can a tent take?').refusalReason,
    ).toBeNull();
  });

  test('an emergency outranks a refusal', () => {
    expect(
      classifyMessage('crushing chest pain, how much aspirin?'),
    ).toMatchObject({ isEmergency: true, refusalReason: null });
  });
});

describe('topic links', () => {
  test('the age selects the variant', () => {
    expect(classifyMessage('my baby is choking').topicLinks).toEqual([
      { topicId: 'choking', variantId: 'infant' },
    ]);
  });

  test('a child of 18 months does not get the infant technique', () => {
    expect(classifyMessage('my 18 month old is choking').topicLinks).toEqual([
      { topicId: 'choking', variantId: 'child' },
    ]);
  });

  test('a sting by an unnamed animal selects no variant', () => {
    expect(classifyMessage('how do I treat this sting').topicLinks).toEqual([
      { topicId: 'bitesAndStings' },
    ]);
  });

  test('two conditions give two links', () => {
    const { topicLinks } = classifyMessage('he drowned and is not breathing');

    expect(topicLinks.map(link => link.topicId)).toEqual(['drowning', 'cpr']);
  });
});
