import { ChevronRight, CircleCheck } from "lucide-react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/ui/EmptyState.jsx";
import { QueryState, ShowMore } from "../../../components/ui/QueryState.jsx";
import styles from "./Table.module.css";

/** Cell content with an optional secondary line, `note`. */
export const CellText = ({ note, children }) => (
  <span className={styles.cellText}>
    <span>{children}</span>
    {note && <small className="muted">{note}</small>}
  </span>
);

/**
 * `columns` maps a translation key under `desk:column` to a cell renderer; the first is the row header.
 * `emptyKey` is a translation group with `title` and `text`. Rows render as cards in a narrow container.
 */
export function Table({ columns, rows, emptyKey, emptyIcon = CircleCheck, onOpen, renderActions }) {
  const { t } = useTranslation("desk");
  const [headerColumn, ...dataColumns] = Object.keys(columns);
  const getHeading = (name) => t(`column.${name}`);

  if (!rows.length) {
    return (
      <div className={styles.frame}>
        <EmptyState icon={emptyIcon} title={t(`${emptyKey}.title`)}>
          {t(`${emptyKey}.text`)}
        </EmptyState>
      </div>
    );
  }
  return (
    <div className={styles.frame}>
      <table className={styles.table}>
        <thead>
          <tr>
            {[headerColumn, ...dataColumns].map((name) => (
              <th key={name} scope="col">
                {getHeading(name)}
              </th>
            ))}
            {(renderActions || onOpen) && <td />}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={row.id}>
              <th scope="row">
                {onOpen ? (
                  <button type="button" className={styles.rowButton} onClick={() => onOpen(row)}>
                    {columns[headerColumn](row)}
                  </button>
                ) : (
                  columns[headerColumn](row)
                )}
              </th>
              {dataColumns.map((name) => (
                <td key={name} data-heading={getHeading(name)}>
                  {columns[name](row)}
                </td>
              ))}
              {renderActions && <td className={styles.actions}>{renderActions(row)}</td>}
              {onOpen && (
                <td className={styles.chevron}>
                  <ChevronRight size={18} />
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** Renders `query`, an infinite query built by `createPagedQuery`. */
export const PagedTable = ({ query, ...tableProps }) => (
  <QueryState query={query}>
    {({ rows }) => (
      <>
        <Table rows={rows} {...tableProps} />
        <ShowMore query={query} />
      </>
    )}
  </QueryState>
);
