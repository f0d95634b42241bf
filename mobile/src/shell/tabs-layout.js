import { Tabs } from "expo-router/js-tabs";
import Gift from "lucide-react-native/icons/gift";
import House from "lucide-react-native/icons/house";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Ticket from "lucide-react-native/icons/ticket";
import User from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Card, Icon, Tappable, Text } from "@/components";
import { colors, radii, sizes, space, tint } from "@/design/tokens";
import { NavigationHeightContext } from "@/hooks/use-clearance";

const icons = { index: House, bookings: Ticket, refer: Gift, support: LifeBuoy, profile: User };

function FloatingNavigation({ state, navigation, bottom }) {
  const { t } = useTranslation("app");

  function open({ key, name }) {
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Card floating role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => {
        const selected = index === state.index;
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={() => open(route)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Icon icon={icons[route.name]} tone={selected ? "text" : "muted"} />
            <Text
              variant="tiny"
              tone={selected ? "text" : "muted"}
              bold={selected}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${route.name}`)}
            </Text>
          </Tappable>
        );
      })}
    </Card>
  );
}

export function TabsLayout() {
  const bottom = Math.max(useSafeAreaInsets().bottom, space.sm);

  return (
    <NavigationHeightContext value={bottom + sizes.navigation}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingNavigation {...props} bottom={bottom} />}
      >
        {Object.keys(icons).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </NavigationHeightContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: space.gutter,
    right: space.gutter,
    height: sizes.navigation,
    flexDirection: "row",
    gap: 0,
    padding: 6,
    borderRadius: radii.sheet
  },
  tab: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 2, borderRadius: radii.card },
  selected: { backgroundColor: tint(colors.cyan, 0.18) }
});
