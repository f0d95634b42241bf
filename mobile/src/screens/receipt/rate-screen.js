import { firstName } from "@payana/common/names.js";
import { ratingInput } from "@payana/common/inputs.js";
import { router } from "expo-router";
import Star from "lucide-react-native/icons/star";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Avatar,
  Button,
  FieldError,
  FormInput,
  goBack,
  Icon,
  Row,
  Screen,
  Tappable,
  Text
} from "@/components";
import { colors, space } from "@/design/tokens";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { useRideAction } from "@/hooks/use-ride";
import { RideFromRoute } from "@/screens/trip/ride-from-route";
import { showNotice } from "@/services/toasts";

function Stars({ form }) {
  const { t } = useTranslation("trip");
  const { field, fieldState } = useController({ control: form.control, name: "stars" });

  return (
    <>
      <Row gap={space.xs} role="radiogroup" aria-label={t("rate.title")}>
        {[1, 2, 3, 4, 5].map((count) => (
          <Tappable
            key={count}
            role="radio"
            aria-checked={count === field.value}
            label={t("rate.stars", { count })}
            onPress={() => field.onChange(count)}
          >
            <Icon
              icon={Star}
              size={44}
              strokeWidth={1.25}
              tone={count <= field.value ? "warning" : "muted"}
              fill={count <= field.value ? colors.warning : "none"}
            />
          </Tappable>
        ))}
      </Row>
      <Text tone="soft">{t(`rate.words.${field.value}`)}</Text>
      <FieldError error={fieldState.error?.message} />
    </>
  );
}

function RatingForm({ ride }) {
  const { t } = useTranslation("trip");
  const { driver, rating, paidAt } = ride;
  const form = useCheckedForm(ratingInput, { stars: rating?.stars ?? 0, comment: rating?.comment ?? "" });
  const send = useRideAction("rate", ride, {
    onSuccess() {
      showNotice(t("rate.thanks"));
      if (paidAt && !rating) router.dismissTo("/");
      else goBack();
    }
  });

  return (
    <Screen
      back
      title={t("rate.title")}
      footer={<Button label={t("rate.send")} busy={send.isPending} onPress={form.handleSubmit(send.start)} />}
    >
      <View style={styles.question}>
        <Avatar name={driver.name} photoUrl={driver.photoUrl} size={88} />
        <Text variant="heading" centred>
          {t("rate.question", { name: firstName(driver.name) })}
        </Text>
        <Stars form={form} />
      </View>
      <FormInput form={form} name="comment" label={t("rate.comment")} multiline />
    </Screen>
  );
}

export const RateScreen = () => <RideFromRoute screen={RatingForm} />;

const styles = StyleSheet.create({ question: { alignItems: "center", gap: space.sm, paddingTop: space.xs } });
