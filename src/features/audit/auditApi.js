import { api, definePagedQuery } from '../../store/api';

const auditApi = api.injectEndpoints({
  endpoints: build => ({
    getAuditEvents: definePagedQuery(build, {
      url: '/audit-events',
      providesTags: ['Membership', 'Payment'],
    }),
  }),
});

export const { useGetAuditEventsInfiniteQuery } = auditApi;
