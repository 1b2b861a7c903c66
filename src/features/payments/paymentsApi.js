import { api, definePagedQuery } from '../../store/api';

const INVALIDATED_TAGS = ['Payment', 'Membership'];

const definePaymentAction = (build, action) =>
  build.mutation({
    query: ({ paymentId, ...data }) => ({
      method: 'POST',
      url: `/payments/${paymentId}/${action}`,
      data,
    }),
    invalidatesTags: INVALIDATED_TAGS,
  });

const paymentsApi = api.injectEndpoints({
  endpoints: build => ({
    getPayment: build.query({
      query: paymentId => ({ url: `/payments/${paymentId}` }),
      providesTags: ['Payment'],
    }),
    getPayments: definePagedQuery(build, {
      url: '/payments',
      providesTags: ['Payment'],
    }),
    getVerifyQueue: definePagedQuery(build, {
      url: '/verify-queue',
      providesTags: ['Payment'],
    }),
    recordPayments: build.mutation({
      query: ({ headers, data }) => ({
        method: 'POST',
        url: '/payments/batch',
        headers,
        data,
      }),
      invalidatesTags: INVALIDATED_TAGS,
    }),
    verifyPayments: build.mutation({
      query: data => ({ method: 'POST', url: '/payments/verify', data }),
      invalidatesTags: INVALIDATED_TAGS,
    }),
    verifyPayment: definePaymentAction(build, 'verify'),
    rejectPayment: definePaymentAction(build, 'reject'),
    reversePayment: definePaymentAction(build, 'reverse'),
  }),
});

export const {
  useGetPaymentQuery,
  useGetPaymentsInfiniteQuery,
  useGetVerifyQueueInfiniteQuery,
  useRecordPaymentsMutation,
  useVerifyPaymentsMutation,
  useVerifyPaymentMutation,
  useRejectPaymentMutation,
  useReversePaymentMutation,
} = paymentsApi;
