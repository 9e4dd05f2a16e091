import {memo} from 'react';
import {GroupThumbnail} from '../../components/cases/GroupThumbnail';
import {OptionRow} from '../../components/sheets/OptionSheet';
import {GROUP_LABELS} from '../../domain/operations/groups';
import {STEP_LABELS} from '../../domain/operations/steps';
import {joinDetails} from '../../domain/text/formatting';
import {useIsNarrowLayout} from '../../theme/layout';
import {ProcedureButtons} from './ProcedureButtons';

function describeProcedure({custom, group, cptCode, diagnoses}) {
  return custom ? joinDetails('Custom', GROUP_LABELS[group]) : joinDetails(cptCode, diagnoses.join(', '));
}

/** A narrow row has no room for both a thumbnail and the two buttons of a custom procedure. */
function CustomThumbnail({group}) {
  return !useIsNarrowLayout() && <GroupThumbnail group={group} />;
}

/** A procedure in the picker, with the `stepKeys` that the search adds. `onSelect` receives that operation. */
export const ProcedureRow = memo(({procedure, stepKeys, isSelected, onSelect, onEdit}) => (
  <OptionRow
    leading={
      procedure.custom ? <CustomThumbnail group={procedure.group} /> : <GroupThumbnail group={procedure.group} />
    }
    title={procedure.name}
    subtitle={joinDetails(...stepKeys.map((key) => STEP_LABELS[key])) || describeProcedure(procedure)}
    subtitleLineCount={stepKeys.length > 0 ? undefined : 1}
    isSelected={isSelected}
    action={<ProcedureButtons procedure={procedure} onEdit={onEdit} />}
    onPress={() => onSelect({procedureId: procedure.id, stepKeys})}
  />
));
