import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';
import { useTranslation } from '../context/TranslationContext.jsx';

import Icon from './Icon.jsx';
import IconButton from './IconButton.jsx';
import Input from './Input.jsx';

export default function SearchField({ label, value, onChangeText, autoFocus, style }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[tw`justify-center`, style]}>
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        returnKeyType="search"
        style={value === '' ? tw`pl-11` : tw`px-11`}
      />
      <View style={[tw`absolute left-3.5`, { pointerEvents: 'none' }]}>
        <Icon name="search" color="textMuted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          style={tw`absolute right-0.5`}
        />
      )}
    </View>
  );
}
