import { PointIntake } from './point-intake';

const point = { lat: 30, lng: 31, at: '2027-01-10T05:00:00Z' };

async function takeAll(tripIds: string[], { isReachable }) {
  const write = jest.fn(async (reports) => {
    if (!isReachable || reports.some(({ tripId }) => tripId === 'bad')) throw new Error('No');
    return reports.map(() => null);
  });
  const intake = new PointIntake(
    { write } as never,
    { isReachable: async () => isReachable } as never,
  );
  const results = await Promise.allSettled(tripIds.map((id) => intake.take('driver', id, [point])));
  const failed = tripIds.filter((_, index) => results[index].status === 'rejected');
  return { failed, writes: write.mock.calls.length };
}

it('fails only the report that cannot be stored', async () => {
  const { failed } = await takeAll(['a', 'b', 'c', 'bad', 'd', 'e'], { isReachable: true });
  expect(failed).toEqual(['bad']);
});

it('does not try each report again while the database is down', async () => {
  const tripIds = ['a', 'b', 'c', 'd'];
  expect(await takeAll(tripIds, { isReachable: false })).toEqual({ failed: tripIds, writes: 2 });
});
