import { type ComponentProps, type ReactNode, useState } from 'react';

import SafetySteps from '@/components/safety/safety-steps';

/**
 * The menu of Report, Block and Unmatch, with the steps that follow from each. It keeps the `target` and `subject`
 * that it opened with, so a report can be finished after the chat, Hello or game behind it has ended.
 */
export default function SafetySheet(props: ComponentProps<typeof SafetySteps>): ReactNode {
  const { isVisible, target, subject } = props;
  const [wasVisible, setWasVisible] = useState(false);
  const [snapshot, setSnapshot] = useState({ openCount: 0, target, subject });

  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) setSnapshot({ openCount: snapshot.openCount + 1, target, subject });
  }

  if (snapshot.openCount === 0) return null;
  return <SafetySteps key={snapshot.openCount} {...props} target={snapshot.target} subject={snapshot.subject} />;
}
