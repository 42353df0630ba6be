import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ListRow } from '../../../ui/ListRow';

export function TripCheckRow(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Route}
      title="Trip check"
      detail="Service, supplies and power for your next trip"
      onPress={() => navigation.navigate('TripCheck')}
    />
  );
}
