import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { getLabel } from '../support/app/controls.js';
import { getHostAncestors, INPUT_STATE_NAMES, renderState } from '../support/app/screenStates.js';
import { listSourceFiles } from '../support/app/sourceFiles.js';

// The library's mock renders these as plain views, which could not be told from any other.
jest.mock('react-native-keyboard-controller', () => {
  const { ScrollView, View } = jest.requireActual('react-native');
  return {
    ...jest.requireActual('react-native-keyboard-controller/jest'),
    KeyboardAvoidingView: ({ enabled = true, ...props }) => (
      <View {...props} testID={enabled ? 'keyboard-container' : undefined} />
    ),
    KeyboardAwareScrollView: (props) => <ScrollView {...props} testID="keyboard-container" />,
  };
});

function isInKeyboardContainer(input) {
  return getHostAncestors(input).some(({ props }) => props.testID === 'keyboard-container');
}

it('has one component that renders a TextInput', () => {
  const files = listSourceFiles().filter(({ text }) => /<TextInput\b/.test(text));

  expect(files.map((file) => file.path)).toEqual(['components/Input.jsx']);
});

describe.each(INPUT_STATE_NAMES)('%s', (stateName) => {
  it('has labelled inputs inside a keyboard container, that neither limit nor rewrite text', async () => {
    // Unfinished Zhuyin composition, longer than any limit, between spaces.
    const composingText = ` ${'ㄒㄧㄠˇ'.repeat(60)} `;
    await renderState(stateName);
    const inputs = screen.UNSAFE_root.findAll(
      (element) => element.type === 'TextInput' && !isHiddenFromAccessibility(element),
    );

    expect(inputs).not.toHaveLength(0);
    for (const input of inputs) {
      fireEvent.changeText(input, composingText);
      const { maxLength, value } = input.props;
      expect({
        label: getLabel(input),
        isInContainer: isInKeyboardContainer(input),
        maxLength,
        value,
      }).toEqual({
        label: expect.any(String),
        isInContainer: true,
        maxLength: undefined,
        value: composingText,
      });
    }
  });
});
