import type { FormValues } from '@domain/appraisal';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as textFieldModule from '@/components/ui/TextField';

import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/testBackend';

const OWNER_FIELD = { key: 'owner', label: 'Owner', type: 'text', required: true };
const AREA_FIELD = { key: 'area', label: 'Area', type: 'area' };

async function openForm(fields: object[], localeTag = 'en-US') {
  const { appraiser, appraisal } = await fixtures.createScenario({ template: { fields } });
  const route = `/appraisals/${appraisal.id}`;
  const app = await renderApp({ user: appraiser, route, localeTag, isOnline: false });

  async function expectSyncedValues(expectedValues: FormValues) {
    await screen.findByText('Saved');
    await waitFor(async () => {
      app.phone.network.setOnline(true);
      expect((await fixtures.getAppraisal(appraisal.id)).formData).toEqual(expectedValues);
    });
  }
  return { ...app, route, expectSyncedValues };
}

async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  return input;
}

it('has the typed text on restart when the app is killed while the field has focus', async () => {
  const { phone, route, closeApp } = await openForm([OWNER_FIELD]);
  await typeText('Owner', 'Marta Núñ');
  await screen.findByText('Saved');

  await closeApp();
  await renderApp({ phone, route, isOnline: false });

  expect(await screen.findByDisplayValue('Marta Núñ')).toBeOnTheScreen();
});

it.each(['120,5', '120.5'])('stores 120.5 when %s is typed in es-CO', async (text) => {
  const { expectSyncedValues } = await openForm([AREA_FIELD], 'es-CO');

  await typeText('Area', text);

  await expectSyncedValues({ area: '120.5' });
});

it("asks which number was meant when the device's separators differ from the country's", async () => {
  const { expectSyncedValues } = await openForm([AREA_FIELD], 'en-US');
  await typeText('Area', '1,250');

  fireEvent.press(await screen.findByRole('radio', { name: 'One thousand two hundred fifty' }));

  await expectSyncedValues({ area: '1250' });
});

it.each([0, 23])('stores the picked calendar date when the local hour is %d', async (hour) => {
  const { expectSyncedValues } = await openForm([{ key: 'day', label: 'Day', type: 'date' }]);
  fireEvent.press(await screen.findByLabelText('Day: Choose'));

  fireEvent(
    await screen.findByTestId('date-time-picker'),
    'change',
    new Date(2027, 0, 31, hour, 30),
  );

  await expectSyncedValues({ day: '2027-01-31' });
});

it('shows an error only after the field loses focus', async () => {
  await openForm([AREA_FIELD]);
  const input = await typeText('Area', '0');
  await screen.findByText('Saved');
  expect(screen.queryByText('Must be greater than 0')).toBeNull();

  fireEvent(input, 'blur');

  expect(await screen.findByText('Must be greater than 0')).toBeOnTheScreen();
});

it('shows the errors of untouched fields after a jump to the first one', async () => {
  await openForm([OWNER_FIELD]);

  fireEvent.press(await screen.findByRole('button', { name: 'Go to the first unfinished field' }));

  expect(await screen.findByText('This field is required')).toBeOnTheScreen();
});

it('keeps the text, without claiming that it is saved, when the disk is full', async () => {
  const { phone } = await openForm([OWNER_FIELD]);
  await screen.findByLabelText('Owner');
  for (const connection of phone.sqliteConnections.values()) {
    connection.exec(`create temporary trigger disk_full before insert on pending_changes
      begin select raise(abort, 'database or disk is full'); end`);
  }

  await typeText('Owner', 'Marta');

  expect(await screen.findByText('This change was not saved')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Marta')).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).toBeNull();
});

it('renders only the typed field when the form has 250', async () => {
  const renderSpy = jest.spyOn(textFieldModule, 'TextField');
  const types = ['text', 'number', 'area', 'money', 'long_text'];
  await openForm(
    Array.from({ length: 250 }, (_, index) => ({
      key: `key${index}`,
      label: `Field ${index}`,
      type: types[index % types.length],
      required: true,
    })),
  );
  const input = await screen.findByLabelText('Field 126');
  renderSpy.mockClear();

  fireEvent.changeText(input, '12');
  await screen.findByText('Saved');

  expect(new Set(renderSpy.mock.calls.map(([props]) => props.label))).toEqual(
    new Set(['Field 126']),
  );
});

it('shows a specialist the values and no input', async () => {
  const { specialist, appraisal } = await fixtures.createScenario({ status: 'in_review' });

  await renderApp({ user: specialist, route: `/appraisals/${appraisal.id}?tab=form` });

  expect(await screen.findByText(String(appraisal.formData.ownerName))).toBeOnTheScreen();
  expect(screen.getByText(/millones de pesos M\/CTE/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Owner')).toBeNull();
});
