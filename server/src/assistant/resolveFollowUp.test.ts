import { askQuestion } from '../../test/askQuestion';

test('another municipality keeps the subject', async () => {
  const { answer } = await askQuestion('what about Faro?', {
    previousTexts: ['is there a fire near me?'],
  });

  expect(answer).toMatch(/^No fire is reported in Faro/);
});

test('another municipality keeps the day', async () => {
  const { answer } = await askQuestion('and in Faro?', {
    previousTexts: ['any warnings on Monday?'],
  });

  expect(answer).toMatch(/^No warning has been issued for Faro \(.*23 Nov\)/);
});

test('another day keeps the municipality', async () => {
  const { answer } = await askQuestion('and tomorrow?', {
    previousTexts: ['any warnings in Faro?'],
  });

  expect(answer).toMatch(/^No warning has been issued for Faro \(.*22 Nov\)/);
});
