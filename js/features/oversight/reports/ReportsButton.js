import {Button} from '../../../components/controls/Button';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';

export function ReportsButton() {
  const openScreen = useOpenScreen();
  return <Button label="Reports" icon="file-chart-outline" variant="text" onPress={() => openScreen('Reports')} />;
}
