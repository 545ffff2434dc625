import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { PALETTES } from '../../constants/colors.js';
import { createFakeLocale } from '../../dev/fakes/index.js';
import {
  getAlert,
  getButton,
  getHeading,
  getRadio,
  tap,
  tapRadio,
  tapSwitch,
  tapTab,
} from '../support/app/controls.js';
import { relaunchApp, renderApp, returnToForeground } from '../support/app/renderApp.jsx';
import { readStoredValues } from '../support/app/seedStorage.js';

async function renderSettings(options) {
  const services = await renderApp(options);
  await tapTab('Settings');
  return services;
}

describe('the language', () => {
  it('follows the device by default', async () => {
    await renderApp({ services: { locale: createFakeLocale('zh-Hant') } });

    expect(getHeading('還沒有場次')).toBeVisible();
  });

  it('follows a change of the device language while the app runs', async () => {
    const { locale } = await renderApp();

    locale.setDeviceLocale('zh-Hant');
    returnToForeground();

    expect(getHeading('還沒有場次')).toBeVisible();
  });

  it('changes at once, and survives a relaunch', async () => {
    const services = await renderSettings();

    await tapRadio('繁體中文');
    expect(getHeading('設定')).toBeVisible();
    await relaunchApp(services);

    expect(getHeading('還沒有場次')).toBeVisible();
  });

  it('applies to default court names, validation messages and the calendar', async () => {
    await renderApp({ preferences: { locale: 'zh-Hant' } });

    await tap('建立場次', '儲存');

    expect(screen.getByDisplayValue('2 號場')).toBeVisible();
    expect(getAlert('這一欄不能空白。')).toBeVisible();
    await tap(/^日期, /);
    expect(getRadio('2027年1月12日')).toBeChecked();
  });
});

describe('the appearance', () => {
  afterEach(() => {
    useColorScheme.mockReturnValue('light');
  });

  it('follows the system by default', async () => {
    useColorScheme.mockReturnValue('dark');

    await renderApp();

    expect(getHeading('No sessions yet')).toHaveStyle({ color: PALETTES.dark.text });
  });

  it('changes a screen that is already mounted', async () => {
    await renderSettings();

    await tapRadio('Dark');

    await tapTab('Sessions');
    expect(getHeading('No sessions yet')).toHaveStyle({ color: PALETTES.dark.text });
  });

  it('is handed to the system after a relaunch', async () => {
    const services = await renderSettings();
    await tapRadio('Dark');

    await relaunchApp(services);

    expect(services.appearance.appliedSettings.at(-1)).toEqual({
      appearance: 'dark',
      backgroundColor: PALETTES.dark.background,
    });
  });
});

describe('announcements', () => {
  it('can be switched off', async () => {
    const services = await renderSettings();

    await tapSwitch('Announce matches');

    expect(readStoredValues(services).preferences.announce).toBe(false);
  });

  it.each([
    ['Increase: Speech rate', 1.5],
    ['Decrease: Speech rate', 0.5],
  ])('are tested at the rate where "%s" stops', async (buttonName, rate) => {
    const { speech } = await renderSettings();

    await tap(...Array(6).fill(buttonName), 'Test the voice');

    expect(getButton(buttonName)).toBeDisabled();
    expect(speech.calls.at(-1)).toMatchObject({ method: 'speak', rate });
  });

  it('mention silent mode, and say when the device has no voice', async () => {
    const { speech } = await renderSettings();
    speech.setHasVoice(false);

    await tap('Test the voice');

    expect(screen.getByText(/silent mode/)).toBeVisible();
    expect(getAlert(/^This device has no offline voice/)).toBeVisible();
  });
});

it("shows the app's version", async () => {
  await renderSettings({ services: { appVersion: '2.3.4' } });

  expect(screen.getByText('RallyRota 2.3.4')).toBeVisible();
});
