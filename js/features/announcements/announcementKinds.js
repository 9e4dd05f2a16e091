import {listOptions} from '../../domain/text/labels';

export const KIND_LABELS = {announcement: 'Announcements', whats_new: 'What’s New'};
export const KIND_ICONS = {announcement: 'bullhorn-outline', whats_new: 'creation-outline'};
export const KIND_OPTIONS = listOptions(KIND_LABELS);
