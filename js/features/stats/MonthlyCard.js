import {Card} from '../../components/Card';
import {Row, Stack} from '../../components/Layout';
import {LegendItem} from '../../components/LegendItem';
import {Text} from '../../components/Text';
import {formatNumber} from '../../domain/formatting';
import {MonthlyChart} from './MonthlyChart';

export function MonthlyCard({figures: {monthlyAverages, months}}) {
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
      <MonthlyChart months={months} />
    </Card>
  );
}
