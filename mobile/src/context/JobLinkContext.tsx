import { createContext, type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { parseJobLink } from '../lib/urls';
import { useRequiredContext } from './useRequiredContext';

interface JobLinkContextValue {
  linkedJobId: string | null;
  clearLinkedJobId: () => void;
}

const JobLinkContext = createContext<JobLinkContextValue | null>(null);

/** Holds the job of an incoming link until a screen can open it, which may be after sign-in and onboarding. */
export function JobLinkProvider({ children }: PropsWithChildren): React.JSX.Element {
  const [linkedJobId, setLinkedJobId] = useState<string | null>(null);

  useEffect(() => {
    void Linking.getInitialURL().then((url) => url && setLinkedJobId(parseJobLink(url)));
    const subscription = Linking.addEventListener('url', ({ url }) => setLinkedJobId(parseJobLink(url)));
    return () => subscription.remove();
  }, []);

  const value = useMemo(() => ({ linkedJobId, clearLinkedJobId: () => setLinkedJobId(null) }), [linkedJobId]);
  return <JobLinkContext value={value}>{children}</JobLinkContext>;
}

export function useJobLink(): JobLinkContextValue {
  return useRequiredContext(JobLinkContext, 'JobLinkProvider');
}
