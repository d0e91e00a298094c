import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';

import PillButton from '@/components/ui/pill-button';

const ENABLE_DELAY_MS = 800;

/** A consequential action that appears where another button just was. It ignores a tap meant for that button. */
export default function DelayedButton({ isDisabled, ...buttonProps }: ComponentProps<typeof PillButton>): ReactNode {
  const [isDelayOver, setIsDelayOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayOver(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return <PillButton {...buttonProps} isDisabled={isDisabled || !isDelayOver} />;
}
