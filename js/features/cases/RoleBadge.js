import {Badge} from '../../components/Badge';
import {CASE_ROLE_LABELS} from '../../domain/labels';

export function RoleBadge({role}) {
  return <Badge tone={role === 'primary' ? 'brand' : 'neutral'} label={CASE_ROLE_LABELS[role]} />;
}
