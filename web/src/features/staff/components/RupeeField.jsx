import { Field } from "../../../components/ui/Field.jsx";
import styles from "./components.module.css";

export const RupeeField = (props) => (
  <Field inputMode="decimal" autoComplete="off" before={<span className={styles.unit}>₹</span>} {...props} />
);
