import { createTranslator } from '../../locales/createTranslator.js';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Operates the preview as a host does, by accessible name, and counts the taps. */
export function createPageDriver(page, locale) {
  const t = createTranslator(locale);
  const errors = [];
  let tapCount = 0;
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  /** The first control named `name`, alone or before a comma or a count. A RegExp is used as it is. */
  function findControl(name) {
    const pattern =
      name instanceof RegExp ? name : new RegExp(`^${escapeRegExp(name)}(,|$| \\d+$)`);
    const locators = CONTROL_ROLES.map((role) => page.getByRole(role, { name: pattern }));
    return locators.reduce((union, locator) => union.or(locator)).first();
  }

  /** Playwright would scroll the page while it retries a click that the guard takes. */
  async function tapLocator(locator) {
    await page.getByTestId('double-tap-guard').waitFor({ state: 'detached' });
    await locator.click();
    tapCount += 1;
  }

  const tap = (name) => tapLocator(findControl(name));

  async function chooseFile(controlName, fileName, content) {
    const chooserPromise = page.waitForEvent('filechooser');
    await tap(controlName);
    const file = {
      name: fileName,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    };
    await (await chooserPromise).setFiles(file);
  }

  return {
    page,
    t,
    locale,
    errors,
    findControl,
    tap,
    tapLocator,
    chooseFile,
    /** Taps the control whose name is the string `key`. */
    tapKey: (key, parameters) => tap(t(key, parameters)),
    typeText: (label, text) => page.getByRole('textbox', { name: label }).first().fill(text),
    setClipboardText: (text) =>
      page.evaluate((value) => navigator.clipboard.writeText(value), text),
    getTapCount: () => tapCount,
    close: () => page.context().close(),
  };
}
