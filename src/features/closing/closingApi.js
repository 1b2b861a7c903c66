import { api } from '../../store/api';

const defineChange = (build, method, path) =>
  build.mutation({
    query: ({ membershipId, ...data }) => ({
      method,
      url: `/memberships/${membershipId}${path}`,
      data,
    }),
    invalidatesTags: ['Membership', 'Payment', 'Customer'],
  });

const closingApi = api.injectEndpoints({
  endpoints: build => ({
    closeMembership: defineChange(build, 'POST', '/close'),
    reopenMembership: defineChange(build, 'POST', '/reopen'),
    editMembership: defineChange(build, 'PATCH', ''),
    correctOpeningBalance: defineChange(build, 'PUT', '/opening-balance'),
    transferMembership: defineChange(build, 'POST', '/transfer'),
  }),
});

export const {
  useCloseMembershipMutation,
  useReopenMembershipMutation,
  useEditMembershipMutation,
  useCorrectOpeningBalanceMutation,
  useTransferMembershipMutation,
} = closingApi;
