import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View
} from "react-native";
import { colors, radii, space } from "@/design/tokens";
import { NavigationHeightContext, useClearance } from "@/hooks/use-clearance";
import { useReducedMotion } from "@/hooks/use-reduced-motion";
import { Card } from "./card";
import { IconButton } from "./icon-button";
import { Row } from "./row";
import { Text } from "./text";
import { ToastHost } from "./toast-host";

function Panel({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const clearance = useClearance();
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : 120));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 180,
      useNativeDriver: Platform.OS !== "web"
    }).start();
  }, [translateY]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: clearance.top }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.shrink, { transform: [{ translateY }] }]}>
        <Card style={[styles.sheet, { paddingBottom: clearance.bottom }]}>
          <Row spread style={styles.inset}>
            <Text role="heading" variant="heading" style={styles.shrink}>
              {title}
            </Text>
            <IconButton icon={X} label={t("close")} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            tabIndex={0}
            contentContainerStyle={[styles.inset, styles.content]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.inset, styles.footer]}>{footer}</View>}
        </Card>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Slides up over the screen. Its content exists only while it is open. */
export function Sheet({ open = true, ...props }) {
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={() => props.onClose()}
    >
      <NavigationHeightContext value={0}>
        <Panel {...props} />
      </NavigationHeightContext>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  shrink: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: 0,
    borderBottomWidth: 0,
    borderRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0
  },
  inset: { paddingHorizontal: space.gutter },
  content: { gap: space.sm, paddingBottom: space.xxs },
  footer: { gap: space.xs }
});
