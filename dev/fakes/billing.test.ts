import { createMemoryStorage } from '@testing/device/memoryStorage';
import { createFakeBilling } from './billing';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') }));

it('sells one month to the user', async () => {
  const { entitlement } = await createFakeBilling(createMemoryStorage(), () => 'succeed').purchaseProduct('user-1');

  expect(JSON.parse(entitlement.proof)).toMatchObject({ userId: 'user-1', expiresAt: '2027-02-08T12:00:00.000Z' });
});

it('revokes the stored purchase for the outcome "expire"', async () => {
  const storage = createMemoryStorage();
  await createFakeBilling(storage, () => 'succeed').purchaseProduct('user-1');
  jest.setSystemTime(new Date('2027-01-09T12:00:00Z'));

  const entitlement = await createFakeBilling(storage, () => 'expire').getEntitlement();

  expect(JSON.parse(entitlement.proof).revokedAt).toBe('2027-01-09T12:00:00.000Z');
});

it('rejects for the outcome "fail"', async () => {
  await expect(createFakeBilling(createMemoryStorage(), () => 'fail').getProduct()).rejects.toThrow('unreachable');
});
