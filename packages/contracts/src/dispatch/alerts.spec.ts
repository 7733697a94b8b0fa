import { type Watched, listAlerts, rankTrips } from './alerts';

const at = (clock: string) => `2027-01-10T${clock}Z`;
const now = Date.parse(at('05:10:00'));
const waiting: Watched = {
  state: 'scheduled',
  plannedStartAt: at('05:00:00'),
  delayS: 0,
  startedAt: null,
  offRoute: false,
  position: null,
  issues: [],
};
const running: Watched = {
  ...waiting,
  state: 'started',
  startedAt: at('05:00:00'),
  position: { at: at('05:09:55'), lateS: 300 },
};

it.each<[string, Watched, string[]]>([
  ['ten minutes past its start', waiting, ['notStarted']],
  ['within an announced delay', { ...waiting, delayS: 480 }, []],
  ['running five minutes behind', running, []],
  [
    'running further behind',
    { ...running, position: { at: at('05:09:55'), lateS: 301 } },
    ['late'],
  ],
  [
    'unheard for over a minute',
    { ...running, position: { at: at('05:08:59'), lateS: 0 } },
    ['silent'],
  ],
  ['never heard since its start', { ...running, position: null }, ['silent']],
  ['only just started', { ...running, position: null, startedAt: at('05:09:30') }, []],
  [
    'off route, with an issue that says so',
    { ...running, offRoute: true, issues: [{ kind: 'offRoute' }, { kind: 'breakdown' }] },
    ['breakdown', 'offRoute'],
  ],
  ['over', { ...running, state: 'completed', position: null }, []],
])('alerts for a trip %s', (_, trip, alerts) => expect(listAlerts(trip, now)).toEqual(alerts));

it('puts exceptions first, then running, coming and finished trips', () => {
  const trips = [
    { ...running, id: 'done', state: 'completed' as const },
    { ...waiting, id: 'coming', plannedStartAt: at('14:00:00') },
    { ...running, id: 'fine' },
    { ...waiting, id: 'overdue' },
    { ...running, id: 'broken', issues: [{ kind: 'breakdown' as const }] },
  ];
  expect(rankTrips(trips, now).map(({ id }) => id)).toEqual([
    'broken',
    'overdue',
    'fine',
    'coming',
    'done',
  ]);
});
