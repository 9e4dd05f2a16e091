import {CountTable} from '../../components/tables/CountTable';

const COLUMN_LABELS = ['Primary', 'Assisting'];

/** `rows` are `{label, primary, assisting}`. They need a `key` if labels can repeat. */
export function RoleCountTable({title, rows}) {
  const countRows = rows.map(({label, key = label, primary, assisting}) => ({
    key,
    label,
    counts: [primary, assisting],
  }));
  return <CountTable title={title} columnLabels={COLUMN_LABELS} rows={countRows} />;
}
