import { Notice } from '../base/Notice';

export function SuspensionNotice(): React.JSX.Element {
  return (
    <Notice
      tone="error"
      icon="ban-outline"
      text="Your company is suspended. Its jobs are hidden, and you cannot publish jobs or see applicants."
    />
  );
}
