import { expect, type Locator, type Page } from '@playwright/test';
import type { Account } from './api-client.js';
import type { Api } from './api.js';
import { APP_URL, BROWSER_API_URL, PHONE_VIEWPORT } from './browser.js';
import type { UploadFile } from './files.js';

const SCROLL_STEP_PIXELS = 5_000;

export const CONTROL_ROLES = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch'] as const;

/** A string matches the whole accessible name. */
export type ControlName = string | RegExp;

/** Operates the app as its user does. */
export class App {
  constructor(readonly page: Page) {}

  /** Opens the app on a phone where `account` has signed in before. */
  async openAs({ session }: Account, { path = '/', pushPermission = 'granted' } = {}): Promise<void> {
    const localStorage = [
      { name: 'sessionToken', value: session.token },
      { name: 'user', value: JSON.stringify(session.user) },
      { name: 'fakePushPermission', value: pushPermission },
    ];
    // A running app would write its own state over the new storage.
    await this.page.goto('about:blank');
    await this.page.context().setStorageState({ cookies: [], origins: [{ origin: APP_URL, localStorage }] });
    await this.page.goto(path);
  }

  async signIn(api: Api, email: string): Promise<void> {
    await this.getField('E-mail address').fill(email);
    await this.tapControls('Send code');
    await this.getField('Sign-in code').waitFor();
    await this.getField('Sign-in code').fill(await api.getSignInCode(email));
  }

  getControl(name: ControlName): Locator {
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact: true })).reduce((union, locator) =>
      union.or(locator),
    );
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** Ignores the screens that stay mounted beneath the current one. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getLoadingIndicator(): Locator {
    return this.page.getByRole('progressbar', { name: 'Loading', exact: true });
  }

  getJobCards(): Locator {
    return this.page.getByRole('button', { name: /Match score \d+/ });
  }

  getReachedTimelineSteps(): Locator {
    return this.page.getByRole('listitem').filter({ hasNotText: 'Not yet' });
  }

  /** Taps each control in turn. */
  async tapControls(...names: ControlName[]): Promise<void> {
    for (const name of names) {
      await this.getControl(name).tap();
    }
  }

  /** For a control whose name also occurs on the screen beneath the dialog. */
  async tapDialogControl(name: ControlName): Promise<void> {
    await this.page.getByRole('dialog').locator(this.getControl(name)).tap();
  }

  /** A virtualised list renders `target` only once it has scrolled near it. */
  async scrollListUntilVisible(target: Locator): Promise<void> {
    await this.page.mouse.move(PHONE_VIEWPORT.width / 2, PHONE_VIEWPORT.height / 2);
    await expect
      .poll(async () => {
        await this.page.mouse.wheel(0, SCROLL_STEP_PIXELS);
        return target.isVisible();
      })
      .toBe(true);
  }

  /** Returns the pixels from the bottom of the snackbar that shows `text` down to the top of the control. */
  async measureSnackbarGap(text: string, controlName: ControlName): Promise<number> {
    const snackbarBox = await this.page.getByRole('alert').filter({ hasText: text }).boundingBox();
    const controlBox = await this.getControl(controlName).boundingBox();
    if (!snackbarBox || !controlBox) {
      throw new Error(`The snackbar "${text}" or the control "${String(controlName)}" is not visible.`);
    }
    return controlBox.y - (snackbarBox.y + snackbarBox.height);
  }

  async typeSkill(label: string, skill: string): Promise<void> {
    await this.getField(label).fill(skill);
    await this.getField(label).press('Enter');
  }

  async pickFile(controlName: ControlName, file: UploadFile): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapControls(controlName)]);
    await fileChooser.setFiles(file);
  }

  /** Start this before the action that registers the phone; a push sent earlier has no recipient. */
  async waitForPushRegistration(): Promise<void> {
    await this.page.waitForResponse(`${BROWSER_API_URL}/devices`);
  }

  /** Blocks only the API, because a page cannot reload in the browser's offline mode. */
  async disconnectNetwork(): Promise<void> {
    await this.page.route(`${BROWSER_API_URL}/**`, (route) => route.abort('internetdisconnected'));
  }
}
