import type {Group} from '@/domain/records/schemas';

export const GROUP_ICON = 'folder-outline';

export const groupLook = ({name, color}: Group) =>
  ({label: name, icon: GROUP_ICON, color}) as const;
