import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const TAB_ICONS = { Sessions: 'calendar', Contacts: 'people', Settings: 'settings' };

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});

/** The `tabBar` of the bottom tab navigator. */
export default function FloatingTabBar({ state, descriptors, navigation, insets }) {
  const { tw } = useTheme();
  return (
    <View style={[styles.layer, { bottom: Math.max(insets.bottom, 12) }]}>
      <View
        role="tablist"
        style={[
          tw`flex-row w-full max-w-120 min-h-[65px] rounded-[25px] bg-header`,
          { boxShadow: '0 6px 18px rgba(0, 0, 0, 0.25)' },
        ]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const { title } = descriptors[route.key].options;
          const color = isSelected ? 'onHeader' : 'onHeaderMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={tw`flex-1 items-center justify-center gap-0.5 py-1.5`}
            >
              <Icon
                name={`${TAB_ICONS[route.name]}${isSelected ? '' : '-outline'}`}
                size={24}
                color={color}
              />
              <AppText variant="small" color={color} numberOfLines={1}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
