import { listNotificationItems } from './notificationItems';

test("starts a new section at the phone's midnight", () => {
  const times = [new Date(2027, 0, 9, 8, 0), new Date(2027, 0, 9, 0, 5), new Date(2027, 0, 8, 23, 55)];

  const items = listNotificationItems(times.map(time => ({ createdAt: time.toISOString() })));

  expect(items).toMatchObject([
    { index: 0, rowCount: 2 },
    { index: 1, rowCount: 2 },
    { index: 0, rowCount: 1 },
  ]);
});
