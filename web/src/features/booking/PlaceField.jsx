import { limits } from "@payana/common/limits.js";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { bringIntoView } from "../../components/bringIntoView.js";
import { PlaceMark } from "../../components/ride/Places.jsx";
import { Field } from "../../components/ui/Field.jsx";
import { useDebounced } from "../../hooks/useDebounced.js";
import { places } from "../../services/rider.js";
import styles from "./PlaceField.module.css";

const SHORTEST_SEARCH = 2;
const arrowSteps = { ArrowDown: 1, ArrowUp: -1 };

function usePlaceSearch(text, near) {
  const words = useDebounced(text, 150);
  const { data, error, isPlaceholderData, isPending } = useQuery({
    queryKey: ["places", words, near?.lat, near?.lng],
    queryFn: () => places.search(words, near),
    enabled: words.length >= SHORTEST_SEARCH,
    placeholderData: keepPreviousData
  });
  return {
    found: words.length >= SHORTEST_SEARCH ? (data?.places ?? []) : [],
    error,
    settled: words === text && !isPlaceholderData && !isPending
  };
}

/** A place search. Typing lets go of the chosen `place`, so the text never names one and books another. */
export function PlaceField({ kind, place, near, onChange, ...field }) {
  const { t } = useTranslation("site");
  const listId = useId();
  const [typed, setTyped] = useState("");
  const [active, setActive] = useState(0);
  // "choosing" is an Enter that waits for the results of what was typed.
  const [mode, setMode] = useState("closed");
  const { found, error, settled } = usePlaceSearch(typed.trim(), near);
  const open = mode !== "closed" && !place && typed.trim().length >= SHORTEST_SEARCH;
  const listed = open && found.length > 0;

  function choose(choice) {
    setTyped("");
    setMode("closed");
    onChange(choice);
  }

  useEffect(() => {
    if (mode === "choosing" && settled && found[active]) choose(found[active]);
  });

  function tap(choice) {
    choose(choice);
    // On a phone this puts the keyboard away, which would cover the fares.
    document.activeElement.blur();
  }

  function type({ target }) {
    setTyped(target.value);
    setActive(0);
    setMode("open");
    if (place) onChange(null);
  }

  function press(event) {
    if (event.nativeEvent.isComposing) return;
    if (event.key === "Escape") setMode("closed");
    if (event.key === "Enter" && open) setMode("choosing");
    if (!arrowSteps[event.key]) return;
    event.preventDefault();
    setMode("open");
    if (listed) setActive((active + arrowSteps[event.key] + found.length) % found.length);
  }

  const nothingFound = error?.message ?? t(settled ? "booking.noPlaces" : "booking.searching");

  return (
    <div className={styles.search}>
      <Field
        label={t(`booking.${kind}.label`)}
        placeholder={t(`booking.${kind}.placeholder`)}
        before={<PlaceMark kind={kind} number="+" />}
        role="combobox"
        aria-autocomplete="list"
        aria-expanded={listed}
        aria-controls={listed ? listId : undefined}
        aria-activedescendant={listed ? `${listId}-${active}` : undefined}
        autoComplete="off"
        spellCheck={false}
        maxLength={limits.name}
        value={place?.label ?? typed}
        onChange={type}
        onKeyDown={press}
        onFocus={({ target }) => (place ? target.select() : setMode("open"))}
        onBlur={() => setMode((current) => (current === "choosing" ? current : "closed"))}
        {...field}
      />
      {open && (
        <div ref={bringIntoView} className={styles.results} onMouseDown={(event) => event.preventDefault()}>
          {listed && (
            <ul
              id={listId}
              role="listbox"
              tabIndex={-1}
              aria-label={t("booking.places")}
              aria-busy={!settled}
            >
              {found.map((choice, index) => (
                <li
                  key={index}
                  id={`${listId}-${index}`}
                  ref={index === active ? bringIntoView : undefined}
                  role="option"
                  aria-selected={index === active}
                  onClick={() => tap(choice)}
                >
                  <strong>{choice.label}</strong>
                  <small className="soft">{choice.locality}</small>
                </li>
              ))}
            </ul>
          )}
          <small role="status">{listed ? t("booking.placeCredit") : nothingFound}</small>
        </div>
      )}
    </div>
  );
}
