import {useSelector} from 'react-redux';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {RowGroup} from '../../components/layout/Card';
import {Columns, Stack} from '../../components/layout/Layout';
import {Section} from '../../components/layout/Section';
import {selectFellowship} from '../../sync/accountSelectors';
import {selectFigures} from '../../sync/figureSelectors';
import {selectCases} from '../../sync/recordSelectors';
import {useIsWideLayout} from '../../theme/theme';
import {EmptyLog} from '../cases/EmptyLog';
import {LatestFeedbackCard} from '../feedback/fellow/LatestFeedbackCard';
import {RecentCases} from '../recents/RecentCases';
import {MonthlyCard} from '../stats/MonthlyCard';
import {FigureTiles} from './FigureTiles';

export function DashboardContent() {
  const openScreen = useOpenScreen();
  const isWide = useIsWideLayout();
  const figures = useSelector(selectFigures);
  const fellowship = useSelector(selectFellowship);
  const recentCases = useSelector(selectCases).slice(0, isWide ? 6 : 2);
  const tiles = <FigureTiles figures={figures} fellowship={fellowship} onPress={() => openScreen('Stats')} />;

  if (figures.cases.total === 0) {
    return (
      <Columns>
        <RowGroup>
          <EmptyLog isCompact />
        </RowGroup>
        {tiles}
      </Columns>
    );
  }
  return (
    <Columns>
      <Stack>
        {tiles}
        {isWide && <MonthlyCard figures={figures} />}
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
