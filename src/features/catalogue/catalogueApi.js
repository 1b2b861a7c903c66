import { buildUploadRequest } from '../../services/uploadRequest';
import { api, definePagedQuery } from '../../store/api';
import { showError } from '../../utils/messages';

const LIST_ENDPOINTS = ['getDesigns', 'getFavourites'];

/** A thunk that sets isFavourite on every cached copy of a design. */
const updateCachedFavourite =
  (designId, isFavourite) => (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } = api.util;
    const updateDesign = design => {
      design.isFavourite = isFavourite;
    };
    const updateList = ({ pages }) =>
      pages
        .flatMap(page => page.items)
        .filter(design => design.id === designId)
        .forEach(updateDesign);

    dispatch(updateQueryData('getDesign', designId, updateDesign));
    for (const endpoint of LIST_ENDPOINTS) {
      for (const argument of selectCachedArgsForQuery(getState(), endpoint)) {
        dispatch(updateQueryData(endpoint, argument, updateList));
      }
    }
  };

const catalogueApi = api.injectEndpoints({
  endpoints: build => ({
    getDesigns: definePagedQuery(build, {
      url: '/designs',
      providesTags: ['Design'],
    }),
    getFavourites: definePagedQuery(build, {
      url: '/favourites',
      providesTags: ['Design'],
    }),
    getDesign: build.query({
      query: designId => ({ url: `/designs/${designId}` }),
      providesTags: ['Design', 'Favourite'],
    }),
    createDesign: build.mutation({
      query: data => ({ url: '/designs', method: 'POST', data }),
      invalidatesTags: ['Design'],
    }),
    updateDesign: build.mutation({
      query: ({ designId, ...data }) => ({
        url: `/designs/${designId}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags: ['Design'],
    }),
    deleteDesign: build.mutation({
      query: designId => ({ url: `/designs/${designId}`, method: 'DELETE' }),
      invalidatesTags: ['Design'],
    }),
    // Lists are updated in the cache, because a refetch would reset them to their first page.
    setFavourite: build.mutation({
      query: ({ designId, isFavourite }) => ({
        url: `/favourites/${designId}`,
        method: isFavourite ? 'PUT' : 'DELETE',
      }),
      onQueryStarted: async (
        { designId, isFavourite },
        { dispatch, queryFulfilled },
      ) => {
        dispatch(updateCachedFavourite(designId, isFavourite));
        try {
          await queryFulfilled;
          // A list response that was in flight may have restored the old value.
          dispatch(updateCachedFavourite(designId, isFavourite));
        } catch ({ error }) {
          dispatch(updateCachedFavourite(designId, !isFavourite));
          showError(error);
        }
      },
      invalidatesTags: ['Favourite'],
    }),
    uploadImage: build.mutation({
      query: ({ file, onProgress }) =>
        buildUploadRequest({ url: '/images', file, onProgress }),
    }),
  }),
});

/** Returns an action that stores a list's copy of design as the result of getDesign. */
export const cacheDesign = design =>
  api.util.upsertQueryEntries([
    { endpointName: 'getDesign', arg: design.id, value: design },
  ]);

export const {
  useGetDesignsInfiniteQuery,
  useGetFavouritesInfiniteQuery,
  useGetDesignQuery,
  useCreateDesignMutation,
  useUpdateDesignMutation,
  useDeleteDesignMutation,
  useSetFavouriteMutation,
  useUploadImageMutation,
} = catalogueApi;
