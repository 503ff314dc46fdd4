import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/lib/programs.js';
import { Phone } from './phone.js';

const SMALL_PHONE = {
  viewport: { width: 360, height: 740 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
};

export const launchBrowser = () => chromium.launch({ executablePath: findChromium() });

/** The app in a new browser context, signed in as the Client `as` if one is given. Other options are Playwright's. */
export async function openPhone(browser, url, { as, screen, ...options } = {}) {
  const localStorage = as ? [{ name: 'refreshToken', value: as.tokens.refreshToken }] : [];
  const storageState = { cookies: [], origins: [{ origin: url, localStorage }] };
  const context = await browser.newContext({ ...SMALL_PHONE, storageState, ...options });
  const phone = Object.assign(new Phone(await context.newPage(), url), { crashes: [] });
  phone.page.on('pageerror', (error) => phone.crashes.push(error.stack));
  // A crash that a screen's boundary catches is only logged.
  phone.page.on('console', (message) => {
    if (message.type() === 'error' && /^\w*Error\b/.test(message.text())) phone.crashes.push(message.text());
  });
  await phone.visit(screen);
  return phone;
}

/** Gives `open(options)` for a test file. After each test its phones are closed, and a crash in one fails it. */
export async function startBrowser(server) {
  const browser = await launchBrowser();
  const phones = [];
  after(() => browser.close());
  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map((phone) => phone.page.context().close()));
    assert.deepEqual(
      used.flatMap((phone) => phone.crashes),
      [],
    );
  });
  return async (options) => {
    const phone = await openPhone(browser, server.url, options);
    phones.push(phone);
    return phone;
  };
}
