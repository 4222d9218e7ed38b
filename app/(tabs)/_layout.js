import Ionicons from '@expo/vector-icons/Ionicons';
import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/ui/Text.js';
import { TAB_BAR_HEIGHT } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';

function createTabOptions(title, iconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarLabel: ({ focused }) => (
      <Text
        variant="tab"
        tone={focused ? 'accent' : 'muted'}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {title}
      </Text>
    ),
    tabBarIcon: ({ focused, color, size }) => (
      <Ionicons name={focused ? iconName : `${iconName}-outline`} color={color} size={size} />
    ),
  };
}

export default function TabsLayout() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.foreground.accent,
        tabBarInactiveTintColor: colors.foreground.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(t('navigation.tabs.home'), 'home')} />
      <Tabs.Screen name="cases" options={createTabOptions(t('navigation.tabs.cases'), 'folder')} />
      <Tabs.Screen
        name="calendar"
        options={createTabOptions(t('navigation.tabs.calendar'), 'calendar')}
      />
      <Tabs.Screen
        name="profiles"
        options={createTabOptions(t('navigation.tabs.profiles'), 'people')}
      />
      <Tabs.Screen name="prep" options={createTabOptions(t('navigation.tabs.prep'), 'school')} />
    </Tabs>
  );
}
