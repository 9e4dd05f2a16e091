import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Text} from '../../../components/content/Text';
import {Row, Stack} from '../../../components/layout/Layout';

/** A labelled figure above a bar that is filled to `fraction`. */
export function BarRow({label, value, detail, fraction}) {
  return (
    <Stack gap="sm">
      <Row wrap spread gap="xs">
        <Text>{label}</Text>
        <Text variant="caption" color="textMuted">
          <Text weight="semibold">{value}</Text> · {detail}
        </Text>
      </Row>
      <ProgressBar fraction={fraction} />
    </Stack>
  );
}
