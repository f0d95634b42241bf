import { CloudOff } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button.jsx";
import { EmptyState } from "./EmptyState.jsx";
import { Loading } from "./Loading.jsx";

/** Renders `children(data)`, and until there is data, a spinner or the failure with Retry. */
export function QueryState({ query, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t("ui:notLoaded")}
      action={
        <Button variant="secondary" onClick={() => query.refetch()}>
          {t("retry")}
        </Button>
      }
    >
      {query.error.message}
    </EmptyState>
  );
}

/** The button under a list that comes from `useInfiniteQuery`. */
export function ShowMore({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button variant="secondary" busy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
      {t("ui:showMore")}
    </Button>
  );
}
