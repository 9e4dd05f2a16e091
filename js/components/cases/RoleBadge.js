import {CASE_ROLE_LABELS} from '../../domain/text/labels';
import {Badge} from '../status/Badge';

export function RoleBadge({role}) {
  return <Badge tone={role === 'primary' ? 'brand' : 'neutral'} label={CASE_ROLE_LABELS[role]} />;
}
