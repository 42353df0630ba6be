import { useDependencies } from '../../store/useDependencies';
import { useToast } from '../../ui/overlays/ToastProvider';
import { formatCoordinates, type Coordinates } from './campsiteLocation';

export function useCopyCoordinates(): (coordinates: Coordinates) => void {
  const { system } = useDependencies();
  const showToast = useToast();
  return (coordinates) => {
    const text = formatCoordinates(coordinates);
    system.copyText(text);
    showToast({ message: `Copied ${text}` });
  };
}
