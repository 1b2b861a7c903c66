import { api, definePagedQuery } from '../../store/api';

const defineReviewMutation = (build, action) =>
  build.mutation({
    query: ({ membershipId, ...data }) => ({
      method: 'POST',
      url: `/memberships/${membershipId}/${action}`,
      data,
    }),
    invalidatesTags: ['Membership'],
  });

const membershipsApi = api.injectEndpoints({
  endpoints: build => ({
    getMemberships: definePagedQuery(build, {
      url: '/memberships',
      providesTags: ['Membership', 'Payment'],
    }),
    createMembership: build.mutation({
      query: data => ({ method: 'POST', url: '/memberships', data }),
      invalidatesTags: ['Membership'],
    }),
    approveMembership: defineReviewMutation(build, 'approve'),
    rejectMembership: defineReviewMutation(build, 'reject'),
  }),
});

export const {
  useGetMembershipsInfiniteQuery,
  useCreateMembershipMutation,
  useApproveMembershipMutation,
  useRejectMembershipMutation,
} = membershipsApi;
