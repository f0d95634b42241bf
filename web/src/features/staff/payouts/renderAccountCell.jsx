import { CellText } from "../components/Table.jsx";

export const maskAccountNumber = (lastDigits) => `•••• ${lastDigits}`;

export const renderAccountCell = ({ lastDigits, bankCode }) =>
  lastDigits && <CellText note={bankCode}>{maskAccountNumber(lastDigits)}</CellText>;
