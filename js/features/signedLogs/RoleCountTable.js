import {Stack} from '../../components/layout/Layout';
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

/** It takes keyboard focus, because its screen may have no control from which the keyboard can scroll. */
export function SignedTotals({totals}) {
  return (
    <Stack tabIndex={0}>
      <RoleCountTable title="Signed totals" rows={totals} />
    </Stack>
  );
}
