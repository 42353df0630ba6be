import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { ListRow } from '../../../ui/ListRow';
import { useFormatter } from '../../../ui/useFormatter';
import {
  selectCurrentTrip,
  selectTripFindingCount,
  selectTripReport,
} from '../../tripCheck/tripCheckSelectors';
import { describeReport } from '../../tripCheck/tripText';

export function TripCheckRow(): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const hasFindings = useAppSelector((state) => selectTripFindingCount(state) > 0);
  const detail = useAppSelector((state) => {
    const trip = selectCurrentTrip(state);
    if (!trip) return 'Service, supplies and power for your next trip';
    const isUpcoming = trip.departureDate > selectCurrentDate(state);
    return (
      describeReport(selectTripReport(state), formatter) +
      (isUpcoming ? ` before ${formatter.formatDate(trip.departureDate)}` : '')
    );
  });
  return (
    <ListRow
      icon={Route}
      tone={hasFindings ? 'warning' : 'primary'}
      title="Trip check"
      detail={detail}
      onPress={() => navigation.navigate('TripCheck')}
    />
  );
}
