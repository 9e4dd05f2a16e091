import {Thumbnail} from '../../components/content/Thumbnail';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';

const PRACTICES = [
  {
    icon: 'shield-check-outline',
    title: 'De-identified data only',
    subtitle: 'Never enter a patient’s name, date of birth or record number.',
  },
  {
    icon: 'notebook-outline',
    title: 'Who sees a case',
    subtitle: 'Its fellow, its attending, and the program’s directors and coordinators.',
  },
  {
    icon: 'lock-outline',
    title: 'Who sees complications and private notes',
    subtitle: 'Only the fellow who logged them.',
  },
  {
    icon: 'message-text-outline',
    title: 'Who sees feedback',
    subtitle: 'The fellow, the attending who was asked or gave it, and the program’s directors.',
  },
  {icon: 'eye-off-outline', title: 'No ads and no tracking', subtitle: 'Plana has no advertising or analytics code.'},
];

export function PrivacyPractices() {
  return (
    <RowGroup>
      {PRACTICES.map(({icon, title, subtitle}) => (
        <ListRow key={title} leading={<Thumbnail icon={icon} />} title={title} subtitle={subtitle} />
      ))}
    </RowGroup>
  );
}
