import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Chip, Row, Section, Sheet } from "@/components";
import { space } from "@/design/tokens";
import { noFilters } from "./arrange-journeys";

export function FilterSheet({ choices, filters, matches, onChange, onClose }) {
  const { t } = useTranslation("travel");
  const wording = { stops: (count) => t("stops", { count }), dayParts: (part) => t(`dayParts.${part}`) };

  function chip(filter, value) {
    const chosen = filters[filter];
    const selected = chosen.includes(value);
    const toggled = selected ? chosen.filter((other) => other !== value) : [...chosen, value];
    return (
      <Chip
        key={value}
        role="checkbox"
        label={wording[filter]?.(value) ?? value}
        selected={selected}
        onPress={() => onChange({ ...filters, [filter]: toggled })}
      />
    );
  }

  function group([filter, offered]) {
    // A choice made for another day stays in view, so that it can be undone.
    const values = [...new Set([...offered, ...filters[filter]])];
    if (!values.length) return null;
    return (
      <Section key={filter} title={t(`filters.${filter}`)} style={styles.group}>
        <Row wrap gap={space.xxs}>
          {values.map((value) => chip(filter, value))}
        </Row>
      </Section>
    );
  }

  return (
    <Sheet
      title={t("filters.title")}
      onClose={onClose}
      footer={
        <Row>
          <Button variant="secondary" label={t("filters.clear")} onPress={() => onChange(noFilters)} />
          <Button label={t("filters.show", { count: matches })} onPress={onClose} style={styles.show} />
        </Row>
      }
    >
      {Object.entries(choices).map(group)}
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xxs }, show: { flex: 1 } });
