import { api } from '../../store/api';

const deletionApi = api.injectEndpoints({
  endpoints: build => ({
    getDeletionPreview: build.query({
      query: () => ({ url: '/me/deletion' }),
      providesTags: ['Membership', 'Shop', 'Staff'],
    }),
    requestDeletion: build.mutation({
      query: data => ({ method: 'POST', url: '/me/deletion', data }),
    }),
    cancelDeletion: build.mutation({
      query: () => ({ method: 'DELETE', url: '/me/deletion' }),
    }),
  }),
});

export const {
  useGetDeletionPreviewQuery,
  useRequestDeletionMutation,
  useCancelDeletionMutation,
} = deletionApi;
