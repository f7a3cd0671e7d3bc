import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type AxiosInstance, HttpStatusCode } from 'axios';
import { z } from 'zod';
import { ApiError, hasStatus } from '../api/apiError';
import type { Membership } from '../api/generated';
import { useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import { deleteAccountValue, readAccountValue, writeAccountValue } from '../lib/accountStorage';
import { queryKeys } from './client/queryKeys';

type MembershipMutation = UseMutationResult<Membership, Error, void>;

export function hasBenefits({ status }: Membership): boolean {
  return status === 'active' || status === 'cancelled';
}

/** Also redeems a purchase that was paid for but has not reached the server. */
export function useMembership(): UseQueryResult<Membership> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.membership,
    async queryFn() {
      const pendingReceiptId = await readPendingReceiptId();
      return redeemValidReceipts(api, pendingReceiptId ? [pendingReceiptId] : []);
    },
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

export function useBuyMembership(): MembershipMutation {
  const { billingGateway } = useServices();
  return useMembershipMutation(async (api) => {
    // A retry redeems the receipt that was already paid for, instead of charging again.
    const receiptId = (await readPendingReceiptId()) ?? (await billingGateway.purchase());
    if (!receiptId) {
      throw new ApiError('The purchase was not completed, and you were not charged.', 'refused');
    }

    await writeAccountValue('pendingReceiptId', receiptId);
    return redeemReceipt(api, receiptId);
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
    async onSuccess(membership) {
      // Returning from the store starts a refresh, whose older response must not replace this one.
      await queryClient.cancelQueries({ queryKey: queryKeys.membership });
      queryClient.setQueryData(queryKeys.membership, membership);
    },
  });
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
  return (await api.get<Membership>('/membership')).data;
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
