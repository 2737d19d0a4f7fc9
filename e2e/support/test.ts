import {test as baseTest, expect} from '@playwright/test';
import {Phone} from './Phone';

interface Fixtures {
  textScale: number;
  /** A fresh install, already launched. */
  phone: Phone;
  /** Another fresh install with its own storage. */
  secondPhone: Phone;
}

export const test = baseTest.extend<Fixtures>({
  textScale: [1, {option: true}],

  async phone({page, textScale}, provide, {project}) {
    const phone = new Phone(page, project.name.replace(' ', '/'));
    await page.addInitScript(scale => {
      const preferences = {state: {textScale: scale}, version: 1};
      // The script also runs in the filing viewer's frame.
      if (window === window.top) {
        localStorage.preferences ??= JSON.stringify(preferences);
      }
    }, textScale);
    await phone.launch();
    await provide(phone);
    expect(phone.problems).toEqual([]);
  },

  async secondPhone({browser}, provide, {project}) {
    const context = await browser.newContext();
    const phone = new Phone(
      await context.newPage(),
      project.name.replace(' ', '/'),
    );
    await phone.launch();
    await provide(phone);
    await context.close();
    expect(phone.problems).toEqual([]);
  },
});

export {expect};
