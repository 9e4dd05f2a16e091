import {RowGroup} from '../../components/Card';
import {Field} from '../../components/Field';
import {Icon} from '../../components/Icon';
import {OptionRow} from '../../components/OptionSheet';
import {formatDate} from '../../domain/formatting';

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
