import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';

interface DisclosureProps {
  /** Shows `children` without a tap, for optional fields that already hold a value. */
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

/** The "More" button of a form. It stays expanded, so that no error can be hidden. */
export function Disclosure({ isInitiallyExpanded = false, children }: DisclosureProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return isExpanded ? (
    children
  ) : (
    <Button label="More" variant="text" icon={ChevronDown} onPress={() => setIsExpanded(true)} />
  );
}
