import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Toast from "react-native-toast-message";
import { sizes, space } from "@/design/tokens";
import { useClearance } from "@/hooks/use-clearance";
import { hideToast, showLatestToast } from "@/services/toasts";
import { Banner } from "./banner";

function Notice({ tone, title, text, retry }) {
  const { t } = useTranslation();

  function tryAgain() {
    hideToast();
    retry();
  }

  return (
    <Banner
      tone={tone}
      icon={tone === "danger" ? CircleAlert : CircleCheck}
      title={title}
      text={text}
      action={retry && { label: t("retry"), onPress: tryAgain }}
      style={styles.toast}
    />
  );
}

const config = { notice: ({ isVisible, props }) => isVisible && <Notice {...props} /> };

/** Toasts show under the header, where they never cover Back or SOS. A modal needs a host of its own. */
export function ToastHost() {
  const { top } = useClearance();
  useEffect(() => showLatestToast, []);
  return <Toast config={config} type="notice" topOffset={top + sizes.target + space.xs} />;
}

const styles = StyleSheet.create({ toast: { alignSelf: "stretch", marginHorizontal: space.gutter } });
