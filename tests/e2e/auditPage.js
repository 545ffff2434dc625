/** Runs in the page. Returns a description of each accessibility fault in what is on show. */
export function auditPage() {
  const MIN_TARGET_SIZE = 43.5;
  const MIN_FONT_SIZE = 12;
  const MIN_CONTRAST_RATIO = 4.5;
  const CONTROL_SELECTOR =
    'button, input, textarea, [tabindex="0"], [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const faults = [];

  const isPresented = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const parseColor = (color) => color.match(/[\d.]+/g).map(Number);

  function getLuminance(color) {
    const [red, green, blue] = parseColor(color).map((channel) => {
      const value = channel / 255;
      return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function findBackgroundColor(element) {
    const { backgroundColor } = getComputedStyle(element);
    const [, , , alpha = 1] = parseColor(backgroundColor);
    return alpha === 1 ? backgroundColor : findBackgroundColor(element.parentElement);
  }

  for (const control of [...document.querySelectorAll(CONTROL_SELECTOR)].filter(isPresented)) {
    const name = control.getAttribute('aria-label');
    const { width, height } = control.getBoundingClientRect();
    if (!name) {
      faults.push(`control has no name: ${control.outerHTML.slice(0, 160)}`);
    } else if (Math.min(width, height) < MIN_TARGET_SIZE) {
      faults.push(`control "${name}" has size=${width}x${height}`);
    }
  }

  const hasOwnText = (element) =>
    [...element.childNodes].some(
      (node) => node.nodeType === Node.TEXT_NODE && node.data.trim() !== '',
    );
  for (const element of [...document.querySelectorAll('#root *')]
    .filter(hasOwnText)
    .filter(isPresented)) {
    const { color, fontSize } = getComputedStyle(element);
    const luminances = [getLuminance(color), getLuminance(findBackgroundColor(element))];
    const contrastRatio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    if (parseFloat(fontSize) < MIN_FONT_SIZE) {
      faults.push(`text "${element.textContent}" has fontSize=${fontSize}`);
    }
    if (contrastRatio < MIN_CONTRAST_RATIO) {
      faults.push(`text "${element.textContent}" has contrastRatio=${contrastRatio.toFixed(2)}`);
    }
    if (/\b(undefined|NaN|null)\b|%\{/.test(element.textContent)) {
      faults.push(`text "${element.textContent}" has an unresolved value`);
    }
  }

  if (document.documentElement.scrollWidth > innerWidth) {
    faults.push(
      `page has scrollWidth=${document.documentElement.scrollWidth}, innerWidth=${innerWidth}`,
    );
  }
  return faults;
}
