import { getTranslation } from '@farol/app/src/i18n/translation';
import { STORE_KEYS } from '@farol/app/src/services/storage/storageKeys';
import type { Language } from '@farol/core';
import type { WarningRequest } from '@farol/dev/backend/controlRoutes';
import type { Controls } from '@farol/dev/controls';
import {
  PHONE_SETTINGS_KEY,
  type PhoneSettings,
} from '@farol/dev/preview/phoneSettings';
import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

type Role = Parameters<Page['getByRole']>[0];

export interface LaunchOptions extends Partial<PhoneSettings> {
  /** Starts at onboarding, in the browser's locale. */
  isFreshInstall?: boolean;
  language?: Language;
  /** Defaults to Coimbra. */
  municipalityCode?: string;
}

export function createTranslator(language: Language): Promise<TFunction> {
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: getTranslation(language) } },
    interpolation: { escapeValue: false },
  });
}

/** Operates the app in the browser preview, and the switches of its server. */
export class AppDriver {
  constructor(private readonly page: Page, private readonly apiUrl: string) {}

  async launch({
    isFreshInstall,
    language = 'en',
    municipalityCode = '0603',
    ...phoneSettings
  }: LaunchOptions = {}): Promise<void> {
    const appEntries = {
      [STORE_KEYS.settings]: {
        version: 1,
        state: { language, isOnboardingComplete: true },
      },
      [STORE_KEYS.currentArea]: {
        version: 1,
        state: {
          areaCodes: {
            districtCode: municipalityCode.slice(0, 2),
            municipalityCode,
          },
        },
      },
    };
    const blankPageUrl = `${process.env.PREVIEW_URL}blank`;
    await this.page.route(
      blankPageUrl,
      route => route.fulfill({ contentType: 'text/html', body: '' }),
      { times: 1 },
    );
    await this.page.goto(blankPageUrl);
    await this.page.evaluate(
      entries => {
        localStorage.clear();
        Object.entries(entries).forEach(([key, value]) =>
          localStorage.setItem(key, JSON.stringify(value)),
        );
      },
      {
        [PHONE_SETTINGS_KEY]: phoneSettings,
        ...(!isFreshInstall && appEntries),
      },
    );
    await this.page.goto(
      `${process.env.PREVIEW_URL}phone.html?apiUrl=${this.apiUrl}`,
    );
  }

  /** Restarts the app on its stored data. */
  async restart(phoneSettings: Partial<PhoneSettings> = {}): Promise<void> {
    await this.page.evaluate(
      ({ key, update }) =>
        localStorage.setItem(
          key,
          JSON.stringify({
            ...JSON.parse(localStorage.getItem(key) ?? '{}'),
            ...update,
          }),
        ),
      { key: PHONE_SETTINGS_KEY, update: phoneSettings },
    );
    await this.page.reload();
  }

  async pressElement(
    name: string | RegExp,
    role: Role = 'button',
  ): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).first().click();
  }

  /** For a card or a row, whose name is a whole sentence. */
  async pressButtonContaining(text: string): Promise<void> {
    await this.page.getByRole('button', { name: text }).first().click();
  }

  async enterText(text: string): Promise<void> {
    await this.page.getByRole('textbox').first().fill(text);
  }

  async waitForText(text: string): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(
      value => window.previewServices.network.setOnline(value),
      isOnline,
    );
  }

  async setControls(controls: Partial<Controls>): Promise<void> {
    await this.page.request.patch(`${this.apiUrl}/dev/controls`, {
      data: controls,
      failOnStatusCode: true,
    });
  }

  async publishWarning(warning: WarningRequest): Promise<void> {
    await this.page.request.post(`${this.apiUrl}/dev/warnings`, {
      data: warning,
      failOnStatusCode: true,
    });
  }
}
