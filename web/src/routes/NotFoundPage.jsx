import { pages } from "@payana/common/pages.js";
import { Signpost } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";
import { PageTitle } from "../components/layout/Page.jsx";
import { Button } from "../components/ui/Button.jsx";
import { EmptyState } from "../components/ui/EmptyState.jsx";

export function NotFoundPage() {
  const { t } = useTranslation("site");
  return (
    <>
      <PageTitle>{t("notFound.title")}</PageTitle>
      <EmptyState
        as="h1"
        icon={Signpost}
        title={t("notFound.title")}
        action={
          <Button as={Link} href={pages.book}>
            {t("bookRide")}
          </Button>
        }
      >
        {t("notFound.hint")}
      </EmptyState>
    </>
  );
}
