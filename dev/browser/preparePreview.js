import { createInMemoryStorage } from '../fakes/index.js';
import { loadScenario } from '../scenarios/index.js';

import { createBrowserServices } from './browserServices.js';
import { loadFonts } from './fonts.js';

/** Removes two things that a phone does not draw: focus outlines, and the teal thumb of a switch. */
const PAGE_STYLE = `
  input:focus, textarea:focus { outline: none; }
  [role='switch'] [style*='rgb(0, 150, 136)'] { background-color: white !important; }
`;

function addPageStyle() {
  const styleElement = document.createElement('style');
  styleElement.textContent = PAGE_STYLE;
  document.head.append(styleElement);
}

/**
 * Prepares the page and resolves to the services for AppRoot. The query parameter `scenario` loads
 * demo data into memory; `appearance` and `locale` set preferences, with or without a scenario.
 */
export async function preparePreview(deviceServices) {
  const { scenario, appearance, locale } = Object.fromEntries(new URLSearchParams(location.search));
  const services = createBrowserServices(deviceServices);
  if (scenario) {
    services.storage = createInMemoryStorage();
  }
  globalThis.previewServices = services;

  addPageStyle();
  await loadFonts();
  if (scenario || appearance || locale) {
    await loadScenario(scenario || null, services, { appearance, locale });
  }
  return services;
}
