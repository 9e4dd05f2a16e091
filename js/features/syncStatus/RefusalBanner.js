import {Banner} from '../../components/status/Banner';

export function RefusalBanner({syncError}) {
  return <Banner tone="error" message={`Couldn’t sync. ${syncError.message}`} />;
}
