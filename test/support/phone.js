import assert from 'node:assert/strict';

/** The app in one browser at phone size, driven by what a person sees. */
export class Phone {
  constructor(page, url) {
    Object.assign(this, { page, url });
  }

  /** Opens a screen by its name, such as `products` or `adjustments/view?id=…`. */
  visit = (screen = 'home') => this.page.goto(`${this.url}/app/${screen}`);

  // A sheet comes last in the page, so the last match is the one on top.
  #onTop = (locator) => locator.filter({ visible: true }).last();

  /** A string matches the whole name; use a pattern for a part of it. */
  button = (name, role = 'button') => this.#onTop(this.page.getByRole(role, { name, exact: true }));
  field = (label) => this.#onTop(this.page.getByLabel(label, { exact: true }));
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });

  tap = (name) => this.button(name).tap();
  choose = (name) => this.button(name, 'radio').tap();
  select = (label, option) => this.field(label).selectOption({ label: option });

  async fill(fields) {
    for (const [label, value] of Object.entries(fields)) await this.field(label).fill(value);
  }

  /** Taps a button that opens a search, and picks the first record that starts with `name`. */
  async pick(label, name) {
    await this.tap(label);
    const sheet = this.page.getByRole('dialog').last();
    await sheet.getByRole('textbox').fill(name);
    await sheet
      .getByRole('button')
      .filter({ has: this.page.getByText(name, { exact: true }) })
      .first()
      .tap();
  }

  /** Taps a button that asks first, and then the same button in the sheet that asks. */
  async confirm(label) {
    await this.tap(label);
    await this.page.getByRole('dialog').getByRole('button', { name: label, exact: true }).tap();
  }

  /** Walks the drawer, such as `menu('Stock', 'Adjustments')`. */
  async menu(...titles) {
    await this.tap('Menu');
    await this.tapInMenu(...titles);
  }

  async tapInMenu(...titles) {
    for (const name of titles) {
      const row = this.page.getByRole('navigation').getByRole('button', { name, exact: true });
      if ((await row.getAttribute('aria-expanded')) !== 'true') await row.tap();
    }
  }

  async sees(...texts) {
    for (const text of texts) {
      await this.text(text)
        .first()
        .waitFor()
        .catch(async () =>
          assert.fail(`Did not see ${text} in:\n${await this.page.locator('body').innerText()}`),
        );
    }
  }

  seesNo = (text) => this.text(text).first().waitFor({ state: 'detached' });

  setOffline = (offline) => this.page.context().setOffline(offline);
}
