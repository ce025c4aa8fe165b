import { POUNDS } from '../../test/formats';
import { createTableFormSchema } from './tableForm';

const schema = createTableFormSchema(POUNDS);

test("the form's text becomes the table's fields", () => {
  expect(schema.parse({ name: ' Table  1 ', type: 'pool', hourlyRate: '12,5' })).toEqual({
    name: 'Table 1',
    type: 'pool',
    hourlyRateMinor: 1250,
  });
});

test('each invalid field gets its own message', () => {
  expect(schema.safeParse({ name: '', type: 'pool', hourlyRate: '-5' }).error.issues).toMatchObject(
    [
      { path: ['name'], message: 'Enter a name.' },
      { path: ['hourlyRate'], message: 'The amount cannot be negative.' },
    ],
  );
});
