import { useTranslation } from "react-i18next";
import { Segmented } from "../../../components/ui/Segmented.jsx";

export function StatusFilter(props) {
  const { t } = useTranslation("deskSupport");
  const options = ["open", "closed"].map((value) => ({ value, label: t(`status.${value}`) }));
  return <Segmented label={t("desk:column.status")} options={options} {...props} />;
}
