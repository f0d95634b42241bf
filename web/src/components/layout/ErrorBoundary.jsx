import { Component } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button.jsx";
import { EmptyState } from "../ui/EmptyState.jsx";

function ReloadPrompt() {
  const { t } = useTranslation("ui");
  return (
    <EmptyState
      title={t("notLoaded")}
      action={<Button onClick={() => location.reload()}>{t("reload")}</Button>}
    >
      {t("reloadHint")}
    </EmptyState>
  );
}

/** Catches a part that fails to draw or to arrive, as after a release or on a weak signal. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    return this.state.failed ? (this.props.fallback ?? <ReloadPrompt />) : this.props.children;
  }
}
