import {Button} from '../../../components/Button';
import {useOpenScreen} from '../../../components/useOpenScreen';

export function ReportsButton() {
  const openScreen = useOpenScreen();
  return <Button label="Reports" icon="file-chart-outline" variant="text" onPress={() => openScreen('Reports')} />;
}
