import { normalizePhoneNumber } from './normalizePhoneNumber';

test.each([
  '239000001',
  '(+351) 239 000 001',
  '+ 351 23 900 00 01',
  '00351239000001',
  '351 239 000 001',
  '+351-239000001',
  '239 000 001; 239 000 002',
  '239000001 ou 239000002',
  '+351 239 000 001+351 239 000 002',
  '239 000 001 ext. 12',
  '123 / 239 000 001',
])('normalizePhoneNumber reads "%s"', text => {
  expect(normalizePhoneNumber(text)).toBe('+351 239 000 001');
});

test.each([undefined, '', '239 000', '12:00-16:00,19:00-0:00'])(
  'normalizePhoneNumber returns null for %p',
  text => {
    expect(normalizePhoneNumber(text)).toBeNull();
  },
);
