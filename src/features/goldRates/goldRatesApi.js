import { api } from '../../store/api';

const goldRatesApi = api.injectEndpoints({
  endpoints: build => ({
    getGoldRates: build.query({
      query: params => ({ url: '/gold-rates', params }),
      transformResponse: page => page.items,
      providesTags: ['Shop'],
    }),
    setGoldRate: build.mutation({
      query: data => ({ method: 'PUT', url: '/gold-rate', data }),
      // The verify queue flags a payment whose rate differs from its date's rate.
      invalidatesTags: ['Shop', 'Payment'],
    }),
  }),
});

export const { useGetGoldRatesQuery, useSetGoldRateMutation } = goldRatesApi;
