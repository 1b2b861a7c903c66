import { api, definePagedQuery } from '../../store/api';

const auditApi = api.injectEndpoints({
  endpoints: build => ({
    listAuditEvents: definePagedQuery(build, {
      url: '/audit-events',
      providesTags: ['Membership', 'Payment'],
    }),
  }),
});

export const { useListAuditEventsInfiniteQuery } = auditApi;
