import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { Company } from '../support/company.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const open = await startBrowser(server);

for (const width of [360, 1200]) {
  test(`at ${width} points wide, the browser’s Back leads from a menu’s screen to Home`, async () => {
    const phone = await open({ as: await Company.open(server), viewport: { width, height: 740 } });
    for (const title of ['Adjustments', 'Transfers']) {
      await phone[width === 360 ? 'menu' : 'tapInMenu']('Stock', title);
      await phone.page.waitForURL(`**/app/${title.toLowerCase()}`);
      await phone.page.goBack();
      await phone.sees('Low on stock');
      assert.equal(phone.page.url(), `${server.url}/app/home`);
    }
  });
}
