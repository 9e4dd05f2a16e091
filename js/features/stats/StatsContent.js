import {useState} from 'react';
import {Columns, Stack} from '../../components/layout/Layout';
import {CountTable} from '../../components/tables/CountTable';
import {formatNumber} from '../../domain/text/formatting';
import {useIsWideLayout} from '../../theme/theme';
import {MonthlyCard} from './MonthlyCard';
import {RequirementsCard} from './RequirementsCard';

function buildSplitRow(label, {total, caseCount, activityCount}) {
  return {key: label, label: `${label} · ${formatNumber(total)}`, counts: [activityCount, caseCount]};
}

/**
 * One fellow's statistics, for the fellow and for staff. `figures` is the result of computeFigures, and
 * `fellowship` has `end` and `requirementsConfirmed`. Without `onOpenRequirement`, the bars are not buttons.
 */
export function StatsContent({figures, fellowship, onOpenRequirement}) {
  const isWide = useIsWideLayout();
  // The card remounts in another column when a tablet rotates, so its state is here.
  const [chosenBody, setChosenBody] = useState(null);
  const requirementsCard = (
    <RequirementsCard
      requirements={figures.requirements}
      fellowship={fellowship}
      chosenBody={chosenBody}
      onChooseBody={setChosenBody}
      onOpenRequirement={onOpenRequirement}
    />
  );
  const attendingRows = figures.attendings.map(({key, name, primary, assisting}) => ({
    key,
    label: name,
    counts: [primary, assisting],
  }));
  return (
    <Columns>
      <Stack gap={isWide ? 'lg' : 'md'}>
        <MonthlyCard figures={figures} />
        {!isWide && requirementsCard}
        {attendingRows.length > 0 && (
          <CountTable title="By attending" columnLabels={['Primary', 'Assisting']} rows={attendingRows} />
        )}
      </Stack>
      <Stack gap="lg">
        {isWide && requirementsCard}
        <CountTable
          title="Injections and lasers"
          columnLabels={['Activities', 'Cases']}
          rows={[buildSplitRow('Injections', figures.injections), buildSplitRow('Lasers', figures.lasers)]}
        />
      </Stack>
    </Columns>
  );
}
