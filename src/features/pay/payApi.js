import { api } from '../../store/api';

const definePaymentMutation = (build, url) =>
  build.mutation({
    query: ({ data, headers }) => ({ url, method: 'POST', data, headers }),
    invalidatesTags: ['Membership', 'Payment'],
  });

const payApi = api.injectEndpoints({
  endpoints: build => ({
    createOnlinePayment: definePaymentMutation(build, '/payments/online'),
    createUpiPayment: definePaymentMutation(build, '/payments/upi'),
  }),
});

export const { useCreateOnlinePaymentMutation, useCreateUpiPaymentMutation } =
  payApi;
