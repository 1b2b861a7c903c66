import { api } from '../../store/api';

const reportsApi = api.injectEndpoints({
  endpoints: build => ({
    getReport: build.query({
      query: params => ({ url: '/reports', params }),
      providesTags: ['Payment'],
    }),
    getLiability: build.query({
      query: params => ({ url: '/reports/liability', params }),
      providesTags: ['Shop', 'Membership', 'Payment'],
    }),
  }),
});

export const { useGetReportQuery, useGetLiabilityQuery } = reportsApi;
