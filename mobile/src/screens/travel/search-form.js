import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, goBack, Screen } from "@/components";
import { useOnline } from "@/hooks/use-online";
import { IconLine } from "./lines";
import { modeIcons, searchPath } from "./modes";
import { checkSearch, travel } from "./travel-queries";

/** The frame of a mode's search. Its child is `(errors) => fields`. */
export function SearchForm({ search, children }) {
  const { mode } = search;
  const { t } = useTranslation("travel");
  const online = useOnline();
  const offered = useQuery({ queryKey: ["travelModes"], queryFn: travel.modes }).data?.modes;
  const [tried, setTried] = useState(false);
  const problems = checkSearch(search).error?.issues ?? [];

  if (offered && !offered.includes(mode)) {
    return (
      <Screen back title={t(`modes.${mode}.title`)}>
        <EmptyState
          icon={modeIcons[mode]}
          title={t(`modes.${mode}.unavailable`)}
          text={t("search.unavailable")}
          action={{ variant: "secondary", label: t("search.goBack"), onPress: goBack }}
        />
      </Screen>
    );
  }

  const submit = () => (problems.length ? setTried(true) : router.push(`${searchPath(mode)}/results`));

  return (
    <Screen
      back
      title={t(`modes.${mode}.title`)}
      footer={<Button label={t(`modes.${mode}.search`)} disabled={!online} onPress={submit} />}
    >
      {children(Object.fromEntries(tried ? problems.map(({ path, message }) => [path[0], message]) : []))}
      <IconLine icon={ShieldCheck} tone="success" text={t("search.promise")} />
    </Screen>
  );
}
