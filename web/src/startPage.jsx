import "./styles/base.css";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { ErrorBoundary } from "./components/layout/ErrorBoundary.jsx";
import { startText } from "./services/i18n.js";

export async function startPage(page, catalogues) {
  await startText(catalogues);
  createRoot(document.getElementById("root")).render(
    <StrictMode>
      <ErrorBoundary>{page}</ErrorBoundary>
    </StrictMode>
  );
}
