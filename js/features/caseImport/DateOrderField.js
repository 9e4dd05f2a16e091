import {Icon} from '../../components/content/Icon';
import {Field} from '../../components/forms/Field';
import {RowGroup} from '../../components/layout/Card';
import {OptionRow} from '../../components/sheets/OptionSheet';
import {formatDate} from '../../domain/text/formatting';

const DATE_ORDER_LABELS = {monthFirst: 'Month first', dayFirst: 'Day first'};

/** Asks for the day/month order by showing both meanings of `ambiguousCell`. */
export function DateOrderField({ambiguousCell, dateOrder, onChange}) {
  return (
    <Field label={`Which date is ${ambiguousCell.text}?`}>
      <RowGroup>
        {Object.entries(DATE_ORDER_LABELS).map(([order, label]) => (
          <OptionRow
            key={order}
            title={formatDate(ambiguousCell[order])}
            subtitle={label}
            isSelected={order === dateOrder}
            trailing={
              order === dateOrder ? <Icon name="check-circle" /> : <Icon name="circle-outline" color="textMuted" />
            }
            onPress={() => onChange(order)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
