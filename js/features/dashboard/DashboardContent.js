import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {RowGroup} from '../../components/layout/Card';
import {Columns, Stack} from '../../components/layout/Layout';
import {Section} from '../../components/layout/Section';
import {isEndingOrEnded} from '../../domain/documents/periods';
import {selectToday} from '../../state/deviceSlice';
import {selectFellowship} from '../../sync/accountSelectors';
import {selectEarlierProgramCaseCount, selectFigures} from '../../sync/figureSelectors';
import {useIsWideLayout} from '../../theme/theme';
import {EmptyLog} from '../cases/EmptyLog';
import {useOpenCases} from '../cases/useOpenCases';
import {LatestFeedbackCard} from '../feedback/fellow/LatestFeedbackCard';
import {RecentCases} from '../recents/RecentCases';
import {selectRecentCases} from '../recents/recentSelectors';
import {GraduationCard} from '../signedLogs/owner/GraduationCard';
import {FigureNotices} from '../stats/FigureNotices';
import {MonthlyCard} from '../stats/MonthlyCard';
import {FigureTiles} from './FigureTiles';

export function DashboardContent() {
  const openScreen = useOpenScreen();
  const openCases = useOpenCases();
  const isWide = useIsWideLayout();
  const figures = useSelector(selectFigures);
  const earlierProgramCaseCount = useSelector(selectEarlierProgramCaseCount);
  const fellowship = useSelector(selectFellowship);
  const recentCases = useSelector(selectRecentCases).slice(0, isWide ? 6 : 2);
  const isGraduating = isEndingOrEnded(fellowship, useSelector(selectToday));
  const openStats = useCallback((curve) => openScreen('Stats', {curve}), [openScreen]);
  const tiles = (
    <>
      <FigureTiles figures={figures} fellowship={fellowship} hasZeroStreaks={!isGraduating} onOpenStats={openStats} />
      {isGraduating && <GraduationCard />}
    </>
  );
  const notices = (
    <FigureNotices figures={figures} fellowship={fellowship} earlierProgramCaseCount={earlierProgramCaseCount} />
  );

  if (figures.cases.total + earlierProgramCaseCount === 0) {
    return (
      <Columns>
        <RowGroup>
          <EmptyLog isCompact />
        </RowGroup>
        <Stack>
          {notices}
          {tiles}
        </Stack>
      </Columns>
    );
  }
  return (
    <Columns>
      <Stack>
        {notices}
        {tiles}
        {isWide && <MonthlyCard figures={figures} onOpenCases={openCases} />}
      </Stack>
      <Stack gap="xs">
        <LatestFeedbackCard />
        <Section title="Recents" action={{label: 'See all', onPress: () => openScreen('Recents')}}>
          <RecentCases cases={recentCases} />
        </Section>
      </Stack>
    </Columns>
  );
}
