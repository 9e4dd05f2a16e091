import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {GroupThumbnail} from '../../../components/cases/GroupThumbnail';
import {Icon} from '../../../components/content/Icon';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {Pill} from '../../../components/controls/Pill';
import {Field} from '../../../components/forms/Field';
import {RowGroup} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Layout';
import {ListRow} from '../../../components/lists/ListRow';
import {toggleItem} from '../../../domain/collections';
import {GROUP_LABELS} from '../../../domain/operations/groups';
import {listImpliedStepKeys} from '../../../domain/operations/impliedSteps';
import {STEP_LABELS} from '../../../domain/operations/steps';
import {listNamedOptions, listOptions} from '../../../domain/text/labels';
import {selectCatalog} from '../../../sync/accountSelectors';
import {SPACING} from '../../../theme/tokens';

const STEP_OPTIONS = listOptions(STEP_LABELS);
const PROCEDURE_RULES = {
  validate: (procedureIds, {stepKeys}) => procedureIds.length + stepKeys.length > 0 || 'Choose a procedure or a step.',
};
const STEP_RULES = {deps: 'procedureIds'};

/** A row that names the chosen ones of `options`, and expands to all of them. */
function OptionGroup({title, leading, options, values, onToggle}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isChosen = ({value}) => values.includes(value);
  return (
    <View>
      <ListRow
        label={title}
        aria-expanded={isExpanded}
        leading={leading}
        title={title}
        subtitle={options
          .filter(isChosen)
          .map(({label}) => label)
          .join(', ')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Row wrap style={styles.options}>
          {options.map((option) => (
            <Pill
              key={option.value}
              role="checkbox"
              label={option.label}
              isSelected={isChosen(option)}
              onPress={() => onToggle(option.value)}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

/** The `procedureIds` and `stepKeys` fields of a program's own requirement. */
export function CreditFields({control}) {
  const {procedures} = useSelector(selectCatalog);
  const {field: procedureField, fieldState} = useController({control, name: 'procedureIds', rules: PROCEDURE_RULES});
  const {field: stepField} = useController({control, name: 'stepKeys', rules: STEP_RULES});
  const listGroupOptions = (group) => listNamedOptions(procedures.filter((procedure) => procedure.group === group));

  /** A case of "PPV + ILM peel" does not list the step that its name includes, so such procedures are chosen too. */
  function toggleStep(stepKey) {
    if (!stepField.value.includes(stepKey)) {
      const impliedIds = procedures
        .filter((procedure) => listImpliedStepKeys(procedure).includes(stepKey))
        .map(({id}) => id);
      procedureField.onChange([...new Set([...procedureField.value, ...impliedIds])]);
    }
    stepField.onChange(toggleItem(stepField.value, stepKey));
  }

  return (
    <Field
      label="Procedures and steps that count"
      hint="A case counts once if it has any of them. Choosing a step also chooses the procedures that always include it."
      error={fieldState.error?.message}>
      <RowGroup>
        {Object.entries(GROUP_LABELS).map(([group, title]) => (
          <OptionGroup
            key={group}
            title={title}
            leading={<GroupThumbnail group={group} size={32} />}
            options={listGroupOptions(group)}
            values={procedureField.value}
            onToggle={(id) => procedureField.onChange(toggleItem(procedureField.value, id))}
          />
        ))}
        <OptionGroup
          title="Steps"
          leading={<Thumbnail icon="plus" style={styles.stepsThumbnail} />}
          options={STEP_OPTIONS}
          values={stepField.value}
          onToggle={toggleStep}
        />
      </RowGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  stepsThumbnail: {width: 32, height: 32},
});
