import { createAnnouncementSchedule } from './announcements';

/** `headings` has two samples for each second. */
function listAnnouncedHeadings(headings) {
  const isAnnouncementDue = createAnnouncementSchedule();
  return headings.filter(heading => isAnnouncementDue(heading));
}

test('a constant heading is announced at once and then every 10 s', () => {
  const isAnnouncementDue = createAnnouncementSchedule();
  const sampleSeconds = Array.from({ length: 50 }, (_, index) => index / 2);

  expect(sampleSeconds.filter(() => isAnnouncementDue(90))).toEqual([
    0, 10, 20,
  ]);
});

test('a change of 45° is announced', () => {
  expect(listAnnouncedHeadings([0, 45, 45, 45])).toEqual([0, 45]);
});

test('a change of 44° is not announced', () => {
  expect(listAnnouncedHeadings([0, 44, 44, 44])).toEqual([0]);
});

test('turning from 359° to 1° is not announced', () => {
  expect(listAnnouncedHeadings([359, 1, 1, 1])).toEqual([359]);
});

test('a change of 50° across north is announced', () => {
  expect(listAnnouncedHeadings([340, 30, 30, 30])).toEqual([340, 30]);
});

test('the midpoint of a quick turn is not announced', () => {
  expect(listAnnouncedHeadings([0, 50, 89, 90, 90])).toEqual([0, 89]);
});

test('a slow turn is announced again when it ends at another cardinal point', () => {
  expect(listAnnouncedHeadings([0, 15, 30, 45, 60, 75, 90, 90])).toEqual([
    0, 60, 90,
  ]);
});

test('a change of 30° after a completed turn is not announced', () => {
  expect(listAnnouncedHeadings([0, 90, 90, 90, 120, 120, 120])).toEqual([
    0, 90,
  ]);
});
