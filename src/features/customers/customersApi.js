import { api, definePagedQuery } from '../../store/api';

const customersApi = api.injectEndpoints({
  endpoints: build => ({
    getCustomers: definePagedQuery(build, {
      url: '/customers',
      providesTags: ['Customer', 'Membership', 'Payment'],
    }),
    getCustomer: build.query({
      query: ({ customerId, shopId }) => ({
        url: `/customers/${customerId}`,
        params: { shopId },
      }),
      providesTags: ['Customer', 'Membership', 'Payment'],
    }),
    addCustomer: build.mutation({
      query: data => ({ method: 'POST', url: '/customers', data }),
      invalidatesTags: ['Customer'],
    }),
    updateCustomer: build.mutation({
      query: ({ customerId, ...data }) => ({
        method: 'PATCH',
        url: `/customers/${customerId}`,
        data,
      }),
      invalidatesTags: ['Customer'],
    }),
  }),
});

export const {
  useGetCustomersInfiniteQuery,
  useGetCustomerQuery,
  useAddCustomerMutation,
  useUpdateCustomerMutation,
} = customersApi;
