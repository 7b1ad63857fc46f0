import {router} from 'expo-router';

import Button from '@/components/common/Button';

export default function ExportResultsButton() {
  return (
    <Button
      look="link"
      label="Export"
      className="mr-4"
      onPress={() =>
        router.navigate({pathname: '/settings/export', params: {of: 'search'}})
      }
    />
  );
}
