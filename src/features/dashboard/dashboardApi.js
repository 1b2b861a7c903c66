import { api } from '../../store/api';

const dashboardApi = api.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query({
      query: params => ({ url: '/dashboard', params }),
      providesTags: ['Shop', 'Scheme', 'Customer', 'Membership', 'Payment'],
    }),
  }),
});

export const { useGetDashboardQuery } = dashboardApi;
