import {router} from 'expo-router';

import IconButton from '@/components/common/IconButton';

export default function ExportResultsButton() {
  return (
    <IconButton
      icon="export-variant"
      label="Export these results"
      onPress={() =>
        router.navigate({pathname: '/settings/export', params: {of: 'search'}})
      }
    />
  );
}
