// One owner's first day, in order: each test opens the app again and goes on from the one before.
import { fireEvent, screen, within } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { Keyboard, Platform } from 'react-native';
import {
  chooseInMenu,
  codeFor,
  field,
  launch,
  launchAt,
  layOut,
  nativeView,
  pickDate,
  sees,
  select,
  share,
  sheets,
  tap,
  type,
  until,
  willChooseFile,
} from './support/phone';
import { api } from '../../src/api/client';
import { ColumnChart } from '../../src/components/charts/ColumnChart';

const EMAIL = `owner@${Platform.OS}.example.test`;

const isAt = (product) => until(() => within(screen.getByLabelText('Line to count')).getByText(product));

test('the owner finds the server, signs in and creates a company', async () => {
  launch();
  await type('Server address', process.env.SERVER_URL);
  await tap('Connect');
  await type('Email', EMAIL);
  await tap('Send me a code');
  await type('Code', await until(() => codeFor(EMAIL)));
  await tap('Sign in');
  await type('Company name', 'Corner Bakery');
  await type('Currency', 'INR');
  await tap('Time zone');
  await type('Search by city or country', 'Kolkata');
  await tap('Asia/Kolkata');
  await type('Default warehouse', 'Shop');
  await tap('Create company');
  await sees('Add your first warehouse and product');
  expect((await api.get('/me')).companies).toMatchObject([
    { name: 'Corner Bakery', timeZone: 'Asia/Kolkata' },
  ]);
});

test('the drawer leads to a list, whose form adds a warehouse', async () => {
  launch();
  await chooseInMenu('Master', 'Warehouses');
  await tap('New warehouse');
  await tap('Save');
  await sees('Check the marked fields');
  await type('Name', 'Cellar');
  await tap('Save');
  await sees('Cellar');
});

test('products come in from a file on the phone', async () => {
  await launchAt('import');
  willChooseFile(
    'goods.csv',
    'code,name,unit,barcode\nP1,Flour,kg,\nP2,Crème,kg,\nP3,Sugar,kg,4006381333931',
  );
  await tap('Choose a file');
  await sees('Crème');
  await sees('goods.csv');
  await tap('Import 3 rows');
  await sees('The file is imported.');
});

test('opening stock posts to the warehouse and the day chosen in the phone’s own pickers', async () => {
  const lastWeek = subDays(new Date(), 7);
  await launchAt('adjustments/form');
  await tap('Opening stock');
  await select('Warehouse', 'Cellar');
  await pickDate('Date', lastWeek);
  for (const product of ['Flour', 'Crème', 'Sugar']) {
    await tap('Add line');
    await tap(product);
    await type('Quantity', '10');
    await type('Unit cost', '2.5');
  }
  await tap('Post');
  await sees('75.00');
  await tap('Post');
  await sees('Posted');
  expect((await api.get('/adjustments')).items).toMatchObject([
    { status: 'posted', warehouseName: 'Cellar', date: format(lastWeek, 'yyyy-MM-dd') },
  ]);
});

test('a count takes figures by Next, by the camera and by Enter', async () => {
  await launchAt('stock-counts/form');
  await select('Warehouse', 'Cellar');
  await tap('Start counting');
  await isAt('Flour');
  const input = await field('Counted');
  await type('Counted', '9');
  await tap('Next');
  await isAt('Crème');
  await tap('Scan');
  fireEvent(await nativeView('CameraView'), 'barcodeScanned', { data: '4006381333931' });
  await isAt('Sugar');
  // The same field serves every line, or the keyboard would close between them.
  fireEvent.changeText(input, '12');
  fireEvent(input, 'submitEditing');
  await isAt('Crème');
  await tap('Review');
  await sees('+2.50 INR');
});

test('a sheet puts the keyboard away, waits for the one it replaces, and closes on Back', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const [{ id }] = (await api.get('/stock-counts')).items;
  await launchAt('stock-counts/view', { id });
  await field('Counted');
  dismiss.mockClear();
  await tap('More');
  expect(dismiss).toHaveBeenCalled();

  fireEvent.press((await sees('Progress by shelf'))[0]);
  expect(screen.UNSAFE_queryAllByType('Modal').length).toBe(0);
  await sees('GENERAL');
  fireEvent(await nativeView('Modal'), 'requestClose');
  expect(sheets().length).toBe(0);
});

test('the board stops a machine and starts it again', async () => {
  await api.post('/machines', { name: 'Oven' });
  const stops = async () => (await api.get('/downtimes')).items;
  await launchAt('machines');
  await tap('Machine stopped: Oven');
  await tap('Breakdown');
  await until(async () => expect(await stops()).toMatchObject([{ reason: 'Breakdown', end: null }]));
  await tap('Running again: Oven');
  await until(async () => expect(await stops()).toMatchObject([{ end: expect.any(String) }]));
  await sees('Machine stopped');
});

test('a report draws its chart, and goes to the share sheet as often as it is asked to', async () => {
  await launchAt('reports/stock-movement');
  await sees('Flour');
  layOut(screen.UNSAFE_getByType(ColumnChart).findByType('View'));
  await until(() => screen.UNSAFE_getAllByType('RNSVGRect'));

  for (const [kind, mimeType] of [
    ['csv', 'text/csv'],
    ['pdf', 'application/pdf'],
  ]) {
    const file = {
      name: expect.stringMatching(`^stock-movement-.*\\.${kind}$`),
      mimeType,
      text: expect.stringMatching(/Crème.*25\.00/s),
    };
    expect(await share(`Share ${kind.toUpperCase()}`)).toEqual(file);
    expect(await share(`Share ${kind.toUpperCase()}`)).toEqual(file);
  }
});
