import { POUNDS } from '../../test/formats';
import { buildRunningSession, parseTimeOfDay } from '../../test/sessionValues';
import {
  createBillFormSchema,
  createStartFormSchema,
  getBillFormValues,
  previewBill,
} from './sessionForms';

const SESSION = {
  startedAt: parseTimeOfDay('19:42:10'),
  endedAt: parseTimeOfDay('20:27:20'),
  pausedAt: null,
  pausedMs: 0,
  rateMinor: 1200,
  roundingMinutes: 1,
  adjustmentMinor: 0,
  frames: 3,
  playerName: '',
  note: '',
};
const CONTEXT = {
  basis: SESSION,
  moneyFormat: POUNDS,
  getCurrentTime: () => parseTimeOfDay('22:00'),
};
const VALUES = getBillFormValues(SESSION, CONTEXT);

function parseBillForm(changes) {
  return createBillFormSchema(CONTEXT).safeParse({ ...VALUES, ...changes });
}

test('an unchanged form bills 45 min 10 s as 46 minutes', () => {
  expect(parseBillForm({}).data.bill).toMatchObject({
    billedMinutes: 46,
    chargeMinor: 920,
    adjustmentMinor: 0,
  });
});

test('a form that shows 19:42 to 20:42 bills 60 minutes', () => {
  const { bill } = parseBillForm({ endedAt: parseTimeOfDay('20:42:20') }).data;

  expect(bill).toMatchObject({ billedMinutes: 60, chargeMinor: 1200 });
});

test('paused minutes are subtracted from the edited times', () => {
  const { bill } = parseBillForm({ endedAt: parseTimeOfDay('20:42'), pausedMinutes: '15' }).data;

  expect(bill.chargeMinor).toBe(900);
});

test.each([
  ['extra', '3', 300],
  ['discount', '1,50', -150],
  ['discount', '9.20', -920],
  ['discount', '', 0],
])('%s %j is adjustmentMinor=%i beside the same charge', (kind, amount, adjustmentMinor) => {
  const { bill } = parseBillForm({ adjustmentKind: kind, adjustmentAmount: amount }).data;

  expect(bill).toMatchObject({ chargeMinor: 920, adjustmentMinor });
});

test.each([
  [300, 'extra', '3.00'],
  [-150, 'discount', '1.50'],
  [0, 'discount', ''],
])('adjustmentMinor=%i opens as %s %j', (adjustmentMinor, adjustmentKind, adjustmentAmount) => {
  expect(getBillFormValues({ ...SESSION, adjustmentMinor }, CONTEXT)).toMatchObject({
    adjustmentKind,
    adjustmentAmount,
  });
});

test('typed text is normalised in the edit', () => {
  const { edit } = parseBillForm({ frames: ' 4', playerName: 'Sam  B ', note: ' Tea ' }).data;

  expect(edit).toMatchObject({ frames: 4, playerName: 'Sam B', note: 'Tea' });
});

test.each([
  ['adjustmentAmount', '10.00', 'The discount is more than the charge.'],
  ['startedAt', parseTimeOfDay('22:01'), 'The start cannot be in the future.'],
  ['endedAt', parseTimeOfDay('22:01'), 'The end cannot be in the future.'],
  ['endedAt', parseTimeOfDay('19:00'), 'The end must be after the start.'],
  ['pausedMinutes', '46', 'The pause leaves no played time.'],
  ['pausedMinutes', '1.5', 'Enter whole minutes.'],
  ['frames', '1000', 'Enter 0 to 999.'],
])('%s=%j gets the message %j at that field', (field, value, message) => {
  expect(parseBillForm({ [field]: value }).error.issues).toMatchObject([
    { path: [field], message },
  ]);
});

test.each([
  ['an excessive discount', { adjustmentAmount: '10' }],
  ['an invalid amount', { adjustmentAmount: 'abc' }],
  ['invalid frames', { frames: '1000' }],
])('the preview leaves out %s', (_, changes) => {
  expect(previewBill({ ...VALUES, ...changes }, CONTEXT)).toMatchObject({
    chargeMinor: 920,
    adjustmentMinor: 0,
  });
});

test('invalid times have no preview', () => {
  expect(previewBill({ ...VALUES, endedAt: parseTimeOfDay('19:00') }, CONTEXT)).toBeNull();
});

test.each([
  ['startedAt', parseTimeOfDay('22:01'), 'The start cannot be in the future.'],
  ['pausedMinutes', '180', 'The pause leaves no played time.'],
])('in the start form, %s=%j gets the message %j at that field', (field, value, message) => {
  const session = buildRunningSession();
  const schema = createStartFormSchema(session, CONTEXT.getCurrentTime);

  const result = schema.safeParse({
    startedAt: session.startedAt,
    pausedMinutes: '0',
    [field]: value,
  });

  expect(result.error.issues).toMatchObject([{ path: [field], message }]);
});
