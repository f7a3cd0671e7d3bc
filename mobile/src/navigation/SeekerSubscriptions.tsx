import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useJobLink } from '../context/JobLinkContext';
import { useApplications } from '../data/applications';
import { useMembership } from '../data/membership';
import { useDeviceRegistration, usePushListener } from '../data/push';
import { useSavedJobs } from '../data/savedJobs';
import { useOpenNotification } from '../screens/notifications/useOpenNotification';

/** The work that goes on whichever screen is open. It is a component of its own so that it renders nothing else. */
export function SeekerSubscriptions(): null {
  const navigation = useNavigation();
  const { linkedJobId, clearLinkedJobId } = useJobLink();

  // Loaded before their tab is first opened, so that they are there offline.
  useApplications('all');
  useSavedJobs();
  // Loading the membership completes a purchase that was interrupted.
  useMembership();

  useDeviceRegistration();
  usePushListener(useOpenNotification());

  useEffect(() => {
    if (linkedJobId) {
      navigation.dispatch(StackActions.push('Job', { jobId: linkedJobId }));
      clearLinkedJobId();
    }
  }, [clearLinkedJobId, linkedJobId, navigation]);

  return null;
}
