import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../components/ui';
import { ResumeSessionBar } from '../screens/session/ResumeSessionBar';
import { colors, radii, spacing } from '../theme';
import type { TabRoutes } from './types';

const TAB_ICONS = {
  Home: 'home',
  Clients: 'people',
  Schedule: 'calendar',
  Library: 'albums',
  MyLog: 'barbell',
  Today: 'flame',
  Plans: 'clipboard',
  Progress: 'stats-chart',
  Profile: 'person',
} as const satisfies Record<keyof TabRoutes, string>;

export function AppTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  return (
    <View>
      <ResumeSessionBar />
      <View
        role="tablist"
        style={[
          styles.bar,
          { paddingBottom: Math.max(insets.bottom, spacing.xs) },
        ]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const tone = isSelected ? 'accent' : 'muted';

          function selectTab() {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(name);
            }
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon
                name={
                  isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`
                }
                size={24}
                tone={tone}
              />
              <AppText
                variant="caption"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.card,
  },
});
