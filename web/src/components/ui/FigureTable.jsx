import styles from "./FigureTable.module.css";

const Row = ({ name, note, figures }) => (
  <tr>
    <th scope="row">
      {name} {note && <small className="muted">{note}</small>}
    </th>
    {figures.map((figure, column) => (
      <td key={column} className="figure">
        {figure}
      </td>
    ))}
  </tr>
);

/** Named rows of amounts. Each row, and the `total`, is `{name, note?, figures}`. */
export const FigureTable = ({ columns, rows, total }) => (
  <table className={styles.table}>
    <thead>
      <tr>
        <td />
        {columns.map((column) => (
          <th key={column} scope="col">
            {column}
          </th>
        ))}
      </tr>
    </thead>
    <tbody>
      {rows.map((row) => (
        <Row key={row.name} {...row} />
      ))}
    </tbody>
    {total && (
      <tfoot>
        <Row {...total} />
      </tfoot>
    )}
  </table>
);
