import {useState} from 'react';
import {Columns, DeferredContent, Stack} from '../../components/layout/Layout';
import {useIsWideLayout} from '../../theme/theme';
import {CaseMixCard} from './CaseMixCard';
import {AttendingsCard, InjectionsAndLasersCard, TotalsCard} from './CountCards';
import {MonthlyCard} from './MonthlyCard';
import {RequirementsCard} from './RequirementsCard';

/** Returns the requirement of `figures` whose curve is shown. A program tracks at least one. */
export const getChartedProgress = ({requirements}, requirementKey) =>
  requirements.find(({key}) => key === requirementKey) ?? requirements[0];

/**
 * One fellow's statistics, for the fellow and for staff. `figures` is the result of computeFigures with a history.
 * `onOpenCases` takes the params of a case filter, and `onOpenActivities` an activity type.
 */
export function StatsContent({
  figures,
  fellowship,
  curveCard,
  privateCard,
  onOpenRequirement,
  onOpenCases,
  onOpenActivities,
}) {
  const isWide = useIsWideLayout();
  // The card remounts in another column when a tablet rotates, so its state is here.
  const [chosenBody, setChosenBody] = useState(null);
  const hasCases = figures.cases.total > 0;
  const gap = isWide ? 'lg' : 'md';
  const caseMixCard = hasCases && <CaseMixCard groups={figures.groups} onOpenCases={onOpenCases} />;
  const requirementsCard = (
    <RequirementsCard
      requirements={figures.requirements}
      fellowship={fellowship}
      chosenBody={chosenBody}
      onChooseBody={setChosenBody}
      onOpenRequirement={onOpenRequirement}
    />
  );
  return (
    <Columns>
      <Stack gap={gap}>
        {curveCard}
        {!isWide && caseMixCard}
        <DeferredContent>
          <MonthlyCard figures={figures} onOpenCases={onOpenCases} />
          {!isWide && requirementsCard}
          {hasCases && <AttendingsCard attendings={figures.attendings} onOpenCases={onOpenCases} />}
          <InjectionsAndLasersCard figures={figures} onOpenCases={onOpenCases} onOpenActivities={onOpenActivities} />
          {hasCases && <TotalsCard figures={figures} onOpenCases={onOpenCases} />}
        </DeferredContent>
      </Stack>
      <Stack gap={gap}>
        {isWide && caseMixCard}
        {isWide && requirementsCard}
        <DeferredContent>{hasCases && privateCard}</DeferredContent>
      </Stack>
    </Columns>
  );
}
