import { api, definePagedQuery } from '../../store/api';

const defineRoleAction = (build, action, invalidatesTags) =>
  build.mutation({
    query: staffRoleId => ({
      method: 'POST',
      url: `/staff/${staffRoleId}/${action}`,
    }),
    invalidatesTags,
  });

const staffApi = api.injectEndpoints({
  endpoints: build => ({
    getStaff: definePagedQuery(build, {
      url: '/staff',
      providesTags: ['Staff'],
    }),
    inviteStaff: build.mutation({
      query: data => ({ method: 'POST', url: '/staff', data }),
      invalidatesTags: ['Staff'],
    }),
    changeStaffRole: build.mutation({
      query: ({ staffRoleId, ...data }) => ({
        method: 'PATCH',
        url: `/staff/${staffRoleId}`,
        data,
      }),
      invalidatesTags: ['Staff'],
    }),
    revokeStaffRole: defineRoleAction(build, 'revoke', ['Staff']),
    transferOwnership: defineRoleAction(build, 'transfer-ownership', [
      'Me',
      'Shop',
    ]),
    acceptInvitation: defineRoleAction(build, 'accept', ['Me']),
    declineInvitation: defineRoleAction(build, 'decline', ['Me']),
  }),
});

export const {
  useGetStaffInfiniteQuery,
  useInviteStaffMutation,
  useChangeStaffRoleMutation,
  useRevokeStaffRoleMutation,
  useTransferOwnershipMutation,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
} = staffApi;
