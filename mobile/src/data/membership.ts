import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type AxiosInstance, HttpStatusCode } from 'axios';
import { noop } from 'es-toolkit';
import { z } from 'zod';
import { ApiError, hasStatus } from '../api/apiError';
import type { Membership } from '../api/generated';
import { useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import { deleteAccountValue, readAccountValue, writeAccountValue } from '../lib/accountStorage';
import { updateQueries } from './client/queryCache';
import { queryKeys } from './client/queryKeys';

const ACTIVATION_RETRY_INTERVAL_MS = 30_000;

export interface MembershipState extends Membership {
  /** True from a payment until the server has accepted or rejected its receipt. */
  hasPendingReceipt: boolean;
}

type MembershipMutation = UseMutationResult<Membership, Error, void>;

export function hasBenefits({ status }: Membership): boolean {
  return status === 'active' || status === 'cancelled';
}

/** Also redeems a purchase that was paid for but has not reached the server. */
export function useMembership(): UseQueryResult<MembershipState> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.membership,
    async queryFn() {
      const receiptId = await readPendingReceiptId();
      if (receiptId) {
        // After a failure the receipt is still pending, which the result reports.
        await redeemReceipt(api, receiptId).catch(noop);
      }
      return { ...(await fetchMembership(api)), hasPendingReceipt: (await readPendingReceiptId()) !== null };
    },
    refetchInterval: ({ state }) => (state.data?.hasPendingReceipt ? ACTIVATION_RETRY_INTERVAL_MS : false),
  });
}

export function useMembershipPrice(): UseQueryResult<string | null> {
  const { billingGateway } = useServices();
  return useQuery({
    queryKey: queryKeys.membershipPrice,
    queryFn: () => billingGateway.getPrice(),
    networkMode: 'always',
  });
}

/** Only takes the payment. Activation is a separate mutation, so that retrying it can never open the store again. */
export function useBuyMembership(): UseMutationResult<void, Error, void> {
  const { billingGateway } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const receiptId = await billingGateway.purchase();
      if (!receiptId) {
        throw new ApiError('The purchase was not completed, and you were not charged.', 'refused');
      }
      await writeAccountValue('pendingReceiptId', receiptId);
    },
    onSuccess: () => updateCachedMembership(queryClient),
  });
}

export function useActivateMembership(): MembershipMutation {
  return useMembershipMutation(async (api) => {
    const receiptId = await readPendingReceiptId();
    return receiptId ? redeemReceipt(api, receiptId) : fetchMembership(api);
  });
}

export function useRestoreMembership(): MembershipMutation {
  const { billingGateway } = useServices();
  return useMembershipMutation(async (api) => redeemValidReceipts(api, await billingGateway.restore()));
}

export function useCancelMembership(): MembershipMutation {
  return useMembershipMutation(async (api) => (await api.delete<Membership>('/membership')).data);
}

function useMembershipMutation(changeMembership: (api: AxiosInstance) => Promise<Membership>): MembershipMutation {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => changeMembership(api),
    onSettled: (membership) => updateCachedMembership(queryClient, membership),
  });
}

/** Without `membership`, updates only `hasPendingReceipt`. */
async function updateCachedMembership(queryClient: QueryClient, membership?: Membership): Promise<void> {
  const hasPendingReceipt = (await readPendingReceiptId()) !== null;
  updateQueries<MembershipState>(queryClient, queryKeys.membership, (state) => ({
    ...state,
    ...membership,
    hasPendingReceipt,
  }));
}

async function fetchMembership(api: AxiosInstance): Promise<Membership> {
  return (await api.get<Membership>('/membership')).data;
}

function readPendingReceiptId(): Promise<string | null> {
  return readAccountValue('pendingReceiptId', z.string());
}

/** Skips the receipts that the server rejects, and returns the resulting membership. */
async function redeemValidReceipts(api: AxiosInstance, receiptIds: string[]): Promise<Membership> {
  for (const receiptId of receiptIds) {
    await redeemReceipt(api, receiptId).catch((error: unknown) => {
      if (!isReceiptRejected(error)) {
        throw error;
      }
    });
  }
  return fetchMembership(api);
}

/** A receipt stays pending until the server has accepted or rejected it. */
async function redeemReceipt(api: AxiosInstance, storeReceiptId: string): Promise<Membership> {
  const clearPendingReceipt = async (): Promise<void> => {
    if ((await readPendingReceiptId()) === storeReceiptId) {
      await deleteAccountValue('pendingReceiptId');
    }
  };

  try {
    const { data: membership } = await api.post<Membership>('/membership', { storeReceiptId });
    await clearPendingReceipt();
    return membership;
  } catch (error) {
    if (isReceiptRejected(error)) {
      await clearPendingReceipt();
    }
    throw error;
  }
}

function isReceiptRejected(error: unknown): boolean {
  return hasStatus(error, HttpStatusCode.BadRequest, HttpStatusCode.Conflict);
}
