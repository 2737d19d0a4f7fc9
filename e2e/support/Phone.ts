import {expect, type Locator, type Page} from '@playwright/test';
import type {NetworkMode} from '../../dev/fakes/network';

const PHONE_INSETS = {top: 47, bottom: 34};

type Name = string | RegExp;

/** One device running the app, operated as its user would. */
export class Phone {
  /** Console warnings and errors. A test that causes any fails. */
  readonly problems: string[] = [];

  constructor(
    readonly page: Page,
    private readonly screenshotDirectory: string,
  ) {
    page.on('pageerror', error => this.problems.push(String(error)));
    page.on('console', message => {
      // Chromium itself logs each failed request and socket, which the app handles.
      const isFailedRequest =
        /^(Failed to load resource|WebSocket connection)/.test(message.text());
      if (['warning', 'error'].includes(message.type()) && !isFailedRequest) {
        this.problems.push(message.text());
      }
    });
  }

  /** Starts the app, or restarts it with what it has stored. */
  async launch(path = ''): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: PHONE_INSETS,
    });
    await this.page.goto(`/app${path}`);
    expect(this.problems).toEqual([]);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  getText(text: Name): Locator {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  async tap(name: Name): Promise<void> {
    await this.getButton(name).first().click();
  }

  /** Selects a chip, a segment or a day. */
  async choose(name: Name): Promise<void> {
    await this.page.getByRole('radio', {name, exact: true}).first().click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', {name}).click();
  }

  async search(text: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(text);
  }

  /** Opens a company from the Calendar's search. */
  async openCompany(symbol: string): Promise<void> {
    await this.openTab('Calendar');
    await this.search(symbol);
    await this.tap(new RegExp(`^${symbol}, `));
  }

  /** Opens a deep link in the running app, as a tap on a notification does. */
  async openLink(url: string): Promise<void> {
    await this.page.evaluate(
      link => window.devTools.services.notifier.press(link),
      url,
    );
  }

  async scrollBy(distance: number): Promise<void> {
    await this.page.mouse.move(
      160,
      (this.page.viewportSize()?.height ?? 0) - 150,
    );
    await this.page.mouse.wheel(0, distance);
  }

  async setNetwork(mode: NetworkMode): Promise<void> {
    await this.page.evaluate(
      value => window.devTools.network.setState({mode: value}),
      mode,
    );
  }

  /** Saves `screenshots/<variant>/<name>.png`, by default once no skeleton is showing. */
  async capture(name: string, {isLoading = false} = {}): Promise<void> {
    if (!isLoading) {
      await expect(
        this.page.getByRole('progressbar', {name: 'Loading'}),
      ).toHaveCount(0);
    }
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(500);
    await this.page.screenshot({
      path: `${this.screenshotDirectory}/${name}.png`,
    });
  }
}
