import {type Locator, type Page, expect} from '@playwright/test';
import {readFile} from 'node:fs/promises';

import type {ExportedFile} from 'dev/standIns/MemoryFileService';

/** Drives the app as its owner does. Locators match the visible screen only. */
export class AppPage {
  readonly root: Locator;
  readonly dialog: Locator;
  /** Home's chip, for example "Not sharing" or "Sharing · 24 min". */
  readonly sessionState: Locator;
  /** For example "1 of 1 client connected". */
  readonly headline: Locator;
  readonly downloadRate: Locator;
  readonly uploadRate: Locator;
  /** The stand-in for Android's notification. */
  readonly notification: Locator;

  constructor(readonly page: Page) {
    this.root = page.getByTestId('app');
    this.dialog = page.getByRole('dialog');
    this.sessionState = this.getByTestId('session-state');
    this.headline = this.getByTestId('session-headline');
    this.downloadRate = this.getByTestId('download-rate');
    this.uploadRate = this.getByTestId('upload-rate');
    this.notification = page.getByRole('group', {name: 'Notification'});
  }

  async openScenario(scenarioName: string, hasStrip = true): Promise<void> {
    await this.page.goto(
      `/?scenario=${scenarioName}${hasStrip ? '' : '&strip=off'}`,
    );
    await this.root.getByRole('heading').first().waitFor();
  }

  /** Resolves once a change of theme or window size has been rendered. */
  async waitForRender(): Promise<void> {
    // The first frame dispatches the event, and the second shows its result.
    await this.page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
  }

  getByTestId(testId: string): Locator {
    return this.root.getByTestId(testId).filter({visible: true});
  }

  getText(text: string | RegExp): Locator {
    return this.root.getByText(text).filter({visible: true});
  }

  getHeading(name: string | RegExp): Locator {
    return this.root.getByRole('heading', {name, exact: true});
  }

  getButton(name: string | RegExp): Locator {
    return this.root.getByRole('button', {name, exact: true});
  }

  getField(name: string): Locator {
    return this.root
      .locator('input')
      .and(this.page.getByLabel(name, {exact: true}))
      .filter({visible: true});
  }

  getImage(name: string | RegExp): Locator {
    return this.root.getByRole('img', {name, exact: true});
  }

  getOption(name: string): Locator {
    return this.root.getByRole('radio', {name, exact: true});
  }

  getClientRow(clientName: string): Locator {
    return this.getByTestId('client-row').filter({hasText: clientName});
  }

  /** On Clients and on Client detail. */
  getClientSwitch(clientName: string): Locator {
    const name = `Share with ${clientName}`;
    return this.root.getByRole('switch', {name, exact: true});
  }

  async press(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async pressInDialog(name: string): Promise<void> {
    await this.dialog.getByRole('button', {name, exact: true}).click();
  }

  async goBack(): Promise<void> {
    await this.press('Back');
  }

  async goHome(): Promise<void> {
    await expect(async () => {
      if (!(await this.sessionState.isVisible())) {
        await this.getButton('Back').click({timeout: 2000});
      }
      expect(await this.sessionState.isVisible()).toBe(true);
    }).toPass({intervals: [50]});
  }

  async openClients(): Promise<void> {
    await this.goHome();
    await this.press(/^Clients,/);
  }

  async openClient(clientName: string): Promise<void> {
    await this.openClients();
    await this.getClientRow(clientName).getByRole('button').first().click();
  }

  async openGuide(clientName: string): Promise<void> {
    await this.openClient(clientName);
    await this.press(/^Connect this device/);
  }

  async openSettings(): Promise<void> {
    await this.goHome();
    await this.press('Settings');
  }

  async openAddClient(): Promise<void> {
    await this.openClients();
    await this.press(/^Add( client)?$/);
  }

  /** Ends on the new client's detail screen. */
  async addClient(clientName: string): Promise<void> {
    await this.openAddClient();
    await this.getField('Name').fill(clientName);
    await this.press('Save');
    await this.getHeading('Configuration').waitFor();
  }

  /** On Client detail and in the guide. Confirms the private-key warning. */
  async exportFile(
    action: 'Save file' | 'Share' = 'Save file',
  ): Promise<ExportedFile> {
    await this.press(action);
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressInDialog('Confirm'),
    ]);
    return {
      fileName: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  /** On Client detail and in the guide. Confirms the private-key warning. */
  async showQrCode(): Promise<Locator> {
    await this.press('Show QR');
    await this.pressInDialog('Confirm');
    return this.getImage('Configuration QR code');
  }

  async saveSettings(fields: Record<string, string>): Promise<void> {
    await this.openSettings();
    for (const [name, value] of Object.entries(fields)) {
      await this.getField(name).fill(value);
    }
    await this.press('Save');
    await this.getText('Settings saved').waitFor();
  }

  async startSharing(): Promise<void> {
    await this.goHome();
    await this.press('Start');
    await expect(this.sessionState).toHaveText(/^Sharing/);
  }

  async stopSharing(): Promise<void> {
    await this.goHome();
    await this.press('Stop');
    await expect(this.sessionState).toHaveText('Not sharing');
  }
}
