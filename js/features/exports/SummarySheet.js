import {useState} from 'react';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {RowGroup} from '../../components/layout/Card';
import {Sheet} from '../../components/sheets/Sheet';
import {EMPTY_CASE_FILTER} from '../../domain/cases/caseFilter';
import {describeSelection} from '../../domain/documents/selection';
import {STARTER_TARGETS_NOTICE} from '../../domain/progress/requirements';
import {useIsTextLarge} from '../../theme/layout';
import {EXPORT_FAILURE_MESSAGE} from './exportActions';
import {usePeriodChoice} from './usePeriodChoice';
import {waitForPaint} from './waitForPaint';

/**
 * @typedef {object} SummaryOptions
 * @property {import('../../api/types').Schemas['Fellowship']} fellowship
 * @property {{from: ?string, to: ?string}} range
 * @property {object} filter A case filter for `fellowship` and `range`.
 * @property {string} selectionLabel Describes the other criteria of `filter`. It is empty if there are none.
 * @property {boolean} isItemized
 * @property {boolean} hasProgress
 */

/**
 * The options of the summary PDF, for a fellow and for staff. `filter` and `menus` are those of the case log.
 * `renderPreview` and `onShare` receive SummaryOptions.
 */
export function SummarySheet({
  fellowships,
  today,
  filter = EMPTY_CASE_FILTER,
  menus = [],
  renderPreview,
  onShare,
  onDismiss,
}) {
  const {fellowship, range, isValid, periodFields} = usePeriodChoice(fellowships, today, filter);
  const isTextLarge = useIsTextLarge();
  const filterLabel = describeSelection(filter, menus);
  const [isFiltered, setIsFiltered] = useState(filterLabel !== '');
  const [isItemized, setIsItemized] = useState(false);
  const [progressChoices, setProgressChoices] = useState({});
  const {programId, requirementsConfirmed} = fellowship;
  const options = {
    fellowship,
    range,
    filter: {...(isFiltered ? filter : EMPTY_CASE_FILTER), ...range, programId},
    selectionLabel: isFiltered ? filterLabel : '',
    isItemized,
    hasProgress: progressChoices[programId] ?? (requirementsConfirmed && !isFiltered),
  };
  const [sharePdf, isSharing] = useAsyncAction(async () => {
    await waitForPaint();
    await onShare(options);
    onDismiss();
  }, EXPORT_FAILURE_MESSAGE);

  const preview = isValid && renderPreview?.(options);
  const footer = (
    <>
      {!isTextLarge && preview}
      <Button label="Create PDF" icon="export-variant" isDisabled={!isValid} isLoading={isSharing} onPress={sharePdf} />
    </>
  );
  return (
    <Sheet title="Share PDF" footer={footer} onDismiss={onDismiss}>
      {periodFields}
      {isTextLarge && preview}
      <RowGroup>
        {filterLabel !== '' && (
          <SwitchRow
            title="Use the current filter"
            subtitle={filterLabel}
            value={isFiltered}
            onChange={setIsFiltered}
          />
        )}
        <SwitchRow
          title="List every case"
          subtitle="Date, procedure, role, location and attending"
          value={isItemized}
          onChange={setIsItemized}
        />
        <SwitchRow
          title="Requirement progress"
          subtitle={requirementsConfirmed ? 'Counts against the program’s targets' : STARTER_TARGETS_NOTICE}
          value={options.hasProgress}
          onChange={(hasProgress) => setProgressChoices({...progressChoices, [programId]: hasProgress})}
        />
      </RowGroup>
      <Text variant="caption" color="textMuted">
        The PDF has no diagnoses, patient codes or private details.
      </Text>
    </Sheet>
  );
}
