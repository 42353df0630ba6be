import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Navigation from 'lucide-react-native/icons/navigation';
import Star from 'lucide-react-native/icons/star';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { selectLastFix } from '../../../store/position';
import { ChipRow, OptionChip } from '../../../ui/Chip';
import { FULL_WIDTH_STYLE } from '../../../ui/List';
import { AMENITIES, AMENITY_LABELS, type Amenity } from '../campsite';
import type { CampsiteSortOrder } from '../campsiteOrder';
import { amenityToggled, selectCampsiteFilters, selectSortOrder, sortOrderChanged } from '../campsitesSlice';
import { useLocationRequest } from '../useLocationRequest';
import { AMENITY_ICONS } from './amenityIcons';
import { LocationRequestStatus } from './LocationRequestStatus';

const SORT_OPTIONS: { value: CampsiteSortOrder; label: string; icon: LucideIcon }[] = [
  { value: 'date', label: 'Recent', icon: Calendar },
  { value: 'distance', label: 'Nearest', icon: Navigation },
  { value: 'rating', label: 'Top rated', icon: Star },
];

/** Mounted by a tap on "Nearest" when the position cannot be refreshed without a prompt or is unknown. */
function SortLocationRequest(): ReactNode {
  const { result, retryRequest } = useLocationRequest();
  if (result?.fix) return null;
  return <LocationRequestStatus errorCode={result?.errorCode} onRetry={retryRequest} />;
}

export function CampsiteListControls(): ReactNode {
  const dispatch = useAppDispatch();
  const { location } = useDependencies();
  const sortOrder = useAppSelector(selectSortOrder);
  const amenities = useAppSelector((state) => selectCampsiteFilters(state).amenities);
  const hasFix = useAppSelector((state) => selectLastFix(state) !== undefined);
  const [isLocationNeeded, setIsLocationNeeded] = useState(false);

  const changeSortOrder = useCallback(
    async (value: CampsiteSortOrder) => {
      dispatch(sortOrderChanged(value));
      setIsLocationNeeded(value === 'distance' && !(hasFix && (await location.hasPermission())));
    },
    [dispatch, hasFix, location],
  );
  const toggleAmenity = useCallback((amenity: Amenity) => dispatch(amenityToggled(amenity)), [dispatch]);

  return (
    <>
      <View style={FULL_WIDTH_STYLE}>
        <View role="radiogroup" aria-label="Sort by">
          <ChipRow>
            {SORT_OPTIONS.map(({ value, label, icon }) => (
              <OptionChip
                key={value}
                role="radio"
                label={label}
                icon={icon}
                isSelected={value === sortOrder}
                value={value}
                onSelect={changeSortOrder}
              />
            ))}
          </ChipRow>
        </View>
        <ChipRow>
          {AMENITIES.map((amenity) => (
            <OptionChip
              key={amenity}
              role="checkbox"
              label={AMENITY_LABELS[amenity]}
              icon={AMENITY_ICONS[amenity]}
              isSelected={amenities.includes(amenity)}
              value={amenity}
              onSelect={toggleAmenity}
            />
          ))}
        </ChipRow>
      </View>
      {isLocationNeeded && sortOrder === 'distance' && <SortLocationRequest />}
    </>
  );
}
