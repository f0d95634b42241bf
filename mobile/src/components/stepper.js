import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "@/design/tokens";
import { IconButton } from "./icon-button";
import { ListRow } from "./list-row";
import { Row } from "./row";
import { Text } from "./text";

export function Stepper({ label, hint, icon, value, min = 1, max, format = String, onChange }) {
  const { t } = useTranslation("app");
  return (
    <ListRow
      icon={icon}
      title={label}
      subtitle={hint}
      lines={0}
      right={
        <Row gap={space.xxs}>
          <IconButton
            icon={Minus}
            label={t("fewer", { label })}
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="heading" aria-live="polite" centred tabular style={styles.value}>
            {format(value)}
          </Text>
          <IconButton
            icon={Plus}
            label={t("more", { label })}
            disabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { minWidth: space.xxl } });
