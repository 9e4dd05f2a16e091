import {memo} from 'react';
import {LegendItem} from '../../components/charts/LegendItem';
import {Text} from '../../components/content/Text';
import {Card} from '../../components/layout/Card';
import {Row, Stack} from '../../components/layout/Layout';
import {formatNumber} from '../../domain/text/formatting';
import {MonthlyChart} from './MonthlyChart';

export const MonthlyCard = memo(({figures: {monthlyAverages, months}, onOpenCases}) => {
  const averageText = formatNumber(monthlyAverages.total);
  return (
    <Card>
      <Row spread wrap>
        <Text variant="caption" color="textMuted">
          <Text variant="title">{averageText} </Text>
          {averageText === '1' ? 'case' : 'cases'} a month
        </Text>
        <Stack gap="none">
          <LegendItem color="chartSecondary" label={`${formatNumber(monthlyAverages.assisting)} assisting`} />
          <LegendItem color="chartPrimary" label={`${formatNumber(monthlyAverages.primary)} primary`} />
        </Stack>
      </Row>
      <MonthlyChart months={months} onOpenCases={onOpenCases} />
    </Card>
  );
});
