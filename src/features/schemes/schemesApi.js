import { api, definePagedQuery } from '../../store/api';

const schemesApi = api.injectEndpoints({
  endpoints: build => ({
    getSchemes: definePagedQuery(build, {
      url: '/schemes',
      providesTags: ['Scheme'],
    }),
    createScheme: build.mutation({
      query: data => ({ method: 'POST', url: '/schemes', data }),
      invalidatesTags: ['Scheme'],
    }),
    updateScheme: build.mutation({
      query: ({ schemeId, ...data }) => ({
        method: 'PATCH',
        url: `/schemes/${schemeId}`,
        data,
      }),
      invalidatesTags: ['Scheme'],
    }),
  }),
});

export const {
  useGetSchemesInfiniteQuery,
  useCreateSchemeMutation,
  useUpdateSchemeMutation,
} = schemesApi;
