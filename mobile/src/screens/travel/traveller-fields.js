import { genders } from "@payana/common/travel.js";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Field, FormInput, Row, Section, Segmented } from "@/components";
import { space } from "@/design/tokens";

function GenderField({ form, name }) {
  const { t } = useTranslation("travel");
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={t("checkout.gender")} error={fieldState.error?.message}>
      <Segmented
        label={t("checkout.gender")}
        options={genders.map((value) => ({ value, label: t(`genders.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function TravellerFields({ form, mode, index }) {
  const { t } = useTranslation("travel");
  const isPassenger = mode !== "hotel";
  const title = t(isPassenger ? "checkout.passenger" : "checkout.guest", { number: index + 1 });
  const path = `travellers.${index}`;

  return (
    <Section title={title}>
      <View role="group" aria-label={title} style={styles.fields}>
        <Row style={styles.row}>
          <FormInput
            form={form}
            name={`${path}.name`}
            kind="name"
            label={t("checkout.name")}
            style={styles.name}
          />
          {isPassenger && (
            <FormInput
              form={form}
              name={`${path}.age`}
              kind="digits"
              label={t("checkout.age")}
              style={styles.age}
            />
          )}
        </Row>
        {isPassenger && <GenderField form={form} name={`${path}.gender`} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  row: { alignItems: "flex-start" },
  name: { flex: 7 },
  age: { flex: 3 }
});
