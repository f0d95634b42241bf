import "./styles/base.css";
import { SECOND } from "@payana/common/durations.js";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { ErrorBoundary } from "./components/layout/ErrorBoundary.jsx";
import { startText } from "./services/i18n.js";

const draw = (page) =>
  createRoot(document.getElementById("root")).render(
    <StrictMode>
      <ErrorBoundary>{page}</ErrorBoundary>
    </StrictMode>
  );

// A page whose text did not arrive has no words even for an error.
const reloadSoon = () => setTimeout(() => location.reload(), 3 * SECOND);

export const startPage = (page, catalogues) => startText(catalogues).then(() => draw(page), reloadSoon);
