import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadMessages } from '@/queries/chat';
import { useWaitingOrders } from '@/queries/orders';
import { Icon } from '@/ui/icon';
import { themedStyles, useColors } from '@/ui/theme';
import { Scene } from './scene';

const BAR_HEIGHT = 60;

const OUTLINES = {
  storefront: 'storefront-outline',
  'add-circle': 'add-circle-outline',
  receipt: 'receipt-outline',
  gift: 'gift-outline',
  person: 'person-outline',
} as const;

function tab(title: string, icon: keyof typeof OUTLINES, waiting = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: waiting > 0 ? `${title}, ${waiting} waiting` : title,
    tabBarBadge: waiting > 0 ? waiting : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : OUTLINES[icon]} size={24} color={focused ? 'ink' : 'secondary'} />
    ),
  };
}

export function TabsLayout(): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const waiting = useWaitingOrders().count + useUnreadMessages().total;
  return (
    <Tabs
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.ink,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      <Tabs.Screen name="index" options={tab('Feed', 'storefront')} />
      <Tabs.Screen name="sell" options={tab('Sell', 'add-circle')} />
      <Tabs.Screen name="orders" options={tab('Orders', 'receipt', waiting)} />
      <Tabs.Screen name="rewards" options={tab('Rewards', 'gift')} />
      <Tabs.Screen name="profile" options={tab('Profile', 'person')} />
    </Tabs>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingTop: 3, borderTopColor: colors.border },
  // Large text may use the tab's padding.
  label: {
    maxWidth: '120%',
    marginHorizontal: -5,
    fontFamily: 'System',
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
  },
  badge: {
    end: -9,
    fontFamily: 'System',
    backgroundColor: colors.danger,
    color: colors.onInk,
    fontSize: 11,
    fontWeight: '700',
  },
}));
