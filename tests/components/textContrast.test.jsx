import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { FONT_FAMILY } from '../../constants/layout.js';
import { computeContrast, MIN_TEXT_CONTRAST } from '../support/app/contrast.js';
import { getHostAncestors, renderState, STATE_NAMES } from '../support/app/screenStates.js';

const getStyle = ({ props }) => StyleSheet.flatten(props.style) ?? {};

/** The colors of each text in the tree, screens under a sheet included. Icons are not text. */
function listTextColors() {
  return screen.UNSAFE_root.findAll(
    (element) => element.type === 'Text' && getStyle(element).fontFamily === FONT_FAMILY,
  ).map((text) => ({
    text: text.children.filter((child) => typeof child === 'string').join(''),
    color: getStyle(text).color,
    fill: [text, ...getHostAncestors(text)]
      .map((element) => getStyle(element).backgroundColor)
      .find(Boolean),
  }));
}

describe.each(['light', 'dark'])('%s', (appearance) => {
  it.each(STATE_NAMES)(
    'gives every text in "%s" a contrast of 4.5 with its fill',
    async (stateName) => {
      await renderState(stateName, { appearance });

      const texts = listTextColors();

      expect(texts).not.toHaveLength(0);
      expect(
        texts.filter(({ color, fill }) => computeContrast(color, fill) < MIN_TEXT_CONTRAST),
      ).toEqual([]);
    },
  );
});
