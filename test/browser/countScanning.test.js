import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { countOfItems, isAt, keyIn } from '../support/counting.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const open = await startBrowser(server);

const BARCODE = '96385074';
const ITS_BARS = '1010001011010111101111010110111010101001110111001010001001011100101';

async function phoneWithBarcodedItem(options) {
  const { company, item, screen } = await countOfItems(server, 3);
  const box = await company.post('/units', { code: 'box' });
  await company.put(`/products/${item(3).id}`, {
    barcode: BARCODE,
    conversions: [{ unitId: box.id, factorToBase: 12 }],
  });
  const phone = await open({ as: company, screen, ...options });
  await isAt(phone, 'Item 1');
  return { company, phone };
}

test('a keyboard-style scanner jumps to its line, which is counted in boxes and pieces, and then adds one a scan', async () => {
  const { company, phone } = await phoneWithBarcodedItem();
  await keyIn(phone, '012345678905');
  await phone.sees('012345678905 is not on this count’s list.', 'Uncounted 3');
  await keyIn(phone, `19${BARCODE}`);
  await isAt(phone, 'Item 3');
  await phone.sees('19 pc');
  await phone.fill({ 'Counted in box': '3', Counted: '4' });
  await phone.tap('Next');
  await isAt(phone, 'Item 2');
  await phone.tap('More');
  await phone.tap('Let each scan add one');
  await phone.sees('Each scan adds one.');
  await keyIn(phone, BARCODE, BARCODE, 'p-3');
  await phone.sees(`Counted 43 pc by ${company.email}`);
});

function pointCameraAt(bars) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 240 });
  const pen = canvas.getContext('2d');
  setInterval(() => {
    Object.assign(pen, { fillStyle: 'white' }).fillRect(0, 0, 480, 240);
    pen.fillStyle = 'black';
    [...bars].forEach((bar, index) => bar === '1' && pen.fillRect(100 + index * 4, 40, 4, 160));
  }, 100);
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
}

test('the camera reads a barcode with a decoder that comes from our own server', async () => {
  const { phone } = await phoneWithBarcodedItem({ permissions: ['camera'] });
  const requested = [];
  phone.page.on('request', (request) => requested.push(new URL(request.url())));
  await phone.page.evaluate(pointCameraAt, ITS_BARS);
  await phone.tap('Scan');
  await isAt(phone, 'Item 3');
  assert.equal(requested.find(({ pathname }) => pathname.endsWith('.wasm')).origin, server.url);
});
