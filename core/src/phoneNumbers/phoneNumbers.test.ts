import { listHealthLines, POISON_CENTRE_LINE } from '.';

function listHealthNumbers(region) {
  return listHealthLines(region).map(line => line.phoneNumber);
}

test('the health line of the mainland is SNS 24', () => {
  expect(listHealthNumbers('mainland')).toEqual(['808242424']);
});

test('the Azores have their own health line', () => {
  expect(listHealthNumbers('azores')).toEqual(['808246024']);
});

test("Madeira's unconfirmed line is followed by a confirmed one", () => {
  expect(listHealthLines('madeira')).toMatchObject([
    { phoneNumber: '800242420', isConfirmed: false },
    { phoneNumber: '808242424', isConfirmed: true },
  ]);
});

test('an unknown region gives the line of every region', () => {
  expect(listHealthNumbers(null)).toEqual([
    '808242424',
    '808246024',
    '800242420',
  ]);
});

test('the poison centre is dialled without spaces', () => {
  expect(POISON_CENTRE_LINE.phoneNumber).toBe('800250250');
});
